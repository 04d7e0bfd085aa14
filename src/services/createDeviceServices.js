import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceClock } from './clock';
import { createDeviceLocation } from './location';

/** The real services. Billing is absent: each entry point adds its own. */
export function createDeviceServices() {
  return {
    storage: AsyncStorage,
    clock: createDeviceClock(),
    location: createDeviceLocation(),
  };
}
