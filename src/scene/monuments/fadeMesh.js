import { createSkyMesh } from '../meshes/skyMesh';
import { RENDER_ORDER } from '../renderOrder';
import { createUniforms } from '../uniforms';

const VERTEX_SHADER = /* glsl */ `
void main() {
  gl_Position = vec4(position.xy, 0.0, 1.0);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
uniform float fadeOpacity;

void main() {
  gl_FragColor = vec4(0.0, 0.0, 0.0, fadeOpacity);
}
`;

/** Creates a black quad over the whole view. It takes no draw call at an opacity of 0. */
export function createFadeMesh() {
  const uniforms = createUniforms({ fadeOpacity: 0 });
  const object = createSkyMesh({
    uniforms,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    renderOrder: RENDER_ORDER.fade,
  });
  object.name = 'fade';

  function setOpacity(opacity) {
    uniforms.fadeOpacity.value = opacity;
    object.visible = opacity > 0;
  }

  return { object, setOpacity };
}
