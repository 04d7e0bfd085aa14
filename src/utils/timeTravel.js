import {
  MINUTES_PER_DAY,
  TROPICAL_YEAR_DAYS,
  computeEclipticPosition,
  computeSolarHourAngle,
  createAstronomicalTime,
  findSolarLongitude,
  normalizeSignedDegrees,
} from '../astronomy';
import { getLocalClock, getLocalDateTime, getYearStartJdUt, replaceLocalFields } from './localTime';

export const STEP_UNITS = ['minute', 'hour', 'day', 'year', 'century'];

const MAX_CLOCK_CHANGE_MINUTES = 180;

/** Describes the season and the time of night of an instant, independently of any calendar. */
export function createSeasonAnchor(jdUt, place) {
  const time = createAstronomicalTime(jdUt);
  return {
    solarLongitudeDeg: computeEclipticPosition('sun', time.jdTt).longitudeDeg,
    sunHourAngleDeg: computeSolarHourAngle(time, place),
  };
}

/** The instant within the local calendar `year` with the season and time of night of `anchor`. */
export function findSeasonTime(anchor, year, place) {
  const startJdUt = getYearStartJdUt(year, place);
  const endJdUt = getYearStartJdUt(year + 1, place);
  const midYear = createAstronomicalTime((startJdUt + endJdUt) / 2);
  const seasonJdTt = findSolarLongitude(anchor.solarLongitudeDeg, midYear.jdTt);
  const seasonJdUt = seasonJdTt - (midYear.jdTt - midYear.jdUt);
  const hourAngleErrorDeg =
    anchor.sunHourAngleDeg - computeSolarHourAngle(createAstronomicalTime(seasonJdUt), place);

  let jdUt = seasonJdUt + normalizeSignedDegrees(hourAngleErrorDeg) / 360;
  while (jdUt < startJdUt) jdUt += 1;
  while (jdUt >= endJdUt) jdUt -= 1;
  return jdUt;
}

function shiftDay(jdUt, direction, place) {
  const shiftedJdUt = jdUt + direction;
  const clockChangeMinutes =
    getLocalClock(shiftedJdUt, place).offsetMinutes - getLocalClock(jdUt, place).offsetMinutes;
  // A larger change is a move of the date line. Compensating for it would cancel the step.
  const isDaylightSaving = Math.abs(clockChangeMinutes) <= MAX_CLOCK_CHANGE_MINUTES;
  return isDaylightSaving ? shiftedJdUt - clockChangeMinutes / MINUTES_PER_DAY : shiftedJdUt;
}

/** Steps by one minute, hour, day or year. Days and years keep the clock time. */
export function shiftTime(jdUt, unit, direction, place) {
  if (unit === 'minute') return jdUt + direction / MINUTES_PER_DAY;
  if (unit === 'hour') return jdUt + direction / 24;
  if (unit === 'day') return shiftDay(jdUt, direction, place);
  return replaceLocalFields(jdUt, { year: getLocalDateTime(jdUt, place).year + direction }, place);
}

/**
 * An instant on the way from `startJdUt` to `endJdUt`. The year, the season and the time of day
 * each take their shortest path, so a long jump does not flash between day and night.
 */
export function interpolateTime(startJdUt, endJdUt, fraction) {
  const spanDays = endJdUt - startJdUt;
  const dayCount = Math.round(spanDays);
  const yearCount = Math.round(dayCount / TROPICAL_YEAR_DAYS);
  const seasonDays = dayCount - yearCount * TROPICAL_YEAR_DAYS;
  const elapsedDays = Math.round(fraction * yearCount) * TROPICAL_YEAR_DAYS + fraction * seasonDays;
  return startJdUt + Math.round(elapsedDays) + fraction * (spanDays - dayCount);
}
