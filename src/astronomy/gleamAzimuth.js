import { computeDiurnalDirection } from './diurnalCircle';
import { AU_KM, EARTH_RADIUS_KM } from './physicalConstants';
import { findGleam } from './riseSet';
import { addScaledVector, convertVectorToHorizontal } from './vectors';

const MEAN_DISTANCES_AU = { sun: 1, moon: 384400 / AU_KM };
const EARTH_CENTER_POSITION = [0, 0, -EARTH_RADIUS_KM / AU_KM];

/**
 * Returns the azimuth in degrees of the first or last gleam of `body` ('sun' or 'moon') at its
 * mean distance and a constant geocentric declination, or null if it never crosses the horizon.
 */
export function computeGleamAzimuth({ body, event, declinationDeg, latitudeDeg, skyline }) {
  function computePosition(daysSinceLowerTransit) {
    const hourAngleDeg = 360 * (daysSinceLowerTransit - 0.5);
    const direction = computeDiurnalDirection(declinationDeg, latitudeDeg, hourAngleDeg);
    return addScaledVector(EARTH_CENTER_POSITION, direction, MEAN_DISTANCES_AU[body]);
  }
  const eventDays = findGleam(event, body, computePosition, skyline, 0);
  if (eventDays === null) return null;
  return convertVectorToHorizontal(computePosition(eventDays)).azimuthDeg;
}
