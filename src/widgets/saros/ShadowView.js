import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import { interpolateTable } from '../../astronomy/interpolation';
import { GradientPath } from '../../components/svg/GradientPath';
import { createCirclePath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { sampleRange } from '../../utils/ranges';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { Globe } from '../parts/Globe';
import { Illustration } from '../parts/Illustration';
import { computeJitter, createRectanglePath } from '../parts/shapes';
import { StarBackdrop } from '../parts/StarBackdrop';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { ClockFaces, CycleClocks } from './CycleClocks';
import { SCENE_LAYERS, VIEW_SIZE } from './eclipseArt';
import { MoonSilhouette } from './MoonSilhouette';

const HEIGHT = 188;
const EARTH = { x: 282, y: 84, radius: 28 };
const MOON = { x: 184, radius: 0.2725 * EARTH.radius };
// [true, drawn] distance of the shadow's axis in Earth radii. Wide misses are compressed to fit.
const DRAWN_MISS_DISTANCES = [
  [0, 0],
  [1.55, 1.55],
  [5.7, 1.72],
];
// How far short of Earth the umbra of a ring eclipse is drawn.
const ANNULAR_GAP = 12;
const COLORS = { sunlight: '#ffdf9a', scatter: '#4f7cf0', shadow: '#02030a' };

const SUN_RAYS_PATH = sampleRange(0, 12, 12, (index) =>
  createRectanglePath(VIEW_SIZE.width, 30 + 9 * index, 40 + 60 * computeJitter(index), 0.7),
).join('');

const MOON_LAYERS = [
  {
    d: createCirclePath({ x: MOON.x, y: 0 }, MOON.radius),
    fill: ['#fffaf0', '#e6e4dc', '#b4b2b0', '#30344a', '#1c2036', '#14182c'],
    isHorizontal: true,
  },
];

const SpaceBackdrop = memo(function SpaceBackdrop() {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'saros' });
  const { sunlight, scatter, canvas, hairline } = usePalette(COLORS);
  const { width, height } = VIEW_SIZE;
  return (
    <>
      <G transform={`translate(${width} 0)`}>
        <StarBackdrop height={height} />
      </G>
      <GradientPath
        isHorizontal
        d={createRectanglePath(width, 0, width, height)}
        colors={[scatter, scatter, scatter]}
        opacities={[0.58, 0.36, 0.08]}
      />
      <GradientPath
        isHorizontal
        d={SUN_RAYS_PATH}
        colors={[sunlight, sunlight]}
        opacities={[0.95, 0]}
      />
      <Globe
        {...EARTH}
        axis={[0, 1, 0]}
        sunDirection={[-1, 0, 0]}
        facingLongitudeDeg={-30}
        axisRatio={1}
      />
      <Path d={`M${width} 0V${height}`} stroke={canvas} strokeWidth={2} />
      <Path d={`M0 ${height}H${CANVAS_WIDTH}`} stroke={hairline} />
      <SvgLabel x={12} y={15} size={10} anchor="start" color="text" hasRedModeHalo>
        {t('bestView')}
      </SvgLabel>
      <SvgLabel x={width + 12} y={15} size={10} anchor="start" color="text" hasRedModeHalo>
        {t('sideView')}
      </SvgLabel>
      <ClockFaces />
    </>
  );
});

/** Every scene stays mounted, because `kind` changes on most frames of a drag. */
function Backdrop({ kind }) {
  const sceneKind = kind === 'hybrid' ? 'total' : kind;
  return (
    <>
      {Object.keys(SCENE_LAYERS).map((key) => (
        <GroundScene key={key} kind={key} isVisible={key === sceneKind} />
      ))}
      <SpaceBackdrop />
    </>
  );
}

const GroundScene = memo(function GroundScene({ kind, isVisible }) {
  return (
    <G display={isVisible ? 'inline' : 'none'}>
      <Illustration layers={SCENE_LAYERS[kind]} />
    </G>
  );
});

const createConePath = (endX, endRadius) =>
  `M${MOON.x} ${-MOON.radius}L${endX} ${-endRadius}v${2 * endRadius}L${MOON.x} ${MOON.radius}Z`;

/** The distance between the Moon and Earth is shortened. */
function ShadowCone({ newMoon: { kind, gamma, penumbraRadius } }) {
  const { shadow, amber } = usePalette(COLORS);
  const missDistance = interpolateTable(DRAWN_MISS_DISTANCES, Math.abs(gamma));
  const isCentral = missDistance < 1;
  const axisEndX = isCentral ? EARTH.x - EARTH.radius * Math.sqrt(1 - gamma ** 2) : EARTH.x;
  return (
    <G transform={`translate(0 ${EARTH.y - Math.sign(gamma) * missDistance * EARTH.radius})`}>
      <Path
        d={createConePath(isCentral ? axisEndX + 6 : CANVAS_WIDTH, penumbraRadius * EARTH.radius)}
        fill={shadow}
        fillOpacity={0.4}
      />
      <Path
        d={createConePath(axisEndX - (kind === 'annular' ? ANNULAR_GAP : 0), 0.3)}
        fill={shadow}
      />
      <Illustration layers={MOON_LAYERS} />
      {isCentral && <Circle cx={axisEndX} r={2.6} fill={shadow} stroke={amber} strokeWidth={1.2} />}
    </G>
  );
}

export function ShadowView({ newMoon, label }) {
  return (
    <WidgetCanvas height={HEIGHT} label={label} background={<Backdrop kind={newMoon.kind} />}>
      <MoonSilhouette newMoon={newMoon} />
      <ShadowCone newMoon={newMoon} />
      <CycleClocks cycles={newMoon.cycles} />
    </WidgetCanvas>
  );
}
