import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderApp';
import { SearchScreen } from './SearchScreen';

async function renderSearch(query) {
  const context = await renderScreen(SearchScreen);
  await fireEventAsync.changeText(screen.getByLabelText('Search the sky'), query);
  return context;
}

beforeEach(() => jest.useFakeTimers());

test('the empty search lists what is up, with its position in each label', async () => {
  await renderSearch('');
  expect(screen.getByRole('button', { name: /^Saturn, Planet, SW 33°/ })).toBeOnTheScreen();
  expect(screen.queryByText('Venus')).toBeNull();
});

test.each([
  ['venus', 'Rises 03:53'],
  ['canopus', 'Never rises'],
  ['1054', 'Not in this sky'],
  ['plough', '“Plough”'],
  ['zzzz', 'Nothing by that name'],
])('"%s" shows "%s"', async (query, text) => {
  await renderSearch(query);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a result opens the live sky with the object selected and centred', async () => {
  const { store, navigation } = await renderSearch('north star');
  await fireEventAsync.press(screen.getByRole('button', { name: /^Polaris/ }));
  expect(navigation.getCurrentRoute().name).toBe('SkyView');
  expect(store.getState()).toMatchObject({ isLive: true, selectedObjectId: 'star:11767' });
  // Polaris is within a degree of the pole, whose altitude is the latitude.
  expect(Math.abs(store.getState().camera.altDeg - 51.18)).toBeLessThan(1);
});

test('a result asks for a clear sight line to the object', async () => {
  const { store } = await renderSearch('north star');
  await fireEventAsync.press(screen.getByRole('button', { name: /^Polaris/ }));
  expect(Math.abs(store.getState().sightLine.altDeg - 51.18)).toBeLessThan(1);
});
