import { convertToCalendarDate } from '../astronomy';
import { i18n } from '../localization/i18n';
import { formatFullDate, formatMonth } from './formatTime';

const PRIME_MERIDIAN = { lat: 0, lon: 0, timeZone: 'UTC' };

/** formatFullDate in Universal Time. A Julian Day Number, which is noon UT, gives its own date. */
export function formatUniversalDate(jdUt, width) {
  return formatFullDate(jdUt, PRIME_MERIDIAN, width);
}

/** Formats a Julian Day Number, which needs no place or time zone: "20 July". */
export function formatCalendarDay(dayNumber, width) {
  const { day, month } = convertToCalendarDate(dayNumber);
  return i18n.t('time:dayMonth', { day, month: formatMonth(month, width) });
}
