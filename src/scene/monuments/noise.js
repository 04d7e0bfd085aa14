import { computeSignedHash } from '../../content/monuments/hash';

const TABLE_SIZE = 64;
const INDEX_MASK = TABLE_SIZE - 1;

function createTable(columnShift, rowShift) {
  return new Float32Array(TABLE_SIZE ** 2).map((_, index) => {
    const row = (Math.floor(index / TABLE_SIZE) + rowShift) & INDEX_MASK;
    return computeSignedHash(7, row * TABLE_SIZE + ((index + columnShift) & INDEX_MASK));
  });
}

let tables = null;

/** Returns up to three channels of smooth value noise in [-1, 1], with features one unit across. */
export function computeNoiseVector(x, y, channelCount = 3) {
  tables ??= [createTable(0, 0), createTable(13, 21), createTable(37, 43)];
  const column = Math.floor(x);
  const row = Math.floor(y);
  let weightX = x - column;
  let weightY = y - row;
  // computeSmoothstep, inlined because this runs for every vertex when a site opens.
  weightX *= weightX * (3 - 2 * weightX);
  weightY *= weightY * (3 - 2 * weightY);
  const lowerRow = (row & INDEX_MASK) * TABLE_SIZE;
  const upperRow = ((row + 1) & INDEX_MASK) * TABLE_SIZE;
  const left = column & INDEX_MASK;
  const right = (column + 1) & INDEX_MASK;
  const vector = [0, 0, 0];
  for (let channel = 0; channel < channelCount; channel += 1) {
    const table = tables[channel];
    let lower = table[lowerRow + left];
    let upper = table[upperRow + left];
    lower += (table[lowerRow + right] - lower) * weightX;
    upper += (table[upperRow + right] - upper) * weightX;
    vector[channel] = lower + (upper - lower) * weightY;
  }
  return vector;
}

/** Returns three octaves of value noise, in [-1, 1]. */
export function computeFractalNoise(x, y) {
  return (
    0.58 * computeNoiseVector(x, y, 1)[0] +
    0.28 * computeNoiseVector(2.3 * x + 17, 2.3 * y, 1)[0] +
    0.14 * computeNoiseVector(5.1 * x, 5.1 * y + 29, 1)[0]
  );
}
