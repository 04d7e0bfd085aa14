import { Fragment, memo } from 'react';
import { Circle, Line, Path } from 'react-native-svg';

import { createLinePath, createPolygonPath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { createPlotProjection } from './canvasLayout';

/**
 * Axes and curves inside a WidgetCanvas. `axes` is { frame: { x, y, width, height }, xDomain,
 * yDomain }. A tick is { value, label }. `series` is [{ points: [{ x, y }], color?, isDashed?,
 * isFilled? }] in data units, where `color` names a theme colour. Stable props skip the render.
 */
export const LinePlot = memo(function LinePlot({ axes, series, xTicks = [], yTicks = [] }) {
  const { colors } = useTheme();
  const { frame } = axes;
  const projectPoint = createPlotProjection(axes);
  const bottomY = frame.y + frame.height;

  return (
    <>
      {yTicks.map(({ value, label }) => {
        const { y } = projectPoint({ x: 0, y: value });
        return (
          <Fragment key={value}>
            <Line x1={frame.x} x2={frame.x + frame.width} y1={y} y2={y} stroke={colors.hairline} />
            <SvgLabel x={frame.x - 7} y={y} size={10} anchor="end">
              {label}
            </SvgLabel>
          </Fragment>
        );
      })}
      {xTicks.map(({ value, label }) => {
        const { x } = projectPoint({ x: value, y: 0 });
        return (
          <Fragment key={value}>
            <Line x1={x} x2={x} y1={bottomY} y2={bottomY + 3} stroke={colors.textSecondary} />
            <SvgLabel x={x} y={bottomY + 11} size={10}>
              {label}
            </SvgLabel>
          </Fragment>
        );
      })}
      {series.map(({ points, color = 'amber', isDashed, isFilled }, index) => {
        const curve = points.map(projectPoint);
        const baseline = [curve.at(-1), curve[0]].map(({ x }) => ({ x, y: bottomY }));
        return (
          <Fragment key={index}>
            {isFilled && (
              <Path
                d={createPolygonPath([...curve, ...baseline])}
                fill={colors[color]}
                fillOpacity={0.14}
              />
            )}
            <Path
              d={createLinePath(curve)}
              fill="none"
              stroke={colors[color]}
              strokeWidth={isDashed ? 1 : 1.6}
              strokeLinejoin="round"
              strokeDasharray={isDashed ? '3 3' : undefined}
            />
          </Fragment>
        );
      })}
    </>
  );
});

/** A vertical line at the data value `x` of a LinePlot, with a dot at each of `yValues`. */
export function PlotCursor({ axes, x, yValues = [], color = 'amber' }) {
  const { colors } = useTheme();
  const { frame } = axes;
  const projectPoint = createPlotProjection(axes);
  const cursorX = projectPoint({ x, y: 0 }).x;
  return (
    <>
      <Line
        x1={cursorX}
        x2={cursorX}
        y1={frame.y}
        y2={frame.y + frame.height}
        stroke={colors.text}
        strokeOpacity={0.6}
      />
      {yValues.map((y, index) => (
        <Circle
          key={index}
          cx={cursorX}
          cy={projectPoint({ x, y }).y}
          r={4}
          fill={colors[color]}
          stroke={colors.background}
          strokeWidth={1.5}
        />
      ))}
    </>
  );
}
