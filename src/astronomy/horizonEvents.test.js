import { SearchHourAngle, SearchRiseSet } from 'astronomy-engine';

import {
  computeErrorSeconds,
  createEngineObserver,
  createEngineTime,
  getEngineBody,
} from '../../test/astronomyEngine';
import { GREENWICH } from '../../test/places';
import { parseJulianDay } from '../../test/time';
import {
  computeGleamAzimuth,
  createBodyPositionFunction,
  findMeridianCrossing,
  findSkylineEvent,
} from './horizonEvents';
import { FLAT_SKYLINE } from './skyline';

const START_JD_UT = parseJulianDay('2024-04-20T00:00:00Z');
const ENGINE_OBSERVER = createEngineObserver(GREENWICH);

const createPositionFunction = (body) => createBodyPositionFunction(body, START_JD_UT, GREENWICH);

test.each([
  ['sun', 'rise'],
  ['sun', 'set'],
  ['moon', 'rise'],
  ['moon', 'set'],
])('%s%s over a flat skyline matches astronomy-engine', (body, event) => {
  const expectedTime = SearchRiseSet(
    getEngineBody(body),
    ENGINE_OBSERVER,
    event === 'rise' ? 1 : -1,
    createEngineTime(START_JD_UT),
    1,
  );
  const jdUt = findSkylineEvent(event, createPositionFunction(body), FLAT_SKYLINE, START_JD_UT);
  expect(computeErrorSeconds(jdUt, expectedTime)).toBeLessThan(10);
});

test('the meridian crossing matches astronomy-engine', () => {
  const expected = SearchHourAngle('Moon', ENGINE_OBSERVER, 0, createEngineTime(START_JD_UT));
  const jdUt = findMeridianCrossing(createPositionFunction('moon'), START_JD_UT);
  expect(computeErrorSeconds(jdUt, expected.time)).toBeLessThan(5);
});

test.each(['rise', 'set'])('a peak that hides the Sun at noon does not change its %s', (event) => {
  const skyline = [
    [130, 0],
    [180, 60],
    [230, 0],
  ];
  const findEvent = (profile) =>
    findSkylineEvent(event, createPositionFunction('sun'), profile, START_JD_UT);
  expect(findEvent(skyline)).toBeCloseTo(findEvent(FLAT_SKYLINE), 5);
});

test('there is no sunrise below a skyline that is higher than the noon Sun', () => {
  expect(
    findSkylineEvent('rise', createPositionFunction('sun'), [[0, 55]], START_JD_UT),
  ).toBeNull();
});

test.each([23.44, -23.44])('there is no gleam at 70° N and declination %d°', (declinationDeg) => {
  expect(
    computeGleamAzimuth({
      body: 'sun',
      event: 'rise',
      declinationDeg,
      latitudeDeg: 70,
      skyline: FLAT_SKYLINE,
    }),
  ).toBeNull();
});
