import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import { computePolarPoint } from '../../components/svg/geometry';
import { Glow } from '../../components/svg/Glow';
import { createCirclePath } from '../../components/svg/paths';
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
const COLORS = { disc: '#6f8fe8', arm: '#b9ccff', bulge: '#ffdca0', nebula: '#ff9cc8' };

/** Returns a point on a logarithmic arm. `fraction` runs from the bulge (0) to the rim (1). */
function computeArmPoint(armIndex, fraction) {
  return computePolarPoint(
    CENTER,
    11 * (DISC_RADIUS / 11) ** fraction,
    90 * armIndex - 60 - 330 * fraction,
  );
}

/** Returns `count` dots along the four arms, which thin out toward the rim. */
function createArmDotsPath({ count, radius, scatter }) {
  return sampleRange(1, count, count - 1, (index) => {
    const computeRandom = (stream) => computeJitter(count * stream + index);
    const fraction = computeRandom(1) ** 0.75;
    const point = computePolarPoint(
      computeArmPoint(index % 4, fraction),
      scatter * computeRandom(2),
      360 * computeRandom(3),
    );
    return createCirclePath(point, radius * (1.2 - fraction ** 4) * (0.5 + 0.5 * computeRandom(4)));
  }).join('');
}

// Each count differs, because it also seeds the scatter.
const ARM_LAYERS = [
  ...[150, 151, 152, 153].map((count) => ({
    count,
    radius: 3.4,
    scatter: 3,
    color: 'arm',
    opacity: 0.06,
  })),
  { count: 900, radius: 0.4, scatter: 5.5, color: 'arm', opacity: 0.8 },
  { count: 40, radius: 0.75, scatter: 2, color: 'nebula', opacity: 0.85 },
];

const Spiral = memo(function Spiral() {
  const { t } = useTranslation('loreWidgets', { keyPrefix: 'milkyWay' });
  const palette = usePalette(COLORS);
  return (
    <>
      <CanvasDivider />
      <Glow {...CENTER} radius={1.25 * DISC_RADIUS} fill={palette.disc} />
      {ARM_LAYERS.map((layer) => (
        <Path
          key={layer.count}
          d={createArmDotsPath(layer)}
          fill={palette[layer.color]}
          fillOpacity={layer.opacity}
        />
      ))}
      <Glow {...CENTER} radius={28} fill={palette.bulge} />
      <G transform={`translate(${CENTER.x} ${CENTER.y}) rotate(-60) scale(2.2 1)`}>
        <Glow x={0} y={0} radius={10} fill={palette.bulge} />
      </G>
      <Circle cx={149} cy={58} r={3} fill={palette.amber} />
      <Path
        d="M149 80l-6-5a8 8 0 0 1 12 0Z"
        fill={palette.accentTint}
        stroke={palette.accentText}
        strokeLinejoin="round"
      />
      <SvgLabel x={144} y={34} anchor="start" color="text">
        {t('mapTitle')}
      </SvgLabel>
      <SvgLabel x={161} y={58} size={10} anchor="start" color="amber">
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
      <SvgLabel x={161} y={76} size={10} anchor="start" color="accentText">
        {headingText}
      </SvgLabel>
    </WidgetCanvas>
  );
}
