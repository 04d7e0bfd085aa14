import { readReferenceTable } from '../../test/referenceTables';
import { convertEpochYearToJulianDay } from './calendar';
import {
  computeDeltaT,
  computeDeltaTUncertainty,
  createAstronomicalTime,
  createAstronomicalTimeFromTt,
} from './deltaT';

const ROWS = readReferenceTable('orientation');

test('is within 300 s or 1% of the reference in every era', () => {
  for (const row of ROWS) {
    const errorSeconds = Math.abs(computeDeltaT(row.jd_ut) - row.delta_t_s);
    expect(errorSeconds).toBeLessThan(Math.max(300, row.delta_t_s / 100));
  }
});

test('is within 2 s of the reference in 2000', () => {
  const row = ROWS.find(({ julian_epoch_yr }) => julian_epoch_yr === 2000);
  expect(Math.abs(computeDeltaT(row.jd_ut) - row.delta_t_s)).toBeLessThan(2);
});

test.each([-1520, -720, 2019, 2030])('is continuous where the formula changes in %i', (year) => {
  const jdUt = convertEpochYearToJulianDay(year);
  expect(computeDeltaT(jdUt + 0.01)).toBeCloseTo(computeDeltaT(jdUt - 0.01), 2);
});

test('is uncertain by 1.7 hours in 2500 BC', () => {
  expect(computeDeltaTUncertainty(convertEpochYearToJulianDay(-2499)) / 3600).toBeCloseTo(1.7, 1);
});

test('has no uncertainty today', () => {
  expect(computeDeltaTUncertainty(convertEpochYearToJulianDay(2025))).toBe(0);
});

test('converts TT back to UT in 15,000 BC, where they differ by ten days', () => {
  const time = createAstronomicalTime(convertEpochYearToJulianDay(-15000));
  expect(createAstronomicalTimeFromTt(time.jdTt).jdUt).toBeCloseTo(time.jdUt, 8);
});

test('rejects a time that is not finite', () => {
  expect(() => createAstronomicalTime(NaN)).toThrow('jdUt must be a finite number, got NaN');
});
