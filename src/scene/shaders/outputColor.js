import { LUMA_WEIGHTS, RED_MODE_CHANNEL_GAINS } from '../../components/theme';

/** Declares convertOutputColor, which every fragment shader applies last: the theme's red mode. */
export const OUTPUT_COLOR_GLSL = /* glsl */ `
uniform float redMode;

vec3 convertOutputColor(vec3 color) {
  color = clamp(color, 0.0, 1.0);
  float luma = dot(color, vec3(${LUMA_WEIGHTS}));
  return mix(color, luma * vec3(${RED_MODE_CHANNEL_GAINS}), redMode);
}
`;
