import { Ray, Vector3 } from 'three';

import { convertHorizontalToVector } from '../src/astronomy';
import { getMonumentLayout } from '../src/content/monumentLayouts';
import { getSite, getSitePlace, getSkylineAltitude } from '../src/content/sites';
import { getViewpoint } from '../src/content/siteViews';
import { buildSiteMeshes } from '../src/scene/monuments/buildSiteMeshes';

const meshesBySiteId = new Map();

/** Returns the distance along a ray to the nearest front face of a mesh, or Infinity. */
export function computeHitDistanceM({ positions, indices }, origin, direction) {
  const ray = new Ray(new Vector3(...origin), new Vector3(...direction));
  const [a, b, c, hit] = Array.from({ length: 4 }, () => new Vector3());
  const isLeftOfRay = (vertexIndex) =>
    direction[0] * (positions[3 * vertexIndex + 1] - origin[1]) >
    direction[1] * (positions[3 * vertexIndex] - origin[0]);
  const isVertical = direction[0] === 0 && direction[1] === 0;
  let distanceM = Infinity;
  for (let index = 0; index < indices.length; index += 3) {
    // Nearly every triangle lies wholly on one side of the ray's vertical plane.
    const leftCount =
      isLeftOfRay(indices[index]) +
      isLeftOfRay(indices[index + 1]) +
      isLeftOfRay(indices[index + 2]);
    if (leftCount % 3 === 0 && !isVertical) continue;
    a.fromArray(positions, 3 * indices[index]);
    b.fromArray(positions, 3 * indices[index + 1]);
    c.fromArray(positions, 3 * indices[index + 2]);
    if (ray.intersectTriangle(a, b, c, true, hit)) {
      distanceM = Math.min(distanceM, hit.distanceTo(ray.origin));
    }
  }
  return distanceM;
}

/**
 * Returns what hides the apparent direction { azimuthDeg, altitudeDeg } from `position` at a site:
 * 'skyline', 'ground', 'landscape' or 'monument', or null if the sky is open there.
 */
export function findOccluder(siteId, position, { azimuthDeg, altitudeDeg }) {
  if (altitudeDeg < getSkylineAltitude(getSitePlace(siteId), azimuthDeg)) return 'skyline';
  if (!meshesBySiteId.has(siteId)) {
    meshesBySiteId.set(siteId, buildSiteMeshes(getMonumentLayout(siteId)));
  }
  const meshes = meshesBySiteId.get(siteId);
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
