import { OUTPUT_COLOR_GLSL } from './outputColor';
import { PROJECTION_GLSL } from './projection';

const VARYINGS_GLSL = /* glsl */ `
varying vec3 vColor;
varying float vCoreRadiusPt;
varying float vSpriteRadiusPt;
varying float vOpacity;
varying float vHaloStrength;
`;

/** Declares emitPointSource, which sizes and fades a star or a planet by its magnitude. */
export const POINT_SOURCE_VERTEX_GLSL = /* glsl */ `
${PROJECTION_GLSL}
${VARYINGS_GLSL}
uniform float limitingMagnitude;
uniform float zoomGainMag;
uniform float extinctionStrength;

void emitPointSource(vec3 direction, float magnitude, vec3 color, float opacity) {
  float extinctionMag = extinctionStrength * 0.11 * (1.0 / (abs(direction.z) + 0.07) - 0.93);
  float visibility = 1.0 - smoothstep(-0.7, 0.6, magnitude - limitingMagnitude);
  // The second term keeps Venus smaller than the Sun when both are up.
  float twilightLossMag = 0.33 * (6.5 - limitingMagnitude) + 1.5 * max(-0.8 - limitingMagnitude, 0.0);
  float drawnMagnitude = magnitude + extinctionMag + twilightLossMag - zoomGainMag;

  float brightness = max(6.5 - drawnMagnitude, 0.0);
  float radiusPt = 0.52 + 0.11 * brightness + 0.046 * brightness * min(brightness, 7.0);
  // Only a supernova is brighter than magnitude -5, and it must clearly outshine Venus.
  radiusPt *= 1.0 + 0.2 * max(-5.0 - magnitude - twilightLossMag, 0.0);
  // A core under one pixel would flicker as it moves, so it is widened and dimmed instead.
  vCoreRadiusPt = max(radiusPt, 0.85 / pixelRatio);
  vHaloStrength = smoothstep(1.2, 6.5, brightness);
  vSpriteRadiusPt = vCoreRadiusPt * mix(2.2, 7.0, sqrt(vHaloStrength));
  vOpacity = opacity * visibility * radiusPt / vCoreRadiusPt;
  vOpacity *= clamp(1.0 - 0.23 * (drawnMagnitude - 4.0), 0.0, 1.0);
  vColor = color * mix(vec3(1.0), vec3(1.0, 0.86, 0.7), min(extinctionMag * 0.6, 1.0));

  gl_PointSize = 2.0 * vSpriteRadiusPt * pixelRatio;
  gl_Position = vOpacity > 0.01 ? projectDirection(direction) : CULLED_POSITION;
}
`;

export const POINT_SOURCE_FRAGMENT_SHADER = /* glsl */ `
${OUTPUT_COLOR_GLSL}
${VARYINGS_GLSL}

void main() {
  float spriteDistance = 2.0 * length(gl_PointCoord - 0.5);
  float coreDistance = spriteDistance * vSpriteRadiusPt / vCoreRadiusPt;
  float squaredDistance = coreDistance * coreDistance;
  float core = min(mix(1.3, 2.6, vHaloStrength) * exp(-mix(1.1, 2.0, vHaloStrength) * squaredDistance), 1.0);
  float edgeFade = max(1.0 - spriteDistance * spriteDistance, 0.0);
  float halo = vHaloStrength * 0.74 * edgeFade * edgeFade / (1.0 + 0.42 * squaredDistance);
  vec3 coreColor = mix(vColor, vec3(1.0), 0.35 * core);
  gl_FragColor = vec4(convertOutputColor(coreColor * core + vColor * halo) * vOpacity, 0.0);
}
`;
