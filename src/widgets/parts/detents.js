/** Returns the detent { value } nearest to `value` if it is within `radius`, else undefined. */
export function findDetent(detents, value, radius) {
  const computeOffset = (detent) => Math.abs(detent.value - value);
  return detents
    .filter((detent) => computeOffset(detent) <= radius)
    .sort((a, b) => computeOffset(a) - computeOffset(b))[0];
}

/** Returns the shift of each of the ascending `positions` that parts neighbours by `minSpacing`. */
export function computeLabelShifts(positions, minSpacing) {
  const computeOverlap = (left = -Infinity, right = Infinity) =>
    Math.max(0, minSpacing - (right - left));
  return positions.map(
    (position, index) =>
      (computeOverlap(positions[index - 1], position) -
        computeOverlap(position, positions[index + 1])) /
      2,
  );
}
