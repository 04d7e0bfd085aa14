import { DEG_TO_RAD, interpolateLinear } from '../../astronomy';
import { getStar } from '../../content/stars';

const LIGHT_YEARS_PER_INVERSE_MAS = 3261.56;
const ORIGIN_RA_DEG = 83.5;

export const CANVAS_CENTER = { x: 160, y: 146 };
export const EARTH_X = 22;
export const UNITS_PER_LIGHT_YEAR = 0.132;
/** Beyond this `sideFraction` the stars have stopped crossing, so their names do not overlap. */
export const SIDE_VIEW_FRACTION = 0.93;
// Seen from the side, heights are stretched so that the stars' labels stay apart.
const SIDE_VIEW_HEIGHT_SCALE = 4.6;

export const MAIN_STARS = [24436, 27989, 25336, 26311, 26727, 27366, 25930, 26207].map(getStar);

/** Pairs of indices into MAIN_STARS. */
export const MAIN_LINES = [
  [1, 7],
  [7, 2],
  [1, 4],
  [2, 6],
  [4, 3],
  [3, 6],
  [4, 5],
  [6, 0],
  [5, 0],
];

export const computeDistanceLy = (star) => LIGHT_YEARS_PER_INVERSE_MAS / star.parallaxMas;

/**
 * Returns the canvas point of `star`. At a `sideFraction` of 0 it is on the sky as framed by `view`;
 * at 1 it is seen from the side, with north up, Earth at the left and distance increasing to the right.
 */
export function projectStar(star, view, sideFraction) {
  const x = (ORIGIN_RA_DEG - star.raJ2000 - view.x) * view.zoom;
  const y = (-star.decJ2000 - view.y) * view.zoom;
  const cosine = Math.cos(view.rotationDeg * DEG_TO_RAD);
  const sine = Math.sin(view.rotationDeg * DEG_TO_RAD);
  const skyPoint = {
    x: CANVAS_CENTER.x + x * cosine - y * sine,
    y: CANVAS_CENTER.y + x * sine + y * cosine,
  };
  if (sideFraction === 0) return skyPoint;

  const depth = computeDistanceLy(star) * UNITS_PER_LIGHT_YEAR;
  const height = depth * Math.tan(star.decJ2000 * DEG_TO_RAD) * SIDE_VIEW_HEIGHT_SCALE;
  return {
    x: interpolateLinear(skyPoint.x, EARTH_X + depth, sideFraction),
    y: interpolateLinear(skyPoint.y, CANVAS_CENTER.y - height, sideFraction),
  };
}
