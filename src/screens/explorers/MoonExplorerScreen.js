import { useTranslation } from 'react-i18next';

import {
  CIVIL_TWILIGHT_ALTITUDE_DEG,
  createNearestNight,
  createNightTracks,
} from '../../astronomy/night/night';
import { findViewing } from '../../astronomy/night/viewing';
import { createSightPreset } from '../../content/sightPreset';
import { MoonExplorer } from '../../widgets/moonExplorer/MoonExplorer';
import { ExplorerLayout } from './ExplorerLayout';

/** The Moon can be down at the instant of a phase, so this is its best time in the nearest night. */
function createMoonPreset(jdUt, place) {
  const night = createNearestNight(jdUt, place);
  const { moon } = createNightTracks(['moon'], night);
  const { bestView } = findViewing(moon, night, CIVIL_TWILIGHT_ALTITUDE_DEG);
  return createSightPreset({ objectIds: ['moon'], view: bestView });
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
