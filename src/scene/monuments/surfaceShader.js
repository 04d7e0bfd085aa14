import { COURSE_UNIT_M, FINISH_CODES } from './materials';

export const NOISE_TEXTURE_SIZE = 128;

// The scene's camera stays at the origin, so positions are made relative to uEyePosition here.
export const SURFACE_VERTEX_SHADER = /* glsl */ `
  const float NEAR_PLANE_M = 0.1;
  uniform vec3 uEyePosition;
  attribute vec4 aColor;
  attribute vec4 aStain;
  attribute vec4 aSurface;
  varying vec3 vOffset;
  varying vec3 vNormal;
  flat varying vec3 vColor;
  flat varying vec3 vStain;
  flat varying vec4 vSurface;

  void main() {
    vOffset = position - uEyePosition;
    vNormal = normal / max(length(normal), 1e-9);
    vColor = pow(aColor.rgb, vec3(2.2)) * 2.0 * aColor.a;
    vStain = pow(aStain.rgb, vec3(2.2)) * 2.0 * aColor.a;
    vSurface = aSurface * vec4(1.0, 1.0, 255.0 * ${COURSE_UNIT_M}, 255.0);
    gl_Position = projectionMatrix * vec4(mat3(viewMatrix) * vOffset, 1.0);
    gl_Position.z = 0.999 * gl_Position.w - 2.0 * NEAR_PLANE_M;
  }
`;

const FRAGMENT_PRELUDE = /* glsl */ `
  varying vec3 vOffset;
  varying vec3 vNormal;

  // Android has a 16-bit depth buffer. A logarithmic scale from 1/16 m to 16 km resolves 0.02% of
  // the distance, where the perspective scale would resolve 1.5 m at 100 m.
  float computeLogDepth(float distanceM) {
    return (log2(distanceM) + 4.0) / 18.0;
  }

  vec3 computeFaceNormal() {
    return normalize(cross(normalize(dFdx(vOffset)), normalize(dFdy(vOffset))));
  }

  vec3 selectNormal(vec3 faceNormal) {
    return dot(vNormal, vNormal) > 0.01 ? normalize(vNormal) : faceNormal;
  }
  uniform vec3 uHazeColor;
  vec3 computeSkyColor(vec3 direction) { return uHazeColor; }
  vec3 convertOutputColor(vec3 color) { return color; }
`;

