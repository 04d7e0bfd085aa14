import { useTranslation } from 'react-i18next';

import { computeHorizontalPosition, createAstronomicalTime } from '../../astronomy';
import { createSightPreset } from '../../content/sightPreset';
import { SunExplorer } from '../../widgets/sunExplorer/SunExplorer';
import { ExplorerLayout } from './ExplorerLayout';

const FIELD_OF_VIEW_DEG = 100;

function createSunPreset(jdUt, place) {
  const position = computeHorizontalPosition('sun', createAstronomicalTime(jdUt), place);
  const preset = createSightPreset({ objectIds: ['sun'], view: { jdUt, ...position } });
  const layers = { ...preset.layers, daylight: true, sunPath: true };
  return { ...preset, fovDeg: FIELD_OF_VIEW_DEG, layers };
}

export function SunExplorerScreen() {
  const { t } = useTranslation('beginner');
  return (
    <ExplorerLayout
      title={t('sun.title')}
      Explorer={SunExplorer}
      createPreset={createSunPreset}
      hasLevelHorizon
    />
  );
}
