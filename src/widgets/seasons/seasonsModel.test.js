import { Observer, SearchRiseSet } from 'astronomy-engine';

import { parseJulianDay } from '../../../test/time';
import { computeDotProduct } from '../../astronomy';
import { listIntegers, sampleRange } from '../../utils/ranges';
import {
  computeEarthAxis,
  computeEarthPosition,
  computeSeasonState,
  createOrbitYear,
  evaluateSeasonGoals,
  findOrbitDate,
} from './seasonsModel';

// Swiss Ephemeris 2.10.
const SEASON_STARTS = [
  [0, '2000-03-20T07:35Z'],
  [90, '2000-06-21T01:48Z'],
  [180, '2000-09-22T17:28Z'],
  [270, '2000-12-21T13:37Z'],
];
const TILT_DEG = 23.439;
const orbitYear = createOrbitYear(parseJulianDay('2000-05-05T00:00Z'));

const getEventJdUt = (eventId) => orbitYear.events.find(({ id }) => id === eventId).value;
const computeEventState = (eventId, latitudeDeg, tiltDeg = TILT_DEG) =>
  computeSeasonState({ jdUt: getEventJdUt(eventId), latitudeDeg, tiltDeg });

test('the default tilt is the obliquity of the year', () => {
  expect(orbitYear.obliquityDeg).toBeCloseTo(TILT_DEG, 3);
});

test.each(SEASON_STARTS)('solar longitude %i° is within 15 minutes of %s', (longitudeDeg, iso) => {
  const errorDays = findOrbitDate(orbitYear, longitudeDeg) - parseJulianDay(iso);
  expect(Math.abs(errorDays) * 1440).toBeLessThan(15);
});

test.each([
  ['perihelion', '2000-01-03T05:00Z', 147.1],
  ['aphelion', '2000-07-04T00:00Z', 152.1],
])('%s is near %s, at %f million km', (eventId, iso, expectedMillionKm) => {
  expect(getEventJdUt(eventId)).toBeCloseTo(parseJulianDay(iso), 0);
  expect(computeEventState(eventId, 0).distanceMillionKm).toBeCloseTo(expectedMillionKm, 1);
});

test.each([
  [51.48, '2000-06-21'],
  [51.48, '2000-12-21'],
  [59.91, '2000-03-20'],
  [-33.87, '2000-06-21'],
  [0, '2000-10-10'],
])(
  'day length at latitude %f on %s is within a minute of Astronomy Engine',
  (latitudeDeg, date) => {
    const [rise, set] = [1, -1].map((direction) =>
      SearchRiseSet('Sun', new Observer(latitudeDeg, 0, 0), direction, new Date(date), 1),
    );
    const jdUt = parseJulianDay(`${date}T12:00Z`);
    const { dayLengthHours } = computeSeasonState({ jdUt, latitudeDeg, tiltDeg: TILT_DEG });
    expect(Math.abs(dayLengthHours - 24 * (set.ut - rise.ut))).toBeLessThan(1 / 60);
  },
);

test.each([
  [70, 24],
  [90, 24],
  [-70, 0],
  [-90, 0],
])('latitude %i has %i hours of daylight at the June solstice', (latitudeDeg, expectedHours) => {
  expect(computeEventState('juneSolstice', latitudeDeg).dayLengthHours).toBe(expectedHours);
});

test('the June Sun is overhead at noon on the Tropic of Cancer', () => {
  expect(computeEventState('juneSolstice', 23.44).noonAltitudeDeg).toBeCloseTo(90, 1);
});

test('with no tilt, every day of the year has the same length and noon altitude', () => {
  const days = sampleRange(orbitYear.startJdUt, orbitYear.endJdUt, 12, (jdUt) => {
    const state = computeSeasonState({ jdUt, latitudeDeg: 51, tiltDeg: 0 });
    return `${state.dayLengthHours.toFixed(1)} h, ${state.noonAltitudeDeg}°`;
  });
  expect([...new Set(days)]).toEqual(['12.2 h, 39°']);
});

test('the north pole leans toward the Sun in June', () => {
  const position = computeEarthPosition(computeEventState('juneSolstice', 0));
  expect(computeDotProduct(computeEarthAxis(TILT_DEG), position)).toBeLessThan(-0.39);
});

test.each([
  [51, 'winter'],
  [-34, 'summer'],
  [5, 'tropics'],
])('the season at perihelion at latitude %i is "%s"', (latitudeDeg, expectedName) => {
  expect(computeEventState('perihelion', latitudeDeg).seasonName).toBe(expectedName);
});

describe('goals', () => {
  const listMetGoals = (state, tiltDeg) =>
    Object.entries(evaluateSeasonGoals(state, tiltDeg)).flatMap(([id, isMet]) => (isMet ? id : []));

  test.each([
    ['juneSolstice', 51, TILT_DEG, ['longestDay']],
    ['juneSolstice', -34, TILT_DEG, []],
    ['decemberSolstice', -34, TILT_DEG, ['longestDay']],
    ['aphelion', 51, TILT_DEG, []],
    ['juneSolstice', 70, TILT_DEG, ['longestDay', 'midnightSun']],
    ['juneSolstice', 90, 0, ['noSeasons']],
  ])('%s at latitude %i and tilt %f meets %j', (eventId, latitudeDeg, tiltDeg, expectedIds) => {
    expect(listMetGoals(computeEventState(eventId, latitudeDeg, tiltDeg), tiltDeg)).toEqual(
      expectedIds,
    );
  });

  test('perihelion meets its goal in every year to 2100', () => {
    const failingYears = listIntegers(2025, 2100).filter((year) => {
      const { events } = createOrbitYear(parseJulianDay(`${year}-06-01T00:00Z`));
      const jdUt = events.find(({ id }) => id === 'perihelion').value;
      const state = computeSeasonState({ jdUt, latitudeDeg: 51, tiltDeg: TILT_DEG });
      return !evaluateSeasonGoals(state, TILT_DEG).perihelion;
    });
    expect(failingYears).toEqual([]);
  });
});
