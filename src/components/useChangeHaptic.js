import { useEffect, useRef } from 'react';

import { triggerSelectionHaptic } from './haptics';

/** Gives one haptic tick each time that `key` changes to a value other than undefined. */
export function useChangeHaptic(key) {
  const previousKeyRef = useRef(key);
  useEffect(() => {
    if (key !== undefined && key !== previousKeyRef.current) triggerSelectionHaptic();
    previousKeyRef.current = key;
  }, [key]);
}
