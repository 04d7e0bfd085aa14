import { createCirclePath, formatPoint } from '../../components/svg/paths';

// As fractions of the numeral's width.
const ROW_HEIGHT = 0.27;
const STROKE_RADIUS = 0.095;
const DOT_SPACING = 0.265;

function createBarPath({ x, y }, width) {
  const radius = STROKE_RADIUS * width;
  const halfLength = width / 2 - radius;
  const formatCorner = (xSign, ySign) =>
    formatPoint({ x: x + xSign * halfLength, y: y + ySign * radius });
  const arc = `A${formatPoint({ x: radius, y: radius })} 0 0 1 `;
  return [
    `M${formatCorner(-1, -1)}L${formatCorner(1, -1)}${arc}${formatCorner(1, 1)}`,
    `L${formatCorner(-1, 1)}${arc}${formatCorner(-1, -1)}Z`,
  ].join('');
}

/** Returns { dots, bars }, the centres of the marks of `value` (1 to 19): dots above bars. */
export function layoutNumeral(value, { x, y }, width) {
  const dotCount = value % 5;
  const barCount = Math.floor(value / 5);
  const rowCount = Math.ceil(value / 5);
  const getRowY = (rowIndex) => y + (rowIndex - (rowCount - 1) / 2) * ROW_HEIGHT * width;
  return {
    dots: Array.from({ length: dotCount }, (_, index) => ({
      x: x + (index - (dotCount - 1) / 2) * DOT_SPACING * width,
      y: getRowY(0),
    })),
    bars: Array.from({ length: barCount }, (_, index) => ({ x, y: getRowY(rowCount - 1 - index) })),
  };
}

/** Returns the bar-and-dot numeral of `value` (1 to 19), as path data to fill. */
export function createNumeralPath(value, center, width) {
  const { dots, bars } = layoutNumeral(value, center, width);
  return [
    ...dots.map((dot) => createCirclePath(dot, 1.1 * STROKE_RADIUS * width)),
    ...bars.map((bar) => createBarPath(bar, width)),
  ].join('');
}

/** Returns the shell that stands for zero, as path data to stroke. */
export function createShellPath({ x, y }, width) {
  const formatOffset = (dx, dy) => formatPoint({ x: x + dx * width, y: y + dy * width });
  const createCurve = (start, control, end) =>
    `M${formatOffset(...start)}Q${formatOffset(...control)} ${formatOffset(...end)}`;
  return [
    ...[-0.56, 0.14, 0.56].map((bulge) => createCurve([-0.52, 0], [0, bulge], [0.52, 0])),
    ...[-0.18, 0, 0.18].map((dx) => createCurve([dx, -0.24], [dx - 0.08, -0.1], [dx, 0.05])),
  ].join('');
}
