import { findMaximum, findPositiveIntervals, findZeroCrossings } from './crossings';

const INTERVAL = { startJdUt: 0, endJdUt: 1 };

test.each([0.01, 0.54, 0.99])('finds a 10-minute excursion at day fraction %d', (peakJdUt) => {
  const halfWidthDays = 5 / 1440;
  const computeValue = (jdUt) =>
    Math.cos(2 * Math.PI * (jdUt - peakJdUt)) - Math.cos(2 * Math.PI * halfWidthDays);

  expect(findZeroCrossings(computeValue, INTERVAL)).toEqual([
    { jdUt: expect.closeTo(peakJdUt - halfWidthDays, 5), isAscending: true },
    { jdUt: expect.closeTo(peakJdUt + halfWidthDays, 5), isAscending: false },
  ]);
});

test('a constant function has no crossings', () => {
  expect(findZeroCrossings(() => 1, INTERVAL)).toEqual([]);
});

test('positive intervals are cut at both ends of the search', () => {
  expect(findPositiveIntervals((jdUt) => Math.cos(2 * Math.PI * jdUt), INTERVAL)).toEqual([
    { startJdUt: 0, endJdUt: expect.closeTo(0.25, 5) },
    { startJdUt: expect.closeTo(0.75, 5), endJdUt: 1 },
  ]);
});

test.each([
  [0.37, 0.37],
  [1.2, 1],
])('the maximum of a cusp at %d is found at %d', (cuspJdUt, expectedJdUt) => {
  const { jdUt } = findMaximum((sampleJdUt) => -Math.abs(sampleJdUt - cuspJdUt), [INTERVAL]);
  expect(jdUt).toBeCloseTo(expectedJdUt, 4);
});
