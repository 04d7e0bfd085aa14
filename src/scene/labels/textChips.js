import { SHAPE_TYPES } from '../meshes/shapeBatch';

const CHIP_COLOR = [0, 0, 0];
const LABEL_CHIP_PADDING_PT = 7;
// Enough to set a label off from the brightest parts of the Milky Way.
const NIGHT_CHIP_STRENGTH = 0.65;

/** Adds a dark backing for text, centred at `box`, { x, y, width, height }. `strength` is 0 to 1. */
export function addTextChip(overlay, box, strength) {
  const opacity = 0.8 * strength;
  if (opacity > 0)
    overlay.shapes.push({ type: SHAPE_TYPES.chip, ...box, color: CHIP_COLOR, opacity });
}

/** Backs each placed label whose candidate `isHighlight`, most strongly by day. */
export function addLabelChips({ sky, labels }, overlay) {
  for (const { candidate, run, x, y, opacity } of labels) {
    if (!candidate.isHighlight) continue;
    const box = {
      x: x + run.width / 2,
      y,
      width: run.width + 2 * LABEL_CHIP_PADDING_PT,
      height: run.height + LABEL_CHIP_PADDING_PT,
    };
    addTextChip(
      overlay,
      box,
      opacity * Math.max(1 - sky.lighting.nightFraction, NIGHT_CHIP_STRENGTH),
    );
  }
}
