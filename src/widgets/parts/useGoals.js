import { useMemo } from 'react';

/** Returns the `goals` of a GoalList from { [goalId]: isMet }, labelled by `t('goals.<goalId>')`. */
export function useGoals(t, isMetById) {
  const labels = useMemo(() => t('goals', { returnObjects: true }), [t]);
  return Object.entries(isMetById).map(([id, isMet]) => ({ id, isMet, label: labels[id] }));
}
