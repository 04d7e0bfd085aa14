import { applyRefraction, createAstronomicalTime, normalizeDegrees } from '../astronomy';
import { createHorizonMarkers } from './horizonMarkers';
import { getSite, getSitePlace } from './sites';
import { getViewpoint } from './siteViews';
import { resolveMoment } from './skyMoments';
import { computeObjectState } from './skyObjects';

const DEFAULT_CAMERA = { azDeg: 180, altDeg: 25, fovDeg: 75 };

function computeTargetDirection(targetId, jdUt, place) {
  const state = computeObjectState(targetId, createAstronomicalTime(jdUt), place);
  return { azDeg: state.azimuthDeg, altDeg: applyRefraction(state.altitudeDeg) };
}

function resolveCamera(camera, viewpoint, jdUt, place) {
  const { targetId, azOffsetDeg = 0, altOffsetDeg = 0 } = camera;
  const targetDirection = targetId && computeTargetDirection(targetId, jdUt, place);
  const { azDeg, altDeg, fovDeg } = {
    ...DEFAULT_CAMERA,
    ...viewpoint,
    ...targetDirection,
    ...camera,
  };
  return { azDeg: normalizeDegrees(azDeg + azOffsetDeg), altDeg: altDeg + altOffsetDeg, fovDeg };
}

/**
 * Turns a sky description (docs/content.md) into a sky preset. `homePlace` is required if the
 * description names no place, and `nowJdUt` if its moment has no year or it has a ':today' marker.
 */
export function resolveSkyPreset(description, { homePlace, nowJdUt } = {}) {
  const { moment, camera = {}, markers = [], ...presetFields } = description;
  const { placeId, viewpointId } = description;
  const place = placeId ? getSitePlace(placeId) : (description.place ?? homePlace);
  if (!place) {
    throw new RangeError(
      `description must have a known placeId, a place or a homePlace, got placeId ${placeId}`,
    );
  }
  const viewpoint = placeId && getViewpoint(getSite(placeId), viewpointId);
  const { jdUt } = resolveMoment(moment, place, nowJdUt);
  return {
    ...presetFields,
    jd: jdUt,
    ...resolveCamera(camera, viewpoint, jdUt, place),
    markers: createHorizonMarkers(markers, { place, jdUt, nowJdUt }),
  };
}
