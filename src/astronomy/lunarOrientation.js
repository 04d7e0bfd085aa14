import { computeLunarMeanLongitude, computeLunarNodeLongitude } from './moonTheory';
import { computeCrossProduct, convertEquatorialToVector, normalizeVector } from './vectors';

const EQUATOR_INCLINATION_DEG = 1.5424;

/**
 * Returns the Moon's body axes in the ecliptic frame of date: toward longitude 0, longitude 90° E
 * and the north pole. They follow Cassini's laws, and so give the optical libration.
 */
export function computeLunarAxes(jdTt) {
  const northPole = convertEquatorialToVector(
    computeLunarNodeLongitude(jdTt) + 90,
    90 - EQUATOR_INCLINATION_DEG,
  );
  const meanEarthDirection = convertEquatorialToVector(computeLunarMeanLongitude(jdTt) + 180, 0);
  const eastAxis = normalizeVector(computeCrossProduct(northPole, meanEarthDirection));
  return [computeCrossProduct(eastAxis, northPole), eastAxis, northPole];
}
