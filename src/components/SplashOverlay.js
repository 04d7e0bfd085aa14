import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useStyles } from './ThemeContext';
import { ThemedImage } from './ThemedImage';

// Equal to `imageWidth` of expo-splash-screen in app.config.js, so that the first frames match.
const LOGO_SIZE = 180;
const EXIT_CONFIG = { duration: 750, easing: Easing.inOut(Easing.cubic) };

/** Takes over from the native splash: the logo turns about its pole star and fades out. */
export function SplashOverlay() {
  const styles = useStyles(createStyles);
  const [isFinished, setIsFinished] = useState(false);
  const progress = useSharedValue(0);
  const overlayStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [1, 1, 0]),
  }));
  const logoStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-90 * progress.get()}deg` }, { scale: 1 + 0.5 * progress.get() }],
  }));

  function startExit() {
    SplashScreen.hide();
    progress.set(withTiming(1, EXIT_CONFIG, () => scheduleOnRN(setIsFinished, true)));
  }

  if (isFinished) return null;
  return (
    <Animated.View
      testID="splash"
      onLayout={startExit}
      style={[StyleSheet.absoluteFill, styles.overlay, overlayStyle]}
    >
      <Animated.View style={logoStyle}>
        <ThemedImage source={require('../../assets/brand/splash-logo.png')} style={styles.logo} />
      </Animated.View>
    </Animated.View>
  );
}

const createStyles = ({ colors }) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
});
