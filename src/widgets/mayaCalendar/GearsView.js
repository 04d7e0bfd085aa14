import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { computeTzolkinDate } from '../../astronomy/mayaCalendar';
import { formatRotation } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useSvgId } from '../../components/svg/useSvgId';
import { useTheme } from '../../components/ThemeContext';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { CanvasTag } from '../parts/CanvasTag';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { HaabWheel } from './HaabWheel';
import {
  GEARS_HEIGHT,
  HAAB_GEAR,
  NAME_GEAR,
  NUMBER_GEAR,
  READING_Y,
  computeGearRotations,
} from './mayaGears';
import { NameWheel, NumberWheel } from './TzolkinWheels';

const WINDOW_RADIUS = 15;
const WHEEL_TAGS = [
  { id: 'numbers', gear: NUMBER_GEAR, x: 8, y: 72, anchor: 'start' },
  { id: 'names', gear: NAME_GEAR, x: 8, y: 17, anchor: 'start' },
  { id: 'days', gear: HAAB_GEAR, x: 312, y: 17, anchor: 'end' },
];

export function GearsView({ dayCount }) {
  const { numberDeg, nameDeg, haabDeg } = computeGearRotations(dayCount);
  const wholeDayCount = Math.round(dayCount);
  return (
    <WidgetCanvas height={GEARS_HEIGHT}>
      <G transform={formatRotation(haabDeg, HAAB_GEAR.center)}>
        <HaabWheel dayCount={wholeDayCount} />
      </G>
      <G transform={formatRotation(nameDeg, NAME_GEAR.center)}>
        <NameWheel />
      </G>
      <G transform={formatRotation(numberDeg, NUMBER_GEAR.center)}>
        <NumberWheel />
      </G>
      <ReadingWindow />
      <WheelTags />
      <SvgLabel {...NUMBER_GEAR.center} size={15} font="semibold" color="text">
        {String(computeTzolkinDate(wholeDayCount).number)}
      </SvgLabel>
    </WidgetCanvas>
  );
}

const ReadingWindow = memo(function ReadingWindow() {
  const { colors } = useTheme();
  const gradientId = useSvgId('vignette');
  const x = NUMBER_GEAR.center.x - WINDOW_RADIUS;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {[0.62, 0.22, 0, 0.22, 0.62].map((opacity, index) => (
            <Stop
              key={index}
              offset={index / 4}
              stopColor={colors.background}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={CANVAS_WIDTH} height={GEARS_HEIGHT} fill={`url(#${gradientId})`} />
      <Rect
        x={x}
        y={READING_Y - WINDOW_RADIUS}
        width={CANVAS_WIDTH - 3 - x}
        height={2 * WINDOW_RADIUS}
        rx={WINDOW_RADIUS}
        fill={colors.text}
        fillOpacity={0.07}
        stroke={colors.amber}
        strokeWidth={1.6}
      />
    </>
  );
});

const WheelTags = memo(function WheelTags() {
  const { t } = useTranslation('widgets');
  return WHEEL_TAGS.map(({ id, gear, ...tagProps }) => (
    <CanvasTag key={id} {...tagProps}>
      {t(`maya.wheels.${id}`, { toothCount: gear.toothCount })}
    </CanvasTag>
  ));
});
