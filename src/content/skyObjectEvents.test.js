import { parseJulianDay } from '../../test/time';
import {
  SECONDS_PER_DAY,
  applyRefraction,
  computeBodyState,
  createAstronomicalTime,
} from '../astronomy';
import { createNight } from '../astronomy/night/night';
import { getSitePlace, getSites, getSkylineAltitude } from './sites';
import { resolveMoment } from './skyMoments';
import { findObjectRiseSet } from './skyObjectEvents';

test('at a site, sunrise is the first gleam over its skyline', () => {
  const place = getSitePlace('machu-picchu');
  const { riseJdUt } = findObjectRiseSet('sun', parseJulianDay('2026-12-14T00:00Z'), place);
  const sun = computeBodyState('sun', createAstronomicalTime(riseJdUt), place);
  const skylineDeg = getSkylineAltitude(place, sun.azimuthDeg);
  expect(skylineDeg).toBeGreaterThan(2);
  expect(applyRefraction(sun.altitudeDeg + sun.angularRadiusDeg)).toBeCloseTo(skylineDeg, 2);
});

test.each(getSites().map(({ id }) => id))(
  'Tonight, the info card and events list the same sunrise all year at %s',
  (siteId) => {
    const place = getSitePlace(siteId);
    const firstNightIndex = parseJulianDay('2026-01-01T12:00Z');
    for (let dayIndex = 0; dayIndex < 365; dayIndex += 2) {
      const { midnightJdUt, sunriseJdUt } = createNight(firstNightIndex + dayIndex, place);
      const times = [
        sunriseJdUt,
        findObjectRiseSet('sun', midnightJdUt, place).riseJdUt,
        resolveMoment({ event: 'rise' }, place, midnightJdUt + 0.5).jdUt,
      ];
      expect((Math.max(...times) - Math.min(...times)) * SECONDS_PER_DAY).toBeLessThan(1);
    }
  },
);
