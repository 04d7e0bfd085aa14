import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';

import { MoonFigure } from '../../components/svg/MoonFigure';
import { createLinePath, formatPoint } from '../../components/svg/paths';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { listIntegers } from '../../utils/ranges';
import { CANVAS_WIDTH, createPlotProjection, unprojectPlotX } from '../parts/canvasLayout';
import { DragHandle } from '../parts/DragHandle';
import { DragSurface } from '../parts/DragSurface';
import { LinePlot } from '../parts/LinePlot';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { COLIGNY_MONTHS, computeSolarDriftDays } from './colignyModel';

const HEIGHT = 132;
const AXES = {
  frame: { x: 52, y: 26, width: 248, height: 82 },
  xDomain: [0, COLIGNY_MONTHS.length - 1],
  yDomain: [-66, 44],
};
const YEAR_COUNT = COLIGNY_MONTHS.at(-1).yearNumber;
const TICK_DAYS = { late: 30, early: -30 };
const projectPoint = createPlotProjection(AXES);
const SUN_LINE = AXES.xDomain.map((x) => projectPoint({ x, y: 0 }));

const listDriftPoints = (hasIntercalation) =>
  COLIGNY_MONTHS.map((_, x) => ({ x, y: computeSolarDriftDays(x, hasIntercalation) }));

/** The chosen scheme as a solid curve, and the other one dashed. */
function DriftCurves({ hasIntercalation }) {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'celtic' });
  const { colors } = useTheme();
  const yearTicks = listIntegers(1, YEAR_COUNT).map((yearNumber) => ({
    value: ((yearNumber - 0.5) * AXES.xDomain[1]) / YEAR_COUNT,
    label: t('yearTick', { yearNumber }),
  }));
  return (
    <>
      <Path d={createLinePath(SUN_LINE)} stroke={colors.amber} strokeWidth={1.4} />
      <SunFigure x={AXES.frame.x - 18} y={SUN_LINE[0].y} radius={5.5} />
      <LinePlot
        axes={AXES}
        series={[
          { points: listDriftPoints(!hasIntercalation), color: 'textSecondary', isDashed: true },
          { points: listDriftPoints(hasIntercalation), color: 'constellation' },
        ]}
        xTicks={yearTicks}
        yTicks={Object.entries(TICK_DAYS).map(([id, value]) => ({
          value,
          label: t(`ticks.${id}`),
        }))}
      />
    </>
  );
}

const MoonHandle = memo(function MoonHandle() {
  return (
    <>
      <DragHandle x={0} y={0} radius={10} />
      <MoonFigure x={0} y={0} radius={6.5} illuminatedFraction={1} />
    </>
  );
});

/** How far the count of Moons is from the Sun's year, month by month. */
export function DriftPlot({ monthIndex, hasIntercalation, onMonthChange }) {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'celtic' });
  const { colors } = useTheme();
  const driftDays = computeSolarDriftDays(monthIndex, hasIntercalation);
  const point = projectPoint({ x: monthIndex, y: driftDays });
  const count = Math.round(Math.abs(driftDays));
  const direction = driftDays > 0 ? 'late' : 'early';
  const description = t(count === 0 ? 'inStep' : direction, { count });
  const moveMoon = ({ x }) => onMonthChange(Math.round(unprojectPlotX(AXES, x)));

  return (
    <DragSurface
      testID="drift-plot"
      label={t('plot')}
      valueText={description}
      onDragStart={moveMoon}
      onDrag={moveMoon}
      onAdjust={(step) => onMonthChange(monthIndex + step)}
    >
      <WidgetCanvas
        height={HEIGHT}
        background={<DriftCurves hasIntercalation={hasIntercalation} />}
      >
        <Path
          d={`M${formatPoint(point)}V${SUN_LINE[0].y}`}
          stroke={colors.text}
          strokeOpacity={0.6}
        />
        <G transform={`translate(${formatPoint(point)})`}>
          <MoonHandle />
        </G>
        <SvgLabel x={CANVAS_WIDTH / 2} y={10} color="text">
          {description}
        </SvgLabel>
      </WidgetCanvas>
    </DragSurface>
  );
}
