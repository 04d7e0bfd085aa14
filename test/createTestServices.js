import { createFakeLocation } from '../dev/fakes/location';
import { TEST_NOW_ISO } from './places';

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

export function createTestServices(overrides) {
  return {
    storage: createMemoryStorage(),
    clock: { getNowMs: () => Date.parse(TEST_NOW_ISO), getTimeZone: () => 'Europe/London' },
    location: createFakeLocation('denied'),
    ...overrides,
  };
}
