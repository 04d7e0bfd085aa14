import { RENDER_ORDER } from '../renderOrder';
import { OUTPUT_COLOR_GLSL } from '../shaders/outputColor';
import { PROJECTION_GLSL } from '../shaders/projection';
import { createQuadBatch } from './skyMesh';

export const SHAPE_TYPES = { chip: 0, dashedLine: 1, ring: 2, segmentedRing: 3, crosshair: 4 };

const VARYINGS_GLSL = /* glsl */ `
varying vec2 vOffsetPt;
varying vec2 vHalfSizePt;
varying vec4 vColor;
varying float vType;
`;

const vertexShader = /* glsl */ `
${PROJECTION_GLSL}
${VARYINGS_GLSL}
attribute vec2 centerPt;
attribute vec2 sizePt;
attribute vec4 shapeColor;
attribute float shapeType;

void main() {
  vHalfSizePt = 0.5 * sizePt;
  vOffsetPt = position.xy * (vHalfSizePt + 2.0);
  vColor = shapeColor;
  vType = shapeType;
  gl_Position = convertLayoutToClip(centerPt + vOffsetPt);
}
`;

const fragmentShader = /* glsl */ `
${OUTPUT_COLOR_GLSL}
${VARYINGS_GLSL}
uniform float pixelRatio;
const float CHIP_RADIUS_PT = 10.0;

float computeCoverage(float signedDistancePt) {
  return clamp(0.5 - signedDistancePt * pixelRatio, 0.0, 1.0);
}

vec4 shadeChip() {
  float edgeDistance = length(max(abs(vOffsetPt) - vHalfSizePt + CHIP_RADIUS_PT, 0.0)) - CHIP_RADIUS_PT;
  vec3 color = mix(vec3(0.04, 0.04, 0.07), vColor.rgb, mix(0.6, 0.1, computeCoverage(edgeDistance + 1.0)));
  return vec4(convertOutputColor(color), 1.0) * 0.86 * computeCoverage(edgeDistance);
}

float computeStrokeDistance(int type) {
  vec2 offset = abs(vOffsetPt);
  float axisDistance = min(offset.x, offset.y);
  float ringDistance = abs(length(offset) - vHalfSizePt.x);
  if (type == ${SHAPE_TYPES.ring}) return ringDistance - 0.55;
  if (type == ${SHAPE_TYPES.segmentedRing}) return max(ringDistance - 0.8, 2.6 - axisDistance);
  if (type == ${SHAPE_TYPES.dashedLine}) {
    float dashDistance = abs(mod(vHalfSizePt.y - vOffsetPt.y + 1.0, 6.0) - 3.0) - 1.7;
    return max(max(offset.x - 0.6, dashDistance), offset.y - vHalfSizePt.y);
  }
  float armDistance = abs(length(offset) - 0.65 * vHalfSizePt.x) - 0.35 * vHalfSizePt.x;
  return max(axisDistance - 0.6, armDistance);
}

// The dark outline separates a stroke from a sky of the same luminance, as amber is at sunrise.
vec4 shadeStroke(float signedDistancePt) {
  vec4 outline = vec4(0.0, 0.0, 0.0, mix(0.36, 0.7, redMode) * computeCoverage(signedDistancePt - 0.8));
  vec3 color = convertOutputColor(mix(vColor.rgb, vec3(1.0), 0.8 * redMode));
  return mix(outline, vec4(color, 1.0), computeCoverage(signedDistancePt));
}

void main() {
  int type = int(vType + 0.5);
  gl_FragColor = (type == ${SHAPE_TYPES.chip} ? shadeChip() : shadeStroke(computeStrokeDistance(type))) * vColor.a;
}
`;

/**
 * Creates one draw call of flat shapes over the scene. `drawShapes` takes
 * { type, x, y, width, height, color, opacity }, centred at (x, y) in layout points.
 */
export function createShapeBatch(uniforms) {
  const { object, setInstances } = createQuadBatch({
    attributeSizes: { centerPt: 2, sizePt: 2, shapeColor: 4, shapeType: 1 },
    uniforms,
    vertexShader,
    fragmentShader,
    renderOrder: RENDER_ORDER.overlayShapes,
  });

  function drawShapes(shapes) {
    const values = [];
    for (const { type, x, y, width, height, color, opacity = 1 } of shapes) {
      values.push(x, y, width, height, color[0], color[1], color[2], opacity, type);
    }
    setInstances(values);
  }

  return { object, drawShapes };
}
