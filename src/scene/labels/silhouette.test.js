import { convertHorizontalToVector } from '../../astronomy';
import { computeSilhouette, isAboveSilhouette } from './silhouette';

// A wall 10 m north of the eye, 200 m long, whose top is 10 m above the eye. Its altitude is
// atan(cos(azimuth)): 45° due north and 26.6° at 60°. It ends at azimuth 84.3°.
const WALL = {
  positions: new Float32Array([-100, 10, 0, 100, 10, 0, 100, 10, 12, -100, 10, 12]),
  indices: new Uint32Array([0, 1, 2, 0, 2, 3]),
};

test.each([
  [0, 44.9, false],
  [0, 45.5, true],
  [60.5, 26, false],
  [300, 26.5, false],
  [300, 28, true],
  [84.2, 5, false],
  [86, 1, true],
  [180, 1, true],
])('azimuth %d°, altitude %d° is above a wall: %s', (azimuthDeg, altitudeDeg, expected) => {
  const direction = convertHorizontalToVector(azimuthDeg, altitudeDeg);
  expect(isAboveSilhouette(computeSilhouette([WALL], [0, 0, 2]), direction)).toBe(expected);
});
