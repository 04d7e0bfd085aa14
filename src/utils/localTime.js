import {
  MINUTES_PER_DAY,
  computeModulo,
  convertJulianDayToUnixMs,
  convertToCalendarDate,
  convertToJulianDay,
  getDaysInMonth,
} from '../astronomy';
import { getPlaceTimeZone, getZoneOffsetMinutes } from './timeZone';

// Absorbs the rounding error of a Julian Day (about 40 µs), so that 21:00 is not read as 20:59.
const ROUNDING_TOLERANCE_DAYS = 1e-7;
const CALENDAR_REFORM = { year: 1582, month: 10, lastJulianDay: 4, firstGregorianDay: 15 };

/** The clock of `place` at `jdUt`: civil time from 1970, and local mean time before. */
export function getLocalClock(jdUt, place) {
  const unixMs = convertJulianDayToUnixMs(jdUt + ROUNDING_TOLERANCE_DAYS);
  const civilOffsetMinutes =
    unixMs >= 0 ? getZoneOffsetMinutes(getPlaceTimeZone(place), unixMs) : null;
  return {
    isCivil: civilOffsetMinutes !== null,
    offsetMinutes: civilOffsetMinutes ?? (place.lon / 360) * MINUTES_PER_DAY,
  };
}

/**
 * Returns { year, month, day, hour, minute, weekday, calendar } on the clock of `place`.
 * `year` is astronomical and `weekday` is 0 on Monday.
 */
export function getLocalDateTime(jdUt, place) {
  const { offsetMinutes } = getLocalClock(jdUt, place);
  const minuteCount = Math.floor(
    (jdUt + 0.5 + ROUNDING_TOLERANCE_DAYS) * MINUTES_PER_DAY + offsetMinutes,
  );
  const dayNumber = Math.floor(minuteCount / MINUTES_PER_DAY);
  const minuteOfDay = minuteCount - dayNumber * MINUTES_PER_DAY;
  return {
    ...convertToCalendarDate(dayNumber),
    hour: Math.floor(minuteOfDay / 60),
    minute: minuteOfDay % 60,
    weekday: computeModulo(dayNumber, 7),
  };
}

/**
 * The inverse of getLocalDateTime. At a clock change, a repeated time gives its first occurrence
 * and a skipped time moves forward by the length of the gap.
 */
export function convertLocalToJulianDay({ year, month, day, hour = 0, minute = 0 }, place) {
  const localJd = convertToJulianDay({ year, month, day, hour: hour + minute / 60 });
  const getOffsetDays = (jdUt) => getLocalClock(jdUt, place).offsetMinutes / MINUTES_PER_DAY;
  const candidateOffsets = [getOffsetDays(localJd - 1), getOffsetDays(localJd + 1)];
  const offsetDays = candidateOffsets.find((days) => getOffsetDays(localJd - days) === days);
  return localJd - (offsetDays ?? candidateOffsets[0]);
}

export function getYearStartJdUt(year, place) {
  return convertLocalToJulianDay({ year, month: 1, day: 1 }, place);
}

/** The days that exist in a month. October 1582 has no 5th to 14th. */
export function listDaysOfMonth(year, month) {
  const { lastJulianDay, firstGregorianDay } = CALENDAR_REFORM;
  const isReformMonth = year === CALENDAR_REFORM.year && month === CALENDAR_REFORM.month;
  return Array.from({ length: getDaysInMonth(year, month) }, (_, index) => index + 1).filter(
    (day) => !isReformMonth || day <= lastJulianDay || day >= firstGregorianDay,
  );
}

/** Replaces fields of the local date and time. A day that the month lacks becomes an earlier one. */
export function replaceLocalFields(jdUt, changes, place) {
  const fields = { ...getLocalDateTime(jdUt, place), ...changes };
  const day = listDaysOfMonth(fields.year, fields.month).findLast((value) => value <= fields.day);
  return convertLocalToJulianDay({ ...fields, day }, place);
}
