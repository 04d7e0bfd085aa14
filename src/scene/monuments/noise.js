import { computeSignedHash } from '../../content/monuments/hash';

const TABLE_SIZE = 64;
const INDEX_MASK = TABLE_SIZE - 1;
const TABLE = Float32Array.from({ length: TABLE_SIZE ** 2 }, (_, index) =>
  computeSignedHash(7, index),
);

/** Returns smooth value noise in [-1, 1], with features one unit across. */
export function computeNoise(x, y) {
  const column = Math.floor(x);
  const row = Math.floor(y);
  let weightX = x - column;
  let weightY = y - row;
  weightX *= weightX * (3 - 2 * weightX);
  weightY *= weightY * (3 - 2 * weightY);
  const left = column & INDEX_MASK;
  const right = (column + 1) & INDEX_MASK;
  const lowerRow = (row & INDEX_MASK) * TABLE_SIZE;
  const upperRow = ((row + 1) & INDEX_MASK) * TABLE_SIZE;
  const lower = TABLE[lowerRow + left] * (1 - weightX) + TABLE[lowerRow + right] * weightX;
  const upper = TABLE[upperRow + left] * (1 - weightX) + TABLE[upperRow + right] * weightX;
  return lower + (upper - lower) * weightY;
}

/** Returns three octaves of computeNoise, in [-1, 1]. */
export function computeFractalNoise(x, y) {
  return (
    0.58 * computeNoise(x, y) +
    0.28 * computeNoise(2.3 * x + 17, 2.3 * y) +
    0.14 * computeNoise(5.1 * x, 5.1 * y + 29)
  );
}
