// The paths of a globe centred on the canvas origin. Vectors are in view space.
import { DEG_TO_RAD, RAD_TO_DEG, clampValue, normalizeSignedDegrees } from '../../astronomy/angles';
import { computeSettingHourAngle } from '../../astronomy/diurnalCircle';
import {
  computeCrossProduct,
  convertVectorToEquatorial,
  normalizeVector,
  scaleVector,
  transformVector,
  transposeMatrix,
} from '../../astronomy/vectors';
import { createCirclePath, createLinePath, createPolygonPath } from '../../components/svg/paths';
import { getCoastlines } from '../../content/coastlines';
import {
  computeCircleVector,
  createOrthographicView,
  projectArc,
  scaleCircle,
} from './orthographicView';

const ORIGIN = { x: 0, y: 0 };

/** Returns the equator of `axis`, with angle 0 on the meridian that faces the viewer. */
function createEquator(axis) {
  const yAxis = normalizeVector(computeCrossProduct(axis, [0, 0, 1]));
  return { xAxis: computeCrossProduct(yAxis, axis), yAxis };
}

function computeClockwiseArea(points) {
  let doubledArea = 0;
  let previous = points[points.length - 1];
  for (const point of points) {
    doubledArea += previous.x * point.y - point.x * previous.y;
    previous = point;
  }
  return doubledArea / 2;
}

/** Returns the visible land, for the non-zero fill rule. */
export function createLandPath(radius, axis, facingLongitudeDeg) {
  const equator = createEquator(axis);
  const matrix = transposeMatrix([
    ...computeCircleVector(equator, -facingLongitudeDeg),
    ...computeCircleVector(equator, 90 - facingLongitudeDeg),
    ...axis,
  ]);

  let path = '';
  for (const ring of getCoastlines()) {
    const vectors = ring.map((vector) => transformVector(matrix, vector));
    if (vectors.every((vector) => vector[2] < 0)) continue;
    // A hidden vertex moves outward to the limb.
    const points = vectors.map((vector) => {
      const scale = vector[2] < 0 ? radius / Math.hypot(vector[0], vector[1]) : radius;
      return { x: vector[0] * scale, y: -vector[1] * scale };
    });
    path += createPolygonPath(points);
    // A ring around the far side's centre circles the limb backward; a clockwise disc cancels it.
    if (computeClockwiseArea(points) < -(radius ** 2)) path += createCirclePath(ORIGIN, radius);
  }
  return path;
}

/** Returns the night side of a globe lit from +x. `sunDepth` is the z of the Sun's direction. */
export function createNightPath(radius, sunDepth) {
  const semiMinorAxis = (radius * clampValue(Math.abs(sunDepth), 0.001, 1)).toFixed(2);
  const limb = `M0 ${-radius}A${radius} ${radius} 0 0 0 0 ${radius}`;
  return `${limb}A${semiMinorAxis} ${radius} 0 0 ${sunDepth > 0 ? 1 : 0} 0 ${-radius}Z`;
}

/** Returns { visiblePath, sunlitPath } of the parallel at `latitudeDeg`. */
export function createParallelPaths(radius, axis, latitudeDeg, sunDirection) {
  const view = createOrthographicView({ center: ORIGIN, radius });
  const equator = createEquator(axis);
  const latitudeRad = latitudeDeg * DEG_TO_RAD;
  const origin = scaleVector(axis, Math.sin(latitudeRad));
  const parallel = scaleCircle(equator, Math.cos(latitudeRad), origin);

  const visibleDeg = computeSettingHourAngle(Math.asin(axis[2]) * RAD_TO_DEG, latitudeDeg, 0);
  const sun = convertVectorToEquatorial(
    transformVector([...equator.xAxis, ...equator.yAxis, ...axis], sunDirection),
  );
  const sunlitDeg = computeSettingHourAngle(sun.decDeg, latitudeDeg, 0);

  function createVisibleArc(centerDeg, halfWidthDeg) {
    const startDeg = Math.max(-visibleDeg, centerDeg - halfWidthDeg);
    const endDeg = Math.min(visibleDeg, centerDeg + halfWidthDeg);
    return startDeg < endDeg ? createLinePath(projectArc(view, parallel, startDeg, endDeg)) : '';
  }

  return {
    visiblePath: createVisibleArc(0, 180),
    sunlitPath: [-360, 0, 360]
      .map((turnDeg) => createVisibleArc(normalizeSignedDegrees(sun.raDeg) + turnDeg, sunlitDeg))
      .join(''),
  };
}
