import { DEV_PRO_ENTITLEMENT } from '../dev/applyStartOptions';
import { createAppStore } from '../src/store/createAppStore';
import { serializeRecord } from '../src/store/recordRepository';
import { createTestServices } from './createTestServices';
import { createMemoryStorage } from './storeServices';
import { AMESBURY } from './places';

/**
 * Resolves to { store, services }. `records` maps record names to stored data, and `services`
 * overrides test services. To simulate a restart, call createAppStore(services) again.
 */
export async function createTestStore({ home = AMESBURY, pro, settings, records, services } = {}) {
  const storedRecords = {
    settings: { place: home, ...settings },
    ...(pro && { entitlement: DEV_PRO_ENTITLEMENT }),
    ...records,
  };
  const entries = Object.entries(storedRecords).map(([name, data]) => serializeRecord(name, data));
  const testServices = createTestServices({ storage: createMemoryStorage(entries), ...services });
  return { store: await createAppStore(testServices), services: testServices };
}
