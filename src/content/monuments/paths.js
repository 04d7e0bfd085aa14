import { DEG_TO_RAD, interpolateLinear } from '../../astronomy/angles';

const ARC_STEP_DEG = 7.5;

/** Returns [x, y] at `bearingDeg` from +y. `radius` is a number or the semi-axes [x, y]. */
export function computeArcPoint(radius, bearingDeg) {
  const [radiusX, radiusY] = Array.isArray(radius) ? radius : [radius, radius];
  return [radiusX * Math.sin(bearingDeg * DEG_TO_RAD), radiusY * Math.cos(bearingDeg * DEG_TO_RAD)];
}

/** Returns the corners of a centred rectangle, clockwise from above. */
export function createRectangle(width, depth) {
  return [
    [-width / 2, depth / 2],
    [width / 2, depth / 2],
    [width / 2, -depth / 2],
    [-width / 2, -depth / 2],
  ];
}

/** Returns `pointCount` points of a centred ellipse, clockwise from above. */
export function createEllipse(width, depth, pointCount) {
  return Array.from({ length: pointCount }, (_, index) =>
    computeArcPoint([width / 2, depth / 2], (360 * index) / pointCount),
  );
}

function createArcPath({ radius, fromDeg = 0, toDeg = fromDeg + 360 }) {
  const isClosed = toDeg - fromDeg >= 360;
  const segmentCount = Math.ceil((toDeg - fromDeg) / ARC_STEP_DEG);
  const points = Array.from({ length: segmentCount + (isClosed ? 0 : 1) }, (_, index) =>
    computeArcPoint(radius, interpolateLinear(fromDeg, toDeg, index / segmentCount)),
  );
  return { points, isClosed };
}

/** Returns the centre line { points, isClosed } of a part with `arc`, `rectangle` or `path`. */
export function createPartPath(part) {
  if (part.arc) return createArcPath(part.arc);
  if (part.rectangle) return { points: createRectangle(...part.rectangle), isClosed: true };
  return { points: part.path, isClosed: part.closed ?? false };
}
