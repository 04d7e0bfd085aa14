import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { computeHorizontalPosition, createAstronomicalTime } from '../../astronomy';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PillButton } from '../../components/PillButton';
import { selectLayers } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';
import { useThrottledStoreValue } from '../../store/useThrottledStoreValue';

function selectIsLiveDaytime({ isLive, jdUt, visitedPlace, settings }) {
  if (!isLive || visitedPlace || !settings.layers.daylight) return false;
  return (
    computeHorizontalPosition('sun', createAstronomicalTime(jdUt), settings.place).altitudeDeg > 0
  );
}

/** By day the live home sky has no stars. This switches its daylight without changing the setting. */
export function DaylightButton() {
  const { t } = useTranslation('sky');
  const isLiveDaytime = useThrottledStoreValue(selectIsLiveDaytime);
  const hasDaylight = useAppStore((state) => selectLayers(state).daylight);
  const overrideLayer = useAppStore((state) => state.overrideLayer);
  if (!isLiveDaytime) return null;
  return (
    <PillButton onPress={() => overrideLayer('daylight', !hasDaylight)} style={styles.button}>
      <Icon name={hasDaylight ? 'sparkles' : 'sunny'} size={16} color="accentText" />
      <AppText variant="caption">{t(hasDaylight ? 'showStars' : 'showDaylight')}</AppText>
    </PillButton>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
