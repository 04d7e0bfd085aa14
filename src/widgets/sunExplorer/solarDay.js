import {
  DEG_TO_RAD,
  applyRefraction,
  computeEclipticPosition,
  computeObliquity,
  convertVectorToHorizontal,
  findSeasonEvents,
  findTransit,
} from '../../astronomy';
import { computeDayLengthHours } from '../../astronomy/diurnalCircle';
import { findUpIntervals } from '../../astronomy/riseSet';
import { createBodyTracks } from '../../astronomy/tracks';
import { convertLocalToJulianDay, getLocalDateTime } from '../../utils/localTime';
import { listIntegers, sampleRange } from '../../utils/ranges';

const YEAR_SEGMENT_COUNT = 73;

// ΔT, about a minute today, changes the declination by under 0.001°.
const computeSunDeclination = (jdUt) => computeEclipticPosition('sun', jdUt).decDeg;

/** Describes the calendar year of `nowJdUt` at `place`. A day index is 0 on 1 January. */
export function createSolarYear(nowJdUt, place) {
  const { year } = getLocalDateTime(nowJdUt, place);
  const getNoonJdUt = ({ month, day }) =>
    convertLocalToJulianDay({ year, month, day, hour: 12 }, place);
  const firstNoonJdUt = getNoonJdUt({ month: 1, day: 1 });
  const getDayIndex = (date) => Math.round(getNoonJdUt(date) - firstNoonJdUt);
  const lastDayIndex = getDayIndex({ month: 12, day: 31 });

  return {
    place,
    firstNoonJdUt,
    lastDayIndex,
    todayIndex: getDayIndex(getLocalDateTime(nowJdUt, place)),
    obliquityDeg: computeObliquity(nowJdUt),
    midMonthIndices: listIntegers(1, 12).map((month) => getDayIndex({ month, day: 15 })),
    seasons: Object.entries(findSeasonEvents(year)).map(([id, { jdUt }]) => ({
      id,
      value: getDayIndex(getLocalDateTime(jdUt, place)),
    })),
    dayLengthPoints: sampleRange(0, lastDayIndex, YEAR_SEGMENT_COUNT, (dayIndex) => ({
      x: dayIndex,
      y: computeDayLengthHours(computeSunDeclination(firstNoonJdUt + dayIndex), place.lat),
    })),
  };
}

/**
 * Describes the 24 hours around the solar noon of `dayIndex`, over a level horizon. `sunrise` and
 * `sunset` are { jdUt, azimuthDeg, hourAngleDeg }, or null for an event that does not occur.
 */
export function createSolarDay({ place, firstNoonJdUt }, dayIndex) {
  const noonJdUt = findTransit('sun', firstNoonJdUt + dayIndex - 0.5, place);
  const interval = { startJdUt: noonJdUt - 0.5, endJdUt: noonJdUt + 0.5 };
  const track = createBodyTracks(['sun'], interval, place).sun;
  const [daylight] = findUpIntervals('sun', track, null, interval).sort(
    (a, b) => b.endJdUt - b.startJdUt - (a.endJdUt - a.startJdUt),
  );
  const createEvent = (jdUt) => ({
    jdUt,
    azimuthDeg: convertVectorToHorizontal(track(jdUt)).azimuthDeg,
    hourAngleDeg: 360 * (jdUt - noonJdUt),
  });

  return {
    noonJdUt,
    track,
    declinationDeg: computeSunDeclination(noonJdUt),
    sunrise: daylight?.startJdUt > interval.startJdUt ? createEvent(daylight.startJdUt) : null,
    sunset: daylight?.endJdUt < interval.endJdUt ? createEvent(daylight.endJdUt) : null,
    dayLengthHours: daylight ? 24 * (daylight.endJdUt - daylight.startJdUt) : 0,
  };
}

/**
 * Returns the Sun's { jdUt, azimuthDeg, altitudeDeg (apparent), isUp, shadowRatio } on `solarDay`.
 * `shadowRatio` is a shadow's length over its object's height: Infinity with the Sun's centre on
 * or below the horizon.
 */
export function computeSunState(
  { noonJdUt, track, sunrise, sunset, dayLengthHours },
  hourAngleDeg,
) {
  const jdUt = noonJdUt + hourAngleDeg / 360;
  const position = convertVectorToHorizontal(track(jdUt));
  const altitudeDeg = applyRefraction(position.altitudeDeg);
  return {
    jdUt,
    azimuthDeg: position.azimuthDeg,
    altitudeDeg,
    isUp:
      dayLengthHours > 0 &&
      hourAngleDeg >= (sunrise?.hourAngleDeg ?? -180) &&
      hourAngleDeg <= (sunset?.hourAngleDeg ?? 180),
    shadowRatio: altitudeDeg > 0 ? 1 / Math.tan(altitudeDeg * DEG_TO_RAD) : Infinity,
  };
}
