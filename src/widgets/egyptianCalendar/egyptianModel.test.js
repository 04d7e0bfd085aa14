import { convertToCalendarDate } from '../../astronomy';
import { computeNewYear, computeNileState } from './egyptianModel';

test.each([
  ['the start of the cycle', 0, { year: -1321, month: 7, day: 20 }],
  ['the era of Nabonassar', 575, { year: -746, month: 2, day: 26 }],
  ['the date of Censorinus', 1461, { year: 139, month: 7, day: 20 }],
])('1 Thoth matches %s', (_, yearIndex, expectedDate) => {
  expect(convertToCalendarDate(computeNewYear(yearIndex).dayNumber)).toMatchObject(expectedDate);
});

test('in the year of the Canopus decree Sirius rises within two days of 1 Payni, day 270', () => {
  const { year, daysUntilSirius } = computeNewYear(1084);
  expect(year).toBe(-238);
  expect(Math.abs(daysUntilSirius - 270)).toBeLessThan(2);
});

test('New Year meets Sirius again after 1,461 civil years', () => {
  expect(computeNewYear(1461).daysUntilSirius).toBe(0);
});

test('half a cycle on, New Year falls among green crops', () => {
  const { cropHeight, ripeness } = computeNileState(computeNewYear(730).naturalYearFraction);
  expect(cropHeight).toBeGreaterThan(0.5);
  expect(ripeness).toBe(0);
});
