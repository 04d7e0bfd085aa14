import { useTranslation } from 'react-i18next';

import { computeHorizontalPosition, createAstronomicalTime } from '../../astronomy';
import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PillButton } from '../../components/PillButton';
import { selectLayers, selectViewedPlace } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';
import { useThrottledStoreValue } from '../../store/useThrottledStoreValue';

function selectIsSwitchOffered(state) {
  const { isLive, jdUt, visitedPlace, settings, layerOverrides } = state;
  const isLiveHomeSky = isLive && !visitedPlace;
  if (!settings.layers.daylight || !(isLiveHomeSky || 'daylight' in layerOverrides)) return false;
  const time = createAstronomicalTime(jdUt);
  return computeHorizontalPosition('sun', time, selectViewedPlace(state)).altitudeDeg > 0;
}

/**
 * By day the live home sky has no stars. This switches its daylight without changing the setting.
 * Once daylight is overridden, the button stays at any daytime hour.
 */
export function DaylightButton() {
  const { t } = useTranslation('sky');
  const isSwitchOffered = useThrottledStoreValue(selectIsSwitchOffered);
  const hasDaylight = useAppStore((state) => selectLayers(state).daylight);
  const overrideLayer = useAppStore((state) => state.overrideLayer);
  if (!isSwitchOffered) return null;
  return (
    <PillButton onPress={() => overrideLayer('daylight', !hasDaylight)}>
      <Icon name={hasDaylight ? 'sparkles' : 'sunny'} size={16} color="accentText" />
      <AppText variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t(hasDaylight ? 'showStars' : 'hideStars')}
      </AppText>
    </PillButton>
  );
}
