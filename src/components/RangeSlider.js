import Slider from '@react-native-community/slider';

import { TOUCH_TARGET_SIZE } from './theme';
import { useTheme } from './ThemeContext';

/** The platform slider in theme colours. `valueText` is what a screen reader says for `value`. */
export function RangeSlider({ label, valueText, color = 'amber', ...sliderProps }) {
  const { colors } = useTheme();
  return (
    <Slider
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      tapToSeek
      minimumTrackTintColor={colors[color]}
      maximumTrackTintColor={colors.selected}
      thumbTintColor={colors.text}
      style={{ height: TOUCH_TARGET_SIZE }}
      {...sliderProps}
    />
  );
}
