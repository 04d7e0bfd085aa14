import { RAD_TO_DEG, computeSeparationDeg, convertHorizontalToVector } from '../../astronomy';
import { isBelowSkyline } from '../appearance';
import { getApparentDirection } from '../skyState';
import { convertAngleToPoints, isPointInView, projectDirection } from './projection';

const MINIMUM_CLEARANCE_PT = 32;
const TARGET_CLEARANCE_PT = 56;
const MAXIMUM_PAIR_DISTANCE_PT = 100;

/**
 * Returns the downward tilt in degrees that lifts the screen y `pointY` clear of the controls
 * at the bottom of the screen, or 0 if they do not cover it. A fitted view needs no tilt.
 */
export function computeClearingTiltDeg({ inputs, view }, pointY) {
  const controlsTop = view.height - inputs.labelInsets.bottom;
  if (inputs.isViewFitted || pointY < controlsTop - MINIMUM_CLEARANCE_PT) return 0;
  const computeAngleDeg = (y) => Math.atan((y - view.height / 2) / view.focalLengthPt) * RAD_TO_DEG;
  return computeAngleDeg(pointY) - computeAngleDeg(controlsTop - TARGET_CLEARANCE_PT);
}

/**
 * Returns the clearing tilt for the lowest of the selected object and the highlights beside it, or
 * 0 without a selection. The horizon replaces an object below it, whose rising point is shown.
 */
export function computeRevealTiltDeg(frame) {
  const { inputs, sky, view } = frame;
  if (!inputs.selectedObjectId) return 0;
  const horizon = convertHorizontalToVector(view.azDeg, 0);
  const selectedDirection = getApparentDirection(sky, inputs.selectedObjectId);
  const tiltsDeg = inputs.emphasizedIds
    .map((objectId) => getApparentDirection(sky, objectId))
    .filter(
      (direction) =>
        convertAngleToPoints(view, computeSeparationDeg(direction, selectedDirection)) <
        MAXIMUM_PAIR_DISTANCE_PT,
    )
    .map((direction) =>
      projectDirection(view, isBelowSkyline(frame, direction) ? horizon : direction),
    )
    .filter((point) => isPointInView(view, point))
    .map((point) => computeClearingTiltDeg(frame, point.y));
  return Math.max(0, ...tiltsDeg);
}
