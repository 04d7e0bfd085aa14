/**
 * Declares the relief of hillsides and stony ground. Requires sampleNoise, getCellNoise and
 * OCTAVE_ROTATION.
 */
export const TERRAIN_DETAIL_GLSL = /* glsl */ `
  // Returns one octave of ridged noise: the downhill gradient in xy and the depth in z.
  vec3 sampleGully(vec2 point) {
    const float STEP = 0.22;
    float depth = abs(sampleNoise(point).x);
    vec2 neighbors = abs(vec2(sampleNoise(point + vec2(STEP, 0.0)).x, sampleNoise(point + vec2(0.0, STEP)).x));
    return vec3((neighbors - depth) / STEP, depth - 0.18);
  }

  vec3 computeGullies(vec2 point) {
    vec3 gullies = sampleGully(OCTAVE_ROTATION * point * 2.7);
    gullies.xy *= OCTAVE_ROTATION;
    return sampleGully(point) + 0.7 * gullies;
  }

  // Finds the dome, a pebble or a bush, in the unit cell of point. Returns the horizontal part of
  // its normal in xy, its coverage in z and a random value in w. The dome is stretched away from
  // the eye, so that it appears to stand above the ground.
  vec4 computeDome(vec2 point, vec3 viewDirection, float density) {
    vec4 cell = getCellNoise(point);
    vec2 forward = normalize(viewDirection.xy + 1e-6);
    vec2 offset = fract(point) - 0.5 - 0.5 * cell.xy;
    offset -= forward * dot(offset, forward) * 0.55 * (1.0 - abs(viewDirection.z));
    float radius = 0.095 + 0.11 * cell.z;
    float pixel = 0.35 * length(fwidth(point));
    float coverage = 1.0 - smoothstep(radius - pixel, radius + pixel, length(offset));
    coverage *= step(cell.w + 0.5, density) * (1.0 - smoothstep(0.12, 0.5, pixel));
    return vec4(coverage * offset / (radius + pixel), coverage, cell.x);
  }
`;
