import {
  DEG_TO_RAD,
  RAD_TO_DEG,
  applyRefraction,
  clampValue,
  computeSeparationDeg,
  computeStarDirection,
} from '../../astronomy';
import { listLineStars } from '../../components/starChart/chartStars';
import { computeFigureCenter, computeObjectState, getSkyObject } from '../../content/skyObjects';

// Wide enough to show the neighbouring stars by which the object is found in the real sky.
const DEFAULT_FOV_DEG = 65;
const DEEP_SKY_FOV_DEG = 40;
const MAX_FOV_DEG = 100;
const FIGURE_MARGIN_RATIO = 1.1;

function computeFieldOfView({ kind, record }, jdTt, { width, height }) {
  if (!record?.lines) return kind === 'deepSky' ? DEEP_SKY_FOV_DEG : DEFAULT_FOV_DEG;
  const center = computeFigureCenter(record.lines, jdTt);
  const radiusDeg = Math.max(
    ...listLineStars(record.lines).map((star) =>
      computeSeparationDeg(center, computeStarDirection(star, jdTt)),
    ),
  );
  const halfHeight = (Math.tan(radiusDeg * DEG_TO_RAD) * FIGURE_MARGIN_RATIO * height) / width;
  return clampValue(2 * Math.atan(halfHeight) * RAD_TO_DEG, DEFAULT_FOV_DEG, MAX_FOV_DEG);
}

/** Returns the { azDeg, altDeg, fovDeg } that centres the object and fits it in `viewport`. */
export function computeObjectCamera(objectId, time, observer, viewport) {
  const { azimuthDeg, altitudeDeg } = computeObjectState(objectId, time, observer);
  const fovDeg = computeFieldOfView(getSkyObject(objectId), time.jdTt, viewport);
  return { azDeg: azimuthDeg, altDeg: applyRefraction(altitudeDeg), fovDeg };
}
