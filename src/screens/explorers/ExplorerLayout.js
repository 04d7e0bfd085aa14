import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { SCREEN_PADDING } from '../../components/theme';
import { useMountJdUt } from '../../components/useMountTime';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppStore, useServices } from '../../store/StoreContext';
import { formatClockName } from '../../utils/formatTime';

/**
 * Shows `Explorer` for the home place. `createPreset(jdUt, place)` makes its link to Sky View.
 * `hasLevelHorizon` is true if `Explorer` ignores a site's skyline.
 */
export function ExplorerLayout({ title, Explorer, createPreset, hasLevelHorizon }) {
  const { t } = useTranslation('beginner');
  const { navigateToSkyView } = useAppNavigation();
  const { clock } = useServices();
  const place = useAppStore((state) => state.settings.place);
  const isOtherClock = formatClockName(useMountJdUt(), place, clock.getTimeZone()) !== null;
  const noteKeys = [
    isOtherClock && 'otherClock',
    hasLevelHorizon && place.skyline && 'levelHorizon',
  ];
  const placeChip = (
    <Chip
      icon="location-outline"
      label={place.name}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.place}
    />
  );

  return (
    <Screen title={title} hasBackButton isScrollable={false} action={placeChip}>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={styles.content}>
        <Explorer
          place={place}
          onOpenSky={(jdUt) => navigateToSkyView(createPreset(jdUt, place))}
        />
        {noteKeys.filter(Boolean).map((key) => (
          <AppText key={key} variant="caption" color="textSecondary" isCentered>
            {t(key, { place: place.name })}
          </AppText>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  place: { maxWidth: '42%' },
  content: { gap: 12, paddingHorizontal: SCREEN_PADDING, paddingBottom: 16 },
});
