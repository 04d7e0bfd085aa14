import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect } from 'react-native-svg';

import { createLinePath, createPolygonPath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { formatDegrees, formatLatitude } from '../../utils/formatSky';
import { sampleRange } from '../../utils/ranges';
import { createPlotProjection } from '../parts/canvasLayout';
import { LinePlot, PlotCursor } from '../parts/LinePlot';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import {
  FIRST_YEAR,
  LAST_YEAR,
  OBLIQUITY_DEG,
  STANDSTILLS,
  computeMoonDeclination,
  computeStandstillState,
} from './standstillModel';

const HEIGHT = 108;
const Y_DOMAIN = [-30, 30];
const MONTH_AXES = {
  frame: { x: 44, y: 30, width: 70, height: 68 },
  xDomain: [0, 360],
  yDomain: Y_DOMAIN,
};
const YEAR_AXES = {
  frame: { ...MONTH_AXES.frame, x: 126, width: 182 },
  xDomain: [FIRST_YEAR, LAST_YEAR],
  yDomain: Y_DOMAIN,
};
const projectMonthPoint = createPlotProjection(MONTH_AXES);
const projectYearPoint = createPlotProjection(YEAR_AXES);

/** The Moon's declination through one month, beside its monthly limits through the whole cycle. */
export function DeclinationPlot({ epochYear, limitDeg, cycleDeg, declinationDeg }) {
  const { t } = useTranslation('widgets', { keyPrefix: 'standstill' });
  const { colors } = useTheme();
  const monthCurve = sampleRange(0, 360, 28, (x) =>
    projectMonthPoint({ x, y: computeMoonDeclination(limitDeg, x) }),
  );
  return (
    <WidgetCanvas height={HEIGHT} label={t('plotDescription')} background={<PlotFrames />}>
      <Path d={createLinePath(monthCurve)} fill="none" stroke={colors.text} strokeWidth={1.6} />
      <PlotCursor axes={MONTH_AXES} x={cycleDeg} yValues={[declinationDeg]} color="accentText" />
      <PlotCursor
        axes={YEAR_AXES}
        x={epochYear}
        yValues={[limitDeg, -limitDeg]}
        color="accentText"
      />
      <YearLabels />
    </WidgetCanvas>
  );
}

/** Each has an opaque plate, so that the cursor passes behind it. */
const YearLabels = memo(function YearLabels() {
  const { colors } = useTheme();
  return STANDSTILLS.map(({ epochYear }) => {
    const { x, y } = projectYearPoint({ x: epochYear, y: 0 });
    return (
      <G key={epochYear}>
        <Rect x={x - 17} y={y - 7} width={34} height={14} rx={7} fill={colors.canvas} />
        <SvgLabel x={x} y={y} size={10}>
          {String(Math.floor(epochYear))}
        </SvgLabel>
      </G>
    );
  });
});

const createSunSeries = ({ xDomain }) =>
  [OBLIQUITY_DEG, -OBLIQUITY_DEG].map((y) => ({
    points: xDomain.map((x) => ({ x, y })),
    isDashed: true,
  }));

const PlotFrames = memo(function PlotFrames() {
  const { t } = useTranslation('widgets', { keyPrefix: 'standstill' });
  const { colors } = useTheme();
  const northLimits = sampleRange(FIRST_YEAR, LAST_YEAR, 50, (x) => ({
    x,
    y: computeStandstillState(x).limitDeg,
  }));
  const southLimits = northLimits.map(({ x, y }) => ({ x, y: -y })).reverse();
  const yTicks = [
    { value: 0, label: formatDegrees(0) },
    ...Y_DOMAIN.map((value) => ({ value, label: formatLatitude(value, 0) })),
  ];
  const limitSeries = [northLimits, southLimits].map((points) => ({ points, color: 'text' }));

  return (
    <>
      <Path
        d={createPolygonPath([...northLimits, ...southLimits].map(projectYearPoint))}
        fill={colors.constellation}
        fillOpacity={0.16}
      />
      <LinePlot axes={MONTH_AXES} series={createSunSeries(MONTH_AXES)} yTicks={yTicks} />
      <LinePlot axes={YEAR_AXES} series={[...createSunSeries(YEAR_AXES), ...limitSeries]} />
      <SvgLabel x={12} y={13} size={10} anchor="start">
        {t('monthPlot')}
      </SvgLabel>
      <SvgLabel x={308} y={13} size={10} anchor="end">
        {t('yearPlot')}
      </SvgLabel>
    </>
  );
});