const SURFACE_DETAIL = /* glsl */ `
  uniform sampler2D uNoiseTexture;
  flat varying vec3 vColor;
  flat varying vec3 vStain;
  flat varying vec4 vSurface;

  const mat2 OCTAVE_ROTATION = mat2(0.8, 0.6, -0.6, 0.8);

  bool hasFinish(int code) {
    return int(vSurface.w + 0.5) == code;
  }

  // Returns four independent values in [-0.5, 0.5], with features one unit across.
  vec4 sampleNoise(vec2 point) {
    return texture(uNoiseTexture, point / ${NOISE_TEXTURE_SIZE}.0) - 0.5;
  }

  vec4 getCellNoise(vec2 cell) {
    return texelFetch(uNoiseTexture, ivec2(floor(cell)) & ${NOISE_TEXTURE_SIZE - 1}, 0) - 0.5;
  }

  // Returns a brightness factor. Joints and blocks fade out before they become smaller than a pixel.
  float computeMasonry(vec2 point, float pixelM, float courseM) {
    vec2 cell = point / (courseM * vec2(2.1, 1.0));
    cell.x += 7.0 * getCellNoise(vec2(0.0, cell.y)).x;
    vec2 edge = (0.5 - abs(fract(cell) - 0.5)) * vec2(2.1, 1.0);
    float pixel = pixelM / courseM;
    float joint = 1.0 - smoothstep(0.0, 0.06 + pixel, min(edge.x, edge.y));
    float visibility = 1.0 - smoothstep(0.3, 1.2, pixel);
    return 1.0 + visibility * (0.4 * vSurface.x * getCellNoise(cell).y - 0.036 * joint / (0.06 + pixel));
  }

  // Returns a brightness factor for registers of sunk relief.
  float computeCarving(vec2 point, vec4 figureNoise, float pixelM, float registerM) {
    float level = abs(fract(point.y / registerM) - 0.5);
    float divider = smoothstep(0.465 - pixelM / registerM, 0.485, level);
    float figure = smoothstep(0.06, 0.13, figureNoise.x) * (1.0 - smoothstep(0.33, 0.38, level));
    return 1.0 - 0.3 * max(divider, figure) * (1.0 - smoothstep(0.1, 0.4, pixelM / registerM));
  }

  // Returns the albedo at a site position and perturbs the normal.
  vec3 applySurfaceDetail(vec3 position, inout vec3 normal) {
    bool isLevel = abs(normal.z) > 0.8;
    float along = abs(normal.x) > 1.07 * abs(normal.y) ? position.y : position.x;
    vec2 point = isLevel ? position.xy : vec2(along, position.z);
    float pixelM = max(fwidth(point.x), fwidth(point.y));
    // Rain stretches stains vertically; bedding planes stretch them horizontally.
    vec2 stretch = hasFinish(${FINISH_CODES.strata}) ? vec2(0.1, 2.2) : vec2(1.4, 0.55);
    if (hasFinish(${FINISH_CODES.carved})) stretch = vec2(11.0, 5.5) / vSurface.z;
    vec4 broad = sampleNoise(OCTAVE_ROTATION * point * 0.011) + sampleNoise(point * OCTAVE_ROTATION * 0.09);
    vec4 coarse = sampleNoise(isLevel ? point * 0.6 : point * stretch);
    vec4 medium = sampleNoise(OCTAVE_ROTATION * point * 3.7 + coarse.zw);
    vec4 fine = sampleNoise(point * OCTAVE_ROTATION * 19.0);

    float stain = smoothstep(-0.35, 0.6, 0.7 * broad.x + 0.7 * coarse.w + 0.5 * medium.w + 0.25 * fine.w);
    vec3 albedo = mix(vColor, vStain, stain * vSurface.x);
    albedo *= 1.0 + vSurface.x * (0.2 * broad.y + 0.3 * medium.x + 0.4 * fine.x);
    if (vSurface.z > 0.0 && !isLevel) {
      albedo *= hasFinish(${FINISH_CODES.carved})
        ? computeCarving(point, coarse, pixelM, vSurface.z)
        : computeMasonry(point + 0.12 * vSurface.y * (medium.yz + coarse.yz), pixelM, vSurface.z);
    }
    vec3 relief = 0.45 * coarse.xyz + 0.5 * medium.xyz + 0.45 * fine.xyz;
    normal = normalize(normal + vSurface.y * (isLevel ? 0.35 : 0.8) * relief);
    return albedo;
  }
`;

