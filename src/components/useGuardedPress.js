import { createContext, useContext, useId, useRef } from 'react';

// Between the starts of the two touches.
const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 24;

/** A ref to the last tap that pressed a control, shared by every screen and modal window. */
export const LastTapContext = createContext(null);

function readTouch({ nativeEvent }) {
  const { pageX, pageY } = nativeEvent.changedTouches[0];
  // The platform's time of the touch, which a busy JS thread does not delay. Browsers spell it
  // `timeStamp`.
  return { x: pageX, y: pageY, timeMs: nativeEvent.timestamp ?? nativeEvent.timeStamp };
}

function isDoubleTap(firstTap, secondTap) {
  // Negative for a stale touch, such as the start of a scroll, that precedes a press without one.
  const intervalMs = secondTap.timeMs - firstTap.timeMs;
  return (
    intervalMs >= 0 &&
    intervalMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(secondTap.x - firstTap.x, secondTap.y - firstTap.y) < DOUBLE_TAP_RADIUS
  );
}

/**
 * Returns Pressable props that call `onPress`, except for the second tap of a double tap that began
 * on another control, or on this one while it had another `actionName`. A screen reader, keyboard or
 * mouse press has no touch, and always passes.
 */
export function useGuardedPress(onPress, actionName) {
  const actionId = `${useId()}:${actionName}`;
  const lastTapRef = useContext(LastTapContext);
  const tapRef = useRef(null);

  function recordTouch(event) {
    tapRef.current = { ...readTouch(event), actionId };
  }

  function handlePress(event) {
    const tap = tapRef.current;
    tapRef.current = null;
    if (tap) {
      const lastTap = lastTapRef.current;
      if (lastTap && lastTap.actionId !== actionId && isDoubleTap(lastTap, tap)) return;
      lastTapRef.current = tap;
    }
    onPress(event);
  }

  return { onTouchStart: recordTouch, onPress: handlePress };
}
