import { applyRefraction, computeDotProduct, computeLevelAxes } from '../../astronomy';
import { computeRamp } from '../../astronomy/interpolation';
import { computeDiscRadiusPt } from '../appearance';
import { isPointInView, projectDirection } from '../camera/projection';
import { PROJECTION_GLSL } from '../shaders/projection';
import { createUniforms, setUniforms } from '../uniforms';
import { createSkyMesh } from './skyMesh';

const vertexShader = /* glsl */ `
${PROJECTION_GLSL}
uniform vec3 discDirection;
uniform vec3 discUpAxis;
uniform vec2 discRadiiPt;
uniform float quadRadius;
varying vec2 vDiscPoint;

void main() {
  vDiscPoint = position.xy * quadRadius;
  gl_Position = projectBillboard(discDirection, discUpAxis, vDiscPoint * discRadiiPt);
}
`;

/** Converts an ENU vector to a disc's frame: x right, y up and z toward the observer. */
export function convertToDiscFrame({ right, up, forward }, vector) {
  return [
    computeDotProduct(vector, right),
    computeDotProduct(vector, up),
    -computeDotProduct(vector, forward),
  ];
}

/**
 * Creates the quad of the Sun or the Moon, `quadRadius` disc radii in half-width. The fragment
 * shader receives `vDiscPoint` in disc radii. `placeDisc(frame)` returns the disc's ENU axes
 * before refraction, to which airless directions can be converted.
 */
export function createDiscMesh({ bodyName, quadRadius, uniforms, ...meshOptions }) {
  const discUniforms = createUniforms({
    discDirection: null,
    discUpAxis: null,
    discRadiiPt: null,
    horizonReddening: 0,
    quadRadius,
  });
  const object = createSkyMesh({
    uniforms: { ...uniforms, ...discUniforms },
    vertexShader,
    ...meshOptions,
  });

  function placeDisc(frame) {
    const { azimuthDeg, altitudeDeg, angularRadiusDeg } = frame.sky.bodies[bodyName];
    // Each limb is refracted separately, which flattens the disc near the horizon.
    const upperLimbDeg = applyRefraction(altitudeDeg + angularRadiusDeg);
    const lowerLimbDeg = applyRefraction(altitudeDeg - angularRadiusDeg);
    const axes = computeLevelAxes(azimuthDeg, (upperLimbDeg + lowerLimbDeg) / 2);
    const radiusPt = computeDiscRadiusPt(frame, bodyName);
    setUniforms(discUniforms, {
      discDirection: axes.forward,
      discUpAxis: axes.up,
      discRadiiPt: [radiusPt, (radiusPt * (upperLimbDeg - lowerLimbDeg)) / (2 * angularRadiusDeg)],
      horizonReddening: computeRamp(Math.abs(altitudeDeg), 9, 0) ** 2,
    });
    object.visible = isPointInView(
      frame.view,
      projectDirection(frame.view, axes.forward),
      radiusPt * quadRadius,
    );
    return computeLevelAxes(azimuthDeg, altitudeDeg);
  }

  return { object, placeDisc };
}
