// When and where an object is seen. A view is { jdUt, azimuthDeg, altitudeDeg }, airless.
import { findMaximum, findPositiveIntervals } from '../crossings';
import { interpolateTable } from '../interpolation';
import {
  computeAltitude,
  computeHorizonClearance,
  findUnobstructedIntervals,
  listRisesAndSets,
} from '../riseSet';
import { convertVectorToHorizontal } from '../vectors';
import { createIntervalAround, intersectIntervals } from './intervals';
import { findDarkIntervals, getTrackInterval } from './night';

export const MIN_ALTITUDE_DEG = 5;

// [magnitude, Sun altitude in degrees below which such an object stands out]. This is darker than
// computeLimitingMagnitude requires, to allow for extinction near the horizon.
const SUN_ALTITUDE_LIMITS = [
  [-4.5, -4.5],
  [-2, -6],
  [0, -7.5],
  [2, -10],
  [5.5, -16],
];

export function computeSunAltitudeLimit(magnitude) {
  return interpolateTable(SUN_ALTITUDE_LIMITS, magnitude);
}

export function computeView(track, jdUt) {
  return { jdUt, ...convertVectorToHorizontal(track(jdUt)) };
}

export function findIntervalsAbove(track, altitudeDeg, interval) {
  return findPositiveIntervals((jdUt) => computeAltitude(track(jdUt)) - altitudeDeg, interval);
}

/** Returns the highest view within `intervals`, of which there must be at least one. */
export function findHighestView(track, intervals) {
  return computeView(track, findMaximum((jdUt) => computeAltitude(track(jdUt)), intervals).jdUt);
}

/** The darkest moment at which the object is up tonight, or else its highest moment by day. */
function findFallbackView(track, night) {
  const { altitudeDeg } = findHighestView(track, [night]);
  const intervals = findIntervalsAbove(track, Math.min(MIN_ALTITUDE_DEG, altitudeDeg / 2), night);
  const darkest = findMaximum((jdUt) => -computeAltitude(night.sunTrack(jdUt)), intervals);
  return darkest
    ? computeView(track, darkest.jdUt)
    : findHighestView(track, [createIntervalAround(night.midnightJdUt, 0.5)]);
}

/** Returns true if `position` is above both MIN_ALTITUDE_DEG and the skyline. */
export function isAboveAltitudeLimit(position, { skyline }) {
  return (
    computeAltitude(position) > MIN_ALTITUDE_DEG &&
    computeHorizonClearance(position, null, skyline) > 0
  );
}

function findIntervalsAboveLimit(track, night) {
  const { skyline } = night.place;
  const intervals = findIntervalsAbove(track, MIN_ALTITUDE_DEG, night);
  if (!skyline) return intervals;
  return intersectIntervals(intervals, findUnobstructedIntervals(null, track, skyline, night));
}

/**
 * Returns `visibleIntervals`, in which isAboveAltitudeLimit holds and the Sun is below
 * `sunAltitudeLimitDeg`, and `bestView`, the highest in them. Every object has a best view.
 */
export function findViewing(track, night, sunAltitudeLimitDeg) {
  const visibleIntervals = intersectIntervals(
    findIntervalsAboveLimit(track, night),
    findDarkIntervals(night, sunAltitudeLimitDeg),
  );
  const bestView =
    visibleIntervals.length > 0
      ? findHighestView(track, visibleIntervals)
      : findFallbackView(track, night);
  return { visibleIntervals, bestView };
}

/** Returns the time of the one of `crossings` nearest to `jdUt`, or null if none is within 12 hours. */
function findNearestCrossingTime(crossings, jdUt) {
  const [nearestJdUt = null] = crossings
    .map((crossing) => crossing.jdUt)
    .filter((crossingJdUt) => Math.abs(crossingJdUt - jdUt) < 0.5)
    .sort((first, second) => Math.abs(first - jdUt) - Math.abs(second - jdUt));
  return nearestJdUt;
}

/**
 * Returns { isUp, events } for the body's pass across the sky at or nearest to `jdUt`. `events`
 * holds its rise and set as { jdUt, isAscending }, in time order. Near the poles, where one of them
 * can be days away, the nearest on the other side replaces it, or it is left out.
 */
export function findPass(body, track, night, jdUt) {
  const { skyline } = night.place;
  const crossings = listRisesAndSets(body, track, skyline, getTrackInterval(night));
  const isUp = computeHorizonClearance(track(jdUt), body, skyline) > 0;
  const passJdUt = isUp ? jdUt : findNearestCrossingTime(crossings, jdUt);
  if (passJdUt === null) return { isUp, events: [] };

  const rises = crossings.filter(({ isAscending }) => isAscending);
  const sets = crossings.filter(({ isAscending }) => !isAscending);
  const rise = rises.findLast((crossing) => crossing.jdUt <= passJdUt) ?? rises[0];
  const set = sets.find((crossing) => crossing.jdUt >= passJdUt) ?? sets.at(-1);
  return { isUp, events: crossings.filter((crossing) => crossing === rise || crossing === set) };
}
