import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { clampValue } from '../../astronomy';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { CanvasDivider } from '../parts/CanvasDivider';
import { createPlotProjection, unprojectPlotX } from '../parts/canvasLayout';
import { findDetent } from '../parts/detents';
import { DragHandle } from '../parts/DragHandle';
import { DragSurface } from '../parts/DragSurface';
import { LinePlot, PlotCursor } from '../parts/LinePlot';
import { WidgetCanvas } from '../parts/WidgetCanvas';

const HEIGHT = 96;
const FRAME = { x: 32, y: 28, width: 272, height: 46 };
const HOUR_TICKS = [0, 12, 24].map((value) => ({ value, label: String(value) }));
const SNAP_RADIUS_DAYS = 3;
const ADJUST_STEP_DAYS = 7;

const Backdrop = memo(function Backdrop({ axes, solarYear }) {
  const { t } = useTranslation('beginner');
  const monthTicks = solarYear.midMonthIndices.map((value, index) => ({
    value,
    label: t(`widgets:monthInitials.${index}`),
  }));
  return (
    <>
      <CanvasDivider />
      <SvgLabel x={12} y={14} size={10} anchor="start" color="accentText">
        {t('sun.yearHint')}
      </SvgLabel>
      <SvgLabel x={FRAME.x + FRAME.width} y={14} size={10} anchor="end">
        {t('sun.yearTitle')}
      </SvgLabel>
      <LinePlot
        axes={axes}
        series={[{ points: solarYear.dayLengthPoints, isFilled: true }]}
        xTicks={monthTicks}
        yTicks={HOUR_TICKS}
      />
    </>
  );
});

/** Day length through the year. A drag picks the day, and snaps to solstices and equinoxes. */
export const DaylightPlot = memo(function DaylightPlot({
  solarYear,
  dayIndex,
  dayLengthHours,
  dateText,
  onDayChange,
}) {
  const { t } = useTranslation('beginner', { keyPrefix: 'sun' });
  const { lastDayIndex, seasons, todayIndex } = solarYear;
  const axes = useMemo(
    () => ({ frame: FRAME, xDomain: [0, lastDayIndex], yDomain: [0, 24] }),
    [lastDayIndex],
  );
  const selectDay = (index) => onDayChange(clampValue(Math.round(index), 0, lastDayIndex));

  function dragToPoint({ x }) {
    const index = unprojectPlotX(axes, x);
    const detents = [...seasons, { value: todayIndex }];
    selectDay(findDetent(detents, index, SNAP_RADIUS_DAYS)?.value ?? index);
  }

  return (
    <DragSurface
      testID="sun-year"
      label={t('yearLabel')}
      valueText={dateText}
      onDragStart={dragToPoint}
      onDrag={dragToPoint}
      onAdjust={(direction) => selectDay(dayIndex + direction * ADJUST_STEP_DAYS)}
    >
      <WidgetCanvas height={HEIGHT} background={<Backdrop axes={axes} solarYear={solarYear} />}>
        <DragHandle
          {...createPlotProjection(axes)({ x: dayIndex, y: dayLengthHours })}
          radius={7}
        />
        <PlotCursor axes={axes} x={dayIndex} yValues={[dayLengthHours]} />
      </WidgetCanvas>
    </DragSurface>
  );
});
