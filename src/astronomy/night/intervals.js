// An interval is { startJdUt, endJdUt }. A list of intervals is disjoint and in time order.
import { clampValue } from '../angles';

export const DAYS_PER_HOUR = 1 / 24;

export function createIntervalAround(jdUt, radiusDays) {
  return { startJdUt: jdUt - radiusDays, endJdUt: jdUt + radiusDays };
}

export function containsTime({ startJdUt, endJdUt }, jdUt) {
  return jdUt >= startJdUt && jdUt <= endJdUt;
}

export function clampTime({ startJdUt, endJdUt }, jdUt) {
  return clampValue(jdUt, startJdUt, endJdUt);
}

export function roundTime(jdUt, stepMinutes) {
  const stepDays = (stepMinutes / 60) * DAYS_PER_HOUR;
  return Math.round(jdUt / stepDays) * stepDays;
}

export function computeDurationDays({ startJdUt, endJdUt }) {
  return endJdUt - startJdUt;
}

export function sumDurationDays(intervals) {
  return intervals.reduce((sum, interval) => sum + computeDurationDays(interval), 0);
}

export function intersectIntervals(intervals, otherIntervals) {
  return intervals
    .flatMap((interval) =>
      otherIntervals.map((other) => ({
        startJdUt: Math.max(interval.startJdUt, other.startJdUt),
        endJdUt: Math.min(interval.endJdUt, other.endJdUt),
      })),
    )
    .filter((interval) => computeDurationDays(interval) > 0);
}

/** Returns the parts of `bounds` outside `intervals`, which must lie within it. */
export function invertIntervals(intervals, bounds) {
  const startTimes = [bounds.startJdUt, ...intervals.map(({ endJdUt }) => endJdUt)];
  return startTimes
    .map((startJdUt, index) => ({
      startJdUt,
      endJdUt: intervals[index]?.startJdUt ?? bounds.endJdUt,
    }))
    .filter((interval) => computeDurationDays(interval) > 0);
}
