import { CANOE_LAYERS } from './art/canoe';
import { HAND_LAYERS } from './art/hand';
import { HEARTH_LAYERS } from './art/hearth';
import { HUNTER_LAYERS } from './art/hunter';

/**
 * Our own drawings. `view` holds the sky point at the canvas's centre (x in degrees west of right
 * ascension 83.5°, y in degrees south), the canvas units per degree and the rotation. `layers` and
 * `labels` are in the canvas units of that view.
 */
export const ORION_FIGURES = {
  hunter: {
    view: { x: 0.8, y: -4.6, zoom: 8.2, rotationDeg: 0 },
    layers: HUNTER_LAYERS,
    labels: [
      { id: 'betelgeuse', x: 44, y: 134, leaderPath: 'M74 133L103 125' },
      { id: 'rigel', x: 252, y: 240, leaderPath: 'M236 241L201 249' },
    ],
  },
  hand: {
    view: { x: 1.4, y: 3.4, zoom: 18, rotationDeg: 0 },
    layers: HAND_LAYERS,
    labels: [
      { id: 'belt', x: 208, y: 62, leaderPath: 'M176 66L150 85' },
      { id: 'rigel', x: 190, y: 262, leaderPath: 'M203 254L217 238' },
    ],
  },
  hearth: {
    view: { x: 0.6, y: 4.6, zoom: 17, rotationDeg: 0 },
    layers: HEARTH_LAYERS,
    labels: [
      { id: 'alnitak', x: 56, y: 92, leaderPath: 'M76 93L114 100' },
      { id: 'nebula', x: 46, y: 142, leaderPath: 'M82 144L137 158' },
      { id: 'saiph', x: 28, y: 222, leaderPath: 'M45 224L84 231' },
      { id: 'rigel', x: 294, y: 196, leaderPath: 'M279 198L240 206' },
    ],
  },
  canoe: {
    view: { x: 0, y: 0.8, zoom: 13, rotationDeg: 180 },
    layers: CANOE_LAYERS,
    labels: [
      { id: 'rigel', x: 56, y: 50, leaderPath: 'M72 50H89' },
      { id: 'betelgeuse', x: 280, y: 253, leaderPath: 'M249 253H237' },
    ],
  },
};
