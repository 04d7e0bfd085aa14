import { createDeviceMotionEvent, createMagnetometerEvent } from './motionReadings';

const DEFAULT_STATE = {
  platform: 'android',
  isAvailable: true,
  isSilent: false,
  /** The compass heading, from magnetic north. */
  headingDeg: 180,
  altitudeDeg: 30,
  rollDeg: 0,
  /** The amplitude of uniform noise on the heading. */
  noiseDeg: 0,
  /** The undisturbed field; the default is that of southern England. */
  field: { strengthMicrotesla: 49, dipDeg: 66 },
  isNearMagnet: false,
};

const MAGNET_FIELD = { strengthMicrotesla: 180, dipDeg: 20 };

/**
 * A stand-in for the DeviceMotion and Magnetometer of expo-sensors, to be passed to createMotion.
 * `setState` changes any field of DEFAULT_STATE but `platform`.
 */
export function createFakeSensors(initialState) {
  const state = { ...DEFAULT_STATE, ...initialState };
  const intervalIds = new Set();

  function createSensor(createEvent) {
    let updateIntervalMs;
    return {
      isAvailableAsync: async () => state.isAvailable,
      setUpdateInterval(intervalMs) {
        updateIntervalMs = intervalMs;
      },
      addListener(listener) {
        const intervalId = setInterval(() => {
          if (!state.isSilent) listener(createEvent(performance.now()));
        }, updateIntervalMs);
        intervalIds.add(intervalId);
        return {
          remove() {
            clearInterval(intervalId);
            intervalIds.delete(intervalId);
          },
        };
      },
    };
  }

  return {
    platform: state.platform,
    DeviceMotion: createSensor((timestampMs) => {
      const headingDeg = state.headingDeg + state.noiseDeg * (2 * Math.random() - 1);
      return createDeviceMotionEvent({ ...state, headingDeg }, state.platform, timestampMs);
    }),
    Magnetometer: createSensor((timestampMs) =>
      createMagnetometerEvent(state, state.isNearMagnet ? MAGNET_FIELD : state.field, timestampMs),
    ),
    setState: (changes) => void Object.assign(state, changes),
    getListenerCount: () => intervalIds.size,
  };
}

/**
 * Converts the dev options `pose` ('heading,altitude[,roll]' in degrees), `sensors` ('absent',
 * 'silent', 'magnet' or 'noisy') and `sensorPlatform` ('ios' or 'android') to a state.
 */
export function parseSensorOptions({ pose, sensors, sensorPlatform = DEFAULT_STATE.platform }) {
  const [headingDeg, altitudeDeg = DEFAULT_STATE.altitudeDeg, rollDeg = 0] = pose
    ?.split(',')
    .map(Number) ?? [DEFAULT_STATE.headingDeg];
  return {
    platform: sensorPlatform,
    headingDeg,
    // A pose of exactly 0° is in gimbal lock, which a hand never holds.
    altitudeDeg: altitudeDeg || 0.1,
    rollDeg,
    isAvailable: sensors !== 'absent',
    isSilent: sensors === 'silent',
    isNearMagnet: sensors === 'magnet',
    noiseDeg: sensors === 'noisy' ? 2 : 0,
  };
}
