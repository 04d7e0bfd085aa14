import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { AMESBURY, BERLIN, SYDNEY, TROMSO } from '../../../test/places';
import { renderScreen } from '../../../test/renderApp';
import { TEST_NOW_ISO } from '../../../test/time';
import { createAstronomicalTime } from '../../astronomy';
import { computeObjectState } from '../../content/skyObjects';
import { TonightScreen } from './TonightScreen';

const CLOCK = { getNowMs: () => Date.now(), getTimeZone: () => 'Europe/London' };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

function renderTonight(nowIso = TEST_NOW_ISO, home = AMESBURY) {
  jest.setSystemTime(Date.parse(nowIso));
  return renderScreen(TonightScreen, { home, services: { clock: CLOCK } });
}

const getSection = (testId) => within(screen.getByTestId(testId));

test.each([
  ['moon-summary', 'Waxing crescent', 'moon'],
  ['evening-planets', 'Saturn', 'saturn'],
  ['meteor-showers', 'Geminids', 'shower:GEM'],
  ['constellations', 'Auriga', 'constellation:Aur'],
])(
  '%s opens Sky View centred on %s, selected and in a dark sky',
  async (testId, name, objectId) => {
    const { store, navigation } = await renderTonight();

    fireEvent.press(getSection(testId).getByText(name));

    const { jdUt, camera, selectedObjectId } = store.getState();
    const [object, sun] = [objectId, 'sun'].map((id) =>
      computeObjectState(id, createAstronomicalTime(jdUt), AMESBURY),
    );
    expect(navigation.getCurrentRoute().name).toBe('SkyView');
    expect(selectedObjectId).toBe(objectId);
    expect(camera).toMatchObject({
      azDeg: expect.closeTo(object.azimuthDeg, 0),
      altDeg: expect.closeTo(object.altitudeDeg, 0),
    });
    expect(sun.altitudeDeg).toBeLessThan(-4);
  },
);

test('the radiant chart opens the leading shower', async () => {
  const { store } = await renderTonight();
  fireEvent.press(screen.getByTestId('radiant-chart', { includeHiddenElements: true }));
  expect(store.getState().selectedObjectId).toBe('shower:GEM');
});

test('a radiant that never rises opens with the ground hidden', async () => {
  const { store } = await renderTonight();
  fireEvent.press(screen.getByText('Puppid-Velids'));
  expect(store.getState().layerOverrides).toEqual({ ground: false });
});

test('the summary is shown before the 30-day search runs', async () => {
  await renderTonight();
  expect(screen.getByText('Waxing crescent')).toBeOnTheScreen();
  expect(screen.getByText('Looking ahead…')).toBeOnTheScreen();

  await act(async () => jest.advanceTimersByTime(200));

  expect(screen.getByText('Winter solstice')).toBeOnTheScreen();
});

test('the 30-day search waits while another screen has focus', async () => {
  const { navigation } = await renderTonight();
  await act(async () => navigation.navigate('Search'));
  await act(async () => jest.advanceTimersByTime(200));
  await act(async () => navigation.goBack());
  expect(screen.getByText('Looking ahead…')).toBeOnTheScreen();

  await act(async () => jest.advanceTimersByTime(200));

  expect(screen.getByText('Winter solstice')).toBeOnTheScreen();
});

test('the screen rolls over to the coming night at sunrise', async () => {
  await renderTonight('2026-12-15T08:04:58Z');
  expect(screen.getByText('Mon 14 December')).toBeOnTheScreen();

  await act(async () => jest.advanceTimersByTime(5000));

  expect(screen.getByText('Tue 15 December')).toBeOnTheScreen();
});

test('the screen refreshes when the app returns to the foreground', async () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockClear();
  function setAppState(state) {
    AppState.currentState = state;
    return act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  }
  await renderTonight();

  await setAppState('background');
  jest.setSystemTime(Date.parse('2026-12-23T20:00:00Z'));
  await setAppState('active');

  expect(getSection('moon-summary').getByText('Full Moon')).toBeOnTheScreen();
});

test('a screen reader moves the time of the chart by half an hour', async () => {
  await renderTonight();
  fireEvent(screen.getByLabelText('Time of night'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByLabelText('The whole sky at 21:40')).toBeOnTheScreen();
});

test('planets are listed in the polar night', async () => {
  await renderTonight('2026-12-21T15:00:00Z', TROMSO);
  expect(screen.getByText(/^Polar night/)).toBeOnTheScreen();
  expect(getSection('evening-planets').getByText('Saturn')).toBeOnTheScreen();
  expect(getSection('dawn-planets').getByText('Jupiter')).toBeOnTheScreen();
});

test.each([
  ['an empty planet list', '2024-06-15', AMESBURY, /^No planet is in view at 22:25. Saturn/],
  ['no active shower', '2027-03-10', AMESBURY, 'Next: Lyrids'],
  ['the midnight Sun', '2027-06-21', TROMSO, /too bright for planets/],
  ['twilight all night', '2027-06-21', BERLIN, 'Never fully dark'],
  ['a date without moonrise', '2026-12-30', AMESBURY, 'No moonrise on 30 December'],
  ['a clock change', '2026-10-24', AMESBURY, 'The clocks go back tonight'],
  ['another time zone', '2027-05-10', SYDNEY, 'Times are local to this place (UTC+10)'],
])('the screen explains %s', async (_description, date, place, expectedText) => {
  await renderTonight(`${date}T20:00:00Z`, place);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
