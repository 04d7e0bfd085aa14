import { REFERENCE_ERAS, computeErrorArcmin, readEraRows } from '../../test/referenceTables';
import { convertEpochYearToJulianDay } from './calendar';
import {
  BODY_NAMES,
  PLANET_NAMES,
  computeAstrometricPositions,
  createSolarSystem,
} from './solarSystem';
import { computeSeparationDeg } from './vectors';

// Geocentric distance bounds in au, from the perihelia and aphelia with a margin for their drift.
const DISTANCE_RANGES_AU = {
  sun: [0.975, 1.025],
  moon: [0.00237, 0.00273],
  mercury: [0.5, 1.5],
  venus: [0.25, 1.76],
  mars: [0.35, 2.7],
  jupiter: [3.9, 6.5],
  saturn: [7.6, 11.5],
  uranus: [17.1, 21.3],
  neptune: [28.7, 31.5],
};

describe.each(REFERENCE_ERAS)('years $startYear to $endYear, on rows outside the fit', (era) => {
  const rows = readEraRows('positions', era);

  test.each(BODY_NAMES)('%s is within 1′ of DE441', (body) => {
    const bodyRows = rows.filter((row) => row.body === body);
    expect(bodyRows.length).toBeGreaterThan(50);
    for (const row of bodyRows) {
      const { raDeg, decDeg } = computeAstrometricPositions(row.jd_tt)[body];
      expect(computeErrorArcmin([raDeg, decDeg], [row.ra_deg, row.dec_deg])).toBeLessThan(1);
    }
  });

  test('distances are within 0.1% of DE441', () => {
    for (const row of rows) {
      const { distanceAu } = computeAstrometricPositions(row.jd_tt)[row.body];
      expect(Math.abs(distanceAu / row.distance_au - 1)).toBeLessThan(0.001);
    }
  });
});

test.each([
  [-15000, -12990],
  [2100, 2300],
])('orbits keep their size from %i to %i, beyond the reference data', (startYear, endYear) => {
  for (let year = startYear; year <= endYear; year += 3.7) {
    const positions = computeAstrometricPositions(convertEpochYearToJulianDay(year));
    for (const [body, [minimumAu, maximumAu]] of Object.entries(DISTANCE_RANGES_AU)) {
      expect(positions[body].distanceAu).toBeGreaterThan(minimumAu);
      expect(positions[body].distanceAu).toBeLessThan(maximumAu);
    }
  }
});

test('positions stay finite up to AD 15,000, far outside the fit', () => {
  for (let year = 2300; year <= 15000; year += 100) {
    const positions = computeAstrometricPositions(convertEpochYearToJulianDay(year));
    expect(Object.values(positions).flatMap(Object.values).every(Number.isFinite)).toBe(true);
  }
});

test.each([0.0199, -0.0199, 3])(
  '%d days after a cached evaluation, every planet is within 0.5″',
  (offsetDays) => {
    const errorsArcsec = Array.from(
      { length: 200 },
      (_, index) => -3700000 + 31013 * index,
    ).flatMap((jdTt) => {
      const orbitCache = new Map();
      PLANET_NAMES.forEach(createSolarSystem(jdTt, orbitCache).computeApparentPosition);
      const actual = createSolarSystem(jdTt + offsetDays, orbitCache);
      const expected = createSolarSystem(jdTt + offsetDays);
      return PLANET_NAMES.map(
        (planet) =>
          3600 *
          computeSeparationDeg(
            actual.computeApparentPosition(planet),
            expected.computeApparentPosition(planet),
          ),
      );
    });
    expect(Math.max(...errorsArcsec)).toBeLessThan(0.5);
  },
);
