import { http, HttpResponse } from 'msw';

import { createTestStore } from '../../test/createTestStore';
import { createNetworkServices } from '../../test/createTestServices';
import { setUpMockApiServer } from '../../test/mockApiServer';
import { createAppStore } from './createAppStore';

const { server, requests } = setUpMockApiServer();

async function createCheckedStore(options) {
  const testStore = await createTestStore({ services: createNetworkServices(options) });
  await testStore.store.getState().checkEphemeris();
  return testStore;
}

test('a check is cached for the next launch', async () => {
  const { store, services } = await createCheckedStore();

  const { ephemerisCache } = (await createAppStore(services)).getState();

  expect(ephemerisCache).toHaveLength(9);
  expect(ephemerisCache).toEqual(store.getState().ephemerisCache);
});

test('a second check of one day replaces the first', async () => {
  const { store } = await createCheckedStore();

  await store.getState().checkEphemeris();

  expect(store.getState().ephemerisCache).toHaveLength(9);
});

test('the cache keeps the seven latest days', async () => {
  const { store, services } = await createCheckedStore();

  for (let day = 1; day <= 8; day += 1) {
    services.clock.getNowMs = () => Date.UTC(2027, 2, day);
    await store.getState().checkEphemeris();
  }

  const { ephemerisCache } = store.getState();
  expect(ephemerisCache).toHaveLength(63);
  expect(ephemerisCache.at(-1).dateKey).toBe('2027-03-02');
});

test('one failed request keeps every cached value', async () => {
  const { store } = await createCheckedStore();
  const { ephemerisCache } = store.getState();
  server.use(http.get('*/ephemeris', () => HttpResponse.error(), { once: true }));

  await store.getState().checkEphemeris();

  expect(store.getState().ephemerisStatus).toBe('failed');
  expect(store.getState().ephemerisCache).toBe(ephemerisCache);
});

test('an offline check fails without a request', async () => {
  const { store } = await createCheckedStore({ network: 'offline' });

  expect(store.getState().ephemerisStatus).toBe('failed');
  expect(requests).toEqual([]);
});
