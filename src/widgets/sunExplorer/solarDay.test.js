import { Body, Observer, SearchRiseSet } from 'astronomy-engine';

import { AMESBURY, KIRITIMATI, SYDNEY, TROMSO } from '../../../test/places';
import { TEST_NOW_JD_UT } from '../../../test/time';
import { J2000_JD } from '../../astronomy';
import { computeDiurnalDirection } from '../../astronomy/diurnalCircle';
import { formatDayMonth } from '../../utils/formatTime';
import { createDomeView, findHourAngleAtPoint } from './domeGeometry';
import { computeSunState, createSolarDay, createSolarYear } from './solarDay';

const MARCH_20_INDEX = 78;
const JUNE_21_INDEX = 171;
const DECEMBER_21_INDEX = 354;

const createDay = (place, dayIndex) =>
  createSolarDay(createSolarYear(TEST_NOW_JD_UT, place), dayIndex);

describe.each([AMESBURY, SYDNEY, KIRITIMATI])('at $name', (place) => {
  test('a day index is the local calendar day', () => {
    expect(formatDayMonth(createDay(place, JUNE_21_INDEX).noonJdUt, place)).toBe('21 June');
  });

  test.each([
    ['sunrise', 1],
    ['sunset', -1],
  ])('%s is within 10 s of astronomy-engine', (eventName, direction) => {
    const day = createDay(place, JUNE_21_INDEX);
    const observer = new Observer(place.lat, place.lon, 0);
    const expected = SearchRiseSet(Body.Sun, observer, direction, day.noonJdUt - 0.5 - J2000_JD, 1);
    expect(86_400 * Math.abs(day[eventName].jdUt - J2000_JD - expected.ut)).toBeLessThan(10);
  });

  test.each([-170, -45, 0, 100])(
    'a finger on the Sun at hour angle %i° leaves it there',
    (hourAngleDeg) => {
      const direction = computeDiurnalDirection(-20, place.lat, hourAngleDeg);
      const point = createDomeView(place.lat).projectVector(direction);
      expect(findHourAngleAtPoint(point, -20, place.lat)).toBeCloseTo(hourAngleDeg, 6);
    },
  );
});

test('the noon shadow at an equinox is the tangent of the latitude', () => {
  const day = createDay({ ...AMESBURY, lat: 45 }, MARCH_20_INDEX);
  expect(computeSunState(day, 0).shadowRatio).toBeCloseTo(1, 2);
});

test.each([
  [JUNE_21_INDEX, 24],
  [DECEMBER_21_INDEX, 0],
])('day %i in Tromsø has %i hours of Sun and no events', (dayIndex, dayLengthHours) => {
  expect(createDay(TROMSO, dayIndex)).toMatchObject({
    sunrise: null,
    sunset: null,
    dayLengthHours,
  });
});
