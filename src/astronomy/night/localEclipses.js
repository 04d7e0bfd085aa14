// Eclipses as seen from one place. `tracks` is { sun, moon }, valid throughout `interval`.
import { computeAngularRadius } from '../bodies';
import { findMaximum } from '../crossings';
import { computeLunarEclipse, computeSolarObscuration } from '../eclipses';
import { computeSeparationDeg, computeVectorLength, normalizeVector } from '../vectors';
import { computeView, findIntervalsAbove } from './viewing';

// Below the umbral magnitude of any penumbral eclipse, which ends near -1.05.
const NO_ECLIPSE_MAGNITUDE = -1.1;
const MIN_SOLAR_OBSCURATION = 0.01;

/** Returns [sun, moon] with the fields that the eclipse geometry reads. */
function computeStates(tracks, jdUt) {
  return ['sun', 'moon'].map((body) => {
    const position = tracks[body](jdUt);
    const distanceAu = computeVectorLength(position);
    const angularRadiusDeg = computeAngularRadius(body, distanceAu);
    return { direction: normalizeVector(position), distanceAu, angularRadiusDeg };
  });
}

/** Returns { extent, view } at maximum eclipse with the Moon up; null if it misses the umbra. */
export function findLunarEclipse(tracks, interval) {
  const maximum = findMaximum(
    (jdUt) =>
      computeLunarEclipse(...computeStates(tracks, jdUt))?.umbralMagnitude ?? NO_ECLIPSE_MAGNITUDE,
    findIntervalsAbove(tracks.moon, 0, interval),
  );
  if (!maximum || maximum.value <= 0) return null;
  return {
    extent: maximum.value >= 1 ? 'total' : 'partial',
    view: computeView(tracks.moon, maximum.jdUt),
  };
}

/** Returns { extent, obscuration, view } at maximum eclipse with the Sun up, or null. */
export function findSolarEclipse(tracks, interval) {
  const closest = findMaximum(
    (jdUt) => -computeSeparationDeg(tracks.sun(jdUt), tracks.moon(jdUt)),
    findIntervalsAbove(tracks.sun, 0, interval),
  );
  if (!closest) return null;
  const [sun, moon] = computeStates(tracks, closest.jdUt);
  const obscuration = computeSolarObscuration(sun, moon);
  if (obscuration < MIN_SOLAR_OBSCURATION) return null;

  const isCentral = -closest.value < Math.abs(sun.angularRadiusDeg - moon.angularRadiusDeg);
  const centralExtent = obscuration === 1 ? 'total' : 'annular';
  return {
    extent: isCentral ? centralExtent : 'partial',
    obscuration,
    view: computeView(tracks.sun, closest.jdUt),
  };
}
