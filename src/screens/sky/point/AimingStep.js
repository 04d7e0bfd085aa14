import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createAstronomicalTime } from '../../../astronomy';
import { AppText } from '../../../components/AppText';
import { Callout } from '../../../components/Callout';
import { triggerSelectionHaptic } from '../../../components/haptics';
import { PressFeedback } from '../../../components/PressFeedback';
import { useStyles } from '../../../components/ThemeContext';
import { computeObjectState } from '../../../content/skyObjects';
import { useAppStoreApi } from '../../../store/StoreContext';
import { formatCompassPoint, formatDegrees } from '../../../utils/formatSky';
import { SkyObjectPicture } from '../../search/SkyObjectPicture';
import { computeAlignment } from './alignment';
import { formatOffset } from './formatOffset';
import { ReticleRing } from './ReticleRing';

/** A reticle of its own, away from the map, whose copy of the object is the wrong thing to aim at. */
export function AimingStep({ target, time, place, getLineOfSight, onDone }) {
  const { t } = useTranslation('point', { keyPrefix: 'align' });
  const styles = useStyles(createStyles);
  const store = useAppStoreApi();
  const [errorCode, setErrorCode] = useState(null);

  function alignCompass() {
    const lineOfSight = getLineOfSight();
    if (!lineOfSight) return;
    const { settings, getNowJdUt, saveHeadingOffset, showNotice } = store.getState();
    const currentState = computeObjectState(target.id, createAstronomicalTime(getNowJdUt()), place);
    const alignment = computeAlignment(lineOfSight, currentState);
    setErrorCode(alignment.errorCode);
    if (alignment.errorCode) return;
    saveHeadingOffset(settings.headingOffsetDeg + alignment.correctionDeg);
    showNotice(t('done', { offset: formatOffset(store.getState().settings.headingOffsetDeg) }));
    triggerSelectionHaptic();
    onDone();
  }

  return (
    <>
      <AppText color="textSecondary">{t('aimMessage')}</AppText>
      {Boolean(errorCode) && <Callout message={t(errorCode)} />}
      <PressFeedback
        aria-label={t('confirm')}
        pressedScale={0.98}
        onPress={alignCompass}
        style={styles.target}
      >
        <AppText variant="captionFigure" color="textSecondary">
          {t('position', {
            compassPoint: formatCompassPoint(target.azimuthDeg),
            altitude: formatDegrees(target.altitudeDeg),
          })}
        </AppText>
        <ReticleRing isHighlighted>
          <SkyObjectPicture objectId={target.id} time={time} place={place} />
        </ReticleRing>
        <AppText variant="button" color="accentText">
          {t('confirm')}
        </AppText>
      </PressFeedback>
    </>
  );
}

const createStyles = ({ colors, radii }) => ({
  target: {
    height: 340,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.nightSky,
  },
});
