import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Polygon } from 'react-native-svg';

import { SvgPicture } from '../../../components/svg/SvgPicture';
import { useStyles, useTheme } from '../../../components/ThemeContext';

const WIDTH = 56;
const HEIGHT = 40;
const PERIOD_MS = 2600;
const TRACK_POINT_COUNT = 48;

/** Returns the offset from the centre at `fraction` of one circuit. */
function computeTrackOffset(fraction) {
  'worklet';
  const angleRad = 2 * Math.PI * fraction;
  return { x: 21 * Math.cos(angleRad), y: 10 * Math.sin(2 * angleRad) };
}

const TRACK_POINTS = Array.from({ length: TRACK_POINT_COUNT }, (_, index) => {
  const { x, y } = computeTrackOffset(index / TRACK_POINT_COUNT);
  return `${WIDTH / 2 + x},${HEIGHT / 2 + y}`;
}).join(' ');

/** A phone that traces the figure of eight by which a compass is calibrated. */
export function FigureEight() {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const fraction = useSharedValue(0);
  const phoneStyle = useAnimatedStyle(() => {
    const { x, y } = computeTrackOffset(fraction.get());
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: `${x.toFixed(1)}deg` }] };
  });

  useEffect(() => {
    fraction.set(withRepeat(withTiming(1, { duration: PERIOD_MS, easing: Easing.linear }), -1));
  }, [fraction]);

  return (
    <View style={styles.frame}>
      <SvgPicture width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Polygon
          points={TRACK_POINTS}
          fill="none"
          stroke={colors.amber}
          strokeOpacity={0.55}
          strokeWidth={1.5}
        />
      </SvgPicture>
      <Animated.View style={[styles.phone, phoneStyle]} />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  frame: { width: WIDTH, height: HEIGHT, alignItems: 'center', justifyContent: 'center' },
  phone: {
    width: 11,
    height: 18,
    borderRadius: 3,
    borderWidth: 1.5,
    borderColor: colors.amber,
    backgroundColor: colors.background,
  },
});
