import { Body, DefineStar, SearchHourAngle, SearchRiseSet } from 'astronomy-engine';
import {
  computeErrorSeconds,
  createEngineObserver,
  createEngineTime,
} from '../../test/astronomyEngine';
import { getRowObserver, readReferenceTable } from '../../test/referenceTables';
import { SECONDS_PER_DAY, convertToJulianDay } from './calendar';
import { findRiseSet, findStarRiseSet, findTransit } from './riseSet';

const OBSERVER = { lat: 51.18, lon: -1.83, elevationM: 0 };
const ENGINE_OBSERVER = createEngineObserver(OBSERVER);
const START_JD_UT = convertToJulianDay({ year: 2024, month: 1, day: 1 });
const ENGINE_START = createEngineTime(START_JD_UT);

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
  const { riseJdUt } = findStarRiseSet({ raJ2000: 100, decJ2000: -16 }, START_JD_UT, OBSERVER);
  expect(computeErrorSeconds(riseJdUt, expected)).toBeLessThan(5);
});

test('a circumpolar star neither rises nor sets', () => {
  expect(findStarRiseSet({ raJ2000: 0, decJ2000: 80 }, START_JD_UT, OBSERVER)).toEqual({
    riseJdUt: null,
    setJdUt: null,
  });
});
