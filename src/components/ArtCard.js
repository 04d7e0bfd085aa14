import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { PressFeedback } from './PressFeedback';
import { ProChip } from './ProChip';
import { Scrim } from './Scrim';
import { useStyles, useTheme } from './ThemeContext';
import { ThemedImage } from './ThemedImage';

const SCRIM_STOPS = { opacities: [0, 0.65, 0.88], locations: [0.4, 0.74, 1] };
// Red text needs a darker background than white text for the same contrast.
const RED_SCRIM_STOPS = { opacities: [0, 0.85, 0.95], locations: [0.35, 0.66, 1] };

/** A button with its title over a picture. */
export function ArtCard({ title, subtitle, image, isLocked, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isRed } = useTheme();
  const label = [title, subtitle, isLocked && t('pro')].filter(Boolean).join(', ');

  return (
    <PressFeedback aria-label={label} pressedScale={0.98} onPress={onPress} style={styles.card}>
      <View aria-hidden style={styles.art}>
        <ThemedImage source={image} style={StyleSheet.absoluteFill} />
        <Scrim {...(isRed ? RED_SCRIM_STOPS : SCRIM_STOPS)} />
      </View>
      <AppText variant="subtitle">{title}</AppText>
      <AppText variant="caption">{subtitle}</AppText>
      {isLocked && <ProChip style={styles.lock} />}
    </PressFeedback>
  );
}

const createStyles = ({ colors, radii }) => ({
  card: {
    minHeight: 156,
    paddingTop: 48,
    paddingHorizontal: 16,
    paddingBottom: 12,
    justifyContent: 'flex-end',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  art: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  lock: { position: 'absolute', top: 12, right: 12 },
});
