import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import {
  DAYS_PER_HOUR,
  clampTime,
  computeDurationDays,
  containsTime,
  roundTime,
} from '../../../astronomy/night/intervals';
import { findEveningTime } from '../../../astronomy/night/night';
import { computeView } from '../../../astronomy/night/viewing';
import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SCREEN_PADDING } from '../../../components/theme';
import { useChangeHaptic } from '../../../components/useChangeHaptic';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { getDefaultCamera } from '../../../store/defaultCamera';
import { formatDirection } from '../../../utils/formatDirection';
import { formatClockTime, formatEventTime } from '../../../utils/formatTime';
import { formatDate } from '../formatTonight';
import { AllSkyChart, BlankSkyChart } from './AllSkyChart';
import { NightGraph } from './NightGraph';
import { NightNotes } from './NightNotes';
import { getSkyLight } from './skyLight';

const CARD_PADDING = 13;
const CARD_BORDER_WIDTH = 1;
const CHART_WIDTH_FRACTION = 0.63;
const MAX_CHART_SIZE = 260;
const CURSOR_STEP_MINUTES = 5;
// Within this fraction of the night from the now marker, the cursor snaps to it and follows it.
const NOW_SNAP_FRACTION = 0.015;
// A line that wrapped during a drag would move the graph under the finger.
const SINGLE_LINE = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

function CursorReadout({ summary: { night, moon }, jdUt, isNow }) {
  const { t } = useTranslation('tonight');
  const { navigateToSkyView } = useAppNavigation();
  const { place } = night;
  const time = formatClockTime(jdUt, place);
  const moonView = computeView(moon.track, jdUt);
  const isMoonUp = moon.upIntervals.some((interval) => containsTime(interval, jdUt));
  const direction = formatDirection({
    ...moonView,
    altitudeDeg: Math.max(0, moonView.altitudeDeg),
  });

  return (
    <View style={styles.readout}>
      <AppText variant="overline" color="amber" {...SINGLE_LINE}>
        {isNow ? t('graph.now') : formatDate(jdUt, place, 'short')}
      </AppText>
      <AppText testID="cursor-time" variant="display" {...SINGLE_LINE}>
        {time}
      </AppText>
      <AppText variant="caption" {...SINGLE_LINE}>
        {t(`graph.light.${getSkyLight(night, jdUt).name}`)}
      </AppText>
      <AppText variant="caption" color="textSecondary" {...SINGLE_LINE}>
        {isMoonUp ? t('graph.moonUp', { direction }) : t('graph.moonDown')}
      </AppText>
      <Button
        variant="pill"
        label={t('graph.open')}
        aria-label={t('graph.openLabel', { time })}
        onPress={() => navigateToSkyView({ jd: jdUt, ...getDefaultCamera(place) })}
        style={styles.openButton}
      />
    </View>
  );
}

/** The dusk-to-dawn graph, and the all-sky chart of the time at its cursor. */
export function NightCard({ summary, nowJdUt }) {
  const { t } = useTranslation('tonight');
  const { night } = summary;
  const width =
    useWindowDimensions().width - 2 * (SCREEN_PADDING + CARD_PADDING + CARD_BORDER_WIDTH);
  const [selectedJdUt, setSelectedJdUt] = useState(null);
  const hasNightBegun = containsTime(night, nowJdUt);
  const cursorJdUt = selectedJdUt ?? (hasNightBegun ? nowJdUt : findEveningTime(night));
  // The chart follows the first paint, and skips times when it cannot keep up with the cursor.
  const chartJdUt = useDeferredValue(cursorJdUt, null);
  const chartSize = Math.min(MAX_CHART_SIZE, Math.round(width * CHART_WIDTH_FRACTION));
  useChangeHaptic(selectedJdUt === null ? undefined : Math.floor(selectedJdUt / DAYS_PER_HOUR));

  function moveCursor(jdUt) {
    const isAtNow =
      hasNightBegun && Math.abs(jdUt - nowJdUt) < NOW_SNAP_FRACTION * computeDurationDays(night);
    setSelectedJdUt(isAtNow ? null : clampTime(night, roundTime(jdUt, CURSOR_STEP_MINUTES)));
  }

  const formatSunEvent = (jdUt, key, absentKey) =>
    jdUt === null ? t(absentKey) : t(key, { time: formatEventTime(jdUt, night.place) });

  return (
    <Card style={styles.card}>
      <View style={styles.chartRow}>
        <CursorReadout summary={summary} jdUt={cursorJdUt} isNow={cursorJdUt === nowJdUt} />
        <View style={{ width: chartSize, height: chartSize }}>
          {chartJdUt === null ? (
            <BlankSkyChart />
          ) : (
            <AllSkyChart summary={summary} jdUt={chartJdUt} size={chartSize} />
          )}
        </View>
      </View>
      <NightGraph
        summary={summary}
        width={width}
        nowJdUt={nowJdUt}
        cursorJdUt={cursorJdUt}
        onCursorChange={moveCursor}
      />
      <View style={styles.footer}>
        <AppText variant="small" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatSunEvent(night.sunsetJdUt, 'graph.sunset', 'graph.noSunset')}
        </AppText>
        <AppText
          aria-hidden
          variant="small"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={1}
          style={styles.hint}
        >
          {t('graph.hint')}
        </AppText>
        <AppText variant="small" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatSunEvent(night.sunriseJdUt, 'graph.sunrise', 'graph.noSunrise')}
        </AppText>
      </View>
      <NightNotes summary={summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING, paddingTop: 8 },
  chartRow: { flexDirection: 'row', alignItems: 'center', marginRight: -4 },
  readout: { flex: 1, alignItems: 'flex-start' },
  openButton: { marginTop: 12 },
  footer: { flexDirection: 'row', gap: 4, marginTop: 6 },
  hint: { flex: 1 },
});
