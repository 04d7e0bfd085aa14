import { getBrightStars, getStar } from '../../content/stars';
import { sampleRange } from '../../utils/ranges';
import {
  FIRST_YEAR,
  LAST_YEAR,
  computePoleDistanceDeg,
  computePoleState,
  createPolarSky,
  evaluatePoleGoals,
  findClosestApproachYear,
} from './poleDriftModel';

const skies = { north: createPolarSky('north'), south: createPolarSky('south') };

// Swiss Ephemeris 2.10, with proper motion.
test.each([
  ['Vega', 91262, -12069, 3.4],
  ['τ Herculis', 79992, -7619, 0.5],
  ['Edasich', 75458, -4729, 5.1],
  ['Thuban', 68756, -2799, 0.1],
  ['Kochab', 72607, -1119, 6.5],
  ['Polaris', 11767, 2100, 0.46],
])('%s (HIP %i) is closest in year %i, at %f°', (_, hip, expectedYear, expectedDeg) => {
  const year = findClosestApproachYear(getStar(hip), expectedYear + 900, 'north');
  // The wider the approach, the flatter its minimum: at 6.5°, 60 years change it by 0.01°.
  expect(Math.abs(year - expectedYear)).toBeLessThan(20 + 8 * expectedDeg);
  expect(Math.abs(computePoleDistanceDeg(getStar(hip), year, 'north') - expectedDeg)).toBeLessThan(
    0.06,
  );
});

test('Vega is 6.7° from the pole in 13,000 BC', () => {
  expect(computePoleDistanceDeg(getStar(91262), -12999, 'north')).toBeCloseTo(6.7, 1);
});

test('the northern detents are Vega, Thuban and Polaris', () => {
  expect(skies.north.landmarks.map(({ star }) => star.name)).toEqual(['Vega', 'Thuban', 'Polaris']);
});

test.each(['north', 'south'])(
  'at each %s detent, its star is the nearest bright one',
  (hemisphere) => {
    const sky = skies[hemisphere];
    const nearestStars = sky.landmarks.map(({ year }) => computePoleState(sky, year).nearestStar);
    expect(nearestStars).toEqual(sky.landmarks.map(({ star }) => star));
  },
);

test.each(['north', 'south'])(
  'no bright star is nearer to the %s pole than the one named',
  (hemisphere) => {
    sampleRange(FIRST_YEAR, LAST_YEAR, 60, (year) => {
      const distancesDeg = getBrightStars(4).map((star) =>
        computePoleDistanceDeg(star, year, hemisphere),
      );
      expect(computePoleState(skies[hemisphere], year).distanceDeg).toBeCloseTo(
        Math.min(...distancesDeg),
      );
    });
  },
);

test.each([
  ['north', 2026, []],
  ['north', -2599, ['pyramids']],
  ['north', -12049, ['brightest']],
  ['north', -5200, ['starless']],
  ['south', 2026, []],
  ['south', 9250, ['south']],
])('the %s pole in year %i meets the goals %j', (hemisphere, year, expectedIds) => {
  const goals = evaluatePoleGoals(computePoleState(skies[hemisphere], year), hemisphere);
  expect(Object.keys(goals).filter((id) => goals[id])).toEqual(expectedIds);
});
