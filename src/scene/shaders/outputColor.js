import { LUMA_WEIGHTS } from '../../components/theme';

/** Declares convertOutputColor, which every fragment shader applies last: the theme's red mode. */
export const OUTPUT_COLOR_GLSL = /* glsl */ `
uniform float redMode;

vec3 convertOutputColor(vec3 color) {
  color = clamp(color, 0.0, 1.0);
  float luma = dot(color, vec3(${LUMA_WEIGHTS}));
  // Pure red: green and blue would add up where stars overlap, after red has saturated.
  return mix(color, vec3(luma, 0.0, 0.0), redMode);
}
`;
