// `hemisphere` is 'north' or 'south', and years are astronomical.
import {
  addScaledVector,
  computeDotProduct,
  computeSeparationDeg,
  computeStarDirection,
  computeStarMotion,
  computeVectorLength,
  convertEpochYearToJulianDay,
  findRoot,
  scaleVector,
} from '../../astronomy';
import { computeMeanAxes } from '../../astronomy/precession';
import { getBrightStars, getStar } from '../../content/stars';
import { roundEraYear } from '../../utils/roundEraYear';

export const FIRST_YEAR = -14999;
export const LAST_YEAR = 15000;

// Thuban, at magnitude 3.7, must count as bright.
const BRIGHT_MAGNITUDE_LIMIT = 4;
// The pole stays within 27° of the J2000 ecliptic pole, and within 11° of a bright star.
const CANDIDATE_RADIUS_DEG = 38;
const APPROACH_SEARCH_RADIUS_YEARS = 2500;

const VEGA_HIP = 91262;
const THUBAN_HIP = 68756;
const POLARIS_HIP = 11767;
const NU_PUPPIS_HIP = 31685;
const ALPHA_HYDRI_HIP = 9236;
const ALSEPHINA_HIP = 42913;

// The labelled stars. `nearYear` only starts the search for the closest approach.
const LANDMARK_STARS = {
  north: [
    { hip: VEGA_HIP, nearYear: -12000 },
    { hip: THUBAN_HIP, nearYear: -3000 },
    { hip: POLARIS_HIP, nearYear: 2000 },
  ],
  south: [
    { hip: NU_PUPPIS_HIP, nearYear: -12000 },
    { hip: ALPHA_HYDRI_HIP, nearYear: -3000 },
    { hip: ALSEPHINA_HIP, nearYear: 9000 },
  ],
};

function computePoles(year, hemisphere) {
  const { equatorPole, eclipticPole } = computeMeanAxes(convertEpochYearToJulianDay(year));
  const sign = hemisphere === 'north' ? 1 : -1;
  return { celestial: scaleVector(equatorPole, sign), ecliptic: scaleVector(eclipticPole, sign) };
}

/** Returns the celestial pole of `year` as a J2000 unit vector. */
export const computePoleDirection = (year, hemisphere) => computePoles(year, hemisphere).celestial;

export function computePoleDistanceDeg(star, year, hemisphere) {
  return computeSeparationDeg(
    computePoleDirection(year, hemisphere),
    computeStarDirection(star, convertEpochYearToJulianDay(year)),
  );
}

export function findClosestApproachYear(star, nearYear, hemisphere) {
  const computeRate = (year) =>
    computePoleDistanceDeg(star, year + 1, hemisphere) -
    computePoleDistanceDeg(star, year - 1, hemisphere);
  const radiusYears = APPROACH_SEARCH_RADIUS_YEARS;
  return findRoot(computeRate, nearYear - radiusYears, nearYear + radiusYears, 0.5);
}

/** Describes the sky around one ecliptic pole, the `center` of the celestial pole's path. */
export function createPolarSky(hemisphere) {
  const center = computePoles(2000, hemisphere).ecliptic;
  const candidates = getBrightStars(BRIGHT_MAGNITUDE_LIMIT)
    .map((star) => ({ star, ...computeStarMotion(star) }))
    .filter(({ position }) => computeSeparationDeg(position, center) < CANDIDATE_RADIUS_DEG);
  const landmarks = LANDMARK_STARS[hemisphere].map(({ hip, nearYear }) => {
    const star = getStar(hip);
    return { star, year: roundEraYear(findClosestApproachYear(star, nearYear, hemisphere), 50) };
  });
  return { hemisphere, center, candidates, landmarks };
}

/** Returns { pole, nearestStar, distanceDeg }, with each star at its own position of `year`. */
export function computePoleState({ hemisphere, candidates }, year) {
  const pole = computePoleDirection(year, hemisphere);
  let nearest = { cosine: -1 };
  for (const { star, position, velocityPerYear } of candidates) {
    const direction = addScaledVector(position, velocityPerYear, year - 2000);
    const cosine = computeDotProduct(direction, pole) / computeVectorLength(direction);
    if (cosine > nearest.cosine) nearest = { star, direction, cosine };
  }
  const distanceDeg = computeSeparationDeg(nearest.direction, pole);
  return { pole, nearestStar: nearest.star, distanceDeg };
}

/** Returns { [goalId]: isMet }, in the order in which the goals are offered. */
export function evaluatePoleGoals({ nearestStar, distanceDeg }, hemisphere) {
  return {
    pyramids: nearestStar.hip === THUBAN_HIP && distanceDeg < 2,
    brightest: nearestStar.hip === VEGA_HIP,
    starless: hemisphere === 'north' && distanceDeg > 5,
    south: hemisphere === 'south' && distanceDeg < 1,
  };
}
