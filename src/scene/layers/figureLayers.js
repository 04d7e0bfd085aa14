// Lines that join stars: the 88 constellations, the user's drawings and highlighted figures.
import { computeStarMotion } from '../../astronomy';
import { getConstellations } from '../../content/constellations';
import { getSkyObject } from '../../content/skyObjects';
import { getStar } from '../../content/stars';
import { computeFigureOpacity } from '../appearance';
import { ANNOTATION_COLORS } from '../colors';
import { memoizeLastCall } from '../memoizeLastCall';
import { createLineBatch, packSegments } from '../meshes/lineBatch';

const STAR_GAP_PT = 4;

function createFigureLines(uniforms, color, widthPt) {
  return createLineBatch({ uniforms, color, widthPt, endGapPt: STAR_GAP_PT });
}

function packFigures(figures) {
  const lines = figures.flatMap((figure) => figure?.lines ?? []);
  return packSegments(
    lines.map(({ hipA, hipB }) => [getStar(hipA), getStar(hipB)].map(computeStarMotion)),
  );
}

// At module level, so that the values outlast a mount of the scene.
const packConstellations = memoizeLastCall(packFigures);
const packUserConstellations = memoizeLastCall(packFigures);

export function createConstellationLayer({ uniforms }) {
  const lines = createFigureLines(uniforms, ANNOTATION_COLORS.constellation, 0.8);
  lines.setSegments(packConstellations(getConstellations()));

  function update(frame) {
    lines.setOpacity(
      frame.inputs.layers.constellationLines ? 0.38 * computeFigureOpacity(frame) : 0,
    );
  }

  return { object: lines.object, update };
}

export function createUserConstellationLayer({ uniforms }) {
  const lines = createFigureLines(uniforms, ANNOTATION_COLORS.userConstellation, 1.3);
  const setFigures = memoizeLastCall((figures) =>
    lines.setSegments(packUserConstellations(figures)),
  );

  function update({ inputs }) {
    setFigures(inputs.userConstellations);
    lines.setOpacity(inputs.layers.userConstellations ? 0.8 : 0);
  }

  return { object: lines.object, update };
}

export function createHighlightedFigureLayer({ uniforms }) {
  const lines = createFigureLines(uniforms, ANNOTATION_COLORS.selection, 1.4);
  const setFigures = memoizeLastCall((objectIds) => {
    lines.setSegments(packFigures(objectIds.map((id) => getSkyObject(id).record)));
    lines.setOpacity(0.85);
  });

  return { object: lines.object, update: ({ inputs }) => setFigures(inputs.emphasizedIds) };
}
