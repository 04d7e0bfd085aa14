import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { convertEquatorialToVector } from '../../astronomy';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { CanvasDivider } from '../parts/CanvasDivider';
import { Globe } from '../parts/Globe';
import { createOrthographicView } from '../parts/orthographicView';
import { SunArc } from '../parts/SunArc';
import { Sunbeam } from '../parts/Sunbeam';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { computeEarthAxis } from './seasonsModel';

const HEIGHT = 140;
const GLOBE = { x: 78, y: 79, radius: 45 };
const DOME = { x: 229, y: 102, radius: 71 };
// The close-up follows Earth around the orbit, a little to the sunward side of the terminator.
const VIEWER_OFFSET_DEG = 78;
const VIEWER_ELEVATION_DEG = 10;

/** Earth in close-up with sunlight from the left, beside the Sun's path at `latitudeDeg`. */
export function SunlightView({ state, tiltDeg, latitudeDeg, latitudeText, longitudeDeg }) {
  const { t } = useTranslation('widgets');
  const { convertToView } = createOrthographicView({
    viewerDirection: convertEquatorialToVector(
      state.solarLongitudeDeg + VIEWER_OFFSET_DEG,
      VIEWER_ELEVATION_DEG,
    ),
    up: [0, 0, 1],
  });
  return (
    <WidgetCanvas
      height={HEIGHT}
      label={t('seasons.sunlightDescription')}
      background={<SunlightBackground latitudeText={latitudeText} />}
    >
      <Globe
        {...GLOBE}
        axis={convertToView(computeEarthAxis(tiltDeg))}
        axisRatio={1.22}
        sunDirection={convertToView(convertEquatorialToVector(state.solarLongitudeDeg, 0))}
        facingLongitudeDeg={longitudeDeg + 25}
        latitudeDeg={latitudeDeg}
      />
      <SunArc
        {...DOME}
        latitudeDeg={latitudeDeg}
        declinationDeg={state.declinationDeg}
        tiltDeg={tiltDeg}
      />
    </WidgetCanvas>
  );
}

const SunlightBackground = memo(function SunlightBackground({ latitudeText }) {
  const { t } = useTranslation('widgets');
  return (
    <>
      <CanvasDivider />
      <Sunbeam {...GLOBE} />
      <SvgLabel x={GLOBE.x} y={14} size={10}>
        {t('seasons.globeTitle')}
      </SvgLabel>
      <SvgLabel x={DOME.x} y={14} size={10}>
        {t('seasons.domeTitle', { latitude: latitudeText })}
      </SvgLabel>
    </>
  );
});
