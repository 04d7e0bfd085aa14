import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../test/renderApp';
import { convertToJulianDay } from '../../../astronomy';
import { SiteControls } from './SiteControls';

async function renderAtStonehenge(year) {
  const { store } = await renderScreen(SiteControls, { pro: true });
  const jd = convertToJulianDay({ year, month: 7, day: 1, hour: 12 });
  await act(async () => store.getState().applySkyPreset({ placeId: 'stonehenge', jd }));
  return store;
}

test('there is no viewpoint picker away from a site', async () => {
  await renderScreen(SiteControls);
  expect(screen.queryByRole('button')).toBeNull();
});

test('there is no viewpoint picker while an object is selected', async () => {
  const store = await renderAtStonehenge(2000);
  act(() => store.getState().selectObject('sun'));
  expect(screen.queryByRole('button')).toBeNull();
});

test('choosing a viewpoint moves there and faces its alignment', async () => {
  const store = await renderAtStonehenge(2000);
  fireEvent.press(screen.getByRole('button', { name: 'Viewpoint: Outside the circle' }));
  fireEvent.press(screen.getByRole('radio', { name: /Centre of the circle/ }));
  expect(store.getState()).toMatchObject({ viewpointId: 'centre', camera: { azDeg: 49.9 } });
});

test.each([
  [-2500, 'Not built for another year'],
  [-12999, 'Not built for another 10,500 years'],
])('the year %i shows "%s"', async (year, expectedText) => {
  await renderAtStonehenge(year);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the building year shows no notice', async () => {
  await renderAtStonehenge(-2499);
  expect(screen.queryByText(/Not built/)).toBeNull();
});
