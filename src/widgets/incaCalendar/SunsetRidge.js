import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import { interpolateTable } from '../../astronomy/interpolation';
import { Glow } from '../../components/svg/Glow';
import { GradientPath } from '../../components/svg/GradientPath';
import { createCirclePath, createLinePath } from '../../components/svg/paths';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { formatCompassPoint } from '../../utils/formatSky';
import { DragHandle } from '../parts/DragHandle';
import { GradientBackdrop } from '../parts/GradientBackdrop';
import { createArrowPath } from '../parts/shapes';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { DAY_INDICES, RIDGE_SKYLINE, SOUTHBOUND_ROWS, computeSunsetAzimuth } from './incaModel';

const HEIGHT = 200;
const CENTER_AZIMUTH_DEG = 271.5;
const UNITS_PER_DEGREE = 5;
const COLORS = {
  zenith: '#171a4a',
  midSky: '#7c3f74',
  horizon: '#f2884b',
  sunlight: '#ffd27a',
  ridge: '#35203f',
  valley: '#120f20',
  terrace: '#27402f',
  terraceWall: '#0c1414',
  terraceEdge: '#7fa35f',
};

export const convertXToAzimuth = (x) => CENTER_AZIMUTH_DEG + (x - 160) / UNITS_PER_DEGREE;

function projectRidgePoint(azimuthDeg) {
  return {
    x: 160 + UNITS_PER_DEGREE * (azimuthDeg - CENTER_AZIMUTH_DEG),
    y: 158 - 9 * interpolateTable(RIDGE_SKYLINE, azimuthDeg),
  };
}

function createTowerPath(azimuthDeg) {
  const { x, y } = projectRidgePoint(azimuthDeg);
  return `M${x - 2.6} ${y + 2}l0.9-15h3.4l0.9 15Z`;
}

const RIDGE_PATH = `${createLinePath(RIDGE_SKYLINE.map(([azimuthDeg]) => projectRidgePoint(azimuthDeg)))}V${HEIGHT}H-20Z`;

const STATIONS = Object.entries(DAY_INDICES).map(([eventId, dayIndex]) => {
  const azimuthDeg = computeSunsetAzimuth(dayIndex);
  const isPlanting = eventId === 'planting';
  const offsetsDeg = isPlanting ? [-3.4, -1.6, 1.6, 3.4] : [-1.6, 1.6];
  const { x, y } = projectRidgePoint(azimuthDeg);
  return {
    eventId,
    labelPoint: { x, y: y - 40 },
    path: offsetsDeg.map((offsetDeg) => createTowerPath(azimuthDeg + offsetDeg)).join(''),
  };
});

const WEEKLY_SUNSETS_PATH = SOUTHBOUND_ROWS.map(([azimuthDeg]) => {
  const { x, y } = projectRidgePoint(azimuthDeg);
  return createCirclePath({ x, y: y + 8 }, 1.4);
}).join('');

const TERRACE_PATHS = [0, 1, 2, 3, 4].flatMap((level) => [
  `M-2 ${148 + 11 * level}q${26 + 12 * level}-5 ${44 + 22 * level} 7l3 12V210H-2Z`,
  `M322 ${154 + 10 * level}q${-22 - 12 * level}-5 ${-38 - 22 * level} 7l-3 12V210H322Z`,
]);

// Due west, with an arrow toward each side.
const DIRECTION_Y = 159;
const WEST_X = projectRidgePoint(270).x;
const DIRECTION_LABELS = [-1, 0, 1].map((side) => ({
  azimuthDeg: 270 + 90 * side,
  x: WEST_X + 46 * side,
}));
const DIRECTION_ARROWS_PATH = [-1, 1]
  .map((side) => createArrowPath(WEST_X + 11 * side, WEST_X + 37 * side, DIRECTION_Y))
  .join('');

const DuskSky = memo(function DuskSky() {
  const { zenith, midSky, horizon } = usePalette(COLORS);
  return <GradientBackdrop height={124} colors={[zenith, midSky, horizon]} />;
});

const Mountainside = memo(function Mountainside() {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'inca' });
  const palette = usePalette(COLORS);
  return (
    <>
      <GradientPath d={RIDGE_PATH} colors={[palette.ridge, palette.valley]} />
      <Path
        d="M212 96l-30 44l-40 30l58-22ZM52 108l14 30l34 26l-18-36ZM248 96l8 36l26 22l-14-44Z"
        fill={palette.valley}
        fillOpacity={0.3}
      />
      {TERRACE_PATHS.map((path) => (
        <GradientPath
          key={path}
          d={path}
          colors={[palette.terrace, palette.terraceWall, palette.terraceWall]}
          stroke={palette.terraceEdge}
          strokeOpacity={0.4}
          strokeWidth={0.7}
        />
      ))}
      {STATIONS.map(({ eventId, labelPoint, path }) => (
        <G key={eventId}>
          <Path d={path} fill={palette.ridge} />
          <Path
            testID="annotation"
            d={`M${labelPoint.x} ${labelPoint.y + 9}v11`}
            stroke={palette.text}
            strokeWidth={0.6}
          />
          <SvgLabel {...labelPoint} color="text" hasRedModeHalo>
            {t(`stations.${eventId}`)}
          </SvgLabel>
        </G>
      ))}
      <Path d={WEEKLY_SUNSETS_PATH} fill={palette.amber} />
      <SvgLabel x={WEST_X} y={139} size={10} color="amber">
        {t('weeklyDots')}
      </SvgLabel>
      <Path
        testID="annotation"
        d={DIRECTION_ARROWS_PATH}
        fill="none"
        stroke={palette.textSecondary}
      />
      {DIRECTION_LABELS.map(({ azimuthDeg, x }) => (
        <SvgLabel key={azimuthDeg} x={x} y={DIRECTION_Y} size={10} font="semibold">
          {formatCompassPoint(azimuthDeg)}
        </SvgLabel>
      ))}
      <SvgLabel x={12} y={17} anchor="start" color="text" hasRedModeHalo>
        {t('sunsetTitle')}
      </SvgLabel>
    </>
  );
});

export function SunsetRidge({ azimuthDeg }) {
  const palette = usePalette(COLORS);
  const { x, y } = projectRidgePoint(azimuthDeg);
  return (
    <WidgetCanvas height={HEIGHT} background={<DuskSky />}>
      <Glow x={x} y={y} radius={95} fill={palette.sunlight} opacity={0.8} />
      <SunFigure x={x} y={y - 3} radius={6} />
      <Mountainside />
      <Circle
        testID="annotation"
        cx={x}
        cy={y - 3}
        r={15}
        fill="none"
        stroke={palette.valley}
        strokeOpacity={0.55}
        strokeWidth={3.6}
      />
      <DragHandle isHollow x={x} y={y - 3} radius={15} />
    </WidgetCanvas>
  );
}
