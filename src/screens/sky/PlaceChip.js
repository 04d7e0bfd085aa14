import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PressFeedback } from '../../components/PressFeedback';
import { TOUCH_TARGET_SIZE } from '../../components/theme';
import { useStyles } from '../../components/ThemeContext';
import { selectViewedPlace } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';

export function PlaceChip() {
  const { t } = useTranslation('place');
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { name } = useAppStore(selectViewedPlace);

  return (
    <PressFeedback
      aria-label={t('changePlace', { name })}
      onPress={() => navigation.navigate('PlacePicker', { mode: 'visit' })}
      style={styles.chip}
    >
      <Icon name="location-outline" size={15} />
      <AppText variant="label" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
    </PressFeedback>
  );
}

/** Shown only while another place is visited. */
export function ReturnHomeButton() {
  const { t } = useTranslation('place');
  const isVisiting = useAppStore((state) => state.visitedPlace !== null);
  const name = useAppStore((state) => state.settings.place.name);
  const returnHome = useAppStore((state) => state.returnHome);
  if (!isVisiting) return null;
  return <IconButton icon="home-outline" label={t('returnHome', { name })} onPress={returnHome} />;
}

const createStyles = ({ colors }) => ({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    height: TOUCH_TARGET_SIZE,
    paddingLeft: 12,
    paddingRight: 14,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.overlay,
  },
  name: { flexShrink: 1, fontSize: 14 },
});
