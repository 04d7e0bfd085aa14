import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { Glow } from '../../components/svg/Glow';
import { GradientPath } from '../../components/svg/GradientPath';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { GradientBackdrop } from '../parts/GradientBackdrop';
import { computeJitter, createRectanglePath } from '../parts/shapes';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { computeNileState } from './egyptianModel';

const HEIGHT = 176;
const FIELD_TOP_Y = 104;
const LOW_WATER_Y = 158;
const CROP_ROW_YS = [112, 122, 134, 147];
const COLORS = {
  zenith: '#18224f',
  midSky: '#7a5583',
  horizon: '#f6b26b',
  sunlitStone: '#f0c384',
  shadedStone: '#9a6a4a',
  sand: '#cf9a5c',
  mud: '#4a3524',
  darkMud: '#261b14',
  shallows: '#6fa5c9',
  river: '#123c6e',
  greenCrop: '#57b04f',
  ripeCrop: '#f0c452',
  palm: '#12241c',
  sail: '#fbf0d9',
};

const FIELD_PATH = createRectanglePath(0, FIELD_TOP_Y, CANVAS_WIDTH, HEIGHT - FIELD_TOP_Y);
const CROP_ROW_PATH = Array.from({ length: 160 }, (_, index) => {
  const tipOffsetX = (4 * computeJitter(index) - 2).toFixed(1);
  return `M${index * 2 + 1} 0l${tipOffsetX} ${(-8 - 4 * computeJitter(index + 99)).toFixed(1)}`;
}).join('');
const RIPPLE_PATH = Array.from({ length: 26 }, (_, index) => {
  return `M${Math.round(310 * computeJitter(index))} ${4 + index * 2.6}h${8 + index}`;
}).join('');
const PALM_PATH =
  'M-1.5 0Q-1-16 1-30Q-8-31-14-22Q-12-33-1-33Q-7-38-14-35Q-6-42 1-35Q1-42 7-44Q4-39 4-35' +
  'Q12-39 18-32Q11-34 5-32Q14-30 15-20Q10-28 3-30Q1.5-16 2 0Z';
const PALMS = [
  'translate(22 106)',
  'translate(44 105) scale(-0.75 0.75)',
  'translate(298 105) scale(0.7)',
];

const Desert = memo(function Desert() {
  const palette = usePalette(COLORS);
  return (
    <>
      <GradientBackdrop height={100} colors={[palette.zenith, palette.midSky, palette.horizon]} />
      <Glow x={84} y={96} radius={70} fill={palette.sail} opacity={0.7} />
      <Path
        d="M128 96l44-52l44 52ZM196 96l38-45l38 45ZM258 96l17-21l17 21Z"
        fill={palette.shadedStone}
      />
      <Path
        d="M128 96l44-52l-6 52ZM196 96l38-45l-5 45ZM258 96l17-21l-2 21Z"
        fill={palette.sunlitStone}
      />
      <Path d="M0 106V94Q40 88 90 95T200 94T320 93V106Z" fill={palette.sand} />
      <GradientPath d={FIELD_PATH} colors={[palette.mud, palette.darkMud]} />
      <Path
        d="M60 104L-20 160M115 104L80 160M170 104L180 160M225 104L280 160M280 104L380 160M0 114H320M0 135H320"
        stroke={palette.sand}
        strokeOpacity={0.25}
      />
      {PALMS.map((transform) => (
        <Path key={transform} d={PALM_PATH} transform={transform} fill={palette.palm} />
      ))}
    </>
  );
});

export function NileScene({ naturalYearFraction, title, label }) {
  const palette = usePalette(COLORS);
  const { waterLevel, cropHeight, ripeness } = computeNileState(naturalYearFraction);
  const waterY = LOW_WATER_Y - waterLevel * (LOW_WATER_Y - FIELD_TOP_Y);

  return (
    <WidgetCanvas height={HEIGHT} label={label} background={<Desert />}>
      <G opacity={0.5 * cropHeight}>
        <Path d={FIELD_PATH} fill={palette.greenCrop} />
        <Path d={FIELD_PATH} fill={palette.ripeCrop} fillOpacity={ripeness} />
      </G>
      {cropHeight > 0.01 &&
        CROP_ROW_YS.map((y, rowIndex) => (
          <G
            key={y}
            transform={`translate(0 ${y}) scale(${1 + 0.2 * rowIndex} ${cropHeight * (0.7 + 0.2 * rowIndex)})`}
            strokeWidth={0.9}
            strokeLinecap="round"
          >
            <Path d={CROP_ROW_PATH} stroke={palette.greenCrop} strokeOpacity={1 - ripeness ** 4} />
            <Path d={CROP_ROW_PATH} stroke={palette.ripeCrop} strokeOpacity={ripeness} />
          </G>
        ))}
      <GradientPath
        d={createRectanglePath(0, waterY, CANVAS_WIDTH, HEIGHT - waterY)}
        colors={[palette.shallows, palette.river]}
      />
      <Path
        d={RIPPLE_PATH}
        transform={`translate(0 ${waterY})`}
        stroke={palette.sail}
        strokeOpacity={0.3}
        strokeWidth={0.7}
      />
      <G transform={`translate(92 ${(waterY + HEIGHT) / 2 + 3})`}>
        <Path d="M-12-31H12Q15-20 12-9H-12Q-9-20-12-31Z" fill={palette.sail} />
        <Path
          d="M-27-11Q-20-4-0.7-4V-34h1.4V-4Q20-4 28-13Q24 2 0 2T-27-11Z"
          fill={palette.darkMud}
        />
      </G>
      <SvgLabel x={12} y={17} anchor="start" color="text" hasRedModeHalo>
        {title}
      </SvgLabel>
    </WidgetCanvas>
  );
}
