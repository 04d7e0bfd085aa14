import { createFakeLocation } from '../dev/fakes/location';
import { createFakeSensors } from '../dev/fakes/motion';
import { createFakeNetwork } from '../dev/fakes/network';
import { createFakeStoreBilling } from '../dev/fakes/storeBilling';
import { FakeSystemBars } from '../dev/fakes/SystemBars';
import { createApi } from '../src/services/api';
import { createBilling } from '../src/services/billing';
import { createMotion } from '../src/services/motion/createMotion';
import { TEST_NOW_ISO } from './time';

export const TEST_API_URL = 'http://api.test';

/** The subset of AsyncStorage that the app uses. `entries` is a list of [key, text]. */
export function createMemoryStorage(entries = []) {
  const texts = new Map(entries);
  return {
    getAllKeys: async () => [...texts.keys()],
    getItem: async (key) => texts.get(key) ?? null,
    setItem: async (key, text) => void texts.set(key, text),
    removeItem: async (key) => void texts.delete(key),
  };
}

export function createTestClock() {
  return { getNowMs: () => Date.parse(TEST_NOW_ISO), getTimeZone: () => 'Europe/London' };
}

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
