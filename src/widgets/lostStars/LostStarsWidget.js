import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { useChangeHaptic } from '../../components/useChangeHaptic';
import { useMountYear } from '../../components/useMountTime';
import { formatDegrees } from '../../utils/formatSky';
import { formatYear } from '../../utils/formatTime';
import { roundEraYear } from '../../utils/roundEraYear';
import { ChoiceTabs } from '../parts/ChoiceTabs';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { Scrubber } from '../parts/Scrubber';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { SIGHTINGS, computeCulmination } from './lostStarsModel';
import { SouthernHorizon } from './SouthernHorizon';

const SIGHTING_IDS = Object.keys(SIGHTINGS);
const YEAR_RANGE = { minimum: -12000, maximum: 15000 };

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

  return (
    <WidgetCard>
      <SouthernHorizon sighting={sighting} culmination={culmination} />
      <WidgetPanel>
        <Headline value={formatYear(year)}>
          <Chip tone={isAboveHorizon ? 'accent' : 'neutral'} label={status} />
        </Headline>
        <Scrubber
          {...YEAR_RANGE}
          label={t('year')}
          valueText={`${formatYear(year)}, ${status}`}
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
