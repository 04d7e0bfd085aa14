// Drawn with the wrist at the origin and the fingers along +x.
import { sampleRange } from '../../../utils/ranges';
import { computeJitter } from '../../parts/shapes';

const OUTLINE = { stroke: '#ffc09a', strokeWidth: 0.9 };
const CREASE = { stroke: '#ffc09a', strokeWidth: 0.6, strokeOpacity: 0.55 };

const repeatAcrossCuff = (createPath) => sampleRange(-22.5, 22.5, 3, createPath).join('');

const FRINGE_PATH = sampleRange(0, 26, 26, (index) => {
  const length = 20 + 9 * computeJitter(index);
  return `M${-50 - 4.4 * index} ${32 + 0.3 * index}q${0.3 * length} ${0.6 * length} ${0.85 * length} ${length}`;
}).join('');

const HAND = [
  {
    ...OUTLINE,
    d: `M-20-27C-8-26 0-25 8-27C26-32 42-40 62-41C74-41 84-42 94-44C108-46 124-48 139-48C148-48 149-36 140-35
      C126-33 112-31 100-28Q96-26 101-26C120-29 144-31 162-30C172-30 172-16 163-15C145-13 124-11 106-9
      Q101-7.5 106-6.5C128-8 152-9 171-7C181-6 181 8 171 8.5C150 9.5 128 10 106 11Q100 12.5 105 13.5
      C124 13 144 13 161 14C171 15 171 28 161 29C138 31 114 32 92 33C82 33 72 34 69 40C71 48 79 55 87 63
      C93 69 98 75 94 80C90 85 79 82 72 77C62 70 52 66 43 57C30 46 20 30 4 26Q-8 25-20 27Z`,
    fill: ['#a8644a', '#6e3e3c', '#43283a'],
  },
  {
    d: 'M14-14Q50-30 84-35Q52-25 14-14ZM16-5Q54-15 90-17Q56-10 16-5ZM16 4Q56 1 92 2Q56 7 16 4ZM16 12Q54 18 88 21Q54 24 16 12Z',
    fill: '#ffd0a81f',
  },
  { d: 'M22 22C40 30 56 30 76 31Q64 36 66 46C54 36 38 32 22 22Z', fill: '#24142866' },
  {
    ...CREASE,
    d: `M132-45.5l8-0.5q5 4 0.5 8.5l-7.5 1q-3-4-1-9ZM154-27.5h9q6 5 0.5 10l-9 0.5q-3-5-0.5-10.5Z
      M163-5l9 0.5q6 5 0 10.5h-9q-3-5 0-11ZM153 16l9 0.5q6 5 0 10l-9 0.5q-3-5 0-11Z
      M85 66l6 6q3 8-5 7.5l-7-5q1-6 6-8.5Z`,
    fill: '#ffd9c040',
  },
  {
    ...CREASE,
    d: `M111-43q2 4 1 9M114-43q2 4 1 8M126-26q2 6 1 12M129-26q2 6 1 11M145-26q1 5 0 9M131-5q2 6 0 12
      M134-4q2 5 0 10M153-4q1 5 0 10M125 16q2 6 0 12M128 17q2 5 0 10M144 17q1 5 0 10M73 56q-2 6-8 10
      M75 59q-2 5-7 9M86-39q4 3 1 8M92-22q4 4 1 9M94-3q4 5 0 10M91 17q4 5 0 10`,
  },
];

const SLEEVE = [
  { d: FRINGE_PATH, stroke: '#c9a070', strokeWidth: 1.5, strokeOpacity: 0.75 },
  {
    ...OUTLINE,
    d: 'M-44-31C-80-37-130-36-190-42V42C-130 38-80 36-44 32Z',
    fill: ['#a88660', '#6e5646', '#403340'],
  },
  {
    d: 'M-48-18Q-90-26-140-18Q-92-20-48-18ZM-48 2Q-80-4-124 6Q-84 3-48 2ZM-48 20Q-90 18-136 28Q-90 24-48 20Z',
    fill: '#24182866',
  },
  { ...OUTLINE, d: 'M-48-33H-16Q-10 0-16 33H-48Q-43 0-48-33Z', fill: ['#f4ecdc', '#a9a2ac'] },
  { d: repeatAcrossCuff((y) => `M-39 ${y}l9.5-7.5l9.5 7.5l-9.5 7.5Z`), fill: '#1f5fa8' },
  { d: repeatAcrossCuff((y) => `M-35 ${y}l5.5-4.3l5.5 4.3l-5.5 4.3Z`), fill: '#f2c14e' },
  { d: repeatAcrossCuff((y) => `M-32 ${y}l2.5-2l2.5 2l-2.5 2Z`), fill: '#b8322e' },
  {
    d: 'M-44.5-30Q-40 0-44.5 31M-18.5-30Q-13 0-18.5 31',
    stroke: '#b8322e',
    strokeWidth: 2.4,
    strokeDasharray: '0.1 2.9',
  },
];

export const HAND_LAYERS = [
  { glow: { x: 175, y: 160, radius: 170 }, fill: '#b8609a', opacity: 0.35 },
  { transform: 'translate(124 106) rotate(45)', layers: [...HAND, ...SLEEVE] },
];
