import { RENDER_ORDER } from '../renderOrder';
import { OUTPUT_COLOR_GLSL } from '../shaders/outputColor';
import { PROJECTION_GLSL } from '../shaders/projection';
import { createQuadBatch } from './skyMesh';

// Lines are antialiased quads: GL line width depends on the driver, and Android has no MSAA.
const vertexShader = /* glsl */ `
${PROJECTION_GLSL}
uniform float widthPt;
uniform float endGapPt;
attribute vec3 startPosition;
attribute vec3 startVelocity;
attribute vec3 endPosition;
attribute vec3 endVelocity;
varying float vOffsetPx;
varying float vHalfWidthPx;

void main() {
  vec4 startClip = projectDirection(computeApparentDirection(startPosition, startVelocity));
  vec4 endClip = projectDirection(computeApparentDirection(endPosition, endVelocity));
  vec2 startPt = convertClipToPoints(startClip);
  vec2 endPt = convertClipToPoints(endClip);
  float lengthPt = distance(startPt, endPt);
  vec2 tangent = (endPt - startPt) / lengthPt;

  vHalfWidthPx = 0.5 * widthPt * pixelRatio;
  vOffsetPx = position.y * (vHalfWidthPx + 1.0);
  vec2 vertexPt = (position.x < 0.0 ? startPt : endPt) - tangent * position.x * endGapPt;
  vertexPt += vec2(-tangent.y, tangent.x) * vOffsetPx / pixelRatio;
  bool isVisible = min(startClip.w, endClip.w) > MINIMUM_CLIP_W && lengthPt > 2.0 * endGapPt;
  gl_Position = isVisible ? convertPointsToClip(vertexPt) : CULLED_POSITION;
}
`;

const fragmentShader = /* glsl */ `
${OUTPUT_COLOR_GLSL}
uniform vec3 lineColor;
uniform float lineOpacity;
varying float vOffsetPx;
varying float vHalfWidthPx;

void main() {
  float coverage = clamp(vHalfWidthPx + 0.5 - abs(vOffsetPx), 0.0, 1.0);
  gl_FragColor = vec4(convertOutputColor(lineColor), 1.0) * coverage * lineOpacity;
}
`;

/** Converts [start, end] pairs of { position, velocityPerYear } to the values of a line batch. */
export function packSegments(segments) {
  const values = new Float32Array(segments.length * 12);
  segments.flat().forEach(({ position, velocityPerYear }, index) => {
    values.set(position, index * 6);
    if (velocityPerYear) values.set(velocityPerYear, index * 6 + 3);
  });
  return values;
}

/**
 * Creates one draw call of line segments. `setSegments` takes the result of packSegments, in the
 * frame that `uniforms.skyMatrix` rotates to ENU.
 */
export function createLineBatch({ uniforms, color, widthPt, endGapPt = 0 }) {
  const lineOpacity = { value: 0 };
  let hasSegments = false;
  const { object, setInstances } = createQuadBatch({
    attributeSizes: { startPosition: 3, startVelocity: 3, endPosition: 3, endVelocity: 3 },
    uniforms: {
      ...uniforms,
      lineOpacity,
      lineColor: { value: color },
      widthPt: { value: widthPt },
      endGapPt: { value: endGapPt },
    },
    vertexShader,
    fragmentShader,
    renderOrder: RENDER_ORDER.lines,
  });

  return {
    object,
    setSegments(values) {
      hasSegments = values.length > 0;
      setInstances(values);
    },
    setOpacity(opacity) {
      lineOpacity.value = opacity;
      object.visible = hasSegments && opacity > 0;
    },
  };
}
