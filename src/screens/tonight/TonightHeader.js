import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressFeedback } from '../../components/PressFeedback';
import { SearchButton } from '../../components/SearchButton';
import { TOUCH_TARGET_SIZE } from '../../components/theme';
import { formatDate } from './formatTonight';

// A longer place name needs the width of the month's full name.
const MAX_SHORT_NAME_LENGTH = 12;

export function TonightHeader({ night }) {
  const { t } = useTranslation('tonight');
  const navigation = useNavigation();
  const { place } = night;
  const dateWidth = place.name.length > MAX_SHORT_NAME_LENGTH ? 'short' : 'long';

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
          {formatDate(night.noonJdUt, place, dateWidth)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 12 },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  contextRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: -10,
    marginBottom: 4,
    pointerEvents: 'box-none',
  },
  placeButton: {
    minHeight: TOUCH_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  placeName: { flexShrink: 1 },
});
