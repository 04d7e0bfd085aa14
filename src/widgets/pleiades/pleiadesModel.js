import { interpolateLinear } from '../../astronomy';
import { getStar } from '../../content/stars';

const CLEAR_LIMITING_MAGNITUDE = 6;
const HAZY_LIMITING_MAGNITUDE = 4;

const HIPS_BY_ID = {
  alcyone: 17702,
  atlas: 17847,
  electra: 17499,
  maia: 17573,
  merope: 17608,
  taygeta: 17531,
  pleione: 17851,
  celaeno: 17489,
  asterope: 17579,
};
const UNNAMED_HIPS = [17776, 17527];

export const NAMED_STARS = Object.entries(HIPS_BY_ID).map(([id, hip]) => ({ id, ...getStar(hip) }));
export const CLUSTER_STARS = [...NAMED_STARS, ...UNNAMED_HIPS.map(getStar)];

/** `hazeFraction` runs from 0, a clear mountain sky, to 1. */
export function computeHazeLimit(hazeFraction) {
  return interpolateLinear(CLEAR_LIMITING_MAGNITUDE, HAZY_LIMITING_MAGNITUDE, hazeFraction);
}

export function countVisibleStars(hazeFraction) {
  return CLUSTER_STARS.filter((star) => star.mag < computeHazeLimit(hazeFraction)).length;
}
