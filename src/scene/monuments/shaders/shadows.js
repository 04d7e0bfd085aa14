/** Declares computeDirectVisibility and computeSkyVisibility, which read the maps of shadowMaps.js. */
export const SHADOWS_GLSL = /* glsl */ `
  uniform sampler2DShadow nearShadowMap;
  uniform sampler2DShadow farShadowMap;
  uniform sampler2DShadow zenithMap;
  uniform mat4 nearShadowMatrix;
  uniform mat4 farShadowMatrix;
  uniform mat4 zenithMatrix;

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
    float texel = 1.0 / float(textureSize(nearShadowMap, 0).x);
    vec3 point = projectToMap(nearShadowMatrix, texel, position, faceNormal);
    if (computeCoverage(point) > 0.0) return filterShadow(nearShadowMap, point, texel);
    texel = 1.0 / float(textureSize(farShadowMap, 0).x);
    point = projectToMap(farShadowMatrix, texel, position, faceNormal);
    if (computeCoverage(point) == 0.0) return 1.0;
    return filterShadow(farShadowMap, point, texel);
  }

  // Estimates the visible fraction of the sky from probes above the surface that are open to the zenith.
  float computeSkyVisibility(vec3 position, vec3 normal, float distanceM) {
    const int PROBE_COUNT = 6;
    const mat2 GOLDEN_ANGLE_ROTATION = mat2(-0.737, 0.675, -0.675, -0.737);
    float coverage = computeCoverage((zenithMatrix * vec4(position, 1.0)).xyz);
    if (coverage == 0.0) return 1.0;
    float dither = fract(52.9829 * fract(dot(gl_FragCoord.xy, vec2(0.0671106, 0.00583715))));
    vec2 direction = vec2(cos(6.2832 * dither), sin(6.2832 * dither));
    float reachM = 1.3 + 0.02 * distanceM;
    float openCount = 0.0;
    for (int index = 0; index < PROBE_COUNT; index++) {
      float radiusM = reachM * (float(index) + 1.0 + dither) / float(PROBE_COUNT);
      vec3 probe = position + normal * (0.2 + 0.85 * radiusM) + vec3(direction * radiusM, 0.0);
      openCount += textureLod(zenithMap, (zenithMatrix * vec4(probe, 1.0)).xyz, 0.0);
      direction = GOLDEN_ANGLE_ROTATION * direction;
    }
    return mix(1.0, openCount / float(PROBE_COUNT), coverage);
  }
`;
