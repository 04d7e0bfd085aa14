import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useFrameValue } from '../../../scene/useFrameValue';
import { useAppStore } from '../../../store/StoreContext';
import { FigureEight } from './FigureEight';
import { GuideBanner } from './GuideBanner';
import { PointBanner } from './PointBanner';
import { RealSkyButton } from './RealSkyButton';

const GROUND_CHECK_INTERVAL_MS = 300;
// With the horizon this fraction of the field of view above the centre, the toolbar hides the sky.
const GROUND_VIEW_FOV_FRACTION = 0.35;

function selectIsFacingGround({ view, inputs }) {
  return inputs.layers.ground && view.altDeg < -GROUND_VIEW_FOV_FRACTION * view.fovDeg;
}

/** Shows one banner at a time, the most urgent first, so that the reticle stays in view. */
function PriorityBanner({ pointMode: { controller, isCalibrationPoor } }) {
  const { t } = useTranslation('point');
  const [isCalibrationDismissed, setIsCalibrationDismissed] = useState(false);
  const isFacingGround = useFrameValue(controller, selectIsFacingGround, GROUND_CHECK_INTERVAL_MS);
  const selectedObjectId = useAppStore((state) => state.selectedObjectId);
  const hasSeenDriftHint = useAppStore((state) => state.settings.hasSeenDriftHint);
  const updateSettings = useAppStore((state) => state.updateSettings);

  if (isCalibrationPoor && !isCalibrationDismissed) {
    return (
      <PointBanner
        isWarning
        leading={<FigureEight />}
        title={t('calibration.title')}
        message={t('calibration.message')}
        trailing={
          <IconButton
            icon="close"
            label={t('calibration.dismiss')}
            onPress={() => setIsCalibrationDismissed(true)}
          />
        }
      />
    );
  }
  if (selectedObjectId) return <GuideBanner controller={controller} objectId={selectedObjectId} />;
  if (hasSeenDriftHint) {
    const icon = <Icon name="arrow-up-circle" size={24} color="accentText" />;
    return isFacingGround && <PointBanner leading={icon} title={t('facingGround')} />;
  }
  return (
    <PointBanner
      leading={<Icon name="swap-horizontal" size={24} color="accentText" />}
      title={t('hint.title')}
      message={t('hint.message')}
      trailing={
        <Button
          variant="link"
          label={t('hint.dismiss')}
          onPress={() => updateSettings({ hasSeenDriftHint: true })}
        />
      }
    />
  );
}

export function PointMessages({ pointMode }) {
  return (
    <>
      <RealSkyButton />
      <PriorityBanner pointMode={pointMode} />
    </>
  );
}
