import { applyRefraction, computeSeparationDeg, convertHorizontalToVector } from '../src/astronomy';
import { REFRACTION_GLSL } from '../src/scene/shaders/refraction';
import { expect, test } from './support/app';

/** Runs in the page: returns refractDirection of each direction, read back by transform feedback. */
function refractOnGpu({ glsl, directions }) {
  const gl = document.createElement('canvas').getContext('webgl2');
  const program = gl.createProgram();
  const main =
    'uniform vec3 source; out vec3 result; void main() { result = refractDirection(source); }';
  for (const [type, source] of [
    [gl.VERTEX_SHADER, glsl + main],
    [gl.FRAGMENT_SHADER, 'void main() {}'],
  ]) {
    const shader = gl.createShader(type);
    gl.shaderSource(shader, `#version 300 es\n${source}`);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.transformFeedbackVaryings(program, ['result'], gl.SEPARATE_ATTRIBS);
  gl.linkProgram(program);
  gl.useProgram(program);
  gl.enable(gl.RASTERIZER_DISCARD);
  const result = new Float32Array(3);
  gl.bindBufferBase(gl.TRANSFORM_FEEDBACK_BUFFER, 0, gl.createBuffer());
  gl.bufferData(gl.TRANSFORM_FEEDBACK_BUFFER, result, gl.STATIC_DRAW);
  return directions.map((direction) => {
    gl.uniform3fv(gl.getUniformLocation(program, 'source'), direction);
    gl.beginTransformFeedback(gl.POINTS);
    gl.drawArrays(gl.POINTS, 0, 1);
    gl.endTransformFeedback();
    gl.getBufferSubData(gl.TRANSFORM_FEEDBACK_BUFFER, 0, result);
    return Array.from(result);
  });
}

test('the shaders refract as the sky model does, to one arcsecond', async ({ page }) => {
  const altitudesDeg = [-90, -40, -5, -1, -0.57, 0, 0.5, 2, 10, 45, 89, 90];
  const directions = altitudesDeg.map((altitudeDeg) => convertHorizontalToVector(50, altitudeDeg));
  const results = await page.evaluate(refractOnGpu, { glsl: REFRACTION_GLSL, directions });
  altitudesDeg.forEach((altitudeDeg, index) => {
    const expected = convertHorizontalToVector(50, applyRefraction(altitudeDeg));
    expect(Math.hypot(...results[index])).toBeCloseTo(1);
    expect(3600 * computeSeparationDeg(results[index], expected), `${altitudeDeg}°`).toBeLessThan(
      1,
    );
  });
});
