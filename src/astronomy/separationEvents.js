// Extremes of the angle between two bodies. An interval is { startJdUt, endJdUt }.
import { computeBodyStates, computeEclipticPositions } from './bodies';
import { findMaximum } from './crossings';
import { createAstronomicalTime } from './deltaT';
import { computeSeparationDeg, convertEquatorialToVector } from './vectors';

/**
 * Returns the jdUt in `interval` at which `observer` sees the two `bodies` closest together. For
 * the Sun and the Moon, that is the local maximum of a solar eclipse.
 */
export function findClosestApproach(bodies, interval, observer) {
  function computeNegatedSeparation(jdUt) {
    const states = computeBodyStates(createAstronomicalTime(jdUt), observer, bodies);
    return -computeSeparationDeg(...bodies.map((body) => states[body].direction));
  }
  return findMaximum(computeNegatedSeparation, [interval]).jdUt;
}

/** Returns the jdUt in `interval` at which the Moon is closest to the axis of Earth's shadow. */
export function findGreatestLunarEclipse(interval) {
  function computeGeocentricElongation(jdUt) {
    const { jdTt } = createAstronomicalTime(jdUt);
    const { sun, moon } = computeEclipticPositions(['sun', 'moon'], jdTt);
    const directions = [sun, moon].map(({ raDeg, decDeg }) =>
      convertEquatorialToVector(raDeg, decDeg),
    );
    return computeSeparationDeg(...directions);
  }
  return findMaximum(computeGeocentricElongation, [interval]).jdUt;
}
