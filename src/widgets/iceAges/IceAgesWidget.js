import { useTranslation } from 'react-i18next';

import { PlayButton } from '../../components/PlayButton';
import { ClimateTimeline, createTimelineStrips, formatAge } from '../parts/ClimateTimeline';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { Readouts } from '../parts/Readouts';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { OLDEST_KYR, computeClimate } from './iceAgeModel';
import { IceLandscape } from './IceLandscape';

const TIME_OPTIONS = { initialValue: -60, minimum: OLDEST_KYR, maximum: 0, unitsPerSecond: 7 };

const STRIPS = createTimelineStrips(OLDEST_KYR, [
  {
    id: 'sunlight',
    color: 'amber',
    yDomain: [430, 550],
    yTickValues: [450, 550],
    computeValue: (timeKyr) => computeClimate(timeKyr).insolationWM2,
  },
  {
    id: 'seaLevel',
    color: 'constellation',
    yDomain: [-160, 5],
    yTickValues: [-100, 0],
    computeValue: (timeKyr) => computeClimate(timeKyr).seaLevelM,
  },
]);

export function IceAgesWidget() {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'ice' });
  const time = useWidgetValue(TIME_OPTIONS);
  const climate = computeClimate(time.value);
  const { insolationWM2, seaLevelM } = climate;
  const seaDropM = 10 * Math.round(-seaLevelM / 10);
  const goals = useGoals(t, {
    glacialMaximum: time.value > -40 && seaLevelM < -122,
    strongestSummer: insolationWM2 > 540,
    interglacial: time.value < -100 && seaDropM <= 0,
  });

  return (
    <WidgetCard>
      <IceLandscape {...climate} />
      <ClimateTimeline
        strips={STRIPS}
        tickIntervalKyr={40}
        timeKyr={time.value}
        onTimeChange={time.setValue}
      />
      <WidgetPanel>
        <Headline value={formatAge(time.value)}>
          <PlayButton isPlaying={time.isPlaying} onPress={time.togglePlayback} />
        </Headline>
        <Readouts
          items={[
            { label: t('sunlight'), value: t('watts', { watts: Math.round(insolationWM2) }) },
            {
              label: t('seaLevel'),
              value: t(seaDropM > 0 ? 'seaDrop' : 'seaAsToday', { seaDropM }),
            },
          ]}
        />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}
