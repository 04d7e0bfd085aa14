import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PillButton } from '../../components/PillButton';
import { selectViewedPlace } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';

export function PlaceButton() {
  const { t } = useTranslation('place');
  const navigation = useNavigation();
  const { name } = useAppStore(selectViewedPlace);

  return (
    <PillButton
      aria-label={t('changePlace', { name })}
      onPress={() => navigation.navigate('PlacePicker', { mode: 'visit' })}
      style={styles.button}
    >
      <Icon name="location-outline" size={14} />
      <AppText
        variant="label"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </AppText>
    </PillButton>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, gap: 3, paddingLeft: 8, paddingRight: 10 },
  name: { flexShrink: 1, fontSize: 14, lineHeight: 16 },
});
