import { useState } from 'react';

/** Returns [height, handleLayout] for a view's `onLayout`. The height is 0 before the first layout. */
export function useLayoutHeight() {
  const [height, setHeight] = useState(0);
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)];
}
