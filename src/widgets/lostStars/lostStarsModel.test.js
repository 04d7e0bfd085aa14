import { sampleRange } from '../../utils/ranges';
import {
  PICTURE_HEIGHT,
  SIGHTINGS,
  YEAR_RANGE,
  computeAltitudeOffset,
  computeCulmination,
  computeFraming,
} from './lostStarsModel';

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

test.each(Object.entries(SIGHTINGS))(
  '%s keeps its star and the horizon in frame in every year',
  (_, sighting) => {
    const yValues = sampleRange(YEAR_RANGE.minimum, YEAR_RANGE.maximum, 54, (year) => {
      const { altitudeDeg } = computeCulmination(sighting, year);
      const { horizonY } = computeFraming(sighting, altitudeDeg);
      return [horizonY, horizonY - computeAltitudeOffset(sighting, altitudeDeg)];
    }).flat();
    expect(Math.min(...yValues)).toBeGreaterThan(0);
    expect(Math.max(...yValues)).toBeLessThan(PICTURE_HEIGHT);
  },
);
