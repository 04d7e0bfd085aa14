import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { getApparentDirection } from '../../../scene/skyState';
import { useFrameValue } from '../../../scene/useFrameValue';
import { formatDegrees } from '../../../utils/formatSky';
import { computeGuidance } from './guidance';
import { PointBanner } from './PointBanner';
import { useGuideTarget } from './useGuideTarget';

const TEXT_INTERVAL_MS = 150;

const INSTRUCTION_ICONS = {
  left: 'arrow-back-circle',
  right: 'arrow-forward-circle',
  up: 'arrow-up-circle',
  down: 'arrow-down-circle',
  found: 'checkmark-circle',
};

function selectGuidance({ view, sky, inputs: { selectedObjectId } }) {
  return selectedObjectId && computeGuidance(view, getApparentDirection(sky, selectedObjectId));
}

const selectInstruction = (frame) => selectGuidance(frame)?.instruction;
const selectSeparationDeg = (frame) => Math.round(selectGuidance(frame)?.separationDeg ?? 0);

/** Says in words what GuideArrow shows, and when an object below the horizon rises. */
export function GuideBanner({ controller, objectId }) {
  const { t } = useTranslation('point', { keyPrefix: 'guide' });
  const { name, riseText, isSafe } = useGuideTarget(objectId);
  const instruction = useFrameValue(controller, selectInstruction, TEXT_INTERVAL_MS);
  const separationDeg = useFrameValue(controller, selectSeparationDeg, TEXT_INTERVAL_MS);

  if (!isSafe) {
    return (
      <PointBanner
        isWarning
        leading={<Icon name="sunny" size={24} color="amber" />}
        title={t('sunTitle')}
        message={t(objectId === 'sun' ? 'sunMessage' : 'nearSunMessage', { name })}
      />
    );
  }
  if (!instruction) return null;
  return (
    <PointBanner
      leading={<Icon name={INSTRUCTION_ICONS[instruction]} size={24} color="accentText" />}
      title={t(instruction, { name })}
      message={riseText && t('belowHorizon', { riseText })}
      trailing={
        instruction !== 'found' && (
          <AppText variant="figure" color="accentText">
            {formatDegrees(separationDeg)}
          </AppText>
        )
      }
    />
  );
}
