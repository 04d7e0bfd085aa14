import { sampleRange } from '../../utils/ranges';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { computeJitter, createRectanglePath } from '../parts/shapes';

export const HEIGHT = 190;
export const FIELD_TOP_Y = 106;
export const FIELD_PATH = createRectanglePath(0, FIELD_TOP_Y, CANVAS_WIDTH, HEIGHT - FIELD_TOP_Y);

const PALM_PATH =
  'M-1.5 0Q-1-16 1-30Q-8-31-14-22Q-12-33-1-33Q-7-38-14-35Q-6-42 1-35Q1-42 7-44Q4-39 4-35' +
  'Q12-39 18-32Q11-34 5-32Q14-30 15-20Q10-28 3-30Q1.5-16 2 0Z';
const PALM_TRANSFORMS = [
  'translate(22 107)',
  'translate(44 106) scale(-0.75 0.75)',
  'translate(300 106) scale(0.7)',
];
// Furrows converge on a point of the horizon.
const FURROWS_PATH = sampleRange(
  -16,
  16,
  32,
  (index) => `M${160 + 11 * index} ${FIELD_TOP_Y}L${160 + 34 * index} ${HEIGHT}`,
).join('');

export const DESERT_LAYERS = [
  {
    d: createRectanglePath(0, 0, CANVAS_WIDTH, 100),
    fill: ['#131b45', '#463a72', '#a9687c', '#f6b26b'],
  },
  { glow: { x: 44, y: 98, radius: 60 }, fill: '#ffe2b0', opacity: 0.8, transform: 'scale(2 1)' },
  {
    d: 'M128 97l44-53l44 53ZM196 97l38-46l38 46ZM258 97l17-22l17 22Z',
    fill: ['#6e4a4c', '#9a6a4a'],
  },
  {
    d: 'M128 97l44-53l-6 53ZM196 97l38-46l-5 46ZM258 97l17-22l-2 22Z',
    fill: ['#ffdca4', '#e2ac6c'],
  },
  { d: 'M0 107V94Q40 88 90 95T200 94T320 93V107Z', fill: ['#dca768', '#b07c48'] },
  { d: 'M0 107V102Q60 96 130 102T320 99V107Z', fill: '#9c6c40' },
  { d: FIELD_PATH, fill: ['#4a3524', '#261b14'] },
  { d: FURROWS_PATH, stroke: '#cf9a5c', strokeOpacity: 0.16 },
  ...PALM_TRANSFORMS.map((transform) => ({ d: PALM_PATH, transform, fill: '#12241c' })),
];

/** Returns one stalk of barley with a leaf and an ear, about 12 units high, standing at `x`, 0. */
function createStalkPath(x, seed) {
  const lean = (2.4 * computeJitter(seed) - 1.2).toFixed(1);
  const height = (6 + 2.5 * computeJitter(seed + 1)).toFixed(1);
  return `M${x.toFixed(1)} 0l${lean} -${height}q-1.5-2 0.2-5q1.7 3 0.3 5l${-lean} ${height}q0.6-3 2.4-5q-1 3-1.6 5Z`;
}

/** From the far row to the near one. Each `path` is drawn at `y`, enlarged by `scale`. */
export const CROP_ROWS = [
  { y: 113, scale: 0.75 },
  { y: 124, scale: 1.05 },
  { y: 139, scale: 1.45 },
  { y: 158, scale: 1.9 },
].map(({ y, scale }) => {
  const stalkCount = Math.round(CANVAS_WIDTH / scale / 3.6);
  const stalks = sampleRange(0, stalkCount, stalkCount, (index) =>
    createStalkPath(3.6 * index + computeJitter(y + index), 2 * index + y),
  );
  return { y, scale, path: stalks.join('') };
});

const BANK_PATH = 'M0 1Q40-2 90 0.5T190 0T320-1';
const RIPPLES_PATH = sampleRange(
  0,
  30,
  30,
  (index) => `M${Math.round(310 * computeJitter(index))} ${5 + index * 2.6}h${8 + index}`,
).join('');

/** The far bank is at y = 0. */
export const RIVER_LAYERS = [
  {
    d: `${BANK_PATH}V${HEIGHT - FIELD_TOP_Y}H0Z`,
    fill: ['#8fa9c6', '#35709f', '#1c4c80', '#123462'],
  },
  { d: BANK_PATH, stroke: '#fbf0d9', strokeOpacity: 0.55 },
  { d: RIPPLES_PATH, stroke: '#fbf0d9', strokeOpacity: 0.3, strokeWidth: 0.7 },
];

/** The waterline is at the origin. */
export const BOAT_LAYERS = [
  { d: 'M-20 4H20M-12 7H14', stroke: '#0d2140', strokeOpacity: 0.5, strokeWidth: 1.4 },
  { d: 'M-12-31H12Q16-20 12-9H-12Q-8-20-12-31Z', fill: ['#fff8e8', '#e6cfa4'] },
  {
    d: 'M0-35V-3M-14-31H14M-14-9H14M0-35L-26-10M0-35L27-12M-19-13L-30 4',
    stroke: '#3a2416',
    strokeWidth: 0.8,
  },
  { d: 'M-27-11Q-20-4 0-4T28-13Q24 2 0 2T-27-11Z', fill: ['#6a4222', '#261b14'] },
];

export const SIRIUS_LAYERS = [
  { glow: { x: 92, y: 58, radius: 16 }, fill: '#dbe8ff' },
  { d: 'M92 49l1.3 7.7l7.7 1.3l-7.7 1.3l-1.3 7.7l-1.3-7.7l-7.7-1.3l7.7-1.3Z', fill: '#ffffff' },
];
