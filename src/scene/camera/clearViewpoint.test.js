import { createTestScene } from '../../../test/createTestScene';
import { findViewpointOccluder } from '../../../test/monumentRays';
import { parseJulianDay } from '../../../test/time';
import { createSightPreset } from '../../content/sightPreset';
import { getSitePlace, getSites, getSkylineAltitude } from '../../content/sites';

const NIGHT_JD = parseJulianDay('2026-12-15T01:35Z');
const AZIMUTHS_DEG = Array.from({ length: 12 }, (_, index) => 30 * index + 7);

function createSiteScene(placeId, viewpointId) {
  return createTestScene({ preset: { placeId, viewpointId, jd: NIGHT_JD }, isMotionReduced: true });
}

test.each(getSites())(
  'at $id, the sky 3° above the skyline can be seen all round',
  async (site) => {
    const { store, drawFrame } = await createSiteScene(site.id);
    const hiddenAzimuthsDeg = AZIMUTHS_DEG.filter((azimuthDeg) => {
      const altitudeDeg = getSkylineAltitude(getSitePlace(site.id), azimuthDeg) + 3;
      store.getState().requestSightLine({ azDeg: azimuthDeg, altDeg: altitudeDeg });
      drawFrame();
      const { viewpointId } = store.getState();
      return findViewpointOccluder(site.id, viewpointId, { azimuthDeg, altitudeDeg });
    });
    expect(hiddenAzimuthsDeg).toEqual([]);
  },
);

describe('from the chamber at Newgrange', () => {
  test.each([
    ['through the roof box', { azDeg: 133.76, altDeg: 0.9 }, 'chamber'],
    ['through the roof', { azDeg: 180, altDeg: 40 }, 'facing:180'],
    ['into the ground', { azDeg: 180, altDeg: -5 }, 'chamber'],
  ])('a sight line %s, %j, selects %s', async (_, sightLine, expectedViewpointId) => {
    const { store, drawFrame } = await createSiteScene('newgrange', 'chamber');
    store.getState().requestSightLine(sightLine);
    drawFrame();
    expect(store.getState()).toMatchObject({ viewpointId: expectedViewpointId, sightLine: null });
  });

  test('following Sirius leaves the chamber', async () => {
    const { store, drawFrame } = await createSiteScene('newgrange', 'chamber');
    store.getState().selectObject('star:32349');
    store.getState().setFollowing(true);
    drawFrame();
    drawFrame();
    expect(store.getState().viewpointId).toMatch(/^facing:/);
  });
});

test('with Giza as the home place, a link from Tonight looks past the pyramid', async () => {
  const { store, drawFrame } = await createTestScene();
  const view = { jdUt: NIGHT_JD, azimuthDeg: 319, altitudeDeg: 10 };
  expect(findViewpointOccluder('giza', 'overview', view)).toBe('monument');
  store.getState().setHomePlace(getSitePlace('giza'));
  store.getState().applySkyPreset(createSightPreset({ objectIds: ['moon'], view }));
  drawFrame();
  expect(findViewpointOccluder('giza', store.getState().viewpointId, view)).toBeNull();
});
