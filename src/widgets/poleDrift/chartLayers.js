// Most stars barely move in 30,000 years. They are drawn once, and the others on every frame.
import {
  J2000_JD,
  computeSeparationDeg,
  computeStarDirection,
  convertEpochYearToJulianDay,
  convertVectorToEquatorial,
} from '../../astronomy';
import { createEquatorialProjection } from '../../components/starChart/chartProjection';
import { listChartStars } from '../../components/starChart/chartStars';
import { getConstellations } from '../../content/constellations';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { CHART_HEIGHT } from './chartLayout';
import { FIRST_YEAR, LAST_YEAR } from './poleDriftModel';

export const FIXED_STAR_YEAR = 2000;

const FOV_DEG = 74;
const MAGNITUDE_LIMIT = 5;
// About two canvas units.
const MAX_FIXED_DRIFT_DEG = 0.6;

/** The chart's frame is fixed; its stars have their positions of `year`. */
export function createChartProjection(sky, year) {
  return createEquatorialProjection({
    ...convertVectorToEquatorial(sky.center),
    width: CANVAS_WIDTH,
    height: CHART_HEIGHT,
    fovDeg: FOV_DEG,
    rotationDeg: sky.hemisphere === 'north' ? 0 : 180,
    jdTt: convertEpochYearToJulianDay(year),
    equinoxJdTt: J2000_JD,
  });
}

function isMovingStar(star) {
  const directions = [FIRST_YEAR, FIXED_STAR_YEAR].map((year) =>
    computeStarDirection(star, convertEpochYearToJulianDay(year)),
  );
  return computeSeparationDeg(...directions) > MAX_FIXED_DRIFT_DEG;
}

/**
 * Returns { fixed, moving }, each { stars, landmarkLines, otherLines }. A line is in `moving` if
 * either of its stars is.
 */
export function createChartLayers(sky) {
  const isLandmark = ({ id }) => sky.landmarks.some(({ star }) => star.constellationId === id);
  const listLines = (isIncluded) =>
    getConstellations()
      .filter(isIncluded)
      .flatMap(({ lines }) => lines);
  const landmarkLines = listLines(isLandmark);
  const otherLines = listLines((constellation) => !isLandmark(constellation));

  const chartStars = [FIRST_YEAR, FIXED_STAR_YEAR, LAST_YEAR].flatMap((year) =>
    listChartStars(createChartProjection(sky, year), MAGNITUDE_LIMIT, landmarkLines),
  );
  const stars = [...new Set(chartStars.map(({ star }) => star))].sort((a, b) => a.mag - b.mag);
  const movingHips = new Set(stars.filter(isMovingStar).map(({ hip }) => hip));

  function createLayer(isMoving) {
    const isInLayer = ({ hipA, hipB }) =>
      (movingHips.has(hipA) || movingHips.has(hipB)) === isMoving;
    return {
      stars: stars.filter(({ hip }) => movingHips.has(hip) === isMoving),
      landmarkLines: landmarkLines.filter(isInLayer),
      otherLines: otherLines.filter(isInLayer),
    };
  }

  return { fixed: createLayer(false), moving: createLayer(true) };
}
