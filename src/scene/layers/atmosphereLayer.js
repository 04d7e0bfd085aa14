import { addScaledVector, scaleVector } from '../../astronomy';
import { createSkyMesh } from '../meshes/skyMesh';
import { RENDER_ORDER } from '../renderOrder';
import { DITHER_GLSL } from '../shaders/noise';
import { OUTPUT_COLOR_GLSL } from '../shaders/outputColor';
import { SKY_COLOR_GLSL } from '../shaders/skyColor';
import { createUniforms, setUniforms } from '../uniforms';

const vertexShader = /* glsl */ `
uniform vec3 centerRay;
uniform vec3 rightEdgeOffset;
uniform vec3 topEdgeOffset;
varying vec3 vRay;

void main() {
  vRay = centerRay + rightEdgeOffset * position.x + topEdgeOffset * position.y;
  gl_Position = vec4(position.xy, 0.0, 1.0);
}
`;

const fragmentShader = /* glsl */ `
${OUTPUT_COLOR_GLSL}
${SKY_COLOR_GLSL}
${DITHER_GLSL}
varying vec3 vRay;

void main() {
  gl_FragColor = vec4(convertOutputColor(computeSkyColor(normalize(vRay)) + computeDither()), 1.0);
}
`;

export function createAtmosphereLayer({ uniforms }) {
  const rayUniforms = createUniforms({
    centerRay: null,
    rightEdgeOffset: null,
    topEdgeOffset: null,
  });
  const object = createSkyMesh({
    uniforms: { ...uniforms, ...rayUniforms },
    vertexShader,
    fragmentShader,
    renderOrder: RENDER_ORDER.atmosphere,
  });

  function update({ view }) {
    setUniforms(rayUniforms, {
      centerRay: addScaledVector(view.forward, view.up, view.shiftPt / view.focalLengthPt),
      rightEdgeOffset: scaleVector(view.right, view.width / 2 / view.focalLengthPt),
      topEdgeOffset: scaleVector(view.up, view.height / 2 / view.focalLengthPt),
    });
  }

  return { object, update };
}
