import { findMaximum } from '../crossings';
import { computeSeparationDeg } from '../vectors';
import { intersectIntervals } from './intervals';
import { computeView, findIntervalsAbove } from './viewing';

const MOON_PAIRING_LIMIT_DEG = 6;
const PLANET_PAIRING_LIMIT_DEG = 3;
// A pairing is shown this high, or at this share of its best altitude if that is lower.
const PREFERRED_ALTITUDE_DEG = 20;
const PREFERRED_ALTITUDE_FRACTION = 0.6;

/** Returns each unordered pair of `items` once, in their order. */
export function listPairs(items) {
  return items.flatMap((item, index) => items.slice(index + 1).map((other) => [item, other]));
}

/** Returns the separation in degrees below which the two bodies count as a pairing. */
export function getPairingLimit(bodyIds) {
  return bodyIds.includes('moon') ? MOON_PAIRING_LIMIT_DEG : PLANET_PAIRING_LIMIT_DEG;
}

/**
 * Returns { objectIds, separationDeg, view } when two bodies of computeNightBodies are closest
 * while both are visible within `interval`, or null if they are not close then.
 */
export function findPairing([body, otherBody], interval) {
  const lowerBody = body.bestView.altitudeDeg < otherBody.bestView.altitudeDeg ? body : otherBody;
  const altitudeDeg = Math.min(
    PREFERRED_ALTITUDE_DEG,
    PREFERRED_ALTITUDE_FRACTION * lowerBody.bestView.altitudeDeg,
  );
  const intervals = intersectIntervals(
    intersectIntervals(body.visibleIntervals, otherBody.visibleIntervals),
    findIntervalsAbove(lowerBody.track, altitudeDeg, interval),
  );
  const closest = findMaximum(
    (jdUt) => -computeSeparationDeg(body.track(jdUt), otherBody.track(jdUt)),
    intervals,
  );
  const objectIds = [body.id, otherBody.id];
  if (!closest || -closest.value > getPairingLimit(objectIds)) return null;
  return { objectIds, separationDeg: -closest.value, view: computeView(body.track, closest.jdUt) };
}
