// The sky model. `time` is { jdUt, jdTt }, `observer` is { lat, lon, elevationM }, years are
// astronomical, and angles are in degrees. docs/accuracy.md gives the method and its limits.
export {
  DEG_TO_RAD,
  RAD_TO_DEG,
  clampValue,
  computeModulo,
  interpolateLinear,
  normalizeDegrees,
  normalizeSignedDegrees,
} from './angles';
export {
  computeBodyState,
  computeBodyStates,
  computeEclipticPosition,
  computeEclipticPositions,
  computeHorizontalPosition,
  computeSolarHourAngle,
} from './bodies';
export {
  DAYS_PER_JULIAN_YEAR,
  J2000_JD,
  MINUTES_PER_DAY,
  SECONDS_PER_DAY,
  computeJulianYears,
  convertEpochYearToJulianDay,
  convertJulianDayToEpochYear,
  convertJulianDayToUnixMs,
  convertToCalendarDate,
  convertToJulianDay,
  convertUnixMsToJulianDay,
  getDaysInMonth,
} from './calendar';
export {
  computeDeltaT,
  computeDeltaTUncertainty,
  createAstronomicalTime,
  createAstronomicalTimeFromTt,
} from './deltaT';
export { computeSkyMatrix } from './earthRotation';
export { findRoot } from './findRoot';
export {
  SYNODIC_MONTH_DAYS,
  TROPICAL_YEAR_DAYS,
  computeMoonPhase,
  findMoonPhase,
  findPreviousMoonPhase,
  findSeasonEvents,
  findSolarLongitude,
  findSolarLongitudeInYear,
} from './longitudeEvents';
export { computeLunarNodeLongitude } from './moonTheory';
export { AU_KM } from './physicalConstants';
export { computeObliquity, computePrecessionMatrix } from './precession';
export { applyRefraction, removeRefraction } from './refraction';
export { findRiseSet, findTransit } from './riseSet';
export { BODY_NAMES, PLANET_NAMES, computeAstrometricPositions } from './solarSystem';
export { computeStarDirection, computeStarMotion, computeStarPosition } from './stars';
export {
  addScaledVector,
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  computeLevelAxes,
  computeSeparationDeg,
  computeVectorLength,
  convertEquatorialToVector,
  convertHorizontalToVector,
  convertVectorToEquatorial,
  convertVectorToHorizontal,
  multiplyMatrices,
  normalizeVector,
  scaleVector,
  subtractVectors,
  transformVector,
  transposeMatrix,
} from './vectors';
