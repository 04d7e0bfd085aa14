import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { clampValue } from '../../astronomy';
import { MAX_MAYA_DAY_COUNT } from '../../astronomy/mayaCalendar';
import { PlayButton } from '../../components/PlayButton';
import { useChangeHaptic } from '../../components/useChangeHaptic';
import { useAppStore } from '../../store/StoreContext';
import { getLocalDateTime } from '../../utils/localTime';
import { DragSurface } from '../parts/DragSurface';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { DateJumps } from './DateJumps';
import { GearsView } from './GearsView';
import { LongCountOdometer } from './LongCountOdometer';
import {
  convertDateToDayCount,
  evaluateMayaGoals,
  formatCalendarRound,
  formatCivilDate,
} from './mayaDates';
import { convertMovementToDays, findGearAtPoint } from './mayaGears';

const PLAYBACK_DAYS_PER_SECOND = 1.5;
// A longer jump shows only its last days, because faster wheels would strobe.
const MAX_ANIMATED_DAY_COUNT = 12;
const JUMP_DURATION_SECONDS = 1.3;

export function MayaCalendarWidget() {
  const { t } = useTranslation('widgets', { keyPrefix: 'maya' });
  const getNowJdUt = useAppStore((state) => state.getNowJdUt);
  const place = useAppStore((state) => state.settings.place);
  const getTodayDayCount = useCallback(
    () => convertDateToDayCount(getLocalDateTime(getNowJdUt(), place)),
    [getNowJdUt, place],
  );
  const [initialValue] = useState(getTodayDayCount);
  const [birthdayDayCount, setBirthdayDayCount] = useState(null);
  const draggedGearRef = useRef(null);
  const { value, setValue, animateTo, startInertia, isPlaying, togglePlayback } = useWidgetValue({
    initialValue,
    minimum: 0,
    maximum: MAX_MAYA_DAY_COUNT,
    unitsPerSecond: PLAYBACK_DAYS_PER_SECOND,
  });

  const dayCount = Math.round(value);
  const calendarRound = formatCalendarRound(dayCount);
  const goals = useGoals(t, evaluateMayaGoals(dayCount, birthdayDayCount));
  useChangeHaptic(dayCount);

  const jumpToDay = useCallback(
    (targetDayCount) => {
      setValue((current) =>
        clampValue(
          current,
          targetDayCount - MAX_ANIMATED_DAY_COUNT,
          targetDayCount + MAX_ANIMATED_DAY_COUNT,
        ),
      );
      animateTo(targetDayCount, JUMP_DURATION_SECONDS);
    },
    [animateTo, setValue],
  );

  const stopOnNearestDay = useCallback(() => startInertia(0), [startInertia]);

  function handleDragStart(point) {
    draggedGearRef.current = findGearAtPoint(point);
    // A touch stops the wheels.
    setValue((current) => current);
  }

  function handleDrag(point, previousPoint) {
    const movement = { x: point.x - previousPoint.x, y: point.y - previousPoint.y };
    const elapsedDays = convertMovementToDays(draggedGearRef.current, point, movement);
    setValue((current) => current + elapsedDays);
  }

  function handleDragEnd(point, velocity) {
    startInertia(convertMovementToDays(draggedGearRef.current, point, velocity));
  }

  return (
    <WidgetCard>
      <DragSurface
        testID="maya-gears"
        label={t('gearsLabel')}
        valueText={calendarRound}
        onDragStart={handleDragStart}
        onDrag={handleDrag}
        onDragEnd={handleDragEnd}
        onAdjust={(direction) => setValue(dayCount + direction)}
      >
        <GearsView dayCount={value} />
      </DragSurface>
      <LongCountOdometer dayCount={value} />
      <WidgetPanel>
        <Headline
          value={calendarRound}
          caption={formatCivilDate(dayCount)}
          testID="widget-headline"
        >
          <PlayButton
            isPlaying={isPlaying}
            onPress={isPlaying ? stopOnNearestDay : togglePlayback}
          />
        </Headline>
        <DateJumps
          getTodayDayCount={getTodayDayCount}
          onJump={jumpToDay}
          onBirthdayChange={setBirthdayDayCount}
        />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}
