import { BERLIN, GREENWICH, NEW_YORK, SYDNEY } from '../../test/places';
import { createRandomGenerator } from '../../test/random';
import { parseJulianDay } from '../../test/time';
import {
  convertLocalToJulianDay,
  getLocalDateTime,
  listDaysOfMonth,
  replaceLocalFields,
} from './localTime';

test.each([
  ['2026-01-15T12:00Z', BERLIN, { day: 15, hour: 13, minute: 0, weekday: 3 }],
  ['2026-07-15T12:00Z', BERLIN, { day: 15, hour: 14, minute: 0 }],
  ['2026-01-15T13:00Z', SYDNEY, { day: 16, hour: 0, minute: 0 }],
  ['2026-01-15T12:00Z', { lat: 1.87, lon: -157.43 }, { day: 16, hour: 2, minute: 0 }],
  ['2026-01-15T12:00Z', { lat: 27.72, lon: 85.32 }, { day: 15, hour: 17, minute: 45 }],
])('%s is shown in the civil time of %j', (isoText, place, expected) => {
  expect(getLocalDateTime(parseJulianDay(isoText), place)).toMatchObject(expected);
});

test('an instant before 1970 is shown in local mean time', () => {
  const localTime = getLocalDateTime(parseJulianDay('1969-07-15T12:00Z'), BERLIN);
  expect(localTime).toMatchObject({ hour: 12, minute: 53 });
});

test('a zone that the phone does not know is shown in local mean time', () => {
  const place = { ...BERLIN, timeZone: 'Europe/Unknown' };
  expect(getLocalDateTime(parseJulianDay('2026-07-15T12:00Z'), place).hour).toBe(12);
});

test('a time that a clock change skips moves forward', () => {
  const jdUt = convertLocalToJulianDay({ year: 2026, month: 3, day: 8, hour: 2 }, NEW_YORK);
  expect(jdUt).toBeCloseTo(parseJulianDay('2026-03-08T03:00-04:00'), 6);
});

test('a time that a clock change repeats is its first occurrence', () => {
  const jdUt = convertLocalToJulianDay({ year: 2026, month: 10, day: 25, hour: 2 }, BERLIN);
  expect(jdUt).toBeCloseTo(parseJulianDay('2026-10-25T02:00+02:00'), 6);
});

test('October 1582 goes from the 4th to the 15th', () => {
  expect(listDaysOfMonth(1582, 10).slice(2, 6)).toEqual([3, 4, 15, 16]);
});

test('choosing February on 31 January gives its last day', () => {
  const jdUt = replaceLocalFields(parseJulianDay('2024-01-31T21:00Z'), { month: 2 }, GREENWICH);
  expect(jdUt).toBeCloseTo(parseJulianDay('2024-02-29T21:00Z'), 6);
});

test('local dates round-trip over the whole date range and globe', () => {
  const getRandomNumber = createRandomGenerator(1);
  for (let index = 0; index < 2000; index += 1) {
    const place = { lat: getRandomNumber(-90, 90), lon: getRandomNumber(-180, 180) };
    const earliestJdUt = index % 2 === 0 ? -3757326.5 : 2440590;
    const localTime = getLocalDateTime(getRandomNumber(earliestJdUt, 2462000), place);
    expect(getLocalDateTime(convertLocalToJulianDay(localTime, place), place)).toEqual(localTime);
  }
});
