import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Path, Rect } from 'react-native-svg';

import { DEG_TO_RAD } from '../../astronomy';
import { computePolarPoint } from '../../components/svg/geometry';
import { createLinePath } from '../../components/svg/paths';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { formatDegrees } from '../../utils/formatSky';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { GradientBackdrop } from '../parts/GradientBackdrop';
import { computeJitter } from '../parts/shapes';
import { WidgetCanvas } from '../parts/WidgetCanvas';

const HEIGHT = 96;
const PILLAR_TOP = { x: 232, y: 42 };
const PILLAR_HEIGHT = 42;
const BASE_Y = PILLAR_TOP.y + PILLAR_HEIGHT;
const COLORS = {
  zenith: '#101f4a',
  horizon: '#2c5694',
  wall: '#47444d',
  joint: '#1d1b22',
  plaza: '#8c7455',
  pillar: '#efe3cb',
  shadow: '#120d0c',
};

const Plaza = memo(function Plaza() {
  const palette = usePalette(COLORS);
  const computeJointX = (row, column) => 22 * (column - 1 + 0.6 * computeJitter(17 * row + column));
  return (
    <>
      <GradientBackdrop height={60} colors={[palette.zenith, palette.horizon]} />
      <Rect y={54} width={CANVAS_WIDTH} height={20} fill={palette.joint} />
      {[0, 1].flatMap((row) =>
        Array.from({ length: 16 }, (_, column) => (
          <Rect
            key={`${row} ${column}`}
            x={computeJointX(row, column)}
            y={52 + 10.5 * row}
            width={computeJointX(row, column + 1) - computeJointX(row, column) - 0.7}
            height={10}
            rx={2.5}
            fill={palette.wall}
          />
        )),
      )}
      <Rect y={72} width={CANVAS_WIDTH} height={HEIGHT - 72} fill={palette.plaza} />
    </>
  );
});

/** Looks west, as the ridge does, so north is to the right. */
export function NoonPillar({ zenithOffsetDeg }) {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'inca' });
  const palette = usePalette(COLORS);
  const sun = computePolarPoint(PILLAR_TOP, 28, zenithOffsetDeg - 90);
  const shadowTip = {
    x: PILLAR_TOP.x - PILLAR_HEIGHT * Math.tan(zenithOffsetDeg * DEG_TO_RAD),
    y: BASE_Y,
  };
  const description = t('noonOffset', { angle: formatDegrees(Math.abs(zenithOffsetDeg)) });

  return (
    <WidgetCanvas height={HEIGHT} label={description} background={<Plaza />}>
      <Path
        d={createLinePath([{ x: PILLAR_TOP.x, y: BASE_Y }, shadowTip])}
        stroke={palette.shadow}
        strokeWidth={6}
        strokeLinecap="square"
      />
      <Path d={createLinePath([sun, shadowTip])} stroke={palette.amber} strokeDasharray="2 3" />
      <Path
        d={`M${PILLAR_TOP.x - 3.5} ${PILLAR_TOP.y}h7l1.5 ${PILLAR_HEIGHT + 2}q-5 4-10 0Z`}
        fill={palette.pillar}
      />
      <SunFigure {...sun} radius={6} />
      <SvgLabel x={12} y={17} anchor="start" color="text">
        {t('noonTitle')}
      </SvgLabel>
      <SvgLabel x={12} y={33} anchor="start" color="text" font="regular">
        {description}
      </SvgLabel>
    </WidgetCanvas>
  );
}
