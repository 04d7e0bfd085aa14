import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { findMoonPhase, findPreviousMoonPhase } from '../../astronomy';
import { PlayButton } from '../../components/PlayButton';
import { useChangeHaptic } from '../../components/useChangeHaptic';
import { useMountJdUt } from '../../components/useMountTime';
import { useAppStore } from '../../store/StoreContext';
import { formatMoonPhase, getMoonPhaseIndex } from '../../utils/formatMoonPhase';
import { formatNumber } from '../../utils/formatSky';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { PhaseOrbit } from '../parts/PhaseOrbit';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { AnniversaryMoons } from './AnniversaryMoons';
import { METONIC_YEAR_COUNT, listAnniversaryPhases } from './metonicModel';

const PHASE_OPTIONS = {
  initialValue: 62,
  minimum: 0,
  maximum: 360,
  unitsPerSecond: 30,
  isCyclic: true,
};
const YEAR_OPTIONS = { initialValue: 1, minimum: 1, maximum: METONIC_YEAR_COUNT };

export function MetonicCycleWidget() {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'metonic' });
  const isSouthern = useAppStore((state) => state.settings.place.lat < 0);
  const mountJdUt = useMountJdUt();
  const newMoonJdUt = useMemo(() => findPreviousMoonPhase(0, mountJdUt), [mountJdUt]);
  const phase = useWidgetValue(PHASE_OPTIONS);
  const yearIndex = useWidgetValue(YEAR_OPTIONS);
  const anniversaries = useMemo(
    () => listAnniversaryPhases(findMoonPhase(phase.value, newMoonJdUt)),
    [phase.value, newMoonJdUt],
  );
  const phaseIndex = getMoonPhaseIndex(phase.value);
  const phaseName = formatMoonPhase(phase.value);
  const comparison = t('comparison', {
    count: yearIndex.value,
    days: formatNumber(Math.abs(anniversaries[yearIndex.value].offsetDays), 1),
  });
  const goals = useGoals(t, {
    full: phaseIndex === getMoonPhaseIndex(180),
    waningCrescent: phaseIndex === getMoonPhaseIndex(315),
    match: yearIndex.value === METONIC_YEAR_COUNT,
  });
  useChangeHaptic(`${phaseName} ${yearIndex.value}`);

  return (
    <WidgetCard>
      <PhaseOrbit
        phaseDeg={phase.value}
        phaseName={phaseName}
        isSouthern={isSouthern}
        onPhaseChange={phase.setValue}
      />
      <AnniversaryMoons
        anniversaries={anniversaries}
        selectedIndex={yearIndex.value}
        valueText={comparison}
        isSouthern={isSouthern}
        onSelect={yearIndex.setValue}
      />
      <WidgetPanel>
        <Headline value={phaseName} caption={comparison}>
          <PlayButton isPlaying={phase.isPlaying} onPress={phase.togglePlayback} />
        </Headline>
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}
