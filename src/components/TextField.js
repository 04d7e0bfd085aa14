import { useContext, useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { addOpacity } from '../utils/hexColor';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { FieldTrackerContext } from './FormScrollView';
import { Icon } from './Icon';
import { useStyles, useTheme } from './ThemeContext';
import { useAnnouncement } from './useAnnouncement';

/** A labelled input. `error` replaces `hint` below it; `accessory` is an element beside it. */
export function TextField({
  label,
  isLabelHidden,
  icon,
  error,
  hint,
  accessory,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldRef = useRef(null);
  const trackField = useContext(FieldTrackerContext);
  useAnnouncement(error || null);

  // `error` and `hint` change the field's height.
  useEffect(
    () => (isFocused ? trackField?.(fieldRef.current) : undefined),
    [isFocused, trackField, error, hint],
  );

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View ref={fieldRef} style={[styles.field, style]}>
      {!isLabelHidden && (
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
      )}
      <View style={styles.row}>
        <View style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
          {icon && <Icon name={icon} size={18} color="textSecondary" />}
          <TextInput
            aria-label={label}
            autoCorrect={false}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            placeholderTextColor={addOpacity(colors.textSecondary, 0.85)}
            selectionColor={colors.accent}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={styles.input}
            {...inputProps}
          />
        </View>
        {accessory}
      </View>
      {Boolean(error) && (
        <AppText role="alert" variant="caption" color="danger">
          {error}
        </AppText>
      )}
      {!error && Boolean(hint) && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({ colors, fonts }) => ({
  field: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  frame: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
