// Illustration layers of a block diagram. Its top runs from HORIZON_Y to FRONT_Y, above a cut face.
import { interpolateLinear } from '../../astronomy';
import { createPolygonPath } from '../../components/svg/paths';
import { sampleRange } from '../../utils/ranges';
import { computeJitter } from '../parts/shapes';

export const HEIGHT = 192;
const HORIZON_Y = 96;
const FRONT_Y = 158;

const COAST_X = 196;
const UNITS_PER_METRE = 0.17;
// The seabed drops by one unit in this many.
const SEABED_RUN = 4;
const SEABED_END = { x: 320, y: FRONT_Y + (320 - COAST_X) / SEABED_RUN };

/** Returns the shoreline at `seaLevelM`, from the horizon to the cut face. */
export function listShorePoints(seaLevelM) {
  const drop = -seaLevelM * UNITS_PER_METRE;
  return sampleRange(0, 1, 28, (nearness) => {
    const bayOffset = (2 + 6 * nearness) * Math.sin(5 * Math.PI * nearness ** 0.7);
    return {
      x: COAST_X + 22 * (1 - nearness) + bayOffset + SEABED_RUN * drop * (0.6 + 0.4 * nearness),
      y: interpolateLinear(HORIZON_Y, FRONT_Y + drop, nearness),
    };
  });
}

export function createSeaPaths(shorePoints) {
  const frontPoint = shorePoints.at(-1);
  const cornerPoint = { x: 320, y: frontPoint.y };
  return {
    surfacePath: createPolygonPath([...shorePoints, cornerPoint, { x: 320, y: HORIZON_Y }]),
    sectionPath: createPolygonPath([frontPoint, cornerPoint, SEABED_END]),
  };
}

export const LAND_PATH = createPolygonPath([
  ...listShorePoints(5).map(({ x, y }, index, points) => ({
    x,
    y: index === points.length - 1 ? FRONT_Y : y,
  })),
  { x: 0, y: FRONT_Y },
  { x: 0, y: HORIZON_Y },
]);

export const TERRAIN_LAYERS = [
  { d: `M0 0H320V${HORIZON_Y + 1}H0Z`, fill: ['#0f1f4c', '#27508e', '#7f92b8', '#f6c99a'] },
  {
    d: 'M0 97V72l20-12l14 8l28-28l20 20l12-6l20 16l26-24l18 18l10-4l24 22l30 15Z',
    fill: ['#6f84b4', '#8c94b8'],
  },
  {
    d: 'M62 40l-4 18l6 12l-8 27H14l20-29ZM140 46l-3 16l6 12l-7 23H96l18-27Z',
    fill: ['#44598c', '#7482ac'],
  },
  { d: 'M62 40L49 53l8-2l2 7l5-7l5 4l3-5ZM140 46l-12 11l7-1l3 6l4-6l8 1Z', fill: '#f4f6ffd9' },
  { d: 'M0 97V86l30-9l26 9l30-8l36 11l28-7l30 9l34 6Z', fill: ['#3b5686', '#4c6c84'] },
  { d: `M0 ${HORIZON_Y}H320V${HEIGHT}H0Z`, fill: ['#dcc294', '#b8966a', '#8c6e4e'] },
  {
    d: 'M214 112q14-3 26 1t34 0M204 140q16 6 34 3t48 9M236 143q10 9 8 16M226 126h14M250 132h12M232 104h12M252 164h16',
    stroke: '#7a5c3e59',
    strokeWidth: 0.9,
  },
  { d: LAND_PATH, fill: ['#8fae74', '#5a8c50', '#3f7444'] },
  { d: `M0 ${FRONT_Y}H${COAST_X}L320 ${SEABED_END.y}V${HEIGHT}H0Z`, fill: ['#54402f', '#2e2428'] },
  { d: 'M0 169Q60 164 120 169T226 171L310 192H0Z', fill: ['#3c3234', '#221e2a'] },
  { d: 'M0 180Q70 175 130 181T250 184L280 192H0Z', fill: ['#262432', '#14152a'] },
  { d: `M0 ${FRONT_Y}H${COAST_X}L320 ${SEABED_END.y}`, stroke: '#f0dcb066', strokeWidth: 0.7 },
];

/** Returns the foot and the top of the ice cliff at column `index`, counted from the horizon. */
function computeCliffEdge(index) {
  const nearness = index / 16;
  const x = 34 * (1 - nearness ** 1.6) + 3 * computeJitter(index);
  const y = interpolateLinear(HORIZON_Y + 2, FRONT_Y, nearness);
  const height = 10 + 18 * nearness + 3 * computeJitter(index + 30);
  return { foot: { x, y }, top: { x: x - 5 - 3 * nearness, y: y - height } };
}

const CLIFF_EDGES = sampleRange(0, 16, 16, computeCliffEdge);
const CLIFF_TOPS = CLIFF_EDGES.map(({ top }) => top);
const [FAR_TOP, NEAR_TOP] = [CLIFF_TOPS[0], CLIFF_TOPS.at(-1)];
const CLIFF_FACETS = CLIFF_EDGES.slice(1).map(({ foot, top }, index) =>
  createPolygonPath([foot, top, CLIFF_EDGES[index].top, CLIFF_EDGES[index].foot]),
);
const SECTION_TOP = `L${NEAR_TOP.x} ${NEAR_TOP.y}C-40 102-100 88-180 86`;

