import { createGeometry, createSkyMesh } from '../meshes/skyMesh';
import { RENDER_ORDER } from '../renderOrder';
import { DITHER_GLSL, VALUE_NOISE_GLSL } from '../shaders/noise';
import { OUTPUT_COLOR_GLSL } from '../shaders/outputColor';
import { PROJECTION_GLSL } from '../shaders/projection';
import { SKY_COLOR_GLSL } from '../shaders/skyColor';

const COLUMN_COUNT = 720;

// The view from a hilltop, far to near. The first ridge is the level horizon, for which rise and
// set times are computed, and no other reaches it.
const RIDGES = [
  { topDeg: 0, reliefDeg: 0, haze: 0.62 },
  { topDeg: 0, reliefDeg: 1.5, haze: 0.5 },
  { topDeg: -0.3, reliefDeg: 3.4, haze: 0.37 },
  { topDeg: -1.2, reliefDeg: 6.5, haze: 0.24 },
  { topDeg: -3.5, reliefDeg: 11, haze: 0.13 },
  { topDeg: -9, reliefDeg: 16, haze: 0.04 },
];

const VARYINGS_GLSL = /* glsl */ `
varying float vDepthDeg;
varying float vMistDepthDeg;
varying float vHaze;
varying vec3 vHazeColor;
varying vec3 vCanopy;
`;

// position is (azimuth in radians, 0 at the crest or 1 at the foot, altitude of the foot).
const vertexShader = /* glsl */ `
${PROJECTION_GLSL}
${OUTPUT_COLOR_GLSL}
${SKY_COLOR_GLSL}
${VALUE_NOISE_GLSL}
${VARYINGS_GLSL}
uniform vec3 ambientColor;
attribute vec3 ridge;
const float ANTIALIAS_MARGIN_DEG = 0.3;

void main() {
  vec2 bearing = vec2(sin(position.x), cos(position.x));
  float reliefDeg = ridge.y;
  vec2 noisePoint = bearing * 12.0 / sqrt(1.0 + reliefDeg) + 11.0 + 3.0 * reliefDeg;
  float crestDeg = ridge.x - reliefDeg * computeFractalNoise(noisePoint);
  float altitudeDeg = mix(crestDeg + ANTIALIAS_MARGIN_DEG, position.z, position.y);
  vDepthDeg = crestDeg - altitudeDeg;
  vMistDepthDeg = 0.8 + 0.7 * reliefDeg;
  vHaze = ridge.z;
  // The noise coordinates and the height of the treetops, which grow with nearness.
  vCanopy = vec3(bearing * 620.0 / sqrt(1.0 + reliefDeg), 0.075 * sqrt(reliefDeg));
  vec3 horizonColor = computeSkyColor(normalize(vec3(bearing, 0.2 - 0.27 * vHaze)));
  float daylight = smoothstep(0.55, 0.9, ambientColor.g);
  vec3 nearTint = mix(vec3(0.62, 0.58, 1.0), vec3(0.62, 0.78, 1.0), daylight);
  vec3 distantTint = mix(vec3(1.12, 0.92, 1.05), vec3(0.92, 1.04, 1.22), daylight);
  vHazeColor = horizonColor * mix(nearTint, distantTint, vHaze / 0.62);
  float altitudeRad = radians(altitudeDeg);
  gl_Position = projectDirection(vec3(bearing * cos(altitudeRad), sin(altitudeRad)));
}
`;

const fragmentShader = /* glsl */ `
${OUTPUT_COLOR_GLSL}
${DITHER_GLSL}
${VALUE_NOISE_GLSL}
${VARYINGS_GLSL}
uniform vec3 ambientColor;
const vec3 GROUND_ALBEDO = vec3(0.1, 0.21, 0.11);

void main() {
  float depthDeg = vDepthDeg;
  if (depthDeg < 2.0 * vCanopy.z) depthDeg -= vCanopy.z * computeFractalNoise(vCanopy.xy);
  float coverage = clamp(depthDeg / max(fwidth(vDepthDeg), 1e-6) + 0.5, 0.0, 1.0);
  float mist = vHaze * (1.0 + 0.3 * smoothstep(0.0, vMistDepthDeg, vDepthDeg));
  vec3 color = mix(GROUND_ALBEDO * ambientColor * ambientColor, vHazeColor, mist);
  gl_FragColor = vec4(convertOutputColor(color + computeDither()), 1.0) * coverage;
}
`;

// Kept across mounts of the scene.
let ridgeVertices = null;

function buildRidgeVertices() {
  const positions = [];
  const ridges = [];
  const indices = [];
  RIDGES.forEach(({ topDeg, reliefDeg, haze }, ridgeIndex) => {
    const nextRidge = RIDGES[ridgeIndex + 1];
    const footDeg = nextRidge ? nextRidge.topDeg - nextRidge.reliefDeg : -90;
    for (let column = 0; column < COLUMN_COUNT; column += 1) {
      const azimuthRad = (2 * Math.PI * column) / COLUMN_COUNT;
      const crest = 2 * (ridgeIndex * COLUMN_COUNT + column);
      const nextCrest = 2 * (ridgeIndex * COLUMN_COUNT + ((column + 1) % COLUMN_COUNT));
      positions.push(azimuthRad, 0, footDeg, azimuthRad, 1, footDeg);
      ridges.push(topDeg, reliefDeg, haze, topDeg, reliefDeg, haze);
      indices.push(crest, crest + 1, nextCrest, nextCrest, crest + 1, nextCrest + 1);
    }
  });
  const attributes = {
    position: [new Float32Array(positions), 3],
    ridge: [new Float32Array(ridges), 3],
  };
  return { attributes, indices };
}

/** Draws the ground of a place that is not a site. A site has its own terrain and skyline. */
export function createGroundLayer({ uniforms }) {
  ridgeVertices ??= buildRidgeVertices();
  const ambientColor = { value: null };
  const object = createSkyMesh({
    geometry: createGeometry(ridgeVertices.attributes).setIndex(ridgeVertices.indices),
    uniforms: { ...uniforms, ambientColor },
    vertexShader,
    fragmentShader,
    renderOrder: RENDER_ORDER.ground,
  });

  function update({ inputs, sky }) {
    object.visible = inputs.layers.ground && inputs.place.source !== 'site';
    ambientColor.value = sky.lighting.colors.ambient;
  }

  return { object, update };
}
