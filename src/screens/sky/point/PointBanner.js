import { View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import { StaggeredEntrance } from '../../../components/StaggeredEntrance';
import { useStyles } from '../../../components/ThemeContext';
import { useAnnouncement } from '../../../components/useAnnouncement';

/** A message over the sky. `leading` and `trailing` are elements. Screen readers hear `title`. */
export function PointBanner({ title, message, leading, trailing, isWarning }) {
  const styles = useStyles(createStyles);

  useAnnouncement(title);

  return (
    <StaggeredEntrance style={[styles.banner, isWarning && styles.warning]}>
      {leading}
      <View accessible style={styles.text}>
        <AppText
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          variant="label"
          color={isWarning ? 'amber' : 'text'}
        >
          {title}
        </AppText>
        <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
      {trailing}
    </StaggeredEntrance>
  );
}

const createStyles = ({ colors, radii }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.background,
  },
  warning: { borderColor: colors.amberBorder },
  text: { flex: 1 },
});
