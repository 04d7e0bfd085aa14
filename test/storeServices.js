// Imports nothing from React Native, because the benchmarks load this file in plain Node.
import { TEST_NOW_ISO } from './time';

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
