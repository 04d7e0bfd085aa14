import { act, renderHook } from '@testing-library/react-native';

import { useGoalProgress } from './useGoalProgress';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Each step is [isMet, durationMs]. */
function isGoalReachedAfter(...steps) {
  const { result, rerender } = renderHook((isMet) => useGoalProgress([{ id: 'goal', isMet }]), {
    initialProps: steps[0][0],
  });
  for (const [isMet, durationMs] of steps) {
    rerender(isMet);
    act(() => jest.advanceTimersByTime(durationMs));
  }
  return result.current.reachedIds.includes('goal');
}

test('a goal stays reached after it becomes unmet', () => {
  expect(isGoalReachedAfter([false, 0], [true, 1000], [false, 5000])).toBe(true);
});

test('a goal that is met for 50 ms is not reached', () => {
  expect(isGoalReachedAfter([false, 0], [true, 50], [false, 5000])).toBe(false);
});

test('a goal that is met on opening is not reached', () => {
  expect(isGoalReachedAfter([true, 5000])).toBe(false);
});

test('a goal that is met on opening is reached by returning to it', () => {
  expect(isGoalReachedAfter([true, 0], [false, 0], [true, 1000])).toBe(true);
});
