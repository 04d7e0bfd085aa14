// Parallel projection of a 3D diagram. View space is x right, y up, z toward the viewer.
import { DEG_TO_RAD, RAD_TO_DEG } from '../../astronomy/angles';
import {
  addScaledVector,
  computeCrossProduct,
  normalizeVector,
  scaleVector,
  transformVector,
} from '../../astronomy/vectors';
import { sampleRange } from '../../utils/ranges';

const ARC_STEP_DEG = 7.5;

/**
 * Views the origin from `viewerDirection`, with `up` toward the top of the canvas. The origin is
 * drawn at `center`, and a unit vector is at most `radius` long.
 */
export function createOrthographicView({
  center,
  radius,
  viewerDirection = [0, 0, 1],
  up = [0, 1, 0],
}) {
  const right = normalizeVector(computeCrossProduct(up, viewerDirection));
  const matrix = [...right, ...computeCrossProduct(viewerDirection, right), ...viewerDirection];
  const convertToView = (vector) => transformVector(matrix, vector);

  function projectVector(vector) {
    const viewVector = transformVector(matrix, vector);
    return { x: center.x + radius * viewVector[0], y: center.y - radius * viewVector[1] };
  }

  return { center, radius, convertToView, projectVector };
}

/** `circle` is { xAxis, yAxis, origin? }; the length of its axes is its radius. */
export function computeCircleVector({ xAxis, yAxis, origin = [0, 0, 0] }, angleDeg) {
  const angleRad = angleDeg * DEG_TO_RAD;
  const alongX = addScaledVector(origin, xAxis, Math.cos(angleRad));
  return addScaledVector(alongX, yAxis, Math.sin(angleRad));
}

export function scaleCircle({ xAxis, yAxis }, factor, origin) {
  return { xAxis: scaleVector(xAxis, factor), yAxis: scaleVector(yAxis, factor), origin };
}

export function projectArc(view, circle, startDeg = 0, endDeg = 360) {
  const segmentCount = Math.max(1, Math.ceil(Math.abs(endDeg - startDeg) / ARC_STEP_DEG));
  return sampleRange(startDeg, endDeg, segmentCount, (angleDeg) =>
    view.projectVector(computeCircleVector(circle, angleDeg)),
  );
}

/** Returns the angle on a circle about the origin whose projection lies toward `point`. */
export function findCircleAngleDeg(view, circle, point) {
  const [xRight, xUp] = view.convertToView(circle.xAxis);
  const [yRight, yUp] = view.convertToView(circle.yAxis);
  const right = point.x - view.center.x;
  const up = view.center.y - point.y;
  const determinant = xRight * yUp - yRight * xUp;
  const cosine = (right * yUp - up * yRight) / determinant;
  const sine = (up * xRight - right * xUp) / determinant;
  return Math.atan2(sine, cosine) * RAD_TO_DEG;
}
