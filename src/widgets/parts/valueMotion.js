// A motion is { durationSeconds, computeValue(elapsedSeconds) }.
import { computeModulo, interpolateLinear } from '../../astronomy/angles';

const EASING_EXPONENT = 3;
const INERTIA_DURATION_SECONDS = 1.2;
const SETTLE_DURATION_SECONDS = 0.25;

export function createEasedMotion(startValue, endValue, durationSeconds) {
  return {
    durationSeconds,
    computeValue(elapsedSeconds) {
      const remainingFraction = (1 - elapsedSeconds / durationSeconds) ** EASING_EXPONENT;
      return interpolateLinear(endValue, startValue, remainingFraction);
    },
  };
}

/** Starts at about `unitsPerSecond`, decelerates, and stops on a multiple of `step`. */
export function createInertialMotion(startValue, unitsPerSecond, step) {
  const distance = (unitsPerSecond * INERTIA_DURATION_SECONDS) / EASING_EXPONENT;
  const isFling = Math.abs(distance) > step;
  const endValue = Math.round((startValue + (isFling ? distance : 0)) / step) * step;
  const durationSeconds = isFling ? INERTIA_DURATION_SECONDS : SETTLE_DURATION_SECONDS;
  return createEasedMotion(startValue, endValue, durationSeconds);
}

/** Runs to `maximum`, or without end if `isCyclic`. From `maximum` it restarts at `minimum`. */
export function createPlaybackMotion(value, { minimum, maximum, unitsPerSecond, isCyclic }) {
  const startValue = value >= maximum ? minimum : value;
  const durationSeconds = isCyclic ? Infinity : (maximum - startValue) / unitsPerSecond;
  return {
    isPlayback: true,
    durationSeconds,
    computeValue: (elapsedSeconds) =>
      elapsedSeconds < durationSeconds ? startValue + unitsPerSecond * elapsedSeconds : maximum,
  };
}

export function wrapValue(value, minimum, maximum) {
  return minimum + computeModulo(value - minimum, maximum - minimum);
}
