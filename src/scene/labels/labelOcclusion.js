import { DEG_TO_RAD, computeDotProduct } from '../../astronomy';

// An object that has moved 0.1° is tested again. Its last result applies until it has moved 0.4°.
const RETEST_COSINE = Math.cos(0.1 * DEG_TO_RAD);
const EXPIRY_COSINE = Math.cos(0.4 * DEG_TO_RAD);

/**
 * Creates a filter that stops monuments from cutting labels: it drops the candidate of a hidden
 * object, and sets `isOverlay` on that of a visible one. A ray cast is slow, so results are cached,
 * and a frame casts at most one ray, and none while the time or the eye position changes. A
 * candidate without a result is unchanged, so it is drawn behind the monument.
 */
export function createOcclusionFilter(requestFrame) {
  const resultsById = new Map();
  let previousFrame = {};

  return function filterOccludedCandidates(frame, candidates) {
    const { sky, isOccluded } = frame;
    const hasSameSurfaces = isOccluded === previousFrame.isOccluded;
    let canCastRay = hasSameSurfaces && sky === previousFrame.sky;
    previousFrame = frame;
    if (!hasSameSurfaces) resultsById.clear();
    if (!isOccluded) return candidates;

    let hasPendingTest = false;
    const visibleCandidates = candidates.filter((candidate) => {
      const { id, direction } = candidate;
      let result = resultsById.get(id);
      const cosine = result ? computeDotProduct(result.direction, direction) : -1;
      if (cosine < RETEST_COSINE && canCastRay) {
        result = { direction, isVisible: !isOccluded(direction) };
        resultsById.set(id, result);
        canCastRay = false;
      } else if (cosine < RETEST_COSINE) {
        hasPendingTest = true;
        if (cosine < EXPIRY_COSINE) return true;
      }
      candidate.isOverlay = result.isVisible;
      return result.isVisible;
    });
    if (hasPendingTest) requestFrame();
    return visibleCandidates;
  };
}
