import { TOUCH_TARGET_SIZE } from '../../../components/theme';
import { createRectangle } from '../../../scene/labels/labelLayout';
import { CENTER_RADIUS_PT } from '../../../scene/picking';

export const ARROW_ORBIT_RADIUS = CENTER_RADIUS_PT + 26;
const RING_CLEARANCE = CENTER_RADIUS_PT + 10;
const NAME_AREA_WIDTH = 170;

/**
 * Returns the screen y of the top of the reticle's name: below the ring, or above it if the
 * controls at the bottom leave no room. Returns null if it fits on neither side.
 */
export function findNameTop({ view, inputs: { labelInsets, selectedObjectId } }) {
  const clearance = selectedObjectId ? ARROW_ORBIT_RADIUS : RING_CLEARANCE;
  const centerY = view.height / 2;
  const isUncovered = (top) =>
    top >= labelInsets.top && top + TOUCH_TARGET_SIZE <= view.height - labelInsets.bottom;
  return [centerY + clearance, centerY - clearance - TOUCH_TARGET_SIZE].find(isUncovered) ?? null;
}

/** Returns the areas of the ring and, unless `nameTop` is null, of the name. */
export function listReticleRectangles({ width, height }, nameTop) {
  const ring = createRectangle(width / 2, height / 2, 2 * CENTER_RADIUS_PT, 2 * CENTER_RADIUS_PT);
  if (nameTop === null) return [ring];
  const nameY = nameTop + TOUCH_TARGET_SIZE / 2;
  return [ring, createRectangle(width / 2, nameY, NAME_AREA_WIDTH, TOUCH_TARGET_SIZE)];
}
