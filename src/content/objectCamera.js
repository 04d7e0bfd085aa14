import {
  DEG_TO_RAD,
  RAD_TO_DEG,
  applyRefraction,
  clampValue,
  computeSeparationDeg,
  computeStarDirection,
  createAstronomicalTime,
} from '../astronomy';
import { listLineStars } from './listLineStars';
import { isAboveHorizon } from './objectStatus';
import { getSkylineAltitude } from './sites';
import { findObjectRiseSet } from './skyObjectEvents';
import { computeFigureCenter, computeObjectState, getSkyObject } from './skyObjects';

// Wide enough to show the neighbouring stars by which the object is found in the real sky.
const DEFAULT_FOV_DEG = 65;
const DEEP_SKY_FOV_DEG = 40;
const MAX_FOV_DEG = 100;
const FIGURE_MARGIN_RATIO = 1.1;
const HORIZON_VIEW_ALTITUDE_DEG = 2;

/** Returns the field of view that fits the stars of `lines` across a portrait viewport. */
export function computeFigureFieldOfView(lines, jdTt, { width, height }) {
  const center = computeFigureCenter(lines, jdTt);
  const radiusDeg = Math.max(
    ...listLineStars(lines).map((star) =>
      computeSeparationDeg(center, computeStarDirection(star, jdTt)),
    ),
  );
  const halfHeight = (Math.tan(radiusDeg * DEG_TO_RAD) * FIGURE_MARGIN_RATIO * height) / width;
  return clampValue(2 * Math.atan(halfHeight) * RAD_TO_DEG, DEFAULT_FOV_DEG, MAX_FOV_DEG);
}

function computeFieldOfView({ kind, record }, jdTt, viewport) {
  if (record?.lines) return computeFigureFieldOfView(record.lines, jdTt, viewport);
  return kind === 'deepSky' ? DEEP_SKY_FOV_DEG : DEFAULT_FOV_DEG;
}

/**
 * Returns the { azDeg, altDeg, fovDeg } that centres the object and fits it in `viewport`. The ground
 * hides an object below the horizon, so the camera then faces the point at which it will rise.
 */
export function computeObjectCamera(objectId, time, observer, viewport) {
  const state = computeObjectState(objectId, time, observer);
  if (isAboveHorizon(state, observer)) {
    const fovDeg = computeFieldOfView(getSkyObject(objectId), time.jdTt, viewport);
    return { azDeg: state.azimuthDeg, altDeg: applyRefraction(state.altitudeDeg), fovDeg };
  }
  const { riseJdUt } = findObjectRiseSet(objectId, time.jdUt, observer);
  const riseTime = createAstronomicalTime(riseJdUt ?? time.jdUt);
  const azDeg = computeObjectState(objectId, riseTime, observer).azimuthDeg;
  const altDeg = getSkylineAltitude(observer, azDeg) + HORIZON_VIEW_ALTITUDE_DEG;
  return { azDeg, altDeg, fovDeg: DEFAULT_FOV_DEG };
}
