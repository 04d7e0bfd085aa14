import { applyTimeout, NETWORK_TIMEOUT_MS } from './timeout';

const PRO_PRODUCT_ID = 'thuban_pro';
const OFFLINE_RESULT = { status: 'offline' };
const UNVERIFIED_RESULT = { status: 'unverified' };

/**
 * Billing for the Pro product: calls `storeBilling` (modules/store-billing), then the server.
 *
 * No method rejects. Each resolves to { status }, where `status` is one of the store's or:
 * - 'owned', with `entitlement`: the server confirmed the receipt.
 * - 'unverified': the store has a purchase, and the server gave no answer.
 * - 'rejected': the server found that the receipt grants nothing.
 */
export function createBilling({ storeBilling, api, network }) {
  async function runOnline(operation) {
    return (await network.isOffline()) ? OFFLINE_RESULT : operation();
  }

  function loadProduct() {
    const request = storeBilling.loadProduct(PRO_PRODUCT_ID);
    return applyTimeout(request, NETWORK_TIMEOUT_MS, OFFLINE_RESULT);
  }

  async function verifyPurchase(storeResult) {
    if (storeResult.status !== 'purchased') return storeResult;
    if (await network.isOffline()) return UNVERIFIED_RESULT;
    const entitlement = await api.verifyEntitlement(storeResult).catch(() => null);
    if (!entitlement) return UNVERIFIED_RESULT;
    if (!entitlement.pro) return { status: 'rejected' };
    // The store still lists a finished purchase, so `resume` recovers one that is not saved.
    await storeBilling.finishPurchase(PRO_PRODUCT_ID);
    return { status: 'owned', entitlement };
  }

  async function purchaseProduct() {
    const priceResult = await loadProduct();
    if (priceResult.status !== 'available') return priceResult;
    // No timeout applies while the store's sheet is open.
    return storeBilling.purchaseProduct(PRO_PRODUCT_ID);
  }

  const restorePurchase = () => storeBilling.restorePurchase(PRO_PRODUCT_ID);
  const handleException = () => ({ status: 'refused' });
  const resolveEntitlement = (storeRequest) =>
    storeRequest.then(verifyPurchase).catch(handleException);

  return {
    getPrice: () => runOnline(loadProduct).catch(handleException),
    buy: () => resolveEntitlement(runOnline(purchaseProduct)),
    restore: () => resolveEntitlement(runOnline(restorePurchase)),
    /** Verifies a purchase in the store's on-device list, without showing any store interface. */
    resume: () => resolveEntitlement(storeBilling.findPurchase(PRO_PRODUCT_ID)),
    /** Calls `listener` when the result of `resume` may have changed. Returns { remove }. */
    addUpdateListener: (listener) => storeBilling.addListener('onPurchaseUpdate', listener),
  };
}
