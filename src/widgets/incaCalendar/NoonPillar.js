import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { DEG_TO_RAD } from '../../astronomy';
import { computePolarPoint } from '../../components/svg/geometry';
import { GradientPath } from '../../components/svg/GradientPath';
import { createLinePath } from '../../components/svg/paths';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { formatDegrees } from '../../utils/formatSky';
import { sampleRange } from '../../utils/ranges';
import { Illustration } from '../parts/Illustration';
import { computeJitter } from '../parts/shapes';
import { WidgetCanvas } from '../parts/WidgetCanvas';

const HEIGHT = 96;
const PILLAR_TOP = { x: 232, y: 42 };
const PILLAR_HEIGHT = 42;
const BASE_Y = PILLAR_TOP.y + PILLAR_HEIGHT;
const COLORS = { shadedPillar: '#a8987e', pillar: '#fff4dc', shadow: '#20150f' };

const computeJointX = (row, column) => 19 * (column - 1 + 0.6 * computeJitter(19 * row + column));

/** Returns one course of the wall as blocks with rounded corners. */
function createCoursePath(row) {
  return sampleRange(0, 18, 18, (column) => {
    const x = Math.round(computeJointX(row, column));
    const width = Math.round(computeJointX(row, column + 1)) - x - 4.6;
    return `M${x} ${52 + 8 * row}q0-2 2-2h${width}q2 0 2 2v3.5q0 2-2 2h${-width}q-2 0-2-2Z`;
  }).join('');
}

const PLAZA_LAYERS = [
  { d: 'M0 0H320V52H0Z', fill: ['#101f4a', '#2c5694'] },
  { d: 'M168 52l22-13l12 5l14-6l30 12l20-14l10 4l20-15l24 17V52Z', fill: ['#8ea4cc', '#3b5686'] },
  { d: 'M0 51H320V75H0Z', fill: '#26222a' },
  ...[0, 1, 2].map((row) => ({ d: createCoursePath(row), fill: ['#77706e', '#4a454c'] })),
  {
    d: [34, 100, 166, 298].map((x) => `M${x - 4} 55h8l2 14h-12Z`).join(''),
    fill: ['#121018', '#2c2830'],
    stroke: '#8a827c',
    strokeWidth: 0.7,
  },
  { d: `M0 74H320V${HEIGHT}H0Z`, fill: ['#8c7455', '#b89a6c'] },
  {
    d: `M${PILLAR_TOP.x - 44} ${BASE_Y + 1}a44 8 0 1 0 88 0a44 8 0 1 0-88 0Z`,
    fill: '#d4bc90',
    stroke: '#6e5a42',
    strokeWidth: 0.7,
  },
];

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
    <WidgetCanvas
      height={HEIGHT}
      label={description}
      background={<Illustration layers={PLAZA_LAYERS} />}
    >
      <Path
        d={createLinePath([{ x: PILLAR_TOP.x, y: BASE_Y }, shadowTip])}
        stroke={palette.shadow}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path d={createLinePath([sun, shadowTip])} stroke={palette.amber} strokeDasharray="2 3" />
      <GradientPath
        isHorizontal
        d={`M${PILLAR_TOP.x - 3.5} ${PILLAR_TOP.y}h7l1.5 ${PILLAR_HEIGHT + 2}q-5 4-10 0Z`}
        colors={[palette.shadedPillar, palette.pillar, palette.shadedPillar]}
      />
      <SunFigure {...sun} radius={6} />
      <SvgLabel x={12} y={17} anchor="start" color="text" hasRedModeHalo>
        {t('noonTitle')}
      </SvgLabel>
      <SvgLabel x={12} y={33} anchor="start" color="text" hasRedModeHalo font="regular">
        {description}
      </SvgLabel>
    </WidgetCanvas>
  );
}
