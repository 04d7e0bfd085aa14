// Illustration layers for the view from the ground.
import { DEG_TO_RAD } from '../../astronomy';
import { computePolarPoint } from '../../components/svg/geometry';
import { createCirclePath, createPolygonPath } from '../../components/svg/paths';
import { sampleRange } from '../../utils/ranges';
import { computeJitter, createRectanglePath } from '../parts/shapes';
import { OBSERVERS_PATH } from '../parts/silhouettes';

export const VIEW_SIZE = { width: 160, height: 148 };
export const SUN = { x: 80, y: 66, radius: 22 };
/** The sky around a partial eclipse, against which the Moon itself is invisible. */
export const PARTIAL_SKY_COLOR = '#244a88';

const ORIGIN = { x: 0, y: 0 };
const SKY_PATH = createRectanglePath(0, 0, VIEW_SIZE.width, 132);
const SUN_DISC = { d: createCirclePath(SUN, SUN.radius), fill: '#fff4cf' };

/** Returns fine coronal rays, which are longest near the solar equator. */
function createRaysPath(seed) {
  return sampleRange(0, 39, 39, (index) => {
    const angleDeg = 9 * (index + computeJitter(seed + index));
    const length =
      (9 + 22 * Math.cos(angleDeg * DEG_TO_RAD) ** 2) * (0.5 + computeJitter(seed - index));
    return createPolygonPath([
      computePolarPoint(ORIGIN, SUN.radius, angleDeg - 5),
      computePolarPoint(
        ORIGIN,
        SUN.radius + length,
        angleDeg - 7 * Math.sin(2 * angleDeg * DEG_TO_RAD),
      ),
      computePolarPoint(ORIGIN, SUN.radius, angleDeg + 5),
    ]);
  }).join('');
}

const CORONA = {
  transform: `translate(${SUN.x} ${SUN.y}) rotate(-20)`,
  layers: [
    { glow: { ...ORIGIN, radius: 66 }, fill: '#9db8ff' },
    ...[-24, 4, 30, 158, 186, 212].map((angleDeg) => ({
      glow: { ...ORIGIN, radius: 15 },
      fill: '#e6eeff',
      opacity: 0.75,
      transform: `rotate(${angleDeg}) translate(22 0) scale(${2.6 + computeJitter(angleDeg)} 1)`,
    })),
    ...[100, 200, 300].map((seed) => ({ d: createRaysPath(seed), fill: '#e6eeff14' })),
    ...[12, 8, 5, 3].map((strokeWidth) => ({
      d: createCirclePath(ORIGIN, SUN.radius + 2),
      stroke: '#ffffff',
      strokeWidth,
      strokeOpacity: 1.1 / strokeWidth,
    })),
    { d: createCirclePath(ORIGIN, SUN.radius + 1.6), stroke: '#ffffff', strokeWidth: 1.6 },
    {
      d: createCirclePath({ x: 17, y: 17 }, 1.4) + createCirclePath({ x: -23, y: -7 }, 1.1),
      fill: '#ff6f91',
    },
  ],
};

const createSunLayers = (glowRadius) => [
  { glow: { ...SUN, radius: glowRadius }, fill: '#ffd98a' },
  { glow: { ...SUN, radius: 0.7 * glowRadius }, fill: '#fff0c0' },
  SUN_DISC,
];

function createSceneLayers(skyColors, ridgeColor, sunLayers) {
  return [
    { d: SKY_PATH, fill: skyColors },
    ...sunLayers,
    {
      d: 'M0 124l14-6l10 3l16-8l15 9l14-2l18 7l20-5l12 2l19-10l12 6l10-2V148H0Z',
      fill: [ridgeColor, '#0a0e20'],
    },
    { d: 'M0 134Q30 130 62 137T118 136T160 137V148H0Z', fill: '#05070f' },
  ];
}

// Only totality is safe to watch without a filter, so no other scene has observers.
const TOTALITY_LAYERS = [
  ...createSceneLayers(
    ['#050818', '#080e28', '#0d1638', '#1a2450', '#4a3c6c', '#ffa45c'],
    '#33264a',
    [CORONA],
  ),
  { d: OBSERVERS_PATH, fill: '#05070f', transform: 'translate(128 137) scale(-1.15 1.15)' },
];

/** The sky, Sun and land, by the `kind` of computeLunarShadow. A hybrid eclipse uses `total`. */
export const SCENE_LAYERS = {
  none: createSceneLayers(['#12306c', '#2c5ca4', '#86b0d8'], '#40608c', createSunLayers(72)),
  partial: createSceneLayers(
    ['#0f2658', PARTIAL_SKY_COLOR, PARTIAL_SKY_COLOR, '#7096c0'],
    '#364e78',
    [SUN_DISC],
  ),
  annular: createSceneLayers(['#0a163c', '#1a2f64', '#7a7c9c'], '#2c365c', createSunLayers(54)),
  total: TOTALITY_LAYERS,
};
