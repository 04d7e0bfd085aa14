import {
  applyRefraction,
  computeHorizontalPosition,
  convertHorizontalToVector,
  createAstronomicalTime,
} from '../src/astronomy';
import { computeLimitingMagnitude } from '../src/astronomy/visibility';
import { computeObjectState } from '../src/content/skyObjects';
import { createView, isPointInView, projectDirection } from '../src/scene/camera/projection';
import { findViewpointOccluder } from './monumentRays';

// The narrowest supported aspect ratio.
const VIEWPORT = { width: 430, height: 932 };
const EDGE_MARGIN_PT = -20;

/** Returns { isAboveHorizon, isInFrame, isBrightEnough, occluder } for an object in a sky preset. */
export function computeTargetVisibility(objectId, preset, place) {
  const time = createAstronomicalTime(preset.jd);
  const { azimuthDeg, magnitude, ...state } = computeObjectState(objectId, time, place);
  const altitudeDeg = applyRefraction(state.altitudeDeg);
  const view = createView(preset, VIEWPORT);
  const point = projectDirection(view, convertHorizontalToVector(azimuthDeg, altitudeDeg));
  const sunAltitudeDeg =
    preset.layers?.daylight === false
      ? -90
      : computeHorizontalPosition('sun', time, place).altitudeDeg;
  const { placeId, viewpointId = 'overview' } = preset;
  return {
    isAboveHorizon: altitudeDeg > 0,
    isInFrame: isPointInView(view, point, EDGE_MARGIN_PT),
    isBrightEnough: magnitude !== null && magnitude < computeLimitingMagnitude(sunAltitudeDeg),
    occluder: placeId
      ? findViewpointOccluder(placeId, viewpointId, { azimuthDeg, altitudeDeg })
      : null,
  };
}
