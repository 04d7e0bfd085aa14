import { useCallback, useSyncExternalStore } from 'react';

import { convertUnixMsToJulianDay } from '../../astronomy';
import { useIsScreenActive } from '../../components/useIsScreenActive';
import { useServices } from '../../store/StoreContext';

const MS_PER_MINUTE = 60_000;
const POLL_INTERVAL_MS = 5000;

/** Returns the jdUt of the current minute. It advances while the screen is visible, and on return. */
export function useCurrentMinute() {
  const { clock } = useServices();
  const isActive = useIsScreenActive();
  const subscribe = useCallback(
    (onChange) => {
      const intervalId = isActive ? setInterval(onChange, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [isActive],
  );
  const minuteCount = useSyncExternalStore(subscribe, () =>
    Math.floor(clock.getNowMs() / MS_PER_MINUTE),
  );
  return convertUnixMsToJulianDay(minuteCount * MS_PER_MINUTE);
}
