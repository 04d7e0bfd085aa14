// A night lies between two solar noons. Its index is the Julian Day of the first one at Greenwich.
import { computeSolarHourAngle } from '../bodies';
import { findPositiveIntervals } from '../crossings';
import { createAstronomicalTime } from '../deltaT';
import { computeAltitude, findUpIntervals } from '../riseSet';
import { createBodyTracks } from '../tracks';
import {
  DAYS_PER_HOUR,
  clampTime,
  createIntervalAround,
  invertIntervals,
  roundTime,
} from './intervals';

export const ASTRONOMICAL_TWILIGHT_ALTITUDE_DEG = -18;
export const NAUTICAL_TWILIGHT_ALTITUDE_DEG = -12;
export const CIVIL_TWILIGHT_ALTITUDE_DEG = -6;

// Apparent noon is at most 17 minutes from mean noon.
const EQUATION_OF_TIME_BOUND_DAYS = 0.02;
// Where the Sun does not set or rise, evening and dawn are near 18:00 and 06:00 solar time.
const POLAR_HALF_NIGHT_DAYS = 6 * DAYS_PER_HOUR;
const EVENING_BEFORE_MIDNIGHT_DAYS = 3 * DAYS_PER_HOUR;

function findSolarNoon(nightIndex, place) {
  const meanNoon = createAstronomicalTime(nightIndex - place.lon / 360);
  return meanNoon.jdUt - computeSolarHourAngle(meanNoon, place) / 360;
}

function findSunDown(sunTrack, skyline, day) {
  const [sunDownInterval] = invertIntervals(findUpIntervals('sun', sunTrack, skyline, day), day);
  return {
    sunDownInterval,
    sunsetJdUt: sunDownInterval?.startJdUt > day.startJdUt ? sunDownInterval.startJdUt : null,
    sunriseJdUt: sunDownInterval?.endJdUt < day.endJdUt ? sunDownInterval.endJdUt : null,
  };
}

/**
 * Returns the night as an interval from sunset to sunrise. A missing sunset or sunrise is null, and
 * noon bounds the interval instead. Under the midnight Sun it is the 12 hours around midnight.
 * `eveningJdUt` and `dawnJdUt` are the instants that the two planet lists describe.
 */
export function createNight(nightIndex, place) {
  const noonJdUt = findSolarNoon(nightIndex, place);
  const day = { startJdUt: noonJdUt, endJdUt: findSolarNoon(nightIndex + 1, place) };
  const midnightJdUt = noonJdUt + 0.5;
  const sunTrack = createBodyTracks(['sun'], day, place).sun;
  const { sunDownInterval, sunsetJdUt, sunriseJdUt } = findSunDown(sunTrack, place.skyline, day);
  // Mountains hide the Sun without darkening the sky.
  const level = place.skyline ? findSunDown(sunTrack, null, day) : { sunsetJdUt, sunriseJdUt };
  const polarInterval = createIntervalAround(midnightJdUt, POLAR_HALF_NIGHT_DAYS);

  return {
    ...(sunDownInterval ?? polarInterval),
    place,
    sunTrack,
    noonJdUt,
    midnightJdUt,
    sunsetJdUt,
    sunriseJdUt,
    eveningJdUt:
      level.sunsetJdUt === null
        ? roundTime(polarInterval.startJdUt, 60)
        : level.sunsetJdUt + DAYS_PER_HOUR,
    dawnJdUt:
      level.sunriseJdUt === null
        ? roundTime(polarInterval.endJdUt, 60)
        : level.sunriseJdUt - DAYS_PER_HOUR,
    isMidnightSun: !sunDownInterval,
    isPolarNight: Boolean(sunDownInterval) && sunsetJdUt === null && sunriseJdUt === null,
  };
}

/** Returns the index of the night whose mean midnight is nearest to `jdUt`. */
export function getNearestNightIndex(jdUt, place) {
  return Math.floor(jdUt + place.lon / 360);
}

export function createNearestNight(jdUt, place) {
  return createNight(getNearestNightIndex(jdUt, place), place);
}

/** Returns the index of the current night until it ends, and then that of the coming one. */
export function findTonightIndex(nowJdUt, place) {
  const nightIndex = getNearestNightIndex(nowJdUt - EQUATION_OF_TIME_BOUND_DAYS, place);
  return nowJdUt < createNight(nightIndex, place).endJdUt ? nightIndex : nightIndex + 1;
}

/** Returns the two days around the night, in which the rise and set of each pass are sought. */
export function getTrackInterval(night) {
  return createIntervalAround(night.midnightJdUt, 1);
}

/** Returns { [body]: track } over getTrackInterval. */
export function createNightTracks(bodies, night) {
  return createBodyTracks(bodies, getTrackInterval(night), night.place);
}

/** Returns the parts of the night in which the Sun is below `sunAltitudeDeg`. */
export function findDarkIntervals(night, sunAltitudeDeg) {
  return findPositiveIntervals(
    (jdUt) => sunAltitudeDeg - computeAltitude(night.sunTrack(jdUt)),
    night,
  );
}

/** Returns a quarter hour near 21:00 solar time, or later if the sky is not yet dark by then. */
export function findEveningTime(night) {
  const [darkInterval] = findDarkIntervals(night, NAUTICAL_TWILIGHT_ALTITUDE_DEG);
  const jdUt = darkInterval
    ? clampTime(darkInterval, night.midnightJdUt - EVENING_BEFORE_MIDNIGHT_DAYS)
    : night.midnightJdUt;
  return clampTime(night, roundTime(jdUt, 15));
}
