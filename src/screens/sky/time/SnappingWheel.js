import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  cancelAnimation,
  clamp,
  Easing,
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createAdjustableProps } from '../../../components/accessibility';
import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import { triggerSelectionHaptic } from '../../../components/haptics';
import { listWheelValues } from './listWheelValues';

export const WHEEL_ROW_HEIGHT = 34;

const RENDERED_ROW_RADIUS = 6;
// A fling travels as far as its release velocity would in this time.
const FLING_DURATION_SECONDS = 0.25;
const SNAP_CONFIG = { duration: 420, easing: Easing.out(Easing.cubic) };

/** A wheel over the integers from `minimum` to `maximum`. It reports a value when it comes to rest. */
export function SnappingWheel({
  label,
  height,
  minimum,
  maximum,
  value,
  formatValue,
  onValueChange,
}) {
  const position = useSharedValue(value);
  // The row at the centre while the wheel moves; null at rest.
  const [movingValue, setMovingValue] = useState(null);
  const isMoving = movingValue !== null;

  useEffect(() => {
    if (!isMoving) position.set(value);
  }, [position, value, isMoving]);

  function handleDetent(centerValue) {
    triggerSelectionHaptic();
    setMovingValue((previousValue) => (previousValue === null ? null : centerValue));
  }

  function selectValue(newValue) {
    setMovingValue(null);
    const limitedValue = clamp(newValue, minimum, maximum);
    if (limitedValue !== value) onValueChange(limitedValue);
  }

  useAnimatedReaction(
    () => Math.round(position.get()),
    (centerValue, previousValue) => {
      if (isMoving && centerValue !== previousValue) scheduleOnRN(handleDetent, centerValue);
    },
  );

  const dragGesture = Gesture.Pan()
    .minDistance(4)
    .onStart(() => {
      cancelAnimation(position);
      scheduleOnRN(setMovingValue, Math.round(position.get()));
    })
    .onChange(({ changeY }) => {
      position.set(clamp(position.get() - changeY / WHEEL_ROW_HEIGHT, minimum, maximum));
    })
    .onEnd(({ velocityY }) => {
      const flingRows = (-velocityY * FLING_DURATION_SECONDS) / WHEEL_ROW_HEIGHT;
      const restValue = clamp(Math.round(position.get() + flingRows), minimum, maximum);
      position.set(
        withTiming(restValue, SNAP_CONFIG, (isFinished) => {
          if (isFinished) scheduleOnRN(selectValue, restValue);
        }),
      );
    });
  const tapGesture = Gesture.Tap().onEnd(({ y }) => {
    cancelAnimation(position);
    scheduleOnRN(selectValue, Math.round(position.get() + (y - height / 2) / WHEEL_ROW_HEIGHT));
  });

  const center = movingValue ?? value;
  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        {...createAdjustableProps({
          label,
          valueText: formatValue(value),
          onAdjust: (direction) => selectValue(value + direction),
        })}
        collapsable={false}
        style={[styles.wheel, { height }]}
      >
        {listWheelValues({ center, radius: RENDERED_ROW_RADIUS, minimum, maximum }).map((row) => (
          <WheelRow key={row} value={row} position={position} text={formatValue(row)} />
        ))}
      </View>
    </GestureDetector>
  );
}

function WheelRow({ value, position, text }) {
  const rowStyle = useAnimatedStyle(() => {
    const offsetRows = value - position.get();
    return {
      opacity: interpolate(Math.abs(offsetRows), [0, 1, 3], [1, 0.55, 0.1], 'clamp'),
      transform: [{ translateY: offsetRows * WHEEL_ROW_HEIGHT }],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.row, rowStyle]}>
      <AppText
        variant="figure"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  wheel: { overflow: 'hidden', justifyContent: 'center' },
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: WHEEL_ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { fontSize: 17 },
});
