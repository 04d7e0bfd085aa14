// Eclipse geometry from the topocentric states that computeBodyState returns.
import { clampValue } from './angles';
import { AU_KM, BODY_RADII_KM, EARTH_RADIUS_KM } from './physicalConstants';
import {
  addScaledVector,
  computeDotProduct,
  computeSeparationDeg,
  computeVectorLength,
  normalizeVector,
  scaleVector,
} from './vectors';

// Danjon's rule: the atmosphere enlarges the equatorial radius by about 1%.
const SHADOW_CASTING_RADIUS_KM = EARTH_RADIUS_KM * 1.01;

/** Returns the area of the part of a disc that lies beyond its common chord with another disc. */
function computeSegmentArea(radius, otherRadius, separation) {
  const cosine = (separation ** 2 + radius ** 2 - otherRadius ** 2) / (2 * separation * radius);
  const angleRad = 2 * Math.acos(clampValue(cosine, -1, 1));
  return (radius ** 2 * (angleRad - Math.sin(angleRad))) / 2;
}

/** Returns the fraction of the Sun's disc area that the Moon covers, in [0, 1]. */
export function computeSolarObscuration(sun, moon) {
  const separationDeg = computeSeparationDeg(sun.direction, moon.direction);
  const sunRadiusDeg = sun.angularRadiusDeg;
  const moonRadiusDeg = moon.angularRadiusDeg;
  if (separationDeg <= Math.abs(sunRadiusDeg - moonRadiusDeg)) {
    return Math.min(1, (moonRadiusDeg / sunRadiusDeg) ** 2);
  }
  const overlapArea =
    computeSegmentArea(sunRadiusDeg, moonRadiusDeg, separationDeg) +
    computeSegmentArea(moonRadiusDeg, sunRadiusDeg, separationDeg);
  return overlapArea / (Math.PI * sunRadiusDeg ** 2);
}

function computeGeocentricPositionKm({ direction, distanceAu }) {
  return addScaledVector([0, 0, EARTH_RADIUS_KM], direction, distanceAu * AU_KM);
}

/**
 * Returns the Earth's shadow on the Moon, or null outside the penumbra. Lengths are in Moon radii;
 * `axisOffset` is the ENU vector from the shadow's axis to the centre of the Moon.
 */
export function computeLunarEclipse(sun, moon) {
  const sunPositionKm = computeGeocentricPositionKm(sun);
  const moonPositionKm = computeGeocentricPositionKm(moon);
  const sunDirection = normalizeVector(sunPositionKm);
  const axialDistanceKm = -computeDotProduct(moonPositionKm, sunDirection);
  const distanceRatio = axialDistanceKm / computeVectorLength(sunPositionKm);
  const axisOffset = scaleVector(
    addScaledVector(moonPositionKm, sunDirection, axialDistanceKm),
    1 / BODY_RADII_KM.moon,
  );
  const projectedRadiusKm = SHADOW_CASTING_RADIUS_KM * (1 + distanceRatio);
  const umbraRadius = (projectedRadiusKm - BODY_RADII_KM.sun * distanceRatio) / BODY_RADII_KM.moon;
  const penumbraRadius =
    (projectedRadiusKm + BODY_RADII_KM.sun * distanceRatio) / BODY_RADII_KM.moon;
  const axisDistance = computeVectorLength(axisOffset);
  if (axialDistanceKm < 0 || axisDistance > penumbraRadius + 1) return null;
  return {
    axisOffset,
    umbraRadius,
    penumbraRadius,
    umbralMagnitude: (umbraRadius + 1 - axisDistance) / 2,
  };
}
