import { PlaneGeometry } from 'three';
import milkyWayImage from '../../../assets/textures/milky-way.jpg';
import { interpolateTable } from '../../astronomy/interpolation';
import { loadTexture } from '../loadTexture';
import { createSkyMesh } from '../meshes/skyMesh';
import { RENDER_ORDER } from '../renderOrder';
import { OUTPUT_COLOR_GLSL } from '../shaders/outputColor';
import { PROJECTION_GLSL } from '../shaders/projection';
import { createUniforms } from '../uniforms';

// [field of view in degrees, brightness]. A texel spans 0.18°, which magnification would show.
const ZOOM_FADE = [
  [6, 0],
  [16, 0.4],
  [50, 1],
];

// The panorama is equirectangular in J2000, with right ascension = 90° − 360° × u.
const vertexShader = /* glsl */ `
${PROJECTION_GLSL}
uniform float brightness;
uniform float extinctionStrength;
varying vec2 vUv;
varying float vBrightness;

void main() {
  float ra = radians(90.0 - 360.0 * fract(uv.x));
  float dec = radians(180.0 * uv.y - 90.0);
  vec3 catalogPosition = vec3(cos(dec) * vec2(cos(ra), sin(ra)), sin(dec));
  vec3 direction = computeApparentDirection(catalogPosition, vec3(0.0));
  vUv = uv;
  vBrightness = brightness * mix(1.0, smoothstep(-0.06, 0.24, direction.z), extinctionStrength);
  gl_Position = projectDirection(direction);
}
`;

// The photograph is graded toward the eye's impression: less saturated, on a black background.
const fragmentShader = /* glsl */ `
${OUTPUT_COLOR_GLSL}
uniform sampler2D panorama;
varying vec2 vUv;
varying float vBrightness;

void main() {
  vec3 photograph = texture2D(panorama, vUv).rgb;
  float luma = dot(photograph, vec3(0.3, 0.45, 0.25));
  vec3 color = mix(vec3(luma), photograph, 0.55) * vec3(1.1, 0.94, 0.98);
  float gain = 1.5 * luma / ((luma + 0.075) * (1.0 + 0.6 * luma));
  gl_FragColor = vec4(convertOutputColor(color * gain * vBrightness), 0.0);
}
`;

export function createMilkyWayLayer({ uniforms, requestFrame }) {
  const panorama = loadTexture(milkyWayImage, requestFrame, { hasMipmaps: false });
  const ownUniforms = createUniforms({ panorama, brightness: 0 });
  const object = createSkyMesh({
    geometry: new PlaneGeometry(1, 1, 72, 36),
    uniforms: { ...uniforms, ...ownUniforms },
    vertexShader,
    fragmentShader,
    renderOrder: RENDER_ORDER.milkyWay,
  });

  function update({ inputs, sky, view }) {
    const brightness = sky.lighting.faintLightVisibility * interpolateTable(ZOOM_FADE, view.fovDeg);
    ownUniforms.brightness.value = brightness;
    object.visible = inputs.layers.milkyWay && brightness > 0;
  }

  return { object, update, dispose: () => panorama.dispose() };
}
