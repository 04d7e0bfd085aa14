import { useTranslation } from 'react-i18next';

import { computeHorizontalPosition, createAstronomicalTime } from '../../astronomy';
import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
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
    <PillButton onPress={() => overrideLayer('daylight', !hasDaylight)}>
      <Icon name={hasDaylight ? 'sparkles' : 'sunny'} size={16} color="accentText" />
      <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t(hasDaylight ? 'showStars' : 'hideStars')}
      </AppText>
    </PillButton>
  );
}
