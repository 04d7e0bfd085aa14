import { PLANET_NAMES, applyRefraction, normalizeSignedDegrees } from '../../../astronomy';
import { computeLimitingMagnitude } from '../../../astronomy/visibility';
import { computeObjectState } from '../../../content/skyObjects';
import { getBrightStars } from '../../../content/stars';
import { isNearSun } from './sunSafety';

const FAINTEST_TARGET_MAGNITUDE = 1.5;
const MAX_TARGET_COUNT = 6;
// Lower objects are often behind buildings; near the zenith, azimuth is poorly defined.
const MIN_ALTITUDE_DEG = 5;
const MAX_ALTITUDE_DEG = 70;
// A Moon nearer than this to the Sun is too thin to find.
const MIN_MOON_ELONGATION_DEG = 20;
// Tilt comes from gravity and does not drift, so a larger difference means a different object.
const MAX_ALTITUDE_ERROR_DEG = 12;

/** Returns [{ id, ...state }] for objects that are easy and safe to aim at: Moon, planets, stars. */
export function listAlignmentTargets(time, observer) {
  const sun = computeObjectState('sun', time, observer);
  const magnitudeLimit = Math.min(
    computeLimitingMagnitude(sun.altitudeDeg),
    FAINTEST_TARGET_MAGNITUDE,
  );
  const starIds = getBrightStars(magnitudeLimit)
    .filter(({ name }) => name)
    .map(({ hip }) => `star:${hip}`);

  return ['moon', ...PLANET_NAMES, ...starIds]
    .map((id) => ({ id, ...computeObjectState(id, time, observer) }))
    .filter(({ altitudeDeg }) => altitudeDeg >= MIN_ALTITUDE_DEG && altitudeDeg <= MAX_ALTITUDE_DEG)
    .filter(({ magnitude, direction }) => magnitude <= magnitudeLimit && !isNearSun(direction, sun))
    .filter(({ id, elongationDeg }) => id !== 'moon' || elongationDeg >= MIN_MOON_ELONGATION_DEG)
    .slice(0, MAX_TARGET_COUNT);
}

/**
 * Compares the `lineOfSight` of a phone aimed at the real object with the object's `target` state.
 * Returns { correctionDeg } to add to the heading offset, or { errorCode: 'tooLow' | 'tooHigh' }.
 */
export function computeAlignment(lineOfSight, target) {
  const altitudeErrorDeg = lineOfSight.altitudeDeg - applyRefraction(target.altitudeDeg);
  if (Math.abs(altitudeErrorDeg) > MAX_ALTITUDE_ERROR_DEG) {
    return { errorCode: altitudeErrorDeg < 0 ? 'tooLow' : 'tooHigh' };
  }
  return { correctionDeg: normalizeSignedDegrees(target.azimuthDeg - lineOfSight.azimuthDeg) };
}
