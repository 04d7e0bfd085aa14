import { View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressFeedback } from '../../../components/PressFeedback';
import { useStyles } from '../../../components/ThemeContext';

/** Buttons in two columns. Each of `tiles` is { title, details: [text], onPress }. */
export function EventTiles({ tiles }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.grid}>
      {tiles.map(({ title, details, onPress }) => (
        <PressFeedback
          key={title}
          aria-label={[title, ...details].join(', ')}
          onPress={onPress}
          style={styles.tile}
        >
          <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.title}>
            {title}
          </AppText>
          {details.slice(0, -1).map((detail) => (
            <AppText key={detail} variant="caption" color="textSecondary">
              {detail}
            </AppText>
          ))}
          <View style={styles.lastRow}>
            <AppText variant="caption" color="textSecondary" style={styles.lastDetail}>
              {details.at(-1)}
            </AppText>
            <Icon name="arrow-forward" size={16} color="accentText" />
          </View>
        </PressFeedback>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  title: { fontSize: 14, marginBottom: 2 },
  lastRow: { flexGrow: 1, flexDirection: 'row', alignItems: 'flex-end' },
  lastDetail: { flex: 1, alignSelf: 'flex-start' },
});
