// A rectangle is { left, top, right, bottom } in layout points.
const PADDING_PT = 3;
const FADE_DURATION_MS = 200;

// Right of the anchor, left, below and above.
const SIDE_OFFSETS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
];
// In a conjunction, neighbouring planets can block all four sides.
const BODY_OFFSETS = [...SIDE_OFFSETS, [0, -1.6], [0, 1.6]];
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

/** Returns true if the outline of any of `rings`, each { x, y, radiusPt }, passes through the rectangle. */
function hasRingCrossing({ left, top, right, bottom }, rings) {
  return rings.some(({ x, y, radiusPt }) => {
    const nearestPt = Math.hypot(
      Math.max(left - x, 0, x - right),
      Math.max(top - y, 0, y - bottom),
    );
    const farthestPt = Math.hypot(Math.max(x - left, right - x), Math.max(y - top, bottom - y));
    return nearestPt < radiusPt && radiusPt < farthestPt;
  });
}

function isAreaFree(candidate, rectangle, { rings, glareRectangles }, occupiedRectangles) {
  return (
    !hasOverlap(rectangle, occupiedRectangles) &&
    !hasRingCrossing(rectangle, rings) &&
    (candidate.isHighlight || !hasOverlap(rectangle, glareRectangles))
  );
}

function isInside({ left, top, right, bottom }, bounds) {
  return (
    left >= bounds.left && top >= bounds.top && right <= bounds.right && bottom <= bounds.bottom
  );
}

function createPlacement({ run, x, y, gapPt }, offset) {
  const width = run.width + 2 * PADDING_PT;
  const height = run.height + PADDING_PT;
  const centerX = x + offset[0] * (gapPt + width / 2);
  const centerY = y + offset[1] * (gapPt + height / 2);
  return { offset, rectangle: createRectangle(centerX, centerY, width, height) };
}

function isMovedOntoGround({ x, isHighlight }, { offset, rectangle }, { isOnGround }) {
  return !isHighlight && offset[1] > 0 && isOnGround({ x, y: rectangle.bottom });
}

/** Returns the free placement that covers the fewest stars, or undefined. `preferredOffset` wins a tie. */
function findBestPlacement(candidate, options, occupiedRectangles, preferredOffset) {
  const sideOffsets = candidate.isBody ? BODY_OFFSETS : SIDE_OFFSETS;
  const offsets = candidate.gapPt > 0 ? sideOffsets : CENTERED_OFFSETS;
  const placements = (preferredOffset ? [preferredOffset, ...offsets] : offsets)
    .map((offset) => createPlacement(candidate, offset))
    .filter(
      (placement) =>
        isInside(placement.rectangle, options.bounds) &&
        isAreaFree(candidate, placement.rectangle, options, occupiedRectangles) &&
        !isMovedOntoGround(candidate, placement, options),
    );
  if (placements.length < 2) return placements[0];
  const stars = options.listStarRectangles(candidate);
  const starCounts = placements.map(
    ({ rectangle }) => stars.filter((star) => hasOverlap(star, [rectangle])).length,
  );
  return placements[starCounts.indexOf(Math.min(...starCounts))];
}

/** Returns { placement, opacity }, or null for a label that is not drawn in this frame. */
function placeLabel(candidate, previous, options, occupiedRectangles) {
  const fadeStep = options.deltaMs / FADE_DURATION_MS;
  // A jump in time turns other stars under a highlight's label, and parts planets in conjunction.
  const isDisplacedBody = candidate.isBody && !SIDE_OFFSETS.includes(previous?.offset);
  if ((candidate.isHighlight || isDisplacedBody) && previous?.run === candidate.run) {
    const preferredOffset = isDisplacedBody ? null : previous.offset;
    const placement = findBestPlacement(candidate, options, occupiedRectangles, preferredOffset);
    return placement ? { placement, opacity: Math.min(previous.opacity + fadeStep, 1) } : null;
  }
  const previousPlacement =
    previous?.run === candidate.run ? createPlacement(candidate, previous.offset) : null;
  if (
    previousPlacement &&
    isAreaFree(candidate, previousPlacement.rectangle, options, occupiedRectangles)
  ) {
    const opacity =
      previous.opacity +
      (isInside(previousPlacement.rectangle, options.bounds) ? fadeStep : -fadeStep);
    if (opacity > 0) return { placement: previousPlacement, opacity: Math.min(opacity, 1) };
  }
  const placement = findBestPlacement(candidate, options, occupiedRectangles);
  return placement ? { placement, opacity: Math.min(fadeStep, 1) } : null;
}

/**
 * Creates a layout that places labels in priority order and drops those that fit nowhere. A label
 * keeps its side while it can, so that it does not jump during a pan, and fades in and out.
 *
 * A candidate is { id, run, x, y, gapPt, isBody }: beside its anchor by `gapPt`, or centred on it for 0.
 * No label covers another's anchor, unless that candidate `isExtended`, like a star cluster.
 * None crosses a ring, and only one that `isHighlight` may lie in the Sun's glare. `options` is
 * { bounds, reservedRectangles, rings, glareRectangles, listStarRectangles(candidate),
 * isOnGround(point), deltaMs }.
 */
export function createLabelLayout() {
  let previousLabels = new Map();

  return function layoutLabels(candidates, options) {
    const occupiedRectangles = [...options.reservedRectangles];
    for (const { x, y, gapPt, isExtended } of candidates) {
      if (gapPt === 0 || isExtended) continue;
      occupiedRectangles.push(createRectangle(x, y, gapPt * 1.4, gapPt * 1.4));
    }
    const labels = new Map();
    let isFading = false;
    for (const candidate of candidates) {
      if (labels.has(candidate.id)) continue;
      const result = placeLabel(
        candidate,
        previousLabels.get(candidate.id),
        options,
        occupiedRectangles,
      );
      if (!result) continue;
      const { rectangle, offset } = result.placement;
      isFading ||= result.opacity < 1;
      occupiedRectangles.push(rectangle);
      labels.set(candidate.id, {
        candidate,
        run: candidate.run,
        x: rectangle.left + PADDING_PT,
        y: (rectangle.top + rectangle.bottom) / 2,
        opacity: result.opacity,
        rectangle,
        offset,
      });
    }
    previousLabels = labels;
    return { labels: [...labels.values()], isFading };
  };
}
