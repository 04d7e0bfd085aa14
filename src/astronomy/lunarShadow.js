// The Moon's shadow at a new Moon. Lengths are in equatorial Earth radii, and the z axis is
// stretched so that the Earth is a unit sphere.
import { DEG_TO_RAD, RAD_TO_DEG, normalizeSignedDegrees } from './angles';
import { computeEclipticPositions } from './bodies';
import { createAstronomicalTime } from './deltaT';
import { SIDEREAL_RATE_DEG_PER_DAY, computeSiderealTime } from './earthRotation';
import {
  AU_KM,
  BODY_RADII_KM,
  EARTH_ECCENTRICITY_SQUARED,
  EARTH_RADIUS_KM,
} from './physicalConstants';
import {
  addScaledVector,
  computeDotProduct,
  computeVectorLength,
  convertEquatorialToVector,
  convertVectorToEquatorial,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from './vectors';

const SUN_RADIUS = BODY_RADII_KM.sun / EARTH_RADIUS_KM;
const MOON_RADIUS = BODY_RADII_KM.moon / EARTH_RADIUS_KM;
const POLAR_RADIUS = Math.sqrt(1 - EARTH_ECCENTRICITY_SQUARED);
const SAMPLE_INTERVAL_DAYS = 1 / 24;
const TRACK_SEGMENT_COUNT = 24;

function convertToPosition({ raDeg, decDeg, distanceAu }) {
  const [x, y, z] = convertEquatorialToVector(raDeg, decDeg);
  return scaleVector([x, y, z / POLAR_RADIUS], (distanceAu * AU_KM) / EARTH_RADIUS_KM);
}

/** `offset` runs from Earth's centre to the nearest point of the shadow's axis. */
function computeShadowAxis(jdUt) {
  const positions = computeEclipticPositions(['sun', 'moon'], createAstronomicalTime(jdUt).jdTt);
  const [sun, moon] = [positions.sun, positions.moon].map(convertToPosition);
  const moonToSun = subtractVectors(sun, moon);
  const sunward = normalizeVector(moonToSun);
  const moonDistance = computeDotProduct(moon, sunward);
  const distanceRatio = moonDistance / computeVectorLength(moonToSun);
  return {
    sunward,
    offset: addScaledVector(moon, sunward, -moonDistance),
    moonDistance,
    umbraRadius: MOON_RADIUS - (SUN_RADIUS - MOON_RADIUS) * distanceRatio,
    penumbraRadius: MOON_RADIUS + (SUN_RADIUS + MOON_RADIUS) * distanceRatio,
  };
}

function classifyEclipse({ moonDistance, umbraRadius, penumbraRadius }, missDistance) {
  if (missDistance > 1 + penumbraRadius) return 'none';
  if (missDistance > 1 + Math.abs(umbraRadius)) return 'partial';
  if (umbraRadius > 0) return 'total';
  const surfaceHeight = Math.sqrt(Math.max(0, 1 - missDistance ** 2));
  const coneSlope = (MOON_RADIUS - umbraRadius) / moonDistance;
  return umbraRadius + coneSlope * surfaceHeight > 0 ? 'hybrid' : 'annular';
}

/**
 * Returns { kind, gamma, moonDistance, umbraRadius, penumbraRadius, track } for the new Moon at
 * `newMoonJdUt`. `kind` is 'none', 'partial', 'annular', 'hybrid' or 'total'. `gamma` is the least
 * distance of the axis from Earth's centre, positive to the north. `umbraRadius` is negative
 * beyond the cone's vertex. `track` lists the central line as { lat, lon }, from west to east with
 * greatest eclipse in the middle, and is empty if the axis misses the Earth.
 */
export function computeLunarShadow(newMoonJdUt) {
  const { sunward, offset, ...cone } = computeShadowAxis(newMoonJdUt);
  const nextOffset = computeShadowAxis(newMoonJdUt + SAMPLE_INTERVAL_DAYS).offset;
  const velocity = scaleVector(subtractVectors(nextOffset, offset), 1 / SAMPLE_INTERVAL_DAYS);
  const speed = computeVectorLength(velocity);
  const closestDays = -computeDotProduct(offset, velocity) / speed ** 2;
  const closestOffset = addScaledVector(offset, velocity, closestDays);
  const missDistance = computeVectorLength(closestOffset);
  const siderealTimeDeg = computeSiderealTime(createAstronomicalTime(newMoonJdUt));

  function computeTrackPoint(_, index) {
    const chordRadius = Math.sqrt(1 - missDistance ** 2);
    const angleRad = (Math.PI * index) / TRACK_SEGMENT_COUNT;
    const elapsedDays = closestDays - (chordRadius * Math.cos(angleRad)) / speed;
    const axisPoint = addScaledVector(offset, velocity, elapsedDays);
    const { raDeg, decDeg } = convertVectorToEquatorial(
      addScaledVector(axisPoint, sunward, chordRadius * Math.sin(angleRad)),
    );
    return {
      lat: Math.atan(Math.tan(decDeg * DEG_TO_RAD) / POLAR_RADIUS) * RAD_TO_DEG,
      lon: normalizeSignedDegrees(
        raDeg - siderealTimeDeg - elapsedDays * SIDEREAL_RATE_DEG_PER_DAY,
      ),
    };
  }

  return {
    ...cone,
    kind: classifyEclipse(cone, missDistance),
    gamma: Math.sign(closestOffset[2]) * missDistance,
    track: Array.from(
      { length: missDistance < 1 ? TRACK_SEGMENT_COUNT + 1 : 0 },
      computeTrackPoint,
    ),
  };
}
