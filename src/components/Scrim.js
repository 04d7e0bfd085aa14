import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { addOpacity } from '../utils/hexColor';
import { useTheme } from './ThemeContext';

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
