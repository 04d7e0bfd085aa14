import { useEffect, useState } from 'react';

import { useAppStoreApi } from './StoreContext';

const THROTTLE_INTERVAL_MS = 100;

/**
 * Like useAppStore, but renders at most ten times a second. For text that follows the sky's time.
 * `selector` must be a module-level function.
 */
export function useThrottledStoreValue(selector) {
  const store = useAppStoreApi();
  const [value, setValue] = useState(() => selector(store.getState()));

  useEffect(() => {
    let timeoutId = null;
    let publishedValue;

    function publishValue() {
      timeoutId = null;
      const currentValue = selector(store.getState());
      if (currentValue === publishedValue) return;
      publishedValue = currentValue;
      setValue(currentValue);
      timeoutId = setTimeout(publishValue, THROTTLE_INTERVAL_MS);
    }

    publishValue();
    const unsubscribe = store.subscribe(() => {
      if (timeoutId === null) publishValue();
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [store, selector]);

  return value;
}
