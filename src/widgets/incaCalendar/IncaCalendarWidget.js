import { useTranslation } from 'react-i18next';

import { formatCalendarDay } from '../parts/formatCalendarDay';
import { GoalList } from '../parts/GoalList';
import { PlayButton } from '../parts/PlayButton';
import { Headline } from '../parts/Readouts';
import { Scrubber } from '../parts/Scrubber';
import { useChangeHaptic } from '../parts/useChangeHaptic';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { DAY_INDEXES, FIRST_DAY_NUMBER, computeNoonZenithOffset, computeSunsetAzimuth } from './incaModel';
import { NoonPillar } from './NoonPillar';
import { SunsetRidge } from './SunsetRidge';

const DAY_RANGE = { minimum: 0, maximum: 364 };
const EVENT_TOLERANCE_DAYS = 4;
const ZENITH_TOLERANCE_DEG = 1;

function findEventId(dayIndex, zenithOffsetDeg) {
  if (Math.abs(zenithOffsetDeg) < ZENITH_TOLERANCE_DEG) return 'zenith';
  return Object.keys(DAY_INDEXES).find(
    (eventId) => Math.abs(dayIndex - DAY_INDEXES[eventId]) <= EVENT_TOLERANCE_DAYS,
  );
}

export function IncaCalendarWidget() {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'inca' });
  const day = useWidgetValue({ ...DAY_RANGE, initialValue: 68, unitsPerSecond: 24 });
  const dayIndex = Math.round(day.value);
  const zenithOffsetDeg = computeNoonZenithOffset(dayIndex);
  const eventId = findEventId(dayIndex, zenithOffsetDeg);
  const isSouthbound = dayIndex > DAY_INDEXES.juneSolstice && dayIndex < DAY_INDEXES.decemberSolstice;
  const date = formatCalendarDay(FIRST_DAY_NUMBER + dayIndex);
  const caption = t(`captions.${eventId ?? (isSouthbound ? 'southbound' : 'northbound')}`);
  const goals = useGoals(t, {
    juneSolstice: eventId === 'juneSolstice',
    planting: eventId === 'planting',
    zenith: eventId === 'zenith',
  });
  useChangeHaptic(eventId);

  return (
    <WidgetCard>
      <SunsetRidge azimuthDeg={computeSunsetAzimuth(dayIndex)} />
      <NoonPillar zenithOffsetDeg={zenithOffsetDeg} />
      <WidgetPanel>
        <Headline value={date} caption={caption}>
          <PlayButton isPlaying={day.isPlaying} onPress={day.togglePlayback} />
        </Headline>
        <Scrubber
          {...DAY_RANGE}
          label={t('day')}
          valueText={`${date}, ${caption}`}
          value={dayIndex}
          onValueChange={day.setValue}
        />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}
