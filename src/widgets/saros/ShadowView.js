import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import { interpolateTable } from '../../astronomy/interpolation';
import { computePolarPoint } from '../../components/svg/geometry';
import { Glow } from '../../components/svg/Glow';
import { createLinePath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { Globe } from '../parts/Globe';
import { StarBackdrop } from '../parts/StarBackdrop';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { EclipsedSun } from './EclipsedSun';

const HEIGHT = 186;
const SUN = { x: 74, y: 66 };
const EARTH = { x: 280, y: 66, radius: 21 };
const MOON = { x: 172, radius: 0.2725 * EARTH.radius };
const CAPTION_Y = 132;
const CLOCK = { y: 164, radius: 12 };
const CLOCK_TOLERANCE_TURNS = 0.03;
// [true, drawn] distance of the shadow's axis in Earth radii. Wide misses are compressed to fit.
const DRAWN_MISS_DISTANCES = [
  [0, 0],
  [1.6, 1.6],
  [5.7, 2.4],
];
const COLORS = { sunlight: '#7f9be0', shadow: '#000000', moon: '#e6e4dc' };

const Backdrop = memo(function Backdrop() {
  const { sunlight } = usePalette(COLORS);
  return (
    <>
      <StarBackdrop height={CAPTION_Y - 10} />
      <G transform={`translate(232 ${EARTH.y}) scale(1.4 1)`}>
        <Glow x={0} y={0} radius={95} fill={sunlight} opacity={0.55} />
      </G>
      <Globe
        {...EARTH}
        axis={[0, 1, 0]}
        sunDirection={[-1, 0, 0]}
        facingLongitudeDeg={-30}
        axisRatio={1}
      />
    </>
  );
});

/** The distance between the Moon and Earth is shortened. */
function ShadowCone({ newMoon: { gamma, penumbraRadius } }) {
  const palette = usePalette(COLORS);
  const missDistance = interpolateTable(DRAWN_MISS_DISTANCES, Math.abs(gamma));
  const y = EARTH.y - Math.sign(gamma) * missDistance * EARTH.radius;
  const endX =
    missDistance < 1 ? EARTH.x + 2 - EARTH.radius * Math.sqrt(1 - gamma ** 2) : CANVAS_WIDTH;
  const createConePath = (endRadius) =>
    `M${MOON.x} ${y - MOON.radius}L${endX} ${y - endRadius}v${2 * endRadius}L${MOON.x} ${y + MOON.radius}Z`;
  return (
    <>
      <Path
        d={createConePath(penumbraRadius * EARTH.radius)}
        fill={palette.shadow}
        fillOpacity={0.35}
      />
      <Circle cx={MOON.x} cy={y} r={MOON.radius} fill={palette.moon} />
      <Path
        d={createConePath(0.5)}
        fill={palette.shadow}
        fillOpacity={0.85}
        stroke={palette.sunlight}
        strokeOpacity={0.5}
        strokeWidth={0.5}
      />
    </>
  );
}

function CycleClock({ x, label, turnCount }) {
  const palette = usePalette(COLORS);
  const center = { x, y: CLOCK.y };
  const isAligned = Math.abs(turnCount - Math.round(turnCount)) < CLOCK_TOLERANCE_TURNS;
  const color = isAligned ? 'accentText' : 'textSecondary';
  const handEnd = computePolarPoint(center, CLOCK.radius - 4, 360 * turnCount - 90);
  return (
    <>
      <G stroke={palette[color]} strokeLinecap="round">
        <Circle
          cx={x}
          cy={CLOCK.y}
          r={CLOCK.radius}
          fill={isAligned ? palette.accentTint : 'none'}
        />
        <Path d={createLinePath([center, handEnd])} strokeWidth={1.5} />
        <Circle cx={x} cy={CLOCK.y} r={1.5} fill={palette[color]} />
        <Circle
          cx={x}
          cy={CLOCK.y}
          r={CLOCK.radius - 1.5}
          fill="none"
          strokeWidth={2}
          strokeLinecap="butt"
          strokeDasharray="0.6 4.9"
        />
      </G>
      <SvgLabel x={x + 18} y={CLOCK.y - 7} size={10} anchor="start">
        {label}
      </SvgLabel>
      <SvgLabel x={x + 18} y={CLOCK.y + 7} anchor="start" color={isAligned ? color : 'text'}>
        {turnCount.toFixed(2)}
      </SvgLabel>
    </>
  );
}

export function ShadowView({ newMoon, label }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'saros' });
  return (
    <WidgetCanvas height={HEIGHT} label={label} background={<Backdrop />}>
      <EclipsedSun {...SUN} newMoon={newMoon} />
      <ShadowCone newMoon={newMoon} />
      <SvgLabel x={SUN.x} y={CAPTION_Y} size={10}>
        {t('bestView')}
      </SvgLabel>
      <SvgLabel x={228} y={CAPTION_Y} size={10} hasHalo>
        {t('sideView')}
      </SvgLabel>
      {newMoon.cycles.map(({ id, turnCount }, index) => (
        <CycleClock key={id} x={30 + 102 * index} label={t(`clocks.${id}`)} turnCount={turnCount} />
      ))}
    </WidgetCanvas>
  );
}
