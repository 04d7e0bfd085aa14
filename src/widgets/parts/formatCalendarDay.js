import { convertToCalendarDate } from '../../astronomy';
import { i18n } from '../../localization/i18n';
import { formatMonth } from '../../utils/formatTime';

/** Formats a Julian Day Number, which needs no place or time zone: "20 July". */
export function formatCalendarDay(dayNumber) {
  const { day, month } = convertToCalendarDate(dayNumber);
  return i18n.t('time:dayMonth', { day, month: formatMonth(month) });
}
