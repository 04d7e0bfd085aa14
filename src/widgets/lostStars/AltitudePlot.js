import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import { GradientPath } from '../../components/svg/GradientPath';
import { createLinePath, createPolygonPath, formatPoint } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { formatYear } from '../../utils/formatTime';
import { sampleRange } from '../../utils/ranges';
import { CanvasDivider } from '../parts/CanvasDivider';
import { createPlotProjection, unprojectPlotX } from '../parts/canvasLayout';
import { DragHandle } from '../parts/DragHandle';
import { LinePlot } from '../parts/LinePlot';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { YEAR_RANGE, computeCulmination } from './lostStarsModel';

const HEIGHT = 110;
const TIME_AXIS = {
  frame: { x: 22, y: 32, width: 272, height: 55 },
  xDomain: [YEAR_RANGE.minimum, YEAR_RANGE.maximum],
};
const TICK_YEARS = [-9999, -3999, 8000, 14_000];

export const convertXToYear = (x) => unprojectPlotX(TIME_AXIS, x);

const createAxes = ({ altitudeRangeDeg }) => ({ ...TIME_AXIS, yDomain: altitudeRangeDeg });

function AltitudeCurve({ sighting, currentYear }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'lostStars' });
  const { amber, constellation } = useTheme().colors;
  const axes = createAxes(sighting);
  const projectPoint = createPlotProjection(axes);
  const points = sampleRange(...axes.xDomain, 90, (year) => ({
    x: year,
    y: computeCulmination(sighting, year).altitudeDeg,
  }));
  const [start, end] = axes.xDomain.map((year) => projectPoint({ x: year, y: 0 }));
  const createAreaPath = (limitAltitude) =>
    createPolygonPath([
      start,
      ...points.map(({ x, y }) => projectPoint({ x, y: limitAltitude(y, 0) })),
      end,
    ]);
  const yearTicks = [
    ...TICK_YEARS.map((value) => ({ value, label: formatYear(value) })),
    { value: currentYear, label: t('today') },
  ];

  return (
    <>
      <CanvasDivider />
      <GradientPath d={createAreaPath(Math.max)} colors={[amber, amber]} opacities={[0.75, 0.3]} />
      <Path d={createAreaPath(Math.min)} fill={constellation} fillOpacity={0.14} />
      <Path d={createLinePath([start, end])} stroke={constellation} strokeWidth={0.7} />
      <LinePlot axes={axes} series={[{ points, color: 'text' }]} xTicks={yearTicks} />
      <SvgLabel x={12} y={15} size={10} anchor="start" color="accentText">
        {t('dragHint')}
      </SvgLabel>
      <SvgLabel x={308} y={15} size={10} anchor="end" color="amber">
        {t('plotTitle')}
      </SvgLabel>
    </>
  );
}

const PlotHandle = memo(function PlotHandle() {
  const { colors } = useTheme();
  return (
    <>
      <DragHandle x={0} y={0} radius={9} />
      <Circle r={4} fill={colors.text} />
    </>
  );
});

/** The culmination altitude of the sighting's star over YEAR_RANGE, with a handle at `year`. */
export function AltitudePlot({ sighting, year, currentYear, altitudeDeg }) {
  const point = createPlotProjection(createAxes(sighting))({ x: year, y: altitudeDeg });
  return (
    <WidgetCanvas
      height={HEIGHT}
      background={<AltitudeCurve sighting={sighting} currentYear={currentYear} />}
    >
      <G transform={`translate(${formatPoint(point)})`}>
        <PlotHandle />
      </G>
    </WidgetCanvas>
  );
}
