// Builds the path data of a chart. Coordinates are integers in units of PATH_UNIT points, because
// integers convert to text several times faster than fractions.
import {
  DEG_TO_RAD,
  clampValue,
  computeDotProduct,
  convertEquatorialToVector,
} from '../../astronomy';
import cloudLayers from '../../content/generated/milkyWayClouds.json';
import { getStarColor } from '../../content/starColor';
import { getStar } from '../../content/stars';
import { computeStarRadius, createStarProjector } from './chartStars';

export const PATH_UNIT = 0.1;

const COLOR_CLASS_START_BV = -0.15;
const COLOR_CLASS_STEP_BV = 0.42;
export const STAR_CLASS_COLORS = [0, 1, 2, 3, 4].map((index) =>
  getStarColor(COLOR_CLASS_START_BV + index * COLOR_CLASS_STEP_BV),
);

// The eye sees no colour in faint stars, so those under this radius share one path.
const FAINT_STAR_RADIUS = 0.75;
const CLOUD_RADIUS_RAD = 3.9 * DEG_TO_RAD;
const HORIZON_STEP_DEG = 3;
// Looking higher than this, the whole horizon is a closed curve of moderate size.
const CLOSED_HORIZON_ALTITUDE_DEG = 20;

let cloudDirections = null;

function formatPoint(x, y) {
  return `${Math.round(x / PATH_UNIT)} ${Math.round(y / PATH_UNIT)}`;
}

export function formatDisc(x, y, radius) {
  const size = Math.round(radius / PATH_UNIT);
  const arc = `a${size} ${size} 0 0 0 `;
  return `M${formatPoint(x - radius, y)}${arc}${2 * size} 0${arc}${-2 * size} 0`;
}

export function getColorClassIndex(star) {
  const index = Math.round((star.bv - COLOR_CLASS_START_BV) / COLOR_CLASS_STEP_BV);
  return clampValue(index, 0, STAR_CLASS_COLORS.length - 1);
}

/** Returns { faintPath, colorPaths }, with one path for each of STAR_CLASS_COLORS. */
export function createStarPaths(chartStars, scaleMagnitude) {
  const colorPaths = STAR_CLASS_COLORS.map(() => '');
  let faintPath = '';
  for (const { star, x, y } of chartStars) {
    const radius = computeStarRadius(star.mag, scaleMagnitude);
    if (radius < FAINT_STAR_RADIUS) faintPath += formatDisc(x, y, radius);
    else colorPaths[getColorClassIndex(star)] += formatDisc(x, y, radius);
  }
  return { faintPath, colorPaths };
}

function isBeyondOneEdge(start, end, { width, height }) {
  return (
    (start.x < 0 && end.x < 0) ||
    (start.y < 0 && end.y < 0) ||
    (start.x > width && end.x > width) ||
    (start.y > height && end.y > height)
  );
}

/** Joins the stars of each { hipA, hipB }, and stops `gap` points short of their discs. */
export function createFigurePath(projection, lines, { scaleMagnitude, gap }) {
  // The margin spans about 55° of sky, and excludes the antipode, where lines would cross the chart.
  const projectStar = createStarProjector(projection, projection.scale / 2);
  let path = '';
  for (const { hipA, hipB } of lines) {
    const start = projectStar(getStar(hipA));
    const end = start && projectStar(getStar(hipB));
    if (!end || isBeyondOneEdge(start, end, projection)) continue;
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const length = Math.hypot(deltaX, deltaY);
    const startFraction = (computeStarRadius(start.star.mag, scaleMagnitude) + gap) / length;
    const endFraction = (computeStarRadius(end.star.mag, scaleMagnitude) + gap) / length;
    if (startFraction + endFraction >= 1) continue;
    path += `M${formatPoint(start.x + deltaX * startFraction, start.y + deltaY * startFraction)}`;
    path += `L${formatPoint(end.x - deltaX * endFraction, end.y - deltaY * endFraction)}`;
  }
  return path;
}

/** Returns one path of overlapping discs for each brightness level of the Milky Way. */
export function createMilkyWayPaths(projection) {
  cloudDirections ??= cloudLayers.map((points) =>
    points.map(([raDeg, decDeg]) => convertEquatorialToVector(raDeg, decDeg)),
  );
  const { width, height, scale, matrix, horizonRadius } = projection;
  const forward = matrix.slice(6);
  const chartRadius = horizonRadius ?? Math.hypot(width, height) / 2;
  const minCosine = Math.cos(2 * Math.atan(chartRadius / scale) + CLOUD_RADIUS_RAD);

  return cloudDirections.map((directions) => {
    let path = '';
    for (const direction of directions) {
      const cosine = computeDotProduct(direction, forward);
      if (cosine < minCosine) continue;
      const { x, y } = projection.projectDirection(direction);
      path += formatDisc(x, y, (CLOUD_RADIUS_RAD * scale) / (1 + cosine));
    }
    return path;
  });
}

/** Returns the region below the horizon of a horizon projection, for the even-odd fill rule. */
export function createGroundPath({ width, height, view, projectHorizontal }) {
  const isClosed = view.altDeg > CLOSED_HORIZON_ALTITUDE_DEG;
  const halfSpanDeg = isClosed ? 180 : 120;
  const points = [];
  for (let offsetDeg = -halfSpanDeg; offsetDeg <= halfSpanDeg; offsetDeg += HORIZON_STEP_DEG) {
    const { x, y } = projectHorizontal(view.azDeg + offsetDeg, 0);
    points.push(formatPoint(x, y));
  }
  const bottomEdge = `${formatPoint(2 * width, 2 * height)}L${formatPoint(-width, 2 * height)}`;
  const topEdge = `${formatPoint(-width, -height)}L${formatPoint(2 * width, -height)}`;
  return isClosed
    ? `M${points.join('L')}ZM${bottomEdge}L${topEdge}Z`
    : `M${points.join('L')}L${bottomEdge}Z`;
}
