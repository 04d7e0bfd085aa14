import { DEG_TO_RAD, RAD_TO_DEG, normalizeSignedDegrees } from './angles';
import { computeHorizonMatrix, computeSiderealTime } from './earthRotation';
import { computeMagnitude } from './magnitudes';
import { computeTrueAxes } from './nutation';
import { computeEarthOrientation, computeObserverOffset } from './observerFrame';
import { AU_KM, BODY_RADII_KM } from './physicalConstants';
import { createFrameMatrix } from './precession';
import { BODY_NAMES, createSolarSystem } from './solarSystem';
import {
  computeSeparationDeg,
  computeVectorLength,
  convertVectorToEquatorial,
  convertVectorToHorizontal,
  scaleVector,
  subtractVectors,
  transformVector,
  transposeMatrix,
} from './vectors';

export function computeAngularRadius(body, distanceAu) {
  return Math.asin(BODY_RADII_KM[body] / (distanceAu * AU_KM)) * RAD_TO_DEG;
}

/**
 * Returns { [body]: state } for `bodies`. Direction (an ENU unit vector), azimuth, altitude, right
 * ascension and declination (of date), distance and angular radius are apparent, airless and
 * topocentric. Elongation, phase angle and illuminated fraction are geocentric. `orbitCache` is as
 * for createSolarSystem.
 */
export function computeBodyStates(time, observer, bodies = BODY_NAMES, orbitCache = null) {
  const { computeApparentPosition } = createSolarSystem(time.jdTt, orbitCache);
  const { equatorMatrix, siderealTimeDeg } = computeEarthOrientation(time);
  const horizonMatrix = computeHorizonMatrix(siderealTimeDeg, observer);
  const observerPosition = transformVector(
    transposeMatrix(horizonMatrix),
    computeObserverOffset(observer),
  );
  const sunPosition = computeApparentPosition('sun');

  const states = {};
  for (const body of bodies) {
    const position = computeApparentPosition(body);
    const topocentric = subtractVectors(transformVector(equatorMatrix, position), observerPosition);
    const distanceAu = computeVectorLength(topocentric);
    const direction = scaleVector(transformVector(horizonMatrix, topocentric), 1 / distanceAu);
    const { azimuthDeg, altitudeDeg } = convertVectorToHorizontal(direction);
    const { raDeg, decDeg } = convertVectorToEquatorial(topocentric);
    const heliocentric = subtractVectors(position, sunPosition);
    const sunDistanceAu = computeVectorLength(heliocentric);
    const phaseAngleDeg = body === 'sun' ? 0 : computeSeparationDeg(position, heliocentric);
    states[body] = {
      azimuthDeg,
      altitudeDeg,
      direction,
      raDeg,
      decDeg,
      distanceAu,
      magnitude: computeMagnitude(body, { position, distanceAu, sunDistanceAu, phaseAngleDeg }),
      angularRadiusDeg: computeAngularRadius(body, distanceAu),
      elongationDeg: computeSeparationDeg(position, sunPosition),
      phaseAngleDeg,
      illuminatedFraction: (1 + Math.cos(phaseAngleDeg * DEG_TO_RAD)) / 2,
    };
  }
  return states;
}

export function computeBodyState(body, time, observer) {
  return computeBodyStates(time, observer, [body])[body];
}

/** Returns the airless topocentric { azimuthDeg, altitudeDeg } of the body's centre. */
export function computeHorizontalPosition(body, time, observer) {
  const { azimuthDeg, altitudeDeg } = computeBodyState(body, time, observer);
  return { azimuthDeg, altitudeDeg };
}

/**
 * Returns { [body]: { longitudeDeg, latitudeDeg, raDeg, decDeg, distanceAu } } for `bodies`:
 * apparent and geocentric, from the true equinox of date.
 */
export function computeEclipticPositions(bodies, jdTt) {
  const { computeApparentPosition } = createSolarSystem(jdTt);
  const { equinox, equatorPole, eclipticPole } = computeTrueAxes(jdTt);
  const eclipticMatrix = createFrameMatrix(equinox, eclipticPole);
  const equatorMatrix = createFrameMatrix(equinox, equatorPole);

  const positions = {};
  for (const body of bodies) {
    const position = computeApparentPosition(body);
    const ecliptic = convertVectorToEquatorial(transformVector(eclipticMatrix, position));
    const { raDeg, decDeg } = convertVectorToEquatorial(transformVector(equatorMatrix, position));
    positions[body] = {
      longitudeDeg: ecliptic.raDeg,
      latitudeDeg: ecliptic.decDeg,
      raDeg,
      decDeg,
      distanceAu: computeVectorLength(position),
    };
  }
  return positions;
}

export function computeEclipticPosition(body, jdTt) {
  return computeEclipticPositions([body], jdTt)[body];
}

/** Returns the Sun's local hour angle in [-180°, 180°), which is 0 at apparent noon. */
export function computeSolarHourAngle(time, observer) {
  const { raDeg } = computeEclipticPosition('sun', time.jdTt);
  return normalizeSignedDegrees(computeSiderealTime(time) + observer.lon - raDeg);
}
