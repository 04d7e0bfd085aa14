import { useTranslation } from 'react-i18next';

import { Chip } from '../../../components/Chip';
import { useStyles } from '../../../components/ThemeContext';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useFrameValue } from '../../../scene/useFrameValue';

const CHECK_INTERVAL_MS = 300;
// With the horizon this fraction of the field of view above the centre, the toolbar hides the sky.
const GROUND_VIEW_FOV_FRACTION = 0.35;

function selectIsFacingGround({ view, inputs }) {
  return inputs.layers.ground && view.altDeg < -GROUND_VIEW_FOV_FRACTION * view.fovDeg;
}

/** Explains a screen that shows only ground. */
export function GroundHint({ controller }) {
  const { t } = useTranslation('point');
  const styles = useStyles(createStyles);
  const isFacingGround = useFrameValue(controller, selectIsFacingGround, CHECK_INTERVAL_MS);
  useAnnouncement(isFacingGround ? t('facingGround') : null);
  if (!isFacingGround) return null;
  return <Chip tone="accent" icon="arrow-up" label={t('facingGround')} style={styles.chip} />;
}

const createStyles = ({ colors }) => ({
  chip: { paddingHorizontal: 12, paddingVertical: 8, backgroundColor: colors.accentOverlay },
});
