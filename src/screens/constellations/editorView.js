// The editor's camera is { raDeg, decDeg, rotationDeg, pointsPerDegree }, for the equinox J2000.
// It holds a scale rather than a field of view, so stars keep their spacing when the keyboard
// shortens the chart.
import { J2000_JD, RAD_TO_DEG, clampValue, convertVectorToEquatorial } from '../../astronomy';
import { interpolateTable } from '../../astronomy/interpolation';
import { createNight, findTonightIndex } from '../../astronomy/night/night';
import {
  createEquatorialProjection,
  createFittedProjection,
} from '../../components/starChart/chartProjection';
import { listChartStars } from '../../components/starChart/chartStars';
import { computeDistance, computePolarAngleDeg } from '../../components/svg/geometry';
import { findBestConstellations } from '../../content/bestConstellations';
import { getConstellation } from '../../content/constellations';
import { listLineStars } from '../../content/listLineStars';
import { computeFigureCenter } from '../../content/skyObjects';
import { getStar } from '../../content/stars';

const SNAP_RADIUS = 36;
const DEFAULT_POINTS_PER_DEGREE = 9;
const POINTS_PER_DEGREE_RANGE = [3.5, 60];
// The part of the smallest supported chart that the controls leave clear.
const FIT_OPTIONS = { width: 236, height: 280, padding: 12, minFovDeg: 20 };
// Camera moves do not depend on the chart's size, so they are computed on this one.
const UNIT_SIZE = { width: 2, height: 2 };
const UNIT_CENTER = { x: 1, y: 1 };
const FALLBACK_CONSTELLATION_ID = 'Ori';
// A tap between two stars goes to the brighter: each magnitude counts as this many points.
const POINTS_PER_MAGNITUDE = 3.5;
// [points per degree, faintest magnitude]: stars stay far enough apart for a finger.
const MAGNITUDE_LIMITS = [
  [3.5, 4.3],
  [9, 5.2],
  [24, 6.5],
];

export const computeMagnitudeLimit = ({ pointsPerDegree }) =>
  interpolateTable(MAGNITUDE_LIMITS, pointsPerDegree);

export function createViewProjection({ pointsPerDegree, ...orientation }, { width, height }) {
  const fovDeg = 4 * Math.atan(height / (4 * pointsPerDegree * RAD_TO_DEG)) * RAD_TO_DEG;
  return createEquatorialProjection({ ...orientation, width, height, fovDeg });
}

/** Takes a J2000 unit vector. */
export function createCenteredView(direction, rotationDeg) {
  const { raDeg, decDeg } = convertVectorToEquatorial(direction);
  return { raDeg, decDeg, rotationDeg, pointsPerDegree: DEFAULT_POINTS_PER_DEGREE };
}

/** A new drawing opens on the best constellation of this evening at `place`. */
export function createTonightView(place, nowJdUt, rotationDeg) {
  const night = createNight(findTonightIndex(nowJdUt, place), place);
  const [best] = findBestConstellations(night).constellations;
  const { lines } = best?.record ?? getConstellation(FALLBACK_CONSTELLATION_ID);
  return createCenteredView(computeFigureCenter(lines, J2000_JD), rotationDeg);
}

export function createFittedView({ lines, rotationDeg }) {
  const stars = listLineStars(lines);
  const { view, pointsPerDegree } = createFittedProjection({ ...FIT_OPTIONS, stars, rotationDeg });
  return zoomView({ raDeg: view.raDeg, decDeg: view.decDeg, rotationDeg, pointsPerDegree }, 1);
}

/**
 * Moves the stars by `x`, `y` points. The chart's up direction is carried along instead of
 * following north, so a pan across a pole does not spin the sky.
 */
export function panView(view, { x, y }) {
  const projection = createViewProjection(view, UNIT_SIZE);
  const [direction, upDirection] = [0, 1].map((offset) =>
    projection.unprojectPoint({ x: UNIT_CENTER.x - x, y: UNIT_CENTER.y - y - offset }),
  );
  const { raDeg, decDeg } = convertVectorToEquatorial(direction);
  const northUpView = { ...view, raDeg, decDeg, rotationDeg: 0 };
  const upPoint = createViewProjection(northUpView, UNIT_SIZE).projectDirection(upDirection);
  return { ...northUpView, rotationDeg: -90 - computePolarAngleDeg(UNIT_CENTER, upPoint) };
}

/** Scales by `factor` about `focus`, which is in points from the chart's centre. */
export function zoomView(view, factor, focus = { x: 0, y: 0 }) {
  const pointsPerDegree = clampValue(view.pointsPerDegree * factor, ...POINTS_PER_DEGREE_RANGE);
  const shiftRatio = 1 - pointsPerDegree / view.pointsPerDegree;
  return panView(
    { ...view, pointsPerDegree },
    { x: focus.x * shiftRatio, y: focus.y * shiftRatio },
  );
}

/** Returns the rotation at which a chart centred on `lines` shows them the way up of `view`. */
export function computeFigureRotation(view, lines) {
  const projection = createViewProjection(view, UNIT_SIZE);
  const { x, y } = projection.projectDirection(computeFigureCenter(lines, J2000_JD));
  return Math.round(panView(view, { x: UNIT_CENTER.x - x, y: UNIT_CENTER.y - y }).rotationDeg);
}

function findLowestScore(candidates) {
  return candidates
    .filter(({ distance }) => distance <= SNAP_RADIUS)
    .sort((a, b) => a.score - b.score)[0];
}

/** Returns the drawn star that a tap at `point` means, or undefined beyond SNAP_RADIUS. */
export function findTappedStar(projection, lines, point) {
  const chartStars = listChartStars(projection, computeMagnitudeLimit(projection), lines);
  const candidates = chartStars.map((chartStar) => {
    const { star } = chartStar;
    const distance = computeDistance(chartStar, point);
    return { star, distance, score: distance + star.mag * POINTS_PER_MAGNITUDE };
  });
  return findLowestScore(candidates)?.star;
}

function computeSegmentDistance(point, start, end) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = clampValue(dotProduct / (deltaX ** 2 + deltaY ** 2), 0, 1);
  return computeDistance(point, { x: start.x + fraction * deltaX, y: start.y + fraction * deltaY });
}

/** Returns the nearest of `lines`, or undefined beyond SNAP_RADIUS. */
export function findTappedLine(projection, lines, point) {
  const candidates = lines.map((line) => {
    const [start, end] = [line.hipA, line.hipB].map(getStar).map(projection.projectStar);
    const distance = computeSegmentDistance(point, start, end);
    return { line, distance, score: distance };
  });
  return findLowestScore(candidates)?.line;
}
