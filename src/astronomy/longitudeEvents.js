// Seasons and Moon phases: the instants at which an ecliptic longitude takes a given value.
import { normalizeDegrees, normalizeSignedDegrees } from './angles';
import { computeEclipticPosition, computeEclipticPositions } from './bodies';
import { createAstronomicalTime, createAstronomicalTimeFromTt } from './deltaT';

export const TROPICAL_YEAR_DAYS = 365.24219;
export const SYNODIC_MONTH_DAYS = 29.530589;

const MARCH_EQUINOX_2000_JD = 2451623.82;
const MAX_ITERATION_COUNT = 12;
// Each search applies its last step, which leaves 0.2 s of error at most.
const FINAL_SOLAR_STEP_DAYS = 3e-3;
const FINAL_LUNAR_STEP_DAYS = 1e-5;

/** Returns the jdTt nearest to `nearJdTt` at which the Sun has this apparent longitude of date. */
export function findSolarLongitude(longitudeDeg, nearJdTt) {
  let jdTt = nearJdTt;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    const sun = computeEclipticPosition('sun', jdTt);
    // Newton's method: by Kepler's second law, the Sun's angular rate goes with 1/r².
    const daysPerDegree = (TROPICAL_YEAR_DAYS / 360) * sun.distanceAu ** 2;
    const stepDays = normalizeSignedDegrees(longitudeDeg - sun.longitudeDeg) * daysPerDegree;
    jdTt += stepDays;
    if (Math.abs(stepDays) < FINAL_SOLAR_STEP_DAYS) {
      break;
    }
  }
  return jdTt;
}

/** Returns the `time` of a solar longitude in [0°, 360°), counted from the March equinox of `year`. */
export function findSolarLongitudeInYear(longitudeDeg, year) {
  const nearJdTt = MARCH_EQUINOX_2000_JD + (year - 2000 + longitudeDeg / 360) * TROPICAL_YEAR_DAYS;
  return createAstronomicalTimeFromTt(findSolarLongitude(longitudeDeg, nearJdTt));
}

/**
 * Returns the March equinox of the calendar year and the three events after it, each as a `time`.
 * The names do not predict the month in the Julian calendar: before about 1200 BC the December
 * solstice falls in the next calendar year.
 */
export function findSeasonEvents(year) {
  return {
    marchEquinox: findSolarLongitudeInYear(0, year),
    juneSolstice: findSolarLongitudeInYear(90, year),
    septemberEquinox: findSolarLongitudeInYear(180, year),
    decemberSolstice: findSolarLongitudeInYear(270, year),
  };
}

/** Returns the Moon's ecliptic longitude minus the Sun's: 0° new, 90° first quarter, 180° full. */
export function computeMoonPhase(jdUt) {
  const { jdTt } = createAstronomicalTime(jdUt);
  const { sun, moon } = computeEclipticPositions(['sun', 'moon'], jdTt);
  return normalizeDegrees(moon.longitudeDeg - sun.longitudeDeg);
}

/** Finds `phaseDeg` within half a month of `nearJdUt` by the secant method. */
function findNearestMoonPhase(phaseDeg, nearJdUt) {
  const computeErrorDeg = (jdUt) => normalizeSignedDegrees(computeMoonPhase(jdUt) - phaseDeg);
  let jdUt = nearJdUt;
  let errorDeg = computeErrorDeg(jdUt);
  let stepDays = (-errorDeg * SYNODIC_MONTH_DAYS) / 360;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    if (Math.abs(stepDays) < FINAL_LUNAR_STEP_DAYS) {
      break;
    }
    jdUt += stepDays;
    const previousErrorDeg = errorDeg;
    errorDeg = computeErrorDeg(jdUt);
    stepDays *= errorDeg / (previousErrorDeg - errorDeg);
  }
  return jdUt + stepDays;
}

/** Returns the first jdUt from `startJdUt` on at which computeMoonPhase equals `phaseDeg`. */
export function findMoonPhase(phaseDeg, startJdUt) {
  const remainingDeg = normalizeDegrees(phaseDeg - computeMoonPhase(startJdUt));
  const nearJdUt = startJdUt + (remainingDeg / 360) * SYNODIC_MONTH_DAYS;
  return findNearestMoonPhase(phaseDeg, nearJdUt);
}

/** Returns the last jdUt up to `endJdUt` at which computeMoonPhase equals `phaseDeg`. */
export function findPreviousMoonPhase(phaseDeg, endJdUt) {
  const elapsedDeg = normalizeDegrees(computeMoonPhase(endJdUt) - phaseDeg);
  const nearJdUt = endJdUt - (elapsedDeg / 360) * SYNODIC_MONTH_DAYS;
  return findNearestMoonPhase(phaseDeg, nearJdUt);
}
