/** Returns the detent { value } nearest to `value` if it is within `radius`, else undefined. */
export function findDetent(detents, value, radius) {
  const computeOffset = (detent) => Math.abs(detent.value - value);
  return detents
    .filter((detent) => computeOffset(detent) <= radius)
    .sort((a, b) => computeOffset(a) - computeOffset(b))[0];
}
