import { useRef } from 'react';

import { clampValue } from '../../astronomy/angles';
import { findDetent } from './detents';

/**
 * Returns DragSurface handlers that change a useWidgetValue by `computeChange(point, previousPoint)`
 * and hold it on any of `detents` within `snapRadius`. A screen reader moves it by `adjustStep`.
 */
export function useDetentDrag(
  { value, setValue },
  { minimum, maximum, detents, snapRadius, adjustStep, computeChange },
) {
  // The finger's own position, without which small movements could never leave a detent.
  const unsnappedValueRef = useRef(value);

  function setSnappedValue(nextValue, radius) {
    unsnappedValueRef.current = clampValue(nextValue, minimum, maximum);
    setValue(findDetent(detents, nextValue, radius)?.value ?? nextValue);
  }

  return {
    onDragStart: () => setSnappedValue(value, 0),
    onDrag: (point, previousPoint) =>
      setSnappedValue(unsnappedValueRef.current + computeChange(point, previousPoint), snapRadius),
    onAdjust: (direction) => setSnappedValue(value + direction * adjustStep, adjustStep / 2),
  };
}
