import { AMESBURY } from '../../test/places';
import { parseJulianDay } from '../../test/time';
import { createAstronomicalTime } from '../astronomy';
import { computeObjectState, getSkyObject, isObjectPresent, listSkyObjects } from './skyObjects';

const JD_UT = parseJulianDay('2026-12-14T00:00Z');
const JULY_4_1054_JD = 2106215;

function computeState(objectId, jdUt = JD_UT, place = AMESBURY) {
  return computeObjectState(objectId, createAstronomicalTime(jdUt), place);
}

test('every listed object has a position', () => {
  const objects = listSkyObjects();
  expect(objects.length).toBeGreaterThan(600);
  expect(objects.filter(({ id }) => !Number.isFinite(computeState(id).altitudeDeg))).toEqual([]);
});

test.each([
  ['star:32349', 'Sirius'],
  ['star:8102', 'τ Ceti'],
  ['star:104214', '61 Cygni'],
  ['star:3765', 'HIP 3765'],
])('%s is named %s', (objectId, expectedName) => {
  expect(getSkyObject(objectId).name).toBe(expectedName);
});

test.each(['star:0', 'pluto', 'user:1', 'constructor'])('%s is not a sky object', (objectId) => {
  expect(getSkyObject(objectId)).toBeUndefined();
});

test('the celestial pole stands at the latitude of the observer in 13,000 BC', () => {
  expect(computeState('pole:north', -3026839).altitudeDeg).toBeCloseTo(AMESBURY.lat, 5);
});

test.each([
  [-30, null],
  [0, -6],
  [23, -3.5],
  [700, null],
])('%d days after 4 July 1054 the supernova has magnitude %s', (days, expectedMagnitude) => {
  expect(computeState('supernova:1054', JULY_4_1054_JD + days).magnitude).toBe(expectedMagnitude);
});

test('the Crab Nebula exists only after its supernova', () => {
  expect(isObjectPresent('deepSky:M1', JULY_4_1054_JD - 365)).toBe(false);
  expect(isObjectPresent('deepSky:M1', JD_UT)).toBe(true);
});
