import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressFeedback } from '../../components/PressFeedback';
import { SearchButton } from '../../components/SearchButton';
import { formatDate } from './formatTonight';

// Extends one line of the place name to a 44-point target.
const TARGET_PADDING = 13;

export function TonightHeader({ night }) {
  const { t } = useTranslation('tonight');
  const navigation = useNavigation();
  const { place } = night;

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="display">
          {t('title')}
        </AppText>
        <SearchButton />
      </View>
      <View style={styles.contextRow}>
        <PressFeedback
          aria-label={t('place:changePlace', { name: place.name })}
          onPress={() => navigation.navigate('PlacePicker')}
          style={styles.placeButton}
        >
          <Icon name="location-outline" size={14} color="accentText" />
          <AppText variant="caption" color="accentText" style={styles.placeName}>
            {place.name}
          </AppText>
          <Icon name="chevron-down" size={12} color="accentText" />
        </PressFeedback>
        <AppText variant="caption" color="textSecondary">
          {formatDate(night.noonJdUt, place)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 12, paddingBottom: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  contextRow: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    columnGap: 10,
    marginTop: -10,
    paddingVertical: TARGET_PADDING,
    pointerEvents: 'box-none',
  },
  placeButton: {
    paddingVertical: TARGET_PADDING,
    marginVertical: -TARGET_PADDING,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  placeName: { flexShrink: 1 },
});
