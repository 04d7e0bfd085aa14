import {
  J2000_JD,
  computeDotProduct,
  computeStarDirection,
  transformVector,
} from '../../astronomy';
import { listLineStars } from '../../content/listLineStars';
import { projectDirection } from '../camera/projection';
import { convertCatalogToApparent } from '../skyState';

const STAR_CLEARANCE_PT = 18;

const directionsByLines = new WeakMap();

function getStarDirections(lines) {
  if (!directionsByLines.has(lines)) {
    const directions = listLineStars(lines).map((star) => computeStarDirection(star, J2000_JD));
    directionsByLines.set(lines, directions);
  }
  return directionsByLines.get(lines);
}

/**
 * Returns the screen y at which the name of the figure `lines` crosses none of them: above its
 * highest star, or else below its lowest. Returns null if controls cover both.
 */
export function findFigureLabelY({ inputs, sky, view }, lines) {
  const { top, bottom } = inputs.labelInsets;
  const directions = getStarDirections(lines);
  const catalogUp = transformVector(sky.inverseSkyMatrix, view.up);
  const heights = directions.map((direction) => computeDotProduct(direction, catalogUp));

  function findOffsetY(height, offsetPt) {
    const direction = convertCatalogToApparent(sky, directions[heights.indexOf(height)]);
    const point = projectDirection(view, direction);
    if (!point) return null;
    const y = point.y + offsetPt;
    return y > top + STAR_CLEARANCE_PT && y < view.height - bottom - STAR_CLEARANCE_PT ? y : null;
  }

  return (
    findOffsetY(Math.max(...heights), -STAR_CLEARANCE_PT) ??
    findOffsetY(Math.min(...heights), STAR_CLEARANCE_PT)
  );
}
