import { clampValue } from '../../astronomy/angles';
import {
  computeDistance,
  computePolarAngleDeg,
  computePolarPoint,
} from '../../components/svg/geometry';
import { CANVAS_WIDTH } from '../parts/canvasLayout';

export const CHART_HEIGHT = 262;
export const CHART_CENTER = { x: CANVAS_WIDTH / 2, y: CHART_HEIGHT / 2 };

// The pole marker passes within this distance of its path.
const PATH_CLEARANCE = 18;
const STAR_CLEARANCE = 10;
const CHARACTER_WIDTH = 6.4;
const LABEL_HALF_HEIGHT = 5;
const EDGE_MARGIN = { x: 6, y: 16 };

const computeRadius = (point) => computeDistance(point, CHART_CENTER);

const isFarInsidePath = (starPoint, pathPoint) =>
  computeRadius(starPoint) < computeRadius(pathPoint) - PATH_CLEARANCE;

/** Returns the centre of a label beyond both points: outward for `side` 1, inward for −1. */
function layoutRadialLabel(point, pathPoint, side, halfWidth) {
  const edgeRadius =
    side *
    Math.max(
      side * computeRadius(point) + STAR_CLEARANCE,
      side * computeRadius(pathPoint) + PATH_CLEARANCE,
    );
  const angleDeg = computePolarAngleDeg(CHART_CENTER, point);
  const edge = computePolarPoint(CHART_CENTER, edgeRadius, angleDeg);
  const direction = computePolarPoint({ x: 0, y: 0 }, side, angleDeg);
  return {
    x: edge.x + halfWidth * clampValue(1.5 * direction.x, -1, 1),
    y: edge.y + LABEL_HALF_HEIGHT * direction.y,
  };
}

/** Returns the centre of a star's name, inside the chart and clear of the pole at `pathPoint`. */
export function layoutStarLabel(starPoint, pathPoint, name) {
  const halfWidth = (name.length * CHARACTER_WIDTH) / 2;
  const side = isFarInsidePath(starPoint, pathPoint) ? -1 : 1;
  const point = layoutRadialLabel(starPoint, pathPoint, side, halfWidth);
  const [marginX, marginY] = [halfWidth + EDGE_MARGIN.x, LABEL_HALF_HEIGHT + EDGE_MARGIN.y];
  const x = clampValue(point.x, marginX, CANVAS_WIDTH - marginX);
  if (x !== point.x) return { x, y: starPoint.y - STAR_CLEARANCE - LABEL_HALF_HEIGHT };
  const isOnChart = point.y >= marginY && point.y <= CHART_HEIGHT - marginY;
  return isOnChart ? point : { x: starPoint.x + STAR_CLEARANCE + halfWidth, y: starPoint.y };
}

/** Returns the centre of the year at `pathPoint`, across the path from the star's name. */
export function layoutYearLabel(starPoint, pathPoint) {
  const side = isFarInsidePath(starPoint, pathPoint) ? 1 : -1;
  return layoutRadialLabel(pathPoint, pathPoint, side, 3.3 * CHARACTER_WIDTH);
}
