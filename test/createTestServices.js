import { createFakeLocation } from '../dev/fakes/location';
import { createFakeSensors } from '../dev/fakes/motion';
import { createFakeNetwork } from '../dev/fakes/network';
import { createFakeStoreBilling } from '../dev/fakes/storeBilling';
import { FakeSystemBars } from '../dev/fakes/SystemBars';
import { createApi } from '../src/services/api';
import { createBilling } from '../src/services/billing';
import { createMotion } from '../src/services/motion/createMotion';
import { createMemoryStorage, createTestClock } from './storeServices';

export const TEST_API_URL = 'http://api.test';

/**
 * The real API client and billing over the fake store; `options` are dev options. Unless the
 * network is offline, the test file must call setUpMockApiServer.
 */
export function createNetworkServices(options = {}) {
  const storeServices = { storage: createMemoryStorage(), clock: createTestClock() };
  const services = {
    network: createFakeNetwork(options.network),
    api: createApi(TEST_API_URL),
    storeBilling: createFakeStoreBilling(options, storeServices),
  };
  return { ...services, billing: createBilling(services) };
}

export function createTestServices(overrides) {
  return {
    storage: createMemoryStorage(),
    clock: createTestClock(),
    location: createFakeLocation('denied'),
    motion: createMotion(createFakeSensors({ isAvailable: false }), 'android'),
    SystemBars: FakeSystemBars,
    ...createNetworkServices({ network: 'offline' }),
    ...overrides,
  };
}
