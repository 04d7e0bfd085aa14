import createClient from 'openapi-fetch';
import * as v from 'valibot';

import { ENTITLEMENT_SCHEMA, EPHEMERIS_SCHEMA } from './apiSchemas';
import { NETWORK_TIMEOUT_MS } from './timeout';

/** @typedef {import('./generated/apiTypes').components['schemas']} Schemas */

/** The response is validated because a captive portal can answer any request with status 200. */
async function fetchValidated(schema, sendRequest) {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), NETWORK_TIMEOUT_MS);
  try {
    const { data, response } = await sendRequest(controller.signal);
    if (!response.ok) throw new Error(`API response status must be 2xx, got ${response.status}`);
    return v.parse(schema, data);
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Each method rejects on a network error, a timeout, an error status or a malformed response. */
export function createApi(baseUrl) {
  if (!baseUrl) throw new TypeError('baseUrl is required: set EXPO_PUBLIC_API_URL for the build');
  /** @type {import('openapi-fetch').Client<import('./generated/apiTypes').paths>} */
  const client = createClient({ baseUrl, credentials: 'omit' });

  return {
    /** @type {(body: Schemas['Body'], date: string) => Promise<Schemas['Ephemeris']>} */
    fetchEphemeris: (body, date) =>
      fetchValidated(EPHEMERIS_SCHEMA, (signal) =>
        client.GET('/ephemeris', { params: { query: { body, date } }, signal }),
      ),

    /** @type {(purchase: Schemas['VerificationRequest']) => Promise<Schemas['Entitlement']>} */
    verifyEntitlement: ({ store, receipt }) =>
      fetchValidated(ENTITLEMENT_SCHEMA, (signal) =>
        client.POST('/entitlement/verify', { body: { store, receipt }, signal }),
      ),
  };
}
