import { findViewpointOccluder } from '../../../../test/monumentRays';
import {
  applyRefraction,
  computeHorizontalPosition,
  convertToJulianDay,
  createAstronomicalTime,
} from '../../../astronomy';
import { getSite, getSitePlace, getSites } from '../../../content/sites';
import { getViewpoint } from '../../../content/siteViews';
import { createSeasonEventPreset, listSeasonEvents } from './seasonEvents';

const UPPER_LIMB_OFFSET_DEG = 0.22;

function listHiddenEvents(siteId, year) {
  const place = getSitePlace(siteId);
  const viewedJdUt = convertToJulianDay({ year, month: 7, day: 1 });
  return ['rise', 'set']
    .flatMap((event) => listSeasonEvents(event, place, viewedJdUt))
    .filter((seasonEvent) => {
      const { viewpointId, jd } = createSeasonEventPreset(seasonEvent, { place });
      const { azimuthDeg, altitudeDeg } = computeHorizontalPosition(
        'sun',
        createAstronomicalTime(jd),
        place,
      );
      return findViewpointOccluder(siteId, viewpointId, {
        azimuthDeg,
        altitudeDeg: applyRefraction(altitudeDeg + UPPER_LIMB_OFFSET_DEG),
      });
    })
    .map(({ season, event }) => `${season}:${event} of ${year}`);
}

test.each(getSites())('no event jump at $id hides the Sun, when built or today', (site) => {
  expect([site.builtYear, 2026].flatMap((year) => listHiddenEvents(site.id, year))).toEqual([]);
});

test('an event without an alignment is seen from the far side of the monument', () => {
  const place = getSitePlace('goseck');
  const seasonEvent = {
    season: 'marchEquinox',
    event: 'rise',
    outcome: 'found',
    jdUt: 2461119.7,
    azimuthDeg: 90,
  };
  const { viewpointId } = createSeasonEventPreset(seasonEvent, { place });
  const { distanceM, eyeHeightM } = getSite('goseck').eventOrbit;
  expect(getViewpoint(getSite('goseck'), viewpointId)).toMatchObject({
    name: 'From the W',
    position: [-distanceM, expect.closeTo(0), eyeHeightM],
  });
});
