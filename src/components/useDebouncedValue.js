import { useEffect, useState } from 'react';

/** Returns the last `value` that stayed unchanged for `delayMs`, and `initialValue` until then. */
export function useDebouncedValue(value, delayMs, initialValue = value) {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);
  return debouncedValue;
}
