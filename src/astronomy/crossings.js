// Searches in functions of jdUt that follow Earth's rotation, such as an altitude.
// An interval is { startJdUt, endJdUt }.
import { findRoot } from './findRoot';

const MAX_STEP_DAYS = 1 / 12;
const TOLERANCE_DAYS = 1e-6;
const SLOPE_STEP_DAYS = 5e-5;

/**
 * Returns { jdUt, value } samples of the interval, ends included, between which `computeValue` is
 * monotonic. Adding each extremum keeps a search from stepping over a brief rise or set.
 */
export function sampleWithExtrema(computeValue, { startJdUt, endJdUt }) {
  const stepCount = Math.max(1, Math.ceil((endJdUt - startJdUt) / MAX_STEP_DAYS));
  const stepDays = (endJdUt - startJdUt) / stepCount;
  const samples = [];
  let previousValue = computeValue(startJdUt - stepDays);
  let value = computeValue(startJdUt);

  for (let index = 0; index <= stepCount; index += 1) {
    const jdUt = startJdUt + index * stepDays;
    const nextValue = computeValue(startJdUt + (index + 1) * stepDays);
    samples.push({ jdUt, value });
    if ((value - previousValue) * (nextValue - value) <= 0) {
      const curvature = previousValue - 2 * value + nextValue;
      const vertexJdUt = jdUt + (stepDays * (previousValue - nextValue)) / (2 * curvature);
      if (vertexJdUt > startJdUt && vertexJdUt < endJdUt) {
        samples.push({ jdUt: vertexJdUt, value: computeValue(vertexJdUt) });
      }
    }
    previousValue = value;
    value = nextValue;
  }
  return samples.sort((first, second) => first.jdUt - second.jdUt);
}

/**
 * Returns each zero of `computeValue` in the interval as { jdUt, isAscending }, in time order. A
 * function that is not smooth needs its own `samples`, with at most one zero between neighbours.
 */
export function findZeroCrossings(
  computeValue,
  interval,
  samples = sampleWithExtrema(computeValue, interval),
) {
  const crossings = [];
  for (let index = 1; index < samples.length; index += 1) {
    const before = samples[index - 1];
    const after = samples[index];
    const isAscending = after.value > 0;
    if (isAscending !== before.value > 0) {
      const jdUt = findRoot(computeValue, before.jdUt, after.jdUt, TOLERANCE_DAYS);
      crossings.push({ jdUt, isAscending });
    }
  }
  return crossings;
}

/** Returns the parts of `interval` in which `computeValue` is positive, in time order. */
export function findPositiveIntervals(computeValue, interval, samples) {
  const intervals = [];
  let startJdUt = computeValue(interval.startJdUt) > 0 ? interval.startJdUt : null;
  for (const { jdUt, isAscending } of findZeroCrossings(computeValue, interval, samples)) {
    if (!isAscending) {
      intervals.push({ startJdUt, endJdUt: jdUt });
    }
    startJdUt = isAscending ? jdUt : null;
  }
  return startJdUt === null ? intervals : [...intervals, { startJdUt, endJdUt: interval.endJdUt }];
}

/** Returns the { jdUt, value } at which `computeValue` is greatest; null without `intervals`. */
export function findMaximum(computeValue, intervals) {
  const computeSlope = (jdUt) =>
    computeValue(jdUt + SLOPE_STEP_DAYS) - computeValue(jdUt - SLOPE_STEP_DAYS);

  function findIntervalMaximum(interval) {
    const sample = sampleWithExtrema(computeValue, interval).reduce(selectGreaterSample);
    const lowerJdUt = Math.max(interval.startJdUt, sample.jdUt - MAX_STEP_DAYS);
    const upperJdUt = Math.min(interval.endJdUt, sample.jdUt + MAX_STEP_DAYS);
    const jdUt = findRoot(computeSlope, lowerJdUt, upperJdUt, SLOPE_STEP_DAYS);
    return jdUt === null
      ? sample
      : selectGreaterSample(sample, { jdUt, value: computeValue(jdUt) });
  }

  return intervals.length === 0
    ? null
    : intervals.map(findIntervalMaximum).reduce(selectGreaterSample);
}

function selectGreaterSample(sample, otherSample) {
  return otherSample.value > sample.value ? otherSample : sample;
}
