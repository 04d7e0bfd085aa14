import { Body, DefineStar, SearchHourAngle, SearchRiseSet } from 'astronomy-engine';
import {
  computeErrorSeconds,
  createEngineObserver,
  createEngineTime,
  getEngineBody,
} from '../../test/astronomyEngine';
import { getRowObserver, readReferenceTable } from '../../test/referenceTables';
import { computeHorizontalPosition } from './bodies';
import { SECONDS_PER_DAY, convertToJulianDay } from './calendar';
import { createAstronomicalTime } from './deltaT';
import { findRiseSet, findTrackRiseSet, findTransit } from './riseSet';
import { FLAT_SKYLINE } from './skyline';
import { createStarTrack } from './tracks';

const OBSERVER = { lat: 51.18, lon: -1.83, elevationM: 0 };
const ENGINE_OBSERVER = createEngineObserver(OBSERVER);
const START_JD_UT = convertToJulianDay({ year: 2024, month: 1, day: 1 });
const ENGINE_START = createEngineTime(START_JD_UT);

function findStarRiseSet(star) {
  return findTrackRiseSet(null, createStarTrack(star, START_JD_UT, OBSERVER), null, START_JD_UT);
}

describe('against the reference table', () => {
  const events = readReferenceTable('rise_set').flatMap((row) => {
    const { riseJdUt, setJdUt } = findRiseSet(row.body, row.start_jd_ut, getRowObserver(row));
    return [
      { actualJdUt: riseJdUt, expectedJdUt: row.rise_jd_ut },
      { actualJdUt: setJdUt, expectedJdUt: row.set_jd_ut },
    ];
  });

  test('the same events are absent', () => {
    expect(events.map(({ actualJdUt }) => actualJdUt === null)).toEqual(
      events.map(({ expectedJdUt }) => expectedJdUt === null),
    );
  });

  test('every event is within 30 s, grazing and polar ones included', () => {
    const errorsDays = events.map((event) => Math.abs(event.actualJdUt - event.expectedJdUt));
    expect(Math.max(...errorsDays) * SECONDS_PER_DAY).toBeLessThan(30);
  });
});

test.each([90, -90])('the Sun rises once and sets once a year at latitude %i', (lat) => {
  const days = Array.from({ length: 365 }, (_, dayIndex) =>
    findRiseSet('sun', START_JD_UT + dayIndex, { lat, lon: 0, elevationM: 0 }),
  );
  expect(days.filter(({ riseJdUt }) => riseJdUt !== null)).toHaveLength(1);
  expect(days.filter(({ setJdUt }) => setJdUt !== null)).toHaveLength(1);
});

test('finds the next lunar transit on every day of a month, even if it is over 24 hours away', () => {
  for (let jdUt = START_JD_UT; jdUt < START_JD_UT + 31; jdUt += 1) {
    const expected = SearchHourAngle(Body.Moon, ENGINE_OBSERVER, 0, createEngineTime(jdUt)).time;
    expect(computeErrorSeconds(findTransit('moon', jdUt, OBSERVER), expected)).toBeLessThan(2);
  }
});

test('the rise of a star matches astronomy-engine', () => {
  DefineStar(Body.Star1, 100 / 15, -16, 1000);
  const expected = SearchRiseSet(Body.Star1, ENGINE_OBSERVER, 1, ENGINE_START, 1);
  const { riseJdUt } = findStarRiseSet({ raJ2000: 100, decJ2000: -16 });
  expect(computeErrorSeconds(riseJdUt, expected)).toBeLessThan(5);
});

test('a circumpolar star neither rises nor sets', () => {
  expect(findStarRiseSet({ raJ2000: 0, decJ2000: 80 })).toEqual({
    riseJdUt: null,
    setJdUt: null,
  });
});

describe('over a skyline', () => {
  const APRIL_JD_UT = convertToJulianDay({ year: 2024, month: 4, day: 20 });
  const findEvents = (body, skyline) => findRiseSet(body, APRIL_JD_UT, { ...OBSERVER, skyline });

  test.each([
    ['sun', 'riseJdUt', 1],
    ['sun', 'setJdUt', -1],
    ['moon', 'riseJdUt', 1],
    ['moon', 'setJdUt', -1],
  ])('%s %s matches astronomy-engine if the skyline is flat', (body, field, direction) => {
    const startTime = createEngineTime(APRIL_JD_UT);
    const expected = SearchRiseSet(getEngineBody(body), ENGINE_OBSERVER, direction, startTime, 1);
    expect(computeErrorSeconds(findEvents(body, FLAT_SKYLINE)[field], expected)).toBeLessThan(10);
  });

  test.each(['riseJdUt', 'setJdUt'])(
    'a peak that hides the Sun at noon does not change %s',
    (field) => {
      const skyline = [
        [130, 0],
        [180, 60],
        [230, 0],
      ];
      expect(findEvents('sun', skyline)[field]).toBeCloseTo(
        findEvents('sun', FLAT_SKYLINE)[field],
        5,
      );
    },
  );

  test('there is no sunrise if the skyline is higher than the noon Sun', () => {
    expect(findEvents('sun', [[0, 55]]).riseJdUt).toBeNull();
  });

  test('the Sun rises in the afternoon if a wall hides it until then', () => {
    const skyline = [
      [0, 70],
      [200, 70],
      [200.01, 0],
      [359, 0],
    ];
    const riseTime = createAstronomicalTime(findEvents('sun', skyline).riseJdUt);
    expect(computeHorizontalPosition('sun', riseTime, OBSERVER).azimuthDeg).toBeCloseTo(200, 1);
  });

  test('the first gleam is through a slot that the Sun passes in half a minute', () => {
    const skyline = [
      [89.99, 30],
      [90, 0],
      [90.1, 0],
      [90.11, 30],
    ];
    const riseTime = createAstronomicalTime(findEvents('sun', skyline).riseJdUt);
    expect(computeHorizontalPosition('sun', riseTime, OBSERVER).azimuthDeg).toBeCloseTo(90, 1);
  });
});
