import { Platform } from 'react-native';

import { createBilling } from '../src/services/billing';
import { createDeviceServices } from '../src/services/createDeviceServices';
import { createMotion } from '../src/services/motion/createMotion';
import { getDevApiUrl } from './apiUrl';
import { createFakeClock } from './fakes/clock';
import { createFakeLocation } from './fakes/location';
import { createFakeSensors, parseSensorOptions } from './fakes/motion';
import { createFakeNetwork } from './fakes/network';
import { createFakeStoreBilling } from './fakes/storeBilling';
import { FakeSystemBars } from './fakes/SystemBars';

/** The device's services, with the fakes that `options` ask for. */
export function createDevServices(options) {
  const services = createDeviceServices({ apiUrl: options.api ?? getDevApiUrl() });
  if (options.now) services.clock = createFakeClock(options.now, services.clock);
  if (options.location) services.location = createFakeLocation(options.location);
  if (options.network) services.network = createFakeNetwork(options.network);
  if (Platform.OS === 'web') {
    // A global, so that the browser's console and Playwright can call setState.
    window.fakeSensors = createFakeSensors(parseSensorOptions(options));
    services.motion = createMotion(window.fakeSensors, window.fakeSensors.platform);
  }
  services.SystemBars = FakeSystemBars;
  const storeBilling = createFakeStoreBilling(options, services);
  return { ...services, billing: createBilling({ ...services, storeBilling }) };
}
