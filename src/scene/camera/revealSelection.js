import { RAD_TO_DEG, convertHorizontalToVector } from '../../astronomy';
import { isBelowSkyline } from '../appearance';
import { getApparentDirection } from '../skyState';
import { isPointInView, projectDirection } from './projection';

const MINIMUM_CLEARANCE_PT = 32;
const TARGET_CLEARANCE_PT = 56;

/**
 * Returns the downward tilt in degrees that lifts the screen height `pointY` clear of the controls
 * at the bottom of the screen, or 0 if they do not cover it. A fitted view needs no tilt.
 */
export function computeClearingTiltDeg({ inputs, view }, pointY) {
  const controlsTop = view.height - inputs.labelInsets.bottom;
  if (inputs.isViewFitted || pointY < controlsTop - MINIMUM_CLEARANCE_PT) return 0;
  const computeAngleDeg = (y) => Math.atan((y - view.height / 2) / view.focalLengthPt) * RAD_TO_DEG;
  return computeAngleDeg(pointY) - computeAngleDeg(controlsTop - TARGET_CLEARANCE_PT);
}

/**
 * Returns the clearing tilt for the selected object, or 0 if none is in view. The horizon stands in
 * for an object below it, because the camera then faces its rising point.
 */
export function computeRevealTiltDeg(frame) {
  const { inputs, sky, view } = frame;
  if (!inputs.selectedObjectId) return 0;
  const direction = getApparentDirection(sky, inputs.selectedObjectId);
  const point = projectDirection(
    view,
    isBelowSkyline(frame, direction) ? convertHorizontalToVector(view.azDeg, 0) : direction,
  );
  return isPointInView(view, point) ? computeClearingTiltDeg(frame, point.y) : 0;
}
