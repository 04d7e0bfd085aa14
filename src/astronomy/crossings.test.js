import { findZeroCrossings } from './crossings';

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
