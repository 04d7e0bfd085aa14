/** Returns how many times the closed polygon `vertices` winds clockwise around `point`. */
export function computeWindingNumber(vertices, point) {
  let windingNumber = 0;
  vertices.forEach((end, index) => {
    const start = vertices.at(index - 1);
    if (start.y <= point.y === end.y <= point.y) return;
    const crossingX = start.x + ((point.y - start.y) * (end.x - start.x)) / (end.y - start.y);
    if (crossingX > point.x) windingNumber += Math.sign(end.y - start.y);
  });
  return windingNumber;
}
