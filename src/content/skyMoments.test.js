import { AMESBURY, SYDNEY, TROMSO } from '../../test/places';
import { createRandomGenerator } from '../../test/random';
import { TEST_NOW_JD_UT, parseJulianDay } from '../../test/time';
import {
  applyRefraction,
  computeHorizontalPosition,
  convertToJulianDay,
  createAstronomicalTime,
  removeRefraction,
} from '../astronomy';
import { computeGleamAzimuth } from '../astronomy/gleamAzimuth';
import { formatFullDate } from '../utils/formatTime';
import { getLocalDateTime } from '../utils/localTime';
import { getSitePlace } from './sites';
import { findSeasonSunEvent, resolveMoment, SEASON_LONGITUDES_DEG } from './skyMoments';

const [JUNE, DECEMBER] = ['juneSolstice', 'decemberSolstice'];

const getMidyearJdUt = (year) => convertToJulianDay({ year, month: 7, day: 1 });
const findSunrise = (season, place, jdUt) =>
  findSeasonSunEvent({ season, event: 'rise' }, place, jdUt);
const computeSunPosition = (jdUt, place) =>
  computeHorizontalPosition('sun', createAstronomicalTime(jdUt), place);

// Expected azimuths were computed outside the app, with Bennett's refraction formula.
describe('reference azimuths', () => {
  test.each([
    ['stonehenge', JUNE, -2499, 49.33, '14 July 2500 BC (Julian)'],
    ['stonehenge', JUNE, 2026, 50.35, '21 June 2026'],
    ['newgrange', DECEMBER, -3199, 133.76, '14 January 3200 BC (Julian)'],
  ])('first gleam at %s, %s of %d', (siteId, season, year, expectedAzimuthDeg, expectedDate) => {
    const place = getSitePlace(siteId);
    const { jdUt, azimuthDeg } = findSunrise(season, place, getMidyearJdUt(year));
    expect(Math.abs(azimuthDeg - expectedAzimuthDeg)).toBeLessThan(0.1);
    expect(formatFullDate(jdUt, place)).toBe(expectedDate);
  });

  test.each([
    ['stonehenge', JUNE, 'rise', -2499, 0.57, 49.8],
    ['stonehenge', DECEMBER, 'set', -2499, 0.47, 229.6],
    ['newgrange', DECEMBER, 'rise', -3199, 0.85, 134.3],
    ['giza', JUNE, 'set', -2499, 4, 295.6],
    ['karnak', DECEMBER, 'rise', -1949, 0, 116.4],
    ['karnak', JUNE, 'set', -1949, 3.5, 295],
    ['machu-picchu', JUNE, 'rise', 1450, 13.7, 61.4],
    ['chaco-canyon', JUNE, 'rise', 1100, 5, 64.2],
    ['chankillo', JUNE, 'rise', -299, 5, 64.9],
    ['chankillo', DECEMBER, 'rise', -299, 10, 112.6],
    ['goseck', DECEMBER, 'rise', -4799, 0.5, 130.8],
    ['goseck', DECEMBER, 'set', -4799, 0.5, 229.2],
    ['cahokia', JUNE, 'rise', 1100, 0.5, 59.2],
    ['cahokia', DECEMBER, 'rise', 1100, 0.5, 120.8],
    ['taosi', DECEMBER, 'rise', -2099, 5.81, 125.1],
    ['taosi', JUNE, 'rise', -2099, 1.27, 60.7],
  ])(
    'the Sun’s centre at %s, %s %s',
    (siteId, season, event, year, altitudeDeg, expectedAzimuthDeg) => {
      const place = getSitePlace(siteId);
      const { jdUt } = resolveMoment({ year, season, event, altitudeDeg }, place);
      expect(
        Math.abs(computeSunPosition(jdUt, place).azimuthDeg - expectedAzimuthDeg),
      ).toBeLessThan(0.3);
    },
  );

  test.each([
    ['giza', 'set', 4.2, 267.7],
    ['angkor-wat', 'rise', 6.9, 91.6],
    ['chaco-canyon', 'rise', 2, 91.2],
    ['callanish', 'set', 0.5, 270],
    ['mnajdra', 'rise', 4, 92.8],
    ['cahokia', 'rise', 0.5, 90],
    ['taosi', 'rise', 4.27, 93],
    ['ahu-akivi', 'set', -0.35, 269.5],
  ])(
    'the Sun’s centre at %s, %s at declination 0',
    (siteId, event, altitudeDeg, expectedAzimuthDeg) => {
      const SOLAR_RADIUS_DEG = 0.267;
      const limbAltitudeDeg = applyRefraction(removeRefraction(altitudeDeg) + SOLAR_RADIUS_DEG);
      const azimuthDeg = computeGleamAzimuth({
        body: 'sun',
        event,
        declinationDeg: 0,
        latitudeDeg: getSitePlace(siteId).lat,
        skyline: [[0, limbAltitudeDeg]],
      });
      expect(Math.abs(azimuthDeg - expectedAzimuthDeg)).toBeLessThan(0.3);
    },
  );
});

