import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeMoonPhase, findMoonPhase, findRiseSet } from '../../astronomy';
import { computeIlluminatedFraction } from '../../astronomy/phaseAppearance';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PlayButton } from '../../components/PlayButton';
import { useChangeHaptic } from '../../components/useChangeHaptic';
import { useMountJdUt } from '../../components/useMountTime';
import { formatMoonPhase, getMoonPhaseIndex } from '../../utils/formatMoonPhase';
import { formatEventTime, formatDayMonth } from '../../utils/formatTime';
import { replaceLocalFields } from '../../utils/localTime';
import { Headline } from '../parts/Headline';
import { PhaseOrbit } from '../parts/PhaseOrbit';
import { Readouts } from '../parts/Readouts';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { PhasePicker } from './PhasePicker';

const PHASE_OPTIONS = { minimum: 0, maximum: 360, unitsPerSecond: 24, isCyclic: true };

/** The Moon's next month at `place`. `onOpenSky(jdUt)` receives the time of the chosen phase. */
export function MoonExplorer({ place, onOpenSky }) {
  const { t } = useTranslation('beginner');
  const mountJdUt = useMountJdUt();
  const initialPhaseDeg = useMemo(() => computeMoonPhase(mountJdUt), [mountJdUt]);
  const phase = useWidgetValue({ ...PHASE_OPTIONS, initialValue: initialPhaseDeg });

  const isNow = phase.value === initialPhaseDeg;
  const jdUt = isNow ? mountJdUt : findMoonPhase(phase.value, mountJdUt);
  const midnightJdUt = replaceLocalFields(jdUt, { hour: 0, minute: 0 }, place);
  const { riseJdUt, setJdUt } = useMemo(
    () => findRiseSet('moon', midnightJdUt, place),
    [midnightJdUt, place],
  );
  const phaseIndex = getMoonPhaseIndex(phase.value);
  const phaseName = formatMoonPhase(phase.value);
  const illuminatedPercent = Math.round(100 * computeIlluminatedFraction(phase.value));
  const isSouthern = place.lat < 0;
  const formatEvent = (eventJdUt) =>
    eventJdUt === null ? t('moon.none') : formatEventTime(eventJdUt, place);
  useChangeHaptic(phaseIndex);

  return (
    <>
      <WidgetCard>
        <PhaseOrbit
          phaseDeg={phase.value}
          phaseName={phaseName}
          isSouthern={isSouthern}
          onPhaseChange={phase.setValue}
        />
        <WidgetPanel>
          <Headline value={phaseName} caption={t('moon.dragHint')} testID="widget-headline">
            <PlayButton isPlaying={phase.isPlaying} onPress={phase.togglePlayback} />
          </Headline>
          <Readouts
            items={[
              {
                label: t(isNow ? 'moon.today' : 'moon.date'),
                value: formatDayMonth(jdUt, place, 'short'),
              },
              {
                label: t('moon.illumination'),
                value: t('widgets:percent', { value: illuminatedPercent }),
              },
              { label: t('moon.rise'), value: formatEvent(riseJdUt) },
              { label: t('moon.set'), value: formatEvent(setJdUt) },
            ]}
          />
        </WidgetPanel>
      </WidgetCard>
      <View style={styles.explanation}>
        <AppText color="textSecondary">{t(`moon.explanations.${phaseIndex}`)}</AppText>
      </View>
      <PhasePicker selectedIndex={phaseIndex} isSouthern={isSouthern} onSelect={phase.animateTo} />
      <Button icon="telescope" label={t('skyLink')} onPress={() => onOpenSky(jdUt)} />
    </>
  );
}

// Three lines of text, so that the picker stays in position as the explanation changes.
const styles = StyleSheet.create({ explanation: { minHeight: 66, justifyContent: 'center' } });
