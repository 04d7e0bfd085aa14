import {
  DAYS_PER_JULIAN_YEAR,
  computeEclipticPosition,
  convertToCalendarDate,
  createAstronomicalTime,
  normalizeDegrees,
} from '../../astronomy';
import { interpolateTable } from '../../astronomy/interpolation';

export const CIVIL_YEAR_DAYS = 365;
export const SOTHIC_CYCLE_YEARS = 1461;

// 1 Thoth fell on 20 July AD 139 (Censorinus). Year index 0 is one Sothic cycle earlier.
const FIRST_NEW_YEAR_DAY = 1772028 - SOTHIC_CYCLE_YEARS * CIVIL_YEAR_DAYS;
// The Nile began to rise at about the June solstice.
const FLOOD_START_LONGITUDE_DEG = 90;

// [fraction of the year since the flood began, water level, crop height, ripeness], for drawing.
const NILE_STATES = [
  [0, 0.25, 0, 0],
  [0.1, 0.85, 0, 0],
  [0.22, 1, 0, 0],
  [0.34, 0.35, 0, 0],
  [0.58, 0.15, 1, 0],
  [0.7, 0.1, 1, 1],
  [0.82, 0.03, 1, 1],
  [0.88, 0, 0.15, 1],
  [1, 0.25, 0, 1],
];

/**
 * Describes the civil New Year `yearIndex` years after that of 1322 BC. `naturalYearFraction` is
 * the part of the solar year since the flood began. `daysUntilSirius` assumes a heliacal rising
 * every 365.25 days.
 */
export function computeNewYear(yearIndex) {
  const dayNumber = FIRST_NEW_YEAR_DAY + yearIndex * CIVIL_YEAR_DAYS;
  const { longitudeDeg } = computeEclipticPosition('sun', createAstronomicalTime(dayNumber).jdTt);
  const naturalYearFraction = normalizeDegrees(longitudeDeg - FLOOD_START_LONGITUDE_DEG) / 360;
  return {
    dayNumber,
    year: convertToCalendarDate(dayNumber).year,
    daysUntilSirius: (yearIndex % SOTHIC_CYCLE_YEARS) * (DAYS_PER_JULIAN_YEAR - CIVIL_YEAR_DAYS),
    naturalYearFraction,
    seasonIndex: Math.floor(3 * naturalYearFraction),
  };
}

/** Each field of the result runs from 0 to 1. */
export function computeNileState(naturalYearFraction) {
  const [waterLevel, cropHeight, ripeness] = [1, 2, 3].map((columnIndex) =>
    interpolateTable(NILE_STATES, naturalYearFraction, columnIndex),
  );
  return { waterLevel, cropHeight, ripeness };
}
