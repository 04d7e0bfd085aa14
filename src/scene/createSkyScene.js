import { Group } from 'three';
import { LAYER_FACTORIES } from './layers';
import { memoizeLastCall } from './memoizeLastCall';
import { computeSkyState } from './skyState';
import { createSharedUniforms, updateSharedUniforms } from './uniforms';

// With the default, three recomputes the world matrix of every object in every frame.
export const SCENE_OPTIONS = { matrixAutoUpdate: false };

function applyView(camera, view) {
  camera.position.set(0, 0, 0);
  camera.up.fromArray(view.up);
  camera.lookAt(view.forward[0], view.forward[1], view.forward[2]);
  camera.fov = view.fovDeg;
  camera.aspect = view.width / view.height;
  camera.updateProjectionMatrix();
}

/** Creates the three objects of the sky, in ENU with the camera at the origin. It uses no React. */
export function createSkyScene({ controller, requestFrame }) {
  const uniforms = createSharedUniforms();
  const layers = LAYER_FACTORIES.map((createLayer) => createLayer({ uniforms, requestFrame }));
  const root = new Group().add(...layers.map(({ object }) => object));
  root.matrixAutoUpdate = false;
  const getSkyState = memoizeLastCall(computeSkyState);
  let previousBottomInset = 0;

  /** Prepares one frame: moves three's `camera`, and updates the uniforms and every layer. */
  function updateScene({ inputs, camera, viewport, pixelRatio, deltaMs }) {
    const sky = getSkyState(inputs.jdUt, inputs.place, inputs.layers.daylight);
    const view = controller.advanceView({ sky, viewport, deltaMs });
    const { isMotionReduced } = controller;
    const frame = { inputs, sky, view, pixelRatio, deltaMs, isMotionReduced, labels: [] };
    applyView(camera, view);
    updateSharedUniforms(uniforms, frame);
    for (const layer of layers) layer.update(frame);
    // The info card can open on top of the object that it describes.
    if (inputs.labelInsets.bottom > previousBottomInset) controller.requestReveal();
    previousBottomInset = inputs.labelInsets.bottom;
    controller.publishFrame(frame);
  }

  function dispose() {
    layers.forEach((layer) => layer.dispose?.());
    uniforms.glyphTexture.value.dispose();
    root.traverse(({ geometry, material }) => {
      geometry?.dispose();
      material?.dispose();
    });
  }

  return { root, updateScene, dispose };
}
