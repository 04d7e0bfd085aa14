import { serverErrorHandlers } from '../../dev/apiHandlers';
import { createNetworkServices } from '../../test/createTestServices';
import { setUpMockApiServer } from '../../test/mockApiServer';

const { server } = setUpMockApiServer();

afterEach(() => jest.useRealTimers());

test("restore resolves to the server's entitlement", async () => {
  const { billing } = createNetworkServices({ storeAccount: 'owner' });

  expect(await billing.restore()).toMatchObject({
    status: 'owned',
    entitlement: { pro: true, purchasedAt: '2026-06-21T12:00:00.000Z' },
  });
});

test('buy finishes a verified transaction', async () => {
  const { billing, storeBilling } = createNetworkServices();
  jest.spyOn(storeBilling, 'finishPurchase');

  await billing.buy();

  expect(storeBilling.finishPurchase).toHaveBeenCalledWith('thuban_pro');
});

test('buy leaves an unverified transaction unfinished', async () => {
  server.use(...serverErrorHandlers);
  const { billing, storeBilling } = createNetworkServices();
  jest.spyOn(storeBilling, 'finishPurchase');

  expect(await billing.buy()).toEqual({ status: 'unverified' });
  expect(storeBilling.finishPurchase).not.toHaveBeenCalled();
});

test('buy does not open the store while offline', async () => {
  const { billing, storeBilling } = createNetworkServices({ network: 'offline' });
  jest.spyOn(storeBilling, 'purchaseProduct');

  expect(await billing.buy()).toEqual({ status: 'offline' });
  expect(storeBilling.purchaseProduct).not.toHaveBeenCalled();
});

test('resume reports a paid purchase as unverified while offline', async () => {
  const { billing, storeBilling } = createNetworkServices({ network: 'offline' });
  await storeBilling.purchaseProduct();

  expect(await billing.resume()).toEqual({ status: 'unverified' });
});

test('a native exception becomes a refusal', async () => {
  const { billing, storeBilling } = createNetworkServices();
  jest.spyOn(storeBilling, 'purchaseProduct').mockRejectedValue(new Error('activity is null'));

  expect(await billing.buy()).toEqual({ status: 'refused' });
});

test.each(['getPrice', 'buy'])(
  '%s is offline when the product takes 10 s to load',
  async (method) => {
    jest.useFakeTimers();
    const result = createNetworkServices({ price: 'unresponsive' }).billing[method]();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toEqual({ status: 'offline' });
  },
);

test("time in the store's sheet has no timeout", async () => {
  jest.useFakeTimers();
  const handleResult = jest.fn();
  createNetworkServices({ purchase: 'unresponsive' }).billing.buy().then(handleResult);

  await jest.advanceTimersByTimeAsync(600_000);

  expect(handleResult).not.toHaveBeenCalled();
});
