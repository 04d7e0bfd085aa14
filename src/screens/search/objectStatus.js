import { applyRefraction } from '../../astronomy';
import { findObjectRiseSet, getSkyObject } from '../../content/skyObjects';
import { i18n } from '../../localization/i18n';
import { formatCompassPoint, formatDegrees } from '../../utils/formatSky';
import { formatClockTime } from '../../utils/formatTime';

const t = i18n.getFixedT(null, 'search');

// The almanac's definition of rising, which findObjectRiseSet also uses.
const HORIZON_ALTITUDE_DEG = -34 / 60;

/** Takes a result of computeObjectState. */
export function isAboveHorizon({ altitudeDeg, angularRadiusDeg = 0 }) {
  return altitudeDeg + angularRadiusDeg > HORIZON_ALTITUDE_DEG;
}

/** "SE 33°", from a result of computeObjectState. */
export function formatPosition({ azimuthDeg, altitudeDeg }) {
  return `${formatCompassPoint(azimuthDeg)} ${formatDegrees(applyRefraction(altitudeDeg))}`;
}

/** "Rises 03:52", or why there is no such time, for an object that is below the horizon. */
export function formatNextRise(objectId, jdUt, place) {
  const { riseJdUt } = findObjectRiseSet(objectId, jdUt, place);
  if (riseJdUt !== null) return t('rises', { time: formatClockTime(riseJdUt, place) });
  // The Sun, Moon and planets have no record. Their declination changes, so "never" would be wrong.
  return t(getSkyObject(objectId).record ? 'neverRises' : 'downAllDay');
}
