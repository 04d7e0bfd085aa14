import { Group } from 'three';
import { addCompassPoints, addMarkers } from '../labels/horizonAnnotations';
import { listLabelCandidates, listStarRectangles } from '../labels/labelCandidates';
import { createLabelLayout } from '../labels/labelLayout';
import { createOcclusionFilter } from '../labels/labelOcclusion';
import { addObjectRings } from '../labels/objectAnnotations';
import { createShapeBatch } from '../meshes/shapeBatch';
import { createTextBatch } from '../meshes/textBatch';
import { RENDER_ORDER } from '../renderOrder';

/**
 * Draws labels, compass points, horizon markers and rings. They share one layer because they
 * compete for the same screen space. Sets `frame.labels` to the labels that it placed.
 */
export function createAnnotationLayer({ uniforms, requestFrame }) {
  const skyText = createTextBatch(uniforms, RENDER_ORDER.skyLabels);
  const overlayText = createTextBatch(uniforms, RENDER_ORDER.overlayLabels);
  const shapeBatch = createShapeBatch(uniforms);
  const layoutLabels = createLabelLayout();
  const filterOccludedCandidates = createOcclusionFilter(requestFrame);

  function update(frame) {
    const { inputs, view } = frame;
    const overlay = { shapes: [], labels: [], reservedRectangles: [] };
    addMarkers(frame, overlay);
    const candidates = addObjectRings(frame, overlay);
    if (inputs.hasLabels) {
      addCompassPoints(frame, overlay);
      candidates.push(...filterOccludedCandidates(frame, listLabelCandidates(frame)));
    }

    const { top, bottom } = inputs.labelInsets;
    const { labels, isFading } = layoutLabels(candidates, {
      bounds: { left: 0, top, right: view.width, bottom: view.height - bottom },
      reservedRectangles: overlay.reservedRectangles,
      listStarRectangles: (candidate) => listStarRectangles(frame, candidate),
      deltaMs: frame.isMotionReduced ? Infinity : frame.deltaMs,
    });
    if (isFading) requestFrame();
    frame.labels = labels;

    skyText.drawLabels(labels.filter(({ candidate }) => !candidate.isOverlay));
    overlayText.drawLabels(
      overlay.labels.concat(labels.filter(({ candidate }) => candidate.isOverlay)),
    );
    shapeBatch.drawShapes(overlay.shapes);
  }

  return { object: new Group().add(skyText.object, overlayText.object, shapeBatch.object), update };
}
