import { act, screen, userEvent } from '@testing-library/react-native';

import { SYDNEY } from '../../../test/places';
import { renderScreen } from '../../../test/renderApp';
import { TEST_NOW_JD_UT } from '../../../test/time';
import { DaylightButton } from './DaylightButton';

test('by day it shows the stars and leaves the stored setting alone', async () => {
  const { store } = await renderScreen(DaylightButton, { home: SYDNEY });
  await userEvent.press(screen.getByRole('button', { name: 'Show stars' }));
  expect(store.getState()).toMatchObject({
    layerOverrides: { daylight: false },
    settings: { layers: { daylight: true } },
  });
});

test('at night there is no button', async () => {
  await renderScreen(DaylightButton);
  expect(screen.queryByRole('button')).toBeNull();
});

test('it offers to restore an overridden daylight at a daytime hour other than now', async () => {
  const { store } = await renderScreen(DaylightButton);
  const previousNoonJdUt = Math.floor(TEST_NOW_JD_UT);
  act(() => {
    store.getState().overrideLayer('daylight', false);
    store.getState().setTime(previousNoonJdUt);
  });
  expect(await screen.findByRole('button', { name: 'Hide stars' })).toBeOnTheScreen();
});
