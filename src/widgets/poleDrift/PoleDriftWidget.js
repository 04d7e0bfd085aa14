import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeRotationDeg } from '../../components/svg/geometry';
import { useStyles } from '../../components/ThemeContext';
import { useMountYear } from '../../components/useMountTime';
import { formatStarName } from '../../content/skyObjects';
import { formatDegrees } from '../../utils/formatSky';
import { formatYear } from '../../utils/formatTime';
import { roundEraYear } from '../../utils/roundEraYear';
import { ChoiceTabs } from '../parts/ChoiceTabs';
import { DragSurface } from '../parts/DragSurface';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { Readouts } from '../parts/Readouts';
import { Scrubber } from '../parts/Scrubber';
import { useDetentDrag } from '../parts/useDetentDrag';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { CHART_CENTER } from './chartLayout';
import { PoleChart } from './PoleChart';
import {
  FIRST_YEAR,
  LAST_YEAR,
  computePoleState,
  createPolarSky,
  evaluatePoleGoals,
} from './poleDriftModel';
import { PrecessingEarth } from './PrecessingEarth';

const HEMISPHERES = ['north', 'south'];
const YEAR_RANGE = { minimum: FIRST_YEAR, maximum: LAST_YEAR };
const PLAYBACK_YEARS_PER_SECOND = 1400;
const SNAP_RADIUS_YEARS = 240;
const ADJUST_STEP_YEARS = 500;
// Seen from the ground, the north pole circles counterclockwise and the south pole clockwise.
const YEARS_PER_CLOCKWISE_DEGREE = { north: -25772 / 360, south: 25772 / 360 };

export function PoleDriftWidget() {
  const { t } = useTranslation('widgets', { keyPrefix: 'poleDrift' });
  const styles = useStyles(createStyles);
  const currentYear = useMountYear();
  const [hemisphere, setHemisphere] = useState('north');
  const sky = useMemo(() => createPolarSky(hemisphere), [hemisphere]);
  const detents = useMemo(
    () => sky.landmarks.map(({ star, year }) => ({ value: year, label: formatStarName(star) })),
    [sky],
  );
  const year = useWidgetValue({
    ...YEAR_RANGE,
    initialValue: currentYear,
    unitsPerSecond: PLAYBACK_YEARS_PER_SECOND,
  });
  const dragProps = useDetentDrag(year, {
    ...YEAR_RANGE,
    detents,
    snapRadius: SNAP_RADIUS_YEARS,
    adjustStep: ADJUST_STEP_YEARS,
    computeChange: (point, previousPoint) =>
      computeRotationDeg(CHART_CENTER, previousPoint, point) *
      YEARS_PER_CLOCKWISE_DEGREE[hemisphere],
  });

  const state = computePoleState(sky, year.value);
  const goals = useGoals(t, evaluatePoleGoals(state, hemisphere));
  const yearText =
    year.value === currentYear ? t('today') : formatYear(roundEraYear(year.value, 10));
  const starName = formatStarName(state.nearestStar);
  const starText = `${starName} · ${formatDegrees(state.distanceDeg, 1)}`;

  return (
    <WidgetCard>
      <DragSurface
        {...dragProps}
        testID="pole-chart"
        label={t('chartLabel')}
        valueText={`${yearText}, ${starText}`}
      >
        <PoleChart sky={sky} year={year.value} state={state} starName={starName} />
      </DragSurface>
      <View style={styles.row}>
        <View style={styles.earth}>
          <PrecessingEarth sky={sky} pole={state.pole} />
        </View>
        <View style={styles.readouts}>
          <Headline value={yearText} testID="widget-headline" />
          <Readouts items={[{ label: t('nearestStar'), value: starText }]} />
          <ChoiceTabs t={t} ids={HEMISPHERES} value={hemisphere} onValueChange={setHemisphere} />
        </View>
      </View>
      <WidgetPanel style={styles.panel}>
        <Scrubber
          {...YEAR_RANGE}
          label={t('year')}
          valueText={yearText}
          value={year.value}
          step={100}
          detents={detents}
          isPlaying={year.isPlaying}
          onTogglePlayback={year.togglePlayback}
          onValueChange={year.setValue}
        />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}

const createStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.canvas,
  },
  earth: { width: '49%', justifyContent: 'center' },
  readouts: {
    flex: 1,
    justifyContent: 'space-around',
    gap: 5,
    paddingVertical: 6,
    paddingLeft: 6,
    paddingRight: 12,
  },
  panel: { paddingTop: 6, paddingBottom: 4 },
});
