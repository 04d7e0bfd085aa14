import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { addOpacity } from '../utils/hexColor';
import { useTheme } from './ThemeContext';

export const SCROLL_FADE_HEIGHT = 20;

/** A gradient of the theme colour named `color` through `opacities`, downward by default. */
export function Scrim({
  color = 'background',
  opacities = [0, 1],
  style = StyleSheet.absoluteFill,
  ...gradientProps
}) {
  const { colors } = useTheme();
  const stopColors = opacities.map((opacity) => addOpacity(colors[color], opacity));
  return <LinearGradient colors={stopColors} style={style} {...gradientProps} />;
}

/** Fades the bottom edge of a sibling ScrollView, whose content needs SCROLL_FADE_HEIGHT of padding. */
export function ScrollFade() {
  return <Scrim style={styles.scrollFade} />;
}

const styles = StyleSheet.create({
  scrollFade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: SCROLL_FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
