import { act, fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { createFakeSensors } from '../../../../dev/fakes/motion';
import { renderScreen } from '../../../../test/renderApp';
import { triggerSelectionHaptic } from '../../../components/haptics';
import { createSceneInputSelector } from '../../../scene/sceneInputs';
import { SkyCanvas } from '../../../scene/SkyCanvas';
import { computeSkyState } from '../../../scene/skyState';
import { createMotion } from '../../../services/motion/createMotion';
import { SkyScreen } from '../SkyScreen';

jest.mock('../../../scene/SkyCanvas', () => ({ SkyCanvas: jest.fn(() => null) }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('../../../components/haptics');

const BETELGEUSE_POSE = { headingDeg: 118, altitudeDeg: 30 };

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderSky(sensorState) {
  const sensors = createFakeSensors(sensorState);
  const services = { motion: createMotion(sensors, sensors.platform) };
  return { sensors, ...(await renderScreen(SkyScreen, { services })) };
}

async function renderPointMode(sensorState) {
  const context = await renderSky(sensorState);
  pressButton('Point mode');
  await advanceTime(100);
  return context;
}

/** Publishes the frame that the mocked SkyCanvas would draw, and waits for the reticle to settle. */
async function drawFrame(store, settleDurationMs = 600) {
  const { controller } = SkyCanvas.mock.lastCall[0];
  const inputs = createSceneInputSelector({ labelInsets: { top: 0, bottom: 0 } })(store.getState());
  const sky = computeSkyState(inputs.jdUt, inputs.place, true);
  const view = controller.advanceView({
    sky,
    viewport: { width: 390, height: 780 },
    deltaMs: 5000,
  });
  controller.publishFrame({ inputs, sky, view, labels: [] });
  await advanceTime(settleDurationMs / 2);
  await advanceTime(settleDurationMs / 2);
}

function changeAppState(state) {
  AppState.currentState = state;
  return act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

test('a phone without sensors has no Point mode button', async () => {
  await renderSky({ isAvailable: false });
  expect(screen.queryByRole('button', { name: 'Point mode' })).toBeNull();
});

test('the screen is kept awake only in Point mode', async () => {
  await renderSky();
  expect(useKeepAwake).not.toHaveBeenCalled();
  pressButton('Point mode');
  expect(useKeepAwake).toHaveBeenCalled();
});

test('leaving Point mode stops the sensors', async () => {
  const { sensors } = await renderPointMode();
  expect(sensors.getListenerCount()).toBe(2);
  pressButton('Point mode');
  expect(sensors.getListenerCount()).toBe(0);
});

test('the sensors stop in the background and resume in the foreground', async () => {
  const { sensors } = await renderPointMode();
  await changeAppState('background');
  expect(sensors.getListenerCount()).toBe(0);
  await changeAppState('active');
  expect(sensors.getListenerCount()).toBe(2);
});

test('the reticle names a star with one haptic', async () => {
  const { store } = await renderPointMode(BETELGEUSE_POSE);
  await drawFrame(store);
  await drawFrame(store);
  expect(screen.getByText('Betelgeuse')).toBeOnTheScreen();
  expect(triggerSelectionHaptic).toHaveBeenCalledTimes(1);
});

test('the name goes as soon as the reticle leaves the star', async () => {
  const { store, sensors } = await renderPointMode(BETELGEUSE_POSE);
  await drawFrame(store);
  sensors.setState({ headingDeg: 200 });
  await advanceTime(500);
  await drawFrame(store, 120);
  expect(screen.queryByText('Betelgeuse')).toBeNull();
});

test('a dismissed hint does not return', async () => {
  await renderPointMode();
  ['Got it', 'Point mode', 'Point mode'].forEach(pressButton);
  expect(screen.queryByText(/^Drag sideways/)).toBeNull();
});

test('the calibration banner shows while a magnet is near', async () => {
  const { sensors } = await renderPointMode({ isNearMagnet: true });
  await advanceTime(2200);
  expect(screen.getByText(/away from magnets and metal/)).toBeOnTheScreen();
  sensors.setState({ isNearMagnet: false });
  await advanceTime(2200);
  expect(screen.queryByText(/away from magnets and metal/)).toBeNull();
});

test('the calibration banner does not hide an open time sheet', async () => {
  await renderPointMode({ isNearMagnet: true });
  ['Got it', /^Change date/].forEach(pressButton);
  const nativeEvent = { layout: { y: 300 } };
  fireEvent(screen.getByLabelText('Step forward'), 'layout', { nativeEvent });
  await advanceTime(2200);
  expect(screen.getByLabelText('Step forward')).toBeVisible();
});

test('an alignment at the wrong altitude is refused', async () => {
  const { store } = await renderPointMode({ headingDeg: 98, altitudeDeg: 5 });
  ['Align on an object', /^Betelgeuse/, 'Tap to align'].forEach(pressButton);
  expect(screen.getByText(/Aim higher/)).toBeOnTheScreen();
  expect(store.getState().settings.headingOffsetDeg).toBe(0);
});

test('no arrow leads to the Sun', async () => {
  const { store } = await renderPointMode();
  await act(() => store.getState().selectObject('sun'));
  expect(screen.getByText(/^Never look at the Sun/)).toBeOnTheScreen();
  expect(screen.queryByTestId('guide-arrow')).toBeNull();
});

test('the guide says when a target below the horizon rises', async () => {
  const { store } = await renderPointMode();
  await act(() => store.getState().selectObject('venus'));
  await drawFrame(store);
  expect(screen.getByTestId('info-card')).toHaveTextContent(/Below the horizon.*Rises03:53/);
});

test('an event jump says which way to face', async () => {
  const { store } = await renderPointMode();
  ['Events', /^Summer solstice/].forEach(pressButton);
  expect(store.getState().notice.message).toMatch(/Face the horizon at NE 49°/);
});
