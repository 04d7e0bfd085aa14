import { interpolateTable } from '../astronomy/interpolation';
import { formatHexColor } from '../utils/hexColor';

// [B−V colour index, red, green, blue], from blue-white B stars to orange M stars.
const STAR_COLORS = [
  [-0.3, 150, 178, 255],
  [0, 194, 212, 255],
  [0.3, 236, 240, 255],
  [0.6, 255, 246, 228],
  [1, 255, 220, 168],
  [1.5, 255, 186, 120],
  [2, 255, 156, 96],
];

/** Returns [red, green, blue], each in [0, 255], for the colour index `bv`. */
export function getStarRgb(bv) {
  return [1, 2, 3].map((columnIndex) => Math.round(interpolateTable(STAR_COLORS, bv, columnIndex)));
}

/** Returns '#rrggbb' for the colour index `bv`. */
export function getStarColor(bv) {
  return formatHexColor(getStarRgb(bv).map((channel) => channel / 255));
}
