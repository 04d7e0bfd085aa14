import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApi } from './api';
import { createDeviceClock } from './clock';
import { createDeviceLocation } from './location';
import { createDeviceNetwork } from './network';

/** The real services. Billing is absent: each entry point adds its own. */
export function createDeviceServices({ apiUrl }) {
  return {
    storage: AsyncStorage,
    clock: createDeviceClock(),
    location: createDeviceLocation(),
    network: createDeviceNetwork(),
    api: createApi(apiUrl),
  };
}
