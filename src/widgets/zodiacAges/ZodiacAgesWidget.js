import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { computeEquinoxPosition } from '../../astronomy/eclipticSectors';
import { computeRotationDeg } from '../../components/svg/geometry';
import { useChangeHaptic } from '../../components/useChangeHaptic';
import { useMountYear } from '../../components/useMountTime';
import { getConstellation } from '../../content/constellations';
import { formatYear } from '../../utils/formatTime';
import { roundEraYear } from '../../utils/roundEraYear';
import { DragSurface } from '../parts/DragSurface';
import { GoalList } from '../parts/GoalList';
import { Headline, HeadlineChip } from '../parts/Headline';
import { Scrubber } from '../parts/Scrubber';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { DIAL_CENTER, ZodiacDial } from './ZodiacDial';

const PYRAMID_YEAR = -2559;
const YEARS_PER_DEGREE = 71.6;
const ADJUST_STEP_YEARS = 500;
const YEAR_RANGE = { minimum: -13000, maximum: 13000 };

export function ZodiacAgesWidget() {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'zodiac' });
  const currentYear = useMountYear();
  const time = useWidgetValue({ ...YEAR_RANGE, initialValue: PYRAMID_YEAR, unitsPerSecond: 1200 });
  const year = time.value === currentYear ? currentYear : roundEraYear(time.value, 10);
  const { longitudeDeg, sector } = computeEquinoxPosition(year);
  const { constellationId } = sector;
  const ageName = t('age', { name: getConstellation(constellationId).name });
  const valueText = `${formatYear(year)}, ${ageName}`;
  const detents = useMemo(
    () => [
      { value: PYRAMID_YEAR, label: t('pyramids') },
      { value: currentYear, label: t('today') },
    ],
    [currentYear, t],
  );
  const goals = useGoals(t, {
    aquarius: constellationId === 'Aqr',
    leo: constellationId === 'Leo',
    ophiuchus: constellationId === 'Oph',
  });
  useChangeHaptic(constellationId);

  function rotateDial(point, previousPoint) {
    const rotationDeg = computeRotationDeg(DIAL_CENTER, previousPoint, point);
    time.setValue((value) => value + rotationDeg * YEARS_PER_DEGREE);
  }

  return (
    <WidgetCard>
      <DragSurface
        testID="zodiac-dial"
        label={t('dial')}
        valueText={valueText}
        onDrag={rotateDial}
        onAdjust={(direction) => time.setValue(year + direction * ADJUST_STEP_YEARS)}
      >
        <ZodiacDial equinoxLongitudeDeg={longitudeDeg} constellationId={constellationId} />
      </DragSurface>
      <WidgetPanel>
        <Headline value={formatYear(year)}>
          <HeadlineChip tone="accent" label={ageName} />
        </Headline>
        <Scrubber
          {...YEAR_RANGE}
          label={t('year')}
          valueText={valueText}
          value={year}
          step={10}
          detents={detents}
          isPlaying={time.isPlaying}
          onTogglePlayback={time.togglePlayback}
          onValueChange={time.setValue}
        />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}
