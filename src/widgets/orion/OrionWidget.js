import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { interpolateTable } from '../../astronomy/interpolation';
import { ChoiceTabs } from '../parts/ChoiceTabs';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { Scrubber } from '../parts/Scrubber';
import { useGoals } from '../parts/useGoals';
import { useWidgetValue } from '../parts/useWidgetValue';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { ORION_FIGURES } from './orionFigures';
import { SIDE_VIEW_FRACTION } from './orionModel';
import { OrionSky } from './OrionSky';

const FIGURE_IDS = Object.keys(ORION_FIGURES);

/** `figurePosition` is an index into FIGURE_IDS, fractional during a transition. */
function interpolateView(figurePosition) {
  const entries = ['x', 'y', 'zoom', 'rotationDeg'].map((field) => {
    const rows = FIGURE_IDS.map((id, index) => [index, ORION_FIGURES[id].view[field]]);
    return [field, interpolateTable(rows, figurePosition)];
  });
  return Object.fromEntries(entries);
}

export function OrionWidget() {
  const { t } = useTranslation('loreWidgets', { keyPrefix: 'orion' });
  const [figureId, setFigureId] = useState('hunter');
  const { value: figurePosition, animateTo: animateFigure } = useWidgetValue({ initialValue: 0 });
  const {
    value: sideFraction,
    setValue: setSideFraction,
    animateTo: animateSide,
  } = useWidgetValue({ initialValue: 0 });
  const captionId = sideFraction > 0.5 ? 'side' : figureId;
  const title = t(`titles.${captionId}`);
  const goals = useGoals(t, {
    hearth: figureId === 'hearth',
    south: figureId === 'canoe',
    side: sideFraction > SIDE_VIEW_FRACTION,
  });

  const selectFigure = useCallback(
    (id) => {
      setFigureId(id);
      animateFigure(FIGURE_IDS.indexOf(id));
      animateSide(0);
    },
    [animateFigure, animateSide],
  );

  return (
    <WidgetCard>
      <OrionSky
        figure={ORION_FIGURES[figureId]}
        view={interpolateView(figurePosition)}
        sideFraction={sideFraction}
        label={title}
      />
      <WidgetPanel>
        <Headline value={title} caption={t(`captions.${captionId}`)} />
        <Scrubber
          hasHeader
          label={t('fly')}
          valueText={t(sideFraction === 0 ? 'fromEarth' : 'fromSpace')}
          value={sideFraction}
          minimum={0}
          maximum={1}
          step={0.01}
          onValueChange={setSideFraction}
        />
        <ChoiceTabs t={t} ids={FIGURE_IDS} value={figureId} onValueChange={selectFigure} />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}
