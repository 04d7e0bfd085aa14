const IDLE_PURCHASE = { status: 'idle' };
const BUSY_STATUSES = ['buying', 'restoring'];
// A payment has started in these states, so they are shown until they are resolved.
const UNRESOLVED_STATUSES = ['pending', 'unverified'];

export const selectIsPurchaseBusy = (state) => BUSY_STATUSES.includes(state.purchase.status);

export function createPurchaseSlice({ set, get, services: { billing } }) {
  const isUnresolved = ({ status }) => UNRESOLVED_STATUSES.includes(status);

  /** Only the status 'owned' has an `entitlement`, so no failure changes the cached one. */
  async function applyResult({ entitlement, ...purchase }) {
    set({ purchase });
    if (entitlement) await get().setEntitlement(entitlement);
  }

  async function runOperation(busyStatus, operation) {
    if (selectIsPurchaseBusy(get())) return;
    set({ purchase: { status: busyStatus } });
    await applyResult(await operation());
  }

  async function resumePurchase() {
    const canResume = () => !get().entitlement.pro && !selectIsPurchaseBusy(get());
    if (!canResume()) return;
    const result = await billing.resume();
    if (result.entitlement || (isUnresolved(result) && canResume())) await applyResult(result);
  }

  return {
    /** { status, message? }: 'idle', a busy status, or the last result of services/billing.js. */
    purchase: IDLE_PURCHASE,

    buyPro: () => runOperation('buying', billing.buy),
    restorePro: () => runOperation('restoring', billing.restore),
    retryVerification: () => runOperation('restoring', billing.resume),
    resumePurchase,

    dismissPurchaseResult() {
      if (selectIsPurchaseBusy(get()) || isUnresolved(get().purchase)) return;
      set({ purchase: IDLE_PURCHASE });
    },

    /** Completes a paid purchase now and on each store update. Returns the stop function. */
    watchPurchases() {
      const subscription = billing.addUpdateListener(resumePurchase);
      resumePurchase();
      return () => subscription.remove();
    },
  };
}
