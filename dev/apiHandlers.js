import { delay, http, HttpResponse } from 'msw';

import { computeReferenceEphemeris } from './referenceEphemeris';

const EPHEMERIS_PATH = '*/ephemeris';
const VERIFY_PATH = '*/entitlement/verify';

function resolveEphemeris({ request }) {
  const { body, date } = Object.fromEntries(new URL(request.url).searchParams);
  return HttpResponse.json(computeReferenceEphemeris(body, date));
}

async function resolveEntitlement({ request }) {
  const { receipt } = await request.json();
  const purchasedAtMs = receipt.match(/^fake-receipt-(\d+)$/)?.[1];
  if (!purchasedAtMs) return HttpResponse.json({ pro: false, purchaseId: null, purchasedAt: null });
  return HttpResponse.json({
    pro: true,
    purchaseId: `fake-purchase-${purchasedAtMs}`,
    purchasedAt: new Date(Number(purchasedAtMs)).toISOString(),
  });
}

function createHandlers(ephemerisResolver, entitlementResolver = ephemerisResolver) {
  return [http.get(EPHEMERIS_PATH, ephemerisResolver), http.post(VERIFY_PATH, entitlementResolver)];
}

/** msw handlers that behave as the server's dev entry does. */
export const successHandlers = createHandlers(resolveEphemeris, resolveEntitlement);

export const serverErrorHandlers = createHandlers(() =>
  HttpResponse.text('Internal Server Error', { status: 500 }),
);

/** `durationMs` is a number or 'infinite'. */
export function createDelayedHandlers(durationMs) {
  // A resolver that returns no response passes the request to the next handler.
  return [...createHandlers(() => delay(durationMs)), ...successHandlers];
}
