import { useMemo } from 'react';

import { createAstronomicalTime } from '../../../astronomy';
import { computeObjectState } from '../../../content/skyObjects';
import { selectJdUt, selectViewedPlace } from '../../../store/selectors';
import { useAppStore } from '../../../store/StoreContext';
import { useThrottledStoreValue } from '../../../store/useThrottledStoreValue';
import { isNearSun } from './sunSafety';

/** Returns false for the Sun, and for an object in a direction near the real Sun. */
export function useIsGuidanceSafe(objectId) {
  const jdUt = useThrottledStoreValue(selectJdUt);
  const viewedPlace = useAppStore(selectViewedPlace);
  const homePlace = useAppStore((state) => state.settings.place);
  const getNowJdUt = useAppStore((state) => state.getNowJdUt);

  return useMemo(() => {
    const state = computeObjectState(objectId, createAstronomicalTime(jdUt), viewedPlace);
    const realSun = computeObjectState('sun', createAstronomicalTime(getNowJdUt()), homePlace);
    return objectId !== 'sun' && !isNearSun(state.direction, realSun);
  }, [objectId, jdUt, viewedPlace, homePlace, getNowJdUt]);
}
