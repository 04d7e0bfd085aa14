// Illustration layers with the horizon at y = 0. The middle stays level, where the stars culminate.
import { createCirclePath } from '../../components/svg/paths';
import { sampleRange } from '../../utils/ranges';
import { computeJitter } from '../parts/shapes';
import { GREEK_TEMPLE_PATH, OBSERVERS_PATH, STONEHENGE_PATH } from '../parts/silhouettes';

const LAND_COLOR = '#05070f';
const HILL_COLORS = ['#3a3668', '#232448'];

function createBroadleafPath(x, y, size) {
  const crown = sampleRange(0, 15, 15, (index) => {
    const offsetX = computeJitter(x + index) - 0.5;
    const height = 0.52 + (0.42 - 0.6 * Math.abs(offsetX)) * computeJitter(x + index + 40);
    return createCirclePath({ x: x + size * offsetX, y: y - size * height }, 0.16 * size);
  });
  return `M${x - 0.08 * size} ${y}l${0.04 * size} ${-0.6 * size}h${0.08 * size}l${0.04 * size} ${0.6 * size}Z${crown.join('')}`;
}

const createCypressPath = (x, y, size) =>
  `M${x - 1} ${y}q${-0.2 * size} ${-0.3 * size} 1 ${-size}q${0.2 * size + 1} ${0.7 * size} 1 ${size}Z`;

const createSilhouette = (d, transform) => ({ d, transform, fill: LAND_COLOR });

// A shadow under the surface, through which the hidden stars show.
const GROUND = {
  d: 'M0 0H320V30H0Z',
  fill: Array(4).fill(LAND_COLOR),
  opacities: [0.7, 0.3, 0.1, 0],
};

/** By `monumentId`: the land, and the monument that stands on it once it is built. */
export const LANDSCAPES = {
  parthenon: {
    terrainLayers: [
      { d: 'M60 0L92-12L104-9L134 0ZM200 0l24-7l12 2l26-14l14 5l18-9l26 9V0Z', fill: HILL_COLORS },
      GROUND,
      createSilhouette('M0 1V-11l7-1l3-6H78l3 6l8 3l6 5l22 5ZM226 1Q270-7 320-5V1Z'),
      createSilhouette(createCypressPath(92, -4, 20) + createCypressPath(99, -2, 14)),
      createSilhouette(createBroadleafPath(272, -3, 17)),
      createSilhouette(OBSERVERS_PATH, 'translate(254 -1) scale(-0.7 0.7)'),
    ],
    builtLayers: [createSilhouette(GREEK_TEMPLE_PATH, 'translate(16 -17.5) scale(0.66)')],
    unbuiltLayers: [
      createSilhouette(createBroadleafPath(28, -17, 19) + createBroadleafPath(60, -17, 14)),
      createSilhouette(createCypressPath(46, -17, 22)),
    ],
  },
  stonehenge: {
    terrainLayers: [
      { d: 'M0 0V-10Q60-16 132 0ZM196 0Q250-14 320-11V0Z', fill: HILL_COLORS },
      GROUND,
      createSilhouette('M0 1V-3H96L122 1ZM226 1Q270-6 320-4V1Z'),
      createSilhouette(createBroadleafPath(274, -2, 21)),
      createSilhouette(OBSERVERS_PATH, 'translate(252 -1) scale(-0.7 0.7)'),
    ],
    builtLayers: [createSilhouette(STONEHENGE_PATH, 'translate(10 -2.5) scale(0.76)')],
    unbuiltLayers: [
      createSilhouette(
        createBroadleafPath(24, -2, 28) +
          createBroadleafPath(55, -2, 20) +
          createBroadleafPath(82, -2, 13),
      ),
    ],
  },
};
