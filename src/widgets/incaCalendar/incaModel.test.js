import {
  DAY_INDICES,
  computeNoonZenithOffset,
  computeSunsetAzimuth,
  findSunsetDay,
} from './incaModel';

const computeWeeklyShiftDeg = (dayIndex) =>
  Math.abs(computeSunsetAzimuth(dayIndex + 7) - computeSunsetAzimuth(dayIndex));

test.each([
  ['13 February', 43],
  ['30 October', 302],
])('the noon Sun passes within 0.6° of the zenith of Cusco on %s', (_, dayIndex) => {
  expect(Math.abs(computeNoonZenithOffset(dayIndex))).toBeLessThan(0.6);
});

test('the sunset moves over ten times as fast at the March equinox as at the June solstice', () => {
  expect(computeWeeklyShiftDeg(78)).toBeGreaterThan(
    10 * computeWeeklyShiftDeg(DAY_INDICES.juneSolstice),
  );
});

test.each([20, 100, 229, 330])('findSunsetDay inverts the azimuth of day %d', (dayIndex) => {
  expect(findSunsetDay(computeSunsetAzimuth(dayIndex), dayIndex)).toBe(dayIndex);
});

test('a drag back from the June solstice reaches August, not April', () => {
  expect(findSunsetDay(computeSunsetAzimuth(DAY_INDICES.planting), DAY_INDICES.juneSolstice)).toBe(
    DAY_INDICES.planting,
  );
});
