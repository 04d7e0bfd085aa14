import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';

/**
 * Mounts `children` in an interruptible render after the first paint. If the screen loses focus
 * before that render commits, they mount when it regains focus.
 */
export function DeferredContent({ children }) {
  const canMount = useDeferredValue(useIsFocused(), false);
  const [isMounted, setIsMounted] = useState(false);
  if (canMount && !isMounted) setIsMounted(true);
  return isMounted ? children : null;
}
