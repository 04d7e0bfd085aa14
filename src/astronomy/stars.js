// A star is { raJ2000, decJ2000 } in degrees, with optional pmRa (μα·cos δ) and pmDec in mas/yr,
// parallaxMas and radialVelocityKmS.
import { ARCSEC_TO_RAD, DEG_TO_RAD } from './angles';
import { computeJulianYears } from './calendar';
import {
  addScaledVector,
  convertVectorToEquatorial,
  normalizeVector,
  transformVector,
} from './vectors';
import { computePrecessionMatrix } from './precession';

const { cos, sin } = Math;

const MAS_TO_RAD = ARCSEC_TO_RAD / 1000;
const KM_S_PER_AU_YEAR = 4.740470463;

/**
 * Returns the J2000 position and linear velocity, in units of the star's distance at J2000.0. It
 * creates no intermediate vectors, because it runs on the whole catalogue when the sky first opens.
 */
export function computeStarMotion(star) {
  const sinRa = sin(star.raJ2000 * DEG_TO_RAD);
  const cosRa = cos(star.raJ2000 * DEG_TO_RAD);
  const sinDec = sin(star.decJ2000 * DEG_TO_RAD);
  const cosDec = cos(star.decJ2000 * DEG_TO_RAD);
  const parallaxRad = Math.max(0, star.parallaxMas ?? 0) * MAS_TO_RAD;
  const eastPerYear = (star.pmRa ?? 0) * MAS_TO_RAD;
  const northPerYear = (star.pmDec ?? 0) * MAS_TO_RAD;
  const radialPerYear = ((star.radialVelocityKmS ?? 0) * parallaxRad) / KM_S_PER_AU_YEAR;
  // The component that points away from the polar axis.
  const outwardPerYear = radialPerYear * cosDec - northPerYear * sinDec;
  return {
    position: [cosDec * cosRa, cosDec * sinRa, sinDec],
    velocityPerYear: [
      outwardPerYear * cosRa - eastPerYear * sinRa,
      outwardPerYear * sinRa + eastPerYear * cosRa,
      radialPerYear * sinDec + northPerYear * cosDec,
    ],
  };
}

/** Returns the star's direction at `jdTt` as a unit vector in the J2000 equatorial frame. */
export function computeStarDirection(star, jdTt) {
  const { position, velocityPerYear } = computeStarMotion(star);
  const elapsedYears = computeJulianYears(jdTt);
  return normalizeVector(addScaledVector(position, velocityPerYear, elapsedYears));
}

/** Returns { raDeg, decDeg } for the mean equator and equinox of date. */
export function computeStarPosition(star, jdTt) {
  const direction = computeStarDirection(star, jdTt);
  return convertVectorToEquatorial(transformVector(computePrecessionMatrix(jdTt), direction));
}
