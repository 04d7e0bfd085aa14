import { FINISH_CODES } from '../materials';
import { NOISE_TEXTURE_SIZE } from '../noiseTexture';
import { TERRAIN_DETAIL_GLSL } from './terrainDetail';

/** Declares applySurfaceDetail: stains, grain and the finishes, without texture coordinates. */
export const SURFACE_DETAIL_GLSL = /* glsl */ `
  uniform sampler2D noiseTexture;
  flat varying vec3 vColor;
  flat varying vec3 vStain;
  flat varying vec4 vSurface;
  flat varying float vTextureScale;

  const mat2 OCTAVE_ROTATION = mat2(0.8, 0.6, -0.6, 0.8);

  bool hasFinish(int code) {
    return int(vSurface.w + 0.5) == code;
  }

  // Returns four independent values in [-0.5, 0.5], with features one unit across.
  vec4 sampleNoise(vec2 point) {
    return texture(noiseTexture, point / ${NOISE_TEXTURE_SIZE}.0) - 0.5;
  }

  vec4 getCellNoise(vec2 cell) {
    return texelFetch(noiseTexture, ivec2(floor(cell)) & ${NOISE_TEXTURE_SIZE - 1}, 0) - 0.5;
  }

  ${TERRAIN_DETAIL_GLSL}

  // Returns a brightness factor. Joints and blocks fade out before they become smaller than a pixel.
  float computeMasonry(vec2 point, float pixelM, float courseM) {
    // Rammed earth and other bedded materials have long courses with few vertical joints.
    vec2 aspect = vec2(hasFinish(${FINISH_CODES.strata}) ? 40.0 : 2.1, 1.0);
    vec2 cell = point / (courseM * aspect);
    cell.x += 7.0 * getCellNoise(vec2(0.0, cell.y)).x;
    vec2 edge = (0.5 - abs(fract(cell) - 0.5)) * aspect;
    float pixel = pixelM / courseM;
    float joint = 1.0 - smoothstep(0.0, 0.06 + pixel, min(edge.x, edge.y));
    float visibility = 1.0 - smoothstep(0.3, 1.2, pixel);
    return 1.0 + visibility * (0.4 * vSurface.x * getCellNoise(cell).y - 0.036 * joint / (0.06 + pixel));
  }

  // Returns a brightness factor for registers of sunk glyphs: rounded boxes, solid or outlined.
  float computeCarving(vec2 point, float pixelM, float registerM) {
    const float ROW_COUNT = 5.0;
    vec2 cell = point * ROW_COUNT / registerM;
    float pixel = pixelM * ROW_COUNT / registerM;
    vec4 glyph = getCellNoise(cell);
    vec2 local = fract(cell) - 0.5;
    local.x += step(0.2, glyph.w) * 0.7 * local.y;
    vec2 halfSize = clamp(vec2(0.22) + vec2(0.6, -0.6) * glyph.x, 0.05, 0.36);
    float radius = min(halfSize.x, halfSize.y) * step(-0.2, glyph.y);
    vec2 corner = abs(local) - halfSize + radius;
    float edge = length(max(corner, 0.0)) + min(max(corner.x, corner.y), 0.0) - radius;
    if (glyph.z > -0.2) edge = abs(edge) - 0.04;
    if (mod(cell.y, ROW_COUNT) < 1.0) edge = abs(abs(local.y) - 0.2) - 0.04;
    float cut = 1.0 - smoothstep(-pixel, 0.03 + pixel, edge);
    return 1.0 - 0.4 * mix(cut, 0.2, smoothstep(0.25, 0.7, pixel));
  }

  // Returns a signed brightness for upright blades on level ground at eyeOffset from the eye. A
  // blade hides a constant interval of log(distance), so the noise is sampled in log-polar space.
  float computeGrassBlades(vec3 eyeOffset) {
    const float BLADES_PER_METRE = 80.0;
    const float ROWS_PER_OCTAVE = 24.0;
    float octave = log2(max(length(eyeOffset.xy), 0.1));
    vec2 point = vec2(atan(eyeOffset.x, eyeOffset.y + 1e-6) * BLADES_PER_METRE * exp2(floor(octave)), ROWS_PER_OCTAVE * octave);
    point += vec2(2.2, 2.0) * sampleNoise(point * vec2(0.5, 0.35)).wy;
    float blades = mix(sampleNoise(point).x, sampleNoise(point * vec2(2.0, 1.0)).x, fract(octave));
    float tufts = sampleNoise(point * vec2(0.25, 0.8)).z;
    return (blades + 0.45 * tufts) * smoothstep(0.0, 1.5, octave) * smoothstep(-7.0, -2.5, eyeOffset.z);
  }

  // Returns true if a point near the outline of a crown lies in a gap between its leaves.
  bool isLeafGap(vec3 position, vec3 normal, vec3 viewDirection, float distanceM) {
    vec2 plan = abs(viewDirection.x) > abs(viewDirection.y) ? position.yx : position.xy;
    vec2 point = vec2(plan.x, abs(viewDirection.z) > 0.7 ? plan.y : position.z) / vTextureScale;
    float clumps = mix(sampleNoise(point * 26.0).w, sampleNoise(OCTAVE_ROTATION * point * 0.8).x, smoothstep(20.0, 90.0, distanceM));
    clumps += 0.9 * sampleNoise(point * 3.1).y + 0.6 * sampleNoise(point * 11.0).z;
    return -dot(normal, viewDirection) < 0.4 + 0.7 * clumps;
  }

  // Returns the albedo at a site position and perturbs the normal.
  vec3 applySurfaceDetail(vec3 position, vec3 eyeOffset, inout vec3 normal) {
    bool isLevel = abs(normal.z) > 0.8;
    float along = abs(normal.x) > 1.07 * abs(normal.y) ? position.y : position.x;
    vec2 point = (isLevel ? position.xy : vec2(along, position.z)) / vTextureScale;
    float pixelM = max(fwidth(point.x), fwidth(point.y));
    // Rain stretches stains vertically; bedding planes stretch them horizontally.
    vec2 stretch = hasFinish(${FINISH_CODES.strata}) ? vec2(0.1, 2.2) : vec2(1.4, 0.55);
    vec4 broad = sampleNoise(OCTAVE_ROTATION * point * 0.011) + sampleNoise(point * OCTAVE_ROTATION * 0.09);
    vec4 coarse = sampleNoise(isLevel ? point * 0.6 : point * stretch);
    vec4 medium = sampleNoise(OCTAVE_ROTATION * point * 3.7 + coarse.zw);
    vec4 fine = sampleNoise(point * OCTAVE_ROTATION * 19.0);

    float stain = smoothstep(-0.35, 0.6, 0.7 * broad.x + 0.7 * coarse.w + 0.5 * medium.w + 0.25 * fine.w);
    bool isForest = hasFinish(${FINISH_CODES.forest});
    vec3 gullies = vec3(0.0);
    if (isForest || hasFinish(${FINISH_CODES.eroded})) {
      gullies = computeGullies(0.1 * position.xy / vTextureScale + 0.1 * coarse.xy);
      normal = normalize(normal + vec3(gullies.xy * min(0.15 + 4.0 * length(normal.xy), 0.8), 0.0));
    }
    // In a forest, the stain colour is the bare rock of the steepest faces.
    if (isForest) stain = 1.0 - smoothstep(0.1, 0.24, normal.z + 0.45 * coarse.w + 0.3 * medium.w + 0.4 * gullies.z);
    vec3 albedo = mix(vColor, vStain, stain * vSurface.x) * (1.0 - 0.9 * gullies.z);
    albedo *= 1.0 + vSurface.x * (0.2 * broad.y + 0.3 * medium.x + 0.4 * fine.x);
    albedo *= 1.0 + 0.55 * vSurface.y * sampleNoise(point * 95.0).x;
    // Pits and cracks keep rough stone from looking flat under frontal light.
    float pits = smoothstep(0.15, 0.5, fine.y + 0.7 * medium.y);
    float cracks = smoothstep(0.0, 0.3, coarse.y) * (1.0 - smoothstep(0.0, 0.03, abs(coarse.x + 0.2 * medium.z)));
    albedo *= 1.0 - vSurface.y * (0.35 * pits + (isLevel ? 0.0 : 0.5 * cracks));
    if (vSurface.z > 0.0 && !isLevel) {
      albedo *= hasFinish(${FINISH_CODES.carved})
        ? computeCarving(point + 0.08 * medium.yz, pixelM, vSurface.z)
        : computeMasonry(point + 0.12 * vSurface.y * (medium.yz + coarse.yz), pixelM, vSurface.z);
    }
    vec3 relief = 0.45 * coarse.xyz + 0.5 * medium.xyz + 0.45 * fine.xyz;
    if (hasFinish(${FINISH_CODES.grass})) {
      albedo *= 1.0 + vec3(1.15, 0.95, 0.7) * computeGrassBlades(eyeOffset);
    } else if (hasFinish(${FINISH_CODES.foliated})) {
      float across = position.x + 0.8 * position.y + 0.13 * position.z + 0.1 * coarse.z;
      vec4 bands = sampleNoise(vec2(7.0 * across, 0.35 * position.z)) + 0.7 * sampleNoise(vec2(26.0 * across, position.z));
      albedo *= 1.0 + 0.95 * bands.x + vec3(0.22, 0.0, -0.14) * bands.w;
      relief += 0.6 * bands.yzx;
    } else if (hasFinish(${FINISH_CODES.rippled})) {
      float phase = 17.0 * (point.x + 0.6 * point.y) + 14.0 * coarse.z + 2.0 * medium.z;
      float strength = smoothstep(-0.25, 0.3, broad.z) * (1.0 - smoothstep(0.03, 0.14, pixelM));
      albedo *= 1.0 + 0.13 * strength * sin(phase);
      relief.x += strength * cos(phase);
    } else if (isForest || hasFinish(${FINISH_CODES.leafy})) {
      albedo *= 1.0 + vec3(1.1, 0.95, 0.5) * (medium.z + 0.6 * fine.z);
      albedo *= isForest ? 1.0 : 0.85 + 0.4 * normal.z;
      relief *= 1.6;
    } else if (hasFinish(${FINISH_CODES.varnished})) {
      float streaks = sampleNoise(point * vec2(2.6, 0.12)).x + sampleNoise(point * vec2(0.55, 0.06)).y;
      float beds = sampleNoise(vec2(0.02 * point.x, 1.7 * point.y + 0.3 * coarse.z)).z;
      albedo *= isLevel ? 1.0 : (1.0 - 0.42 * smoothstep(0.0, 0.45, streaks)) * (1.05 + 0.4 * beds);
    } else if (hasFinish(${FINISH_CODES.stony})) {
      vec3 viewDirection = normalize(eyeOffset);
      vec2 warped = point + 0.035 * fine.xy + 0.06 * medium.xy;
      float density = 0.3 + 0.6 * broad.z + 0.6 * coarse.z;
      vec4 pebble = computeDome(2.9 * warped, viewDirection, density + 0.2);
      vec4 cobble = computeDome(0.8 * warped, viewDirection, density);
      if (cobble.z > pebble.z) pebble = cobble;
      albedo *= 1.0 + pebble.z * (0.5 * pebble.w - 0.08) + 0.9 * dot(pebble.xy, viewDirection.xy);
      // Beyond the range of the pebbles, the ground undulates.
      vec3 swell = sampleGully(0.013 * point + 0.25 * broad.zw) * smoothstep(40.0, 200.0, length(eyeOffset));
      albedo *= 1.0 - 0.7 * swell.z;
      normal.xy += 0.7 * pebble.xy + 0.3 * swell.xy;
    }
    normal = normalize(normal + vSurface.y * (isLevel ? 0.35 : 0.8) * relief);
    return albedo;
  }
`;
