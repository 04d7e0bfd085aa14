// An adaptive low-pass filter on rotations. Its state is the lag: the rotation vector from the
// output to the input. Noise makes the lag alternate in direction, so its short-term mean stays
// small; a turn makes the mean grow, and the lag then decays faster. See docs/point-mode.md.
import {
  addScaledVector,
  clampValue,
  computeDotProduct,
  computeVectorLength,
  scaleVector,
  subtractVectors,
} from '../../astronomy';
import { computeRotationBetween, createQuaternion, multiplyQuaternions } from './quaternions';

const REST_TIME_CONSTANT_MS = 600;
const MEAN_LAG_TIME_CONSTANT_MS = 100;
const NOISE_TIME_CONSTANT_MS = 1000;

// A mean lag of this many standard deviations of its own noise doubles the decay rate.
const THRESHOLD_DEVIATION_COUNT = 2.8;
const MIN_THRESHOLD_DEG = 0.25;
const MAX_THRESHOLD_DEG = 1.5;

// Below this field of view the time constant grows with the square root of the magnification.
const REFERENCE_FOV_DEG = 60;
const MAX_ZOOM_FACTOR = 3;

// Integrating in short steps makes the response independent of the sample rate.
const MAX_STEP_MS = 4;
const MAX_INTERVAL_MS = 500;

// The variance of the second difference of white noise, relative to that of the noise.
const SECOND_DIFFERENCE_VARIANCE = 6;

/** Returns a function that takes each sample's turn and returns the motion threshold in degrees. */
function createThresholdEstimator() {
  let velocityDegPerMs = [0, 0, 0];
  let noiseVariance = 0;
  let windowMs = 0;

  return function updateThreshold(turnDeg, intervalMs) {
    const residualDeg = addScaledVector(turnDeg, velocityDegPerMs, -intervalMs);
    velocityDegPerMs = scaleVector(turnDeg, 1 / intervalMs);
    windowMs = Math.min(windowMs + intervalMs, NOISE_TIME_CONSTANT_MS);
    const sampleVariance = computeDotProduct(residualDeg, residualDeg) / SECOND_DIFFERENCE_VARIANCE;
    noiseVariance += ((sampleVariance - noiseVariance) * intervalMs) / windowMs;
    const meanLagVariance = (noiseVariance * intervalMs) / (2 * MEAN_LAG_TIME_CONSTANT_MS);
    const thresholdDeg = THRESHOLD_DEVIATION_COUNT * Math.sqrt(meanLagVariance);
    return clampValue(thresholdDeg, MIN_THRESHOLD_DEG, MAX_THRESHOLD_DEG);
  };
}

/**
 * Returns `filterAttitude({ attitude, timestampMs }, fovDeg)`, which returns the smoothed attitude.
 * `timestampMs` must increase from call to call.
 */
export function createAttitudeFilter() {
  const updateThreshold = createThresholdEstimator();
  let previousSample = null;
  let lagDeg = [0, 0, 0];
  let meanLagDeg = [0, 0, 0];

  function integrateLag(turnDeg, intervalMs, timeConstantMs) {
    const thresholdDeg = updateThreshold(turnDeg, intervalMs);
    const stepCount = Math.ceil(intervalMs / MAX_STEP_MS);
    const stepMs = intervalMs / stepCount;
    const meanWeight = 1 - Math.exp(-stepMs / MEAN_LAG_TIME_CONSTANT_MS);
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      lagDeg = addScaledVector(lagDeg, turnDeg, 1 / stepCount);
      meanLagDeg = addScaledVector(meanLagDeg, subtractVectors(lagDeg, meanLagDeg), meanWeight);
      const rateFactor = 1 + (computeVectorLength(meanLagDeg) / thresholdDeg) ** 4;
      lagDeg = scaleVector(lagDeg, Math.exp((-stepMs * rateFactor) / timeConstantMs));
    }
  }

  return function filterAttitude(sample, fovDeg) {
    if (previousSample) {
      const zoomFactor = clampValue(Math.sqrt(REFERENCE_FOV_DEG / fovDeg), 1, MAX_ZOOM_FACTOR);
      integrateLag(
        computeRotationBetween(previousSample.attitude, sample.attitude),
        Math.min(sample.timestampMs - previousSample.timestampMs, MAX_INTERVAL_MS),
        REST_TIME_CONSTANT_MS * zoomFactor,
      );
    }
    previousSample = sample;
    return multiplyQuaternions(createQuaternion(scaleVector(lagDeg, -1)), sample.attitude);
  };
}
