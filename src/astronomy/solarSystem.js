// Positions are in au and velocities in au/day, in the J2000 equatorial frame.
import { computeMoonPosition, estimateMoonPosition } from './moonTheory';
import { EARTH_MOON_MASS_RATIO, LIGHT_SPEED_AU_PER_DAY } from './physicalConstants';
import { computeOrbitState, computeSeriesBasis, getMassFraction } from './planetTheory';
import {
  addScaledVector,
  addVectors,
  computeVectorLength,
  convertVectorToEquatorial,
  subtractVectors,
} from './vectors';

export const PLANET_NAMES = ['mercury', 'venus', 'mars', 'jupiter', 'saturn', 'uranus', 'neptune'];
export const BODY_NAMES = ['sun', 'moon', ...PLANET_NAMES];

const ZERO_VECTOR = [0, 0, 0];
const INTERIOR_GIANTS = { saturn: 'jupiter', uranus: 'saturn', neptune: 'uranus' };

// Linear extrapolation over this interval displaces no planet by more than 0.5″.
const MAX_EXTRAPOLATION_DAYS = 0.02;

/**
 * Returns the solar system at `jdTt`. Each orbit is evaluated once, when it is first needed. An
 * animation passes the same Map as `orbitCache` in every frame, to extrapolate recent evaluations.
 */
export function createSolarSystem(jdTt, orbitCache) {
  const basis = computeSeriesBasis(jdTt);
  const barycentre = computeOrbitState('earth', basis);
  const earthPosition = addScaledVector(
    barycentre.position,
    estimateMoonPosition(jdTt),
    -1 / (1 + EARTH_MOON_MASS_RATIO),
  );
  const orbitStates = { sun: { position: ZERO_VECTOR, velocity: ZERO_VECTOR } };

  function evaluateOrbit(body) {
    const cached = orbitCache?.get(body);
    if (cached && Math.abs(jdTt - cached.jdTt) <= MAX_EXTRAPOLATION_DAYS) {
      const { position, velocity } = cached.state;
      return { position: addScaledVector(position, velocity, jdTt - cached.jdTt), velocity };
    }
    const state = computeOrbitState(body, basis);
    orbitCache?.set(body, { jdTt, state });
    return state;
  }

  function getOrbitState(body) {
    orbitStates[body] ??= evaluateOrbit(body);
    return orbitStates[body];
  }

  /** Returns the heliocentric position of the origin of the body's Jacobi coordinates. */
  function computeOrbitOrigin(body) {
    const giant = INTERIOR_GIANTS[body];
    if (!giant) {
      return ZERO_VECTOR;
    }
    const { position } = getOrbitState(giant);
    return addScaledVector(computeOrbitOrigin(giant), position, getMassFraction(giant));
  }

  /** Returns the geocentric position after light time and annual aberration. */
  function computeApparentPosition(body) {
    if (!BODY_NAMES.includes(body)) {
      throw new RangeError(`body must be one of ${BODY_NAMES.join(', ')}, got ${body}`);
    }
    if (body === 'moon') {
      return computeMoonPosition(jdTt);
    }
    const { position, velocity } = getOrbitState(body);
    const geometric = subtractVectors(
      addVectors(position, computeOrbitOrigin(body)),
      earthPosition,
    );
    return subtractLightTimeMotion(geometric, subtractVectors(velocity, barycentre.velocity));
  }

  return { earthVelocity: barycentre.velocity, computeApparentPosition };
}

function subtractLightTimeMotion(position, velocity) {
  const lightTimeDays = computeVectorLength(position) / LIGHT_SPEED_AU_PER_DAY;
  return addScaledVector(position, velocity, -lightTimeDays);
}

/** Returns { [body]: { raDeg, decDeg, distanceAu } }: geocentric J2000, without aberration. */
export function computeAstrometricPositions(jdTt) {
  const { earthVelocity, computeApparentPosition } = createSolarSystem(jdTt);
  const positions = {};
  for (const body of BODY_NAMES) {
    const position = subtractLightTimeMotion(computeApparentPosition(body), earthVelocity);
    const { raDeg, decDeg } = convertVectorToEquatorial(position);
    positions[body] = { raDeg, decDeg, distanceAu: computeVectorLength(position) };
  }
  return positions;
}
