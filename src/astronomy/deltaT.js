// ΔT = TT − UT1, from Stephenson, Morrison and Hohenkerk (Table S15, 2020 edition).
import { SECONDS_PER_DAY, convertJulianDayToEpochYear } from './calendar';
import earthRotation from './generated/earthRotation.json';
import { computeRamp, computeSmoothstep } from './interpolation';
import { evaluatePolynomial } from './polynomials';

const SPLINE_SEGMENTS = earthRotation.deltaTSegments;
const SPLINE_START_YEAR = SPLINE_SEGMENTS[0].startYear;
const SPLINE_END_YEAR = SPLINE_SEGMENTS[SPLINE_SEGMENTS.length - 1].endYear;
const BLEND_START_YEAR = SPLINE_START_YEAR - 800;
const TIDAL_SECONDS_PER_CENTURY_SQUARED = 32.5;

// Measured ΔT has stayed within 0.3 s of the spline's last value, so it is held until this year.
const PLATEAU_END_YEAR = 2030;

function evaluateSpline(year) {
  const { startYear, endYear, coefficients } = SPLINE_SEGMENTS.find(
    (segment) => year <= segment.endYear,
  );
  return evaluatePolynomial(coefficients, (year - startYear) / (endYear - startYear));
}

function evaluateLongTermParabola(year) {
  return -320 + TIDAL_SECONDS_PER_CENTURY_SQUARED * ((year - 1825) / 100) ** 2;
}

const PLATEAU_SECONDS = evaluateSpline(SPLINE_END_YEAR);
const SPLINE_START_OFFSET_SECONDS =
  evaluateSpline(SPLINE_START_YEAR) - evaluateLongTermParabola(SPLINE_START_YEAR);

/** Returns TT − UT1 in seconds. */
export function computeDeltaT(jdUt) {
  if (!Number.isFinite(jdUt)) {
    throw new RangeError(`jdUt must be a finite number, got ${jdUt}`);
  }
  const year = convertJulianDayToEpochYear(jdUt);
  if (year > SPLINE_END_YEAR) {
    const centuries = Math.max(0, year - PLATEAU_END_YEAR) / 100;
    return PLATEAU_SECONDS + TIDAL_SECONDS_PER_CENTURY_SQUARED * centuries * centuries;
  }
  if (year >= SPLINE_START_YEAR) {
    return evaluateSpline(year);
  }
  const offsetWeight = computeSmoothstep(computeRamp(year, BLEND_START_YEAR, SPLINE_START_YEAR));
  return evaluateLongTermParabola(year) + SPLINE_START_OFFSET_SECONDS * offsetWeight;
}

/**
 * Returns the standard error of ΔT in seconds: Huber's (2000) random-walk model before 1000 BC,
 * then Morrison and Stephenson's (2004) parabola, which reaches 0 in 1820.
 */
export function computeDeltaTUncertainty(jdUt) {
  const year = convertJulianDayToEpochYear(jdUt);
  if (year >= -1000) {
    return 0.8 * (Math.min(0, year - 1820) / 100) ** 2;
  }
  const elapsedYears = -500 - year;
  const variance = ((0.058 * elapsedYears) / 3) * (1 + elapsedYears / 2500);
  return 0.36525 * elapsedYears * Math.sqrt(variance);
}

/** Returns the instant `jdUt` on both time scales, as { jdUt, jdTt }. */
export function createAstronomicalTime(jdUt) {
  return { jdUt, jdTt: jdUt + computeDeltaT(jdUt) / SECONDS_PER_DAY };
}

/** Returns the instant `jdTt` on both time scales, as { jdUt, jdTt }. */
export function createAstronomicalTimeFromTt(jdTt) {
  const estimatedJdUt = jdTt - computeDeltaT(jdTt) / SECONDS_PER_DAY;
  return { jdUt: jdTt - computeDeltaT(estimatedJdUt) / SECONDS_PER_DAY, jdTt };
}
