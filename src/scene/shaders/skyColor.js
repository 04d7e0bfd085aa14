/**
 * Declares computeSkyColor(unit ENU direction), in display sRGB. lighting.js sets the colours.
 * Requires OUTPUT_COLOR_GLSL.
 */
export const SKY_COLOR_GLSL = /* glsl */ `
uniform vec3 skyZenith;
uniform vec3 skyMiddle;
uniform vec3 skyBandSunward;
uniform vec3 skyBandOpposite;
uniform vec3 skyHorizonSunward;
uniform vec3 skyHorizonOpposite;
uniform vec3 skySunGlow;
uniform vec3 skyMoonGlow;
uniform vec3 skySunDirection;
uniform vec3 skyMoonDirection;

vec3 computeSkyColor(vec3 direction) {
  float height = abs(direction.z);
  float sunward = 0.5 + 0.5 * dot(direction.xy, skySunDirection.xy);
  sunward *= sunward;

  float depth = 1.0 - height;
  vec3 color = mix(skyZenith, skyMiddle, depth * depth * (2.0 - depth));
  float bandHeight = height * mix(4.6, 3.5, sunward);
  color = mix(color, mix(skyBandOpposite, skyBandSunward, sunward), exp(-bandHeight * sqrt(bandHeight)));
  vec3 horizon = mix(skyHorizonOpposite, skyHorizonSunward, sunward * sunward);
  color = mix(color, horizon, exp(-height * (9.0 + 34.0 * height)));

  // Screen blending keeps the aureole from clipping to a hard-edged white disc.
  float sunDistance = distance(direction, skySunDirection);
  color += (1.0 - color) * skySunGlow / (1.0 + sunDistance * (7.0 + 42.0 * sunDistance));
  // Red mode has no hue to tell the Sun from a bright sky, so it compresses the sky's highlights.
  color -= 0.3 * redMode * color * color;
  float moonDistance = distance(direction, skyMoonDirection);
  return color + skyMoonGlow / (1.0 + moonDistance * (14.0 + 260.0 * moonDistance));
}
`;
