import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { createAstronomicalTime } from '../../astronomy';
import { clampTime, containsTime } from '../../astronomy/night/intervals';
import { computeMoonPhaseState } from '../../astronomy/night/moon';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { MoonDisc } from '../../components/MoonDisc';
import { PressFeedback } from '../../components/PressFeedback';
import { SvgPicture } from '../../components/svg/SvgPicture';
import { useSvgId } from '../../components/svg/useSvgId';
import { useTheme } from '../../components/ThemeContext';
import { formatMoonPhase } from '../../utils/formatMoonPhase';
import { formatNumber } from '../../utils/formatSky';
import { formatDarkness, formatPass } from './formatTonight';
import { useOpenSight } from './useOpenSight';

const DISC_WIDTH_FRACTION = 0.29;
const MAX_DISC_SIZE = 132;
const GLOW_MARGIN = 26;

function MoonGlow({ discSize, illuminatedFraction }) {
  const glowId = useSvgId('moonGlow');
  const stopColor = useTheme().convertColor('#b9c8f5');
  const radius = discSize / 2 + GLOW_MARGIN;
  const limbOffset = discSize / 2 / radius;
  const opacity = 0.1 + 0.25 * illuminatedFraction;
  return (
    <SvgPicture width={2 * radius} height={2 * radius} style={styles.glow}>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={limbOffset} stopColor={stopColor} stopOpacity={opacity} />
          <Stop
            offset={(2 * limbOffset + 1) / 3}
            stopColor={stopColor}
            stopOpacity={opacity / 2.5}
          />
          <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={radius} cy={radius} r={radius} fill={`url(#${glowId})`} />
    </SvgPicture>
  );
}

/** The Moon now, or at dusk if the night is still to come. */
export function MoonSummary({ summary: { night, moon, darkness }, nowJdUt }) {
  const { t } = useTranslation('tonight');
  const { width } = useWindowDimensions();
  const openSight = useOpenSight();
  const { place } = night;
  const jdUt = clampTime(night, nowJdUt);
  const phase = useMemo(() => computeMoonPhaseState(jdUt, place), [jdUt, place]);
  // Below the horizon the Moon has a tilt that nobody sees, so it is drawn as at its best time.
  const isUp = moon.upIntervals.some((interval) => containsTime(interval, jdUt));
  const pictureTime = createAstronomicalTime(isUp ? jdUt : moon.bestView.jdUt);
  const discSize = Math.min(MAX_DISC_SIZE, Math.round(width * DISC_WIDTH_FRACTION));

  return (
    <PressFeedback
      testID="moon-summary"
      accessibilityHint={t('openHint')}
      pressedScale={0.98}
      onPress={() => openSight({ objectIds: ['moon'], view: moon.bestView })}
      style={styles.summary}
    >
      <View>
        <MoonGlow discSize={discSize} illuminatedFraction={phase.illuminatedFraction} />
        <MoonDisc size={discSize} time={pictureTime} observer={place} />
      </View>
      <View style={styles.text}>
        <AppText variant="title">{formatMoonPhase(phase.phaseDeg)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('moon.figures', {
            percent: formatNumber(100 * phase.illuminatedFraction),
            age: formatNumber(phase.ageDays, 1),
          })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatPass(moon.pass, place)}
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
  glow: { position: 'absolute', top: -GLOW_MARGIN, left: -GLOW_MARGIN },
  text: { flex: 1, alignItems: 'flex-start', gap: 2 },
  chip: { marginTop: 6 },
});
