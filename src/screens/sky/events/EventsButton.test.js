import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { SYDNEY, TROMSO } from '../../../../test/places';
import { renderScreen } from '../../../../test/renderApp';
import { resolveSkyPreset } from '../../../content/skyPresets';
import { selectLayers, selectTargetJdUt, selectViewedPlace } from '../../../store/selectors';
import { formatFullDate } from '../../../utils/formatTime';
import { EventsButton } from './EventsButton';

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const pressSwitch = (name) => userEvent.press(screen.getByRole('switch', { name }));
const getMarker = (store, markerId) => store.getState().markers.find(({ id }) => id === markerId);

function formatViewedDate(store) {
  return formatFullDate(selectTargetJdUt(store.getState()), selectViewedPlace(store.getState()));
}

async function renderAtSite(placeId, year, options) {
  const { store } = await renderScreen(EventsButton, options);
  const preset = resolveSkyPreset({ placeId, moment: { year, month: 12, day: 30 } });
  await act(async () => store.getState().applySkyPreset(preset));
  await pressButton('Events');
  return store;
}

test('the winter solstice of 3000 BC stays inside the free range', async () => {
  const store = await renderAtSite('stonehenge', -2999);
  await pressButton(/^Winter solstice/);
  expect(formatViewedDate(store)).toMatch(/January 3000 BC/);
});

test('a sunset event faces the setting Sun from the alignment’s viewpoint', async () => {
  const store = await renderAtSite('stonehenge', -2499);
  await userEvent.press(screen.getByRole('radio', { name: 'Sunset' }));
  await pressButton(/^Winter solstice/);
  expect(store.getState()).toMatchObject({
    viewpointId: 'avenue',
    camera: { azDeg: expect.closeTo(230, 0) },
  });
});

describe('a sunrise at Abu Simbel', () => {
  let store;

  beforeEach(async () => {
    store = await renderAtSite('abu-simbel', -1200, { pro: true });
    await pressButton(/^Spring equinox/);
  });

  test('says that the façade is behind the viewer', () => {
    expect(store.getState().notice.message).toMatch(/monument is behind you/);
  });

  test('keeps the horizon above the controls', () => {
    expect(store.getState().camera.altDeg).toBeLessThan(10);
  });
});

test('summer in Sydney is the December solstice', async () => {
  const { store } = await renderScreen(EventsButton, { home: SYDNEY });
  await pressButton('Events');
  await pressButton(/^Summer solstice/);
  expect(formatViewedDate(store)).toBe('22 December 2026');
});

test('a polar solstice says that the Sun does not rise', async () => {
  const { store } = await renderScreen(EventsButton, { home: TROMSO });
  await pressButton('Events');
  expect(screen.getByRole('switch', { name: 'The Sun’s extremes' })).toBeDisabled();
  await pressButton('Winter solstice, 21 Dec, The Sun does not rise');
  expect(store.getState().notice.message).toMatch(/does not rise/);
});

test('a July solstice is explained', async () => {
  await renderAtSite('stonehenge', -2499);
  expect(screen.getByText(/Julian calendar drifts.*14 July/)).toBeOnTheScreen();
});

test('Then and now lists both azimuths and their difference', async () => {
  await renderAtSite('stonehenge', -2499);
  await pressSwitch('Then and now');
  expect(
    screen.getByRole('button', { name: 'Summer solstice, 49.3° → 50.4°, 1.1° away today' }),
  ).toBeOnTheScreen();
});

test('the Moon’s switch adds and removes its eight markers', async () => {
  const store = await renderAtSite('stonehenge', -2499);
  await pressSwitch('The Moon’s extremes');
  expect(store.getState().markers).toHaveLength(8);
  await pressSwitch('The Moon’s extremes');
  expect(store.getState().markers).toEqual([]);
});

test('the Sun’s path switch sets its layer', async () => {
  const store = await renderAtSite('giza', 2000);
  await pressSwitch('The Sun’s path');
  expect(selectLayers(store.getState()).sunPath).toBe(true);
});

test('markers follow a change of year', async () => {
  const store = await renderAtSite('stonehenge', -2499);
  await pressSwitch('The Sun’s extremes');
  await act(async () => store.getState().setYear(2020));
  await waitFor(() =>
    expect(getMarker(store, 'juneSolstice:rise').azimuthDeg).toBeCloseTo(50.35, 1),
  );
});

test('a marker that names no track is kept unchanged', async () => {
  const store = await renderAtSite('giza', 2000);
  const marker = { id: 'peak', label: 'Peak', azimuthDeg: 10, altitudeDeg: 0, kind: 'sun' };
  await act(async () => store.getState().setMarkers([marker]));
  const initialMarkers = store.getState().markers;
  await act(async () => store.getState().setYear(1000));
  await waitFor(() => expect(store.getState().markers).not.toBe(initialMarkers));
  expect(store.getState().markers).toEqual([marker]);
});
