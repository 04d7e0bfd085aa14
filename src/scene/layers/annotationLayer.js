import { Group } from 'three';
import { isBelowSkyline } from '../appearance';
import { unprojectPoint } from '../camera/projection';
import { addCompassPoints, addMarkers } from '../labels/horizonAnnotations';
import {
  listGlareRectangles,
  listLabelCandidates,
  listStarRectangles,
} from '../labels/labelCandidates';
import { createLabelLayout } from '../labels/labelLayout';
import { createOcclusionFilter } from '../labels/labelOcclusion';
import { addObjectRings } from '../labels/objectAnnotations';
import { addLabelChips } from '../labels/textChips';
import { createShapeBatch } from '../meshes/shapeBatch';
import { createTextBatch } from '../meshes/textBatch';

const SIDE_MARGIN_PT = 7;

/**
 * Draws labels, compass points, horizon markers and rings. They share one layer because they
 * compete for the same screen space. Sets `frame.labels` to the labels that it placed.
 */
export function createAnnotationLayer({ uniforms, requestFrame }) {
  const textBatch = createTextBatch(uniforms);
  const shapeBatch = createShapeBatch(uniforms);
  const layoutLabels = createLabelLayout();
  const filterOccludedCandidates = createOcclusionFilter(requestFrame);

  function update(frame) {
    const { inputs, view } = frame;
    const overlay = { shapes: [], labels: [], reservedRectangles: [], rings: [] };
    const candidates = addObjectRings(frame, overlay);
    addMarkers(frame, overlay);
    if (inputs.hasLabels) {
      addCompassPoints(frame, overlay);
      candidates.push(...filterOccludedCandidates(frame, listLabelCandidates(frame)));
    }

    const { top, bottom } = inputs.labelInsets;
    const { labels, isFading } = layoutLabels(candidates, {
      bounds: {
        left: SIDE_MARGIN_PT,
        top,
        right: view.width - SIDE_MARGIN_PT,
        bottom: view.height - bottom,
      },
      reservedRectangles: overlay.reservedRectangles.concat(frame.coveredRectangles),
      rings: overlay.rings,
      glareRectangles: listGlareRectangles(frame),
      listStarRectangles: (candidate) => listStarRectangles(frame, candidate),
      isOnGround: (point) => isBelowSkyline(frame, unprojectPoint(view, point)),
      deltaMs: frame.isMotionReduced ? Infinity : frame.deltaMs,
    });
    if (isFading) requestFrame();
    frame.labels = labels;
    addLabelChips(frame, overlay);

    textBatch.drawLabels(overlay.labels.concat(labels));
    shapeBatch.drawShapes(overlay.shapes);
  }

  return { object: new Group().add(textBatch.object, shapeBatch.object), update };
}
