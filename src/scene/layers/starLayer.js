import { Points } from 'three';
import { getStarRgb } from '../../content/starColor';
import { createGeometry, createSkyMesh } from '../meshes/skyMesh';
import { RENDER_ORDER } from '../renderOrder';
import { POINT_SOURCE_FRAGMENT_SHADER, POINT_SOURCE_VERTEX_GLSL } from '../shaders/pointSource';
import { getCatalogStarField } from '../starField';

const vertexShader = /* glsl */ `
${POINT_SOURCE_VERTEX_GLSL}
uniform float magnitudeLimit;
attribute vec3 velocityPerYear;
attribute vec3 starRgb;
attribute float magnitude;

void main() {
  vec3 direction = computeApparentDirection(position, velocityPerYear);
  emitPointSource(direction, magnitude, starRgb / 255.0, step(magnitude, magnitudeLimit));
}
`;

// Kept across mounts: the GL context is recreated whenever a screen with a sky gains focus.
let starAttributes = null;

function buildStarAttributes() {
  const { records, positions, velocities } = getCatalogStarField();
  const colors = new Float32Array(records.length * 3);
  const magnitudes = new Float32Array(records.length);
  const rgbByColorIndex = new Map();
  records.forEach(({ bv, mag }, index) => {
    if (!rgbByColorIndex.has(bv)) rgbByColorIndex.set(bv, getStarRgb(bv));
    colors.set(rgbByColorIndex.get(bv), index * 3);
    magnitudes[index] = mag;
  });
  return {
    position: [positions, 3],
    velocityPerYear: [velocities, 3],
    starRgb: [colors, 3],
    magnitude: [magnitudes, 1],
  };
}

export function createStarLayer({ uniforms }) {
  starAttributes ??= buildStarAttributes();
  const magnitudeLimit = { value: 0 };
  const object = createSkyMesh({
    ObjectClass: Points,
    geometry: createGeometry(starAttributes),
    uniforms: { ...uniforms, magnitudeLimit },
    vertexShader,
    fragmentShader: POINT_SOURCE_FRAGMENT_SHADER,
    renderOrder: RENDER_ORDER.stars,
  });

  function update({ inputs }) {
    magnitudeLimit.value = inputs.magLimit;
  }

  return { object, update };
}
