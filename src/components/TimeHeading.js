import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatYear } from '../utils/formatTime';
import { AppText } from './AppText';
import { Chip } from './Chip';

/** The year with its Julian tag, above one line that joins the non-empty `details`. */
export function TimeHeading({ localTime, details, accessory }) {
  const { t } = useTranslation('time');
  // Non-breaking spaces make a long line wrap between details.
  const detailText = details
    .filter(Boolean)
    .map((detail) => detail.replaceAll(' ', '\u00a0'))
    .join('\u00a0· ');

  return (
    <View>
      <View style={styles.row}>
        <AppText variant="title">{formatYear(localTime.year)}</AppText>
        {localTime.calendar === 'julian' && <Chip tone="amber" label={t('julian')} />}
        {accessory}
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.details}>
        {detailText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  details: { fontSize: 12, lineHeight: 16, fontVariant: ['tabular-nums'] },
});
