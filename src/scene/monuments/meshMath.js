import { computeCrossProduct, computeVectorLength, subtractVectors } from '../../astronomy/vectors';

/** Sets the normal of each vertex of a loft from the central differences of its grid. */
function computeGridNormals(positions, normals, { firstVertex, ringCount, pointCount, isClosed }) {
  const ringLength = 3 * pointCount;
  const wrapOffset = isClosed ? ringLength - 3 : 0;
  for (let ringIndex = 0; ringIndex < ringCount; ringIndex += 1) {
    const first = 3 * firstVertex + ringIndex * ringLength;
    const last = first + ringLength - 3;
    const upOffset = ringIndex < ringCount - 1 ? ringLength : 0;
    const downOffset = ringIndex > 0 ? ringLength : 0;
    for (let offset = first; offset <= last; offset += 3) {
      const above = offset + upOffset;
      const below = offset - downOffset;
      const next = offset < last ? offset + 3 : offset - wrapOffset;
      const previous = offset > first ? offset - 3 : offset + wrapOffset;
      const upX = positions[above] - positions[below];
      const upY = positions[above + 1] - positions[below + 1];
      const upZ = positions[above + 2] - positions[below + 2];
      const alongX = positions[next] - positions[previous];
      const alongY = positions[next + 1] - positions[previous + 1];
      const alongZ = positions[next + 2] - positions[previous + 2];
      normals[offset] = upY * alongZ - upZ * alongY;
      normals[offset + 1] = upZ * alongX - upX * alongZ;
      normals[offset + 2] = upX * alongY - upY * alongX;
    }
  }
}

/** Rounds the rim of a cap: tilts the normals of the ring at `firstVertex` toward the cap's normal. */
function blendCapNormal(positions, normals, firstVertex, pointCount, sign) {
  const CAP_WEIGHT = 1.3;
  const getPoint = (fraction) => {
    const offset = 3 * (firstVertex + Math.floor(fraction * pointCount));
    return [positions[offset], positions[offset + 1], positions[offset + 2]];
  };
  const capNormal = computeCrossProduct(
    subtractVectors(getPoint(0.25), getPoint(0.75)),
    subtractVectors(getPoint(0), getPoint(0.5)),
  );
  const capScale = (sign * CAP_WEIGHT) / (computeVectorLength(capNormal) || 1);
  for (let offset = 3 * firstVertex; offset < 3 * (firstVertex + pointCount); offset += 3) {
    const scale = capScale * Math.hypot(normals[offset], normals[offset + 1], normals[offset + 2]);
    normals[offset] += scale * capNormal[0];
    normals[offset + 1] += scale * capNormal[1];
    normals[offset + 2] += scale * capNormal[2];
  }
}

/** Writes the unnormalised vertex normals of one smooth `loft` into `normals`. */
export function computeLoftNormals(positions, normals, loft) {
  const { firstVertex, ringCount, pointCount, hasCaps, isMirrored } = loft;
  computeGridNormals(positions, normals, loft);
  if (hasCaps) {
    blendCapNormal(positions, normals, firstVertex, pointCount, -1);
    blendCapNormal(positions, normals, firstVertex + (ringCount - 1) * pointCount, pointCount, 1);
  }
  if (isMirrored) {
    const end = 3 * (firstVertex + ringCount * pointCount);
    for (let offset = 3 * firstVertex; offset < end; offset += 1) normals[offset] *= -1;
  }
}

/** Returns the corners of the box that holds `positions` and the origin. */
export function computeBounds(positions) {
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
