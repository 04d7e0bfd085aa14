import { useEffect, useState } from 'react';

import { triggerSelectionHaptic } from '../../components/haptics';

// A goal must stay met this long, so that sweeping past its value does not count.
const HOLD_DURATION_MS = 350;
const CONFIRMATION_DURATION_MS = 2200;

/**
 * Latches the goals that the user has met. A goal that is met on mount counts only after it has
 * been unmet. `latestId` is the goal reached last, until its confirmation times out.
 */
export function useGoalProgress(goals) {
  const metIds = goals.filter((goal) => goal.isMet).map((goal) => goal.id);
  const [initiallyMetIds, setInitiallyMetIds] = useState(metIds);
  const [reachedIds, setReachedIds] = useState([]);
  const [latestId, setLatestId] = useState(null);

  if (initiallyMetIds.some((id) => !metIds.includes(id))) {
    setInitiallyMetIds(initiallyMetIds.filter((id) => metIds.includes(id)));
  }
  const pendingId = metIds.find((id) => !reachedIds.includes(id) && !initiallyMetIds.includes(id));

  useEffect(() => {
    if (pendingId === undefined) return undefined;
    const timeoutId = setTimeout(() => {
      triggerSelectionHaptic();
      setReachedIds((ids) => [...ids, pendingId]);
      setLatestId(pendingId);
    }, HOLD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [pendingId]);

  useEffect(() => {
    if (latestId === null) return undefined;
    const timeoutId = setTimeout(() => setLatestId(null), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [latestId]);

  return { reachedIds, latestId };
}
