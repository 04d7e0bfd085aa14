import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApi } from './api';
import { createDeviceClock } from './clock';
import { createDeviceLocation } from './location';
import { createDeviceMotion } from './motion/createDeviceMotion';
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
    motion: createDeviceMotion(),
    network: createDeviceNetwork(),
    api: createApi(apiUrl),
  };
}
