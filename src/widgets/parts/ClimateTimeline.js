import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';

import { SvgLabel } from '../../components/svg/SvgLabel';
import { i18n } from '../../localization/i18n';
import { CanvasDivider } from './CanvasDivider';
import { createPlotProjection } from './canvasLayout';
import { DragHandle } from './DragHandle';
import { DragSurface } from './DragSurface';
import { LinePlot, PlotCursor } from './LinePlot';
import { WidgetCanvas } from './WidgetCanvas';

const HEIGHT = 160;
const FRAME = { x: 18, width: 284, height: 35 };
const STRIP_TOPS = [29, 97];
const HANDLE_RADIUS = 8;
// Titles stay clear of a handle at the top of its strip.
const TITLE_OFFSET = HANDLE_RADIUS + 7;
const ADJUST_STEP_KYR = 2;

export function formatAge(timeKyr) {
  const thousands = Math.round(-timeKyr);
  return i18n.t(`cycleWidgets:timeline.${thousands === 0 ? 'today' : 'age'}`, { thousands });
}

/**
 * Lays out two `curves`, [{ id, color, yDomain, points }], whose x runs from `oldestKyr` to 0 in
 * thousands of years from the present.
 */
export function createTimelineStrips(oldestKyr, curves) {
  return curves.map(({ id, color, yDomain, points }, index) => ({
    id,
    color,
    axes: { frame: { ...FRAME, y: STRIP_TOPS[index] }, xDomain: [oldestKyr, 0], yDomain },
    series: [{ points, color, isFilled: true }],
  }));
}

const StripPlots = memo(function StripPlots({ strips }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'timeline' });
  return (
    <>
      <CanvasDivider />
      {strips.map(({ id, color, axes, series }) => (
        <G key={id}>
          <LinePlot axes={axes} series={series} />
          <SvgLabel
            x={FRAME.x}
            y={axes.frame.y - TITLE_OFFSET}
            size={10}
            anchor="start"
            color={color}
          >
            {t(id)}
          </SvgLabel>
        </G>
      ))}
      <SvgLabel x={FRAME.x} y={HEIGHT - 11} size={10} anchor="start">
        {formatAge(strips[0].axes.xDomain[0])}
      </SvgLabel>
      <SvgLabel x={FRAME.x + FRAME.width} y={HEIGHT - 11} size={10} anchor="end">
        {formatAge(0)}
      </SvgLabel>
    </>
  );
});

/** Two curves with one draggable cursor. `values` are those of the `strips` at `timeKyr`. */
export function ClimateTimeline({ strips, timeKyr, values, onTimeChange }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'timeline' });
  const [oldestKyr] = strips[0].axes.xDomain;
  const moveCursor = ({ x }) => onTimeChange(oldestKyr * (1 - (x - FRAME.x) / FRAME.width));

  return (
    <DragSurface
      testID="climate-timeline"
      label={t('label')}
      valueText={formatAge(timeKyr)}
      onDragStart={moveCursor}
      onDrag={moveCursor}
      onAdjust={(direction) => onTimeChange(timeKyr + direction * ADJUST_STEP_KYR)}
    >
      <WidgetCanvas height={HEIGHT} background={<StripPlots strips={strips} />}>
        {strips.map(({ id, axes, color }, index) => (
          <G key={id}>
            <DragHandle
              {...createPlotProjection(axes)({ x: timeKyr, y: values[index] })}
              radius={HANDLE_RADIUS}
            />
            <PlotCursor axes={axes} x={timeKyr} yValues={[values[index]]} color={color} />
          </G>
        ))}
      </WidgetCanvas>
    </DragSurface>
  );
}
