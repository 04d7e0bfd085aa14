import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressFeedback } from '../../../components/PressFeedback';
import { useStyles } from '../../../components/ThemeContext';

/** Buttons in two columns. Each of `tiles` is { title, details: [text], icon?, onPress }. */
export function EventTiles({ tiles }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.grid}>
      {tiles.map(({ title, details, icon, onPress }) => (
        <PressFeedback
          key={title}
          aria-label={[title, ...details].join(', ')}
          onPress={onPress}
          style={styles.tile}
        >
          <AppText variant="label">{title}</AppText>
          <View style={styles.body}>
            <View style={styles.details}>
              {details.map((detail) => (
                <AppText key={detail} variant="caption" color="textSecondary">
                  {detail}
                </AppText>
              ))}
            </View>
            {icon && <Icon name={icon} color="amber" />}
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
    gap: 2,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  body: { flexDirection: 'row', alignItems: 'flex-end' },
  details: { flex: 1 },
});
