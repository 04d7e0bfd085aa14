// The fake store's own record, outside the app's key prefix.
const RECEIPT_KEY = 'fakeStore:receipt';
const EARLIER_PURCHASE_MS = Date.parse('2026-06-21T12:00:00Z');

const FAILURES = {
  cancelled: { status: 'cancelled' },
  pending: { status: 'pending' },
  refused: { status: 'refused', message: 'Your payment method was declined.' },
  unresponsive: new Promise(() => {}),
};

/**
 * A fake of modules/store-billing. Only the server's dev entry accepts its receipts.
 * - `price`: 'refused' or 'unresponsive'.
 * - `purchase`: one of those, 'cancelled', 'pending' or 'invalidReceipt'.
 * - `storeAccount`: 'owner' bought Pro on another phone, which Restore finds.
 */
export function createFakeStoreBilling({ price, purchase, storeAccount }, { storage, clock }) {
  const listeners = new Set();

  const saveReceipt = (purchasedAtMs) =>
    storage.setItem(RECEIPT_KEY, `fake-receipt-${purchasedAtMs}`);
  const createPurchasedResult = (receipt) => ({ status: 'purchased', store: 'apple', receipt });

  async function findPurchase() {
    const receipt = await storage.getItem(RECEIPT_KEY);
    return receipt ? createPurchasedResult(receipt) : { status: 'notFound' };
  }

  return {
    loadProduct: async () => FAILURES[price] ?? { status: 'available', price: '$9.99' },
    findPurchase,
    finishPurchase: async () => {},

    async purchaseProduct() {
      if (purchase in FAILURES) return FAILURES[purchase];
      if (purchase === 'invalidReceipt') return createPurchasedResult('invalid');
      await saveReceipt(clock.getNowMs());
      return findPurchase();
    },

    async restorePurchase() {
      if (storeAccount === 'owner') await saveReceipt(EARLIER_PURCHASE_MS);
      return findPurchase();
    },

    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },

    /** Completes a payment outside the app, as an Ask to Buy approval does. */
    async approvePendingPurchase() {
      await saveReceipt(clock.getNowMs());
      await Promise.all([...listeners].map((listener) => listener()));
    },
  };
}
