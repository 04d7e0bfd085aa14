import { computeSeparationDeg } from '../../../astronomy';

const SUN_EXCLUSION_RADIUS_DEG = 20;
// Refraction lifts the upper limb into view while the centre is this far below the horizon.
const SUNSET_ALTITUDE_DEG = -1;

/** True if looking along the ENU `direction` risks a look at `sun`, the real Sun's body state. */
export function isNearSun(direction, sun) {
  return (
    sun.altitudeDeg > SUNSET_ALTITUDE_DEG &&
    computeSeparationDeg(direction, sun.direction) < SUN_EXCLUSION_RADIUS_DEG
  );
}
