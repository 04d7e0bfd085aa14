// Our own drawings. x is minus galactic longitude and y minus galactic latitude, in degrees.
import { createRoundedPath } from '../parts/shapes';

const EMU = `64,1.8 64,1.8 59.8,-0.5 57.5,-2.4 54.5,-1.4 50,-0.9 43,-1.4 36,-1.6 30,-2.6 26,-7.4 20,-10.6
  12,-10.2 4,-7.8 -3,-5.4 -9,-2 -9,-2 -4,-1.6 -1,0.8 6,2.2 14,3.2 22,2.8 29,1.8 36,1.2 44,1.2 51,1.2
  54.5,2.9 58,3.2 60,2.3`;
const LLAMA = `51.5,0.6 50,-2.2 47.4,-3 47,-6.6 45.6,-3 44.4,-6.2 43.4,-2.2 36,-1.8 29,-3 25,-6.8 18,-7.2
  11,-7.2 7.6,-9.2 6.6,-6 8.4,-4.4 8.2,0 6.8,8 9.2,8 11.8,0.8 17,1.2 22,0.8 23,8.4 25.2,8.4 26,1.8 31,1.6
  38,1.4 43,2.8 48,2.2`;
const BABY_LLAMA =
  '21.4,2.4 19.6,1.6 19,0.8 18.6,4.4 14,4.4 12.8,4 13,10 14.2,10 14.8,7.2 17.8,7.2 18.2,10 19.4,10 20,5.6 20.2,3.6';
const FOX = `3.6,-2 3.6,-2 1,-3.8 0.4,-6.2 -1,-3.6 -7,-3.8 -10,-3.4 -14,-4.6 -17.4,-2.4 -13,-1 -9.4,-2 -10,3.4
  -8.6,3.4 -7,-0.4 -3,-0.4 -1.6,3.4 -0.4,3.4 -0.4,-1`;
const PARTRIDGE = '62,-1 62,-1 60,-2.6 58.4,-1.2 55.4,-1.6 53,1.2 53,1.2 56,3.6 59.6,2.6 60.4,-0.4';
const TOAD = '69.6,4.6 68,3 65,3.8 63.4,6.4 64.4,7.6 69,7.6 68,6';
const SNAKE =
  '82,1 85,-1.4 90,2 96,-2.6 102,2 108,-2 115,0.6 115,0.6 108,-0.4 102,4 96,-0.4 90,4.2 85,1.6';

const MAGPIES = Array.from({ length: 7 }, (_, index) => {
  const fraction = (index + 1) / 8;
  const bow = 16 * fraction * (1 - fraction);
  const x = -67.4 + 19.7 * fraction + bow;
  const y = -19.2 + 28.1 * fraction - 0.6 * bow;
  return `M${x} ${y}q-1.4-2-3.8-1q2.2 0.4 3.2 1.9l-1.5 2l2.1-1.3q0.9-0.1 0.8-0.9q1-1.6 3-2.3q-2.4-0.5-3.8 1.6Z`;
});

/** `longitudeDeg` is the galactic longitude that centres the figure. */
export const MILKY_WAY_FIGURES = {
  emu: {
    color: '#ffd08a',
    longitudeDeg: -17,
    outlines: [createRoundedPath(EMU)],
    details:
      'M6 2L-8 3.4L-25-1.6l-4-2m4 2l-4.4 0.6M0 0.6L-12-0.6L-26-6.6l-3.4-2.6m3.4 2.6l-4.4-0.2M22-5Q12-7 3-3.6M21-2Q13-3.4 6-1M58-0.2h0.2',
    labels: [
      { id: 'coalsack', x: 56, y: 9 },
      { id: 'southernCross', x: 55, y: -11 },
    ],
  },
  llama: {
    color: '#8ff0cf',
    longitudeDeg: -38,
    outlines: [LLAMA, BABY_LLAMA, FOX, PARTRIDGE, TOAD, SNAKE].map(createRoundedPath),
    details: 'M56.4 3.2v2M58 3v2.2M82.6 0.6l-2 0.4',
    labels: [
      { id: 'fox', x: -7, y: 10 },
      { id: 'llama', x: 19, y: -13 },
      { id: 'partridge', x: 58, y: -10 },
      { id: 'toad', x: 66.5, y: 12 },
      { id: 'snake', x: 85, y: 9 },
    ],
  },
  river: {
    color: '#dfe8ff',
    longitudeDeg: 58,
    outlines: MAGPIES,
    details: 'M-70.4-19.2a3 3 0 1 0 6 0a3 3 0 1 0-6 0M-50.7 8.9a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
    labels: [
      { id: 'weaver', x: -67.4, y: -26 },
      { id: 'cowherd', x: -47.7, y: 16 },
    ],
  },
};