describe('the occurrence of a season', () => {
  test('a second search from the result changes nothing, at any place and year', () => {
    const getRandomNumber = createRandomGenerator(7);
    for (let index = 0; index < 100; index += 1) {
      const place = { ...AMESBURY, lat: getRandomNumber(-90, 90), lon: getRandomNumber(-180, 180) };
      const request = {
        season: Object.keys(SEASON_LONGITUDES_DEG)[index % 4],
        event: index % 3 ? 'rise' : 'set',
      };
      const first = findSeasonSunEvent(
        request,
        place,
        getRandomNumber(getMidyearJdUt(-14999), TEST_NOW_JD_UT),
      );
      expect(findSeasonSunEvent(request, place, first.jdUt)).toEqual(first);
    }
  });

  test('a second search changes nothing while the solstice straddles New Year', () => {
    const months = new Set();
    for (let year = -1400; year < -1100; year += 1) {
      const first = findSunrise(DECEMBER, AMESBURY, getMidyearJdUt(year));
      months.add(getLocalDateTime(first.jdUt, AMESBURY).month);
      expect(findSunrise(DECEMBER, AMESBURY, first.jdUt)).toEqual(first);
    }
    expect(months).toEqual(new Set([1, 12]));
  });

  test.each([-14999, -2999, 1582, 2026])('all four stay inside year %d from either end', (year) => {
    const yearEnds = [
      { month: 1, day: 1 },
      { month: 12, day: 31 },
    ].map((date) => convertToJulianDay({ year, ...date, hour: 12 }));
    const years = Object.keys(SEASON_LONGITUDES_DEG).flatMap((season) =>
      yearEnds.map(
        (jdUt) => getLocalDateTime(findSunrise(season, AMESBURY, jdUt).jdUt, AMESBURY).year,
      ),
    );
    expect(new Set(years)).toEqual(new Set([year]));
  });

  // The December solstice of 2026 is at 20:50 UT on the 21st.
  test.each([
    ['21 December 2026', AMESBURY],
    ['22 December 2026', SYDNEY],
  ])('falls on the civil date, %s', (expectedDate, place) => {
    expect(formatFullDate(findSunrise(DECEMBER, place, TEST_NOW_JD_UT).jdUt, place)).toBe(
      expectedDate,
    );
  });

  test.each([
    [JUNE, 'alwaysUp', '21 June 2026'],
    [DECEMBER, 'alwaysDown', '21 December 2026'],
  ])('in Tromsø the %s Sun is %s', (season, expectedOutcome, expectedDate) => {
    const { outcome, jdUt } = findSunrise(season, TROMSO, TEST_NOW_JD_UT);
    expect([outcome, formatFullDate(jdUt, TROMSO)]).toEqual([expectedOutcome, expectedDate]);
  });
});

describe('resolveMoment', () => {
  test.each([
    [
      'a date and a civil hour',
      { year: 2020, month: 7, day: 1, hour: 21.5 },
      '2020-07-01T20:30:00Z',
    ],
    ['a date without a year', { month: 2, day: 3, hour: 6 }, '2026-02-03T06:00:00Z'],
    ['an hour alone', { hour: 23 }, '2026-12-14T23:00:00Z'],
    ['offsets', { hour: 23, offsetDays: -2, offsetMinutes: 15 }, '2026-12-12T23:15:00Z'],
  ])('resolves %s', (_, moment, expectedIso) => {
    expect(resolveMoment(moment, AMESBURY, TEST_NOW_JD_UT).jdUt).toBeCloseTo(
      parseJulianDay(expectedIso),
      6,
    );
  });
});
