import { RAD_TO_DEG } from '../../astronomy';
import { getApparentDirection } from '../skyState';
import { isPointInView, projectDirection } from './projection';

const MINIMUM_CLEARANCE_PT = 16;
const TARGET_CLEARANCE_PT = 40;

/**
 * Returns the downward tilt in degrees that lifts the selected object clear of the controls at the
 * bottom of the screen, or 0 if they do not cover it.
 */
export function computeRevealTiltDeg({ inputs, sky, view }) {
  if (!inputs.selectedObjectId) return 0;
  const point = projectDirection(view, getApparentDirection(sky, inputs.selectedObjectId));
  const controlsTop = view.height - inputs.labelInsets.bottom;
  if (!isPointInView(view, point) || point.y < controlsTop - MINIMUM_CLEARANCE_PT) return 0;
  const computeAngleDeg = (y) => Math.atan((y - view.height / 2) / view.focalLengthPt) * RAD_TO_DEG;
  return computeAngleDeg(point.y) - computeAngleDeg(controlsTop - TARGET_CLEARANCE_PT);
}
