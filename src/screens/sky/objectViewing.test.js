import { AMESBURY } from '../../../test/places';
import { parseJulianDay } from '../../../test/time';
import { findObjectViewing } from './objectViewing';

const WINTER_NOON_JD = parseJulianDay('2026-12-14T12:00Z');

// Sirius, at 6h 46m, crosses the meridian of 1.8° W at 01:18 UT on 15 December.
test('a winter star is best at its transit in the coming night', () => {
  expect(findObjectViewing('star:32349', WINTER_NOON_JD, AMESBURY)).toEqual({
    jdUt: expect.closeTo(parseJulianDay('2026-12-15T01:18Z'), 2),
    needsDarkSky: false,
  });
});

test('Orion in June is up only by day', () => {
  const jdUt = parseJulianDay('2026-06-21T22:00Z');
  expect(findObjectViewing('constellation:Ori', jdUt, AMESBURY).needsDarkSky).toBe(true);
});

test.each(['star:30438', 'pole:south', 'supernova:1054'])('%s has no viewing', (objectId) => {
  expect(findObjectViewing(objectId, WINTER_NOON_JD, AMESBURY)).toBeNull();
});

// Shaula, at −37.1°, culminates 1.7° high, near 01:50 UT in the middle of May.
test('a star that only skims the horizon at night leaves daylight on', () => {
  const jdUt = parseJulianDay('2027-05-18T20:00Z');
  expect(findObjectViewing('star:85927', jdUt, AMESBURY).needsDarkSky).toBe(false);
});
