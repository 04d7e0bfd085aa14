import { parseLatitude, parseLongitude, splitCoordinatePair } from './coordinates';

test.each([
  ['51.18', 51.18],
  ['  +51.18 ', 51.18],
  ['−1.83', -1.83],
  ['– 1.83', -1.83],
  ['52,63', 52.63],
  ['.5', 0.5],
  ['51.', 51],
  ['51.18°', 51.18],
  ['33.87 s', -33.87],
  ['S 33.87', -33.87],
  ['-33.87 S', -33.87],
  ['33.87 degrees South', -33.87],
  ['51°10′44″N', 51.178889],
  ['51º 10’ 44” N', 51.178889],
  ["51° 10' 44'' N", 51.178889],
  ['51 10 44', 51.178889],
  ['51:10:44', 51.178889],
  ["51°10.5'", 51.175],
  ["-0°30'", -0.5],
  ['５１．１８', 51.18],
  ['\u200e51.18\u00a0N', 51.18],
  ['-90', -90],
])('parseLatitude reads %p as %p', (text, expectedDeg) => {
  expect(parseLatitude(text)).toEqual({ degrees: expect.closeTo(expectedDeg, 5) });
});

test.each([
  ['', 'empty'],
  ['95', 'outOfRange'],
  ['90°00′01″', 'outOfRange'],
  ['12abc', 'invalidFormat'],
  ['1e1', 'invalidFormat'],
  ['51.18.3', 'invalidFormat'],
  ['51.5 30', 'invalidFormat'],
  ['51 E', 'wrongAxis'],
  ['-51 N', 'conflictingSign'],
  ['51°60′', 'minutesOutOfRange'],
])('parseLatitude refuses %p as %s', (text, errorCode) => {
  expect(parseLatitude(text)).toEqual({ errorCode });
});

test.each([
  ['1.83 W', { degrees: -1.83 }],
  ['180', { degrees: 180 }],
  ['-0', { degrees: 0 }],
  ['181', { errorCode: 'outOfRange' }],
  ['1.83 N', { errorCode: 'wrongAxis' }],
])('parseLongitude reads %p as %j', (text, expected) => {
  expect(parseLongitude(text)).toEqual(expected);
});

test.each([
  ['51.18, -1.83', '51.18', '-1.83'],
  ['(51.18,-1.83)', '51.18', '-1.83'],
  ['51.18/−1.83', '51.18', '-1.83'],
  ['51,18; -1,83', '51,18', '-1,83'],
  ['52,52, 13,40', '52,52', '13,40'],
  ['51.18° N, 1.83° W', '51.18° N', '1.83° W'],
  ['51°10′44″N 1°49′34″W', `51°10'44"N`, `1°49'34"W`],
  ['1.83W 51.18N', '51.18N', '1.83W'],
])('splitCoordinatePair splits %p', (text, latitudeText, longitudeText) => {
  expect(splitCoordinatePair(text)).toEqual({ latitudeText, longitudeText });
});

test.each(['52,63', '51 10 44', '1.83 W', '51,18,3'])('%p is not split into a pair', (text) => {
  expect(splitCoordinatePair(text)).toBeNull();
});
