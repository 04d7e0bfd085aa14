import { DEG_TO_RAD, normalizeDegrees } from './angles';
import { J2000_JD, computeJulianCenturies } from './calendar';
import earthRotation from './generated/earthRotation.json';
import { evaluatePolynomial } from './polynomials';
import { computePrecessionMatrix } from './precession';
import { multiplyMatrices } from './vectors';

// The IAU 2000 Earth rotation angle.
const ROTATION_AT_J2000_TURNS = 0.779057273264;
const EXCESS_ROTATION_TURNS_PER_DAY = 0.00273781191135448;

export const SIDEREAL_RATE_DEG_PER_DAY = 360.98564736629;

/** Returns Greenwich mean sidereal time in degrees. */
export function computeSiderealTime(time) {
  const days = time.jdUt - J2000_JD;
  const rotationTurns = (days % 1) + ROTATION_AT_J2000_TURNS + EXCESS_ROTATION_TURNS_PER_DAY * days;
  const precessionDeg = evaluatePolynomial(
    earthRotation.siderealOffsetDeg,
    computeJulianCenturies(time.jdTt),
  );
  return normalizeDegrees(360 * rotationTurns + precessionDeg);
}

/** Returns the rotation from the equatorial frame of date to the observer's ENU frame. */
export function computeHorizonMatrix(greenwichSiderealTimeDeg, observer) {
  const siderealRad = (greenwichSiderealTimeDeg + observer.lon) * DEG_TO_RAD;
  const cosTime = Math.cos(siderealRad);
  const sinTime = Math.sin(siderealRad);
  const cosLat = Math.cos(observer.lat * DEG_TO_RAD);
  const sinLat = Math.sin(observer.lat * DEG_TO_RAD);
  // prettier-ignore
  return [
    -sinTime, cosTime, 0,
    -sinLat * cosTime, -sinLat * sinTime, cosLat,
    cosLat * cosTime, cosLat * sinTime, sinLat,
  ];
}

/** Returns the rotation from the J2000 equatorial frame to the observer's ENU frame. */
export function computeSkyMatrix(time, observer) {
  return multiplyMatrices(
    computeHorizonMatrix(computeSiderealTime(time), observer),
    computePrecessionMatrix(time.jdTt),
  );
}
