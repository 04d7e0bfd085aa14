import { useTranslation } from 'react-i18next';
import { G } from 'react-native-svg';

import { SvgLabel } from '../../components/svg/SvgLabel';
import { i18n } from '../../localization/i18n';
import { formatNumber } from '../../utils/formatSky';
import { sampleRange } from '../../utils/ranges';
import { CanvasDivider } from './CanvasDivider';
import { createPlotProjection, unprojectPlotX } from './canvasLayout';
import { DragHandle } from './DragHandle';
import { DragSurface } from './DragSurface';
import { LinePlot, PlotCursor } from './LinePlot';
import { WidgetCanvas } from './WidgetCanvas';

const HEIGHT = 160;
const FRAME = { x: 44, width: 252, height: 36 };
const STRIP_TOPS = [30, 99];
const HANDLE_RADIUS = 7;
// Titles stay clear of a handle at the top of its strip.
const TITLE_OFFSET = HANDLE_RADIUS + 8;
const CURVE_SEGMENT_COUNT = 140;
const ADJUST_STEP_KYR = 2;

export function formatAge(timeKyr) {
  const thousands = Math.round(-timeKyr);
  return i18n.t(`cycleWidgets:timeline.${thousands === 0 ? 'today' : 'age'}`, { thousands });
}

/**
 * Lays out two `curves`, [{ id, color, yDomain, yTickValues, computeValue(timeKyr) }], from
 * `oldestKyr` to 0 in thousands of years from the present.
 */
export function createTimelineStrips(oldestKyr, curves) {
  return curves.map(({ id, color, yDomain, yTickValues, computeValue }, index) => ({
    id,
    color,
    yTickValues,
    computeValue,
    axes: { frame: { ...FRAME, y: STRIP_TOPS[index] }, xDomain: [oldestKyr, 0], yDomain },
  }));
}

/** Only the tick next to the present has room for its unit. */
function listTimeTicks(t, intervalKyr) {
  return [3, 2, 1, 0].map((intervalCount) => {
    const value = -intervalCount * intervalKyr;
    return {
      value,
      label: intervalCount > 1 ? t('tick', { thousands: -value }) : formatAge(value),
    };
  });
}

const sampleCurve = ({ xDomain }, computeValue) =>
  sampleRange(...xDomain, CURVE_SEGMENT_COUNT, (x) => ({ x, y: computeValue(x) }));

function StripPlots({ strips, tickIntervalKyr }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'timeline' });
  return (
    <>
      <CanvasDivider />
      {strips.map(({ id, color, axes, yTickValues, computeValue }, index) => (
        <G key={id}>
          <LinePlot
            axes={axes}
            series={[{ points: sampleCurve(axes, computeValue), color, isFilled: true }]}
            xTicks={index === strips.length - 1 ? listTimeTicks(t, tickIntervalKyr) : []}
            yTicks={yTickValues.map((value) => ({
              value,
              label: t(`${id}.tick`, { value: formatNumber(value) }),
            }))}
          />
          <SvgLabel x={12} y={axes.frame.y - TITLE_OFFSET} size={10} anchor="start" color={color}>
            {t(`${id}.title`)}
          </SvgLabel>
          <SvgLabel x={308} y={axes.frame.y - TITLE_OFFSET} size={10} anchor="end">
            {t(`${id}.note`)}
          </SvgLabel>
        </G>
      ))}
    </>
  );
}

function StripCursor({ strip: { axes, color, computeValue }, timeKyr }) {
  const value = computeValue(timeKyr);
  return (
    <>
      <DragHandle
        {...createPlotProjection(axes)({ x: timeKyr, y: value })}
        radius={HANDLE_RADIUS}
      />
      <PlotCursor axes={axes} x={timeKyr} yValues={[value]} color={color} />
    </>
  );
}

/** The `strips` of createTimelineStrips, with one draggable cursor. */
export function ClimateTimeline({ strips, tickIntervalKyr, timeKyr, onTimeChange }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'timeline' });
  const moveCursor = ({ x }) => onTimeChange(unprojectPlotX(strips[0].axes, x));

  return (
    <DragSurface
      testID="climate-timeline"
      label={t('label')}
      valueText={formatAge(timeKyr)}
      onDragStart={moveCursor}
      onDrag={moveCursor}
      onAdjust={(direction) => onTimeChange(timeKyr + direction * ADJUST_STEP_KYR)}
    >
      <WidgetCanvas
        height={HEIGHT}
        background={<StripPlots strips={strips} tickIntervalKyr={tickIntervalKyr} />}
      >
        {strips.map((strip) => (
          <StripCursor key={strip.id} strip={strip} timeKyr={timeKyr} />
        ))}
      </WidgetCanvas>
    </DragSurface>
  );
}
