// Replays synthetic raw readings through the real motion adapter and a filter. The tests and the
// benchmark share these measurements.
import { createDeviceMotionEvent } from '../dev/fakes/motionReadings';
import { findRoot, normalizeSignedDegrees, scaleVector } from '../src/astronomy';
import { computeLineOfSight } from '../src/services/motion/attitude';
import { createAttitudeFilter } from '../src/services/motion/attitudeFilter';
import { createMotion } from '../src/services/motion/createMotion';
import {
  computeRotationBetween,
  createQuaternion,
  multiplyQuaternions,
} from '../src/services/motion/quaternions';
import { createRandomGenerator } from './random';

export const PLATFORMS = ['ios', 'android'];

const WARM_UP_MS = 2000;
const TURN_RATE_DEG_PER_MS = 0.09;

/** Subscribes `listeners` to the real adapter, and returns the functions that send it raw events. */
export function connectMotionAdapter(platform, listeners) {
  const emitters = {};
  const createSensor = (emitterName) => ({
    setUpdateInterval() {},
    addListener(listener) {
      emitters[emitterName] = listener;
    },
  });
  const sensors = {
    DeviceMotion: createSensor('emitMotionEvent'),
    Magnetometer: createSensor('emitMagnetometerEvent'),
  };
  createMotion(sensors, platform).subscribe(listeners);
  return emitters;
}

/**
 * Samples `getPose(timeMs)` and returns the filter's output as [{ timeMs, attitude, azimuthDeg,
 * altitudeDeg, headingErrorDeg }]. `noiseDeg` is the amplitude of uniform noise on the heading.
 */
export function replayPoses({
  platform,
  getPose,
  durationMs,
  rateHz = 60,
  noiseDeg = 0,
  seed = 1,
  fovDeg = 60,
  createFilter = createAttitudeFilter,
}) {
  const getRandomNumber = createRandomGenerator(seed);
  const filterAttitude = createFilter();
  const outputs = [];
  const { emitMotionEvent } = connectMotionAdapter(platform, {
    onAttitude(sample) {
      if (!sample.attitude) return;
      const timeMs = sample.timestampMs;
      const attitude = filterAttitude(sample, fovDeg);
      const sight = computeLineOfSight(attitude);
      const headingErrorDeg = normalizeSignedDegrees(sight.azimuthDeg - getPose(timeMs).headingDeg);
      outputs.push({ timeMs, attitude, ...sight, headingErrorDeg });
    },
  });

  for (let index = 0; index <= (durationMs * rateHz) / 1000; index += 1) {
    const timeMs = (index * 1000) / rateHz;
    const pose = { altitudeDeg: 30, ...getPose(timeMs) };
    pose.headingDeg += getRandomNumber(-noiseDeg, noiseDeg);
    emitMotionEvent(createDeviceMotionEvent(pose, platform, timeMs));
  }
  return outputs;
}

function computeMean(values) {
  return values.reduce((sum, value) => sum + value) / values.length;
}

export function computeRootMeanSquare(values) {
  return Math.sqrt(computeMean(values.map((value) => value * value)));
}

function listSteadyStateErrors(options) {
  return replayPoses(options)
    .filter(({ timeMs }) => timeMs >= WARM_UP_MS)
    .map(({ headingErrorDeg }) => headingErrorDeg);
}

/** Returns the RMS heading error over a minute at rest, with ±2° of noise. */
export function measureJitterDeg(options) {
  const getPose = () => ({ headingDeg: 120 });
  return computeRootMeanSquare(
    listSteadyStateErrors({ getPose, durationMs: 62_000, noiseDeg: 2, ...options }),
  );
}

/** Returns the mean lag in a turn of 90°/s, with ±2° of noise. */
export function measureTurnLagMs(options) {
  const getPose = (timeMs) => ({ headingDeg: TURN_RATE_DEG_PER_MS * timeMs });
  const errorsDeg = listSteadyStateErrors({ getPose, durationMs: 10_000, noiseDeg: 2, ...options });
  return -computeMean(errorsDeg) / TURN_RATE_DEG_PER_MS;
}

/** Returns the heading error 0.7 s after a step of 3°. */
export function measureStepErrorDeg(options) {
  const getPose = (timeMs) => ({ headingDeg: timeMs > WARM_UP_MS ? 123 : 120 });
  const errorsDeg = listSteadyStateErrors({ getPose, durationMs: WARM_UP_MS + 700, ...options });
  return Math.abs(errorsDeg.at(-1));
}

/** Returns the extreme signed headings while readings alternate between 358.7° and 17.4°. */
export function measureAlternationRange(options) {
  const getPose = (timeMs) => ({ headingDeg: Math.round(timeMs * 0.06) % 2 ? 17.4 : 358.7 });
  const headingsDeg = replayPoses({ getPose, durationMs: 5000, ...options }).map(({ azimuthDeg }) =>
    normalizeSignedDegrees(azimuthDeg),
  );
  return { minimumDeg: Math.min(...headingsDeg), maximumDeg: Math.max(...headingsDeg) };
}

/**
 * Faces east and tilts from −10° to 90° at 0.5° a sample, through exactly upright, with every 25th
 * sample NaN. Returns the outputs and the largest rotation between two consecutive ones.
 */
export function measureTiltSweep(options) {
  function getPose(timeMs) {
    const index = Math.round(timeMs * 0.06);
    return { headingDeg: 90, altitudeDeg: index % 25 === 24 ? NaN : Math.min(index / 2 - 10, 90) };
  }
  const outputs = replayPoses({ getPose, durationMs: 6000, ...options });
  const stepsDeg = outputs
    .slice(1)
    .map(({ attitude }, index) =>
      Math.hypot(...computeRotationBetween(outputs[index].attitude, attitude)),
    );
  return { outputs, largestStepDeg: Math.max(...stepsDeg) };
}

function createFixedFilter(timeConstantMs) {
  let output = null;
  return (sample) => {
    output ??= sample;
    const weight = 1 - Math.exp((output.timestampMs - sample.timestampMs) / timeConstantMs);
    const turnDeg = scaleVector(computeRotationBetween(output.attitude, sample.attitude), weight);
    output = {
      ...sample,
      attitude: multiplyQuaternions(createQuaternion(turnDeg), output.attitude),
    };
    return output.attitude;
  };
}

/** Returns a `createFilter` for the fixed low-pass filter that has the adaptive filter's jitter. */
export function tuneFixedFilter(platform) {
  const jitterDeg = measureJitterDeg({ platform });
  const computeExcessJitter = (timeConstantMs) =>
    measureJitterDeg({ platform, createFilter: () => createFixedFilter(timeConstantMs) }) -
    jitterDeg;
  const timeConstantMs = findRoot(computeExcessJitter, 100, 1000, 1);
  return () => createFixedFilter(timeConstantMs);
}
