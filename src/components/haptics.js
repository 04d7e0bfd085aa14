import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** The light tick of a detent, a wheel row or a toggle. */
export function triggerSelectionHaptic() {
  // On Android, selectionAsync runs the motor for 50 ms, so the ticks of a wheel merge into a buzz.
  const request =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
      : Haptics.selectionAsync();
  // The call rejects on a device without a vibration motor, where no feedback is possible.
  request.catch(() => {});
}
