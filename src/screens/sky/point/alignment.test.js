import { AngleFromSun } from 'astronomy-engine';

import { createEngineTime, getEngineBody } from '../../../../test/astronomyEngine';
import { AMESBURY } from '../../../../test/places';
import { TEST_NOW_JD_UT, parseJulianDay } from '../../../../test/time';
import { createAstronomicalTime } from '../../../astronomy';
import { getSkyObject } from '../../../content/skyObjects';
import { computeAlignment, listAlignmentTargets } from './alignment';

const listTargets = (jdUt) => listAlignmentTargets(createAstronomicalTime(jdUt), AMESBURY);

test('a December evening offers Saturn and bright stars, but not the setting Moon', () => {
  const names = listTargets(TEST_NOW_JD_UT).map(({ id }) => getSkyObject(id).name);
  expect(names).toEqual(['Saturn', 'Vega', 'Capella', 'Rigel', 'Procyon', 'Betelgeuse']);
});

test('no noon of a year offers the Sun or anything near it', () => {
  const noonsJdUt = Array.from(
    { length: 365 },
    (_, index) => parseJulianDay('2027-01-01T12:00Z') + index,
  );
  const elongationsDeg = noonsJdUt.flatMap((jdUt) =>
    listTargets(jdUt).map(({ id }) => AngleFromSun(getEngineBody(id), createEngineTime(jdUt))),
  );
  expect(elongationsDeg.length).toBeGreaterThan(100);
  expect(Math.min(...elongationsDeg)).toBeGreaterThan(19.9);
});

test('the correction takes the short way across north', () => {
  const alignment = computeAlignment(
    { azimuthDeg: 350, altitudeDeg: 42 },
    { azimuthDeg: 15, altitudeDeg: 40 },
  );
  expect(alignment).toEqual({ correctionDeg: 25 });
});

test.each([
  [20, 'tooLow'],
  [60, 'tooHigh'],
])('aiming at %d° for a target at 40° is %s', (altitudeDeg, errorCode) => {
  const alignment = computeAlignment(
    { azimuthDeg: 0, altitudeDeg },
    { azimuthDeg: 0, altitudeDeg: 40 },
  );
  expect(alignment).toEqual({ errorCode });
});
