import { StyleSheet } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scrim } from '../../components/Scrim';

const FADE_SCROLL_RANGE = [0, 20];
const EDGE_HEIGHT = 14;

/** Hides the page where it scrolls under the status bar. At rest it is clear, and the stars show. */
export function StatusBarCover({ scrollY }) {
  const { top } = useSafeAreaInsets();
  const height = top + EDGE_HEIGHT;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), FADE_SCROLL_RANGE, [0, 1], Extrapolation.CLAMP),
  }));

  return (
    <Animated.View testID="status-bar-cover" style={[styles.cover, { height }, fadeStyle]}>
      <Scrim opacities={[1, 1, 0]} locations={[0, top / height, 1]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