/** The near foot of the ice cliff is at x = 0. */
export const ICE_SHEET_LAYERS = [
  {
    d: `M20 ${HORIZON_Y}H62Q66 130 44 ${FRONT_Y}H-10Z`,
    fill: ['#ffffff', '#eef6ff', '#eef6ff'],
    opacities: [0.9, 0.55, 0],
    isHorizontal: true,
  },
  ...['#a9dcf5', '#6fb4e0', '#d4f0ff'].map((fill, shadeIndex) => ({
    d: CLIFF_FACETS.filter((_, index) => index % 3 === shadeIndex).join(''),
    fill,
    stroke: fill,
    strokeWidth: 0.4,
  })),
  {
    d: `M-180 44C-90 44-10 62 ${FAR_TOP.x} ${FAR_TOP.y}${CLIFF_TOPS.map(({ x, y }) => `L${x} ${y}`).join('')}${SECTION_TOP}Z`,
    fill: ['#c4d6f2', '#eef5ff', '#fffaf0'],
    isHorizontal: true,
  },
  {
    d: `M22 95Q0 82-30 76Q0 85 22 95ZM17 104Q-8 88-48 81Q-10 92 17 104ZM9 114Q-16 96-56 88Q-18 100 9 114Z
      M0 122Q-14 110-34 102Q-16 113 0 122ZM-40 68Q-90 56-150 56Q-92 59-40 68ZM-66 79Q-110 69-170 70Q-112 72-66 79Z`,
    fill: '#8fb8e0b3',
  },
  {
    d: `M-180 ${FRONT_Y}H${CLIFF_EDGES.at(-1).foot.x}${SECTION_TOP}Z`,
    fill: ['#c4e8fb', '#6fb4e0', '#2c6cb0'],
  },
  {
    d: 'M-180 100C-100 102-46 114-7 136M-180 114C-100 115-46 124-5 142M-180 128C-100 128-46 135-3 148M-180 143C-100 143-46 146-2 153',
    stroke: '#f4f9ff66',
    strokeWidth: 0.7,
  },
  { d: 'M-22 119l2 19l2-16ZM-44 108l1 15l3-13ZM-72 98l1 12l2-11Z', fill: '#2c6cb0b3' },
];

// 40 units long and 31 high, facing +x, with the origin under its tail.
const MAMMOTH = [
  { d: 'M-6 0a22 2.5 0 1 0 44 0a22 2.5 0 1 0-44 0Z', fill: '#1a1a2a4d' },
  { d: 'M10-10h6L15 0H11ZM18-10h6L22 0H17.5Z', fill: '#2a180e' },
  {
    d: `M2-12C1-19 6-23 13-25C17-27 20-29 23-27Q25-26.5 25.5-28C27-32 33-31 34-26C36-22 36-18 36.5-13
      C37-8 36-5 39-4.5C38-2 34.5-2.5 34-6C33.5-9 33-12 31.5-15L29-13L28-9L28.5 0H23.5L22.5-8
      l-1.5 3l-1-3l-1.6 3l-1.2-3l-1.6 3l-1.2-3l-1.6 2.6L11-8L8.5 0H3.5L3.5-8L2-10L0-7Z`,
    fill: ['#9a6034', '#5e361c', '#3a2212'],
  },
  {
    d: 'M27-25q-4 2-1 7M8-19l-1 6M12-21l-1 8M16-22l-1 9M20-22v8M31.5-23h0.1',
    stroke: '#2a180e',
    strokeWidth: 0.7,
  },
  { d: 'M32-17C35-8 46-8 45-20C44-12 37-12 34-18Z', fill: '#fff6e0' },
];

export const MAMMOTH_LAYERS = [
  { layers: MAMMOTH, transform: 'translate(42 122) scale(0.42)' },
  { layers: MAMMOTH, transform: 'translate(36 150) scale(0.85)' },
  { layers: MAMMOTH, transform: 'translate(17 154) scale(0.45)' },
];

/** Conifers from far to near. `distance` is along x from the ice cliff when its foot is at x = 0. */
export const TREES = sampleRange(0, 69, 69, (index) => {
  const nearness = (index / 69) ** 1.3;
  const distance = 30 + 148 * computeJitter(index + 7);
  const x = Math.round(distance + 26 * (1 - nearness));
  const y = Math.round(interpolateLinear(HORIZON_Y + 4, FRONT_Y - 3, nearness));
  const size = 1.2 + 2.4 * nearness + 0.7 * computeJitter(index + 90);
  const createHalfPath = (side) =>
    createPolygonPath(
      [
        [0, 0],
        [1.5, 0.3],
        [0.6, 1.9],
        [1.1, 1.8],
        [0.35, 3.4],
        [0.7, 3.3],
        [0, 5.2],
      ].map(([width, height]) => ({ x: x + side * size * width, y: y - size * height })),
    );
  return { distance, shadedPath: createHalfPath(-1), sunlitPath: createHalfPath(1) };
});
