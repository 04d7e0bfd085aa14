import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from './AppText';
import { PressFeedback } from './PressFeedback';
import { ProChip } from './ProChip';
import { Scrim } from './Scrim';
import { useStyles, useTheme } from './ThemeContext';
import { ThemedImage } from './ThemedImage';

const SCRIM_STOPS = { opacities: [0, 0.65, 0.88], locations: [0, 0.55, 1] };
// Red text needs a darker background than white text for the same contrast.
const RED_SCRIM_STOPS = { opacities: [0, 0.85, 0.95], locations: [0, 0.45, 1] };

/** A button with its title over a picture. */
export function ArtCard({ title, subtitle, image, isLocked, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isRed } = useTheme();
  const label = [title, subtitle, isLocked && t('pro')].filter(Boolean).join(', ');

  return (
    <PressFeedback aria-label={label} pressedScale={0.98} onPress={onPress} style={styles.card}>
      <ThemedImage source={image} style={StyleSheet.absoluteFill} />
      {/* The scrim grows with the text, so that a wrapped title keeps its contrast. */}
      <View style={styles.text}>
        <Scrim {...(isRed ? RED_SCRIM_STOPS : SCRIM_STOPS)} />
        <AppText variant="subtitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </AppText>
        <AppText variant="caption">{subtitle}</AppText>
      </View>
      {isLocked && <ProChip style={styles.lock} />}
    </PressFeedback>
  );
}

const createStyles = ({ colors, radii }) => ({
  card: {
    minHeight: 156,
    paddingTop: 44,
    justifyContent: 'flex-end',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  text: { paddingTop: 38, paddingHorizontal: 16, paddingBottom: 12 },
  lock: { position: 'absolute', top: 12, right: 12 },
});
