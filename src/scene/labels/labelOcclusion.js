import { DEG_TO_RAD, computeDotProduct } from '../../astronomy';
import { memoizeLastCall } from '../memoizeLastCall';
import { computeSilhouette, isAboveSilhouette } from './silhouette';

// An object that has moved 0.1° is tested again. Its last result applies until it has moved 0.4°.
const RETEST_COSINE = Math.cos(0.1 * DEG_TO_RAD);
const EXPIRY_COSINE = Math.cos(0.4 * DEG_TO_RAD);
const ZENITH = [0, 0, 1];

/** Returns the cache of one eye position. Under a roof, its `silhouette` is null. */
function createOcclusionCache(isOccluded, meshes, eyePosition) {
  return {
    silhouette: isOccluded(ZENITH) ? null : computeSilhouette(meshes, eyePosition),
    resultsById: new Map(),
  };
}

/**
 * Creates a filter that keeps only the label candidates of objects known to be in open sky. An
 * object above the site's silhouette passes at once. Any other needs a ray cast, which is slow: a
 * frame casts at most one, and none while the time changes. No candidate passes while the eye moves.
 */
export function createOcclusionFilter(requestFrame) {
  const getCache = memoizeLastCall(createOcclusionCache);
  let previousSky = null;

  return function filterOccludedCandidates({ sky, isOccluded, surfaces }, candidates) {
    let canCastRay = sky === previousSky;
    previousSky = sky;
    if (!surfaces || candidates.length === 0) return candidates;
    if (surfaces.isEyeMoving) return [];
    const { silhouette, resultsById } = getCache(isOccluded, surfaces.meshes, surfaces.eyePosition);

    let hasPendingTest = false;
    const visibleCandidates = candidates.filter(({ id, direction }) => {
      if (silhouette && isAboveSilhouette(silhouette, direction)) return true;
      let result = resultsById.get(id);
      const cosine = result ? computeDotProduct(result.direction, direction) : -1;
      if (cosine < RETEST_COSINE && canCastRay) {
        result = { direction, isVisible: !isOccluded(direction) };
        resultsById.set(id, result);
        canCastRay = false;
      } else if (cosine < RETEST_COSINE) {
        hasPendingTest = true;
        if (cosine < EXPIRY_COSINE) return false;
      }
      return result.isVisible;
    });
    if (hasPendingTest) requestFrame();
    return visibleCandidates;
  };
}
