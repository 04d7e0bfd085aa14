import { clampValue, interpolateLinear } from '../../astronomy/angles';
import { interpolateTable } from '../../astronomy/interpolation';
import { applyRefraction } from '../../astronomy/refraction';
import { interpolateSkyline } from '../../astronomy/skyline';
import { addScaledVector, convertHorizontalToVector, scaleVector } from '../../astronomy/vectors';

// Rows are [Sun altitude in degrees, linear red, green, blue]. The values include the adaptation of
// the eye, which keeps a monument readable at night.
const SUNLIGHT = [
  [-1, 1.6, 0.62, 0.17],
  [3, 1.9, 0.92, 0.36],
  [12, 2.35, 1.6, 0.88],
  [25, 1.8, 1.58, 1.24],
  [60, 1.6, 1.52, 1.36],
];
const SKYLIGHT = [
  [-18, 0.066, 0.092, 0.2],
  [-10, 0.09, 0.112, 0.24],
  [-5, 0.17, 0.175, 0.31],
  [0, 0.25, 0.24, 0.35],
  [8, 0.25, 0.28, 0.4],
  [30, 0.28, 0.35, 0.5],
];
// Light from the bright part of the twilight sky, which arrives from the Sun's azimuth.
const TWILIGHT_GLOW = [
  [-14, 0, 0, 0],
  [-7, 0.15, 0.07, 0.055],
  [-2, 0.52, 0.24, 0.12],
  [3, 0.46, 0.26, 0.13],
  [20, 0.08, 0.08, 0.08],
];
const GLOW_ALTITUDE_DEG = 15;
const FULL_MOONLIGHT = [0.19, 0.24, 0.37];
const MOONLIT_SKY_FRACTION = 0.12;
// [Sun altitude in degrees, fraction by which shade darkens toward the Sun].
const BACKLIGHT = [
  [-12, 0],
  [-4, 0.55],
  [4, 0.62],
  [25, 0],
];
// [Sun altitude in degrees, opacity of distant ground mist].
const MIST = [
  [-12, 0.55],
  [-3, 0.7],
  [2, 0.65],
  [15, 0.15],
];
const FIRELIGHT = [
  [-8, 1.25, 0.43, 0.08],
  [4, 0, 0, 0],
];
const NIGHT_SATURATION = 0.45;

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
 * Returns the lighting uniforms, in ENU and linear RGB, for a result of computeSkyState. The direct
 * light is the Sun by day and the Moon by night, and only the part of its disc above `skyline`.
 */
export function computeSiteLighting({ bodies: { sun, moon }, lighting }, skyline) {
  const { effectiveSunAltitudeDeg, nightFraction, moonBrightness, sunlightFraction } = lighting;
  const isNight = nightFraction > 0;
  const { direction, fraction } = computeExposure(isNight ? moon : sun, skyline);
  const directColor = isNight
    ? scaleVector(FULL_MOONLIGHT, nightFraction * moonBrightness * fraction)
    : scaleVector(
        interpolateColor(SUNLIGHT, sun.altitudeDeg),
        sunlightFraction * Math.sqrt(fraction),
      );
  const skyColor = interpolateColor(SKYLIGHT, effectiveSunAltitudeDeg);
  return {
    lightDirection: direction,
    directColor,
    skylightColor: addScaledVector(skyColor, directColor, isNight ? MOONLIT_SKY_FRACTION : 0),
    glowColor: interpolateColor(TWILIGHT_GLOW, effectiveSunAltitudeDeg),
    glowDirection: convertHorizontalToVector(sun.azimuthDeg, GLOW_ALTITUDE_DEG),
    backlight: interpolateTable(BACKLIGHT, effectiveSunAltitudeDeg),
    mistOpacity: interpolateTable(MIST, effectiveSunAltitudeDeg),
    fireColor: interpolateColor(FIRELIGHT, effectiveSunAltitudeDeg),
    saturation: interpolateLinear(1, NIGHT_SATURATION, nightFraction),
  };
}
