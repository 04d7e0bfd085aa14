import { readReferenceTable } from '../../test/referenceTables';
import {
  convertJulianDayToUnixMs,
  convertToCalendarDate,
  convertToJulianDay,
  convertUnixMsToJulianDay,
  getDaysInMonth,
} from './calendar';

function addDays(date, dayCount) {
  return convertToCalendarDate(convertToJulianDay(date) + dayCount);
}

test('Julian Day 0 is noon on 1 January 4713 BC', () => {
  expect(convertToJulianDay({ year: -4712, month: 1, day: 1, hour: 12 })).toBe(0);
});

test('converts every reference date in both directions, negative Julian Days included', () => {
  for (const row of readReferenceTable('seasons')) {
    const date = { year: row.calendar_year, month: row.calendar_month, day: row.calendar_day };
    expect(convertToCalendarDate(row.jd_ut)).toMatchObject({ ...date, calendar: row.calendar });
    expect(convertToJulianDay({ ...date, hour: row.hour_ut })).toBeCloseTo(row.jd_ut, 4);
  }
});

test('agrees with Date on every day of a 400-year Gregorian cycle', () => {
  const mismatches = [];
  for (let unixMs = Date.UTC(1800, 0, 1); unixMs < Date.UTC(2200, 0, 1); unixMs += 86_400_000) {
    const { year, month, day } = convertToCalendarDate(convertUnixMsToJulianDay(unixMs));
    const roundTripMs = convertJulianDayToUnixMs(convertToJulianDay({ year, month, day }));
    if (day !== new Date(unixMs).getUTCDate() || roundTripMs !== unixMs) {
      mismatches.push(unixMs);
    }
  }
  expect(mismatches).toEqual([]);
});

test('the day after 4 October 1582 is 15 October', () => {
  expect(addDays({ year: 1582, month: 10, day: 4 }, 1)).toMatchObject({
    day: 15,
    calendar: 'gregorian',
  });
});

test('the day before 1 January AD 1 is 31 December of year 0', () => {
  expect(addDays({ year: 1, month: 1, day: 1 }, -1)).toMatchObject({ year: 0, month: 12, day: 31 });
});

test('a whole hour survives the round trip', () => {
  expect(addDays({ year: -14999, month: 1, day: 1, hour: 13 }, 0).hour).toBe(13);
});

test.each([
  [-4, 29],
  [-1, 28],
  [0, 29],
  [1500, 29],
  [1900, 28],
  [2000, 29],
])('February of year %i has %i days', (year, dayCount) => {
  expect(getDaysInMonth(year, 2)).toBe(dayCount);
});
