import * as Sensors from 'expo-sensors';
import { AppState, Platform } from 'react-native';

import { createMotion } from './createMotion';

/**
 * Once DeviceMotion has had a listener, expo-sensors on Android restarts its five sensors on every
 * return to the foreground, with or without a listener. Removing the last listener stops them.
 * The removal waits for an event, because an earlier one would leave the native frame loop running.
 */
function stopUnusedSensors(appState) {
  if (appState !== 'active') return;
  const subscription = Sensors.DeviceMotion.addListener(() => subscription.remove());
}

/** The motion service over the phone's sensors. */
export function createDeviceMotion() {
  const motion = createMotion(Sensors, Platform.OS);
  if (Platform.OS !== 'android') return motion;

  let appStateSubscription = null;
  return {
    ...motion,
    subscribe(listeners) {
      appStateSubscription ??= AppState.addEventListener('change', stopUnusedSensors);
      return motion.subscribe(listeners);
    },
  };
}
