import { applyRefraction } from '../../astronomy';
import { findObjectRiseSet, getSkyObject } from '../../content/skyObjects';
import { i18n } from '../../localization/i18n';
import { formatClockTime } from '../../utils/formatTime';
import { formatDirection } from '../tonight/formatTonight';

const t = i18n.getFixedT(null, 'search');

// The almanac's definition of rising, which findObjectRiseSet also uses.
const HORIZON_ALTITUDE_DEG = -34 / 60;

/** Takes a result of computeObjectState. */
export function isAboveHorizon({ altitudeDeg, angularRadiusDeg = 0 }) {
  return altitudeDeg + angularRadiusDeg > HORIZON_ALTITUDE_DEG;
}

/** "SE 33°", from a result of computeObjectState. */
export function formatPosition({ azimuthDeg, altitudeDeg }) {
  return formatDirection({ azimuthDeg, altitudeDeg: applyRefraction(altitudeDeg) });
}

/** `outcome` is 'rises' (at `clockTime`), 'neverRises' or 'downAllDay'. */
export function findNextRise(objectId, jdUt, place) {
  const { riseJdUt } = findObjectRiseSet(objectId, jdUt, place);
  if (riseJdUt !== null) return { outcome: 'rises', clockTime: formatClockTime(riseJdUt, place) };
  // The Sun, Moon and planets have no record. Their declination changes, so "never" would be wrong.
  return { outcome: getSkyObject(objectId).record ? 'neverRises' : 'downAllDay' };
}

/** "Rises 03:52", or why there is no such time. */
export function formatNextRise(objectId, jdUt, place) {
  const { outcome, clockTime } = findNextRise(objectId, jdUt, place);
  return t(outcome, { clockTime });
}
