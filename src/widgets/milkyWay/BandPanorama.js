import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';

import { computeGalacticPosition } from '../../astronomy/galacticCoordinates';
import { StarField } from '../../components/starChart/StarField';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { ThemedSvgImage } from '../../components/svg/ThemedSvgImage';
import { getBrightStars } from '../../content/stars';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { Illustration } from '../parts/Illustration';
import { WidgetCanvas } from '../parts/WidgetCanvas';

const BAND_IMAGE = require('../../../assets/textures/milky-way-band.jpg');

export const UNITS_PER_DEGREE = 2.8;

const HEIGHT = 184;
const BAND_WIDTH = 360 * UNITS_PER_DEGREE;
const BAND_HEIGHT = 80 * UNITS_PER_DEGREE;
// The two copies of the band overlap, so that antialiasing leaves no line between them.
const SEAM_OVERLAP = 0.6;

const BAND_STARS = getBrightStars(4.8)
  .map((star) => {
    const { longitudeDeg, latitudeDeg } = computeGalacticPosition(star);
    return { star, x: -longitudeDeg * UNITS_PER_DEGREE, y: -latitudeDeg * UNITS_PER_DEGREE };
  })
  .filter(({ y }) => Math.abs(y) < HEIGHT / 2);

const Band = memo(function Band() {
  return (
    <>
      <ThemedSvgImage
        href={BAND_IMAGE}
        x={-BAND_WIDTH / 2}
        y={-BAND_HEIGHT / 2}
        width={BAND_WIDTH}
        height={BAND_HEIGHT}
      />
      <StarField chartStars={BAND_STARS} scaleMagnitude={4.4} />
    </>
  );
});

/** The sky along the galactic equator, centred on `longitudeDeg` (−180 to 180). */
export function BandPanorama({ longitudeDeg, figure }) {
  const { t } = useTranslation('loreWidgets', { keyPrefix: 'milkyWay' });
  const offsetX = longitudeDeg * UNITS_PER_DEGREE;
  const isSeamVisible = Math.abs(offsetX) > (BAND_WIDTH - CANVAS_WIDTH) / 2;

  return (
    <WidgetCanvas height={HEIGHT}>
      <G transform={`translate(${CANVAS_WIDTH / 2 + offsetX} ${HEIGHT / 2})`}>
        <Band />
        {isSeamVisible && (
          <G transform={`translate(${-Math.sign(offsetX) * (BAND_WIDTH - SEAM_OVERLAP)} 0)`}>
            <Band />
          </G>
        )}
        {figure && <Illustration layers={figure.layers} transform={`scale(${UNITS_PER_DEGREE})`} />}
        {figure?.labels.map(({ id, x, y }) => (
          <SvgLabel
            key={id}
            x={x * UNITS_PER_DEGREE}
            y={y * UNITS_PER_DEGREE}
            size={10}
            color="text"
            hasHalo
          >
            {t(`labels.${id}`)}
          </SvgLabel>
        ))}
      </G>
    </WidgetCanvas>
  );
}
