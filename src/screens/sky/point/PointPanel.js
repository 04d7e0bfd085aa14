import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useAppStore } from '../../../store/StoreContext';
import { FigureEight } from './FigureEight';
import { GuideCard } from './GuideCard';
import { PointBanner } from './PointBanner';

/** The one card that replaces the time bar, so that the sky around the reticle stays uncovered. */
export function PointPanel({ pointMode: { controller, panelName, dismissCalibration } }) {
  const { t } = useTranslation('point');
  const selectedObjectId = useAppStore((state) => state.selectedObjectId);
  const updateSettings = useAppStore((state) => state.updateSettings);

  if (panelName === 'guide')
    return <GuideCard controller={controller} objectId={selectedObjectId} />;
  if (panelName === 'calibration') {
    return (
      <PointBanner
        isWarning
        leading={<FigureEight />}
        title={t('calibration.title')}
        message={t('calibration.message')}
        trailing={
          <IconButton icon="close" label={t('calibration.dismiss')} onPress={dismissCalibration} />
        }
      />
    );
  }
  return (
    <PointBanner
      leading={<Icon name="swap-horizontal" size={24} color="accentText" />}
      title={t('hint.title')}
      message={t('hint.message')}
      trailing={
        <Button
          variant="pill"
          label={t('hint.dismiss')}
          onPress={() => updateSettings({ hasSeenDriftHint: true })}
        />
      }
    />
  );
}
