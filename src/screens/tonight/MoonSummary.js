import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { createAstronomicalTime } from '../../astronomy';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { MoonDisc } from '../../components/MoonDisc';
import { PressFeedback } from '../../components/PressFeedback';
import { formatMoonPhase } from '../../utils/formatMoonPhase';
import { formatNumber } from '../../utils/formatSky';
import { formatDarkness, formatMoonPass } from './formatTonight';
import { clampTime, containsTime } from './model/intervals';
import { describeMoonPhase } from './model/moon';
import { useOpenSight } from './useOpenSight';

const DISC_WIDTH_FRACTION = 0.29;
const MAX_DISC_SIZE = 132;

/** The Moon now, or at dusk if the night is still to come. */
export function MoonSummary({ summary: { night, moon, darkness }, nowJdUt }) {
  const { t } = useTranslation('tonight');
  const { width } = useWindowDimensions();
  const openSight = useOpenSight();
  const { place } = night;
  const jdUt = clampTime(night, nowJdUt);
  const phase = useMemo(() => describeMoonPhase(jdUt, place), [jdUt, place]);
  // Below the horizon the Moon has a tilt that nobody sees, so it is drawn as at its best time.
  const isUp = moon.upIntervals.some((interval) => containsTime(interval, jdUt));
  const pictureTime = createAstronomicalTime(isUp ? jdUt : moon.bestView.jdUt);

  return (
    <PressFeedback
      testID="moon-summary"
      accessibilityHint={t('openHint')}
      pressedScale={0.98}
      onPress={() => openSight({ objectIds: ['moon'], view: moon.bestView })}
      style={styles.summary}
    >
      <MoonDisc
        size={Math.min(MAX_DISC_SIZE, Math.round(width * DISC_WIDTH_FRACTION))}
        time={pictureTime}
        observer={place}
      />
      <View style={styles.text}>
        <AppText variant="title">{formatMoonPhase(phase.phaseDeg)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('moon.figures', {
            percent: formatNumber(100 * phase.illumination),
            age: formatNumber(phase.ageDays, 1),
          })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatMoonPass(moon.pass, night)}
        </AppText>
        <Chip
          tone={darkness.darkWindow ? 'accent' : 'amber'}
          label={formatDarkness(darkness, place)}
          style={styles.chip}
        />
      </View>
    </PressFeedback>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 20, paddingLeft: 4 },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
  chip: { marginTop: 6 },
});
