import { OUTPUT_COLOR_GLSL } from '../../shaders/outputColor';
import { SKY_COLOR_GLSL } from '../../shaders/skyColor';
import { COURSE_UNIT_M, FINISH_CODES } from '../materials';
import { SHADOWS_GLSL } from './shadows';
import { SURFACE_DETAIL_GLSL } from './surfaceDetail';
import { SURFACE_LIGHTING_GLSL } from './surfaceLighting';

// Outline edges are drawn slightly nearer than their faces, so that they pass the depth test.
const EDGE_DISTANCE_FACTOR = 0.997;

// The scene's camera stays at the origin, so positions are made relative to eyePosition here.
export const SURFACE_VERTEX_SHADER = /* glsl */ `
  const float NEAR_PLANE_M = 0.1;
  uniform vec3 eyePosition;
  attribute vec4 baseColor;
  attribute vec4 stainColor;
  attribute vec4 surfaceParameters;
  varying vec3 vOffset;
  varying vec3 vNormal;
  flat varying vec3 vColor;
  flat varying vec3 vStain;
  flat varying vec4 vSurface;
  flat varying float vTextureScale;

  void main() {
    vOffset = position - eyePosition;
    vNormal = normal / max(length(normal), 1e-9);
    vColor = pow(baseColor.rgb, vec3(2.2)) * 2.0 * baseColor.a;
    vStain = pow(stainColor.rgb, vec3(2.2)) * 2.0 * baseColor.a;
    vSurface = surfaceParameters * vec4(1.0, 1.0, 255.0 * ${COURSE_UNIT_M}, 255.0);
    vTextureScale = 255.0 * stainColor.a;
    vec3 offset = vOffset;
    #ifdef IS_REFLECTION
      offset.z = -offset.z;
    #endif
    #ifdef IS_EDGE
      offset *= ${EDGE_DISTANCE_FACTOR};
    #endif
    gl_Position = projectionMatrix * vec4(mat3(viewMatrix) * offset, 1.0);
    #ifdef IS_AT_FAR_PLANE
      gl_Position.z = 0.999999 * gl_Position.w;
    #else
      gl_Position.z = gl_Position.w - 2.0 * NEAR_PLANE_M;
    #endif
  }
`;

const FRAGMENT_PRELUDE = /* glsl */ `
  ${OUTPUT_COLOR_GLSL}
  varying vec3 vOffset;
  varying vec3 vNormal;

  // For 16-bit depth buffers. A logarithmic scale from 1/16 m to 16 km resolves 0.02% of the
  // distance, where the perspective scale would resolve 1.5 m at 100 m.
  void writeDepth(float distanceM) {
    #ifdef HAS_LOG_DEPTH
      gl_FragDepth = (log2(distanceM) + 4.0) / 18.0;
    #endif
  }

  vec3 computeFaceNormal() {
    vec3 normal = normalize(cross(normalize(dFdx(vOffset)), normalize(dFdy(vOffset))));
    return faceforward(normal, vOffset, normal);
  }

  vec3 selectNormal(vec3 faceNormal) {
    return dot(vNormal, vNormal) > 0.01 ? normalize(vNormal) : faceNormal;
  }
`;

