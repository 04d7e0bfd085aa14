import { memo } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { computeModulo } from '../../astronomy/angles';
import { computeHaabDate } from '../../astronomy/mayaCalendar';
import { createPolygonPath, formatRotation } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useSvgId } from '../../components/svg/useSvgId';
import { usePalette } from '../../components/usePalette';
import { listIntegers } from '../../utils/ranges';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { createGearOutline } from '../parts/gearGeometry';
import { WAYEB_INDEX, formatHaabDate } from './mayaDates';
import { HAAB_GEAR, HAAB_PITCH_DEG, HAAB_VISIBLE_TEETH, READING_Y } from './mayaGears';
import { MayaNumeral } from './MayaNumeral';

const COLORS = { ochreLight: '#7d5210', ochreDark: '#33200a', edge: '#ecbb58', wayeb: '#b3261a' };
const { center, pitchRadius, toothCount } = HAAB_GEAR;
const PITCH_X = center.x - pitchRadius;
const CELL_X = PITCH_X + 14;
const CELL_HEIGHT = (2 * Math.PI * pitchRadius) / toothCount;
const VISIBLE_DAY_RADIUS = 3;

const OUTLINE = createGearOutline(HAAB_GEAR, HAAB_VISIBLE_TEETH);
const BODY_PATH = createPolygonPath([
  ...OUTLINE,
  ...[OUTLINE.at(-1), OUTLINE[0]].map(({ y }) => ({ x: CANVAS_WIDTH + 20, y })),
]);

const formatDayRotation = (direction, dayCount) =>
  formatRotation(direction * HAAB_PITCH_DEG * computeModulo(dayCount, toothCount), center);

/** The visible sector of the wheel of 365 days, with the whole day `dayCount` on the reading line. */
export const HaabWheel = memo(function HaabWheel({ dayCount }) {
  const firstDay = dayCount - VISIBLE_DAY_RADIUS;
  const lastDay = dayCount + VISIBLE_DAY_RADIUS;
  return (
    <>
      <HaabBody />
      <G transform={formatDayRotation(1, dayCount)}>
        {listIntegers(firstDay, lastDay).map((cellDayCount) => (
          <HaabCell key={cellDayCount} dayCount={cellDayCount} />
        ))}
      </G>
    </>
  );
});

const HaabBody = memo(function HaabBody() {
  const palette = usePalette(COLORS);
  const gradientId = useSvgId('haab');
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId}>
          <Stop offset={0} stopColor={palette.ochreLight} />
          <Stop offset={1} stopColor={palette.ochreDark} />
        </LinearGradient>
      </Defs>
      <Path
        d={BODY_PATH}
        fill={`url(#${gradientId})`}
        stroke={palette.edge}
        strokeLinejoin="round"
      />
    </>
  );
});

const HaabCell = memo(function HaabCell({ dayCount }) {
  const palette = usePalette(COLORS);
  const { day, monthIndex } = computeHaabDate(dayCount);
  const cell = { x: CELL_X, y: READING_Y - CELL_HEIGHT / 2, width: CANVAS_WIDTH };
  return (
    <G transform={formatDayRotation(-1, dayCount)}>
      {monthIndex === WAYEB_INDEX && (
        <Rect {...cell} height={CELL_HEIGHT} fill={palette.wayeb} fillOpacity={0.45} />
      )}
      <Rect
        {...cell}
        height={day === 0 ? 2 : 1}
        fill={palette.edge}
        fillOpacity={day === 0 ? 0.9 : 0.2}
      />
      <MayaNumeral value={day} x={CELL_X + 11} y={READING_Y} width={17} fill={palette.text} />
      <SvgLabel x={CELL_X + 25} y={READING_Y} size={11.5} color="text" anchor="start">
        {formatHaabDate({ day, monthIndex })}
      </SvgLabel>
    </G>
  );
});
