import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatYear } from '../utils/formatTime';
import { joinDetails } from '../utils/joinDetails';
import { AppText } from './AppText';
import { Chip } from './Chip';

/** The year with its Julian tag, above one line that joins the non-empty `details`. */
export function TimeHeading({ localTime, details, accessory }) {
  const { t } = useTranslation('components', { keyPrefix: 'timeHeading' });

  return (
    <View>
      <View style={styles.row}>
        <AppText variant="title" maxFontSizeMultiplier={1}>
          {formatYear(localTime.year)}
        </AppText>
        {localTime.calendar === 'julian' && (
          <Chip tone="amber" label={t('julian')} style={styles.chip} />
        )}
        {accessory}
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.details}>
        {joinDetails(details.filter(Boolean))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  chip: { paddingHorizontal: 7, paddingVertical: 3 },
  details: { fontSize: 12, lineHeight: 16, fontVariant: ['tabular-nums'] },
});
