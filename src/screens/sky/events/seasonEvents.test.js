import { createTestScene } from '../../../../test/createTestScene';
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

function listHiddenEvents({ store, drawFrame }, siteId, year) {
  const place = getSitePlace(siteId);
  const viewedJdUt = convertToJulianDay({ year, month: 7, day: 1 });
  return ['rise', 'set']
    .flatMap((event) => listSeasonEvents(event, place, viewedJdUt))
    .filter((seasonEvent) => {
      const preset = createSeasonEventPreset(seasonEvent, { place });
      store.getState().applySkyPreset(preset);
      drawFrame();
      const { azimuthDeg, altitudeDeg } = computeHorizontalPosition(
        'sun',
        createAstronomicalTime(preset.jd),
        place,
      );
      return findViewpointOccluder(siteId, store.getState().viewpointId, {
        azimuthDeg,
        altitudeDeg: applyRefraction(altitudeDeg + UPPER_LIMB_OFFSET_DEG),
      });
    })
    .map(({ season, event }) => `${season}:${event} of ${year}`);
}

test.each(getSites())('no event jump at $id hides the Sun, in any era', async (site) => {
  const scene = await createTestScene({ isMotionReduced: true });
  const years = [-12000, site.builtYear, site.builtYear + 490, 2026];
  expect(years.flatMap((year) => listHiddenEvents(scene, site.id, year))).toEqual([]);
});

test('the midwinter sunrise at Newgrange is seen from the chamber', async () => {
  const place = getSitePlace('newgrange');
  const seasonEvent = listSeasonEvents(
    'rise',
    place,
    convertToJulianDay({ year: -3199, month: 7, day: 1 }),
  ).find(({ season }) => season === 'decemberSolstice');
  const preset = createSeasonEventPreset(seasonEvent, { place });
  const { store, drawFrame } = await createTestScene({ preset });
  drawFrame();
  expect(store.getState().viewpointId).toBe('chamber');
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
    name: 'From the west',
    position: [-distanceM, expect.closeTo(0), eyeHeightM],
  });
});
