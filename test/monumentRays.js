import { convertHorizontalToVector } from '../src/astronomy';
import { getMonumentLayout } from '../src/content/monumentLayouts';
import { getSite, getSitePlace, getSkylineAltitude } from '../src/content/sites';
import { getViewpoint } from '../src/content/siteViews';
import { buildSiteMeshes } from '../src/scene/monuments/buildSiteMeshes';
import { computeHitDistanceM } from '../src/scene/monuments/rayCast';

const meshesBySiteId = new Map();

export function getSiteMeshes(siteId) {
  if (!meshesBySiteId.has(siteId)) {
    meshesBySiteId.set(siteId, buildSiteMeshes(getMonumentLayout(siteId)));
  }
  return meshesBySiteId.get(siteId);
}

/**
 * Returns what hides the apparent direction { azimuthDeg, altitudeDeg } from `position` at a site:
 * 'skyline', the name of a mesh such as 'monument', or null if the sky is open there.
 */
export function findOccluder(siteId, position, { azimuthDeg, altitudeDeg }) {
  if (altitudeDeg < getSkylineAltitude(getSitePlace(siteId), azimuthDeg)) return 'skyline';
  const meshes = getSiteMeshes(siteId);
  const direction = convertHorizontalToVector(azimuthDeg, altitudeDeg);
  const isHit = (name) => computeHitDistanceM(meshes[name], position, direction) < Infinity;
  return Object.keys(meshes).find(isHit) ?? null;
}

export function findViewpointOccluder(siteId, viewpointId, apparentDirection) {
  return findOccluder(
    siteId,
    getViewpoint(getSite(siteId), viewpointId).position,
    apparentDirection,
  );
}
