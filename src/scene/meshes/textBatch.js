import atlas from '../labels/generated/glyphAtlas.json';
import { GLYPH_ATTRIBUTE_SIZES } from '../labels/textRuns';
import { RENDER_ORDER } from '../renderOrder';
import { OUTPUT_COLOR_GLSL } from '../shaders/outputColor';
import { PROJECTION_GLSL } from '../shaders/projection';
import { createQuadBatch } from './skyMesh';

const LABEL_CAPACITY = 96;

const VARYINGS_GLSL = /* glsl */ `
varying vec2 vUv;
varying vec4 vColor;
varying float vFieldRangePx;
varying float vIsShadow;
`;

const vertexShader = /* glsl */ `
${PROJECTION_GLSL}
${VARYINGS_GLSL}
// x and y in layout points, and opacity.
uniform vec3 labelPlacements[${LABEL_CAPACITY}];
attribute float isShadow;
attribute float labelIndex;
attribute vec4 glyphRect;
attribute vec4 atlasRect;
attribute vec3 glyphColor;
attribute float pointsPerTexel;

void main() {
  vec3 placement = labelPlacements[int(labelIndex + 0.5)];
  vec2 corner = 0.5 + 0.5 * position.xy;
  vUv = atlasRect.xy + atlasRect.zw * corner;
  vIsShadow = isShadow;
  vColor = vec4(glyphColor, placement.z);
  vFieldRangePx = float(${2 * atlas.spreadPx}) * pointsPerTexel * pixelRatio;
  gl_Position = convertLayoutToClip(placement.xy + glyphRect.xy + glyphRect.zw * corner);
}
`;

const fragmentShader = /* glsl */ `
${OUTPUT_COLOR_GLSL}
${VARYINGS_GLSL}
uniform sampler2D glyphTexture;

void main() {
  float field = texture2D(glyphTexture, vUv).r;
  float coverage = clamp(0.5 + (field - 0.5) * vFieldRangePx, 0.0, 1.0);
  // In red mode a daytime sky is as bright as the text, so the shadow becomes a solid outline.
  float shadow = mix(0.44 * smoothstep(0.0, 0.6, field), smoothstep(0.0, 0.2, field), redMode);
  // Red has a fifth of the luminance of white, so red text needs nearly its full intensity.
  vec3 color = convertOutputColor(mix(vColor.rgb, vec3(1.0), 0.8 * redMode));
  gl_FragColor = mix(vec4(color, 1.0) * coverage, vec4(0.0, 0.0, 0.0, shadow), vIsShadow) * vColor.a;
}
`;

/**
 * Creates one draw call of labels. `drawLabels` takes { run, x, y, opacity }, with the run from
 * getTextRun. Moving a label changes a uniform; glyphs are uploaded only when the runs change.
 */
export function createTextBatch(uniforms) {
  const placements = new Float32Array(LABEL_CAPACITY * 3);
  const { object, setInstances } = createQuadBatch({
    attributeSizes: { isShadow: 1, ...GLYPH_ATTRIBUTE_SIZES },
    uniforms: { ...uniforms, labelPlacements: { value: placements } },
    vertexShader,
    fragmentShader,
    renderOrder: RENDER_ORDER.labels,
  });
  let uploadedRuns = [];

  function uploadRuns(runs) {
    const values = [];
    // All shadows come first, so that none covers the neighbouring glyph.
    for (const isShadow of [1, 0]) {
      runs.forEach((run, labelIndex) => {
        for (const glyph of run.glyphs) values.push(isShadow, labelIndex, ...glyph);
      });
    }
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
  }

  return { object, drawLabels };
}
