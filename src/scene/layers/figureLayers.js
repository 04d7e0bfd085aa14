// Lines that join stars: the 88 constellations, the user's drawings and highlighted figures.
import { computeStarMotion } from '../../astronomy';
import { getConstellations } from '../../content/constellations';
import { getSkyObject } from '../../content/skyObjects';
import { getStar } from '../../content/stars';
import { computeFigureOpacity } from '../appearance';
import { ANNOTATION_COLORS } from '../colors';
import { memoizeLastCall } from '../memoizeLastCall';
import { createLineBatch } from '../meshes/lineBatch';

const STAR_GAP_PT = 4;

function createFigureLines(uniforms, color, widthPt) {
  return createLineBatch({ uniforms, color, widthPt, endGapPt: STAR_GAP_PT });
}

function listSegments(figures) {
  return figures
    .flatMap((figure) => figure?.lines ?? [])
    .map(({ hipA, hipB }) => [getStar(hipA), getStar(hipB)].map(computeStarMotion));
}

export function createConstellationLayer({ uniforms }) {
  const lines = createFigureLines(uniforms, ANNOTATION_COLORS.constellation, 0.8);
  lines.setSegments(listSegments(getConstellations()));

  function update(frame) {
    lines.setOpacity(
      frame.inputs.layers.constellationLines ? 0.38 * computeFigureOpacity(frame) : 0,
    );
  }

  return { object: lines.object, update };
}

export function createUserConstellationLayer({ uniforms }) {
  const lines = createFigureLines(uniforms, ANNOTATION_COLORS.userConstellation, 1.3);
  const setFigures = memoizeLastCall((figures) => lines.setSegments(listSegments(figures)));

  function update({ inputs }) {
    setFigures(inputs.userConstellations);
    lines.setOpacity(inputs.layers.userConstellations ? 0.8 : 0);
  }

  return { object: lines.object, update };
}

export function createHighlightedFigureLayer({ uniforms }) {
  const lines = createFigureLines(uniforms, ANNOTATION_COLORS.selection, 1.4);
  const setFigures = memoizeLastCall((objectIds) => {
    lines.setSegments(listSegments(objectIds.map((id) => getSkyObject(id).record)));
    lines.setOpacity(0.85);
  });

  return { object: lines.object, update: ({ inputs }) => setFigures(inputs.emphasizedIds) };
}