const SHADOWS = /* glsl */ `
  uniform sampler2DShadow uNearShadowMap;
  uniform sampler2DShadow uFarShadowMap;
  uniform sampler2DShadow uZenithMap;
  uniform mat4 uNearShadowMatrix;
  uniform mat4 uFarShadowMatrix;
  uniform mat4 uZenithMatrix;

  // Projects a point that is lifted off its face by the filter's footprint, to avoid self-shadowing.
  vec3 projectToMap(mat4 matrix, float texel, vec3 position, vec3 faceNormal) {
    vec3 axisX = vec3(matrix[0].x, matrix[1].x, matrix[2].x);
    vec3 axisY = vec3(matrix[0].y, matrix[1].y, matrix[2].y);
    float extentM = abs(dot(faceNormal, axisX)) / dot(axisX, axisX) + abs(dot(faceNormal, axisY)) / dot(axisY, axisY);
    return (matrix * vec4(position + faceNormal * (0.004 + 1.8 * texel * extentM), 1.0)).xyz;
  }

  // Returns 1 inside a map, falling to 0 at its border.
  float computeCoverage(vec3 point) {
    return 1.0 - smoothstep(0.45, 0.495, max(abs(point.x - 0.5), abs(point.y - 0.5)));
  }

  float filterShadow(sampler2DShadow map, vec3 point, float texel) {
    vec3 first = vec3(0.7, 0.3, 0.0) * texel;
    vec3 second = vec3(-0.3, 0.7, 0.0) * texel;
    return 0.25 * (
      textureLod(map, point + first, 0.0) + textureLod(map, point - first, 0.0) +
      textureLod(map, point + second, 0.0) + textureLod(map, point - second, 0.0));
  }

  float computeDirectVisibility(vec3 position, vec3 faceNormal) {
    float texel = 1.0 / float(textureSize(uNearShadowMap, 0).x);
    vec3 point = projectToMap(uNearShadowMatrix, texel, position, faceNormal);
    if (computeCoverage(point) > 0.0) return filterShadow(uNearShadowMap, point, texel);
    texel = 1.0 / float(textureSize(uFarShadowMap, 0).x);
    point = projectToMap(uFarShadowMatrix, texel, position, faceNormal);
    if (computeCoverage(point) == 0.0) return 1.0;
    return filterShadow(uFarShadowMap, point, texel);
  }

  // Estimates the visible fraction of the sky from probes above the surface that are open to the zenith.
  float computeSkyVisibility(vec3 position, vec3 normal, float distanceM) {
    const int PROBE_COUNT = 6;
    const mat2 GOLDEN_ANGLE_ROTATION = mat2(-0.737, 0.675, -0.675, -0.737);
    float coverage = computeCoverage((uZenithMatrix * vec4(position, 1.0)).xyz);
    if (coverage == 0.0) return 1.0;
    float dither = fract(52.9829 * fract(dot(gl_FragCoord.xy, vec2(0.0671106, 0.00583715))));
    vec2 direction = vec2(cos(6.2832 * dither), sin(6.2832 * dither));
    float reachM = 1.3 + 0.02 * distanceM;
    float openCount = 0.0;
    for (int index = 0; index < PROBE_COUNT; index++) {
      float radiusM = reachM * (float(index) + 1.0 + dither) / float(PROBE_COUNT);
      vec3 probe = position + normal * (0.2 + 0.85 * radiusM) + vec3(direction * radiusM, 0.0);
      openCount += textureLod(uZenithMap, (uZenithMatrix * vec4(probe, 1.0)).xyz, 0.0);
      direction = GOLDEN_ANGLE_ROTATION * direction;
    }
    return mix(1.0, openCount / float(PROBE_COUNT), coverage);
  }
`;

