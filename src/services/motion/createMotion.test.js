import { createFakeSensors } from '../../../dev/fakes/motion';
import {
  createDeviceMotionEvent,
  createMagnetometerEvent,
} from '../../../dev/fakes/motionReadings';
import { PLATFORMS, connectMotionAdapter } from '../../../test/motionReplay';
import { createRandomGenerator } from '../../../test/random';
import { convertQuaternionToAngles } from '../../scene/camera/projection';
import { createMotion } from './createMotion';
import { rotateVector } from './quaternions';

const POSE = { headingDeg: 40, altitudeDeg: 25, rollDeg: -70 };

function recordSamples(platform) {
  const attitudes = [];
  const fields = [];
  const emitters = connectMotionAdapter(platform, {
    onAttitude: ({ attitude }) => attitudes.push(attitude),
    onField: (field) => fields.push(field),
  });
  return { ...emitters, attitudes, fields };
}

function convertEvent(platform, event) {
  const { emitMotionEvent, attitudes } = recordSamples(platform);
  emitMotionEvent(event);
  return attitudes[0];
}

function convertAngles(platform, anglesDeg) {
  const [alpha, beta, gamma] = anglesDeg.map((angleDeg) => (angleDeg * Math.PI) / 180);
  return convertEvent(platform, { rotation: { alpha, beta, gamma, timestamp: 1 } });
}

test.each([
  ['android', [0, 0, 0], 'north', [0, 1, 0]],
  ['android', [-90, 0, 0], 'east', [1, 0, 0]],
  ['ios', [0, 0, 0], 'west', [-1, 0, 0]],
  ['ios', [-90, 0, 0], 'north', [0, 1, 0]],
])(
  'on %s, angles of %j are a phone lying flat with its top to the %s',
  (platform, anglesDeg, _, top) => {
    expect(rotateVector(convertAngles(platform, anglesDeg), [0, 1, 0])).toEqual(
      top.map((component) => expect.closeTo(component)),
    );
  },
);

describe.each(PLATFORMS)('on %s', (platform) => {
  test('the camera recovers the heading, altitude and roll of any pose', () => {
    const getRandomNumber = createRandomGenerator(4);
    for (let index = 0; index < 500; index += 1) {
      const pose = {
        headingDeg: getRandomNumber(1, 359),
        altitudeDeg: getRandomNumber(-89, 89),
        rollDeg: getRandomNumber(-179, 179),
      };
      const attitude = convertEvent(platform, createDeviceMotionEvent(pose, platform, 0));
      expect(convertQuaternionToAngles(attitude)).toEqual({
        azDeg: expect.closeTo(pose.headingDeg),
        altDeg: expect.closeTo(pose.altitudeDeg),
        rollDeg: expect.closeTo(pose.rollDeg),
      });
    }
  });

  test('at the zenith, the top of a phone raised toward the east points west', () => {
    const event = createDeviceMotionEvent({ headingDeg: 90, altitudeDeg: 90 }, platform, 0);
    expect(rotateVector(convertEvent(platform, event), [0, 1, 0])[0]).toBeCloseTo(-1);
  });

  test.each([
    ['NaN', [10, NaN, 0]],
    ['infinite', [Infinity, 20, 0]],
    ['gimbal-locked', [10, 89.99, 0]],
  ])('a %s reading has no attitude', (_, anglesDeg) => {
    expect(convertAngles(platform, anglesDeg)).toBeNull();
  });

  test('field strength and dip do not depend on the pose', () => {
    const { emitMotionEvent, emitMagnetometerEvent, fields } = recordSamples(platform);
    emitMotionEvent(createDeviceMotionEvent(POSE, platform, 0));
    emitMagnetometerEvent(
      createMagnetometerEvent(POSE, { strengthMicrotesla: 57, dipDeg: -64 }, 500),
    );
    expect(fields).toEqual([
      { strengthMicrotesla: expect.closeTo(57), dipDeg: expect.closeTo(-64), timestampMs: 500 },
    ]);
  });
});

test('Android events without a new rotation are ignored', () => {
  const { emitMotionEvent, attitudes } = recordSamples('android');
  const event = createDeviceMotionEvent(POSE, 'android', 100);
  [{}, event, event].forEach(emitMotionEvent);
  expect(attitudes).toHaveLength(1);
});

test('a phone without a magnetometer has no motion service', async () => {
  const sensors = { ...createFakeSensors(), Magnetometer: { isAvailableAsync: async () => false } };
  expect(await createMotion(sensors, 'android').isAvailable()).toBe(false);
});
