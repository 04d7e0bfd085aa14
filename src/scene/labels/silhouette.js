const SECTOR_COUNT = 360;
const SECTOR_WIDTH_RAD = (2 * Math.PI) / SECTOR_COUNT;

const getSectorIndex = (east, north) =>
  Math.floor(Math.atan2(east, north) / SECTOR_WIDTH_RAD + SECTOR_COUNT) % SECTOR_COUNT;

const BOUNDARY_AZIMUTHS_RAD = Array.from(
  { length: SECTOR_COUNT },
  (_, index) => index * SECTOR_WIDTH_RAD,
);
const BOUNDARY_SINES = BOUNDARY_AZIMUTHS_RAD.map(Math.sin);
const BOUNDARY_COSINES = BOUNDARY_AZIMUTHS_RAD.map(Math.cos);

/** Raises `slopes` to each vertex. Returns the sector index of each vertex. */
function addVertices(slopes, positions, [eyeEast, eyeNorth, eyeUp]) {
  const sectorIndices = new Uint16Array(positions.length / 3);
  for (let vertexIndex = 0; vertexIndex < sectorIndices.length; vertexIndex += 1) {
    const east = positions[3 * vertexIndex] - eyeEast;
    const north = positions[3 * vertexIndex + 1] - eyeNorth;
    const slope = (positions[3 * vertexIndex + 2] - eyeUp) / Math.sqrt(east * east + north * north);
    const sectorIndex = getSectorIndex(east, north);
    sectorIndices[vertexIndex] = sectorIndex;
    if (slope > slopes[sectorIndex]) slopes[sectorIndex] = slope;
  }
  return sectorIndices;
}

function addMesh(slopes, { positions, indices }, eyePosition) {
  const sectorIndices = addVertices(slopes, positions, eyePosition);
  const [eyeEast, eyeNorth, eyeUp] = eyePosition;

  /** Raises the sectors on both sides of each boundary that the edge crosses. */
  function addEdge(startVertex, endVertex) {
    const startSector = sectorIndices[startVertex];
    const boundaryCount = (sectorIndices[endVertex] - startSector + SECTOR_COUNT) % SECTOR_COUNT;
    if (boundaryCount > SECTOR_COUNT / 2) return addEdge(endVertex, startVertex);
    const up = positions[3 * startVertex + 2] - eyeUp;
    const endUp = positions[3 * endVertex + 2] - eyeUp;
    if (up <= 0 && endUp <= 0) return;
    const east = positions[3 * startVertex] - eyeEast;
    const north = positions[3 * startVertex + 1] - eyeNorth;
    const deltaEast = positions[3 * endVertex] - eyeEast - east;
    const deltaNorth = positions[3 * endVertex + 1] - eyeNorth - north;
    for (let offset = 0; offset < boundaryCount; offset += 1) {
      const leftSector = (startSector + offset) % SECTOR_COUNT;
      const rightSector = (leftSector + 1) % SECTOR_COUNT;
      const sine = BOUNDARY_SINES[rightSector];
      const cosine = BOUNDARY_COSINES[rightSector];
      const fraction = (north * sine - east * cosine) / (deltaEast * cosine - deltaNorth * sine);
      const distance =
        (east + fraction * deltaEast) * sine + (north + fraction * deltaNorth) * cosine;
      const slope = (up + fraction * (endUp - up)) / distance;
      if (slope > slopes[leftSector]) slopes[leftSector] = slope;
      if (slope > slopes[rightSector]) slopes[rightSector] = slope;
    }
  }

  for (let index = 0; index < indices.length; index += 3) {
    const first = indices[index];
    const second = indices[index + 1];
    const third = indices[index + 2];
    if (sectorIndices[first] !== sectorIndices[second]) addEdge(first, second);
    if (sectorIndices[second] !== sectorIndices[third]) addEdge(second, third);
    if (sectorIndices[third] !== sectorIndices[first]) addEdge(third, first);
  }
}

/**
 * Returns the tangent of the highest altitude that `meshes` reach in each degree of azimuth, and at
 * least 0. It is not valid for an `eyePosition` that has a surface directly above it.
 */
export function computeSilhouette(meshes, eyePosition) {
  const slopes = new Float64Array(SECTOR_COUNT);
  meshes.forEach((mesh) => addMesh(slopes, mesh, eyePosition));
  return slopes;
}

export function isAboveSilhouette(silhouette, direction) {
  const east = direction[0];
  const north = direction[1];
  const slope = silhouette[getSectorIndex(east, north)];
  return direction[2] > slope * Math.sqrt(east * east + north * north);
}
