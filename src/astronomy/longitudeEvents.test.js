import { SearchMoonPhase } from 'astronomy-engine';
import { computeErrorSeconds, createEngineTime } from '../../test/astronomyEngine';
import { REFERENCE_ERAS, getRowSeasonName, readEraRows } from '../../test/referenceTables';
import { MINUTES_PER_DAY, convertToCalendarDate } from './calendar';
import {
  findMoonPhase,
  findPreviousMoonPhase,
  findSeasonEvents,
  findSolarLongitude,
} from './longitudeEvents';

test.each(REFERENCE_ERAS)('seasons are within 10 minutes from $startYear to $endYear', (era) => {
  for (const row of readEraRows('seasons', era)) {
    const { jdTt } = findSeasonEvents(row.astronomical_year)[getRowSeasonName(row)];
    expect(Math.abs(jdTt - row.jd_tt) * MINUTES_PER_DAY).toBeLessThan(10);
  }
});

test('midsummer of 2500 BC is 14 July in the Julian calendar', () => {
  const { jdUt } = findSeasonEvents(-2499).juneSolstice;
  expect(convertToCalendarDate(jdUt)).toMatchObject({ year: -2499, month: 7, day: 14 });
});

test.each([-14999, 50, 2300])('the March equinox of %i is in that calendar year', (year) => {
  expect(convertToCalendarDate(findSeasonEvents(year).marchEquinox.jdUt).year).toBe(year);
});

test('a search that starts on its own result stays there', () => {
  for (let year = -14999; year < 2100; year += 97) {
    const { jdTt } = findSeasonEvents(year).juneSolstice;
    expect(findSolarLongitude(90, jdTt)).toBeCloseTo(jdTt, 5);
  }
});

describe.each([
  ['next', findMoonPhase, 31],
  ['previous', findPreviousMoonPhase, -31],
])('the %s Moon phase', (_direction, findPhase, limitDays) => {
  test.each([0, 90, 180, 270])('%i° is within a minute of astronomy-engine', (phaseDeg) => {
    for (let jdUt = 2460310.5; jdUt < 2460375; jdUt += 1.3) {
      const expected = SearchMoonPhase(phaseDeg, createEngineTime(jdUt), limitDays);
      expect(computeErrorSeconds(findPhase(phaseDeg, jdUt), expected)).toBeLessThan(60);
    }
  });
});
