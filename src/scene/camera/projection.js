// A pose is { azDeg, altDeg, rollDeg, fovDeg }, with a vertical field of view. A view adds the
// viewport and the camera's axes in ENU. Screen positions are layout points from the top left.
// An optional `shiftPt` moves the picture down the screen without changing its perspective.
import {
  DEG_TO_RAD,
  RAD_TO_DEG,
  addScaledVector,
  computeCrossProduct,
  computeDotProduct,
  computeLevelAxes,
  convertVectorToHorizontal,
  normalizeVector,
  scaleVector,
} from '../../astronomy';

export function createView({ azDeg, altDeg, rollDeg = 0, fovDeg, shiftPt = 0 }, { width, height }) {
  const level = computeLevelAxes(azDeg, altDeg);
  const rollRad = rollDeg * DEG_TO_RAD;
  const up = addScaledVector(
    scaleVector(level.up, Math.cos(rollRad)),
    level.right,
    Math.sin(rollRad),
  );
  const focalLengthPt = height / 2 / Math.tan((fovDeg / 2) * DEG_TO_RAD);
  const { forward } = level;
  const right = computeCrossProduct(forward, up);
  return {
    azDeg,
    altDeg,
    rollDeg,
    fovDeg,
    shiftPt,
    width,
    height,
    focalLengthPt,
    forward,
    up,
    right,
  };
}

/** Converts the camera-to-ENU rotation (view along −z, up along +y) to the angles of a pose. */
export function convertQuaternionToAngles({ x, y, z, w }) {
  const forward = [-2 * (x * z + w * y), -2 * (y * z - w * x), 2 * (x * x + y * y) - 1];
  const up = [2 * (x * y - w * z), 1 - 2 * (x * x + z * z), 2 * (y * z + w * x)];
  const { azimuthDeg, altitudeDeg } = convertVectorToHorizontal(forward);
  const level = computeLevelAxes(azimuthDeg, altitudeDeg);
  const rollRad = Math.atan2(computeDotProduct(up, level.right), computeDotProduct(up, level.up));
  return { azDeg: azimuthDeg, altDeg: altitudeDeg, rollDeg: rollRad * RAD_TO_DEG };
}

/** Returns the screen position { x, y } of an ENU direction, or null behind the camera. */
export function projectDirection(view, direction) {
  const depth = computeDotProduct(direction, view.forward);
  if (depth <= 0) return null;
  const scale = view.focalLengthPt / depth;
  return {
    x: view.width / 2 + computeDotProduct(direction, view.right) * scale,
    y: view.height / 2 + view.shiftPt - computeDotProduct(direction, view.up) * scale,
  };
}

/** Returns the ENU unit vector through a screen position. */
export function unprojectPoint(view, { x, y }) {
  const center = scaleVector(view.forward, view.focalLengthPt);
  const horizontal = addScaledVector(center, view.right, x - view.width / 2);
  return normalizeVector(addScaledVector(horizontal, view.up, view.height / 2 + view.shiftPt - y));
}

/** Returns true for a result of projectDirection that is within `marginPt` of the viewport. */
export function isPointInView(view, point, marginPt = 0) {
  return (
    point !== null &&
    Math.abs(point.x - view.width / 2) <= view.width / 2 + marginPt &&
    Math.abs(point.y - view.height / 2) <= view.height / 2 + marginPt
  );
}

export function convertAngleToPoints(view, angleDeg) {
  return angleDeg * DEG_TO_RAD * view.focalLengthPt;
}
