const MAX_ITERATION_COUNT = 60;

/**
 * Finds a zero of the continuous function `computeValue` in [lower, upper] by the Illinois method.
 * `tolerance` has the unit of the bounds. Returns null if the values at the bounds have one sign.
 */
export function findRoot(computeValue, lower, upper, tolerance) {
  let bound = lower;
  let boundValue = computeValue(lower);
  let estimate = upper;
  let estimateValue = computeValue(upper);
  if (boundValue === 0) {
    return lower;
  }
  if (!(boundValue * estimateValue <= 0)) {
    return null;
  }

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    if (estimateValue === 0 || Math.abs(bound - estimate) <= tolerance) {
      break;
    }
    // The minimum step crosses a root that is already close, which closes the bracket.
    const secantStep = (estimateValue * (bound - estimate)) / (estimateValue - boundValue);
    const step = Math.sign(secantStep) * Math.max(Math.abs(secantStep), tolerance / 2);
    const nextValue = computeValue(estimate + step);
    if (nextValue * estimateValue < 0) {
      bound = estimate;
      boundValue = estimateValue;
    } else {
      boundValue /= 2;
    }
    estimate += step;
    estimateValue = nextValue;
  }
  return estimate;
}
