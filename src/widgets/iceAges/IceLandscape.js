import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';

import { clampValue } from '../../astronomy';
import { Glow } from '../../components/svg/Glow';
import { GradientPath } from '../../components/svg/GradientPath';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { GradientBackdrop } from '../parts/GradientBackdrop';
import { computeJitter, createRectanglePath, createRoundedPath } from '../parts/shapes';
import { WidgetCanvas } from '../parts/WidgetCanvas';

const HEIGHT = 184;
const GROUND_Y = 132;
const PRESENT_SEA_Y = 135;
const UNITS_PER_METRE = 0.24;
const SUN = { x: 262, y: 52 };
const TUNDRA_WIDTH = 46;
const COLORS = {
  zenith: '#10214d',
  midSky: '#35619c',
  horizon: '#e9b98f',
  sunlight: '#ffc45c',
  farRange: '#5d74a3',
  nearRange: '#3b5080',
  snow: '#f4f9ff',
  ice: '#b4dcf5',
  deepIce: '#4e94cc',
  soil: '#3d3328',
  bedrock: '#12121a',
  turf: '#7f9a58',
  sea: '#3690d0',
  deepSea: '#0e2f5c',
  conifer: '#14402f',
  mammoth: '#33200f',
};

const SURFACE_PATH = `M0 ${GROUND_Y}H206C222 133 228 146 248 152S284 160 294 168S310 180 320 182`;
// The ice sheet is drawn 100 units long and high, and scaled to its size.
const ICE_PATH = 'M0 0V-100C30-99 58-88 76-66L83-55L86-53L91-38L94-35L97-19L99-16L100 0Z';
const ICE_LAYERS_PATH =
  'M0-78C30-77 62-66 86-42M0-56C34-55 66-46 93-26M0-35C36-34 70-28 97-13M0-16C40-16 70-12 98-5';
const CREVASSE_PATH = 'M76-66l-2 15l4-12M86-53l-3 20l5-15M94-35l-3 21l4-15M64-78l-1 10l3-8';
const MAMMOTH_PATH = createRoundedPath(`0,-6 0,-13 6,-16 13,-19 15,-17 18,-21 22,-18 23,-11 23,-4
  25,-2 22,-1 20,-9 17,-9 16,-6 16.5,0 16.5,0 12.5,0 12.5,0 12,-5 6,-5 5.5,0 5.5,0 1,0 1,0`);

const TREES = Array.from({ length: 30 }, (_, index) => {
  const x = 30 + index * 5.9 + 3 * computeJitter(index);
  const size = 2.4 + 1.8 * computeJitter(index + 50);
  const tier = `l${size} ${-2 * size}h${-size / 2}l${size} ${-3 * size}`;
  const mirroredTier = `l${size} ${3 * size}h${-size / 2}l${size} ${2 * size}`;
  return { x, path: `M${x - 1.5 * size} ${GROUND_Y}${tier}${mirroredTier}Z` };
});

const Sky = memo(function Sky() {
  const { zenith, midSky, horizon, farRange, nearRange, snow } = usePalette(COLORS);
  return (
    <>
      <GradientBackdrop height={170} colors={[zenith, midSky, horizon]} />
      <Path
        d="M0 134V92l22-16 16 11 26-29 20 22 12-7 22 20 24-27 18 19 10-5 24 28 22 26Z"
        fill={farRange}
      />
      <Path
        d="M64 58l-12 13 8-2 3 6 5-7 8 3ZM142 66l-10 11 7-1 3 5 3-6 8 3ZM22 76l-9 7 7-1 3 3 3-4 5 1Z"
        fill={snow}
        fillOpacity={0.75}
      />
      <Path d="M0 134v-24l30-12 26 13 30-11 36 17 28-8 30 14 28 11Z" fill={nearRange} />
    </>
  );
});

export function IceLandscape({ insolationWM2, seaLevelM, iceFraction }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'ice' });
  const palette = usePalette(COLORS);
  const sunStrength = (insolationWM2 - 440) / 110;
  const seaY = PRESENT_SEA_Y - seaLevelM * UNITS_PER_METRE;
  const iceLength = 14 + 158 * iceFraction;
  const iceHeight = 7.6 * Math.sqrt(iceLength);
  const treeLineX = iceLength + TUNDRA_WIDTH * Math.min(1, 2 * iceFraction);
  const forestPath = TREES.map(({ x, path }) => (x > treeLineX ? path : '')).join('');

  return (
    <WidgetCanvas height={HEIGHT} label={t('picture')} background={<Sky />}>
      <Glow {...SUN} radius={40 + 110 * sunStrength} fill={palette.sunlight} opacity={0.85} />
      <SunFigure {...SUN} radius={10} />
      <GradientPath
        d={createRectanglePath(200, seaY, 120, HEIGHT - seaY)}
        colors={[palette.sea, palette.deepSea]}
      />
      <GradientPath d={`${SURFACE_PATH}V${HEIGHT}H0Z`} colors={[palette.soil, palette.bedrock]} />
      <Path
        d={`M0 ${GROUND_Y + 1}H208`}
        stroke={palette.turf}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path d={forestPath} fill={palette.conifer} />
      <G
        transform={`translate(${iceLength + 7} ${GROUND_Y})`}
        opacity={clampValue(10 * (iceFraction - 0.4), 0, 1)}
      >
        <Path d={MAMMOTH_PATH} fill={palette.mammoth} />
        <Path
          d="M20-10q5 6 9-3"
          fill="none"
          stroke={palette.snow}
          strokeWidth={1.2}
          strokeLinecap="round"
        />
      </G>
      <G transform={`translate(0 ${GROUND_Y + 2.5}) scale(${iceLength / 100} ${iceHeight / 100})`}>
        <GradientPath d={ICE_PATH} colors={[palette.snow, palette.ice, palette.deepIce]} />
        <Path
          d={ICE_LAYERS_PATH}
          fill="none"
          stroke={palette.snow}
          strokeOpacity={0.45}
          strokeWidth={0.8}
        />
        <Path d={CREVASSE_PATH} fill={palette.deepIce} fillOpacity={0.8} />
      </G>
      <Path d={`M214 ${PRESENT_SEA_Y}H320`} stroke={palette.text} strokeDasharray="3 3" />
      <SvgLabel x={314} y={PRESENT_SEA_Y - 9} size={10} anchor="end" color="text" hasHalo>
        {t('presentSea')}
      </SvgLabel>
    </WidgetCanvas>
  );
}
