import { interpolateLinear } from '../../astronomy/angles';
import { computeVectorLength, subtractVectors } from '../../astronomy/vectors';

export const EYE_TRANSITION_DURATION_MS = 1100;
// The path arcs upward by this fraction of its length, to clear the terrain between viewpoints.
const ARC_HEIGHT_FRACTION = 0.05;

/** Eases the eye between positions. At rest, `getPosition` returns the target array itself. */
export function createEyeTransition() {
  let start = null;
  let target = null;
  let progress = 1;

  function getPosition() {
    if (progress === 1) return target;
    const fraction = progress * progress * (3 - 2 * progress);
    const position = start.map((value, axis) => interpolateLinear(value, target[axis], fraction));
    const lengthM = computeVectorLength(subtractVectors(target, start));
    position[2] += ARC_HEIGHT_FRACTION * lengthM * Math.sin(Math.PI * fraction);
    return position;
  }

  return {
    getPosition,
    isMoving: () => progress < 1,

    setTarget(position, { isAnimated }) {
      if (position === target) return;
      start = getPosition();
      target = position;
      progress = isAnimated ? 0 : 1;
    },

    advanceTime(deltaMs) {
      progress = Math.min(1, progress + deltaMs / EYE_TRANSITION_DURATION_MS);
    },
  };
}
