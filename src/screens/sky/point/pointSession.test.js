import { createFakeSensors } from '../../../../dev/fakes/motion';
import { createTestStore } from '../../../../test/createTestStore';
import { PLATFORMS } from '../../../../test/motionReplay';
import { AMESBURY } from '../../../../test/places';
import { createSkyController } from '../../../scene/camera/createSkyController';
import { projectDirection } from '../../../scene/camera/projection';
import { createMotion } from '../../../services/motion/createMotion';
import { createAppStore } from '../../../store/createAppStore';
import { startPointSession } from './pointSession';

// Two of NOAA's WMM2025 test points. In December 2026 their declinations are −0.2° and +68.6°.
const AGONIC_PLACE = { ...AMESBURY, lat: 0, lon: 120 };
const ANTARCTIC_PLACE = { ...AMESBURY, lat: -80, lon: -120 };
const VIEWPORT = { width: 390, height: 780 };

function startSession(store, services) {
  const controller = createSkyController(store);
  const listeners = { onCalibrationChange: jest.fn(), onTimeout: jest.fn() };
  const session = startPointSession({ controller, store, services, ...listeners });
  jest.advanceTimersByTime(100);
  const getView = (deltaMs = 5000) => controller.advanceView({ viewport: VIEWPORT, deltaMs });
  return { ...listeners, controller, session, getView };
}

async function setUpSession(sensorState, home = AGONIC_PLACE) {
  const sensors = createFakeSensors(sensorState);
  const motion = createMotion(sensors, sensors.platform);
  const { store, services } = await createTestStore({ home, services: { motion } });
  return { sensors, store, services, ...startSession(store, services) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe.each(PLATFORMS)('on %s', (platform) => {
  test('a compass at 350° with an offset of +25° gives a heading of 15° after a restart', async () => {
    const { store, services, session } = await setUpSession({ platform, headingDeg: 350 });
    await store.getState().saveHeadingOffset(25);
    session.stop();
    const { getView } = startSession(await createAppStore(services), services);
    expect(getView().azDeg).toBeCloseTo(15, 0);
  });

  test('the declination is that of the home place today while Giza in 2500 BC is shown', async () => {
    const { store, services, session } = await setUpSession(
      { platform, headingDeg: 10 },
      ANTARCTIC_PLACE,
    );
    session.stop();
    store.getState().applySkyPreset({ jd: 808645, placeId: 'giza' });
    expect(startSession(store, services).getView().azDeg).toBeCloseTo(78.55, 1);
  });
});

test.each([
  [0, [30, 0]],
  [90, [0, 30]],
  [180, [-30, 0]],
])(
  'at a roll of %d°, the sky stays under a finger that moves by %j',
  async (rollDeg, [deltaX, deltaY]) => {
    const { controller, getView } = await setUpSession({ rollDeg });
    const { forward } = getView();
    controller.dragBy(deltaX, deltaY);
    const { x, y } = projectDirection(getView(), forward);
    expect(
      Math.hypot(x - VIEWPORT.width / 2 - deltaX, y - VIEWPORT.height / 2 - deltaY),
    ).toBeLessThan(1);
  },
);

test('a drag writes to storage once, when it ends', async () => {
  const { controller, services } = await setUpSession();
  const setItem = jest.spyOn(services.storage, 'setItem');
  [10, 10, 10].forEach((deltaX) => controller.dragBy(deltaX, 0));
  controller.endDrag(0, 0);
  await jest.advanceTimersByTimeAsync(10);
  expect(setItem).toHaveBeenCalledTimes(1);
});

test('the stored offset wraps', async () => {
  const { store } = await setUpSession();
  await store.getState().saveHeadingOffset(190);
  expect(store.getState().settings.headingOffsetDeg).toBe(-170);
});

test('stopping eases the horizon to level', async () => {
  const { session, getView } = await setUpSession({ rollDeg: 40 });
  getView();
  session.stop();
  expect(getView(100).rollDeg).toBeGreaterThan(20);
  expect(getView().rollDeg).toBe(0);
});

test('a phone at rest requests no frames', async () => {
  const { controller } = await setUpSession();
  const requestFrame = jest.fn();
  controller.setFrameRequester(requestFrame);
  jest.advanceTimersByTime(1000);
  expect(requestFrame).not.toHaveBeenCalled();
});

test('sensors that never report time out after 3 s', async () => {
  const { onTimeout } = await setUpSession({ isSilent: true });
  jest.advanceTimersByTime(2800);
  expect(onTimeout).not.toHaveBeenCalled();
  jest.advanceTimersByTime(200);
  expect(onTimeout).toHaveBeenCalledTimes(1);
});

test('a phone that comes to rest exactly upright does not time out', async () => {
  const { sensors, onTimeout } = await setUpSession();
  sensors.setState({ altitudeDeg: 0 });
  jest.advanceTimersByTime(5000);
  expect(onTimeout).not.toHaveBeenCalled();
});
