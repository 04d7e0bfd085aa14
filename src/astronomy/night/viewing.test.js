import { SearchHourAngle } from 'astronomy-engine';

import {
  convertEngineTimeToJulianDay,
  createEngineObserver,
  createEngineTime,
} from '../../../test/astronomyEngine';
import { AMESBURY, BERLIN } from '../../../test/places';
import { TEST_NOW_ISO, TEST_NOW_JD_UT } from '../../../test/time';
import { computeTonight } from '../../../test/tonight';
import { computeLimitingMagnitude } from '../visibility';
import { computeHorizontalPosition, createAstronomicalTime } from '..';

const getPlanet = ({ planets }, planetId) => planets.find(({ id }) => id === planetId);

test('a planet that culminates in the dark is best at its transit', () => {
  const start = createEngineTime(TEST_NOW_JD_UT);
  const transit = SearchHourAngle('Jupiter', createEngineObserver(AMESBURY), 0, start).time;
  const { bestView } = getPlanet(computeTonight(TEST_NOW_ISO, AMESBURY), 'jupiter');
  expect(bestView.jdUt).toBeCloseTo(convertEngineTimeToJulianDay(transit), 3);
});

test('a morning planet is best in the last hour before sunrise', () => {
  const summary = computeTonight(TEST_NOW_ISO, AMESBURY);
  const { jdUt } = getPlanet(summary, 'venus').bestView;
  expect(jdUt).toBeGreaterThan(summary.night.dawnJdUt);
  expect(jdUt).toBeLessThan(summary.night.sunriseJdUt);
});

test('Sky View draws every visible naked-eye planet at its best time', () => {
  for (let dayOffset = 0; dayOffset < 700; dayOffset += 23) {
    const { planets } = computeTonight(TEST_NOW_JD_UT + dayOffset, AMESBURY);
    for (const planet of planets.filter(
      ({ visibleIntervals, opticalAid }) => visibleIntervals.length > 0 && !opticalAid,
    )) {
      const sun = computeHorizontalPosition(
        'sun',
        createAstronomicalTime(planet.bestView.jdUt),
        AMESBURY,
      );
      expect(computeLimitingMagnitude(sun.altitudeDeg)).toBeGreaterThan(planet.magnitude + 1);
    }
  }
});

test('a planet for which it is never dark enough still has a view above the horizon at night', () => {
  const summary = computeTonight('2027-06-21T20:00:00Z', BERLIN);
  const { visibleIntervals, bestView } = getPlanet(summary, 'neptune');
  expect(visibleIntervals).toEqual([]);
  expect(bestView.altitudeDeg).toBeGreaterThan(4);
  expect(bestView.jdUt).toBeLessThan(summary.night.dawnJdUt);
});
