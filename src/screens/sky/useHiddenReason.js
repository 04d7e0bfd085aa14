import { findHiddenReason } from '../../scene/hiddenReason';
import { useFrameValue } from '../../scene/useFrameValue';

const CHECK_INTERVAL_MS = 300;

/** Returns findHiddenReason's result for the latest frame. */
export function useHiddenReason(controller) {
  return useFrameValue(controller, findHiddenReason, CHECK_INTERVAL_MS);
}
