import { ActivityIndicator } from 'react-native';

import { AppText, COMPACT_FONT_SCALE, MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { DISABLED_STYLE, PressFeedback } from './PressFeedback';
import { TOUCH_TARGET_SIZE } from './theme';
import { useStyles, useTheme } from './ThemeContext';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  pill: 'accentText',
  link: 'accentText',
};

/**
 * `variant` is 'primary', 'secondary', 'danger', 'pill' (over the sky) or 'link'. `isCompact` limits
 * the label to COMPACT_FONT_SCALE.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = variant === 'pill',
  isBusy,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const labelColor = LABEL_COLORS[variant];

  return (
    <PressFeedback
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      disabledStyle={!isBusy && DISABLED_STYLE}
      pressedScale={0.97}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[labelColor]} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={labelColor} />}
      <AppText
        variant="button"
        color={labelColor}
        isCentered
        maxFontSizeMultiplier={isCompact ? COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressFeedback>
  );
}

const createStyles = ({ colors, radii }) => ({
  button: {
    minHeight: 52,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.raised },
  // The border distinguishes it from a secondary button in red mode.
  danger: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.dangerTint },
  pill: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 12,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.overlay,
  },
  link: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 8 },
});
