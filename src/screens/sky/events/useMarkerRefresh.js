import { useEffect } from 'react';

import { createHorizonMarkers, parseMarkerId } from '../../../content/horizonMarkers';
import { selectTargetJdUt, selectViewedPlace } from '../../../store/selectors';
import { useAppStoreApi } from '../../../store/StoreContext';
import { useThrottledStoreValue } from '../../../store/useThrottledStoreValue';
import { getLocalDateTime } from '../../../utils/localTime';
import { getMarkerContext } from './markerGroups';

function selectMarkerYear(state) {
  if (state.markers.length === 0) return null;
  return getLocalDateTime(selectTargetJdUt(state), selectViewedPlace(state)).year;
}

/** Recomputes the horizon markers when the viewed year changes, since they follow Earth's tilt. */
export function useMarkerRefresh() {
  const store = useAppStoreApi();
  const markerYear = useThrottledStoreValue(selectMarkerYear);

  useEffect(() => {
    if (markerYear === null) return;
    const state = store.getState();
    const markerIds = state.markers.map(({ id }) => id).filter(parseMarkerId);
    const fixedMarkers = state.markers.filter(({ id }) => !markerIds.includes(id));
    state.setMarkers([
      ...fixedMarkers,
      ...createHorizonMarkers(markerIds, getMarkerContext(state)),
    ]);
  }, [store, markerYear]);
}
