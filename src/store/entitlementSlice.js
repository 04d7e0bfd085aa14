import { ENTITLEMENT_SCHEMA } from '../services/apiSchemas';

const FREE_ENTITLEMENT = { pro: false, purchaseId: null, purchasedAt: null };

export function createEntitlementSlice({ set, records }) {
  return {
    entitlement: records.read('entitlement', ENTITLEMENT_SCHEMA) ?? FREE_ENTITLEMENT,

    setEntitlement(entitlement) {
      set({ entitlement, reachedTimeLimit: null });
      return records.write('entitlement', entitlement);
    },
  };
}
