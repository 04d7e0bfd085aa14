import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';

import { searchUpcomingEvents } from './model/upcomingEvents';

/**
 * Returns the events from `night` on, or null until their search has finished. The search runs in
 * timer callbacks, and only while the screen has focus.
 */
export function useUpcomingEvents(night) {
  const [result, setResult] = useState(null);
  const events = result?.night === night ? result.events : null;
  const shouldSearch = useIsFocused() && !events;

  useEffect(() => {
    if (!shouldSearch) return undefined;
    const search = searchUpcomingEvents(night);
    let timeoutId = setTimeout(advanceSearch);

    function advanceSearch() {
      const { done, value } = search.next();
      if (done) startTransition(() => setResult({ night, events: value }));
      else timeoutId = setTimeout(advanceSearch);
    }

    return () => clearTimeout(timeoutId);
  }, [night, shouldSearch]);

  return events;
}
