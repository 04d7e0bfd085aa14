import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { computeModulo } from '../../astronomy';
import { useChangeHaptic } from '../../components/useChangeHaptic';
import { ChoiceTabs } from '../parts/ChoiceTabs';
import { DragSurface } from '../parts/DragSurface';
import { GoalList } from '../parts/GoalList';
import { Headline } from '../parts/Headline';
import { Scrubber } from '../parts/Scrubber';
import { useGoals } from '../parts/useGoals';
import { WidgetCard, WidgetPanel } from '../parts/WidgetCard';
import { ClusterView, findNearestStarIndex } from './ClusterView';
import { NAMED_STARS, countVisibleStars } from './pleiadesModel';

const CULTURE_IDS = ['greek', 'maori', 'andean'];
// In a dry year, cloud hides the faintest five of the eleven stars (Orlove and others, 2000).
const DRY_YEAR_STAR_COUNT = 6;

export function PleiadesWidget() {
  const { t } = useTranslation('loreWidgets', { keyPrefix: 'pleiades' });
  const [cultureId, setCultureId] = useState('greek');
  const [starIndex, setStarIndex] = useState(0);
  const [hazeFraction, setHazeFraction] = useState(0);
  const starId = NAMED_STARS[starIndex].id;
  const visibleCount = countVisibleStars(hazeFraction);
  const isForecast = cultureId === 'andean';
  const forecastId = visibleCount > DRY_YEAR_STAR_COUNT ? 'wet' : 'dry';
  const [title, caption] = t(`${cultureId}.${isForecast ? forecastId : starId}`, {
    returnObjects: true,
  });
  const goals = useGoals(t, {
    seven: visibleCount === 7,
    rain: cultureId === 'maori' && starId === 'electra',
    forecast: isForecast && forecastId === 'dry',
  });
  useChangeHaptic(starId);

  const selectNearestStar = (point) => setStarIndex(findNearestStarIndex(point));
  const cluster = (
    <ClusterView
      cultureId={cultureId}
      hazeFraction={hazeFraction}
      selectedId={isForecast ? null : starId}
    />
  );

  return (
    <WidgetCard>
      {isForecast ? (
        cluster
      ) : (
        <DragSurface
          testID="pleiades-cluster"
          label={t('star')}
          valueText={`${title}, ${caption}`}
          onDragStart={selectNearestStar}
          onDrag={selectNearestStar}
          onAdjust={(direction) =>
            setStarIndex(computeModulo(starIndex + direction, NAMED_STARS.length))
          }
        >
          {cluster}
        </DragSurface>
      )}
      <WidgetPanel>
        <Headline value={title} caption={caption} />
        <Scrubber
          hasHeader
          label={t('haze')}
          valueText={t('visibleCount', { visibleCount })}
          value={hazeFraction}
          minimum={0}
          maximum={1}
          step={0.01}
          color="constellation"
          onValueChange={setHazeFraction}
        />
        <ChoiceTabs t={t} ids={CULTURE_IDS} value={cultureId} onValueChange={setCultureId} />
      </WidgetPanel>
      <GoalList goals={goals} />
    </WidgetCard>
  );
}
