import { Icon } from './Icon';
import { PressFeedback } from './PressFeedback';
import { TOUCH_TARGET_SIZE } from './theme';
import { useStyles } from './ThemeContext';

/** A round 44-point button. `label` is its accessible name; `isActive` tints it as "on". */
export function IconButton({ icon, label, isActive, style, ...pressableProps }) {
  const styles = useStyles(createStyles);
  return (
    <PressFeedback
      aria-label={label}
      aria-selected={isActive}
      pressedScale={0.9}
      style={[styles.button, isActive && styles.active, style]}
      {...pressableProps}
    >
      <Icon name={icon} color={isActive ? 'accentText' : 'text'} />
    </PressFeedback>
  );
}

const createStyles = ({ colors }) => ({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.overlay,
    alignItems: 'center',
    justifyContent: 'center',
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentOverlay },
});
