import * as Haptics from 'expo-haptics';

/** The light tick of a detent, a wheel row or a toggle. */
export function triggerSelectionHaptic() {
  // The call rejects on a device without a vibration motor, where no feedback is possible.
  Haptics.selectionAsync().catch(() => {});
}
