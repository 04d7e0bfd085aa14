import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayButton } from '../../components/PlayButton';
import { useChangeHaptic } from '../../components/useChangeHaptic';
import { ChoiceTabs } from '../parts/ChoiceTabs';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { BronzePlaque } from './BronzePlaque';
import { COLIGNY_MONTHS } from './colignyModel';
import { DriftPlot } from './DriftPlot';

const LAST_MONTH_INDEX = COLIGNY_MONTHS.length - 1;
const MONTH_OPTIONS = { initialValue: 8, minimum: 0, maximum: LAST_MONTH_INDEX, unitsPerSecond: 5 };
const SCHEME_IDS = ['intercalated', 'lunar'];

export function CelticCalendarWidget() {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'celtic' });
  const month = useWidgetValue(MONTH_OPTIONS);
  const [schemeId, setSchemeId] = useState('intercalated');
  const hasIntercalation = schemeId === 'intercalated';
  const monthIndex = Math.round(month.value);
  const { nameIndex, yearNumber, dayCount, isIntercalary } = COLIGNY_MONTHS[monthIndex];
  const monthName = isIntercalary ? t('extraMonth') : t(`monthNames.${nameIndex}`);
  const isSkipped = isIntercalary && !hasIntercalation;
  const caption = t(isSkipped ? 'skippedCaption' : 'caption', { yearNumber, dayCount });
  const goals = useGoals(t, {
    secondExtra: isIntercalary && monthIndex > 0,
    end: monthIndex === LAST_MONTH_INDEX && hasIntercalation,
    drift: monthIndex === LAST_MONTH_INDEX && !hasIntercalation,
  });
  useChangeHaptic(monthIndex);

  return (
    <WidgetCard>
      <BronzePlaque
        monthIndex={monthIndex}
        hasIntercalation={hasIntercalation}
        valueText={`${monthName}, ${caption}`}
        onMonthChange={month.setValue}
      />
      <DriftPlot
        monthIndex={monthIndex}
        hasIntercalation={hasIntercalation}
        onMonthChange={month.setValue}
      />
      <WidgetPanel>
        <Headline value={monthName} caption={caption}>
          <PlayButton isPlaying={month.isPlaying} onPress={month.togglePlayback} />
        </Headline>
        <ChoiceTabs t={t} ids={SCHEME_IDS} value={schemeId} onValueChange={setSchemeId} />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}
