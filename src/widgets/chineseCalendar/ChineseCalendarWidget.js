import { useTranslation } from 'react-i18next';

import { clampValue } from '../../astronomy';
import { computeYearName, listChineseMonths } from '../../astronomy/chineseCalendar';
import { useMountYear } from '../../components/useMountTime';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { Scrubber } from '../parts/Scrubber';
import { StepButtons } from '../parts/StepButtons';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { listNewYears } from './chineseModel';
import { LanternYear } from './LanternYear';
import { NewYearShift } from './NewYearShift';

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
  const termlessMonthCount = months.filter((month) => month.principalTermDays.length === 0).length;
  const goals = useGoals(t, {
    termless: termlessMonthCount > 0,
    dragon: branchIndex === DRAGON_BRANCH_INDEX,
    exception: termlessMonthCount > 1,
  });

  return (
    <WidgetCard>
      <LanternYear months={months} stemIndex={stemIndex} branchIndex={branchIndex} />
      <NewYearShift newYears={listNewYears(year, months)} />
      <WidgetPanel>
        <Headline value={String(year)} caption={yearName}>
          <StepButtons previousLabel={t('previous')} nextLabel={t('next')} setValue={setYear} />
        </Headline>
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
