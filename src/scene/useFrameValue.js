import { useEffect, useState } from 'react';

/**
 * Returns `selectValue(frame)` for the latest frame, at most once per `intervalMs`, or null before
 * the first frame. `selectValue` is a module-level function that returns a primitive.
 */
export function useFrameValue(controller, selectValue, intervalMs) {
  const [value, setValue] = useState(null);

  useEffect(() => {
    let timeoutId = null;
    function scheduleUpdate() {
      timeoutId ??= setTimeout(() => {
        timeoutId = null;
        setValue(selectValue(controller.getFrame()));
      }, intervalMs);
    }
    if (controller.getFrame()) scheduleUpdate();
    const unsubscribe = controller.subscribe(scheduleUpdate);
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [controller, selectValue, intervalMs]);

  return value;
}
