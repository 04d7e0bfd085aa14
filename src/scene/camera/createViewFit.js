import { DEG_TO_RAD, RAD_TO_DEG, clampValue } from '../../astronomy';

// Stories and famous nights keep their subject between these fractions of the screen's height.
const SUBJECT_TOP_FRACTION = 0.17;
const SUBJECT_BOTTOM_FRACTION = 0.68;
const MINIMUM_SCALE = 0.6;
const TIME_CONSTANT_MS = 120;
const SNAP_DISTANCE_PT = 0.5;
export const NO_INSETS = { top: 0, bottom: 0 };

/** Shifts the picture, and shrinks it if necessary, so that its subject band lies between the insets. */
function fitPose(pose, height, { top, bottom }) {
  const bandTop = SUBJECT_TOP_FRACTION * height;
  const bandHeight = SUBJECT_BOTTOM_FRACTION * height - bandTop;
  if (top <= bandTop && bandTop + bandHeight <= height - bottom) return pose;

  const fittedHeight = Math.min(bandHeight, height - top - bottom);
  const fittedTop = clampValue(bandTop, top, height - bottom - fittedHeight);
  const scale = Math.max(fittedHeight / bandHeight, MINIMUM_SCALE);
  const centerY = fittedTop + fittedHeight - scale * (bandTop + bandHeight - height / 2);
  const halfFovRad = Math.atan(Math.tan((pose.fovDeg / 2) * DEG_TO_RAD) / scale);
  return { ...pose, fovDeg: 2 * halfFovRad * RAD_TO_DEG, shiftPt: centerY - height / 2 };
}

/** Creates the adjustment that keeps a composed picture clear of the panels above and below it. */
export function createViewFit() {
  let insets = null;
  let targetInsets = null;

  /** Eases toward `nextInsets`, { top, bottom } in points. The first call applies them at once. */
  function advanceInsets(nextInsets, deltaMs) {
    const decay = Math.exp(-deltaMs / TIME_CONSTANT_MS);
    const topOffset = ((insets ?? nextInsets).top - nextInsets.top) * decay;
    const bottomOffset = ((insets ?? nextInsets).bottom - nextInsets.bottom) * decay;
    targetInsets = nextInsets;
    insets =
      Math.hypot(topOffset, bottomOffset) < SNAP_DISTANCE_PT
        ? nextInsets
        : { top: nextInsets.top + topOffset, bottom: nextInsets.bottom + bottomOffset };
  }

  return {
    advanceInsets,
    fitPose: (pose, height) => fitPose(pose, height, insets ?? NO_INSETS),
    isMoving: () => insets !== targetInsets,
  };
}
