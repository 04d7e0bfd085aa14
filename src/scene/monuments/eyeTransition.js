import { interpolateLinear } from '../../astronomy/angles';
import { computeSmoothstep } from '../../astronomy/interpolation';
import { computeVectorLength, normalizeVector, subtractVectors } from '../../astronomy/vectors';

export const EYE_TRANSITION_DURATION_MS = 1100;
// The heights of the arcs to try, lowest first, as fractions of the distance between viewpoints.
const ARC_HEIGHT_FRACTIONS = [0.05, 0.15, 0.35];
const ARC_SEGMENT_COUNT = 12;

function createArc(start, end, heightFraction) {
  const heightM = heightFraction * computeVectorLength(subtractVectors(end, start));
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const fraction = index / ARC_SEGMENT_COUNT;
    const position = interpolatePosition(start, end, fraction);
    position[2] += heightM * Math.sin(Math.PI * fraction);
    return position;
  });
}

function interpolatePosition(start, end, fraction) {
  return start.map((value, axis) => interpolateLinear(value, end[axis], fraction));
}

function isArcClear(positions, computeHitDistanceM) {
  return positions.slice(1).every((position, index) => {
    const step = subtractVectors(position, positions[index]);
    const lengthM = computeVectorLength(step);
    return computeHitDistanceM(positions[index], normalizeVector(step), lengthM) > lengthM;
  });
}

/**
 * Eases the eye between positions along the lowest arc that crosses no surface. Without such an
 * arc, as into a chamber, the view fades to black and the eye moves while nothing is visible.
 * At rest, `getPosition` returns the target array itself.
 */
export function createEyeTransition() {
  let start = null;
  let target = null;
  let arc = null;
  let progress = 1;

  function getPosition() {
    if (progress === 1) return target;
    if (!arc) return progress < 0.5 ? start : target;
    const fractionalIndex = ARC_SEGMENT_COUNT * computeSmoothstep(progress);
    const index = Math.min(Math.floor(fractionalIndex), ARC_SEGMENT_COUNT - 1);
    return interpolatePosition(arc[index], arc[index + 1], fractionalIndex - index);
  }

  return {
    getPosition,
    isMoving: () => progress < 1,
    getFadeOpacity: () => (arc ? 0 : Math.min(1, 2.2 * Math.min(progress, 1 - progress))),

    /** `computeHitDistanceM(origin, direction, maxDistanceM)` casts a ray against the site's surfaces. */
    setTarget(position, { isAnimated, computeHitDistanceM }) {
      if (position === target) return;
      start = getPosition();
      target = position;
      progress = isAnimated && computeVectorLength(subtractVectors(target, start)) > 0 ? 0 : 1;
      if (progress === 1) return;
      arc = ARC_HEIGHT_FRACTIONS.map((fraction) => createArc(start, target, fraction)).find(
        (positions) => isArcClear(positions, computeHitDistanceM),
      );
    },

    advanceTime(deltaMs) {
      progress = Math.min(1, progress + deltaMs / EYE_TRANSITION_DURATION_MS);
    },
  };
}
