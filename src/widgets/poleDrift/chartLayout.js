import { clampValue } from '../../astronomy/angles';
import {
  computeDistance,
  computePolarAngleDeg,
  computePolarPoint,
} from '../../components/svg/geometry';
import { CANVAS_WIDTH } from '../parts/canvasLayout';

export const CHART_HEIGHT = 262;
export const CHART_CENTER = { x: CANVAS_WIDTH / 2, y: CHART_HEIGHT / 2 };

/** By hemisphere, in the order of its landmarks: each label's offset from the closest approach. */
export const LANDMARK_LABEL_OFFSETS = {
  north: [
    { x: 11, y: 26, anchor: 'start' },
    { x: 19, y: -3, anchor: 'start' },
    { x: 0, y: -29, anchor: 'middle' },
  ],
  south: [
    { x: 16, y: 22, anchor: 'start' },
    { x: -20, y: -6, anchor: 'end' },
    { x: 17, y: 0, anchor: 'start' },
  ],
};

const POLE_CLEARANCE = 18;
const STAR_CLEARANCE = 10;
const CHARACTER_WIDTH = 6.4;
const LABEL_HALF_HEIGHT = 5;

const computeRadius = (point) => computeDistance(point, CHART_CENTER);

/**
 * Returns the centre of a star's `name`. It is inside the pole's path, away from the landmarks'
 * labels, unless the star is too far outside for that to read as its name.
 */
export function layoutStarLabel(starPoint, polePoint, name) {
  const halfWidth = (name.length * CHARACTER_WIDTH) / 2;
  const side = Math.sign(starPoint.x - CHART_CENTER.x);
  const outerX = starPoint.x + side * (STAR_CLEARANCE + halfWidth);
  const isOutside = computeRadius(starPoint) > computeRadius(polePoint) + STAR_CLEARANCE;
  const isInsideCanvas = Math.abs(outerX - CHART_CENTER.x) + halfWidth < CHART_CENTER.x;
  if (isOutside && isInsideCanvas) return { x: outerX, y: starPoint.y - LABEL_HALF_HEIGHT };

  const radius = Math.min(
    computeRadius(starPoint) - STAR_CLEARANCE,
    computeRadius(polePoint) - POLE_CLEARANCE,
  );
  const angleDeg = computePolarAngleDeg(CHART_CENTER, starPoint);
  const edge = computePolarPoint(CHART_CENTER, radius, angleDeg);
  const inward = computePolarPoint({ x: 0, y: 0 }, -1, angleDeg);
  return {
    x: edge.x + halfWidth * clampValue(1.5 * inward.x, -1, 1),
    y: edge.y + LABEL_HALF_HEIGHT * inward.y,
  };
}
