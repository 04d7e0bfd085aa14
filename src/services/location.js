import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { applyTimeout } from './timeout';

const FIX_TIMEOUT_MS = 15_000;

async function readPosition() {
  // An error of one kilometre moves the sky by about half an arcminute. Below High, Android locates
  // by Wi-Fi and mobile networks instead of GPS, which fails at a remote observing site.
  const accuracy = Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Low;
  // With GPS alone enabled, Android's settings dialog asks for Google's network location, and a
  // refusal fails the request.
  const mayShowUserSettingsDialog = !(await Location.hasServicesEnabledAsync());
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy,
    mayShowUserSettingsDialog,
  });
  return {
    status: 'located',
    position: { lat: coords.latitude, lon: coords.longitude, elevationM: coords.altitude ?? 0 },
  };
}

/**
 * Asks for permission, then for one position. Resolves to { status, position }, where `status` is
 * 'located', 'denied', 'blocked' (only system settings can grant it), 'timeout' or 'unavailable'.
 */
async function requestPosition() {
  try {
    const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: canAskAgain ? 'denied' : 'blocked' };
    return await applyTimeout(readPosition(), FIX_TIMEOUT_MS, { status: 'timeout' });
  } catch {
    return { status: 'unavailable' };
  }
}

export function createDeviceLocation() {
  return { requestPosition };
}
