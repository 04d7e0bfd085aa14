import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { AMESBURY } from '../../../test/places';
import { renderScreen } from '../../../test/renderApp';
import { PlacePickerScreen } from './PlacePickerScreen';

const enterText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const pressControl = (label) => fireEventAsync.press(screen.getByLabelText(label));

test('south and west can be entered without a minus key', async () => {
  const { store } = await renderScreen(PlacePickerScreen, { home: null });
  await pressControl('South');
  enterText('Latitude', '13,16');
  enterText('Longitude', '72,54');
  await pressControl('West');
  await pressControl('Use this place');
  expect(store.getState().settings.place).toMatchObject({ lat: -13.16, lon: -72.54 });
});

test('a pasted pair fills both fields', async () => {
  const { store } = await renderScreen(PlacePickerScreen, { home: null });
  enterText('Longitude', '51.18, −1.83');
  await pressControl('Use this place');
  expect(store.getState().settings.place.name).toBe('51.18° N, 1.83° W');
});

test.each([
  ['95', /from −90 to 90/],
  ['12abc', /not a number of degrees/],
  ['51 E', /north or south\./],
  ['', /Enter a latitude, such as/],
])('the latitude %p is refused with its cause', async (text, message) => {
  const { store } = await renderScreen(PlacePickerScreen);
  enterText('Latitude', text);
  enterText('Longitude', '10');
  await pressControl('Use this place');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(store.getState().settings.place).toEqual(AMESBURY);
});

test('the map marker moves to the other hemisphere with the switch', async () => {
  const getMarkerX = () =>
    screen.getByTestId('place-marker', { includeHiddenElements: true }).props.cx;
  await renderScreen(PlacePickerScreen);
  enterText('Latitude', '0');
  enterText('Longitude', '90');
  const eastX = getMarkerX();
  await pressControl('West');
  // The map starts at 180° W, so 90° E lies three times as far along as 90° W.
  expect(eastX / getMarkerX()).toBeCloseTo(3);
});

test('a location failure is dismissed by choosing another source', async () => {
  await renderScreen(PlacePickerScreen, { params: { locationFailure: 'timeout' } });
  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  await pressControl('City');
  expect(screen.queryByText(/took too long/)).toBeNull();
});
