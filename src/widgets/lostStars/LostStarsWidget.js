import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { useChangeHaptic } from '../../components/useChangeHaptic';
import { useMountYear } from '../../components/useMountTime';
import { formatDegrees } from '../../utils/formatSky';
import { formatYear } from '../../utils/formatTime';
import { roundEraYear } from '../../utils/roundEraYear';
import { ChoiceTabs } from '../parts/ChoiceTabs';
import { DragSurface } from '../parts/DragSurface';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { Scrubber } from '../parts/Scrubber';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { AltitudePlot, convertXToYear } from './AltitudePlot';
import { SIGHTINGS, YEAR_RANGE, computeCulmination } from './lostStarsModel';
import { SouthernHorizon } from './SouthernHorizon';

const SIGHTING_IDS = Object.keys(SIGHTINGS);
const ADJUST_STEP_YEARS = 500;

export function LostStarsWidget() {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'lostStars' });
  const currentYear = useMountYear();
  const time = useWidgetValue({ ...YEAR_RANGE, initialValue: currentYear, unitsPerSecond: 1200 });
  const [sightingId, setSightingId] = useState('cruxAthens');
  const year = time.value === currentYear ? currentYear : roundEraYear(time.value, 10);
  const sighting = SIGHTINGS[sightingId];
  const culmination = computeCulmination(sighting, year);
  const isAboveHorizon = culmination.altitudeDeg > 0;
  const isOnHorizon = Math.abs(culmination.altitudeDeg) < 1.5 && year < currentYear;
  const status = t(isAboveHorizon ? 'above' : 'below', {
    angle: formatDegrees(Math.abs(culmination.altitudeDeg)),
  });
  const detents = useMemo(() => [{ value: currentYear, label: t('today') }], [currentYear, t]);
  const goals = useGoals(t, {
    athens: sightingId === 'cruxAthens' && isAboveHorizon,
    britain: sightingId === 'cruxBritain' && isOnHorizon,
    orion: sightingId === 'orionBritain' && !isAboveHorizon,
  });
  useChangeHaptic(isAboveHorizon);

  const valueText = `${formatYear(year)}, ${status}`;
  const moveHandle = ({ x }) => time.setValue(convertXToYear(x));

  return (
    <WidgetCard>
      <SouthernHorizon sighting={sighting} year={year} culmination={culmination} />
      <DragSurface
        testID="altitude-plot"
        label={t('plot')}
        valueText={valueText}
        onDragStart={moveHandle}
        onDrag={moveHandle}
        onAdjust={(direction) => time.setValue(year + direction * ADJUST_STEP_YEARS)}
      >
        <AltitudePlot sighting={sighting} year={year} altitudeDeg={culmination.altitudeDeg} />
      </DragSurface>
      <WidgetPanel>
        <Headline value={formatYear(year)}>
          <Chip tone={isAboveHorizon ? 'accent' : 'neutral'} label={status} />
        </Headline>
        <Scrubber
          {...YEAR_RANGE}
          label={t('year')}
          valueText={valueText}
          value={year}
          step={10}
          detents={detents}
          isPlaying={time.isPlaying}
          onTogglePlayback={time.togglePlayback}
          onValueChange={time.setValue}
        />
        <ChoiceTabs t={t} ids={SIGHTING_IDS} value={sightingId} onValueChange={setSightingId} />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}
