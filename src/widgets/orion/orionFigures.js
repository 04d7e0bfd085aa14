// Our own drawings. Units are degrees: x runs west from right ascension 83.5°, y south from the
// equator. `view` is the point at the canvas's centre, the canvas units per degree and the rotation.
import { createCirclePath } from '../../components/svg/paths';
import { createRoundedPath } from '../parts/shapes';

const HUNTER_BODY = `-1.1,-8.6 -1.4,-8 -3.6,-8 -5,-8.7 -6.3,-10.3 -7.9,-13.8 -7.9,-15.3 -9.9,-15
  -9.6,-13.4 -8.4,-9.3 -6.6,-6.6 -4.5,-5 -3.6,-1.8 -2.3,0.8 -2.5,2.2 -4.5,6 -4.5,6 -3.6,6.3 -4.3,9.3
  -7,9.7 -8.5,9.4 -8.9,12.2 -7.4,11 -2.6,11.1 -2,9.4 -1,6.4 -1,6.4 0.9,5.4 2.5,3.7 3.9,3.8 3.6,5.8
  4.4,8 4,9.1 7.6,9.2 5.5,7.8 5.8,4.6 6,2.1 3.8,1 1.3,-0.2 1.6,-2 2.3,-4.4 6,-3.6 10.2,-5.7 10.2,-7
  6.2,-5.4 3.8,-6.8 2.4,-7.8 0.6,-7.9 0.4,-8.6`;
const HUNTER_HEAD =
  '-1.9,-10 -1.7,-11.7 0.2,-12 1.1,-11 1.1,-10.3 1.6,-9.7 1.1,-9.5 1.1,-8.2 -0.4,-8.4 -1.4,-8.9';
const HUNTER_CLUB = '-9.9,-13.4 -8.7,-17 -7.4,-20.6 -5.6,-21.4 -4.8,-19.8 -7.4,-16.6 -9.3,-13.1';
const HUNTER_SHIELD = '9,-11.6 9,-11.6 11.6,-9 12,-5.4 10.4,-2 8.4,-0.8 8.4,-0.8 10,-4.4 10.2,-8';
const HAND = `-3.6,0 -3.6,0 -1.8,1.8 -1.8,3.4 -1.1,4.8 -0.9,6.5 0.2,6.4 0.1,4.9 0.5,4.2 1.6,5.7 4.6,8.8
  5.4,8.2 2.6,5.2 2.7,5.1 5.9,8.3 6.6,7.5 3.3,4.5 3.4,4.4 6.5,7.1 7.1,6.3 3.8,3.8 3.9,3.7 6.5,5.6
  7,4.8 4,2.7 2.2,1.2 0.6,0.4 -1.1,-2 -1.1,-2`;
const FISH =
  '-0.5,4.2 0.3,5 0.2,6.2 -0.2,6.9 0.5,7.9 0.5,7.9 -0.3,7.4 -1,7.9 -1,7.9 -0.5,6.9 -1,6 -1.1,5';
const HEARTH_STONES = [
  '-3.3,1.6 -2.2,0.4 -0.5,0.8 0,2.4 -1.2,3.3 -3,3',
  '-5.2,9.4 -4,8 -2.2,8.5 -1.6,10.2 -3,11.2 -4.9,10.9',
  '3.1,8 4.2,6.6 6.2,6.9 6.7,8.7 5.4,9.8 3.5,9.5',
];
const FLAME =
  '0,8.4 -2.2,7.4 -2,5.4 -1.5,4.4 -1.5,4.4 -1,5.4 -0.3,4.2 0.7,2.6 0.7,2.6 0.8,4.6 1.3,5.4 1.9,4.6 1.9,4.6 2.3,7.2';
const BELT_POINTS = [
  { x: -1.69, y: 1.94 },
  { x: -0.55, y: 1.2 },
  { x: 0.5, y: 0.3 },
];

export const ORION_FIGURES = {
  hunter: {
    color: '#f2c46b',
    view: { x: 0.8, y: -4.6, zoom: 8.2, rotationDeg: 0 },
    outlines: [HUNTER_CLUB, HUNTER_BODY, HUNTER_HEAD, HUNTER_SHIELD].map(createRoundedPath),
    details:
      'M-2.4 1.7L1.2-0.8M-2.5 2.9L1.9 0.1M-0.9 2.4L-0.8 6L-0.3 7.2L0.1 6L-0.1 2.1M-1.6 3.2L0.7 3M-4.2-7.9Q-2-3 1.5-1.6M-2.2 3.4L-3 6M1.2 1.8L2 3.9',
  },
  hand: {
    color: '#f59a7b',
    view: { x: 1.4, y: 3.4, zoom: 18, rotationDeg: 0 },
    outlines: [createRoundedPath(HAND)],
    details: 'M-2.2 1.4L0.2-0.2M-2.8 0.8L-0.3-0.9M-0.6 2.2Q0.7 2.7 0.7 4M1.5 4.6Q2 3.2 3.1 2.7',
  },
  hearth: {
    color: '#ff9d4d',
    view: { x: 0.6, y: 4.6, zoom: 17, rotationDeg: 0 },
    outlines: [...HEARTH_STONES, FLAME].map(createRoundedPath),
    details:
      'M-1.5 9.2L2.6 8.1M-1.2 8.2L2.4 9.3M1.2 2Q2.6 0.6 1.8-0.6T2.6-3M2.4 3.4Q3.8 2 3.2 0.8T4-1.4',
  },
  canoe: {
    color: '#6fdcc8',
    view: { x: 0, y: 0.8, zoom: 13, rotationDeg: 180 },
    outlines: [
      'M-5.7-8Q-4.4 3.6 5.3 8.8Q3.4-1.8-5.7-8Z',
      createRoundedPath(FISH),
      ...BELT_POINTS.map((point) => createCirclePath(point, 0.6)),
    ],
    details:
      'M-4.9-6.6Q-3.4 2.8 4.5 7.5Q2.6-1.2-4.9-6.6M-3.6-2.4L-1.6-3.7M-2.7-0.5L0-2.1M0.2 3.7L2.4 2M1.9 5.4L3.5 4.3M-1.9 2.5Q-2.4 4-0.5 4.4',
  },
};
