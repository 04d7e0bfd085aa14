import { startTransition, useEffect, useState } from 'react';

import { searchUpcomingEvents } from './model/upcomingEvents';

/** Returns the events from `night` on, or null while the search runs in timer callbacks. */
export function useUpcomingEvents(night) {
  const [result, setResult] = useState(null);

  useEffect(() => {
    const search = searchUpcomingEvents(night);
    let timeoutId = setTimeout(advanceSearch);

    function advanceSearch() {
      const { done, value } = search.next();
      if (done) startTransition(() => setResult({ night, events: value }));
      else timeoutId = setTimeout(advanceSearch);
    }

    return () => clearTimeout(timeoutId);
  }, [night]);

  return result?.night === night ? result.events : null;
}
