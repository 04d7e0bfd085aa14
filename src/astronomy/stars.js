// A star is { raJ2000, decJ2000 } in degrees, with optional pmRa (μα·cos δ) and pmDec in mas/yr,
// parallaxMas and radialVelocityKmS.
import { ARCSEC_TO_RAD } from './angles';
import { computeJulianYears } from './calendar';
import {
  addScaledVector,
  computeCrossProduct,
  convertEquatorialToVector,
  convertVectorToEquatorial,
  normalizeVector,
  scaleVector,
  transformVector,
} from './vectors';
import { computePrecessionMatrix } from './precession';

const MAS_TO_RAD = ARCSEC_TO_RAD / 1000;
const KM_S_PER_AU_YEAR = 4.740470463;

/** Returns the J2000 position and linear velocity, in units of the star's distance at J2000.0. */
export function computeStarMotion(star) {
  const position = convertEquatorialToVector(star.raJ2000, star.decJ2000);
  const east = convertEquatorialToVector(star.raJ2000 + 90, 0);
  const north = computeCrossProduct(position, east);
  const radialMasPerYear =
    ((star.radialVelocityKmS ?? 0) * Math.max(0, star.parallaxMas ?? 0)) / KM_S_PER_AU_YEAR;
  const properMotion = addScaledVector(scaleVector(east, star.pmRa ?? 0), north, star.pmDec ?? 0);
  const velocityMasPerYear = addScaledVector(properMotion, position, radialMasPerYear);
  return { position, velocityPerYear: scaleVector(velocityMasPerYear, MAS_TO_RAD) };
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