export const SURFACE_FRAGMENT_SHADER = /* glsl */ `
  ${FRAGMENT_PRELUDE}
  ${SKY_COLOR_GLSL}
  ${SURFACE_DETAIL_GLSL}
  ${SHADOWS_GLSL}
  ${SURFACE_LIGHTING_GLSL}
  uniform vec3 eyePosition;
  uniform float hazeDistanceM;
  uniform float mistOpacity;
  uniform float poolHeightM;
  uniform vec3 glarePosition;
  uniform float saturation;
  uniform float glowStrength;

  const float MIST_DISTANCE_M = 650.0;

  vec3 convertToDisplay(vec3 radiance) {
    return pow(1.0 - exp(-1.35 * radiance), vec3(1.0 / 1.9));
  }

  // The veil around a light that the eye can see.
  vec3 computeGlare(vec3 viewDirection) {
    float separation = distance(viewDirection, lightDirection);
    float eyeVisibility = textureLod(nearShadowMap, (nearShadowMatrix * vec4(glarePosition, 1.0)).xyz, 0.0);
    float falloff = 0.34 * exp(-26.0 * separation) + 0.19 * exp(-7.5 * separation);
    falloff += 0.25 * exp(-90.0 * separation);
    return directColor * vec3(1.0, 1.35, 1.2) * falloff * eyeVisibility * mix(0.15, 1.0, glowStrength);
  }

  vec3 applyReflection(vec3 color, vec3 viewDirection, vec3 normal, float directVisibility) {
    vec3 reflected = reflect(viewDirection, normal);
    // Waves tilt toward the viewer, so rough water reflects a higher and darker part of the sky.
    vec3 skyDirection = normalize(vec3(reflected.xy, abs(reflected.z) + vSurface.y));
    float reflectance = (0.25 + 0.6 * pow(1.0 - abs(viewDirection.z), 4.0)) * (1.0 - 1.6 * vSurface.y);
    vec3 deviation = (reflected - lightDirection) * vec3(40.0, 40.0, 7.0);
    vec3 glint = directColor * directVisibility * 0.5 * exp(-dot(deviation, deviation));
    return mix(color, computeSkyColor(skyDirection), reflectance) + glint;
  }

  void main() {
    float distanceM = length(vOffset);
    vec3 viewDirection = vOffset / distanceM;
    vec3 faceNormal = computeFaceNormal();
    vec3 normal = selectNormal(faceNormal);
    #ifdef IS_SKYLINE
      if (viewDirection.z < fwidth(viewDirection.z)) normal = vec3(0.0, 0.0, 1.0);
      // Hills are textured by direction, because their slopes are seen almost edge-on.
      float radius = 70.0 + 130.0 * viewDirection.z + 0.002 * distanceM;
      vec3 position = vTextureScale * vec3(radius * normalize(viewDirection.xy), 100.0 * viewDirection.z);
      float directVisibility = 1.0;
      float skyVisibility = 1.0;
    #else
      writeDepth(distanceM);
      vec3 position = vOffset + eyePosition;
      float directVisibility = directColor.r > 0.0 ? computeDirectVisibility(position, faceNormal) : 0.0;
      float skyVisibility = computeSkyVisibility(position, normal, distanceM);
    #endif

    float upwardness = normal.z;
    vec3 albedo = applySurfaceDetail(position, vOffset, normal);
    // Level ground is darkened, so that the monument and the controls stand out.
    float levelness = smoothstep(0.8, 1.0, upwardness);
    albedo *= mix(1.0, 0.5 + 0.22 * saturation, levelness);
    vec3 fireOffset = firePosition - eyePosition;
    vec3 radiance = albedo * computeFirelight(fireOffset - vOffset, normal);
    albedo = mix(vec3(dot(albedo, vec3(0.33))), albedo, saturation);
    radiance += albedo * computeIrradiance(viewDirection, normal, levelness, directVisibility, skyVisibility);
    radiance += computeSheen(viewDirection, normal, levelness, directVisibility, skyVisibility) * albedo / (0.1 + albedo.g + 4.0 * albedo.g * albedo.g);
    vec3 color = convertToDisplay(radiance);
    if (hasFinish(${FINISH_CODES.water})) color = applyReflection(color, viewDirection, normal, directVisibility);

    vec3 hazeColor = computeSkyColor(normalize(vec3(viewDirection.xy, max(viewDirection.z, 0.0) + 0.08)));
    color = mix(color, 0.85 * hazeColor, 1.0 - exp(-distanceM / hazeDistanceM));
    float mist = (1.0 - exp(-distanceM / MIST_DISTANCE_M)) * (1.0 - smoothstep(-0.08, 0.08, viewDirection.z));
    color = mix(color, 0.8 * hazeColor, mistOpacity * mist);
    vec3 glare = computeGlare(viewDirection) + computeFireHalo(fireOffset, viewDirection, distanceM);
    color = 1.0 - (1.0 - color) * exp(-1.6 * glare);
    if (hasFinish(${FINISH_CODES.unlit})) color = 0.8 * sqrt(vColor);
    #ifdef IS_REFLECTION
      float ripple = sampleNoise(vec2(50.0 * atan(viewDirection.x, viewDirection.y), 650.0 * viewDirection.z)).x;
      color = mix(0.68 * color, 0.7 * hazeColor, 0.1 + 0.16 * ripple);
      // A surface below the water level would be mirrored above the ground.
      if (position.z < poolHeightM) discard;
    #endif
    #ifdef HAS_LEAF_GAPS
      // Palm fronds and grass blades are flat-shaded, and keep their outline.
      bool isCrown = hasFinish(${FINISH_CODES.leafy}) && dot(vNormal, vNormal) > 0.01;
      if (isLeafGap(position, selectNormal(faceNormal), viewDirection, distanceM) && isCrown) discard;
    #endif
    gl_FragColor = vec4(convertOutputColor(color), 1.0);
  }
`;

// Draws a monument that is not built yet: the edges of flat faces and the rims of curved ones.
export const OUTLINE_FRAGMENT_SHADER = /* glsl */ `
  ${FRAGMENT_PRELUDE}
  uniform float pixelRatio;
  const vec3 OUTLINE_COLOR = vec3(0.82, 0.88, 1.0);
  // Keeps the outline legible against sunlit or moonlit ground.
  const float BACKGROUND_DIMMING = 0.4;

  void main() {
    float distanceM = length(vOffset);
    #ifdef IS_EDGE
      // A line is one pixel wide, so its opacity compensates for the pixel density.
      float opacity = min(0.36 * pixelRatio, 1.0);
      writeDepth(${EDGE_DISTANCE_FACTOR} * distanceM);
    #else
      float facing = abs(dot(selectNormal(computeFaceNormal()), vOffset / distanceM));
      float opacity = 0.05 + 0.1 * (1.0 - facing) + 0.4 * length(vNormal) * pow(1.0 - facing, 2.5);
      writeDepth(distanceM);
    #endif
    gl_FragColor = vec4(convertOutputColor(OUTLINE_COLOR) * opacity, mix(BACKGROUND_DIMMING, 1.0, opacity));
  }
`;
