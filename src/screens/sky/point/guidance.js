import {
  DEG_TO_RAD,
  RAD_TO_DEG,
  clampValue,
  computeDotProduct,
  computeSeparationDeg,
  convertHorizontalToVector,
  convertVectorToHorizontal,
  normalizeSignedDegrees,
} from '../../../astronomy';
import { convertAngleToPoints } from '../../../scene/camera/projection';
import { CENTER_RADIUS_PT } from '../../../scene/picking';

// The shortest path to a target behind the user passes overhead, where nobody can follow it. The
// arrow aims at a waypoint at most this far round the horizon instead.
const MAX_WAYPOINT_TURN_DEG = 60;
// A target within this angle needs no waypoint, even across the zenith.
const DIRECT_PATH_DEG = 40;

/**
 * Returns how to turn `view` toward the ENU `direction`: `arrowAngleDeg`, clockwise from the top of
 * the screen; `separationDeg`; and `instruction`: 'left', 'right', 'up', 'down' or 'found'.
 */
export function computeGuidance(view, direction) {
  const { azimuthDeg, altitudeDeg } = convertVectorToHorizontal(direction);
  const separationDeg = computeSeparationDeg(view.forward, direction);
  const turnDeg = normalizeSignedDegrees(azimuthDeg - view.azDeg);
  const tiltDeg = altitudeDeg - view.altDeg;

  const fraction =
    separationDeg < DIRECT_PATH_DEG
      ? 1
      : clampValue(MAX_WAYPOINT_TURN_DEG / Math.abs(turnDeg), 0, 1);
  const waypoint = convertHorizontalToVector(
    view.azDeg + turnDeg * fraction,
    view.altDeg + tiltDeg * fraction,
  );
  const arrowAngleRad = Math.atan2(
    computeDotProduct(waypoint, view.right),
    computeDotProduct(waypoint, view.up),
  );

  let instruction = tiltDeg > 0 ? 'up' : 'down';
  if (convertAngleToPoints(view, separationDeg) <= CENTER_RADIUS_PT) {
    instruction = 'found';
  } else if (Math.abs(turnDeg) * Math.cos(altitudeDeg * DEG_TO_RAD) > Math.abs(tiltDeg)) {
    instruction = turnDeg > 0 ? 'right' : 'left';
  }
  return { arrowAngleDeg: arrowAngleRad * RAD_TO_DEG, separationDeg, instruction };
}
