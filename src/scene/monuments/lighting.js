import { clampValue } from '../../astronomy/angles';
import { interpolateTable } from '../../astronomy/interpolation';
import { applyRefraction } from '../../astronomy/refraction';
import { interpolateSkyline } from '../../astronomy/skyline';
import { addScaledVector, convertHorizontalToVector, scaleVector } from '../../astronomy/vectors';

// Rows are [Sun altitude in degrees, linear red, green, blue]. The values include the adaptation of
// the eye, which keeps a monument readable at night.
const SUNLIGHT = [
  [-1, 1.5, 0.52, 0.14],
  [3, 1.9, 0.92, 0.36],
  [10, 1.95, 1.35, 0.78],
  [25, 1.8, 1.58, 1.24],
  [60, 1.6, 1.52, 1.36],
];
const SKYLIGHT = [
  [-18, 0.034, 0.043, 0.082],
  [-10, 0.046, 0.055, 0.11],
  [-5, 0.1, 0.1, 0.18],
  [0, 0.2, 0.19, 0.28],
  [8, 0.28, 0.32, 0.44],
  [30, 0.34, 0.42, 0.58],
];
// Light from the bright part of the twilight sky, which arrives from the Sun's azimuth.
const TWILIGHT_GLOW = [
  [-14, 0, 0, 0],
  [-7, 0.1, 0.05, 0.045],
  [-2, 0.42, 0.2, 0.11],
  [3, 0.36, 0.22, 0.12],
  [20, 0.08, 0.08, 0.08],
];
const FULL_MOONLIGHT = [0.17, 0.21, 0.3];
const MOONLIT_SKY_FRACTION = 0.12;
// The Moon becomes the shadow-casting light between these Sun altitudes.
const MOONLIGHT_START_DEG = -2;
const MOONLIGHT_FULL_DEG = -8;

const interpolateColor = (table, altitudeDeg) =>
  [1, 2, 3].map((columnIndex) => interpolateTable(table, altitudeDeg, columnIndex));

/** Returns the apparent direction of `body` and the fraction of its diameter above `skyline`. */
function computeExposure({ azimuthDeg, altitudeDeg, angularRadiusDeg }, skyline) {
  const topDeg = applyRefraction(altitudeDeg + angularRadiusDeg);
  const clearanceDeg = topDeg - interpolateSkyline(skyline, azimuthDeg);
  const fraction = clampValue(clearanceDeg / (2 * angularRadiusDeg), 0, 1);
  const centroidDeg = topDeg - fraction * angularRadiusDeg;
  return { fraction, direction: convertHorizontalToVector(azimuthDeg, centroidDeg) };
}

/**
 * Returns { direction, directColor, skyColor, glowColor, glowDirection } in ENU and linear RGB for
 * the body states `sun` and `moon`. The direct light is the Sun by day and the Moon by night.
 */
export function computeSiteLighting({ sun, moon, skyline }) {
  const moonWeight = clampValue(
    (sun.altitudeDeg - MOONLIGHT_START_DEG) / (MOONLIGHT_FULL_DEG - MOONLIGHT_START_DEG),
    0,
    1,
  );
  const isMoonlit = moonWeight > 0;
  const { direction, fraction } = computeExposure(isMoonlit ? moon : sun, skyline);
  const directColor = isMoonlit
    ? scaleVector(FULL_MOONLIGHT, moonWeight * fraction * moon.illuminatedFraction)
    : scaleVector(interpolateColor(SUNLIGHT, sun.altitudeDeg), Math.sqrt(fraction));
  const skyColor = interpolateColor(SKYLIGHT, sun.altitudeDeg);
  return {
    direction,
    directColor,
    skyColor: addScaledVector(skyColor, directColor, isMoonlit ? MOONLIT_SKY_FRACTION : 0),
    glowColor: interpolateColor(TWILIGHT_GLOW, sun.altitudeDeg),
    glowDirection: convertHorizontalToVector(sun.azimuthDeg, 15),
  };
}
