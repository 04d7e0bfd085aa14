import { DEG_TO_RAD, scaleVector } from '../../astronomy';
import { computeRamp } from '../../astronomy/interpolation';
import { computeGlareStrength } from '../appearance';
import { convertToDiscFrame, createDiscMesh } from '../meshes/discMesh';
import { RENDER_ORDER } from '../renderOrder';
import { VALUE_NOISE_GLSL } from '../shaders/noise';
import { OUTPUT_COLOR_GLSL } from '../shaders/outputColor';
import { createUniforms, setUniforms } from '../uniforms';

const NO_OCCLUDER = [100, 100, 0];

const fragmentShader = /* glsl */ `
${OUTPUT_COLOR_GLSL}
${VALUE_NOISE_GLSL}
uniform float quadRadius;
uniform float horizonReddening;
uniform float glareStrength;
uniform float coronaStrength;
// The centre and the radius of the Moon, in solar radii.
uniform vec3 occluder;
varying vec2 vDiscPoint;

vec3 computeCorona(float radius) {
  vec2 bearing = vDiscPoint / max(radius, 1e-4);
  float height = max(radius - 1.0, 0.0);
  float streamerLength = 0.25 + computeValueNoise(bearing * 1.9 + 7.0) + 0.5 * bearing.x * bearing.x;
  float rays = 0.4 + 0.3 * computeFractalNoise(bearing * 9.0 + 20.0);
  return vec3(0.88, 0.92, 1.0) * (0.7 * exp(-7.0 * height) + rays * exp(-1.5 * height / streamerLength));
}

void main() {
  float radius = length(vDiscPoint);
  float pixelSize = length(dFdx(vDiscPoint));
  float uncovered = clamp((distance(vDiscPoint, occluder.xy) - occluder.z) / pixelSize + 0.5, 0.0, 1.0);
  float disc = min(clamp((1.0 - radius) / pixelSize + 0.5, 0.0, 1.0), uncovered);
  float limbCosine = sqrt(max(1.0 - radius * radius, 0.0));
  vec3 limbColor = mix(vec3(1.0, 0.97, 0.86), vec3(1.0, 0.98, 0.84), horizonReddening);
  vec3 centerColor = mix(vec3(1.0), vec3(1.0, 1.0, 0.95), horizonReddening);

  float edgeFade = 1.0 - smoothstep(0.0, quadRadius, radius);
  float glareFalloff = 0.45 + 0.6 * computeValueNoise(5.0 * vDiscPoint / max(radius, 1e-4) + 9.0);
  float glare = glareStrength * edgeFade * edgeFade / (1.0 + glareFalloff * max(radius - 1.0, 0.0));
  glare *= 1.0 - 0.6 * redMode;
  vec3 glareColor = mix(vec3(1.0, 0.98, 0.9), vec3(1.0, 0.88, 0.56), horizonReddening);
  vec4 color = vec4(mix(glareColor, limbColor, 0.8 * sqrt(glare)), 1.0) * glare;
  if (coronaStrength > 0.0) {
    color += coronaStrength * vec4(computeCorona(radius) * edgeFade * uncovered, 0.8 * (1.0 - uncovered));
  }
  color = mix(color, vec4(mix(limbColor, centerColor, limbCosine), 1.0), disc);
  gl_FragColor = vec4(convertOutputColor(color.rgb), color.a);
}
`;

/** Draws the Sun and, in an eclipse, the Moon's silhouette and the corona. */
export function createSunLayer({ uniforms }) {
  const ownUniforms = createUniforms({
    glareStrength: 0,
    coronaStrength: 0,
    occluder: NO_OCCLUDER,
  });
  const { object, placeDisc } = createDiscMesh({
    bodyName: 'sun',
    quadRadius: 8,
    uniforms: { ...uniforms, ...ownUniforms },
    fragmentShader,
    renderOrder: RENDER_ORDER.sun,
  });

  function update(frame) {
    const axes = placeDisc(frame);
    if (!object.visible) return;
    const { bodies, solarObscuration } = frame.sky;
    const { sun, moon } = bodies;
    const [moonX, moonY] = convertToDiscFrame(axes, moon.direction);
    const occluderRad = [moonX, moonY, moon.angularRadiusDeg * DEG_TO_RAD];
    const sunRadiusRad = sun.angularRadiusDeg * DEG_TO_RAD;
    setUniforms(ownUniforms, {
      glareStrength: computeGlareStrength(frame),
      coronaStrength: computeRamp(solarObscuration, 0.99, 1),
      occluder: solarObscuration > 0 ? scaleVector(occluderRad, 1 / sunRadiusRad) : NO_OCCLUDER,
    });
  }

  return { object, update };
}
