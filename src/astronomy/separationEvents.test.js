import { parseJulianDay } from '../../test/time';
import { MINUTES_PER_DAY } from './calendar';
import { findClosestApproach, findGreatestLunarEclipse } from './separationEvents';

const createInterval = (jdUt) => ({ startJdUt: jdUt - 0.37, endJdUt: jdUt + 0.63 });

// Expected times are from Swiss Ephemeris 2.10. Its ΔT differs from the app's by up to 3 minutes.
test.each([
  ['Nineveh, 763 BC', { lat: 36.3594, lon: 43.1528 }, 1442902.8249],
  ['Anatolia, 585 BC', { lat: 37.5, lon: 34 }, 1507900.1686],
])('the solar eclipse at %s is greatest within 8 minutes of the reference', (_, place, jdUt) => {
  const observer = { ...place, elevationM: 0 };
  const actualJdUt = findClosestApproach(['sun', 'moon'], createInterval(jdUt), observer);
  expect(Math.abs(actualJdUt - jdUt) * MINUTES_PER_DAY).toBeLessThan(8);
});

test('the lunar eclipse of 1504 is greatest within 3 minutes of the reference', () => {
  const expectedJdUt = 2270453.5278;
  const actualJdUt = findGreatestLunarEclipse(createInterval(expectedJdUt));
  expect(Math.abs(actualJdUt - expectedJdUt) * MINUTES_PER_DAY).toBeLessThan(3);
});

test('bodies that are still converging are closest at the end of the interval', () => {
  const interval = createInterval(parseJulianDay('2020-12-10T18:00:00Z'));
  const observer = { lat: 51.4769, lon: 0, elevationM: 0 };
  expect(findClosestApproach(['jupiter', 'saturn'], interval, observer)).toBeCloseTo(
    interval.endJdUt,
    6,
  );
});
