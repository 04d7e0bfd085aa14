import { DEG_TO_RAD, clampValue, convertEquatorialToVector } from '../../astronomy';
import { parseHexColor } from '../../utils/hexColor';
import { listVisibleDeepSkyObjects } from '../appearance';
import { createQuadBatch } from '../meshes/skyMesh';
import { RENDER_ORDER } from '../renderOrder';
import { VALUE_NOISE_GLSL } from '../shaders/noise';
import { OUTPUT_COLOR_GLSL } from '../shaders/outputColor';
import { PROJECTION_GLSL } from '../shaders/projection';

// An impression of each type at its catalogue size, not an image of the object.
const APPEARANCE_BY_TYPE = {
  galaxy: { color: '#c3c8f0', coreStrength: 0.9, glowStrength: 0.5, mottling: 0.45 },
  globularCluster: { color: '#f2e6d0', coreStrength: 0.7, glowStrength: 0.55, mottling: 0.1 },
  openCluster: { color: '#8fb0ff', coreStrength: 0, glowStrength: 0.26, mottling: 0.6 },
  nebula: { color: '#f590bd', coreStrength: 0.45, glowStrength: 0.6, mottling: 1 },
  supernovaRemnant: { color: '#a5e0dc', coreStrength: 0.2, glowStrength: 0.8, mottling: 0.9 },
};
const FULL_BRIGHTNESS_SIZE_ARCMIN = 100;

const VARYINGS_GLSL = /* glsl */ `
varying vec2 vOffset;
varying vec2 vNoisePoint;
varying vec3 vColor;
varying vec3 vProfile;
`;

const vertexShader = /* glsl */ `
${PROJECTION_GLSL}
${VARYINGS_GLSL}
attribute vec3 center;
attribute vec2 semiAxesRad;
attribute float positionAngleRad;
attribute vec3 glowColor;
attribute vec3 profile;

void main() {
  vec3 east = normalize(vec3(-center.y, center.x, 0.0));
  vec3 majorAxis = cross(center, east) * cos(positionAngleRad) + east * sin(positionAngleRad);
  vec2 offsetRad = 1.3 * position.xy * semiAxesRad;
  vec3 corner = center + majorAxis * offsetRad.x + cross(center, majorAxis) * offsetRad.y;
  vOffset = position.xy;
  vNoisePoint = 2.6 * position.xy + 20.0 * center.xy;
  vColor = glowColor;
  vProfile = profile;
  gl_Position = projectDirection(computeApparentDirection(corner, vec3(0.0)));
}
`;

const fragmentShader = /* glsl */ `
${OUTPUT_COLOR_GLSL}
${VALUE_NOISE_GLSL}
${VARYINGS_GLSL}
uniform float brightness;

void main() {
  float radius = length(vOffset);
  float envelope = 1.0 - smoothstep(0.0, 1.0, radius);
  float mottle = 2.0 * smoothstep(0.2, 0.8, computeFractalNoise(vNoisePoint));
  vec3 core = vec3(1.0, 0.92, 0.8) * vProfile.x * exp(-9.0 * radius);
  vec3 glow = vColor * vProfile.y * mix(1.0, mottle, vProfile.z) * exp(-1.2 * radius);
  gl_FragColor = vec4(convertOutputColor((core + glow) * envelope * brightness), 0.0);
}
`;

function packInstance(record) {
  const { majorAxisArcmin, minorAxisArcmin, positionAngleDeg } = record;
  const { color, coreStrength, glowStrength, mottling } = APPEARANCE_BY_TYPE[record.type];
  const surfaceBrightness = clampValue(
    (FULL_BRIGHTNESS_SIZE_ARCMIN / minorAxisArcmin) ** 2,
    0.2,
    1,
  );
  const anglesDeg = [majorAxisArcmin / 120, minorAxisArcmin / 120, positionAngleDeg];
  return [
    ...convertEquatorialToVector(record.raJ2000, record.decJ2000),
    ...anglesDeg.map((angleDeg) => angleDeg * DEG_TO_RAD),
    ...parseHexColor(color),
    coreStrength * surfaceBrightness,
    glowStrength * surfaceBrightness,
    mottling,
  ];
}

export function createDeepSkyLayer({ uniforms }) {
  const brightness = { value: 0 };
  const { object, setInstances } = createQuadBatch({
    attributeSizes: { center: 3, semiAxesRad: 2, positionAngleRad: 1, glowColor: 3, profile: 3 },
    uniforms: { ...uniforms, brightness },
    vertexShader,
    fragmentShader,
    renderOrder: RENDER_ORDER.deepSky,
  });
  let instanceCount = 0;

  function update(frame) {
    const records = listVisibleDeepSkyObjects(frame);
    if (records.length !== instanceCount) setInstances(records.flatMap(packInstance));
    instanceCount = records.length;
    brightness.value = frame.sky.lighting.faintLightVisibility;
  }

  return { object, update };
}
