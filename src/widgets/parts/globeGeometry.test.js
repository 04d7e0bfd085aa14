import { computeWindingNumber } from '../../../test/polygons';
import { DEG_TO_RAD } from '../../astronomy';
import { createLandPath, createParallelPaths } from './globeGeometry';

const RADIUS = 100;

function parsePoints(path) {
  return path
    .split(/[MLZ]/)
    .filter(Boolean)
    .map((pair) => {
      const [x, y] = pair.split(' ').map(Number);
      return { x, y };
    });
}

function isLandAtCenter(lat, lon) {
  const axis = [0, Math.cos(lat * DEG_TO_RAD), Math.sin(lat * DEG_TO_RAD)];
  const windingNumbers = createLandPath(RADIUS, axis, lon)
    .split('Z')
    // A subpath of arcs is a clockwise circle around the whole globe.
    .map((path) =>
      path.includes('a') ? 1 : computeWindingNumber(parsePoints(path), { x: 0, y: 0 }),
    );
  return windingNumbers.reduce((sum, value) => sum + value) !== 0;
}

test.each([
  ['the Sahara', 23, 10, true],
  ['Australia', -25, 134, true],
  ['Argentina, opposite China', -33, -64, true],
  ['the Atlantic, opposite Australia', 25, -46, false],
  ['the Pacific, opposite Africa', -10, -160, false],
  ['the Indian Ocean', -20, 80, false],
])('a globe that faces %s (%i, %i) has land at its centre: %s', (_, lat, lon, expected) => {
  expect(isLandAtCenter(lat, lon)).toBe(expected);
});

describe('with the north pole leaning toward a Sun at the left', () => {
  const AXIS = [-Math.sin(23.4 * DEG_TO_RAD), Math.cos(23.4 * DEG_TO_RAD), 0];
  const listSunlitXs = (latitudeDeg) =>
    parsePoints(createParallelPaths(RADIUS, AXIS, latitudeDeg, [-1, 0, 0]).sunlitPath).map(
      ({ x }) => x,
    );

  test('the sunlit part of a middle latitude ends at the terminator', () => {
    expect(Math.max(...listSunlitXs(50))).toBeCloseTo(0, 1);
  });

  test('no part of an Antarctic latitude is sunlit', () => {
    expect(listSunlitXs(-75)).toEqual([]);
  });
});
