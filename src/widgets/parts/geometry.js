// Plane geometry in canvas units. A point is { x, y }, with y increasing downward.
import { DEG_TO_RAD, RAD_TO_DEG, normalizeSignedDegrees } from '../../astronomy/angles';

/** Every canvas has this many units across. One unit is about one point on a 360-point screen. */
export const CANVAS_WIDTH = 320;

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

// Two decimals keep path strings short, which the native side parses on every change.
const roundCoordinate = (value) => Math.round(value * 100) / 100;

export const formatPoint = ({ x, y }) => `${roundCoordinate(x)} ${roundCoordinate(y)}`;

/** Returns the SVG path data of a polyline; empty for no points. */
export function createLinePath(points) {
  return points.length === 0 ? '' : `M${points.map(formatPoint).join('L')}`;
}

export function createPolygonPath(points) {
  return points.length === 0 ? '' : `${createLinePath(points)}Z`;
}

/** Returns a clockwise circle as path data, so that one Path element can hold many circles. */
export function createCirclePath({ x, y }, radius) {
  const r = roundCoordinate(radius);
  const arc = `a${r} ${r} 0 1 1`;
  return `M${formatPoint({ x: x - r, y })}${arc} ${2 * r} 0${arc} ${-2 * r} 0Z`;
}

/** Returns `computeSample(value)` at both ends and every boundary of `segmentCount` segments. */
export function sampleRange(start, end, segmentCount, computeSample) {
  const samples = [];
  for (let index = 0; index <= segmentCount; index += 1) {
    samples.push(computeSample(start + ((end - start) * index) / segmentCount));
  }
  return samples;
}

/** Returns a function from a data { x, y } to a canvas point. A domain is [minimum, maximum]. */
export function createPlotProjection({ frame, xDomain, yDomain }) {
  return ({ x, y }) => ({
    x: frame.x + (frame.width * (x - xDomain[0])) / (xDomain[1] - xDomain[0]),
    y: frame.y + (frame.height * (yDomain[1] - y)) / (yDomain[1] - yDomain[0]),
  });
}
