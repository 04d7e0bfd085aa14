import { useState } from 'react';

import { convertUnixMsToJulianDay } from '../astronomy/calendar';
import { useServices } from '../store/StoreContext';

/** Returns the real time at which the calling component mounted. */
export function useMountJdUt() {
  const { clock } = useServices();
  const [jdUt] = useState(() => convertUnixMsToJulianDay(clock.getNowMs()));
  return jdUt;
}
