import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 60;
const MAX_STAGGER_INDEX = 6;
const RISE_DISTANCE = 20;
const ENTRANCE_CONFIG = { duration: 320, easing: Easing.out(Easing.cubic) };

/** Fades its children in and up on mount, later for a higher `index`. */
export function StaggeredEntrance({ index = 0, style, children }) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  useEffect(() => {
    const delayMs = Math.min(index, MAX_STAGGER_INDEX) * STAGGER_MS;
    progress.set(withDelay(delayMs, withTiming(1, ENTRANCE_CONFIG)));
  }, [index, progress]);

  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
