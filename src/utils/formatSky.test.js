import { formatAzimuth } from './formatSky';

test.each([
  [359.97, '0.0°'],
  [359.94, '359.9°'],
])('the azimuth %d is written as %s', (azimuthDeg, expectedText) => {
  expect(formatAzimuth(azimuthDeg, 1)).toBe(expectedText);
});
