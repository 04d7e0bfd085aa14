import {
  computeEclipticPosition,
  convertEpochYearToJulianDay,
  convertToJulianDay,
  normalizeSignedDegrees,
} from '../../astronomy';
import { sampleRange } from '../../utils/ranges';
import {
  OBLIQUITY_DEG,
  computeMoonDeclination,
  computeRiseAzimuth,
  computeStandstillState,
  findCycleAngle,
  findStandstills,
  getMoonriseAzimuth,
} from './standstillModel';

const major = computeStandstillState(2025.08);
const minor = computeStandstillState(2034.39);

// Swiss Ephemeris 2.10, to the month.
test.each([
  ['major', 1987, 11],
  ['minor', 1997, 3],
  ['major', 2006, 6],
  ['minor', 2015, 10],
  ['major', 2025, 1],
  ['minor', 2034, 5],
  ['major', 2043, 9],
  ['minor', 2053, 1],
  ['major', 2062, 4],
])('a %s standstill is within three weeks of the middle of %i-%i', (expectedKind, year, month) => {
  const [{ kind, epochYear }] = findStandstills(year - 2, year + 2);
  const errorDays =
    convertEpochYearToJulianDay(epochYear) - convertToJulianDay({ year, month, day: 16 });
  expect(kind).toBe(expectedKind);
  expect(Math.abs(errorDays)).toBeLessThan(21);
});

test('the declination limit is 28.6° in 2025 and 18.3° in 2034', () => {
  expect(major.limitDeg).toBeCloseTo(28.6, 1);
  expect(minor.limitDeg).toBeCloseTo(18.3, 1);
});

test.each([2023, 2025, 2029.5, 2034, 2039, 2046])(
  'the mean limit of %f is within 0.3° of the full lunar theory',
  (epochYear) => {
    const jdTt = convertEpochYearToJulianDay(epochYear);
    const declinationsDeg = sampleRange(
      jdTt - 14,
      jdTt + 14,
      112,
      (jd) => computeEclipticPosition('moon', jd).decDeg,
    );
    const errorDeg = computeStandstillState(epochYear).limitDeg - Math.max(...declinationsDeg);
    expect(Math.abs(errorDeg)).toBeLessThan(0.3);
  },
);

test('the nodes turn westward once in 18.613 years', () => {
  const [before, after] = [2030, 2031].map((year) => computeStandstillState(year).nodeDeg);
  expect(360 / normalizeSignedDegrees(after - before)).toBeCloseTo(-18.613, 2);
});

test('moonrise passes the solstice sunrises at a major standstill only', () => {
  const azimuthsDeg = [
    major.northAzimuthDeg,
    computeRiseAzimuth('sun', OBLIQUITY_DEG),
    minor.northAzimuthDeg,
    minor.southAzimuthDeg,
    computeRiseAzimuth('sun', -OBLIQUITY_DEG),
    major.southAzimuthDeg,
  ];
  expect(azimuthsDeg).toEqual([...azimuthsDeg].sort((a, b) => a - b));
});

test.each([-28.6, -19, 1, 28.6])(
  'the moonrise table is within 0.05° at declination %f',
  (declinationDeg) => {
    expect(getMoonriseAzimuth(declinationDeg)).toBeCloseTo(
      computeRiseAzimuth('moon', declinationDeg),
      1,
    );
  },
);

test.each([
  [2022.5, 'widening'],
  [2025.9, 'major'],
  [2030, 'narrowing'],
  [2034, 'minor'],
  [2039, 'widening'],
])('the stage in %f is "%s"', (epochYear, expectedName) => {
  expect(computeStandstillState(epochYear).stageName).toBe(expectedName);
});

describe('findCycleAngle', () => {
  test('puts moonrise at the requested azimuth', () => {
    const cycleDeg = findCycleAngle(major.limitDeg, 110, 0);
    expect(getMoonriseAzimuth(computeMoonDeclination(major.limitDeg, cycleDeg))).toBeCloseTo(110);
  });

  test('stops at the southern limit', () => {
    expect(findCycleAngle(minor.limitDeg, 140, 90)).toBe(180);
  });

  test('returns from the southern limit on the other half of the orbit', () => {
    expect(findCycleAngle(major.limitDeg, 90, 180)).toBeCloseTo(270, 0);
  });
});
