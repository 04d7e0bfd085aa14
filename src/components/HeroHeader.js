import { View } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { SCREEN_PADDING, TOUCH_TARGET_SIZE } from './theme';
import { useStyles } from './ThemeContext';

const FADE_SCROLL_RANGE = [110, 160];
const SPACING = 12;

/** A Back button over the picture. A title bar fades in behind it before the text scrolls under. */
export function HeroHeader({ title, scrollY }) {
  const styles = useStyles(createStyles);
  const top = useSafeAreaInsets().top + SPACING;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollY.get(), FADE_SCROLL_RANGE, [0, 1], Extrapolation.CLAMP),
  }));

  return (
    <>
      <Animated.View aria-hidden style={[styles.bar, { paddingTop: top }, fadeStyle]}>
        <View style={styles.title}>
          <AppText variant="subtitle" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </AppText>
        </View>
      </Animated.View>
      <BackButton style={[styles.backButton, { top }]} />
    </>
  );
}

const createStyles = ({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: SPACING,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  title: {
    height: TOUCH_TARGET_SIZE,
    marginLeft: TOUCH_TARGET_SIZE + SPACING,
    justifyContent: 'center',
  },
  backButton: { position: 'absolute', left: SCREEN_PADDING },
});
