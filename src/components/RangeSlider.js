import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { clampValue } from '../astronomy';
import { createAdjustableProps } from './accessibility';
import { TOUCH_TARGET_SIZE } from './theme';
import { useTheme } from './ThemeContext';

const SCREEN_READER_STEP_COUNT = 20;

/**
 * The platform slider in theme colours. `valueText` is what a screen reader says for `value`.
 * `onAdjust(direction)` replaces the screen reader's default step of about 5% of the range.
 */
export function RangeSlider({ label, valueText, color = 'amber', onAdjust, ...sliderProps }) {
  const { colors } = useTheme();

  function adjustValue(direction) {
    const { value, minimumValue = 0, maximumValue, step, onValueChange } = sliderProps;
    const distance = (maximumValue - minimumValue) / SCREEN_READER_STEP_COUNT;
    const steppedDistance = step ? step * Math.ceil(distance / step) : distance;
    onValueChange(clampValue(value + direction * steppedDistance, minimumValue, maximumValue));
  }

  // On iOS the slider's native wrapper takes VoiceOver's focus and ignores its adjustments.
  return (
    <View {...createAdjustableProps({ label, valueText, onAdjust: onAdjust ?? adjustValue })}>
      <View aria-hidden>
        <Slider
          tapToSeek
          minimumTrackTintColor={colors[color]}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.text}
          style={{ height: TOUCH_TARGET_SIZE }}
          {...sliderProps}
        />
      </View>
    </View>
  );
}
