import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayButton } from '../../components/PlayButton';
import { formatYear } from '../../utils/formatTime';
import { formatCalendarDay } from '../../utils/formatUniversalDate';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { Scrubber } from '../parts/Scrubber';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { CalendarStrips } from './CalendarStrips';
import { CIVIL_YEAR_DAYS, SOTHIC_CYCLE_YEARS, computeNewYear } from './egyptianModel';
import { NileScene } from './NileScene';

const YEAR_RANGE = { minimum: 0, maximum: SOTHIC_CYCLE_YEARS };
const DETENT_YEAR_INDICES = [0, 730, SOTHIC_CYCLE_YEARS];
// For this long at each end of the cycle, New Year is within four days of the return of Sirius.
const SIRIUS_TOLERANCE_YEARS = 16;

export function EgyptianCalendarWidget() {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'egyptian' });
  const time = useWidgetValue({ ...YEAR_RANGE, initialValue: 0, unitsPerSecond: 110 });
  const yearIndex = Math.round(time.value);
  const newYear = computeNewYear(yearIndex);
  const { naturalYearFraction, seasonIndex } = newYear;
  const leadDays = Math.round(newYear.daysUntilSirius) % CIVIL_YEAR_DAYS;
  const caption = t(leadDays === 0 ? 'together' : 'lead', { count: leadDays });
  const valueText = `${formatYear(newYear.year)}, ${caption}`;
  const detents = useMemo(
    () =>
      DETENT_YEAR_INDICES.map((value) => ({
        value,
        label: formatYear(computeNewYear(value).year),
      })),
    [],
  );
  const isCycleComplete = SOTHIC_CYCLE_YEARS - yearIndex < SIRIUS_TOLERANCE_YEARS;
  const goals = useGoals(t, {
    harvest: seasonIndex === 2,
    growing: seasonIndex === 1,
    reunion: isCycleComplete,
  });

  return (
    <WidgetCard>
      <NileScene
        naturalYearFraction={naturalYearFraction}
        hasSirius={isCycleComplete || yearIndex < SIRIUS_TOLERANCE_YEARS}
        title={t('sceneTitle', { date: formatCalendarDay(newYear.dayNumber) })}
        label={t('picture', { season: t(`naturalSeasons.${seasonIndex}`) })}
      />
      <CalendarStrips newYear={newYear} valueText={valueText} setYearIndex={time.setValue} />
      <WidgetPanel>
        <Headline value={formatYear(newYear.year)} caption={caption}>
          <PlayButton isPlaying={time.isPlaying} onPress={time.togglePlayback} />
        </Headline>
        <Scrubber
          {...YEAR_RANGE}
          label={t('year')}
          valueText={valueText}
          value={yearIndex}
          detents={detents}
          onValueChange={time.setValue}
        />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}
