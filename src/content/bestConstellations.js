import {
  computeSkyMatrix,
  convertVectorToEquatorial,
  convertVectorToHorizontal,
  createAstronomicalTime,
  transformVector,
} from '../astronomy';
import { clampTime } from '../astronomy/night/intervals';
import {
  CIVIL_TWILIGHT_ALTITUDE_DEG,
  NAUTICAL_TWILIGHT_ALTITUDE_DEG,
  findDarkIntervals,
  findEveningTime,
} from '../astronomy/night/night';
import { findViewing } from '../astronomy/night/viewing';
import { createStarTrack } from '../astronomy/tracks';
import { getConstellations } from './constellations';
import { computeFigureCenter } from './skyObjects';
import { getBrightStars } from './stars';

const CONSTELLATION_COUNT = 6;
const MIN_CENTER_ALTITUDE_DEG = 15;
const FULL_SCORE_ALTITUDE_DEG = 60;
const FIGURE_MAGNITUDE_LIMIT = 3.5;

/** Sums, by constellation id, the magnitudes by which its stars exceed the limit. */
function computeProminences() {
  const prominences = {};
  for (const { constellationId, mag } of getBrightStars(FIGURE_MAGNITUDE_LIMIT)) {
    prominences[constellationId] =
      (prominences[constellationId] ?? 0) + FIGURE_MAGNITUDE_LIMIT - mag;
  }
  return prominences;
}

/** The evening time, or `earliestJdUt` if that is later, but not after the stars have faded. */
function findListTime(night, earliestJdUt) {
  const eveningJdUt = findEveningTime(night);
  const darkInterval = findDarkIntervals(night, NAUTICAL_TWILIGHT_ALTITUDE_DEG).at(-1);
  return darkInterval && earliestJdUt > eveningJdUt
    ? clampTime(darkInterval, earliestJdUt)
    : eveningJdUt;
}

/**
 * Returns { jdUt, constellations }: those that are highest and brightest at that time of the
 * night, each as { id, record, view, bestView }. `jdUt` is null if no stars come out.
 */
export function findBestConstellations(night, earliestJdUt = night.startJdUt) {
  if (findDarkIntervals(night, CIVIL_TWILIGHT_ALTITUDE_DEG).length === 0) {
    return { jdUt: null, constellations: [] };
  }
  const jdUt = findListTime(night, earliestJdUt);
  const time = createAstronomicalTime(jdUt);
  const skyMatrix = computeSkyMatrix(time, night.place);
  const prominences = computeProminences();

  const constellations = getConstellations()
    .filter(({ id }) => prominences[id] > 0)
    .map((record) => {
      const center = computeFigureCenter(record.lines, time.jdTt);
      const view = convertVectorToHorizontal(transformVector(skyMatrix, center));
      const score =
        Math.sqrt(prominences[record.id]) * Math.min(view.altitudeDeg, FULL_SCORE_ALTITUDE_DEG);
      return { record, center, view, score };
    })
    .filter(({ view }) => view.altitudeDeg > MIN_CENTER_ALTITUDE_DEG)
    .sort((first, second) => second.score - first.score)
    .slice(0, CONSTELLATION_COUNT)
    .map(({ record, center, view }) => {
      const { raDeg, decDeg } = convertVectorToEquatorial(center);
      const track = createStarTrack({ raJ2000: raDeg, decJ2000: decDeg }, jdUt, night.place);
      const { bestView } = findViewing(track, night, NAUTICAL_TWILIGHT_ALTITUDE_DEG);
      return { id: `constellation:${record.id}`, record, view, bestView };
    });
  return { jdUt, constellations };
}
