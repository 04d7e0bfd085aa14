import { computeSignedHash } from '../../content/monuments/hash';
import { computeLoftNormals } from './meshMath';

const NEUTRAL_SHADE_BYTE = 128;
const PART_SHADE_VARIATION = 0.1;

const packBytes = (bytes, lastByte) =>
  (bytes[0] | (bytes[1] << 8) | (bytes[2] << 16) | (lastByte << 24)) >>> 0;

/**
 * Merges parts into one indexed mesh. Flat-shaded vertices keep a zero normal, for which the
 * fragment shader derives the face normal, so adjacent faces share their vertices.
 */
export function createMeshBuilder() {
  const positions = [];
  const indices = [];
  const edgeIndices = [];
  const smoothLofts = [];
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

  function addTriangle(first, second, third) {
    if (part.isMirrored) indices.push(first, third, second);
    else indices.push(first, second, third);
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
      const { isMirrored } = part;
      const pointCount = rings[0].length;
      const segmentCount = isClosed ? pointCount : pointCount - 1;
      rings.forEach(addVertices);
      for (let ringIndex = 0; ringIndex < rings.length - 1; ringIndex += 1) {
        const ringStart = firstVertex + ringIndex * pointCount;
        for (let index = 0; index < segmentCount; index += 1) {
          const current = ringStart + index;
          const next = ringStart + ((index + 1) % pointCount);
          const above = current + pointCount;
          const diagonal = next + pointCount;
          if (isMirrored) indices.push(current, next, above, next, diagonal, above);
          else indices.push(current, above, next, next, above, diagonal);
          if (!isSmooth) edgeIndices.push(current, above, above, diagonal);
        }
      }
      if (hasCaps) addCaps(firstVertex, positions.length / 3 - pointCount, pointCount);
      if (isSmooth) {
        smoothLofts.push({
          firstVertex,
          ringCount: rings.length,
          pointCount,
          isClosed,
          hasCaps,
          isMirrored,
        });
      }
    },

    /** Adds flat `triangles`, each three indices into `points`, anticlockwise from outside. */
    addFaces(points, triangles) {
      const firstVertex = positions.length / 3;
      addVertices(points);
      triangles.forEach(([first, second, third]) =>
        addTriangle(firstVertex + first, firstVertex + second, firstVertex + third),
      );
    },

    /** Returns typed arrays. `colors`, `stains` and `surfaces` hold four bytes per vertex. */
    buildArrays() {
      const vertexCount = positions.length / 3;
      const normals = new Float32Array(positions.length);
      smoothLofts.forEach((loft) => computeLoftNormals(positions, normals, loft));
      const createByteAttribute = (packRun) => {
        const words = new Uint32Array(vertexCount);
        materialRuns.forEach((run, index) =>
          words.fill(packRun(run), run.start, materialRuns[index + 1]?.start),
        );
        return new Uint8Array(words.buffer);
      };
      return {
        positions: new Float32Array(positions),
        normals,
        colors: createByteAttribute(({ material, shade }) => packBytes(material.color, shade)),
        stains: createByteAttribute(({ material }) =>
          packBytes(material.stain, material.textureScale),
        ),
        surfaces: createByteAttribute(({ material }) =>
          packBytes(material.surface, material.surface[3]),
        ),
        indices: new Uint32Array(indices),
        edgeIndices: new Uint32Array(edgeIndices),
      };
    },
  };
}
