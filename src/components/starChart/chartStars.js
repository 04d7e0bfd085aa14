import { clampValue, computeJulianYears, computeStarMotion } from '../../astronomy';
import { interpolateTable } from '../../astronomy/interpolation';
import { listLineStars } from '../../content/listLineStars';
import { getBrightStars } from '../../content/stars';

// [magnitudes brighter than the chart's scale magnitude, radius in points]
const STAR_RADII = [
  [0, 0.45],
  [1, 0.7],
  [2, 1.1],
  [3, 1.6],
  [5, 2.6],
  [7, 3.6],
];

/** A chart with a side shorter than this has finer stars and lines. */
export const THUMBNAIL_SIZE = 120;

// A star just outside the chart still shows part of its disc.
const EDGE_MARGIN = 4;

const motionByStar = new WeakMap();

/** Returns the faintest magnitude that leaves the chart an even density of stars at its scale. */
export function computeScaleMagnitude({ width, height, pointsPerDegree }) {
  const sizeFactor = Math.min(1, width / THUMBNAIL_SIZE, height / THUMBNAIL_SIZE);
  return clampValue(4.2 + 2.2 * Math.log10(pointsPerDegree * sizeFactor), 3.5, 6.5);
}

export function computeStarRadius(magnitude, scaleMagnitude) {
  return interpolateTable(STAR_RADII, scaleMagnitude - magnitude);
}

/**
 * Returns a function from a star to { star, x, y, isAboveHorizon }, or to null when the star is over
 * `margin` outside the chart. It is projection.projectStar without the intermediate arrays, because
 * it runs on thousands of stars for each frame of a drag.
 */
export function createStarProjector(projection, margin) {
  const { width, height, scale, matrix, zenith } = projection;
  const elapsedYears = computeJulianYears(projection.jdTt);
  const maxRight = width / 2 + margin;
  const maxUp = height / 2 + margin;

  return (star) => {
    let motion = motionByStar.get(star);
    if (!motion) {
      motion = computeStarMotion(star);
      motionByStar.set(star, motion);
    }
    const { position, velocityPerYear } = motion;
    const x = position[0] + velocityPerYear[0] * elapsedYears;
    const y = position[1] + velocityPerYear[1] * elapsedYears;
    const z = position[2] + velocityPerYear[2] * elapsedYears;
    const length = Math.sqrt(x * x + y * y + z * z);
    const factor = scale / (length + matrix[6] * x + matrix[7] * y + matrix[8] * z);
    const right = (matrix[0] * x + matrix[1] * y + matrix[2] * z) * factor;
    if (!(right >= -maxRight && right <= maxRight)) return null;
    const up = (matrix[3] * x + matrix[4] * y + matrix[5] * z) * factor;
    if (!(up >= -maxUp && up <= maxUp)) return null;
    const isAboveHorizon = !zenith || zenith[0] * x + zenith[1] * y + zenith[2] * z > 0;
    return { star, x: width / 2 + right, y: height / 2 - up, isAboveHorizon };
  };
}

/**
 * Returns { star, x, y } for each star on the chart: those to `magnitudeLimit`, brightest first, and
 * then the fainter ones that `lines` join.
 */
export function listChartStars(
  projection,
  magnitudeLimit = computeScaleMagnitude(projection),
  lines = [],
) {
  const faintLineStars = listLineStars(lines).filter(({ mag }) => mag > magnitudeLimit);
  const projectStar = createStarProjector(projection, EDGE_MARGIN);
  const chartStars = [];
  for (const star of getBrightStars(magnitudeLimit).concat(faintLineStars)) {
    const chartStar = projectStar(star);
    if (chartStar?.isAboveHorizon) chartStars.push(chartStar);
  }
  return chartStars;
}
