import { FLAT_SKYLINE, interpolateSkyline, listPointAltitudes } from './skyline';

const SKYLINE = [
  [10, 2],
  [110, 12],
  [350, 6],
];

test.each([
  ['at a point', 110, 12],
  ['between points', 35, 4.5],
  ['across north', 0, 4],
  ['at a negative azimuth', -5, 5],
  ['past 360°', 395, 4.5],
])('interpolates the skyline %s', (_, azimuthDeg, expectedAltitudeDeg) => {
  expect(interpolateSkyline(SKYLINE, azimuthDeg)).toBeCloseTo(expectedAltitudeDeg, 10);
});

test('a one-point skyline is level', () => {
  expect(interpolateSkyline(FLAT_SKYLINE, 123)).toBe(0);
});

test.each([
  [20, 100, []],
  [5, 120, [2, 12]],
  [120, 5, [2, 12]],
  [340, 20, [6, 2]],
])('the points between azimuths %d° and %d° have the altitudes %j', (first, second, expected) => {
  expect(listPointAltitudes(SKYLINE, first, second)).toEqual(expected);
});
