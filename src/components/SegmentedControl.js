import { View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from './AppText';
import { triggerSelectionHaptic } from './haptics';
import { PressFeedback } from './PressFeedback';
import { TOUCH_TARGET_SIZE } from './theme';
import { useStyles } from './ThemeContext';

/** `options` is [{ value, label, accessibilityLabel? }]; `label` names the whole group. */
export function SegmentedControl({ label, options, value, onValueChange, style }) {
  const styles = useStyles(createStyles);

  function selectOption(option) {
    triggerSelectionHaptic();
    onValueChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressFeedback
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={styles.segment}
          >
            {isSelected && <View style={styles.selection} />}
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </PressFeedback>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, isRed }) => ({
  group: { flexDirection: 'row', borderRadius: 14, backgroundColor: colors.raised },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selection: {
    position: 'absolute',
    inset: 3,
    borderRadius: 11,
    borderWidth: 1,
    borderColor: isRed ? colors.accent : colors.selected,
    backgroundColor: colors.selected,
  },
  label: { fontSize: 14 },
});
