import { useState } from 'react';

import { convertToCalendarDate } from '../astronomy';
import { useAppStore } from '../store/StoreContext';

/** Returns the real time at which the calling component mounted. */
export function useMountJdUt() {
  const getNowJdUt = useAppStore((state) => state.getNowJdUt);
  const [jdUt] = useState(getNowJdUt);
  return jdUt;
}

export function useMountYear() {
  return convertToCalendarDate(useMountJdUt()).year;
}
