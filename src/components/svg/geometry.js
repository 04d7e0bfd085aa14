// Plane geometry in SVG units. A point is { x, y }, with y increasing downward.
import { DEG_TO_RAD, RAD_TO_DEG, normalizeSignedDegrees } from '../../astronomy/angles';

/** `angleDeg` runs clockwise from the +x axis, like an SVG rotation. */
export function computePolarPoint(center, radius, angleDeg) {
  const angleRad = angleDeg * DEG_TO_RAD;
  return { x: center.x + radius * Math.cos(angleRad), y: center.y + radius * Math.sin(angleRad) };
}

/** Returns the angle of `point` about `center`, clockwise from the +x axis. */
export function computePolarAngleDeg(center, point) {
  return Math.atan2(point.y - center.y, point.x - center.x) * RAD_TO_DEG;
}

/** Returns the clockwise rotation about `center` from `startPoint` to `endPoint`. */
export function computeRotationDeg(center, startPoint, endPoint) {
  return normalizeSignedDegrees(
    computePolarAngleDeg(center, endPoint) - computePolarAngleDeg(center, startPoint),
  );
}

export const computeDistance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

export function computeBounds(points) {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}
