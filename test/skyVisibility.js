import {
  applyRefraction,
  computeHorizontalPosition,
  convertHorizontalToVector,
  createAstronomicalTime,
} from '../src/astronomy';
import { computeLimitingMagnitude } from '../src/astronomy/visibility';
import { computeObjectState, getSkyObject } from '../src/content/skyObjects';
import { getStar } from '../src/content/stars';
import { createView, isPointInView, projectDirection } from '../src/scene/camera/projection';
import { findViewpointOccluder } from './monumentRays';

// The narrowest supported aspect ratio.
const FULL_SCREEN_FRAMES = [{ width: 430, height: 932, top: 0, bottom: 0 }];
const EDGE_MARGIN_PT = -20;

export const FULL_VISIBILITY = {
  isAboveHorizon: true,
  isInFrame: true,
  isBrightEnough: true,
  occluder: null,
};

/** Returns true if the apparent direction is on screen and clear of the controls in all `frames`. */
export function isDirectionInFrame({ azimuthDeg, altitudeDeg }, preset, frames) {
  return frames.every((frame) => {
    const view = createView(preset, frame);
    const point = projectDirection(view, convertHorizontalToVector(azimuthDeg, altitudeDeg));
    return (
      isPointInView(view, point, EDGE_MARGIN_PT) &&
      point.y > frame.top &&
      point.y < frame.height - frame.bottom
    );
  });
}

/** Returns the median magnitude of the line ends of a figure, or null for any other object. */
function computeFigureMagnitude(objectId) {
  const lines = getSkyObject(objectId).record?.lines;
  if (!lines) return null;
  const magnitudes = lines.flatMap(({ hipA, hipB }) => [getStar(hipA).mag, getStar(hipB).mag]);
  return magnitudes.sort((first, second) => first - second)[lines.length];
}

/** Returns { isAboveHorizon, isInFrame, isBrightEnough, occluder } for an object in a sky preset. */
export function computeTargetVisibility(objectId, preset, place, frames = FULL_SCREEN_FRAMES) {
  const time = createAstronomicalTime(preset.jd);
  const { azimuthDeg, angularRadiusDeg = 0, ...state } = computeObjectState(objectId, time, place);
  // The middle of the upper half of the disc, which shows in a half-risen Sun.
  const altitudeDeg = applyRefraction(state.altitudeDeg + angularRadiusDeg / 2);
  const magnitude = state.magnitude ?? computeFigureMagnitude(objectId);
  const sunAltitudeDeg =
    preset.layers?.daylight === false
      ? -90
      : computeHorizontalPosition('sun', time, place).altitudeDeg;
  const { placeId, viewpointId } = preset;
  return {
    isAboveHorizon: altitudeDeg > 0,
    isInFrame: isDirectionInFrame({ azimuthDeg, altitudeDeg }, preset, frames),
    isBrightEnough: magnitude !== null && magnitude < computeLimitingMagnitude(sunAltitudeDeg),
    occluder: placeId
      ? findViewpointOccluder(placeId, viewpointId, { azimuthDeg, altitudeDeg })
      : null,
  };
}
