import { AMESBURY, GREENWICH, NEW_YORK } from '../../test/places';
import { parseJulianDay } from '../../test/time';
import {
  formatClockName,
  formatEventTime,
  formatFullDate,
  formatTimeUncertainty,
  formatYear,
} from './formatTime';

const JUNE_SOLSTICE_2500_BC_JD = 808493.03;

test.each([
  [-14999, '15,000 BC'],
  [-2499, '2500 BC'],
  [0, '1 BC'],
  [1054, 'AD 1054'],
  [2027, '2027'],
  [15000, 'AD 15,000'],
])('the astronomical year %p is written %p', (year, expected) => {
  expect(formatYear(year)).toBe(expected);
});

test('a date before the calendar reform is labelled Julian', () => {
  expect(formatFullDate(JUNE_SOLSTICE_2500_BC_JD, GREENWICH)).toBe('14 July 2500 BC (Julian)');
});

test.each([
  ['2026-07-01T00:00Z', AMESBURY, null],
  ['2026-07-01T00:00Z', NEW_YORK, 'UTC−4'],
  ['2026-07-01T00:00Z', { lat: 28.6, lon: 77.2 }, 'UTC+5:30'],
  ['1900-07-01T00:00Z', AMESBURY, 'local mean time'],
])('on a phone in London, the clock at %s in %j is named %p', (isoText, place, expected) => {
  expect(formatClockName(parseJulianDay(isoText), place, 'Europe/London')).toBe(expected);
});

test('the time uncertainty is shown in 2500 BC', () => {
  expect(formatTimeUncertainty(JUNE_SOLSTICE_2500_BC_JD)).toBe('time uncertain ±1.7 h');
});

test('a time uncertainty under one hour is not shown', () => {
  expect(formatTimeUncertainty(parseJulianDay('1054-07-10T00:00Z'))).toBeNull();
});

test.each([
  ['20:09:29', '20:09'],
  ['20:09:56', '20:10'],
  ['23:59:45', '23:59'],
  ['00:00:10', '00:00'],
])('an event at %s is listed at %s', (utcTime, expectedText) => {
  expect(formatEventTime(parseJulianDay(`2027-01-09T${utcTime}Z`), AMESBURY)).toBe(expectedText);
});
