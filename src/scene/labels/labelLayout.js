// A rectangle is { left, top, right, bottom } in layout points.
const PADDING_PT = 3;
const EDGE_FADE_DISTANCE_PT = 6;
const FADE_IN_DURATION_MS = 200;

// Right of the anchor, left, below and above.
const SIDE_OFFSETS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];
// On the anchor, then one line below and above it, then shifted to either side.
const CENTERED_OFFSETS = [
  [0, 0],
  [0, 2.4],
  [0, -2.4],
  [0.7, 0],
  [-0.7, 0],
];

export function createRectangle(centerX, centerY, width, height) {
  return {
    left: centerX - width / 2,
    top: centerY - height / 2,
    right: centerX + width / 2,
    bottom: centerY + height / 2,
  };
}

export function hasOverlap({ left, top, right, bottom }, rectangles) {
  for (let index = 0; index < rectangles.length; index += 1) {
    const other = rectangles[index];
    if (top < other.bottom && bottom > other.top && left < other.right && right > other.left)
      return true;
  }
  return false;
}

function findPlacement({ run, x, y, gapPt }, firstOffsetIndex, bounds, occupiedRectangles) {
  const offsets = gapPt > 0 ? SIDE_OFFSETS : CENTERED_OFFSETS;
  const width = run.width + 2 * PADDING_PT;
  const height = run.height + PADDING_PT;
  for (let attempt = 0; attempt < offsets.length; attempt += 1) {
    const offsetIndex = (firstOffsetIndex + attempt) % offsets.length;
    const centerX = x + offsets[offsetIndex][0] * (gapPt + width / 2);
    const centerY = y + offsets[offsetIndex][1] * (gapPt + height / 2);
    const rectangle = createRectangle(centerX, centerY, width, height);
    const marginPt = Math.min(
      rectangle.left - bounds.left,
      rectangle.top - bounds.top,
      bounds.right - rectangle.right,
      bounds.bottom - rectangle.bottom,
    );
    if (marginPt > 0 && !hasOverlap(rectangle, occupiedRectangles))
      return { rectangle, offsetIndex, marginPt };
  }
  return null;
}

/**
 * Creates a layout that places labels in priority order and drops those that fit nowhere. It
 * remembers each label's side, so that labels do not jump during a pan, and fades new ones in.
 *
 * A candidate is { id, run, x, y, gapPt }: beside its anchor by `gapPt`, or centred on it for 0.
 * No label covers another's anchor, unless that candidate `isExtended`, like a star cluster.
 */
export function createLabelLayout() {
  let previousLabels = new Map();

  return function layoutLabels(candidates, { bounds, reservedRectangles, deltaMs }) {
    const occupiedRectangles = [...reservedRectangles];
    for (const { x, y, gapPt, isExtended } of candidates) {
      if (gapPt === 0 || isExtended) continue;
      occupiedRectangles.push(createRectangle(x, y, gapPt * 1.4, gapPt * 1.4));
    }
    const labels = new Map();
    let isFading = false;
    for (const candidate of candidates) {
      if (labels.has(candidate.id)) continue;
      const previous = previousLabels.get(candidate.id);
      const placement = findPlacement(
        candidate,
        previous?.offsetIndex ?? 0,
        bounds,
        occupiedRectangles,
      );
      if (!placement) continue;
      const { rectangle, offsetIndex, marginPt } = placement;
      const previousProgress = previous?.offsetIndex === offsetIndex ? previous.fadeProgress : 0;
      const fadeProgress = Math.min(previousProgress + deltaMs / FADE_IN_DURATION_MS, 1);
      isFading ||= fadeProgress < 1;
      occupiedRectangles.push(rectangle);
      labels.set(candidate.id, {
        candidate,
        run: candidate.run,
        x: rectangle.left + PADDING_PT,
        y: (rectangle.top + rectangle.bottom) / 2,
        opacity: fadeProgress * Math.min(0.4 + marginPt / EDGE_FADE_DISTANCE_PT, 1),
        rectangle,
        offsetIndex,
        fadeProgress,
      });
    }
    previousLabels = labels;
    return { labels: [...labels.values()], isFading };
  };
}
