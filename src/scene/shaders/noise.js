/** Declares computeDither: one 8-bit step of noise, which removes banding from dark gradients. */
export const DITHER_GLSL = /* glsl */ `
float computeDither() {
  return (fract(dot(gl_FragCoord.xy, vec2(0.7548777, 0.5698403))) - 0.5) / 255.0;
}
`;

/** Declares computeValueNoise and computeFractalNoise, both smooth and in [0, 1]. */
export const VALUE_NOISE_GLSL = /* glsl */ `
float hashLatticePoint(vec2 point) {
  vec2 scrambled = fract(point * vec2(0.3183099, 0.3678794) + vec2(0.71, 0.113)) * 47.0;
  return fract(scrambled.x * scrambled.y * (scrambled.x + scrambled.y));
}

float computeValueNoise(vec2 point) {
  vec2 cell = floor(point);
  vec2 weight = smoothstep(0.0, 1.0, point - cell);
  return mix(
    mix(hashLatticePoint(cell), hashLatticePoint(cell + vec2(1.0, 0.0)), weight.x),
    mix(hashLatticePoint(cell + vec2(0.0, 1.0)), hashLatticePoint(cell + 1.0), weight.x),
    weight.y
  );
}

float computeFractalNoise(vec2 point) {
  return 0.55 * computeValueNoise(point) + 0.26 * computeValueNoise(point * 2.1 + 5.0) +
    0.13 * computeValueNoise(point * 4.3 + 9.0) + 0.06 * computeValueNoise(point * 9.1);
}
`;
