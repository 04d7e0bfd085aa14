import { createTestScene } from '../../test/createTestScene';
import { SYDNEY } from '../../test/places';
import { parseJulianDay } from '../../test/time';
import { findHiddenReason } from './hiddenReason';

const SIRIUS_ID = 'star:32349';
const CHAMBER = { placeId: 'newgrange', viewpointId: 'chamber' };

test.each([
  ['Sirius on a winter night', null, SIRIUS_ID, '2026-12-14T23:30Z', {}],
  ['Sirius at winter dusk', 'belowHorizon', SIRIUS_ID, '2026-12-14T18:00Z', {}],
  ['the same without ground', null, SIRIUS_ID, '2026-12-14T18:00Z', { layers: { ground: false } }],
  ['Sirius at summer noon', 'outshone', SIRIUS_ID, '2026-07-01T12:00Z', {}],
  ['Orion at summer noon', 'outshone', 'constellation:Ori', '2026-07-01T12:00Z', {}],
  ['the Sun at noon', null, 'sun', '2026-07-01T12:00Z', {}],
  ['Mercury 5° from the set Sun', 'outshone', 'mercury', '2027-01-09T09:28Z', { place: SYDNEY }],
  ['Sirius from a chamber', 'occluded', SIRIUS_ID, '2026-12-14T23:30Z', CHAMBER],
  ['Sirius from a chamber at noon', 'outshone', SIRIUS_ID, '2026-07-01T12:00Z', CHAMBER],
])('%s has the reason %s', async (_, expected, selectedObjectId, isoTime, presetChanges) => {
  const preset = { jd: parseJulianDay(isoTime), selectedObjectId, ...presetChanges };
  expect(findHiddenReason((await createTestScene({ preset })).drawFrame())).toBe(expected);
});

test('an object is not reported as occluded during the move to another viewpoint', async () => {
  const preset = {
    jd: parseJulianDay('2026-12-14T23:30Z'),
    selectedObjectId: SIRIUS_ID,
    ...CHAMBER,
  };
  const { store, drawFrame } = await createTestScene({ preset });
  drawFrame();
  store.getState().setViewpoint('overview');
  expect(findHiddenReason(drawFrame())).toBeNull();
});
