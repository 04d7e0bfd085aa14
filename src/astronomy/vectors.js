// A vector is [x, y, z]. A matrix is a row-major array of nine numbers.
// The horizontal frame is ENU: x east, y north, z up.
import { DEG_TO_RAD, RAD_TO_DEG, normalizeDegrees } from './angles';

const { atan2, cos, sin, sqrt } = Math;

export function addVectors(a, b) {
  return [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
}

export function subtractVectors(a, b) {
  return [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
}

export function scaleVector(vector, factor) {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** Returns a + b × factor. */
export function addScaledVector(a, b, factor) {
  return [a[0] + b[0] * factor, a[1] + b[1] * factor, a[2] + b[2] * factor];
}

export function computeDotProduct(a, b) {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function computeCrossProduct(a, b) {
  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function computeVectorLength(vector) {
  return sqrt(computeDotProduct(vector, vector));
}

export function normalizeVector(vector) {
  return scaleVector(vector, 1 / computeVectorLength(vector));
}

/** Returns the angle between two vectors of any non-zero length. */
export function computeSeparationDeg(a, b) {
  const crossLength = computeVectorLength(computeCrossProduct(a, b));
  return atan2(crossLength, computeDotProduct(a, b)) * RAD_TO_DEG;
}

export function transformVector(matrix, vector) {
  const x = vector[0];
  const y = vector[1];
  const z = vector[2];
  return [
    matrix[0] * x + matrix[1] * y + matrix[2] * z,
    matrix[3] * x + matrix[4] * y + matrix[5] * z,
    matrix[6] * x + matrix[7] * y + matrix[8] * z,
  ];
}

/** Returns a × b, the transformation that applies `b` first. */
export function multiplyMatrices(a, b) {
  return [
    a[0] * b[0] + a[1] * b[3] + a[2] * b[6],
    a[0] * b[1] + a[1] * b[4] + a[2] * b[7],
    a[0] * b[2] + a[1] * b[5] + a[2] * b[8],
    a[3] * b[0] + a[4] * b[3] + a[5] * b[6],
    a[3] * b[1] + a[4] * b[4] + a[5] * b[7],
    a[3] * b[2] + a[4] * b[5] + a[5] * b[8],
    a[6] * b[0] + a[7] * b[3] + a[8] * b[6],
    a[6] * b[1] + a[7] * b[4] + a[8] * b[7],
    a[6] * b[2] + a[7] * b[5] + a[8] * b[8],
  ];
}

export function transposeMatrix(matrix) {
  return [0, 3, 6, 1, 4, 7, 2, 5, 8].map((index) => matrix[index]);
}

export function convertEquatorialToVector(raDeg, decDeg) {
  const raRad = raDeg * DEG_TO_RAD;
  const decRad = decDeg * DEG_TO_RAD;
  const cosDec = cos(decRad);
  return [cosDec * cos(raRad), cosDec * sin(raRad), sin(decRad)];
}

/** Accepts a vector of any length. */
export function convertVectorToEquatorial(vector) {
  const x = vector[0];
  const y = vector[1];
  return {
    raDeg: normalizeDegrees(atan2(y, x) * RAD_TO_DEG),
    decDeg: atan2(vector[2], sqrt(x * x + y * y)) * RAD_TO_DEG,
  };
}

// Azimuth runs from +y toward +x, so it is a right ascension with x and y exchanged.
export function convertHorizontalToVector(azimuthDeg, altitudeDeg) {
  const vector = convertEquatorialToVector(azimuthDeg, altitudeDeg);
  return [vector[1], vector[0], vector[2]];
}

/** Accepts a vector of any length. */
export function convertVectorToHorizontal(vector) {
  const { raDeg, decDeg } = convertVectorToEquatorial([vector[1], vector[0], vector[2]]);
  return { azimuthDeg: raDeg, altitudeDeg: decDeg };
}

/** Returns the axes of an upright observer who looks toward this azimuth and altitude. */
export function computeLevelAxes(azimuthDeg, altitudeDeg) {
  const forward = convertHorizontalToVector(azimuthDeg, altitudeDeg);
  const right = convertHorizontalToVector(azimuthDeg + 90, 0);
  return { forward, right, up: computeCrossProduct(right, forward) };
}
