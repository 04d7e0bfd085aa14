import { useTranslation } from 'react-i18next';

import { findBodyViewOnDate } from '../../content/bodyView';
import { createSightPreset } from '../../content/sightPreset';
import { MoonExplorer } from '../../widgets/moonExplorer/MoonExplorer';
import { ExplorerLayout } from './ExplorerLayout';

function createMoonPreset(jdUt, place) {
  return createSightPreset({ objectIds: ['moon'], view: findBodyViewOnDate('moon', jdUt, place) });
}

export function MoonExplorerScreen() {
  const { t } = useTranslation('beginner');
  return (
    <ExplorerLayout
      title={t('moon.title')}
      Explorer={MoonExplorer}
      createPreset={createMoonPreset}
    />
  );
}
