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
