import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayButton } from '../../components/PlayButton';
import { useChangeHaptic } from '../../components/useChangeHaptic';
import { formatCalendarDay } from '../../utils/formatUniversalDate';
import { DragSurface } from '../parts/DragSurface';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { Scrubber } from '../parts/Scrubber';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import {
  DAY_INDICES,
  EVENT_TOLERANCE_DAYS,
  FIRST_DAY_NUMBER,
  computeNoonZenithOffset,
  computeSunsetAzimuth,
  findSunsetDay,
  isSouthbound,
} from './incaModel';
import { NoonPillar } from './NoonPillar';
import { SunsetRidge, convertXToAzimuth } from './SunsetRidge';

const DAY_RANGE = { minimum: 0, maximum: 364 };
const ZENITH_TOLERANCE_DEG = 1;

function findEventId(dayIndex, zenithOffsetDeg) {
  if (Math.abs(zenithOffsetDeg) < ZENITH_TOLERANCE_DEG) return 'zenith';
  return Object.keys(DAY_INDICES).find(
    (eventId) => Math.abs(dayIndex - DAY_INDICES[eventId]) <= EVENT_TOLERANCE_DAYS,
  );
}

export function IncaCalendarWidget() {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'inca' });
  const day = useWidgetValue({ ...DAY_RANGE, initialValue: 68, unitsPerSecond: 24 });
  const dayIndex = Math.round(day.value);
  const zenithOffsetDeg = computeNoonZenithOffset(dayIndex);
  const eventId = findEventId(dayIndex, zenithOffsetDeg);
  const date = formatCalendarDay(FIRST_DAY_NUMBER + dayIndex);
  const caption = t(
    `captions.${eventId ?? (isSouthbound(dayIndex) ? 'southbound' : 'northbound')}`,
  );
  const valueText = `${date}, ${caption}`;
  const detents = useMemo(
    () =>
      Object.values(DAY_INDICES).map((value) => ({
        value,
        label: formatCalendarDay(FIRST_DAY_NUMBER + value, 'short'),
      })),
    [],
  );
  const goals = useGoals(t, {
    juneSolstice: eventId === 'juneSolstice',
    planting: eventId === 'planting',
    zenith: eventId === 'zenith',
  });
  useChangeHaptic(eventId);

  const moveSun = ({ x }) => day.setValue((value) => findSunsetDay(convertXToAzimuth(x), value));

  return (
    <WidgetCard>
      <DragSurface
        testID="inca-ridge"
        label={t('ridge')}
        valueText={valueText}
        onDragStart={moveSun}
        onDrag={moveSun}
        onAdjust={(direction) => day.setValue(dayIndex + 7 * direction)}
      >
        <SunsetRidge azimuthDeg={computeSunsetAzimuth(dayIndex)} />
      </DragSurface>
      <NoonPillar zenithOffsetDeg={zenithOffsetDeg} />
      <WidgetPanel>
        <Headline value={date} caption={caption}>
          <PlayButton isPlaying={day.isPlaying} onPress={day.togglePlayback} />
        </Headline>
        <Scrubber
          {...DAY_RANGE}
          label={t('day')}
          valueText={valueText}
          value={dayIndex}
          detents={detents}
          onValueChange={day.setValue}
        />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}
