import { formatMoonPhase } from './formatMoonPhase';

test.each([
  [0, 'New Moon'],
  [355, 'New Moon'],
  [10, 'Waxing crescent'],
  [95, 'First quarter'],
  [170, 'Waxing gibbous'],
  [180, 'Full Moon'],
  [200, 'Waning gibbous'],
  [265, 'Last quarter'],
  [350, 'Waning crescent'],
])('a phase of %i° is "%s"', (phaseDeg, expectedName) => {
  expect(formatMoonPhase(phaseDeg)).toBe(expectedName);
});
