import { Picker } from '@react-native-picker/picker';
import { StyleSheet, View } from 'react-native';

import { clampValue } from '../../../astronomy';
import { createAdjustableProps } from '../../../components/accessibility';
import { useTheme } from '../../../components/ThemeContext';
import { listWheelValues } from './listWheelValues';

// The native picker holds every item, so a long range is shown as a window around the value.
// The wheel jumps and rolls back whenever its items shift, so the window moves in large steps.
const WINDOW_RADIUS = 150;
const WINDOW_STEP = 100;
// Rows are padded natively, and a narrow picker truncates them. It is drawn wider and clipped.
const OVERFLOW_WIDTH = 30;

/** The iOS wheel. It takes the props of SnappingWheel. */
export function PickerWheel({
  label,
  height,
  minimum,
  maximum,
  value,
  formatValue,
  onValueChange,
}) {
  const { colors, fonts } = useTheme();
  const center = WINDOW_STEP * Math.round(value / WINDOW_STEP);
  const values = listWheelValues({ center, radius: WINDOW_RADIUS, minimum, maximum });
  // The picker's own accessibilityLabel does not reach the native wheel.
  const adjustableProps = createAdjustableProps({
    label,
    valueText: formatValue(value),
    onAdjust: (direction) => onValueChange(clampValue(value + direction, minimum, maximum)),
  });

  return (
    <View {...adjustableProps} style={styles.clip}>
      <Picker
        selectedValue={String(value)}
        onValueChange={(itemValue) => onValueChange(Number(itemValue))}
        itemStyle={{ height, color: colors.text, fontFamily: fonts.medium, fontSize: 17 }}
        style={styles.picker}
      >
        {values.map((itemValue) => (
          <Picker.Item key={itemValue} value={String(itemValue)} label={formatValue(itemValue)} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  picker: { marginHorizontal: -OVERFLOW_WIDTH },
});
