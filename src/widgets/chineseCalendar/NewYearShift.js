import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { createCirclePath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { formatCalendarDay } from '../../utils/formatUniversalDate';
import { listIntegers } from '../../utils/ranges';
import { createArrowPath } from '../parts/shapes';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { NEW_YEAR_DAY_RANGE } from './chineseModel';

const HEIGHT = 76;
const AXIS = { x: 46, y: 41, unitsPerDay: 7.6 };
const MARKER_RADIUS = 4.5;
const ARROW_GAP = 8;

const convertToX = (dayOfYear) => AXIS.x + (dayOfYear - NEW_YEAR_DAY_RANGE[0]) * AXIS.unitsPerDay;
const createDotPath = (x, radius) => createCirclePath({ x, y: AXIS.y }, radius);

/** One dot for each date on which New Year can fall. */
function PossibleDates() {
  const { colors } = useTheme();
  const dots = listIntegers(...NEW_YEAR_DAY_RANGE).map((day) =>
    createDotPath(convertToX(day), 1.3),
  );
  return <Path d={dots.join('')} fill={colors.constellation} fillOpacity={0.4} />;
}

/** An arrow from one New Year's date to the next. `newYears` is the result of listNewYears. */
export function NewYearShift({ newYears }) {
  const { t } = useTranslation('calendarWidgets', { keyPrefix: 'chinese' });
  const { colors } = useTheme();
  const [current, next] = newYears;
  const shiftDays = next.dayOfYear - current.dayOfYear;
  const direction = Math.sign(shiftDays);
  const [startX, endX] = newYears.map(({ dayOfYear }) => convertToX(dayOfYear));
  const gap = direction * ARROW_GAP;
  const arrowPath = createArrowPath(startX + gap, endX - gap, AXIS.y);
  const nextColor = direction > 0 ? 'accentText' : 'constellation';
  const description = t(direction > 0 ? 'later' : 'earlier', {
    dayCount: next.dayNumber - current.dayNumber,
    shiftDays: Math.abs(shiftDays),
  });
  const dates = newYears.map(({ year, dayNumber }) =>
    t('date', { dayMonth: formatCalendarDay(dayNumber, 'short'), year }),
  );

  return (
    <WidgetCanvas
      height={HEIGHT}
      label={`${dates[0]}. ${description}`}
      background={<PossibleDates />}
    >
      <SvgLabel x={160} y={18} color="text">
        {description}
      </SvgLabel>
      <Path d={createDotPath(startX, MARKER_RADIUS)} fill={colors.amber} />
      <Path
        d={arrowPath + createDotPath(endX, MARKER_RADIUS - 0.8)}
        fill="none"
        stroke={colors[nextColor]}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <SvgLabel x={startX} y={AXIS.y + 18} size={10} color="amber">
        {dates[0]}
      </SvgLabel>
      <SvgLabel x={endX} y={AXIS.y + 18} size={10} color={nextColor}>
        {dates[1]}
      </SvgLabel>
    </WidgetCanvas>
  );
}
