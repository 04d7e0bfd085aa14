import {
  computePrecessionMatrix,
  computeStarDirection,
  convertEpochYearToJulianDay,
  DEG_TO_RAD,
  transformVector,
} from '../../astronomy';
import { getStarColor } from '../../content/starColor';
import { getBrightStars, getStar } from '../../content/stars';

// Vega in 12,000 BC.
export const POLE_STAR_HIP = 91262;
export const TRAIL_YEAR = -11999;

const LIMITING_MAGNITUDE = 5.5;
const MAGNITUDE_STEP = 0.5;
const COLOR_INDEX_STEP = 0.4;
const SCALE_PER_RAD = 240;
const MAX_RADIUS = 310;
// The rotation of the sky during an exposure of 100 minutes.
const TRAIL_ANGLE_RAD = 25 * DEG_TO_RAD;

function createArc({ x, y, radius, angleRad }) {
  const startAngleRad = angleRad + TRAIL_ANGLE_RAD;
  const [startX, startY] = [radius * Math.cos(startAngleRad), radius * Math.sin(startAngleRad)];
  const formatPair = (first, second) => `${first.toFixed(1)} ${second.toFixed(1)}`;
  return `M${formatPair(startX, startY)}A${formatPair(radius, radius)} 0 0 0 ${formatPair(x, y)}`;
}

/**
 * Returns a long exposure of the catalogue around the north pole of TRAIL_YEAR, in SVG units with
 * the pole at the origin and the pole star on the positive x axis. Stars of similar magnitude and
 * colour share one path, because each SVG element is a native view.
 */
export function computeStarTrails() {
  const jdTt = convertEpochYearToJulianDay(TRAIL_YEAR);
  const precessionMatrix = computePrecessionMatrix(jdTt);

  function projectStar(star, angleOffsetRad) {
    const [x, y, z] = transformVector(precessionMatrix, computeStarDirection(star, jdTt));
    const radius = Math.acos(z) * SCALE_PER_RAD;
    // Right ascension increases clockwise around the north pole, as angles do in SVG.
    const angleRad = Math.atan2(y, x) - angleOffsetRad;
    return { x: radius * Math.cos(angleRad), y: radius * Math.sin(angleRad), radius, angleRad };
  }

  const poleStar = projectStar(getStar(POLE_STAR_HIP), 0);
  const groups = {};
  for (const star of getBrightStars(LIMITING_MAGNITUDE)) {
    const point = projectStar(star, poleStar.angleRad);
    if (point.radius > MAX_RADIUS || star.hip === POLE_STAR_HIP) continue;
    const brightnessLevel = Math.floor((LIMITING_MAGNITUDE - star.mag) / MAGNITUDE_STEP);
    const color = getStarColor(Math.round(star.bv / COLOR_INDEX_STEP) * COLOR_INDEX_STEP);
    const key = `${brightnessLevel}${color}`;
    groups[key] ??= {
      key,
      color,
      width: 0.45 + 0.13 * brightnessLevel,
      opacity: Math.min(1, 0.15 + 0.12 * brightnessLevel),
      path: '',
    };
    groups[key].path += createArc(point);
  }
  return { trailGroups: Object.values(groups), poleStarX: poleStar.radius };
}
