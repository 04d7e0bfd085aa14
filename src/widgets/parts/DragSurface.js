import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createAdjustableProps } from '../../components/accessibility';
import { useStableCallback } from '../../components/useStableCallback';
import { CANVAS_WIDTH } from './canvasLayout';

/**
 * Makes the WidgetCanvas inside it draggable. Points are in canvas units:
 * `onDragStart(point)` on touch, `onDrag(point, previousPoint)` on each move, and
 * `onDragEnd(point, velocityPerSecond)` on release. A screen reader announces `label` and
 * `valueText`, and its swipes call `onAdjust(1)` or `onAdjust(-1)`.
 */
export function DragSurface({
  label,
  valueText,
  testID,
  onDragStart,
  onDrag,
  onDragEnd,
  onAdjust,
  children,
}) {
  const getHandlers = useStableCallback(() => ({ onDragStart, onDrag, onDragEnd }));

  return (
    <View {...createAdjustableProps({ label, valueText, onAdjust })} testID={testID}>
      {children}
      <PanLayer gestureTestId={testID} getHandlers={getHandlers} />
    </View>
  );
}

// A GestureDetector reconfigures its native handler whenever it renders, so it has its own layer.
const PanLayer = memo(function PanLayer({ gestureTestId, getHandlers }) {
  const [unitsPerPoint, setUnitsPerPoint] = useState(1);
  const convertToCanvas = (x, y) => ({ x: x * unitsPerPoint, y: y * unitsPerPoint });

  // With no minimum distance the pan activates before a parent scroll view passes its touch slop.
  const panGesture = Gesture.Pan()
    .withTestId(gestureTestId)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => getHandlers().onDragStart?.(convertToCanvas(x, y)))
    .onChange(({ x, y, changeX, changeY }) =>
      getHandlers().onDrag(convertToCanvas(x, y), convertToCanvas(x - changeX, y - changeY)),
    )
    .onFinalize(({ x, y, velocityX, velocityY }) =>
      getHandlers().onDragEnd?.(convertToCanvas(x, y), convertToCanvas(velocityX, velocityY)),
    );

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0) setUnitsPerPoint(CANVAS_WIDTH / layout.width);
  }

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} onLayout={handleLayout} style={styles.layer} />
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0 } });
