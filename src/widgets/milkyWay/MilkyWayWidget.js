import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeSignedDegrees } from '../../astronomy';
import { formatDegrees } from '../../utils/formatSky';
import { ChoiceTabs } from '../parts/ChoiceTabs';
import { DragSurface } from '../parts/DragSurface';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { BandPanorama, UNITS_PER_DEGREE } from './BandPanorama';
import { GalaxyMap } from './GalaxyMap';
import { MILKY_WAY_FIGURES } from './milkyWayFigures';

const VIEW_IDS = ['plain', ...Object.keys(MILKY_WAY_FIGURES)];
const ADJUST_STEP_DEG = 20;

export function MilkyWayWidget() {
  const { t } = useTranslation('loreWidgets', { keyPrefix: 'milkyWay' });
  const [viewId, setViewId] = useState('emu');
  const heading = useWidgetValue({ initialValue: MILKY_WAY_FIGURES.emu.longitudeDeg });
  const longitudeDeg = normalizeSignedDegrees(heading.value);
  const headingText = t('heading', { angle: formatDegrees(Math.abs(longitudeDeg)) });
  const goals = useGoals(t, {
    unaided: viewId === 'plain' && Math.abs(longitudeDeg - MILKY_WAY_FIGURES.emu.longitudeDeg) < 30,
    anticenter: Math.abs(longitudeDeg) > 160,
    bridge: viewId === 'river',
  });

  function selectView(id) {
    setViewId(id);
    const figure = MILKY_WAY_FIGURES[id];
    if (figure)
      heading.animateTo(heading.value + normalizeSignedDegrees(figure.longitudeDeg - longitudeDeg));
  }

  const rotateHeading = (angleDeg) => heading.setValue((value) => value + angleDeg);

  return (
    <WidgetCard>
      <DragSurface
        testID="milky-way-band"
        label={t('panorama')}
        valueText={headingText}
        onDragStart={() => rotateHeading(0)}
        onDrag={(point, previousPoint) =>
          rotateHeading((point.x - previousPoint.x) / UNITS_PER_DEGREE)
        }
        onDragEnd={(point, velocity) => heading.startInertia(velocity.x / UNITS_PER_DEGREE)}
        onAdjust={(direction) => rotateHeading(direction * ADJUST_STEP_DEG)}
      >
        <BandPanorama longitudeDeg={longitudeDeg} figure={MILKY_WAY_FIGURES[viewId]} />
      </DragSurface>
      <GalaxyMap longitudeDeg={longitudeDeg} headingText={headingText} />
      <WidgetPanel>
        <Headline value={t(`titles.${viewId}`)} caption={t(`captions.${viewId}`)} />
        <ChoiceTabs t={t} ids={VIEW_IDS} value={viewId} onValueChange={selectView} />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}
