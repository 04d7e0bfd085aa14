import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatUniversalDate } from '../../utils/formatUniversalDate';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { Scrubber } from '../parts/Scrubber';
import { StepButtons } from '../parts/StepButtons';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { EclipseMap } from './EclipseMap';
import { SAROS_MONTH_COUNT, computeNewMoon } from './sarosModel';
import { ShadowView } from './ShadowView';

const MONTH_RANGE = { minimum: 0, maximum: 3 * SAROS_MONTH_COUNT };

export function SarosWidget() {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'saros' });
  const month = useWidgetValue({ ...MONTH_RANGE, initialValue: 0 });
  const monthIndex = Math.round(month.value);
  const newMoon = computeNewMoon(monthIndex);
  // Eclipses are catalogued by their date in Universal Time.
  const date = formatUniversalDate(newMoon.jdUt, 'short');
  const caption = t('caption', { kind: t(`kinds.${newMoon.kind}`), monthIndex });
  const detents = useMemo(
    () =>
      [1, 2, 3].map((count) => ({
        value: count * SAROS_MONTH_COUNT,
        label: t('saros', { count }),
      })),
    [t],
  );
  const goals = useGoals(t, {
    miss: newMoon.kind === 'none',
    ring: newMoon.kind === 'annular',
    twin: monthIndex > 0 && monthIndex % SAROS_MONTH_COUNT === 0,
  });

  return (
    <WidgetCard>
      <ShadowView newMoon={newMoon} label={caption} />
      <EclipseMap track={newMoon.track} />
      <WidgetPanel>
        <Headline value={date} caption={caption}>
          <StepButtons
            previousLabel={t('previous')}
            nextLabel={t('next')}
            setValue={month.setValue}
          />
        </Headline>
        <Scrubber
          {...MONTH_RANGE}
          label={t('newMoon')}
          valueText={`${date}, ${caption}`}
          value={monthIndex}
          detents={detents}
          onValueChange={month.setValue}
        />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}
