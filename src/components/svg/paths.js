// SVG path data and transforms. A point is { x, y }, with y increasing downward.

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

/** Returns the transform that rotates clockwise about `center`. */
export const formatRotation = (angleDeg, center) => `rotate(${angleDeg} ${center.x} ${center.y})`;
