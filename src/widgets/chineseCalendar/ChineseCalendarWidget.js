import { useTranslation } from 'react-i18next';

import { clampValue } from '../../astronomy';
import { computeYearName, listChineseMonths } from '../../astronomy/chineseCalendar';
import { useMountYear } from '../../components/useMountTime';
import { formatCalendarDay } from '../../utils/formatUniversalDate';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { Readouts } from '../parts/Readouts';
import { Scrubber } from '../parts/Scrubber';
import { StepButtons } from '../parts/StepButtons';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { LanternYear } from './LanternYear';

// One sexagenary cycle, from jiazi to jiazi.
const YEAR_RANGE = { minimum: 1984, maximum: 2044 };
const DETENTS = Object.values(YEAR_RANGE).map((value) => ({ value, label: String(value) }));
const DRAGON_BRANCH_INDEX = 4;

export function ChineseCalendarWidget() {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'chinese' });
  const currentYear = useMountYear();
  const { value: year, setValue: setYear } = useWidgetValue({
    ...YEAR_RANGE,
    initialValue: clampValue(currentYear, YEAR_RANGE.minimum, YEAR_RANGE.maximum),
  });
  const months = listChineseMonths(year);
  const { stemIndex, branchIndex } = computeYearName(year);
  const yearName = t('yearName', {
    element: t(`elements.${Math.floor(stemIndex / 2)}`),
    animal: t(`animals.${branchIndex}`),
  });
  const leapMonth = months.find((month) => month.isLeap);
  const dayCount = months.reduce((sum, month) => sum + month.dayCount, 0);
  const goals = useGoals(t, {
    leap: Boolean(leapMonth),
    dragon: branchIndex === DRAGON_BRANCH_INDEX,
    exception: months.filter((month) => month.principalTermDays.length === 0).length > 1,
  });

  return (
    <WidgetCard>
      <LanternYear
        months={months}
        sealText={t(`stems.${stemIndex}`) + t(`branches.${branchIndex}`)}
      />
      <WidgetPanel>
        <Headline value={String(year)} caption={yearName}>
          <StepButtons previousLabel={t('previous')} nextLabel={t('next')} setValue={setYear} />
        </Headline>
        <Readouts
          items={[
            { label: t('newYear'), value: formatCalendarDay(months[0].startDay) },
            { label: t('length'), value: t('days', { dayCount }) },
            {
              label: t('leapMonth'),
              value: leapMonth ? t('after', { number: leapMonth.number }) : t('none'),
            },
          ]}
        />
        <Scrubber
          {...YEAR_RANGE}
          label={t('year')}
          valueText={`${year}, ${yearName}`}
          value={year}
          detents={DETENTS}
          onValueChange={setYear}
        />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}
