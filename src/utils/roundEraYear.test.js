import { roundEraYear } from './roundEraYear';

test.each([
  [-2796, -2799],
  [-14999, -14999],
  [-3, 1],
  [3, 1],
  [2104, 2100],
])('roundEraYear rounds year %i to %i', (year, expectedYear) => {
  expect(roundEraYear(year, 10)).toBe(expectedYear);
});
