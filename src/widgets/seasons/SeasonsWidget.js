import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PlayButton } from '../../components/PlayButton';
import { useChangeHaptic } from '../../components/useChangeHaptic';
import { useMountJdUt } from '../../components/useMountTime';
import { useAppStore } from '../../store/StoreContext';
import { formatDegrees, formatLatitude, formatNumber } from '../../utils/formatSky';
import { formatDayMonth } from '../../utils/formatTime';
import { findDetent } from '../parts/detents';
import { DragSurface } from '../parts/DragSurface';
import { formatDayLength } from '../parts/formatDayLength';
import { GoalList } from '../parts/GoalList';
import { Headline, HeadlineChip } from '../parts/Headline';
import { Readouts } from '../parts/Readouts';
import { Scrubber } from '../parts/Scrubber';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { OrbitView, findSolarLongitudeAtPoint } from './OrbitView';
import {
  computeSeasonState,
  createOrbitYear,
  evaluateSeasonGoals,
  findOrbitDate,
} from './seasonsModel';
import { SunlightView } from './SunlightView';

const MAX_TILT_DEG = 45;
const PLAYBACK_DAYS_PER_SECOND = 24;
const SNAP_RADIUS_DAYS = 3.5;
const ADJUST_STEP_DAYS = 7;

export function SeasonsWidget() {
  const { t } = useTranslation('widgets', { keyPrefix: 'seasons' });
  const place = useAppStore((storeState) => storeState.settings.place);
  const mountJdUt = useMountJdUt();
  const orbitYear = useMemo(() => createOrbitYear(mountJdUt), [mountJdUt]);
  const [tiltDeg, setTiltDeg] = useState(orbitYear.obliquityDeg);
  const [latitudeDeg, setLatitudeDeg] = useState(place.lat);
  const tiltDetents = useMemo(() => [{ value: orbitYear.obliquityDeg }], [orbitYear]);
  const latitudeDetents = useMemo(() => [{ value: place.lat }], [place.lat]);
  const date = useWidgetValue({
    initialValue: mountJdUt,
    minimum: orbitYear.startJdUt,
    maximum: orbitYear.endJdUt,
    unitsPerSecond: PLAYBACK_DAYS_PER_SECOND,
    isCyclic: true,
  });

  const state = computeSeasonState({ jdUt: date.value, latitudeDeg, tiltDeg });
  const goals = useGoals(t, evaluateSeasonGoals(state, tiltDeg));
  const event = date.isPlaying ? undefined : findDetent(orbitYear.events, date.value, 0.01);
  useChangeHaptic(event?.id);
  const dateText = formatDayMonth(date.value, place, 'short');
  const latitudeText = latitudeDeg === 0 ? formatDegrees(0) : formatLatitude(latitudeDeg, 0);
  const isPolarNight = state.dayLengthHours === 0;
  const viewProps = { state, tiltDeg, longitudeDeg: place.lon };

  function moveEarth(jdUt) {
    date.setValue(findDetent(orbitYear.events, jdUt, SNAP_RADIUS_DAYS)?.value ?? jdUt);
  }

  return (
    <WidgetCard>
      <DragSurface
        testID="seasons-orbit"
        label={t('orbitLabel')}
        valueText={dateText}
        onDrag={(point) => moveEarth(findOrbitDate(orbitYear, findSolarLongitudeAtPoint(point)))}
        onAdjust={(direction) => moveEarth(date.value + direction * ADJUST_STEP_DAYS)}
      >
        <OrbitView {...viewProps} orbitYear={orbitYear} />
      </DragSurface>
      <SunlightView {...viewProps} latitudeDeg={latitudeDeg} latitudeText={latitudeText} />
      <WidgetPanel style={styles.panel}>
        <Headline value={dateText} testID="widget-headline">
          {event && tiltDeg > 0 ? (
            <HeadlineChip tone="amber" label={t(`events.${event.id}`)} />
          ) : (
            <HeadlineChip tone="accent" label={t(`names.${state.seasonName}`)} />
          )}
          <PlayButton isPlaying={date.isPlaying} onPress={date.togglePlayback} />
        </Headline>
        <Readouts
          items={[
            { label: t('dayLength'), value: formatDayLength(state.dayLengthHours) },
            {
              label: t('noonAltitude'),
              value: isPolarNight ? t('belowHorizon') : formatDegrees(state.noonAltitudeDeg),
            },
            {
              label: t('distance'),
              value: t('millions', { value: formatNumber(state.distanceMillionKm, 1) }),
            },
          ]}
        />
        <View style={styles.controls}>
          <Scrubber
            hasHeader
            label={t('tilt')}
            valueText={formatDegrees(tiltDeg, Number.isInteger(tiltDeg) ? 0 : 1)}
            value={tiltDeg}
            minimum={0}
            maximum={MAX_TILT_DEG}
            detents={tiltDetents}
            onValueChange={setTiltDeg}
            style={styles.control}
          />
          <Scrubber
            hasHeader
            label={t('latitude')}
            valueText={latitudeText}
            value={latitudeDeg}
            minimum={-90}
            maximum={90}
            detents={latitudeDetents}
            onValueChange={setLatitudeDeg}
            style={styles.control}
          />
        </View>
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4, paddingVertical: 6 },
  controls: { flexDirection: 'row', gap: 20 },
  control: { flex: 1 },
});