export const SURFACE_FRAGMENT_SHADER = /* glsl */ `
  ${FRAGMENT_PRELUDE}
  ${SURFACE_DETAIL}
  #ifndef IS_SKYLINE
  ${SHADOWS}
  #endif
  uniform vec3 uEyePosition;
  uniform vec3 uLightDirection;
  uniform vec3 uDirectColor;
  uniform vec3 uSkylightColor;
  uniform vec3 uGlowDirection;
  uniform vec3 uGlowColor;
  uniform vec3 uGroundAlbedo;
  uniform float uHazeDistanceM;

  vec3 computeIrradiance(vec3 normal, float upwardness, float directVisibility, float skyVisibility) {
    // Grass and grit stand upright, so level ground catches more of a low Sun than a plane does.
    float grazing = 0.3 * smoothstep(0.85, 1.0, upwardness) * (1.0 - uLightDirection.z);
    vec3 direct = uDirectColor * max(dot(normal, uLightDirection) + grazing, 0.0);
    vec3 groundLight = uGroundAlbedo * (uSkylightColor + uDirectColor * (0.1 + 0.7 * max(uLightDirection.z, 0.0)));
    // The fixed horizontal gradient keeps adjacent faces distinct under a uniform night sky.
    vec3 ambient = uSkylightColor * (0.72 + dot(normal, vec3(0.2, -0.12, 0.3)))
      + groundLight * 0.5 * (1.0 - normal.z)
      + uGlowColor * max(0.25 + 0.75 * dot(normal, uGlowDirection), 0.0);
    vec3 bounce = 0.22 * ambient + uDirectColor * (0.045 + 0.03 * dot(normal, uLightDirection));
    return direct * directVisibility + mix(bounce, ambient, skyVisibility);
  }

  vec3 convertToDisplay(vec3 radiance) {
    return pow(1.0 - exp(-1.35 * radiance), vec3(1.0 / 2.05));
  }

  vec3 applyReflection(vec3 color, vec3 viewDirection, vec3 normal, float directVisibility) {
    vec3 reflected = reflect(viewDirection, normal);
    // Waves tilt toward the viewer, so rough water reflects a higher and darker part of the sky.
    vec3 skyDirection = normalize(vec3(reflected.xy, abs(reflected.z) + vSurface.y));
    float reflectance = (0.25 + 0.6 * pow(1.0 - abs(viewDirection.z), 4.0)) * (1.0 - 1.6 * vSurface.y);
    vec3 deviation = (reflected - uLightDirection) * vec3(40.0, 40.0, 7.0);
    vec3 glint = uDirectColor * directVisibility * 0.5 * exp(-dot(deviation, deviation));
    return mix(color, computeSkyColor(skyDirection), reflectance) + glint;
  }

  void main() {
    float distanceM = length(vOffset);
    vec3 viewDirection = vOffset / distanceM;
    vec3 faceNormal = computeFaceNormal();
    vec3 normal = selectNormal(faceNormal);
    #ifdef IS_SKYLINE
      if (vOffset.z < 0.0) normal = vec3(0.0, 0.0, 1.0);
      vec3 position = 0.012 * (vOffset + vec3(viewDirection.xy * 3.0 * vOffset.z, 0.0));
      float directVisibility = 1.0;
      float skyVisibility = 1.0;
    #else
      gl_FragDepth = computeLogDepth(distanceM);
      vec3 position = vOffset + uEyePosition;
      float directVisibility = uDirectColor.r > 0.0 ? computeDirectVisibility(position, faceNormal) : 0.0;
      float skyVisibility = computeSkyVisibility(position, normal, distanceM);
    #endif

    float upwardness = normal.z;
    vec3 albedo = applySurfaceDetail(position, normal);
    vec3 color = convertToDisplay(albedo * computeIrradiance(normal, upwardness, directVisibility, skyVisibility));
    if (hasFinish(${FINISH_CODES.water})) color = applyReflection(color, viewDirection, normal, directVisibility);

    vec3 hazeColor = computeSkyColor(normalize(vec3(viewDirection.xy, max(viewDirection.z, 0.0) + 0.08)));
    color = mix(color, 0.85 * hazeColor, 1.0 - exp(-distanceM / uHazeDistanceM));
    float lightSeparation = distance(viewDirection, uLightDirection);
    color += uDirectColor * (0.3 * exp(-30.0 * lightSeparation) + 0.07 * exp(-6.0 * lightSeparation));
    if (hasFinish(${FINISH_CODES.unlit})) color = 0.8 * sqrt(vColor);
    gl_FragColor = vec4(convertOutputColor(min(color, 1.0)), 1.0);
  }
`;

// Draws a monument that is not built yet: the edges of flat faces and the rims of curved ones.
export const OUTLINE_FRAGMENT_SHADER = /* glsl */ `
  ${FRAGMENT_PRELUDE}
  const vec3 OUTLINE_COLOR = vec3(0.82, 0.88, 1.0);

  void main() {
    float distanceM = length(vOffset);
    #ifdef IS_EDGE
      float opacity = 0.3;
      gl_FragDepth = computeLogDepth(0.997 * distanceM);
    #else
      float facing = abs(dot(selectNormal(computeFaceNormal()), vOffset / distanceM));
      float opacity = 0.05 + 0.45 * length(vNormal) * pow(1.0 - facing, 2.5);
      gl_FragDepth = computeLogDepth(distanceM);
    #endif
    gl_FragColor = vec4(convertOutputColor(OUTLINE_COLOR), opacity);
  }
`;
