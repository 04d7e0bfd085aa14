import { Box3, Ray, Vector3 } from 'three';

// A mesh is built part by part, so consecutive triangles are neighbours and share a small box.
const INDICES_PER_CHUNK = 3 * 96;

const chunkBoxesByMesh = new WeakMap();

function getChunkIndices(indices, chunkIndex) {
  return indices.subarray(chunkIndex * INDICES_PER_CHUNK, (chunkIndex + 1) * INDICES_PER_CHUNK);
}

function computeChunkBoxes({ positions, indices }) {
  return Array.from({ length: Math.ceil(indices.length / INDICES_PER_CHUNK) }, (_, chunkIndex) => {
    const chunk = getChunkIndices(indices, chunkIndex);
    // A part's vertices are consecutive too, and each is shared by several triangles.
    const vertices = positions.subarray(3 * Math.min(...chunk), 3 * Math.max(...chunk) + 3);
    return new Box3().setFromArray(vertices);
  });
}

/**
 * Returns the distance along a ray to the nearest front face of `mesh`, or Infinity. Faces beyond
 * `maxDistanceM` can be missed.
 */
export function computeHitDistanceM(mesh, origin, direction, maxDistanceM = Infinity) {
  if (!chunkBoxesByMesh.has(mesh)) chunkBoxesByMesh.set(mesh, computeChunkBoxes(mesh));
  const { positions, indices } = mesh;
  const ray = new Ray(new Vector3(...origin), new Vector3(...direction));
  const [vertexA, vertexB, vertexC, hit] = Array.from({ length: 4 }, () => new Vector3());
  let distanceM = Infinity;
  const [directionX, directionY] = direction;
  const planeOffset = origin[0] * directionY - origin[1] * directionX;
  const computePlaneSide = (vertexIndex) =>
    positions[3 * vertexIndex] * directionY -
    positions[3 * vertexIndex + 1] * directionX -
    planeOffset;

  chunkBoxesByMesh.get(mesh).forEach((box, chunkIndex) => {
    if (!ray.intersectsBox(box) || box.distanceToPoint(ray.origin) > maxDistanceM) return;
    const chunk = getChunkIndices(indices, chunkIndex);
    for (let index = 0; index < chunk.length; index += 3) {
      // Most triangles lie wholly on one side of the vertical plane through the ray.
      const side = computePlaneSide(chunk[index]);
      if (
        side * computePlaneSide(chunk[index + 1]) > 0 &&
        side * computePlaneSide(chunk[index + 2]) > 0
      )
        continue;
      vertexA.fromArray(positions, 3 * chunk[index]);
      vertexB.fromArray(positions, 3 * chunk[index + 1]);
      vertexC.fromArray(positions, 3 * chunk[index + 2]);
      if (ray.intersectTriangle(vertexA, vertexB, vertexC, true, hit)) {
        distanceM = Math.min(distanceM, hit.distanceTo(ray.origin));
      }
    }
  });
  return distanceM;
}

/** Like computeHitDistanceM, for the nearest of `meshes`. */
export function computeNearestHitM(meshes, ...ray) {
  return Math.min(...meshes.map((mesh) => computeHitDistanceM(mesh, ...ray)));
}

export function isRayOccluded(meshes, origin, direction) {
  return meshes.some((mesh) => computeHitDistanceM(mesh, origin, direction) < Infinity);
}
