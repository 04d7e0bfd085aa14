import { createInertialMotion, createPlaybackMotion } from './valueMotion';

const computeEndValue = (motion) => motion.computeValue(motion.durationSeconds);

test('inertia starts at the release velocity', () => {
  const motion = createInertialMotion(100, -50, 1);
  expect((motion.computeValue(0.001) - 100) / 0.001).toBeCloseTo(-50, 0);
});

test('inertia ends on a whole step', () => {
  expect(Number.isInteger(computeEndValue(createInertialMotion(100.3, 17.7, 1)))).toBe(true);
});

test('a slow release settles on the nearest step', () => {
  expect(computeEndValue(createInertialMotion(100.3, 2, 1))).toBe(100);
});

describe('playback', () => {
  const RANGE = { minimum: 10, maximum: 20, unitsPerSecond: 3 };

  test('ends exactly at the maximum', () => {
    expect(computeEndValue(createPlaybackMotion(10.1, RANGE))).toBe(20);
  });

  test('restarts from the minimum when it begins at the maximum', () => {
    expect(createPlaybackMotion(20, RANGE).computeValue(1)).toBe(13);
  });
});
