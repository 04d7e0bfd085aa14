import { parseJulianDay } from '../../test/time';
import { applyRefraction, computeBodyState, createAstronomicalTime } from '../astronomy';
import { getSitePlace, getSkylineAltitude } from './sites';
import { findObjectRiseSet } from './skyObjectEvents';

test('at a site, sunrise is the first gleam over its skyline', () => {
  const place = getSitePlace('machu-picchu');
  const { riseJdUt } = findObjectRiseSet('sun', parseJulianDay('2026-12-14T00:00Z'), place);
  const sun = computeBodyState('sun', createAstronomicalTime(riseJdUt), place);
  const skylineDeg = getSkylineAltitude(place, sun.azimuthDeg);
  expect(skylineDeg).toBeGreaterThan(2);
  expect(applyRefraction(sun.altitudeDeg + sun.angularRadiusDeg)).toBeCloseTo(skylineDeg, 2);
});
