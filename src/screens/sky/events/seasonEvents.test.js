import { findViewpointOccluder } from '../../../../test/monumentRays';
import { convertToJulianDay } from '../../../astronomy';
import { getSitePlace, getSites, getSkylineAltitude } from '../../../content/sites';
import { createSeasonEventPreset, listSeasonEvents } from './seasonEvents';

const GLEAM_HEIGHT_DEG = 0.05;

function listHiddenEvents(siteId, year) {
  const place = getSitePlace(siteId);
  const viewedJdUt = convertToJulianDay({ year, month: 7, day: 1 });
  return ['rise', 'set']
    .flatMap((event) => listSeasonEvents(event, place, viewedJdUt))
    .filter((seasonEvent) => {
      const { viewpointId, azDeg } = createSeasonEventPreset(seasonEvent, { place });
      const altitudeDeg = getSkylineAltitude(place, azDeg) + GLEAM_HEIGHT_DEG;
      return findViewpointOccluder(siteId, viewpointId, { azimuthDeg: azDeg, altitudeDeg });
    })
    .map(({ season, event }) => `${season}:${event} of ${year}`);
}

test.each(getSites())('no event jump at $id hides the Sun, when built or today', (site) => {
  expect([site.builtYear, 2026].flatMap((year) => listHiddenEvents(site.id, year))).toEqual([]);
});
