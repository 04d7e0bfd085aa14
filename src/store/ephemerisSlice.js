import * as v from 'valibot';

import { BODY_NAMES } from '../astronomy';
import { EPHEMERIS_SCHEMA, TIMESTAMP_SCHEMA } from '../services/apiSchemas';
import { computeReferenceDifferenceSeconds } from '../utils/ephemerisComparison';

const RECORD_NAME = 'ephemerisCache';
const MAX_CACHED_DAY_COUNT = 7;

const CACHE_SCHEMA = v.array(
  v.object({
    ...EPHEMERIS_SCHEMA.entries,
    body: v.string(),
    dateKey: v.string(),
    fetchedAt: TIMESTAMP_SCHEMA,
    differenceSeconds: v.number(),
  }),
);

/** Returns { fetchedAt, differenceSeconds } of the latest check, or null before the first. */
export function summarizeLatestCheck(ephemerisCache) {
  if (ephemerisCache.length === 0) return null;
  const { dateKey, fetchedAt } = ephemerisCache[0];
  const differences = ephemerisCache
    .filter((entry) => entry.dateKey === dateKey)
    .map((entry) => entry.differenceSeconds);
  return { fetchedAt, differenceSeconds: Math.max(...differences) };
}

export function createEphemerisSlice({ set, get, services, records }) {
  /** Resolves to one entry per body for the current UTC day, or to null if any request fails. */
  async function fetchEntries() {
    const fetchedAt = new Date(services.clock.getNowMs()).toISOString();
    const [dateKey] = fetchedAt.split('T');

    async function fetchEntry(body) {
      const ephemeris = await services.api.fetchEphemeris(body, dateKey);
      const entry = { body, dateKey, ...ephemeris, fetchedAt };
      return { ...entry, differenceSeconds: computeReferenceDifferenceSeconds(entry) };
    }

    try {
      if (await services.network.isOffline()) return null;
      return await Promise.all(BODY_NAMES.map(fetchEntry));
    } catch {
      return null;
    }
  }

  return {
    /** The latest check comes first. */
    ephemerisCache: records.read(RECORD_NAME, CACHE_SCHEMA) ?? [],
    /** 'idle', 'checking' or 'failed'. */
    ephemerisStatus: 'idle',

    async checkEphemeris() {
      if (get().ephemerisStatus === 'checking') return;
      set({ ephemerisStatus: 'checking' });
      const entries = await fetchEntries();
      if (!entries) {
        set({ ephemerisStatus: 'failed' });
        return;
      }
      const otherEntries = get().ephemerisCache.filter(
        ({ dateKey }) => dateKey !== entries[0].dateKey,
      );
      const maxEntryCount = MAX_CACHED_DAY_COUNT * BODY_NAMES.length;
      const ephemerisCache = [...entries, ...otherEntries].slice(0, maxEntryCount);
      set({ ephemerisCache, ephemerisStatus: 'idle' });
      await records.write(RECORD_NAME, ephemerisCache);
    },
  };
}
