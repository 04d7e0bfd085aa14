import { RAD_TO_DEG, normalizeDegrees } from './angles';
import { computeBodyStates } from './bodies';
import { computeSkyMatrix } from './earthRotation';
import { computeMeanAxes } from './precession';
import { computeDotProduct, computeLevelAxes, transformVector } from './vectors';

/**
 * Returns { illuminatedFraction, brightLimbAngleDeg, northAngleDeg } for an upright observer who
 * faces the Moon. Angles run clockwise from the top of the disc, so 90° is its right edge. The
 * Moon's north pole is taken as the ecliptic pole, from which it differs by 1.5°.
 */
export function computeMoonAppearance(time, observer) {
  const { sun, moon } = computeBodyStates(time, observer, ['sun', 'moon']);
  const { right, up } = computeLevelAxes(moon.azimuthDeg, moon.altitudeDeg);
  const { eclipticPole } = computeMeanAxes(time.jdTt);

  function computeDiscAngle(direction) {
    const angleRad = Math.atan2(
      computeDotProduct(direction, right),
      computeDotProduct(direction, up),
    );
    return normalizeDegrees(angleRad * RAD_TO_DEG);
  }

  return {
    illuminatedFraction: moon.illuminatedFraction,
    brightLimbAngleDeg: computeDiscAngle(sun.direction),
    northAngleDeg: computeDiscAngle(
      transformVector(computeSkyMatrix(time, observer), eclipticPole),
    ),
  };
}
