import { createTestStore } from '../../test/createTestStore';
import { AMESBURY, SYDNEY } from '../../test/places';
import { getSitePlace } from '../content/sites';
import { createAppStore } from './createAppStore';
import { selectLayers, selectViewedPlace } from './selectors';

const PRESET = { jd: 808492.66, azDeg: 50, altDeg: 5, fovDeg: 60 };

test.each([
  ['a Pro site', { placeId: 'karnak' }],
  ['the Place of a Pro site', { place: getSitePlace('karnak') }],
  ['a date before 3000 BC', { jd: 552636.88 }],
])('on the free tier, a preset with %s changes nothing', async (_, changes) => {
  const { store } = await createTestStore();
  const initialState = store.getState();
  expect(initialState.applySkyPreset({ ...PRESET, ...changes })).toBe(false);
  expect(store.getState()).toBe(initialState);
});

test('visiting a site leaves the stored home place unchanged', async () => {
  const { store, services } = await createTestStore();
  store.getState().applySkyPreset({ ...PRESET, placeId: 'giza' });
  await store.getState().updateSettings({ redMode: true });
  expect((await createAppStore(services)).getState().settings.place).toEqual(AMESBURY);
});

test('returning home shows the home place', async () => {
  const { store } = await createTestStore();
  store.getState().visitPlace(getSitePlace('giza'));
  store.getState().returnHome();
  expect(selectViewedPlace(store.getState())).toEqual(AMESBURY);
});

test('a southern home opens facing north', async () => {
  const { store } = await createTestStore({ home: SYDNEY });
  expect(store.getState().camera.azDeg).toBe(0);
});

test('the user can turn off a layer that a preset turned on', async () => {
  const { store } = await createTestStore();
  store.getState().applySkyPreset({ ...PRESET, layers: { ecliptic: true } });
  await store.getState().setLayerVisibility('ecliptic', false);
  expect(selectLayers(store.getState()).ecliptic).toBe(false);
});

test('resuming undoes every preset since the first suspension', async () => {
  const { store } = await createTestStore();
  const { suspendSkyView, resumeSkyView, applySkyPreset, selectObject } = store.getState();
  selectObject('saturn');
  const { jdUt, camera } = store.getState();

  for (const placeId of ['giza', 'stonehenge']) {
    suspendSkyView();
    applySkyPreset({ ...PRESET, placeId, highlight: ['sun'], layers: { daylight: false } });
  }
  resumeSkyView();

  expect(store.getState()).toEqual(
    expect.objectContaining({
      jdUt,
      camera,
      isLive: true,
      visitedPlace: null,
      selectedObjectId: 'saturn',
      highlightIds: [],
      layerOverrides: {},
    }),
  );
});
