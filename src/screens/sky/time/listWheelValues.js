/** The integers within `radius` of `center` that lie in [minimum, maximum]. */
export function listWheelValues({ center, radius, minimum, maximum }) {
  const first = Math.max(minimum, center - radius);
  const last = Math.min(maximum, center + radius);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
