import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  clampValue,
  convertEpochYearToJulianDay,
  convertJulianDayToEpochYear,
  convertToCalendarDate,
  normalizeDegrees,
  normalizeSignedDegrees,
} from '../../astronomy';
import { useMountJdUt } from '../../components/useMountTime';
import { formatCompassPoint, formatDegrees } from '../../utils/formatSky';
import { formatMonth } from '../../utils/formatTime';
import { DragSurface } from '../parts/DragSurface';
import { GoalList } from '../parts/GoalList';
import { Headline, HeadlineChip } from '../parts/Headline';
import { Scrubber } from '../parts/Scrubber';
import { useDetentDrag } from '../parts/useDetentDrag';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { DeclinationPlot } from './DeclinationPlot';
import { HorizonStrip, getAzimuthAtPoint } from './HorizonStrip';
import { LunarOrbitView, findEclipticLongitudeAtPoint } from './LunarOrbitView';
import {
  FIRST_YEAR,
  LAST_YEAR,
  STANDSTILLS,
  computeMoonDeclination,
  computeStandstillState,
  evaluateStandstillGoals,
  findCycleAngle,
  getMoonriseAzimuth,
} from './standstillModel';

const YEAR_RANGE = { minimum: FIRST_YEAR, maximum: LAST_YEAR };
const NODE_CYCLE_YEARS = 18.613;
const PLAYBACK_YEARS_PER_SECOND = 1.5;
const SNAP_RADIUS_YEARS = 0.2;
const CYCLE_DEG_PER_DAY = 360 / 27.32;
const DETENTS = STANDSTILLS.map(({ epochYear }) => ({
  value: epochYear,
  label: String(Math.floor(epochYear)),
}));

function computeYearChange(point, previousPoint) {
  const nodeChangeDeg = normalizeSignedDegrees(
    findEclipticLongitudeAtPoint(point) - findEclipticLongitudeAtPoint(previousPoint),
  );
  return (-nodeChangeDeg * NODE_CYCLE_YEARS) / 360;
}

export function LunarStandstillWidget() {
  const { t } = useTranslation('widgets', { keyPrefix: 'standstill' });
  const [cycleDeg, setCycleDeg] = useState(0);
  const year = useWidgetValue({
    ...YEAR_RANGE,
    initialValue: clampValue(convertJulianDayToEpochYear(useMountJdUt()), FIRST_YEAR, LAST_YEAR),
    unitsPerSecond: PLAYBACK_YEARS_PER_SECOND,
  });
  const nodeDragProps = useDetentDrag(year, {
    ...YEAR_RANGE,
    detents: DETENTS,
    snapRadius: SNAP_RADIUS_YEARS,
    adjustStep: 1,
    computeChange: computeYearChange,
  });

  const state = computeStandstillState(year.value);
  const { limitDeg, stageName } = state;
  const declinationDeg = computeMoonDeclination(limitDeg, cycleDeg);
  const azimuthDeg = getMoonriseAzimuth(declinationDeg);
  const goals = useGoals(t, evaluateStandstillGoals(state, cycleDeg));
  const date = convertToCalendarDate(convertEpochYearToJulianDay(year.value));
  const dateText = t('monthYear', { month: formatMonth(date.month, 'short'), year: date.year });
  const stageText = t(`stages.${stageName}`);

  return (
    <WidgetCard>
      <DragSurface
        {...nodeDragProps}
        testID="standstill-orbit"
        label={t('orbitLabel')}
        valueText={`${dateText}, ${stageText}, ${formatDegrees(limitDeg, 1)}`}
      >
        <LunarOrbitView state={state} cycleDeg={cycleDeg} />
      </DragSurface>
      <DragSurface
        testID="standstill-horizon"
        label={t('horizonLabel')}
        valueText={`${formatCompassPoint(azimuthDeg)}, ${formatDegrees(azimuthDeg)}`}
        onDrag={(point) =>
          setCycleDeg((previous) => findCycleAngle(limitDeg, getAzimuthAtPoint(point), previous))
        }
        onAdjust={(direction) =>
          setCycleDeg(normalizeDegrees(cycleDeg + direction * CYCLE_DEG_PER_DAY))
        }
      >
        <HorizonStrip state={state} declinationDeg={declinationDeg} />
      </DragSurface>
      <DeclinationPlot
        epochYear={year.value}
        limitDeg={limitDeg}
        cycleDeg={cycleDeg}
        declinationDeg={declinationDeg}
      />
      <WidgetPanel style={styles.panel}>
        <Headline value={dateText} testID="widget-headline">
          <HeadlineChip
            tone={['major', 'minor'].includes(stageName) ? 'amber' : 'accent'}
            label={stageText}
          />
        </Headline>
        <Scrubber
          {...YEAR_RANGE}
          step={1 / 24}
          label={t('year')}
          valueText={dateText}
          value={year.value}
          detents={DETENTS}
          isPlaying={year.isPlaying}
          onTogglePlayback={year.togglePlayback}
          onValueChange={year.setValue}
        />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}

const styles = StyleSheet.create({ panel: { gap: 4, paddingTop: 6, paddingBottom: 4 } });
