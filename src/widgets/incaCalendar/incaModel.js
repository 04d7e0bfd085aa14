import {
  computeEclipticPosition,
  computeModulo,
  convertToJulianDay,
  createAstronomicalTime,
} from '../../astronomy';
import { computeGleamAzimuth } from '../../astronomy/gleamAzimuth';
import { interpolateTable } from '../../astronomy/interpolation';

const CUSCO = { latitudeDeg: -13.52, longitudeDeg: -71.98 };
// A modern common year, so that dates read as they do on today's calendar.
export const FIRST_DAY_NUMBER = convertToJulianDay({ year: 2026, month: 1, day: 1, hour: 12 });

/** Day indices count from 0 on 1 January. */
export const DAY_INDICES = { juneSolstice: 171, planting: 229, decemberSolstice: 354 };

/** An invented western ridge as [azimuthDeg, altitudeDeg]. It is not a survey. */
export const RIDGE_SKYLINE = [
  [236, 7.4],
  [240, 6.3],
  [244, 5.6],
  [250, 5.6],
  [254, 4.6],
  [258, 5.1],
  [262, 4.3],
  [267, 4.9],
  [272, 5.2],
  [277, 6.4],
  [282, 7],
  [289, 7],
  [293, 6],
  [299, 6],
  [303, 4.8],
  [308, 5.6],
];

function computeSunDeclination(dayIndex, hoursAfterNoon) {
  const jdUt = FIRST_DAY_NUMBER + dayIndex + hoursAfterNoon / 24 - CUSCO.longitudeDeg / 360;
  return computeEclipticPosition('sun', createAstronomicalTime(jdUt).jdTt).decDeg;
}

export function computeSunsetAzimuth(dayIndex) {
  return computeGleamAzimuth({
    body: 'sun',
    event: 'set',
    declinationDeg: computeSunDeclination(dayIndex, 5.5),
    latitudeDeg: CUSCO.latitudeDeg,
    skyline: RIDGE_SKYLINE,
  });
}

const WEEKS_PER_HALF_YEAR = 26;
export const EVENT_TOLERANCE_DAYS = 4;

/** Lists weekly [azimuthDeg, dayIndex] rows from December to June, which is ascending azimuth. */
function listHalfYearRows(stepDays) {
  return Array.from({ length: WEEKS_PER_HALF_YEAR + 1 }, (_, index) => {
    const dayIndex = DAY_INDICES.juneSolstice + (index - WEEKS_PER_HALF_YEAR) * stepDays;
    return [computeSunsetAzimuth(dayIndex), dayIndex];
  });
}

const NORTHBOUND_ROWS = listHalfYearRows(7);
export const SOUTHBOUND_ROWS = listHalfYearRows(-7);

export const isSouthbound = (dayIndex) =>
  dayIndex > DAY_INDICES.juneSolstice && dayIndex < DAY_INDICES.decemberSolstice;

/**
 * Returns the day whose sunset is at `azimuthDeg`, in the same half of the year as `dayIndex`.
 * At a solstice it takes the half that follows, so a drag there and back moves forward in time.
 */
export function findSunsetDay(azimuthDeg, dayIndex) {
  const rows = isSouthbound(dayIndex + EVENT_TOLERANCE_DAYS) ? SOUTHBOUND_ROWS : NORTHBOUND_ROWS;
  return computeModulo(Math.round(interpolateTable(rows, azimuthDeg)), 365);
}

/** Returns the noon Sun's distance from the zenith in degrees, positive to the north. */
export function computeNoonZenithOffset(dayIndex) {
  return computeSunDeclination(dayIndex, 0) - CUSCO.latitudeDeg;
}
