import { DEG_TO_RAD } from './angles';
import { computeSiderealTime } from './earthRotation';
import { computeTrueAxes } from './nutation';
import { AU_KM, EARTH_ECCENTRICITY_SQUARED, EARTH_RADIUS_KM } from './physicalConstants';
import { createFrameMatrix } from './precession';

/** Returns the rotation from J2000 to the true equator of date, and apparent sidereal time. */
export function computeEarthOrientation(time) {
  const { equinox, equatorPole, equationOfEquinoxesDeg } = computeTrueAxes(time.jdTt);
  return {
    equatorMatrix: createFrameMatrix(equinox, equatorPole),
    siderealTimeDeg: computeSiderealTime(time) + equationOfEquinoxesDeg,
  };
}

/** Returns the vector from Earth's centre to the observer, in au along the observer's ENU axes. */
export function computeObserverOffset(observer) {
  const sinLat = Math.sin(observer.lat * DEG_TO_RAD);
  const cosLat = Math.cos(observer.lat * DEG_TO_RAD);
  const radiusFactor = Math.sqrt(1 - EARTH_ECCENTRICITY_SQUARED * sinLat * sinLat);
  const northKm = (-EARTH_RADIUS_KM * EARTH_ECCENTRICITY_SQUARED * sinLat * cosLat) / radiusFactor;
  const upKm = EARTH_RADIUS_KM * radiusFactor + (observer.elevationM ?? 0) / 1000;
  return [0, northKm / AU_KM, upKm / AU_KM];
}
