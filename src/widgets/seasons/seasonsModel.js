import {
  AU_KM,
  DEG_TO_RAD,
  computeEclipticPosition,
  computeModulo,
  computeObliquity,
  convertToCalendarDate,
  convertToJulianDay,
  createAstronomicalTime,
  findRoot,
  findSeasonEvents,
  normalizeDegrees,
} from '../../astronomy';
import {
  computeDayLengthHours,
  computeOrbitDeclination,
  computeTransitAltitude,
} from '../../astronomy/diurnalCircle';
import { interpolateTable } from '../../astronomy/interpolation';
import { listIntegers, sampleRange } from '../../utils/ranges';

const SEASON_NAMES = ['spring', 'summer', 'autumn', 'winter'];
const LONGITUDE_SEGMENT_COUNT = 36;
// The solar longitude at a computed solstice or equinox can fall just short of its exact value.
const LONGITUDE_TOLERANCE_DEG = 1e-3;

const computeSun = (jdUt) => computeEclipticPosition('sun', createAstronomicalTime(jdUt).jdTt);

/** Returns the jdUt of the least or greatest Sun distance within 15 days of `nearJdUt`. */
function findApsis(nearJdUt) {
  const computeRate = (jdUt) =>
    computeSun(jdUt + 0.1).distanceAu - computeSun(jdUt - 0.1).distanceAu;
  return findRoot(computeRate, nearJdUt - 15, nearJdUt + 15, 0.01);
}

/** Describes Earth's orbit over the calendar year that contains `jdUt`. */
export function createOrbitYear(jdUt) {
  const { year } = convertToCalendarDate(jdUt);
  const getMonthStart = (month) => convertToJulianDay({ year, month, day: 1 });
  const startJdUt = getMonthStart(1);
  const endJdUt = convertToJulianDay({ year: year + 1, month: 1, day: 1 });

  let unwrappedDeg = 0;
  const longitudeRows = sampleRange(startJdUt, endJdUt, LONGITUDE_SEGMENT_COUNT, (rowJdUt) => {
    unwrappedDeg += normalizeDegrees(computeSun(rowJdUt).longitudeDeg - unwrappedDeg);
    return [unwrappedDeg, rowJdUt];
  });

  return {
    startJdUt,
    endJdUt,
    longitudeRows,
    obliquityDeg: computeObliquity(createAstronomicalTime(jdUt).jdTt),
    monthLongitudesDeg: listIntegers(1, 12).map(
      (month) => computeSun(getMonthStart(month)).longitudeDeg,
    ),
    events: [
      ...Object.entries(findSeasonEvents(year)).map(([id, time]) => ({ id, value: time.jdUt })),
      { id: 'perihelion', value: findApsis(startJdUt + 3) },
      { id: 'aphelion', value: findApsis(getMonthStart(7) + 3) },
    ],
  };
}

/** Returns the jdUt in `orbitYear` at which the Sun has `solarLongitudeDeg`, within 15 minutes. */
export function findOrbitDate({ longitudeRows }, solarLongitudeDeg) {
  const [firstDeg] = longitudeRows[0];
  return interpolateTable(longitudeRows, firstDeg + normalizeDegrees(solarLongitudeDeg - firstDeg));
}

function getSeasonName(solarLongitudeDeg, latitudeDeg, tiltDeg) {
  if (tiltDeg === 0) return 'none';
  if (Math.abs(latitudeDeg) < tiltDeg) return 'tropics';
  const quadrant = Math.floor((solarLongitudeDeg + LONGITUDE_TOLERANCE_DEG) / 90);
  return SEASON_NAMES[computeModulo(quadrant + (latitudeDeg < 0 ? 2 : 0), 4)];
}

/** Returns the sunlight at `latitudeDeg` on an Earth with its real orbit and the given tilt. */
export function computeSeasonState({ jdUt, latitudeDeg, tiltDeg }) {
  const { longitudeDeg, distanceAu } = computeSun(jdUt);
  const declinationDeg = computeOrbitDeclination(longitudeDeg, tiltDeg);
  return {
    solarLongitudeDeg: longitudeDeg,
    declinationDeg,
    distanceAu,
    distanceMillionKm: (distanceAu * AU_KM) / 1e6,
    dayLengthHours: computeDayLengthHours(declinationDeg, latitudeDeg),
    longestDayHours: computeDayLengthHours(tiltDeg, Math.abs(latitudeDeg)),
    noonAltitudeDeg: computeTransitAltitude(declinationDeg, latitudeDeg),
    seasonName: getSeasonName(longitudeDeg, latitudeDeg, tiltDeg),
  };
}

/** Returns Earth's north pole in the ecliptic frame, whose x axis is the March equinox. */
export function computeEarthAxis(tiltDeg) {
  return [0, Math.sin(tiltDeg * DEG_TO_RAD), Math.cos(tiltDeg * DEG_TO_RAD)];
}

/** Returns Earth's heliocentric position in AU, in the ecliptic frame. */
export function computeEarthPosition({ solarLongitudeDeg, distanceAu }) {
  const longitudeRad = solarLongitudeDeg * DEG_TO_RAD;
  return [-distanceAu * Math.cos(longitudeRad), -distanceAu * Math.sin(longitudeRad), 0];
}

export function listOrbitPositions({ startJdUt, endJdUt }, segmentCount) {
  return sampleRange(startJdUt, endJdUt, segmentCount, (jdUt) => {
    const { longitudeDeg, distanceAu } = computeSun(jdUt);
    return computeEarthPosition({ solarLongitudeDeg: longitudeDeg, distanceAu });
  });
}

/** Returns { [goalId]: isMet }, in the order in which the goals are offered. */
export function evaluateSeasonGoals(state, tiltDeg) {
  const hasLongDays = state.longestDayHours > computeDayLengthHours(0, 0) && tiltDeg > 0;
  return {
    longestDay: hasLongDays && state.longestDayHours - state.dayLengthHours < 1 / 60,
    perihelion: state.distanceMillionKm < 147.125,
    midnightSun: tiltDeg > 0 && state.dayLengthHours === 24,
    noSeasons: tiltDeg === 0,
  };
}
