// Our own drawings. x is minus galactic longitude and y minus galactic latitude, in degrees.
import { createCirclePath, formatPoint } from '../../components/svg/paths';
import { sampleRange } from '../../utils/ranges';
import { computeJitter } from '../parts/shapes';

const EMU = `M65 1.6L60.4-0.4C59.4-2.8 55.6-3 53.6-1.4C47-0.6 38-1 32-2.8C28-4.4 26-9.4 19-10.6
  C10-12-2-8-9-1.6l3.6-0.8l-2.4 2.6l3.8-1l-1.8 2.4l3.6-1l-1 2.2l3.4-1l-0.4 2L6 2.6C14 5 24 4.4 31 2.8
  C38 1.4 47 1.4 53 1.8C55 3.6 58.4 3.4 60.4 2.2Z`;
const EMU_LEGS = `M9 2.6Q2 6.6-9 5.6L-24 1.6l-5 1.4l3.6-2l-4.6-1.2h6L-9 4.2Q-2 3.6 1 1.4Z
  M-5-0.6L-13 0.4L-26-5.6l-5 0.4l3.8-1.4l-4-2l5.8 1.4L-12.8-1L-7-2.6Z`;
const EMU_FEATHERS = sampleRange(0, 23, 23, (index) => {
  const x = 4 + index;
  const y = 2.4 - (11.5 - 0.045 * (x - 16) ** 2) * computeJitter(index);
  return `M${formatPoint({ x, y })}q-3-0.6-6 1`;
}).join('');

const LLAMA = `M53 0.6C53.2-0.8 51.6-1.8 50-2.6C49-3.3 47.8-3.6 46.8-3.5C46.8-5.2 46-6.8 44.8-7.8
  C44.5-6.2 44.8-4.6 45.2-3.4C44.4-4.8 43.2-6 41.8-6.4C42-4.8 42.6-3.4 43.2-2.4C39-1.6 34-2.2 30-4.6
  C27.6-7.4 24-8.4 20-7.8C16-7.4 13-8.8 9.6-7.8C8.4-10 5.4-10 4.4-7.2C5.6-7.8 6.6-7.2 7-6
  C5.6-3.4 6-0.4 7 2L5.4 6L5.6 12.4H7.8L7.2 11L7.6 6.6C9.6 5 11.4 3.4 12.4 1.6C16 3 20 3.4 23.6 3
  L24.6 7.4V12.4H26.9L26.2 11L26.7 7.2L28 3C33 2.8 39 2.6 43.6 2.8C46 3.2 49 2.4 51.4 2Q52.8 1.8 53 0.6Z`;
// Alpha and Beta Centauri.
const LLAMA_EYES =
  createCirclePath({ x: 44.3, y: 0.7 }, 0.8) + createCirclePath({ x: 48.2, y: -1.2 }, 0.7);
const BABY_LLAMA = `M11 3.6L13 3.8L14.2 3L14 4.6Q14.6 7 16.4 7H20.4L22.2 6.2L21.6 8L22 12.4H21L20.2 9.8H16.4
  L15.8 12.4H14.8L14.6 9.4Q12.8 8 12.6 5.4L11 4.8Z`;
const FOX = `M4-2.6L1.4-4L0.6-6.6L-0.6-4.4C-3-3-6-4.6-9-3.4C-12-5.6-16-5-18.4-2C-15-0.4-12-0.8-9.4-2.2
  L-10.6 1L-10.2 4H-9L-9.4 1.2L-7-0.4H-3L-1.8 4H-0.6L-1.4 0Q0-0.8 0.6-2Z`;
const PARTRIDGE = `M63-1.4L61-2C60.4-3.6 58.4-3.2 58.4-1.4C56.2-2.4 54.8 0 53.8 2.6C56 4.4 60.6 4.4 60.6-0.8Z
  M56.2 3.6v2h1M58 3.4v2.2h1`;
const TOAD = `M70.6 4.4Q70 3.4 69 3.4Q68.2 2 67.4 3.4C64.6 3.6 63 5.8 63.4 7.6H66.6L65.6 6.8L67.6 6.4
  L68 7.6H69.6L68.8 6Z`;
