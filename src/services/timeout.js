export const NETWORK_TIMEOUT_MS = 10_000;

/** Settles as `promise` does, or resolves to `timeoutResult` after `timeoutMs`. */
export function applyTimeout(promise, timeoutMs, timeoutResult) {
  let timeoutId;
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(() => resolve(timeoutResult), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId));
}
