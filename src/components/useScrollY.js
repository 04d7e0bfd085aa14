import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

/** `scrollY` is a shared value that follows the Animated.ScrollView with `onScroll={handleScroll}`. */
export function useScrollY() {
  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y));
  return { scrollY, handleScroll };
}
