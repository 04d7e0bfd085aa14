import { EYE_TRANSITION_DURATION_MS } from '../../scene/monuments/eyeTransition';

const TIME_LAPSE_DURATION_MS = 9000;

/**
 * Moves the sky to the preset `start`, then plays it slowly on to `end`. With `isAnimated` false,
 * it jumps to `start`. With reduced motion it shows `end` at once. Returns a function that cancels
 * a time-lapse that has not begun.
 */
export function playStep({ start, end }, { store, controller, isAnimated }) {
  const { applySkyPreset } = store.getState();
  if (controller.isMotionReduced) {
    applySkyPreset(end);
    return () => {};
  }
  applySkyPreset(start, { isAnimated, durationMs: EYE_TRANSITION_DURATION_MS });
  // Waiting for a drawn frame keeps the time-lapse from running while the site is still loading.
  const unsubscribe = controller.subscribe(() => {
    if (controller.isMoving()) return;
    unsubscribe();
    // After a stalled frame, the time transition lags the camera and has not reached `start`.
    applySkyPreset(start);
    applySkyPreset(end, { isAnimated: true, durationMs: TIME_LAPSE_DURATION_MS });
  });
  return unsubscribe;
}
