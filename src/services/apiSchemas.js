import * as v from 'valibot';

export const TIMESTAMP_SCHEMA = v.pipe(v.string(), v.isoTimestamp());

export const ENTITLEMENT_SCHEMA = v.object({
  pro: v.boolean(),
  purchaseId: v.nullable(v.string()),
  purchasedAt: v.nullable(TIMESTAMP_SCHEMA),
});

export const EPHEMERIS_SCHEMA = v.object({
  riseISO: v.nullable(TIMESTAMP_SCHEMA),
  setISO: v.nullable(TIMESTAMP_SCHEMA),
  mag: v.number(),
});
