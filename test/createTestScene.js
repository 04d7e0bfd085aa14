import { PerspectiveCamera, Scene, Texture, TextureLoader } from 'three';
import { DEV_PRO_ENTITLEMENT } from '../dev/applyStartOptions';
import { createSkyController } from '../src/scene/camera/createSkyController';
import { SCENE_OPTIONS, createSkyScene } from '../src/scene/createSkyScene';
import { createSceneInputSelector } from '../src/scene/sceneInputs';
import { createAppStore } from '../src/store/createAppStore';
import { createMemoryStorage, createTestClock } from './storeServices';
import { AMESBURY } from './places';

const TEST_VIEWPORT = { width: 390, height: 780 };

// Node has no image decoder.
TextureLoader.prototype.load = () => new Texture();

/**
 * Resolves to the real store, controller and scene, without React or GL.
 * `drawFrame(deltaMs)` returns the frame.
 */
export async function createTestScene({ preset, isMotionReduced, isViewFitted } = {}) {
  // The network services are left out: Node's fetch cannot load in the benchmark's --jitless mode.
  const store = await createAppStore({ storage: createMemoryStorage(), clock: createTestClock() });
  store.setState({ entitlement: DEV_PRO_ENTITLEMENT });
  store.getState().setHomePlace(AMESBURY);
  if (preset) store.getState().applySkyPreset(preset);
  const controller = createSkyController(store, { isMotionReduced });
  controller.connectStore();
  const { root, updateScene } = createSkyScene({ controller, requestFrame: () => {} });
  const labelInsets = { top: 0, bottom: 0 };
  const selectInputs = createSceneInputSelector({
    hasLabels: true,
    isViewFitted,
    labelInsets,
    fontScale: 1,
  });
  const camera = new PerspectiveCamera();

  function drawFrame(deltaMs = 16) {
    updateScene({
      inputs: selectInputs(store.getState()),
      camera,
      viewport: TEST_VIEWPORT,
      pixelRatio: 3,
      deltaMs,
    });
    return controller.getFrame();
  }

  return {
    store,
    controller,
    labelInsets,
    drawFrame,
    camera,
    scene: Object.assign(new Scene().add(root), SCENE_OPTIONS),
  };
}
