/**
 * Returns the fewest insertions, deletions, substitutions and transpositions that turn `query` into a
 * prefix of `text`, or Infinity if that is more than `limit`.
 */
export function computePrefixEditDistance(query, text, limit) {
  if (text.length < query.length - limit) return Infinity;
  const columnCount = Math.min(text.length, query.length + limit) + 1;
  let olderRow = [];
  let previousRow = [];
  for (let column = 0; column < columnCount; column += 1) previousRow.push(column);
  let rowMinimum = 0;

  for (let row = 1; row <= query.length; row += 1) {
    const currentRow = [row];
    rowMinimum = row;
    for (let column = 1; column < columnCount; column += 1) {
      let distance = previousRow[column - 1];
      if (query[row - 1] !== text[column - 1]) {
        const isTransposed =
          query[row - 1] === text[column - 2] && query[row - 2] === text[column - 1];
        const replaced = isTransposed ? olderRow[column - 2] : distance;
        distance = 1 + Math.min(replaced, previousRow[column], currentRow[column - 1]);
      }
      currentRow.push(distance);
      if (distance < rowMinimum) rowMinimum = distance;
    }
    if (rowMinimum > limit) return Infinity;
    olderRow = previousRow;
    previousRow = currentRow;
  }
  return rowMinimum;
}
