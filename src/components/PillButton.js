import { PressFeedback } from './PressFeedback';
import { TOUCH_TARGET_SIZE } from './theme';
import { useStyles } from './ThemeContext';

/** A pill over the sky whose children form one row. */
export function PillButton({ style, ...pressableProps }) {
  const styles = useStyles(createStyles);
  return <PressFeedback style={[styles.pill, style]} {...pressableProps} />;
}

const createStyles = ({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 13,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.overlay,
  },
});
