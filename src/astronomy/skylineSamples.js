import { SECONDS_PER_DAY } from './calendar';
import { sampleWithExtrema } from './crossings';
import { interpolateSkyline, listPointAltitudes } from './skyline';

// A gleam through a gap in the skyline is found if it lasts at least this long.
const MIN_STEP_DAYS = 5 / SECONDS_PER_DAY;

/**
 * Returns { jdUt, value } samples of a limb's height above `skyline`, for findZeroCrossings. They
 * are dense only where the limb is level with some part of the skyline that it passes.
 * computeLimb(jdUt) returns its apparent { azimuthDeg, altitudeDeg }.
 */
export function sampleSkylineClearance(computeLimb, skyline, interval) {
  function createSample(jdUt) {
    const { azimuthDeg, altitudeDeg } = computeLimb(jdUt);
    const skylineDeg = interpolateSkyline(skyline, azimuthDeg);
    return { jdUt, azimuthDeg, altitudeDeg, skylineDeg, value: altitudeDeg - skylineDeg };
  }

  function mayCrossRepeatedly(start, end) {
    const pointsDeg = listPointAltitudes(skyline, start.azimuthDeg, end.azimuthDeg);
    const lowestDeg = Math.min(start.skylineDeg, end.skylineDeg, ...pointsDeg);
    const highestDeg = Math.max(start.skylineDeg, end.skylineDeg, ...pointsDeg);
    return (
      lowestDeg < highestDeg &&
      Math.min(start.altitudeDeg, end.altitudeDeg) < highestDeg &&
      Math.max(start.altitudeDeg, end.altitudeDeg) > lowestDeg
    );
  }

  /** Returns the samples after `start`, up to and including `end`. */
  function subdivideStep(start, end) {
    if (end.jdUt - start.jdUt <= MIN_STEP_DAYS || !mayCrossRepeatedly(start, end)) return [end];
    const middle = createSample((start.jdUt + end.jdUt) / 2);
    return subdivideStep(start, middle).concat(subdivideStep(middle, end));
  }

  return sampleWithExtrema((jdUt) => computeLimb(jdUt).altitudeDeg, interval)
    .map(({ jdUt }) => createSample(jdUt))
    .flatMap((sample, index, samples) =>
      index === 0 ? sample : subdivideStep(samples[index - 1], sample),
    );
}
