import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { useOpenSight } from './useOpenSight';

export const ROW_PICTURE_SIZE = 40;

/** A row that opens Sky View on `sight`. The optional `figure` and `caption` stand at its right. */
export function SightRow({ sight, title, subtitle, picture, figure, caption }) {
  const { t } = useTranslation('tonight');
  const openSight = useOpenSight();
  const trailing = Boolean(figure) && (
    <View style={styles.figures}>
      <AppText variant="figure" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {figure}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        style={styles.caption}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {caption}
      </AppText>
    </View>
  );
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<View style={styles.picture}>{picture}</View>}
      trailing={trailing}
      accessibilityHint={t('openHint')}
      onPress={() => openSight(sight)}
    />
  );
}

// The negative margins keep rise and set on one line of a 360-point screen.
const styles = StyleSheet.create({
  picture: { marginHorizontal: -3 },
  figures: { alignItems: 'flex-end', marginHorizontal: -7 },
  caption: { marginLeft: 5 },
});
