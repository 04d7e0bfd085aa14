/** Caches `computeValue(key)` without eviction: `key` must come from a small set of primitives. */
export function memoizeByKey(computeValue) {
  const valuesByKey = new Map();
  return (key) => {
    if (!valuesByKey.has(key)) valuesByKey.set(key, computeValue(key));
    return valuesByKey.get(key);
  };
}
