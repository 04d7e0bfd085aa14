import { i18n } from '../../localization/i18n';

/** "7 h 52 min" */
export function formatDayLength(dayLengthHours) {
  const minuteCount = Math.round(60 * dayLengthHours);
  return i18n.t('widgets:seasons.duration', {
    hours: Math.floor(minuteCount / 60),
    minutes: minuteCount % 60,
  });
}
