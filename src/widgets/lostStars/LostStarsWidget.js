import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayButton } from '../../components/PlayButton';
import { useChangeHaptic } from '../../components/useChangeHaptic';
import { useMountYear } from '../../components/useMountTime';
import { formatDegrees } from '../../utils/formatSky';
import { formatYear } from '../../utils/formatTime';
import { roundEraYear } from '../../utils/roundEraYear';
import { ChoiceTabs } from '../parts/ChoiceTabs';
import { findDetent } from '../parts/detents';
import { DragSurface } from '../parts/DragSurface';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { AltitudePlot, convertXToYear } from './AltitudePlot';
import { SIGHTINGS, YEAR_RANGE, computeCulmination } from './lostStarsModel';
import { SouthernHorizon } from './SouthernHorizon';

const SIGHTING_IDS = Object.keys(SIGHTINGS);
const ADJUST_STEP_YEARS = 500;
const SNAP_RADIUS_YEARS = 300;

function getStatusId(altitudeDeg) {
  if (Math.abs(altitudeDeg) < 0.5) return 'onHorizon';
  return altitudeDeg > 0 ? 'above' : 'below';
}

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
  const status = t(getStatusId(culmination.altitudeDeg), {
    subject: t(`subjects.${sighting.constellationId}`),
    angle: formatDegrees(Math.abs(culmination.altitudeDeg)),
  });
  const goals = useGoals(t, {
    cross: sighting.constellationId === 'Cru' && isAboveHorizon,
    britain: sightingId === 'cruxBritain' && isOnHorizon,
    orion: sightingId === 'orionBritain' && !isAboveHorizon,
  });
  useChangeHaptic(isAboveHorizon);

  const yearText = year === currentYear ? t('today') : formatYear(year);

  function moveHandle({ x }) {
    const touchedYear = convertXToYear(x);
    const detent = findDetent([{ value: currentYear }], touchedYear, SNAP_RADIUS_YEARS);
    time.setValue(detent?.value ?? touchedYear);
  }

  return (
    <WidgetCard>
      <SouthernHorizon sighting={sighting} year={year} culmination={culmination} />
      <DragSurface
        testID="altitude-plot"
        label={t('plot')}
        valueText={`${yearText}, ${status}`}
        onDragStart={moveHandle}
        onDrag={moveHandle}
        onAdjust={(direction) => time.setValue(year + direction * ADJUST_STEP_YEARS)}
      >
        <AltitudePlot
          sighting={sighting}
          year={year}
          currentYear={currentYear}
          altitudeDeg={culmination.altitudeDeg}
        />
      </DragSurface>
      <WidgetPanel>
        <Headline value={yearText} caption={status}>
          <PlayButton isPlaying={time.isPlaying} onPress={time.togglePlayback} />
        </Headline>
        <ChoiceTabs t={t} ids={SIGHTING_IDS} value={sightingId} onValueChange={setSightingId} />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}
