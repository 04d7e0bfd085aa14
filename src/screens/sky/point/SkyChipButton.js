import { PressFeedback } from '../../../components/PressFeedback';
import { TOUCH_TARGET_SIZE } from '../../../components/theme';
import { useStyles } from '../../../components/ThemeContext';

/** A pill over the sky whose children form one row. */
export function SkyChipButton({ style, ...pressableProps }) {
  const styles = useStyles(createStyles);
  return <PressFeedback style={[styles.chip, style]} {...pressableProps} />;
}

const createStyles = ({ colors }) => ({
  chip: {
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
