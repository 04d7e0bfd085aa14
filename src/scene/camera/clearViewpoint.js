import { convertHorizontalToVector, normalizeDegrees } from '../../astronomy';
import { getPlaceSite } from '../../content/sites';
import { getFacingViewpointId, getViewpoint } from '../../content/siteViews';
import { isBelowSkyline } from '../appearance';
import { computeNearestHitM, isRayOccluded } from '../monuments/rayCast';

const NADIR = [0, 0, -1];
const PROBE_HEIGHT_M = 2000;

/** A ray passes through back faces, so only a ray from above detects an eye inside a solid. */
function isInOpenAir(meshes, [eastM, northM, upM]) {
  const origin = [eastM, northM, upM + PROBE_HEIGHT_M];
  return computeNearestHitM(meshes, origin, NADIR) > PROBE_HEIGHT_M;
}

/**
 * Returns the id of a viewpoint from which no surface crosses `sightLine`, { azDeg, altDeg }. That
 * is the frame's own viewpoint if it is clear, or if no other is.
 */
export function findClearViewpointId(frame, { azDeg, altDeg }) {
  const { inputs, surfaces } = frame;
  const direction = convertHorizontalToVector(azDeg, altDeg);
  if (!surfaces || isBelowSkyline(frame, direction)) return inputs.viewpointId;

  const site = getPlaceSite(inputs.place);
  const isClear = ({ position }) => !isRayOccluded(surfaces.meshes, position, direction);
  if (isClear(getViewpoint(site, inputs.viewpointId))) return inputs.viewpointId;

  // The first has the monument in view, and the last has it behind the eye.
  const clearViewpoint = [
    getViewpoint(site, getFacingViewpointId(azDeg)),
    ...site.viewpoints,
    getViewpoint(site, getFacingViewpointId(normalizeDegrees(azDeg + 180))),
  ].find((viewpoint) => isClear(viewpoint) && isInOpenAir(surfaces.meshes, viewpoint.position));
  return clearViewpoint?.id ?? inputs.viewpointId;
}
