import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';

import { clampValue } from '../../astronomy';
import { Glow } from '../../components/svg/Glow';
import { GradientPath } from '../../components/svg/GradientPath';
import { createLinePath } from '../../components/svg/paths';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { Illustration } from '../parts/Illustration';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import {
  HEIGHT,
  ICE_SHEET_LAYERS,
  LAND_PATH,
  MAMMOTH_LAYERS,
  TERRAIN_LAYERS,
  TREES,
  createSeaPaths,
  listShorePoints,
} from './landscapeArt';

const SUN = { x: 262, y: 44 };
const TUNDRA_WIDTH = 84;
const COLORS = {
  sunlight: '#ffd98a',
  tundra: '#a39c70',
  farSea: '#5f97c8',
  sea: '#1c62ac',
  deepSea: '#0f3670',
  foam: '#eaf6ff',
  shadedTree: '#123a30',
  sunlitTree: '#2c6a44',
};

const PresentCoast = memo(function PresentCoast() {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'ice' });
  const { text, canvas } = usePalette(COLORS);
  const shorePoints = listShorePoints(0);
  const { x, y } = shorePoints.at(-1);
  return (
    <>
      <Path d={createLinePath(shorePoints)} fill="none" stroke={canvas} strokeDasharray="3 2.5" />
      <Path d={`M${x} ${y}v17h-5`} fill="none" stroke={text} strokeWidth={0.8} />
      <SvgLabel x={x - 9} y={y + 17} size={10} anchor="end" color="text">
        {t('presentCoast')}
      </SvgLabel>
    </>
  );
});

export function IceLandscape({ insolationWM2, seaLevelM, iceFraction }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'ice' });
  const palette = usePalette(COLORS);
  const sunStrength = (insolationWM2 - 440) / 110;
  const shorePoints = listShorePoints(Math.min(0, seaLevelM));
  const { surfacePath, sectionPath } = createSeaPaths(shorePoints);
  const iceFrontX = 150 * iceFraction - 4;
  const treeLineDistance = iceFrontX + TUNDRA_WIDTH * clampValue(2 * iceFraction, 0.55, 1);
  const mammothOpacity = clampValue(10 * (iceFraction - 0.4), 0, 1);
  const trees = TREES.filter(({ distance }) => distance > treeLineDistance);

  return (
    <WidgetCanvas
      height={HEIGHT}
      label={t('picture')}
      background={<Illustration layers={TERRAIN_LAYERS} />}
    >
      <Glow {...SUN} radius={40 + 90 * sunStrength} fill={palette.sunlight} opacity={0.85} />
      <SunFigure {...SUN} radius={10} />
      <Path d={LAND_PATH} fill={palette.tundra} fillOpacity={0.85 * iceFraction} />
      <GradientPath d={surfacePath} colors={[palette.farSea, palette.sea, palette.sea]} />
      <Path d={sectionPath} fill={palette.deepSea} />
      <Path
        d={createLinePath(shorePoints)}
        fill="none"
        stroke={palette.foam}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
      <PresentCoast />
      <Path d={trees.map(({ shadedPath }) => shadedPath).join('')} fill={palette.shadedTree} />
      <Path d={trees.map(({ sunlitPath }) => sunlitPath).join('')} fill={palette.sunlitTree} />
      <G transform={`translate(${iceFrontX} 0)`}>
        <Illustration layers={ICE_SHEET_LAYERS} />
        <G opacity={mammothOpacity} display={mammothOpacity > 0 ? 'inline' : 'none'}>
          <Illustration layers={MAMMOTH_LAYERS} />
        </G>
      </G>
    </WidgetCanvas>
  );
}
