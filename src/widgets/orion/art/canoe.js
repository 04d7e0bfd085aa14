// The canoe is drawn from above, with its centre at the origin and its length along x.
import { computePolarPoint } from '../../../components/svg/geometry';
import { createCirclePath, createPolygonPath } from '../../../components/svg/paths';
import { sampleRange } from '../../../utils/ranges';
import { computeJitter } from '../../parts/shapes';

const ORIGIN = { x: 0, y: 0 };
const OUTLINE = { stroke: '#f5cf9a', strokeWidth: 0.8 };
const HULL_PATH =
  'M-130 1C-92-22-50-41-4-41C46-41 94-22 130 0C92 13 46 23-4 23C-50 23-94 14-130 1Z';

/** Returns one tapered, spiralling streak of the waterspout. */
function createStreakPath(index) {
  const computeEdge = (side) =>
    sampleRange(0, 1, 12, (fraction) => {
      const halfWidth = (0.5 + 1.5 * computeJitter(index + 70)) * Math.sin(Math.PI * fraction);
      const radius = 48 + 2.6 * index + 20 * fraction + side * halfWidth;
      return computePolarPoint(ORIGIN, radius, 137.5 * index + 75 * fraction);
    });
  return createPolygonPath([...computeEdge(1), ...computeEdge(-1).reverse()]);
}

const BROTHER = [
  { d: 'M2-4L17-5.5L27-3M2 4L17 5.5L27 3', stroke: '#8a5238', strokeWidth: 4.6 },
  { d: 'M0-7.5L9-8.5L16-3M0 7.5L9 8.5L16 3', stroke: '#c07c50', strokeWidth: 2.6 },
  { ...OUTLINE, d: 'M0-8.6C-8-8-8 8 0 8.6C5 8 5-8 0-8.6Z', fill: '#a86640', strokeWidth: 0.5 },
  { d: createCirclePath({ x: 0.5, y: 0 }, 4.6), fill: '#1b1220' },
];

const PADDLE = [
  { d: 'M50-12a13 12 0 1 1-6 22M54-18a19 18 0 0 1 4 35', stroke: '#9af0e080', strokeWidth: 0.7 },
  { ...OUTLINE, d: 'M0-1H28C36-6 48-5 56 0C48 5 36 6 28 1H0Z', fill: '#a8703e', strokeWidth: 0.6 },
];

const CANOE = [
  { d: sampleRange(0, 20, 20, createStreakPath).join(''), fill: '#7fe8d84d' },
  { d: sampleRange(21, 44, 23, createStreakPath).join(''), fill: '#5cc4e024' },
  { d: HULL_PATH, fill: '#03081899', transform: 'translate(5 6)' },
  { ...OUTLINE, d: HULL_PATH, fill: ['#d08c4c', '#8a4c30'] },
  {
    d: 'M-110-1C-80-19-46-36.5-4-36.5C42-36.5 82-19 110-2C80 8 42 18.5-4 18.5C-46 18.5-82 10-110-1Z',
    fill: ['#1e1420', '#4a2c28', '#5e3a2c'],
  },
  {
    d: 'M-98-3Q-4-50 98-4M-98-2Q-4-30 98-3M-98-1Q-4-10 98-2M-98 0Q-4 16 98-1',
    stroke: '#d08c4c40',
    strokeWidth: 0.6,
  },
  { d: 'M-72-22V11M-36-34V17M44-31V15M76-20V9', stroke: '#b87a46', strokeWidth: 3.4 },
  {
    d: 'M-124-0.5Q-104-10-84-19M-124 1Q-104 6-84 10M124-1Q104-10 86-18M124 0Q104 5 86 9',
    stroke: '#fff0d0',
    strokeWidth: 3,
    strokeLinecap: 'butt',
    strokeDasharray: '0.7 3',
  },
  { layers: PADDLE, transform: 'translate(9 -25) rotate(-62)' },
  { layers: PADDLE, transform: 'translate(11 8) rotate(66)' },
  ...['-6.4 -27', '-6.4 -9', '-4 9'].map((offset) => ({
    layers: BROTHER,
    transform: `translate(${offset})`,
  })),
];

// The mouth is at the origin and the tail along +x.
const KINGFISH = [
  {
    d: 'M45-1.5C51-5 55-11 61-13C57-7 55-3 55 0C55 3 57 7 61 13C55 11 51 5 45 1.5ZM19-8L29-16L30-9L42-3ZM24 7L32 14L33 8L42 3Z',
    fill: '#f0c860',
  },
  {
    d: 'M0 0C5-9 20-11 32-7C38-5 43-2 48-1.4V1.4C43 2 38 5 32 7C20 11 6 8 0 0Z',
    fill: ['#17506e', '#3a94a8', '#c4ecec'],
    stroke: '#b8f5ea',
    strokeWidth: 0.7,
  },
  { d: 'M11-6Q15 0 11 6M15 2L23 5L16 5M15-2Q30-4 46 0', stroke: '#e8fff8a0', strokeWidth: 0.6 },
  {
    d: createCirclePath({ x: 6, y: -2 }, 1.3),
    fill: '#081020',
    stroke: '#e8fff8',
    strokeWidth: 0.5,
  },
];

export const CANOE_LAYERS = [
  { glow: { x: 163, y: 146, radius: 210 }, fill: '#1596b0', opacity: 0.75 },
  { layers: CANOE, transform: 'translate(163 151) rotate(57)' },
  { d: 'M190 142C222 128 200 104 165 91', stroke: '#fff0d0', strokeWidth: 0.7 },
  { layers: KINGFISH, transform: 'translate(164 92) rotate(-80)' },
];
