import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SYNODIC_MONTH_DAYS, findMoonPhase, findPreviousMoonPhase } from '../../astronomy';
import { useAppStore } from '../../store/StoreContext';
import { GoalList } from '../parts/GoalList';
import { PlayButton } from '../parts/PlayButton';
import { Headline } from '../parts/Readouts';
import { useChangeHaptic } from '../parts/useChangeHaptic';
import { useGoals } from '../parts/useGoals';
import { useOpeningJdUt } from '../parts/useOpeningJdUt';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { AnniversaryMoons } from './AnniversaryMoons';
import { METONIC_YEAR_COUNT, listAnniversaryPhases } from './metonicModel';
import { PhaseOrbit } from './PhaseOrbit';

const PHASE_OPTIONS = { initialValue: 62, minimum: 0, maximum: 360, unitsPerSecond: 30, isCyclic: true };
const YEAR_OPTIONS = { initialValue: 1, minimum: 1, maximum: METONIC_YEAR_COUNT };
// A principal phase keeps its name for about a day on each side.
const PRINCIPAL_PHASE_RADIUS_DEG = 360 / SYNODIC_MONTH_DAYS;

/** 0 is new Moon, 2 first quarter, 4 full Moon and 6 last quarter. */
function getPhaseIndex(phaseDeg) {
  const quarterIndex = Math.round(phaseDeg / 90);
  const isPrincipal = Math.abs(phaseDeg - 90 * quarterIndex) < PRINCIPAL_PHASE_RADIUS_DEG;
  return isPrincipal ? (2 * quarterIndex) % 8 : 2 * Math.floor(phaseDeg / 90) + 1;
}

export function MetonicCycleWidget() {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'metonic' });
  const isSouthern = useAppStore((state) => state.settings.place.lat < 0);
  const openingJdUt = useOpeningJdUt();
  const newMoonJdUt = useMemo(() => findPreviousMoonPhase(0, openingJdUt), [openingJdUt]);
  const phase = useWidgetValue(PHASE_OPTIONS);
  const yearIndex = useWidgetValue(YEAR_OPTIONS);
  const anniversaries = useMemo(
    () => listAnniversaryPhases(findMoonPhase(phase.value, newMoonJdUt)),
    [phase.value, newMoonJdUt],
  );
  const phaseIndex = getPhaseIndex(phase.value);
  const phaseName = t(`phases.${phaseIndex}`);
  const comparison = t('comparison', {
    count: yearIndex.value,
    days: Math.abs(anniversaries[yearIndex.value].offsetDays).toFixed(1),
  });
  const goals = useGoals(t, {
    full: phaseIndex === 4,
    waningCrescent: phaseIndex === 7,
    match: yearIndex.value === METONIC_YEAR_COUNT,
  });
  useChangeHaptic(`${phaseIndex} ${yearIndex.value}`);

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
