import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useStableCallback } from '../../components/useStableCallback';
import { panView, zoomView } from './editorView';

const DRAG_THRESHOLD = 10;

// A GestureDetector reconfigures its native handlers whenever it renders, so its props are stable.
const GestureLayer = memo(function GestureLayer({ size, onViewChange, onMovingChange, onTap }) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(DRAG_THRESHOLD)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      onViewChange((view) => panView(view, { x: changeX, y: changeY })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - size.width / 2, y: focalY - size.height / 2 };
      onViewChange((view) => zoomView(view, scaleChange, focus));
    });
  for (const gesture of [pan, pinch]) {
    gesture.onStart(() => onMovingChange(true)).onEnd(() => onMovingChange(false));
  }
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x, y }) => onTap({ x, y }));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

/** Pan, pinch and tap over a chart of `size`. `onViewChange` is a React state setter. */
export function ChartGestures({ onTap, ...layerProps }) {
  const handleTap = useStableCallback(onTap);
  return <GestureLayer {...layerProps} onTap={handleTap} />;
}
