import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import { computePolarPoint } from '../../components/svg/geometry';
import { Glow } from '../../components/svg/Glow';
import { createCirclePath, createLinePath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { sampleRange } from '../../utils/ranges';
import { CanvasDivider } from '../parts/CanvasDivider';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { computeJitter, createSectorPath } from '../parts/shapes';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { UNITS_PER_DEGREE } from './BandPanorama';

const HEIGHT = 116;
const CENTER = { x: 72, y: 56 };
const DISC_RADIUS = 50;
// The Sun is 26,000 light-years from the centre of a disc of radius 50,000.
const SUN = { x: CENTER.x, y: CENTER.y + 0.52 * DISC_RADIUS };
const FIELD_OF_VIEW_DEG = CANVAS_WIDTH / UNITS_PER_DEGREE;
const COLORS = { disc: '#6f8fe8', arm: '#b9ccff', bulge: '#ffdca0' };

const ARMS = [0, 90, 180, 270].map((startDeg) =>
  sampleRange(0, 1, 60, (fraction) =>
    computePolarPoint(CENTER, 9 * (DISC_RADIUS / 9) ** fraction, startDeg - 330 * fraction),
  ),
);
const ARM_STARS_PATH = ARMS.flat()
  .map(({ x, y }, index) => {
    const point = {
      x: x + 7 * computeJitter(index) - 3.5,
      y: y + 7 * computeJitter(index + 500) - 3.5,
    };
    return createCirclePath(point, 0.25 + 0.4 * computeJitter(index + 900));
  })
  .join('');

const Spiral = memo(function Spiral() {
  const { t } = useTranslation('loreWidgets', { keyPrefix: 'milkyWay' });
  const palette = usePalette(COLORS);
  return (
    <>
      <CanvasDivider />
      <Glow {...CENTER} radius={1.25 * DISC_RADIUS} fill={palette.disc} />
      <G fill="none" stroke={palette.arm} strokeOpacity={0.07} strokeLinecap="round">
        {[8, 5, 2].map((strokeWidth) => (
          <Path key={strokeWidth} d={ARMS.map(createLinePath).join('')} strokeWidth={strokeWidth} />
        ))}
      </G>
      <Path d={ARM_STARS_PATH} fill={palette.arm} fillOpacity={0.8} />
      <Glow {...CENTER} radius={24} fill={palette.bulge} />
      <SvgLabel x={144} y={34} anchor="start" color="text">
        {t('mapTitle')}
      </SvgLabel>
      <SvgLabel x={144} y={58} size={10} anchor="start" color="amber">
        {t('mapSun')}
      </SvgLabel>
    </>
  );
});

/** The galaxy from its north pole, where longitude runs anticlockwise, with the panorama's field. */
export function GalaxyMap({ longitudeDeg, headingText }) {
  const { t } = useTranslation('loreWidgets', { keyPrefix: 'milkyWay' });
  const palette = usePalette(COLORS);
  const fieldPath = createSectorPath(SUN, {
    innerRadius: 3,
    outerRadius: 31,
    startDeg: -90 - longitudeDeg - FIELD_OF_VIEW_DEG / 2,
    spanDeg: FIELD_OF_VIEW_DEG,
  });
  return (
    <WidgetCanvas height={HEIGHT} label={t('mapTitle')} background={<Spiral />}>
      <Path
        d={fieldPath}
        fill={palette.accentTint}
        stroke={palette.accentText}
        strokeLinejoin="round"
      />
      <Circle cx={SUN.x} cy={SUN.y} r={3} fill={palette.amber} stroke={palette.background} />
      <SvgLabel x={144} y={76} size={10} anchor="start" color="accentText">
        {headingText}
      </SvgLabel>
    </WidgetCanvas>
  );
}
