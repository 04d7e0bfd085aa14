import { createCirclePath } from '../../../components/svg/paths';
import { sampleRange } from '../../../utils/ranges';
import { computeJitter } from '../../parts/shapes';

/** Returns `count` dots inside the box at `x`, `y`. */
function createSparksPath({ x, y, width, height }, count) {
  return sampleRange(1, count, count - 1, (index) =>
    createCirclePath(
      { x: x + width * computeJitter(index + y), y: y + height * computeJitter(index + 400) },
      0.4 + 0.9 * computeJitter(index + 800),
    ),
  ).join('');
}

// Centred on the origin and lit from the upper right.
const STONE = [
  { d: 'M-42 22a38 10 0 1 0 76 0a38 10 0 1 0-76 0Z', fill: '#05061480' },
  {
    d: 'M-34 8C-36-6-28-20-14-25C-2-30 16-27 26-17C34-9 37 4 33 14C28 24 10 28-6 27C-20 26-32 20-34 8Z',
    fill: ['#5c4650', '#322a42', '#1b1a32'],
    stroke: '#ffb37066',
    strokeWidth: 0.8,
  },
  { d: 'M-6-19L9-17L21-6L24 8L10 14L-10 10L-23-5Z', fill: ['#74545a', '#3e3248'] },
  {
    d: 'M-14-25C-2-30 16-27 26-17C34-9 37 4 33 14L24 8L21-6L9-17L-6-19L-22-19Z',
    fill: ['#f0a25e', '#c4683e', '#70403c'],
  },
  {
    d: 'M-23-5L-33 2M-10 10L-14 25M10 14L15 24M9-17L13-25M21-6L31-8',
    stroke: '#14102480',
    strokeWidth: 0.8,
  },
  {
    d: 'M-27 9Q-20 21-2 21Q14 21 25 14',
    stroke: '#ffb37080',
    strokeWidth: 1.3,
    strokeDasharray: '0.1 4.4',
  },
];

// The burning end is at the origin.
const LOG = [
  {
    d: 'M0-3L8-5L64-7V7L8 5L0 3Z',
    fill: ['#ffb04a', '#7a3422', '#40262a', '#33222c'],
    isHorizontal: true,
  },
  { d: 'M16-2L38-3M26 2L58 3.5M44-3.5L60-4', stroke: '#140c18a0', strokeWidth: 0.7 },
  {
    d: 'M64-7a3.5 7 0 1 0 0 14a3.5 7 0 1 0 0-14ZM64-3a1.5 3 0 1 0 0 6a1.5 3 0 1 0 0-6Z',
    fill: '#8c5c44',
    stroke: '#33222c',
    strokeWidth: 0.6,
  },
];

const SMOKE_SCROLL = {
  d: `M0 0C22-18 6-42 22-64C35-82 65-86 78-69C89-54 78-34 62-35C50-36 46-49 53-55C59-59 66-54 63-48
    C72-51 70-66 58-67C40-68 36-50 32-34C28-16 16-6 0 0Z`,
  fill: ['#c9b8f0', '#d890b0', '#ff8a50'],
  opacities: [0.42, 0.3, 0.05],
  stroke: '#e6cdf033',
  strokeWidth: 0.6,
};

const FLAMES = [
  {
    d: `M148 205C122 205 110 188 114 170C116 160 112 154 109 148C119 151 124 158 125 165C124 148 136 140 135 124
      C142 129 145 135 145 141C147 124 163 116 158 94C172 106 174 124 170 140C176 136 180 130 180 122
      C189 136 184 152 181 163C186 161 190 157 191 152C196 180 182 205 148 205Z`,
    fill: ['#e0344c', '#f2552e', '#ff8a2a'],
    opacities: [0.6, 0.88, 0.95],
  },
  {
    d: `M149 204C130 204 122 192 124 177C127 181 130 182 132 182C128 168 136 158 136 147C142 152 144 158 144 164
      C147 150 160 142 160 126C168 140 164 156 165 168C170 165 173 160 174 155C180 180 174 204 149 204Z`,
    fill: ['#ff8a34', '#ffc24a'],
    opacities: [0.75, 1],
  },
  {
    d: 'M150 203C138 203 135 195 138 185C140 188 142 189 144 189C144 181 152 177 153 167C159 176 158 183 158 189L164 184C166 196 160 203 150 203Z',
    fill: ['#ffe08a', '#fff8e0'],
  },
];

export const HEARTH_LAYERS = [
  { glow: { x: 152, y: 170, radius: 175 }, fill: '#ff6a34', opacity: 0.55 },
  {
    glow: { x: 0, y: 0, radius: 62 },
    fill: '#ff8a3c',
    transform: 'translate(154 210) scale(2.3 1)',
  },
  { ...SMOKE_SCROLL, transform: 'translate(176 122) scale(1.15)' },
  { ...SMOKE_SCROLL, transform: 'translate(166 92) scale(-0.9 0.9)' },
  { ...SMOKE_SCROLL, transform: 'translate(198 146) rotate(28) scale(0.72)' },
  { layers: STONE, transform: 'translate(119 104) rotate(8) scale(0.82)' },
  { layers: LOG, transform: 'translate(136 190) rotate(197) scale(1.05 0.9)' },
  { layers: LOG, transform: 'translate(168 186) rotate(-30) scale(0.95 0.85)' },
  { d: 'M112 200a39 14 0 1 0 78 0a39 14 0 1 0-78 0Z', fill: ['#ff7a2a', '#7a2420'], opacity: 0.8 },
  { d: createSparksPath({ x: 120, y: 198, width: 62, height: 13 }, 30), fill: '#ffd27a' },
  { layers: LOG, transform: 'translate(148 203) rotate(88) scale(0.95 1.15)' },
  { layers: LOG, transform: 'translate(158 202) rotate(62) scale(1.05 1.15)' },
  ...FLAMES,
  // A dark core keeps the nebula visible inside the flames.
  ...[30, 22, 18].map((radius) => ({ glow: { x: 144, y: 162, radius }, fill: '#8a1468' })),
  { d: createSparksPath({ x: 140, y: 70, width: 66, height: 74 }, 16), fill: '#ff9d4dcc' },
  { layers: STONE, transform: 'translate(90 234)' },
  { layers: STONE, transform: 'translate(234 209) scale(-0.98 0.98) rotate(6)' },
];
