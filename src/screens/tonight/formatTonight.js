import { computeModulo, convertToJulianDay } from '../../astronomy';
import { roundTime } from '../../astronomy/night/intervals';
import { formatSeasonName } from '../../content/horizonMarkers';
import { getSkyObject } from '../../content/skyObjects';
import { i18n } from '../../localization/i18n';
import { formatCompassPoint, formatDegrees } from '../../utils/formatSky';
import {
  formatClockName,
  formatClockTime,
  formatDayMonth,
  formatEventTime,
  formatWeekday,
} from '../../utils/formatTime';
import { joinDetails } from '../../utils/joinDetails';
import { getLocalDateTime } from '../../utils/localTime';
import { computeClockChangeMinutes, hasMoonriseOnEveningDate } from './model/nightClock';

const t = i18n.getFixedT(null, 'tonight');

const LOW_ALTITUDE_DEG = 15;
const OVERHEAD_ALTITUDE_DEG = 72;
const ROUNDING_STEP_MINUTES = 15;
const MIN_SEPARATION_DEG = 0.1;

/** "Mon 14 December", or "Mon 14 Dec" for the width 'short'. */
export function formatDate(jdUt, place, width) {
  return t('date', {
    weekday: formatWeekday(jdUt, place),
    dayMonth: formatDayMonth(jdUt, place, width),
  });
}

/** "yesterday", "today", "tomorrow" or "in 7 days", by the calendar of `place`. */
export function formatDaysAhead(jdUt, nowJdUt, place) {
  const getDayNumber = (instant) =>
    convertToJulianDay({ ...getLocalDateTime(instant, place), hour: 12 });
  const dayCount = getDayNumber(jdUt) - getDayNumber(nowJdUt);
  if (dayCount < 0) return t('upcoming.yesterday');
  if (dayCount > 1) return t('upcoming.inDays', { dayCount });
  return t(dayCount === 1 ? 'upcoming.tomorrow' : 'upcoming.today');
}

/** "low in the south-west" */
function formatLocation({ azimuthDeg, altitudeDeg }) {
  if (altitudeDeg > OVERHEAD_ALTITUDE_DEG) return t('location.high');
  const direction = t(`directions.${computeModulo(Math.round(azimuthDeg / 45), 8)}`);
  return t(altitudeDeg < LOW_ALTITUDE_DEG ? 'location.low' : 'location.middle', { direction });
}

function formatIntervalTimes(interval, place) {
  return (
    interval && {
      startTime: formatEventTime(interval.startJdUt, place),
      endTime: formatEventTime(interval.endJdUt, place),
    }
  );
}

/** Returns the interpolation values that headlines and events share. */
function formatSightValues({ objectIds = [], separationDeg, zhr, extent }) {
  const [name, otherName] = objectIds.map((id) => getSkyObject(id).name);
  const separation =
    separationDeg &&
    formatDegrees(Math.max(separationDeg, MIN_SEPARATION_DEG), separationDeg < 2 ? 1 : 0);
  return { name, otherName, separation, zhr, extentTitle: extent && t(`extentTitles.${extent}`) };
}

export function formatHeadline(headline, place) {
  const { kind, view, interval } = headline;
  const viewValues = view && {
    location: formatLocation(view),
    time: formatClockTime(view.jdUt, place),
    roundedTime: formatClockTime(roundTime(view.jdUt, ROUNDING_STEP_MINUTES), place),
  };
  return t(`headlines.${kind}`, {
    ...formatSightValues(headline),
    ...formatIntervalTimes(interval, place),
    ...viewValues,
  });
}

/** Returns { title, detail } for an event of searchUpcomingEvents. */
export function formatEvent(event, place) {
  const { kind, season, obscuration, isVisible = true } = event;
  const values = {
    ...formatSightValues(event),
    time: formatClockTime(event.jdUt, place),
    compassPoint: formatCompassPoint(event.view.azimuthDeg),
    period: t(event.isEvening ? 'periods.evening' : 'periods.morning'),
    season: season && formatSeasonName(season, place),
    // Rounding down keeps a deep partial eclipse from reading as 100%.
    percent: obscuration && Math.floor(100 * obscuration),
  };
  return {
    title: t(`upcoming.${kind}.title`, values),
    detail: t(isVisible ? `upcoming.${kind}.detail` : 'upcoming.hardToSee', values),
  };
}

/** "Rises 12:59 · Sets 01:13" */
export function formatPass({ isUp, events }, place) {
  if (events.length === 0) return t(isUp ? 'pass.alwaysUp' : 'pass.alwaysDown');
  return joinDetails(
    events.map(({ jdUt, isAscending }) =>
      t(isAscending ? 'pass.rises' : 'pass.sets', { time: formatEventTime(jdUt, place) }),
    ),
  );
}

export function formatDarkness({ kind, darkWindow }, place) {
  return t(`darkness.${kind}`, { ...formatIntervalTimes(darkWindow, place) });
}

/** Returns { icon, text } for each fact that changes how the night's times read. */
export function listNightNotes({ night, moon }, deviceTimeZone) {
  const { place } = night;
  const clock =
    formatClockName(night.startJdUt, place, deviceTimeZone) ??
    formatClockName(night.endJdUt, place, deviceTimeZone);
  const clockChangeMinutes = computeClockChangeMinutes(night);
  const isMoonriseSkipped = moon.pass.events.length > 0 && !hasMoonriseOnEveningDate(night);
  return [
    night.isPolarNight && { icon: 'snow-outline', text: t('notes.polarNight') },
    clock && { icon: 'globe-outline', text: t('notes.clock', { clock }) },
    clockChangeMinutes !== 0 && {
      icon: 'time-outline',
      text: t(clockChangeMinutes > 0 ? 'notes.clocksForward' : 'notes.clocksBack'),
    },
    isMoonriseSkipped && {
      icon: 'moon-outline',
      text: t('notes.noMoonrise', { date: formatDayMonth(night.noonJdUt, place) }),
    },
  ].filter(Boolean);
}
