import { useTranslation } from 'react-i18next';

import { StarBackdrop } from '../parts/StarBackdrop';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { OrbitBackdrop, OrbitPlan } from './OrbitPlan';
import { TiltGauge, TiltedEarth } from './TiltedEarth';

const HEIGHT = 192;

function Backdrop({ exaggeration }) {
  return (
    <>
      <StarBackdrop height={HEIGHT - 40} />
      <TiltGauge exaggeration={exaggeration} />
      <OrbitBackdrop />
    </>
  );
}

export function TiltAndOrbit({ obliquityDeg, eccentricity, exaggeration }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'orbit' });
  return (
    <WidgetCanvas
      height={HEIGHT}
      label={t('picture')}
      background={<Backdrop exaggeration={exaggeration} />}
    >
      <TiltedEarth obliquityDeg={obliquityDeg} exaggeration={exaggeration} />
      <OrbitPlan eccentricity={eccentricity} exaggeration={exaggeration} />
    </WidgetCanvas>
  );
}
