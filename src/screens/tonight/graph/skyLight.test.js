import { AMESBURY } from '../../../../test/places';
import { TEST_NOW_JD_UT, parseJulianDay } from '../../../../test/time';
import { createNearestNight } from '../../../astronomy/night/night';
import { getSitePlace, getSites } from '../../../content/sites';
import { getSkyLight } from './skyLight';

// The Sun sets at 15:59, and passes -6°, -12° and -18° at about 16:39, 17:22 and 18:03.
test.each([
  ['16:20', 'civil'],
  ['17:00', 'nautical'],
  ['17:45', 'astronomical'],
  ['18:20', 'night'],
])('at %s on 14 December in Amesbury the level is %s', (clockTime, expectedName) => {
  const night = createNearestNight(TEST_NOW_JD_UT, AMESBURY);
  expect(getSkyLight(night, parseJulianDay(`2026-12-14T${clockTime}Z`)).name).toBe(expectedName);
});

test('it is still daylight when the Sun sets behind the mountains of Machu Picchu', () => {
  const night = createNearestNight(TEST_NOW_JD_UT, getSitePlace('machu-picchu'));
  expect(getSkyLight(night, night.startJdUt).name).toBe('day');
});

test.each(getSites())('both ends of a night at $id have a level', ({ id }) => {
  const night = createNearestNight(TEST_NOW_JD_UT, getSitePlace(id));
  expect(getSkyLight(night, night.startJdUt)).toBeDefined();
  expect(getSkyLight(night, night.endJdUt)).toBeDefined();
});
