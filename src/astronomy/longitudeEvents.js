// Seasons and Moon phases: the instants at which an ecliptic longitude takes a given value.
import { normalizeDegrees, normalizeSignedDegrees } from './angles';
import { computeEclipticPosition, computeEclipticPositions } from './bodies';
import { createAstronomicalTime, createAstronomicalTimeFromTt } from './deltaT';

export const TROPICAL_YEAR_DAYS = 365.24219;
export const SYNODIC_MONTH_DAYS = 29.530589;

const MARCH_EQUINOX_2000_JD = 2451623.82;
const MAX_ITERATION_COUNT = 12;
// The last secant step is applied too, which leaves about 0.1 s of error at most.
const FINAL_STEP_DAYS = 1e-5;

/** Finds where a steadily increasing angle equals `targetDeg`, within half a turn of `nearJd`. */
function findAngleCrossing(computeAngleDeg, targetDeg, nearJd, periodDays) {
  let jd = nearJd;
  let errorDeg = normalizeSignedDegrees(computeAngleDeg(jd) - targetDeg);
  let stepDays = (-errorDeg * periodDays) / 360;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT && stepDays !== 0; iteration += 1) {
    jd += stepDays;
    const previousErrorDeg = errorDeg;
    errorDeg = normalizeSignedDegrees(computeAngleDeg(jd) - targetDeg);
    stepDays =
      errorDeg === previousErrorDeg ? 0 : (stepDays * errorDeg) / (previousErrorDeg - errorDeg);
    if (Math.abs(stepDays) < FINAL_STEP_DAYS) {
      break;
    }
  }
  return jd + stepDays;
}

/** Returns the jdTt nearest to `nearJdTt` at which the Sun has this apparent longitude of date. */
export function findSolarLongitude(longitudeDeg, nearJdTt) {
  const computeLongitudeDeg = (jdTt) => computeEclipticPosition('sun', jdTt).longitudeDeg;
  return findAngleCrossing(computeLongitudeDeg, longitudeDeg, nearJdTt, TROPICAL_YEAR_DAYS);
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

/** Returns the first jdUt from `startJdUt` on at which computeMoonPhase equals `phaseDeg`. */
export function findMoonPhase(phaseDeg, startJdUt) {
  const remainingDeg = normalizeDegrees(phaseDeg - computeMoonPhase(startJdUt));
  const nearJdUt = startJdUt + (remainingDeg / 360) * SYNODIC_MONTH_DAYS;
  return findAngleCrossing(computeMoonPhase, phaseDeg, nearJdUt, SYNODIC_MONTH_DAYS);
}

/** Returns the last jdUt up to `endJdUt` at which computeMoonPhase equals `phaseDeg`. */
export function findPreviousMoonPhase(phaseDeg, endJdUt) {
  const elapsedDeg = normalizeDegrees(computeMoonPhase(endJdUt) - phaseDeg);
  const nearJdUt = endJdUt - (elapsedDeg / 360) * SYNODIC_MONTH_DAYS;
  return findAngleCrossing(computeMoonPhase, phaseDeg, nearJdUt, SYNODIC_MONTH_DAYS);
}
