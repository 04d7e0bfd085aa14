import { clampValue, interpolateLinear, scaleVector } from '../astronomy';
import { computeRamp, interpolateTable } from '../astronomy/interpolation';
import { computeLimitingMagnitude } from '../astronomy/visibility';
import { parseHexColor } from '../utils/hexColor';

const NIGHT_SUN_ALTITUDE_DEG = -18;
const TOTALITY_SUN_ALTITUDE_DEG = -6.5;
const MOONLIT_SKY_COLOR = parseHexColor('#060c1a');
const MOON_GLOW_COLOR = parseHexColor('#5c6580');

// The band lies about 10° above the horizon. Opposite the Sun it is the Belt of Venus.
const COLOR_NAMES = [
  'zenith',
  'middle',
  'bandSunward',
  'bandOpposite',
  'horizonSunward',
  'horizonOpposite',
  'sunGlow',
  'ambient',
];

// Each row is the Sun's altitude in degrees, then one colour for each of COLOR_NAMES.
const PALETTE = [
  [-18, '#03050d', '#080f28', '#111a42', '#111a42', '#283060', '#283060', '#000000', '#1b2138'],
  [-15, '#040611', '#0a1330', '#182452', '#121b45', '#394477', '#293162', '#000000', '#1d243d'],
  [-12, '#050918', '#0d193f', '#24336b', '#16204e', '#675f8a', '#2c3467', '#000000', '#222946'],
  [-9, '#070e26', '#142556', '#45478a', '#1e295e', '#c47c6c', '#333a70', '#0a0402', '#2c3254'],
  [-6, '#0c183a', '#203873', '#7c5f9b', '#343c78', '#f79455', '#3d447c', '#341404', '#41446a'],
  [-3, '#142856', '#33528f', '#bd80a0', '#8d6d9f', '#ffa856', '#4b5588', '#7a3a0c', '#67617f'],
  [-0.5, '#1d3a72', '#476eab', '#e59d94', '#c08fa8', '#ffbb5e', '#6b76a3', '#ff9a38', '#927f88'],
  [3, '#224a8e', '#5487c4', '#e0b8a0', '#b4aec4', '#ffd288', '#d3b2ae', '#ffd488', '#bfa799'],
  [9, '#2056a8', '#5394d8', '#a9c6e0', '#92b9e2', '#f3e5c8', '#cbd8e4', '#fff0cc', '#e2dbd0'],
  [25, '#1d5bba', '#4a94e2', '#8fc0ee', '#83b8ec', '#d3e5f4', '#c4dcf2', '#fffaec', '#ffffff'],
].map(([altitudeDeg, ...hexColors]) => [altitudeDeg, ...hexColors.flatMap(parseHexColor)]);

// [obscuration, darkening]. The eye adapts, so the sky darkens only in the last few percent.
const ECLIPSE_DARKENING = [
  [0, 0],
  [0.6, 0.1],
  [0.9, 0.35],
  [0.985, 0.65],
  [1, 1],
];

// In totality, light from outside the Moon's shadow makes a sunset on every side.
const TOTALITY_COLORS = [
  '#070e26',
  '#122250',
  '#3f4680',
  '#3f4680',
  '#ee9a58',
  '#ee9a58',
  '#000000',
  '#343a5c',
].map(parseHexColor);

export function computeSkyColors(sunAltitudeDeg, eclipseDarkening = 0, moonlightFraction = 0) {
  const colors = { moonGlow: scaleVector(MOON_GLOW_COLOR, moonlightFraction) };
  COLOR_NAMES.forEach((name, colorIndex) => {
    colors[name] = MOONLIT_SKY_COLOR.map((moonlitValue, channel) => {
      const value = interpolateTable(PALETTE, sunAltitudeDeg, 1 + colorIndex * 3 + channel);
      const moonlight = name === 'sunGlow' ? 0 : moonlitValue * moonlightFraction;
      return (
        interpolateLinear(value, TOTALITY_COLORS[colorIndex][channel], eclipseDarkening) + moonlight
      );
    });
  });
  return colors;
}

/**
 * Returns the sky's colours (display sRGB in [0, 1]) and brightness. `effectiveSunAltitudeDeg` is
 * the altitude at which an uneclipsed Sun gives that brightness; without `hasDaylight` it is night.
 */
export function computeLighting({ sun, moon, solarObscuration, lunarEclipse, hasDaylight }) {
  const sunAltitudeDeg = hasDaylight ? sun.altitudeDeg : NIGHT_SUN_ALTITUDE_DEG;
  const eclipseDarkening =
    interpolateTable(ECLIPSE_DARKENING, solarObscuration) *
    computeRamp(sunAltitudeDeg, TOTALITY_SUN_ALTITUDE_DEG, 0);
  const effectiveSunAltitudeDeg = interpolateLinear(
    sunAltitudeDeg,
    TOTALITY_SUN_ALTITUDE_DEG,
    eclipseDarkening ** 2,
  );
  const nightFraction = computeRamp(effectiveSunAltitudeDeg, -2, -11);
  const unshadowedMoonFraction = 1 - clampValue(lunarEclipse?.umbralMagnitude ?? 0, 0, 1);
  const moonBrightness = moon.illuminatedFraction ** 2 * unshadowedMoonFraction;
  const moonlightFraction = hasDaylight
    ? moonBrightness * computeRamp(moon.altitudeDeg, -2, 10) * nightFraction
    : 0;
  return {
    effectiveSunAltitudeDeg,
    nightFraction,
    moonBrightness,
    moonlightFraction,
    sunlightFraction: computeRamp(sunAltitudeDeg, -1.2, -0.3) * (1 - eclipseDarkening),
    faintLightVisibility:
      computeRamp(effectiveSunAltitudeDeg, -8.5, -17) * (1 - 0.5 * moonlightFraction),
    limitingMagnitude: computeLimitingMagnitude(effectiveSunAltitudeDeg),
    colors: computeSkyColors(sunAltitudeDeg, eclipseDarkening, moonlightFraction),
  };
}
