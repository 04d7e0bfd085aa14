import { applyRefraction } from '../astronomy';
import { computeLimbClearance } from '../astronomy/riseSet';
import { i18n } from '../localization/i18n';
import { formatDirection } from '../utils/formatDirection';
import { formatEventTime } from '../utils/formatTime';
import { findObjectRiseSet } from './skyObjectEvents';
import { getSkyObject } from './skyObjects';

const t = i18n.getFixedT(null, 'search');

/** Takes a result of computeObjectState. At a site, the horizon is its skyline. */
export function isAboveHorizon({ direction, angularRadiusDeg = 0 }, place) {
  return computeLimbClearance(direction, angularRadiusDeg, place.skyline) > 0;
}

/** "SE 33°", from a result of computeObjectState. */
export function formatPosition({ azimuthDeg, altitudeDeg }) {
  return formatDirection({ azimuthDeg, altitudeDeg: applyRefraction(altitudeDeg) });
}

/** `outcome` is 'rises' (at `clockTime`), 'neverRises' or 'downAllDay'. */
export function findNextRise(objectId, jdUt, place) {
  const { riseJdUt } = findObjectRiseSet(objectId, jdUt, place);
  if (riseJdUt !== null) return { outcome: 'rises', clockTime: formatEventTime(riseJdUt, place) };
  // The Sun, Moon and planets have no record. Their declination changes, so "never" would be wrong.
  return { outcome: getSkyObject(objectId).record ? 'neverRises' : 'downAllDay' };
}

/** "Rises 03:52", or why there is no such time. */
export function formatNextRise(objectId, jdUt, place) {
  const { outcome, clockTime } = findNextRise(objectId, jdUt, place);
  return t(outcome, { clockTime });
}
