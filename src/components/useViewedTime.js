import { useState } from 'react';

import { selectJdUt, selectViewedPlace } from '../store/selectors';
import { useAppStore, useServices } from '../store/StoreContext';
import { useThrottledStoreValue } from '../store/useThrottledStoreValue';
import { formatClockName, formatTimeUncertainty } from '../utils/formatTime';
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

/** Returns those of the clock's name and the time's uncertainty that apply to `jdUt` at `place`. */
export function useClockNotes(jdUt, place) {
  const { clock } = useServices();
  const [deviceTimeZone] = useState(() => clock.getTimeZone());
  return [formatClockName(jdUt, place, deviceTimeZone), formatTimeUncertainty(jdUt)].filter(
    Boolean,
  );
}
