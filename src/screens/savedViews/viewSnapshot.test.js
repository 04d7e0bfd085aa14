import { createTestStore } from '../../../test/createTestStore';
import { AMESBURY, SYDNEY } from '../../../test/places';
import { createSavedView } from '../../../test/userRecords';
import { resolveSkyPreset } from '../../content/skyPresets';
import { createSceneInputSelector } from '../../scene/sceneInputs';
import { createAppStore } from '../../store/createAppStore';
import { captureView, createViewPreset } from './viewSnapshot';

const CAMERA = { azDeg: 51.234567, altDeg: 3.21, fovDeg: 17.5 };

test('after a restart and a change of layers, a saved view gives the scene the same inputs', async () => {
  const { store, services } = await createTestStore();
  store.getState().applySkyPreset(
    resolveSkyPreset({
      placeId: 'stonehenge',
      viewpointId: 'centre',
      moment: { year: -2499, season: 'juneSolstice', event: 'rise' },
      markers: ['juneSolstice:rise'],
      layers: { ecliptic: true },
      highlight: ['constellation:Leo'],
      selectedObjectId: 'sun',
    }),
  );
  const expectedInputs = createSceneInputSelector({})(store.getState());
  await store
    .getState()
    .saveView({ id: 'a', name: 'Dawn', ...captureView(store.getState(), CAMERA) });
  await store.getState().setLayerVisibility('milkyWay', false);

  const { getState } = await createAppStore(services);
  getState().applySkyPreset(createViewPreset(getState().savedViews[0]));
  expect(createSceneInputSelector({})(getState())).toEqual(expectedInputs);
  expect(getState().camera).toEqual(CAMERA);
});

test('a view saved at home keeps that place after the home place changes', async () => {
  const { store } = await createTestStore({ home: SYDNEY });
  store.getState().applySkyPreset(createViewPreset(createSavedView({ place: AMESBURY })));
  expect(store.getState()).toMatchObject({ visitedPlace: AMESBURY, settings: { place: SYDNEY } });
});

test('object ids that the catalogues lack are left out of the preset', () => {
  const view = createSavedView({ selectedObjectId: 'comet:1P', highlight: ['star:0', 'mars'] });
  expect(createViewPreset(view)).toMatchObject({ selectedObjectId: null, highlight: ['mars'] });
});
