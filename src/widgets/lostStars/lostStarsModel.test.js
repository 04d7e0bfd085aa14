import { SIGHTINGS, computeCulmination } from './lostStarsModel';

test.each([
  ['cruxBritain', -3999, true],
  ['cruxBritain', -1999, false],
  ['cruxAthens', -999, true],
  ['cruxAthens', 400, false],
  ['orionBritain', -9700, false],
  ['orionBritain', 14000, false],
])('%s in the year %d rises: %s', (sightingId, year, isExpectedToRise) => {
  expect(computeCulmination(SIGHTINGS[sightingId], year).altitudeDeg > 0).toBe(isExpectedToRise);
});

test('Alnilam, at declination −1.2°, culminates 37.6° above Stonehenge in 2000', () => {
  expect(computeCulmination(SIGHTINGS.orionBritain, 2000).altitudeDeg).toBeCloseTo(37.6, 1);
});
