import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Glow } from '../../components/svg/Glow';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { GradientBackdrop } from '../parts/GradientBackdrop';
import { StarBackdrop } from '../parts/StarBackdrop';
import { WidgetCanvas } from '../parts/WidgetCanvas';

const HEIGHT = 270;
const COLUMN_COUNT = 5;
const MONTH_WIDTH = 59;
const ROW_HEIGHT = 77;
const ORIGIN = { x: 12.5, y: 17 };
const CORD_SAG = 6;
const LEGEND_Y = HEIGHT - 13;
const COLORS = {
  zenith: '#0a0e26',
  horizon: '#2b1430',
  paper: '#d92c20',
  flame: '#ffc65c',
  halo: '#ff5a2b',
  unlitPaper: '#1d2340',
  rib: '#5c0d0a',
  brass: '#d6a441',
  cord: '#8d7350',
  seal: '#b3231a',
};

const Lantern = memo(function Lantern({ number, isLit, isLeap }) {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'chinese' });
  const palette = usePalette(COLORS);
  const trimColor = isLit ? palette.brass : palette.cord;
  return (
    <G transform={`translate(${MONTH_WIDTH / 2} 34)`}>
      {isLit && <Glow x={0} y={0} radius={42} fill={palette.halo} opacity={0.85} />}
      <Path d={`M0 ${CORD_SAG - 34}V-18M0 18v14M-2 23v8M2 23v8`} stroke={trimColor} />
      <Rect x={-8} y={-20} width={16} height={40} rx={2} fill={trimColor} />
      <Ellipse
        rx={22}
        ry={17.5}
        fill={isLit ? palette.paper : palette.unlitPaper}
        stroke={isLeap ? palette.accentText : 'none'}
        strokeWidth={1.4}
      />
      {isLit && <Glow x={0} y={2} radius={21} fill={palette.flame} opacity={0.75} />}
      <G
        fill="none"
        stroke={isLit ? palette.rib : palette.cord}
        strokeOpacity={0.35}
        strokeWidth={0.7}
      >
        <Ellipse rx={17} ry={17.5} />
        <Ellipse rx={10} ry={17.5} />
      </G>
      <SvgLabel hasRedModeHalo x={0} y={isLeap ? -4 : 0} size={15} font="semibold" color="text">
        {number}
      </SvgLabel>
      {isLeap && (
        <SvgLabel x={0} y={8} size={9} color="accentText">
          {t('leap')}
        </SvgLabel>
      )}
    </G>
  );
});

function NewMoonMark({ x, y }) {
  const palette = usePalette(COLORS);
  return <Circle cx={x} cy={y} r={3.6} fill={palette.zenith} stroke={palette.constellation} />;
}

function computeMonthOrigin(monthIndex) {
  return {
    x: ORIGIN.x + (monthIndex % COLUMN_COUNT) * MONTH_WIDTH,
    y: ORIGIN.y + Math.floor(monthIndex / COLUMN_COUNT) * ROW_HEIGHT,
  };
}

const MonthSpan = memo(function MonthSpan({ monthIndex, ...lanternProps }) {
  const palette = usePalette(COLORS);
  const { x, y } = computeMonthOrigin(monthIndex);
  return (
    <G transform={`translate(${x} ${y})`}>
      <Lantern {...lanternProps} />
      <Path
        d={`M0 0Q${MONTH_WIDTH / 2} ${2 * CORD_SAG} ${MONTH_WIDTH} 0`}
        fill="none"
        stroke={palette.cord}
      />
      <NewMoonMark x={0} y={0} />
      <NewMoonMark x={MONTH_WIDTH} y={0} />
    </G>
  );
});

function listTermPoints({ startDay, dayCount, principalTermDays }, monthIndex) {
  const { x, y } = computeMonthOrigin(monthIndex);
  return principalTermDays.map((day) => {
    // The margin keeps a term on a month's first or last day clear of the new Moon marks.
    const fraction = 0.09 + (0.82 * (day - startDay)) / (dayCount - 1);
    return { x: x + fraction * MONTH_WIDTH, y: y + 4 * CORD_SAG * fraction * (1 - fraction) };
  });
}

const NightBackdrop = memo(function NightBackdrop() {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'chinese' });
  const palette = usePalette(COLORS);
  return (
    <>
      <GradientBackdrop height={HEIGHT} colors={[palette.zenith, palette.horizon]} />
      <StarBackdrop height={HEIGHT - 30} />
      <NewMoonMark x={16} y={LEGEND_Y} />
      <SvgLabel x={25} y={LEGEND_Y} size={10} anchor="start">
        {t('newMoon')}
      </SvgLabel>
      <SunFigure x={98} y={LEGEND_Y} radius={3.4} />
      <SvgLabel x={107} y={LEGEND_Y} size={10} anchor="start">
        {t('principalTerm')}
      </SvgLabel>
    </>
  );
});

/** One lantern per month, lit if the month contains a principal term. */
export function LanternYear({ months, sealText }) {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'chinese' });
  const palette = usePalette(COLORS);
  return (
    <WidgetCanvas
      height={HEIGHT}
      label={t('picture', { monthCount: months.length })}
      background={<NightBackdrop />}
    >
      {months.map(({ number, isLeap, principalTermDays }, monthIndex) => (
        <MonthSpan
          key={monthIndex}
          monthIndex={monthIndex}
          number={number}
          isLeap={isLeap}
          isLit={principalTermDays.length > 0}
        />
      ))}
      {months.flatMap(listTermPoints).map((point, termIndex) => (
        <SunFigure key={termIndex} {...point} radius={3.4} />
      ))}
      <Rect x={218} y={183} width={80} height={48} rx={6} fill={palette.seal} />
      <Rect x={222} y={187} width={72} height={40} rx={3} fill="none" stroke={palette.flame} />
      <SvgLabel x={258} y={207} size={27} color="text">
        {sealText}
      </SvgLabel>
    </WidgetCanvas>
  );
}
