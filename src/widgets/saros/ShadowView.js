import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { computePolarPoint, createLinePath, createPolygonPath } from '../parts/geometry';
import { Glow } from '../parts/Glow';
import { computeJitter } from '../parts/shapes';
import { StarBackdrop } from '../parts/StarBackdrop';
import { SvgLabel } from '../parts/SvgLabel';
import { usePalette } from '../parts/usePalette';
import { CANVAS_COLOR, WidgetCanvas } from '../parts/WidgetCanvas';

const HEIGHT = 172;
const SUN = { x: 68, y: 60, radius: 25 };
const EARTH = { x: 286, y: 62, radius: 10 };
const MOON_X = 160;
const MOON_RADIUS = 0.2725 * EARTH.radius;
const CLOCK = { y: 151, radius: 12 };
const CLOCK_TOLERANCE_TURNS = 0.03;
const COLORS = { space: CANVAS_COLOR, sun: '#ffd76a', corona: '#dfe9ff', ocean: '#3d8ae6', shadow: '#000000' };

const CORONA_PATHS = [1, 2, 3, 4, 5].map((layer) =>
  createPolygonPath(
    Array.from({ length: 72 }, (_, index) => {
      const equatorialWeight = 0.55 + 0.45 * Math.cos((index * Math.PI) / 18 + 0.7);
      const length = (2 + 6 * equatorialWeight) * layer * (0.6 + 0.4 * computeJitter(index + layer));
      return computePolarPoint(SUN, SUN.radius + length, 5 * index);
    }),
  ),
);

/** The Sun from the point on Earth that is nearest to the shadow's axis. */
function EclipsedSun({ newMoon: { kind, gamma, umbraRadius, penumbraRadius } }) {
  const palette = usePalette(COLORS);
  // In the plane of the shadow, the two radii are the sum and the difference of the discs' radii.
  const unitsPerEarthRadius = (2 * SUN.radius) / (penumbraRadius - umbraRadius);
  const isCovered = kind === 'total' || kind === 'hybrid';
  const moonRadius = SUN.radius + umbraRadius * unitsPerEarthRadius;
  const offset = Math.sign(gamma) * Math.max(0, Math.abs(gamma) - 1) * unitsPerEarthRadius;
  return (
    <>
      <Glow {...SUN} radius={66} fill={isCovered ? palette.corona : palette.sun} />
      {isCovered &&
        CORONA_PATHS.map((path, index) => (
          <Path key={index} d={path} fill={palette.corona} fillOpacity={0.5 / (1 + index) ** 1.4} />
        ))}
      {!isCovered && <Circle cx={SUN.x} cy={SUN.y} r={SUN.radius} fill={palette.sun} />}
      {kind !== 'none' && <Circle cx={SUN.x} cy={SUN.y - offset} r={moonRadius} fill={palette.space} />}
    </>
  );
}

/** Heights are to scale; the distance between the Moon and Earth is shortened. */
function SideView({ newMoon: { gamma, penumbraRadius } }) {
  const palette = usePalette(COLORS);
  const moonY = EARTH.y - gamma * EARTH.radius;
  const endX = Math.abs(gamma) < 1 ? EARTH.x : 320;
  const createConePath = (endRadius) =>
    `M${MOON_X} ${moonY - MOON_RADIUS}L${endX} ${moonY - endRadius}v${2 * endRadius}L${MOON_X} ${moonY + MOON_RADIUS}Z`;
  return (
    <>
      <Rect x={142} y={EARTH.y - EARTH.radius} width={EARTH.x - 142} height={2 * EARTH.radius} fill={palette.amberTint} />
      <Circle cx={EARTH.x} cy={EARTH.y} r={EARTH.radius} fill={palette.ocean} />
      <Path d={`M${EARTH.x} ${EARTH.y - EARTH.radius}a1 1 0 0 1 0 ${2 * EARTH.radius}Z`} fill={palette.shadow} fillOpacity={0.6} />
      <Path d={createConePath(penumbraRadius * EARTH.radius)} fill={palette.shadow} fillOpacity={0.45} stroke={palette.constellation} strokeOpacity={0.6} strokeWidth={0.6} />
      <Path d={createConePath(0.3)} fill={palette.shadow} />
      <Circle cx={MOON_X} cy={moonY} r={MOON_RADIUS + 0.5} fill={palette.text} />
    </>
  );
}

function CycleClock({ x, label, turnCount }) {
  const palette = usePalette(COLORS);
  const center = { x, y: CLOCK.y };
  const isAligned = Math.abs(turnCount - Math.round(turnCount)) < CLOCK_TOLERANCE_TURNS;
  const color = isAligned ? 'accentText' : 'textSecondary';
  const handEnd = computePolarPoint(center, CLOCK.radius - 2, 360 * turnCount - 90);
  return (
    <>
      <G stroke={palette[color]} strokeLinecap="round">
        <Circle cx={x} cy={CLOCK.y} r={CLOCK.radius} fill={isAligned ? palette.accentTint : 'none'} />
        <Path d={`M${x} ${CLOCK.y - CLOCK.radius}v-3${createLinePath([center, handEnd])}`} strokeWidth={1.8} />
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
    <WidgetCanvas height={HEIGHT} label={label} background={<StarBackdrop height={120} />}>
      <EclipsedSun newMoon={newMoon} />
      <SideView newMoon={newMoon} />
      <SvgLabel x={SUN.x} y={122} size={10}>
        {t('bestView')}
      </SvgLabel>
      <SvgLabel x={228} y={122} size={10} hasHalo>
        {t('sideView')}
      </SvgLabel>
      {newMoon.cycles.map(({ id, turnCount }, index) => (
        <CycleClock key={id} x={30 + 102 * index} label={t(`clocks.${id}`)} turnCount={turnCount} />
      ))}
    </WidgetCanvas>
  );
}
