import atlas from '../labels/generated/glyphAtlas.json';
import { GLYPH_ATTRIBUTE_SIZES } from '../labels/textRuns';
import { RENDER_ORDER } from '../renderOrder';
import { OUTPUT_COLOR_GLSL } from '../shaders/outputColor';
import { PROJECTION_GLSL } from '../shaders/projection';
import { createQuadBatch, createSkyMesh } from './skyMesh';
import { createStaticGroup } from './staticGroup';

const LABEL_CAPACITY = 96;

const VARYINGS_GLSL = /* glsl */ `
varying vec2 vUv;
varying vec4 vColor;
varying float vFieldRangePx;
`;

const vertexShader = /* glsl */ `
${PROJECTION_GLSL}
${VARYINGS_GLSL}
// x and y in layout points, and opacity.
uniform vec3 labelPlacements[${LABEL_CAPACITY}];
attribute float labelIndex;
attribute vec4 glyphRect;
attribute vec4 atlasRect;
attribute vec3 glyphColor;
attribute float pointsPerTexel;

void main() {
  vec3 placement = labelPlacements[int(labelIndex + 0.5)];
  vec2 corner = 0.5 + 0.5 * position.xy;
  vUv = atlasRect.xy + atlasRect.zw * corner;
  vColor = vec4(glyphColor, placement.z);
  vFieldRangePx = float(${2 * atlas.spreadPx}) * pointsPerTexel * pixelRatio;
  gl_Position = convertLayoutToClip(placement.xy + glyphRect.xy + glyphRect.zw * corner);
}
`;

const shadowFragmentShader = /* glsl */ `
${OUTPUT_COLOR_GLSL}
${VARYINGS_GLSL}
uniform sampler2D glyphTexture;

void main() {
  float field = texture2D(glyphTexture, vUv).r;
  // In red mode a daytime sky is as bright as the text, so the shadow becomes a solid outline.
  float shadow = mix(0.34 * smoothstep(0.0, 0.6, field), smoothstep(0.0, 0.2, field), redMode);
  gl_FragColor = vec4(0.0, 0.0, 0.0, shadow * vColor.a);
}
`;

const fillFragmentShader = /* glsl */ `
${OUTPUT_COLOR_GLSL}
${VARYINGS_GLSL}
uniform sampler2D glyphTexture;

void main() {
  float field = texture2D(glyphTexture, vUv).r;
  float coverage = clamp(0.5 + (field - 0.5) * vFieldRangePx, 0.0, 1.0);
  // Red has a fifth of the luminance of white, so red text needs nearly its full intensity.
  vec3 color = convertOutputColor(mix(vColor.rgb, vec3(1.0), 0.8 * redMode));
  gl_FragColor = vec4(color, 1.0) * coverage * vColor.a;
}
`;

/**
 * Creates the meshes of all labels. `drawLabels` takes { run, x, y, opacity }, with the run from
 * getTextRun. Moving a label changes a uniform; glyphs are uploaded only when the runs change.
 * Shadows are a separate draw call, so that none covers the neighbouring glyph.
 */
export function createTextBatch(uniforms) {
  const placements = new Float32Array(LABEL_CAPACITY * 3);
  const meshOptions = {
    uniforms: { ...uniforms, labelPlacements: { value: placements } },
    vertexShader,
  };
  const { object: fills, setInstances } = createQuadBatch({
    ...meshOptions,
    attributeSizes: GLYPH_ATTRIBUTE_SIZES,
    fragmentShader: fillFragmentShader,
    renderOrder: RENDER_ORDER.labels,
  });
  const shadows = createSkyMesh({
    ...meshOptions,
    fragmentShader: shadowFragmentShader,
    renderOrder: RENDER_ORDER.labelShadows,
  });
  let uploadedRuns = [];

  function uploadRuns(runs) {
    const values = [];
    runs.forEach((run, labelIndex) => {
      for (const glyph of run.glyphs) values.push(labelIndex, ...glyph);
    });
    setInstances(values);
    uploadedRuns = runs;
  }

  function drawLabels(labels) {
    const runs = labels.slice(0, LABEL_CAPACITY).map((label, index) => {
      placements[index * 3] = label.x;
      placements[index * 3 + 1] = label.y;
      placements[index * 3 + 2] = label.opacity;
      return label.run;
    });
    if (
      runs.length !== uploadedRuns.length ||
      runs.some((run, index) => run !== uploadedRuns[index])
    ) {
      uploadRuns(runs);
    }
    shadows.geometry = fills.geometry;
    shadows.visible = fills.visible;
  }

  return { object: createStaticGroup(shadows, fills), drawLabels };
}
