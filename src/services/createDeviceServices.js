import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sensors from 'expo-sensors';
import { Platform } from 'react-native';

import { createApi } from './api';
import { createDeviceClock } from './clock';
import { createDeviceLocation } from './location';
import { createMotion } from './motion/createMotion';
import { createDeviceNetwork } from './network';

/**
 * The real services. Each entry point adds its own `billing` and `SystemBars`, because Expo Go lacks
 * their native modules.
 */
export function createDeviceServices({ apiUrl }) {
  return {
    storage: AsyncStorage,
    clock: createDeviceClock(),
    location: createDeviceLocation(),
    motion: createMotion(Sensors, Platform.OS),
    network: createDeviceNetwork(),
    api: createApi(apiUrl),
  };
}
