// The sky as a unit dome over the ground. `view` is an orthographic view of the ENU frame.
import {
  SUNRISE_ALTITUDE_DEG,
  computeDiurnalDirection,
  computeSettingHourAngle,
} from '../../astronomy/diurnalCircle';
import { convertHorizontalToVector } from '../../astronomy/vectors';
import { sampleRange } from '../../utils/ranges';

const ARC_SEGMENT_COUNT = 32;

export function projectGroundPoint(view, azimuthDeg, distance) {
  const [east, north] = convertHorizontalToVector(azimuthDeg, 0);
  return view.projectVector([east * distance, north * distance, 0]);
}

export function projectDailyArc(view, declinationDeg, latitudeDeg) {
  const limitDeg = computeSettingHourAngle(declinationDeg, latitudeDeg, SUNRISE_ALTITUDE_DEG);
  if (limitDeg === 0) return { points: [], horizonPoints: [] };
  const points = sampleRange(-limitDeg, limitDeg, ARC_SEGMENT_COUNT, (hourAngleDeg) =>
    view.projectVector(computeDiurnalDirection(declinationDeg, latitudeDeg, hourAngleDeg)),
  );
  return { points, horizonPoints: limitDeg < 180 ? [points[0], points.at(-1)] : [] };
}

export function createDomePath({ center, radius }) {
  return `M${center.x - radius} ${center.y}a${radius} ${radius} 0 0 1 ${2 * radius} 0`;
}
