import { clampValue } from './angles';

/** Returns 0 at `start`, 1 at `end`, and a linear ramp between them. */
export function computeRamp(value, start, end) {
  return clampValue((value - start) / (end - start), 0, 1);
}

/** Maps `fraction` in [0, 1] to [0, 1], with zero slope at both ends. */
export function computeSmoothstep(fraction) {
  return fraction * fraction * (3 - 2 * fraction);
}

/**
 * Interpolates column `columnIndex` of `rows` linearly at `x`. Each row is [x, ...values], in
 * ascending x. Outside the table the result is that of the nearest row.
 */
export function interpolateTable(rows, x, columnIndex = 1) {
  if (x <= rows[0][0]) return rows[0][columnIndex];
  for (let index = 1; index < rows.length; index += 1) {
    const upper = rows[index];
    if (x <= upper[0]) {
      const lower = rows[index - 1];
      const fraction = (x - lower[0]) / (upper[0] - lower[0]);
      return lower[columnIndex] + (upper[columnIndex] - lower[columnIndex]) * fraction;
    }
  }
  return rows[rows.length - 1][columnIndex];
}
