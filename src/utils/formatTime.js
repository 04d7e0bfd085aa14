import { MINUTES_PER_DAY, computeDeltaTUncertainty, convertJulianDayToUnixMs } from '../astronomy';
import { i18n } from '../localization/i18n';
import { getLocalClock, getLocalDateTime } from './localTime';
import { getZoneOffsetMinutes } from './timeZone';

const t = i18n.getFixedT(null, 'time');

// Years near the present are unambiguous without "AD".
const UNLABELLED_YEARS = { first: 1500, last: 2099 };
const SECONDS_PER_HOUR = 3600;

export const formatTwoDigits = (value) => String(value).padStart(2, '0');

/** `width` is 'long' ("January") or 'short' ("Jan"). */
export const formatMonth = (month, width = 'long') => t(`months.${width}.${month - 1}`);

/** Formats an astronomical year: "15,000 BC", "2500 BC", "AD 1054", "2027", "AD 14,000". */
export function formatYear(year) {
  const eraYear = year > 0 ? year : 1 - year;
  const digits = String(eraYear).replace(/^(\d{2,})(\d{3})$/, '$1,$2');
  if (year <= 0) return t('yearBc', { year: digits });
  const isUnlabelled = year >= UNLABELLED_YEARS.first && year <= UNLABELLED_YEARS.last;
  return isUnlabelled ? digits : t('yearAd', { year: digits });
}

/** "21:05", truncated to the minute as on a running clock. */
export function formatClockTime(jdUt, place) {
  const { hour, minute } = getLocalDateTime(jdUt, place);
  return `${formatTwoDigits(hour)}:${formatTwoDigits(minute)}`;
}

/** Like formatClockTime, but rounded to the nearest minute of the same date, as in an almanac. */
export function formatEventTime(jdUt, place) {
  const roundedJdUt = jdUt + 0.5 / MINUTES_PER_DAY;
  const { hour, minute } = getLocalDateTime(roundedJdUt, place);
  const isMidnight = hour === 0 && minute === 0;
  return formatClockTime(isMidnight ? jdUt : roundedJdUt, place);
}

/** "14 December", or "14 Dec" for the width 'short'. */
export function formatDayMonth(jdUt, place, width = 'long') {
  const { day, month } = getLocalDateTime(jdUt, place);
  return t('dayMonth', { day, month: formatMonth(month, width) });
}

/** "Mon" */
export function formatWeekday(jdUt, place) {
  return t(`weekdays.${getLocalDateTime(jdUt, place).weekday}`);
}

/** "14 December 2026", or "14 July 2500 BC (Julian)". */
export function formatFullDate(jdUt, place, width = 'long') {
  const { year, calendar } = getLocalDateTime(jdUt, place);
  const dayMonth = formatDayMonth(jdUt, place, width);
  return t(`fullDate.${calendar}`, { dayMonth, year: formatYear(year) });
}

/** "UTC+5:30" or "local mean time"; null if the clock of `place` agrees with the phone's. */
export function formatClockName(jdUt, place, deviceTimeZone) {
  const { isCivil, offsetMinutes } = getLocalClock(jdUt, place);
  if (!isCivil) return t('localMeanTime');
  const deviceOffsetMinutes = getZoneOffsetMinutes(deviceTimeZone, convertJulianDayToUnixMs(jdUt));
  if (offsetMinutes === deviceOffsetMinutes) return null;
  if (offsetMinutes === 0) return t('utcOffset', { offset: '' });

  const sign = offsetMinutes < 0 ? '−' : '+';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  const minuteSuffix = minutes === 0 ? '' : `:${formatTwoDigits(minutes)}`;
  return t('utcOffset', { offset: `${sign}${hours}${minuteSuffix}` });
}

/** "time uncertain ±1.7 h"; null while the uncertainty of ΔT is one hour or less. */
export function formatTimeUncertainty(jdUt) {
  const hours = computeDeltaTUncertainty(jdUt) / SECONDS_PER_HOUR;
  return hours > 1 ? t('uncertainty', { hours: hours.toFixed(hours < 10 ? 1 : 0) }) : null;
}
