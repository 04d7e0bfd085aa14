import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { computeOrbitalElements } from '../../astronomy/orbitalCycles';
import { PlayButton } from '../../components/PlayButton';
import { ChoiceTabs } from '../parts/ChoiceTabs';
import { ClimateTimeline, createTimelineStrips, formatAge } from '../parts/ClimateTimeline';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { TiltAndOrbit } from './TiltAndOrbit';

const TIME_OPTIONS = { initialValue: 0, minimum: -300, maximum: 0, unitsPerSecond: 16 };
const EXAGGERATIONS = { exaggerated: 8, trueScale: 1 };
const SCALE_IDS = Object.keys(EXAGGERATIONS);

const computeElements = (timeKyr) => computeOrbitalElements(2000 + 1000 * timeKyr);

const STRIPS = createTimelineStrips(TIME_OPTIONS.minimum, [
  {
    id: 'tilt',
    color: 'constellation',
    yDomain: [22, 24.6],
    yTickValues: [22, 24],
    computeValue: (timeKyr) => computeElements(timeKyr).obliquityDeg,
  },
  {
    id: 'stretch',
    color: 'amber',
    yDomain: [0, 5.2],
    yTickValues: [0, 4],
    computeValue: (timeKyr) => 100 * computeElements(timeKyr).eccentricity,
  },
]);

export function OrbitCyclesWidget() {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'orbit' });
  const time = useWidgetValue(TIME_OPTIONS);
  const [scaleId, setScaleId] = useState('exaggerated');
  const { obliquityDeg, eccentricity } = computeElements(time.value);
  const sunlightGainPercent = 100 * (((1 + eccentricity) / (1 - eccentricity)) ** 2 - 1);
  const goals = useGoals(t, {
    upright: obliquityDeg < 22.35,
    stretched: eccentricity > 0.049,
    trueScale: eccentricity > 0.04 && scaleId === 'trueScale',
  });

  return (
    <WidgetCard>
      <TiltAndOrbit
        obliquityDeg={obliquityDeg}
        eccentricity={eccentricity}
        exaggeration={EXAGGERATIONS[scaleId]}
      />
      <ClimateTimeline
        strips={STRIPS}
        tickIntervalKyr={100}
        timeKyr={time.value}
        onTimeChange={time.setValue}
      />
      <WidgetPanel>
        <Headline
          value={formatAge(time.value)}
          caption={t('caption', { percent: Math.round(sunlightGainPercent) })}
        >
          <PlayButton isPlaying={time.isPlaying} onPress={time.togglePlayback} />
        </Headline>
        <ChoiceTabs t={t} ids={SCALE_IDS} value={scaleId} onValueChange={setScaleId} />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}
