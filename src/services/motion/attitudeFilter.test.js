import {
  PLATFORMS,
  measureAlternationRange,
  measureJitterDeg,
  measureStepErrorDeg,
  measureTiltSweep,
  measureTurnLagMs,
  replayPoses,
  tuneFixedFilter,
} from '../../../test/motionReplay';

describe.each(PLATFORMS)('raw %s readings through the adapter and the filter', (platform) => {
  test.each([1, 2, 3])('jitter at rest is under 0.2° RMS with ±2° of noise, seed %i', (seed) => {
    expect(measureJitterDeg({ platform, seed })).toBeLessThan(0.2);
  });

  test('lag in a turn of 90°/s is under 60 ms', () => {
    expect(Math.abs(measureTurnLagMs({ platform }))).toBeLessThan(60);
  });

  test('lag is under a third of that of a fixed filter with the same jitter', () => {
    const fixedLagMs = measureTurnLagMs({ platform, createFilter: tuneFixedFilter(platform) });
    expect(measureTurnLagMs({ platform })).toBeLessThan(fixedLagMs / 3);
  });

  test('a step of 3° settles to 0.3° in 0.7 s', () => {
    expect(measureStepErrorDeg({ platform })).toBeLessThan(0.3);
  });

  test('the output stays between readings that alternate across north', () => {
    const { minimumDeg, maximumDeg } = measureAlternationRange({ platform });
    expect(minimumDeg).toBeGreaterThan(-1.301);
    expect(maximumDeg).toBeLessThan(17.4);
  });

  test('a tilt from −10° through upright to the zenith has no jump', () => {
    // Each sample tilts 0.5°, so the step across a dropped sample is 1°.
    expect(measureTiltSweep({ platform }).largestStepDeg).toBeLessThan(1.2);
  });

  test('a tilt to the zenith keeps facing east and arrives there', () => {
    const { outputs } = measureTiltSweep({ platform });
    for (const { azimuthDeg } of outputs.filter(({ altitudeDeg }) => altitudeDeg < 89)) {
      expect(azimuthDeg).toBeCloseTo(90, 1);
    }
    expect(outputs.at(-1).altitudeDeg).toBeCloseTo(90, 1);
  });

  test('the response to a slow turn is the same at 15 Hz and at 100 Hz', () => {
    const getPose = (timeMs) => ({ headingDeg: timeMs / 500 });
    const [slowOutput, fastOutput] = [15, 100].map((rateHz) =>
      replayPoses({ platform, getPose, durationMs: 1000, rateHz }).at(-1),
    );
    expect(slowOutput.azimuthDeg).toBeCloseTo(fastOutput.azimuthDeg, 2);
  });

  test('zooming in reduces jitter', () => {
    expect(measureJitterDeg({ platform, fovDeg: 10 })).toBeLessThan(
      0.75 * measureJitterDeg({ platform, fovDeg: 60 }),
    );
  });

  test('a half turn between two samples is followed within half a second', () => {
    const getPose = (timeMs) => ({ headingDeg: timeMs < 1000 ? 10 : 190 });
    expect(replayPoses({ platform, getPose, durationMs: 1500 }).at(-1).azimuthDeg).toBeCloseTo(
      190,
      1,
    );
  });
});
