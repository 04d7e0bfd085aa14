// Each month has one slot: a span of cord between two new Moons, with a lantern under it.
import { createCirclePath } from '../../components/svg/paths';

export const LANTERN_RADII = { rx: 22, ry: 17.5 };
export const NEW_MOON_RADIUS = 3.6;

const MAX_MONTH_COUNT = 13;
const COLUMN_COUNT = 5;
const MONTH_WIDTH = 57.6;
const ROW_HEIGHT = 74;
const ORIGIN = { x: 16, y: 17 };
const CORD_SAG = 6;
const LANTERN_OFFSET_Y = 33;

function createRibPath({ x, y }, rx) {
  const { ry } = LANTERN_RADII;
  return `M${x} ${y - ry}a${rx} ${ry} 0 0 1 0 ${2 * ry}a${rx} ${ry} 0 0 1 0 ${-2 * ry}`;
}

export const SLOTS = Array.from({ length: MAX_MONTH_COUNT }, (_, index) => {
  const x = ORIGIN.x + (index % COLUMN_COUNT) * MONTH_WIDTH;
  const y = ORIGIN.y + Math.floor(index / COLUMN_COUNT) * ROW_HEIGHT;
  const center = { x: x + MONTH_WIDTH / 2, y: y + LANTERN_OFFSET_Y };
  return {
    start: { x, y },
    center,
    cordPath: `M${x} ${y}q${MONTH_WIDTH / 2} ${2 * CORD_SAG} ${MONTH_WIDTH} 0`,
    newMoonsPath: [x, x + MONTH_WIDTH]
      .map((markX) => createCirclePath({ x: markX, y }, NEW_MOON_RADIUS))
      .join(''),
    // The hanger, both caps and the tassel.
    trimPath: `M${center.x} ${y + CORD_SAG}V${center.y + 31}m-2-8v7m4-7v7M${center.x - 7} ${center.y - 19.5}h14v39h-14Z`,
    ribsPath: createRibPath(center, 17) + createRibPath(center, 10),
  };
});

/** Returns the points on the cord of the principal terms of one month of listChineseMonths. */
export function listTermPoints({ startDay, dayCount, principalTermDays }, slotIndex) {
  const { x, y } = SLOTS[slotIndex].start;
  return principalTermDays.map((day) => {
    // The margin keeps a term on a month's first or last day clear of the new Moon marks.
    const fraction = 0.13 + (0.74 * (day - startDay)) / (dayCount - 1);
    return { x: x + fraction * MONTH_WIDTH, y: y + 4 * CORD_SAG * fraction * (1 - fraction) };
  });
}
