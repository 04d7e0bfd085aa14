import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { createAstronomicalTime } from '../../../astronomy';
import { AppText } from '../../../components/AppText';
import { Callout } from '../../../components/Callout';
import { Chip } from '../../../components/Chip';
import { triggerSelectionHaptic } from '../../../components/haptics';
import { PressFeedback } from '../../../components/PressFeedback';
import { SkyObjectArt } from '../../../components/SkyObjectPicture';
import { StarChart } from '../../../components/StarChart';
import { createHorizonProjection } from '../../../components/starChart/chartProjection';
import { useStyles } from '../../../components/ThemeContext';
import { computeObjectState } from '../../../content/skyObjects';
import { useAppStoreApi } from '../../../store/StoreContext';
import { formatHeadingOffset } from '../../../utils/formatDirection';
import { formatCompassPoint, formatDegrees } from '../../../utils/formatSky';
import { computeAlignment } from './alignment';
import { ReticleRing } from './ReticleRing';

const CHART_HEIGHT = 340;
const CHART_FOV_DEG = 56;

/** The stars around the target, by which the user can tell that it is the right one. */
function SurroundingStars({ target, time, place, style }) {
  const { width } = useWindowDimensions();
  const projection = useMemo(
    () =>
      createHorizonProjection({
        width,
        height: CHART_HEIGHT,
        time,
        observer: place,
        azDeg: target.azimuthDeg,
        altDeg: target.altitudeDeg,
        fovDeg: CHART_FOV_DEG,
      }),
    [width, time, place, target],
  );
  return <StarChart projection={projection} hasCompass={false} style={style} />;
}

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
    showNotice(
      t('done', { offset: formatHeadingOffset(store.getState().settings.headingOffsetDeg) }),
    );
    triggerSelectionHaptic();
    onDone();
  }

  return (
    <>
      {errorCode ? (
        <Callout message={t(errorCode)} />
      ) : (
        <AppText color="textSecondary">{t('aimMessage')}</AppText>
      )}
      <PressFeedback
        aria-label={t('confirm')}
        pressedScale={0.98}
        onPress={alignCompass}
        style={styles.target}
      >
        <SurroundingStars target={target} time={time} place={place} style={styles.chart} />
        <Chip
          tone="accent"
          icon="compass-outline"
          style={styles.position}
          label={t('position', {
            compassPoint: formatCompassPoint(target.azimuthDeg),
            altitude: formatDegrees(target.altitudeDeg),
          })}
        />
        <ReticleRing isHighlighted>
          <SkyObjectArt objectId={target.id} time={time} place={place} />
        </ReticleRing>
        <AppText variant="button" color="onAccent" style={styles.action}>
          {t('confirm')}
        </AppText>
      </PressFeedback>
    </>
  );
}

const createStyles = ({ colors, radii }) => ({
  target: {
    height: CHART_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  chart: { position: 'absolute' },
  position: { position: 'absolute', top: 14, backgroundColor: colors.accentOverlay },
  action: {
    position: 'absolute',
    bottom: 16,
    paddingHorizontal: 28,
    paddingVertical: 13,
    borderRadius: radii.button,
    overflow: 'hidden',
    backgroundColor: colors.accent,
  },
});
