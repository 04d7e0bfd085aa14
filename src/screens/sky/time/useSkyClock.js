import { useEffect } from 'react';

import { useIsScreenActive } from '../../../components/useIsScreenActive';
import { useAppStore, useAppStoreApi } from '../../../store/StoreContext';

// The sky turns 15″ a second, so at this rate each update moves it by about half a point.
const UPDATE_INTERVAL_MS_PER_FOV_DEG = 150;

/** Keeps a live sky at the present time while the screen is active, and pauses playback after. */
export function useSkyClock() {
  const store = useAppStoreApi();
  const isScreenActive = useIsScreenActive();
  const isLive = useAppStore((state) => state.isLive);
  const fovDeg = useAppStore((state) => state.camera.fovDeg);

  useEffect(() => {
    if (!isScreenActive || !isLive) return undefined;
    const { refreshLiveTime } = store.getState();
    refreshLiveTime();
    const intervalId = setInterval(refreshLiveTime, fovDeg * UPDATE_INTERVAL_MS_PER_FOV_DEG);
    return () => clearInterval(intervalId);
  }, [store, isScreenActive, isLive, fovDeg]);

  useEffect(
    () => (isScreenActive ? store.getState().pausePlayback : undefined),
    [store, isScreenActive],
  );
}
