import { DEV_PRO_ENTITLEMENT } from '../../dev/applyStartOptions';
import { serverErrorHandlers } from '../../dev/apiHandlers';
import { createTestStore } from '../../test/createTestStore';
import { createNetworkServices } from '../../test/createTestServices';
import { setUpMockApiServer } from '../../test/mockApiServer';
import { createAppStore } from './createAppStore';

const { server, requests } = setUpMockApiServer();

function createPurchaseStore({ pro, ...options } = {}) {
  return createTestStore({ pro, services: createNetworkServices(options) });
}

test('a purchase is cached for the next launch', async () => {
  const { store, services } = await createPurchaseStore();
  await store.getState().buyPro();

  const restartedStore = await createAppStore(services);

  expect(restartedStore.getState().entitlement.pro).toBe(true);
});

test('a second tap does not start a second purchase', async () => {
  const { store } = await createPurchaseStore();

  await Promise.all([store.getState().buyPro(), store.getState().buyPro()]);

  expect(requests).toHaveLength(1);
});

test.each([
  ['restorePro', {}, 'notFound'],
  ['restorePro', { network: 'offline' }, 'offline'],
  ['buyPro', { purchase: 'refused' }, 'refused'],
  ['buyPro', { purchase: 'invalidReceipt' }, 'rejected'],
])('%s with %j keeps the cached entitlement', async (action, options, expectedStatus) => {
  const { store } = await createPurchaseStore({ pro: true, ...options });

  await store.getState()[action]();

  expect(store.getState().purchase.status).toBe(expectedStatus);
  expect(store.getState().entitlement).toEqual(DEV_PRO_ENTITLEMENT);
});

test('a paid but unverified purchase completes after a restart', async () => {
  const { store, services } = await createPurchaseStore();
  server.use(...serverErrorHandlers);
  await store.getState().buyPro();
  expect(store.getState().entitlement.pro).toBe(false);
  server.resetHandlers();

  const restartedStore = await createAppStore(services);
  await restartedStore.getState().resumePurchase();

  expect(restartedStore.getState().entitlement.pro).toBe(true);
});

test('a pending purchase unlocks Pro when the store approves it', async () => {
  const { store, services } = await createPurchaseStore({ purchase: 'pending' });
  store.getState().watchPurchases();
  await store.getState().buyPro();

  await services.storeBilling.approvePendingPurchase();

  expect(store.getState().entitlement.pro).toBe(true);
});

test('a launch without a purchase sends no request and reports nothing', async () => {
  const { store } = await createPurchaseStore();

  await store.getState().resumePurchase();

  expect(requests).toEqual([]);
  expect(store.getState().purchase.status).toBe('idle');
});

test.each([
  ['cancelled', 'idle'],
  ['pending', 'pending'],
])('dismissing the result %s leaves the status %s', async (purchase, expectedStatus) => {
  const { store } = await createPurchaseStore({ purchase });
  await store.getState().buyPro();

  store.getState().dismissPurchaseResult();

  expect(store.getState().purchase.status).toBe(expectedStatus);
});
