import { selectJdUt, selectViewedPlace } from '../store/selectors';
import { useAppStore } from '../store/StoreContext';
import { useThrottledStoreValue } from '../store/useThrottledStoreValue';
import { getLocalDateTime } from '../utils/localTime';

/** The viewed place, with the time that `selectTime` picks and its local calendar fields. */
export function useViewedTime(selectTime = selectJdUt) {
  const jdUt = useThrottledStoreValue(selectTime);
  const place = useAppStore(selectViewedPlace);
  return { jdUt, place, localTime: getLocalDateTime(jdUt, place) };
}

export function useCurrentYear() {
  const getNowJdUt = useAppStore((state) => state.getNowJdUt);
  const place = useAppStore(selectViewedPlace);
  return getLocalDateTime(getNowJdUt(), place).year;
}
