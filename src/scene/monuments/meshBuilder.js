import { computeSignedHash } from '../../content/monuments/hash';

const NEUTRAL_SHADE_BYTE = 128;
const PART_SHADE_VARIATION = 0.1;

const packBytes = (bytes, lastByte) =>
  (bytes[0] | (bytes[1] << 8) | (bytes[2] << 16) | (lastByte << 24)) >>> 0;

/** Adds the area-weighted normals of the triangles in indices[start, end) to their vertices. */
function accumulateNormals(positions, indices, normals, { start, end }) {
  for (let index = start; index < end; index += 3) {
    const a = indices[index] * 3;
    const b = indices[index + 1] * 3;
    const c = indices[index + 2] * 3;
    const abX = positions[b] - positions[a];
    const abY = positions[b + 1] - positions[a + 1];
    const abZ = positions[b + 2] - positions[a + 2];
    const acX = positions[c] - positions[a];
    const acY = positions[c + 1] - positions[a + 1];
    const acZ = positions[c + 2] - positions[a + 2];
    const x = abY * acZ - abZ * acY;
    const y = abZ * acX - abX * acZ;
    const z = abX * acY - abY * acX;
    for (let corner = 0; corner < 3; corner += 1) {
      const offset = indices[index + corner] * 3;
      normals[offset] += x;
      normals[offset + 1] += y;
      normals[offset + 2] += z;
    }
  }
}

/** Returns the corners of the box that holds `positions` and the origin. */
function computeBounds(positions) {
  const minimum = [0, 0, 0];
  const maximum = [0, 0, 0];
  for (let axis = 0; axis < 3; axis += 1) {
    for (let index = axis; index < positions.length; index += 3) {
      const value = positions[index];
      if (value < minimum[axis]) minimum[axis] = value;
      else if (value > maximum[axis]) maximum[axis] = value;
    }
  }
  return { minimum, maximum };
}

/**
 * Merges parts into one indexed mesh. Flat-shaded vertices keep a zero normal, for which the
 * fragment shader derives the face normal, so adjacent faces share their vertices.
 */
export function createMeshBuilder() {
  const positions = [];
  const indices = [];
  const edgeIndices = [];
  const smoothRanges = [];
  const materialRuns = [];
  let part = null;

  function addVertices(points) {
    const { matrix, origin } = part;
    for (let index = 0; index < points.length; index += 1) {
      const point = points[index];
      const x = point[0];
      const y = point[1];
      const z = point[2];
      positions.push(
        origin[0] + matrix[0] * x + matrix[1] * y + matrix[2] * z,
        origin[1] + matrix[3] * x + matrix[4] * y + matrix[5] * z,
        origin[2] + matrix[6] * x + matrix[7] * y + matrix[8] * z,
      );
    }
  }

  function addTriangle(a, b, c) {
    if (part.isMirrored) indices.push(a, c, b);
    else indices.push(a, b, c);
  }

  function addCaps(firstRingStart, lastRingStart, pointCount) {
    for (let index = 1; index < pointCount - 1; index += 1) {
      addTriangle(firstRingStart, firstRingStart + index, firstRingStart + index + 1);
      addTriangle(lastRingStart, lastRingStart + index + 1, lastRingStart + index);
    }
  }

  return {
    /** Sets the local frame and resolved material of the geometry that follows. */
    beginPart(nextPart, material) {
      part = nextPart;
      const variation = 1 + PART_SHADE_VARIATION * computeSignedHash(part.seed, -3);
      const shade = Math.round(NEUTRAL_SHADE_BYTE * (part.shade ?? 1) * variation);
      materialRuns.push({ start: positions.length / 3, material, shade });
    },

    /**
     * Joins `rings` of equally many [x, y, z] points. Faces point outward when the rings ascend
     * and each runs clockwise from above. Caps require convex end rings.
     */
    addLoft(rings, { isSmooth = false, isClosed = true, hasCaps = isClosed } = {}) {
      const firstVertex = positions.length / 3;
      const start = indices.length;
      const pointCount = rings[0].length;
      const segmentCount = isClosed ? pointCount : pointCount - 1;
      rings.forEach(addVertices);
      for (let ringIndex = 0; ringIndex < rings.length - 1; ringIndex += 1) {
        const ringStart = firstVertex + ringIndex * pointCount;
        for (let index = 0; index < segmentCount; index += 1) {
          const current = ringStart + index;
          const next = ringStart + ((index + 1) % pointCount);
          const above = current + pointCount;
          addTriangle(current, above, next);
          addTriangle(next, above, next + pointCount);
          if (!isSmooth) edgeIndices.push(current, above, above, next + pointCount);
        }
      }
      if (hasCaps) addCaps(firstVertex, positions.length / 3 - pointCount, pointCount);
      if (isSmooth) smoothRanges.push({ start, end: indices.length });
    },

    /** Adds flat `triangles`, each three indices into `points`, anticlockwise from outside. */
    addFaces(points, triangles) {
      const firstVertex = positions.length / 3;
      addVertices(points);
      triangles.forEach(([a, b, c]) =>
        addTriangle(firstVertex + a, firstVertex + b, firstVertex + c),
      );
    },

    /** Returns typed arrays. `colors`, `stains` and `surfaces` hold four bytes per vertex. */
    buildArrays() {
      const vertexCount = positions.length / 3;
      const normals = new Float32Array(positions.length);
      smoothRanges.forEach((range) => accumulateNormals(positions, indices, normals, range));
      const createByteAttribute = (packRun) => {
        const words = new Uint32Array(vertexCount);
        materialRuns.forEach((run, index) =>
          words.fill(packRun(run), run.start, materialRuns[index + 1]?.start),
        );
        return new Uint8Array(words.buffer);
      };
      return {
        ...computeBounds(positions),
        positions: new Float32Array(positions),
        normals,
        colors: createByteAttribute(({ material, shade }) => packBytes(material.color, shade)),
        stains: createByteAttribute(({ material }) => packBytes(material.stain, 0)),
        surfaces: createByteAttribute(({ material }) =>
          packBytes(material.surface, material.surface[3]),
        ),
        indices: new Uint32Array(indices),
        edgeIndices: new Uint32Array(edgeIndices),
      };
    },
  };
}