const SNAKE = `M79 1C80-1.4 84-1.4 86 0.4C90 4 92-2 96-2S99 2 102 2S106-3.6 115 0.6C107-1.6 107 3.8 102 3.8
  S98.6 0 96 0C93 0 91 6 85 2.2Q81 3 79 1Z`;

// Flying toward −x, seen from the side.
const MAGPIE_WING = `M-1.1-0.3C-1.8-2-0.8-3.8 1.4-5L1.2-4.2L2-4.3L1.6-3.5L2.3-3.3L1.7-2.7Q2-1.2 0.9-0.1Z`;
const MAGPIE_BODY = `M-3.9-0.5L-3-0.9C-2.6-1.7-1.6-1.6-1.2-0.8C0-0.9 1-0.5 1.8-0.1L6-0.1Q6.7 0.4 5.9 0.9
  L1.8 0.6C0.4 1.6-2 1.6-2.9-0.2Z`;
const MAGPIE_PATCHES = `M-1.3 0.2Q0.2-0.1 1.4 0.6C0.6 1.2-0.6 1.3-1.4 1Z
  M-0.3-2.6Q0-3.6 1-4.3L1.4-3.4V-2.6Q0.6-2.2-0.3-2.6Z`;
const MAGPIE = [
  { d: MAGPIE_WING, fill: '#14306e', stroke: '#dfe8ff', strokeWidth: 0.2 },
  { d: MAGPIE_BODY, fill: '#0a1230', stroke: '#dfe8ff', strokeWidth: 0.2 },
  { d: MAGPIE_PATCHES, fill: '#ffffff' },
];

// An arch from Vega to Altair.
const MAGPIE_BRIDGE = [
  { x: -59.5, y: -17.5, rotationDeg: 6 },
  { x: -50, y: -13.5, rotationDeg: 20 },
  { x: -43.5, y: -6.5, rotationDeg: 32 },
  { x: -42, y: 2.5, rotationDeg: 40 },
  { x: -58.5, y: -8.5, rotationDeg: 12 },
  { x: -52.5, y: -0.5, rotationDeg: 24 },
].map(({ rotationDeg, ...point }) => ({
  layers: MAGPIE,
  transform: `translate(${formatPoint(point)}) rotate(${rotationDeg})`,
}));

/** These figures are dust clouds, so they are filled darker than the sky. */
function createDarkFigure(paths, stroke) {
  return [
    { d: paths.join(''), stroke, strokeWidth: 1.6, strokeOpacity: 0.14 },
    ...paths.map((d) => ({ d, fill: '#04050dad', stroke, strokeWidth: 0.28 })),
  ];
}

/** `longitudeDeg` is the galactic longitude that centres the figure. */
export const MILKY_WAY_FIGURES = {
  emu: {
    longitudeDeg: -17,
    layers: [
      ...createDarkFigure([EMU_LEGS, EMU], '#ffd08a'),
      { d: EMU_FEATHERS, stroke: '#ffd08a80', strokeWidth: 0.18 },
      { d: createCirclePath({ x: 58.2, y: -0.4 }, 0.45), fill: '#ffd08a' },
    ],
    labels: [
      { id: 'coalsack', x: 56, y: 9 },
      { id: 'southernCross', x: 55, y: -11 },
    ],
  },
  llama: {
    longitudeDeg: -38,
    layers: [
      ...createDarkFigure([LLAMA, BABY_LLAMA, FOX, PARTRIDGE, TOAD, SNAKE], '#8ff0cf'),
      { d: LLAMA_EYES, fill: '#ffffff' },
    ],
    labels: [
      { id: 'fox', x: -7, y: 10 },
      { id: 'llama', x: 19, y: 18 },
      { id: 'partridge', x: 59, y: -10 },
      { id: 'toad', x: 66.5, y: 12 },
      { id: 'snake', x: 85, y: 9 },
    ],
  },
  river: {
    longitudeDeg: 58,
    layers: [
      ...MAGPIE_BRIDGE,
      {
        d: createCirclePath({ x: -67.4, y: -19.2 }, 3) + createCirclePath({ x: -47.7, y: 8.9 }, 3),
        stroke: '#dfe8ff',
        strokeWidth: 0.28,
      },
    ],
    labels: [
      { id: 'weaver', x: -67.4, y: -26 },
      { id: 'cowherd', x: -47.7, y: 16 },
    ],
  },
};
