import {
  MINUTES_PER_DAY,
  SECONDS_PER_DAY,
  computeDeltaTUncertainty,
  convertToJulianDay,
  convertVectorToHorizontal,
  findSolarLongitudeInYear,
} from '../astronomy';
import { computeHorizonClearance, findGleam } from '../astronomy/riseSet';
import { findClosestApproach, findGreatestLunarEclipse } from '../astronomy/separationEvents';
import { convertLocalToJulianDay, getLocalDateTime } from '../utils/localTime';
import { createObjectTrack, findObjectTransit } from './skyObjectEvents';

export const SEASON_LONGITUDES_DEG = {
  marchEquinox: 0,
  juneSolstice: 90,
  septemberEquinox: 180,
  decemberSolstice: 270,
};

const MAX_DATE_MARGIN_DAYS = 0.25;
const YEAR_END_MARGIN_DAYS = 3;
const MIDNIGHT_MARGIN_DAYS = 1 / SECONDS_PER_DAY;

// Events are searched in the mean solar day, so that a sunset after civil midnight keeps its date.
function computeMeanMidnight(noonJdUt, place) {
  const offsetDays = 0.5 + place.lon / 360;
  return Math.floor(noonJdUt + offsetDays) - offsetDays;
}

function findDayEvent({ event, objectId = 'sun', altitudeDeg }, noonJdUt, place) {
  const startJdUt = computeMeanMidnight(noonJdUt, place);
  if (event === 'transit') {
    return { jdUt: findObjectTransit(objectId, startJdUt, place), outcome: 'found' };
  }
  const track = createObjectTrack(objectId, startJdUt, place);
  // `altitudeDeg` is that of the object's centre, so the object is then treated as a point.
  const [body, skyline] =
    altitudeDeg === undefined ? [objectId, place.skyline] : [null, [[0, altitudeDeg]]];
  const eventJdUt = findGleam(event, body, track, skyline, startJdUt);
  const createResult = (jdUt, outcome) => ({
    jdUt,
    outcome,
    position: convertVectorToHorizontal(track(jdUt)),
  });
  if (eventJdUt !== null) {
    return createResult(eventJdUt, 'found');
  }
  const midnightJdUt = startJdUt + MIDNIGHT_MARGIN_DAYS;
  const isOnPreviousDate = midnightJdUt < noonJdUt - 0.5;
  return computeHorizonClearance(track(startJdUt + 0.5), body, skyline) > 0
    ? createResult(midnightJdUt + (isOnPreviousDate ? 1 : 0), 'alwaysUp')
    : createResult(startJdUt + 0.5, 'alwaysDown');
}

function findEvent(moment, noonJdUt, place) {
  const interval = { startJdUt: noonJdUt - 0.5, endJdUt: noonJdUt + 0.5 };
  switch (moment.event) {
    case 'closestApproach':
      return { jdUt: findClosestApproach(moment.objectIds, interval, place), outcome: 'found' };
    case 'lunarEclipse':
      return { jdUt: findGreatestLunarEclipse(interval), outcome: 'found' };
    default:
      return findDayEvent(moment, noonJdUt, place);
  }
}

function resolveOnDate(moment, { year, month, day }, place) {
  const { event, hour = 12, offsetDays = 0, offsetMinutes = 0 } = moment;
  const clockJdUt = convertLocalToJulianDay({ year, month, day, hour }, place) + offsetDays;
  const result = event
    ? findEvent(moment, clockJdUt, place)
    : { jdUt: clockJdUt, outcome: 'found' };
  return { ...result, jdUt: result.jdUt + offsetMinutes / MINUTES_PER_DAY };
}

// `tropicalYear` counts from each March equinox. The result depends on nothing else, so an
// occurrence has the same jdUt whichever date it is requested from.
function resolveInTropicalYear(moment, tropicalYear, place) {
  const longitudeDeg = moment.solarLongitudeDeg ?? SEASON_LONGITUDES_DEG[moment.season];
  const { jdUt } = findSolarLongitudeInYear(longitudeDeg, tropicalYear);
  // Where ΔT leaves the date ambiguous, the later date is taken: its sunrise is the nearer one.
  const marginDays = Math.min(
    computeDeltaTUncertainty(jdUt) / SECONDS_PER_DAY,
    MAX_DATE_MARGIN_DAYS,
  );
  return resolveOnDate(moment, getLocalDateTime(jdUt + marginDays, place), place);
}

// The seasons drift through the Julian calendar, so a year holds zero, one or two occurrences.
function resolveInCalendarYear(moment, referenceJdUt, place) {
  const { year } = getLocalDateTime(referenceJdUt, place);
  const later = resolveInTropicalYear(moment, year, place);
  const yearEndJd = convertToJulianDay({ year: year + 1, month: 1, day: 1 });
  if (later.jdUt < yearEndJd - YEAR_END_MARGIN_DAYS) return later;
  const occurrences = [resolveInTropicalYear(moment, year - 1, place), later].sort(
    (first, second) => Math.abs(first.jdUt - referenceJdUt) - Math.abs(second.jdUt - referenceJdUt),
  );
  return (
    occurrences.find(({ jdUt }) => getLocalDateTime(jdUt, place).year === year) ?? occurrences[0]
  );
}

/**
 * Resolves a moment (docs/content.md) at `place` to { jdUt, outcome }. Omitted date fields are
 * those of referenceJdUt. `outcome` is 'found' unless the event does not occur on that day: then it
 * is 'alwaysUp', with jdUt at mean midnight, or 'alwaysDown', with jdUt at mean noon.
 */
export function resolveMoment(moment, place, referenceJdUt) {
  const { year, month, day } = moment;
  const dateJdUt =
    year === undefined ? referenceJdUt : convertToJulianDay({ year, month: 7, day: 2 });
  if (moment.season !== undefined || moment.solarLongitudeDeg !== undefined) {
    return resolveInCalendarYear(moment, dateJdUt, place);
  }
  const referenceDate = getLocalDateTime(dateJdUt, place);
  return resolveOnDate(
    moment,
    month === undefined ? referenceDate : { ...referenceDate, month, day },
    place,
  );
}

/**
 * Returns { season, event, jdUt, outcome, azimuthDeg, altitudeDeg } for a season's sunrise or sunset
 * in the calendar year of viewedJdUt. The position is the Sun's airless centre at jdUt.
 */
export function findSeasonSunEvent({ season, event }, place, viewedJdUt) {
  const { jdUt, outcome, position } = resolveMoment({ season, event }, place, viewedJdUt);
  const { azimuthDeg, altitudeDeg } = position;
  return { season, event, jdUt, outcome, azimuthDeg, altitudeDeg };
}
