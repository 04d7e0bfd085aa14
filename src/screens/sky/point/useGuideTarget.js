import { useMemo } from 'react';

import { createAstronomicalTime } from '../../../astronomy';
import { formatNextRise, isAboveHorizon } from '../../../content/objectStatus';
import { computeObjectState, getSkyObject } from '../../../content/skyObjects';
import { selectJdUt, selectViewedPlace } from '../../../store/selectors';
import { useAppStore } from '../../../store/StoreContext';
import { useThrottledStoreValue } from '../../../store/useThrottledStoreValue';
import { isNearSun } from './sunSafety';

/**
 * Returns { name, riseText, isSafe } for the object that the arrow leads to. `riseText` is null above
 * the horizon. `isSafe` is false for the Sun, and for a direction near the real Sun.
 */
export function useGuideTarget(objectId) {
  const jdUt = useThrottledStoreValue(selectJdUt);
  const viewedPlace = useAppStore(selectViewedPlace);
  const homePlace = useAppStore((state) => state.settings.place);
  const getNowJdUt = useAppStore((state) => state.getNowJdUt);

  return useMemo(() => {
    const state = computeObjectState(objectId, createAstronomicalTime(jdUt), viewedPlace);
    const realSun = computeObjectState('sun', createAstronomicalTime(getNowJdUt()), homePlace);
    return {
      name: getSkyObject(objectId).name,
      riseText: isAboveHorizon(state, viewedPlace)
        ? null
        : formatNextRise(objectId, jdUt, viewedPlace),
      isSafe: objectId !== 'sun' && !isNearSun(state.direction, realSun),
    };
  }, [objectId, jdUt, viewedPlace, homePlace, getNowJdUt]);
}
