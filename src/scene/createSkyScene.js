import { LAYER_FACTORIES } from './layers';
import { memoizeLastCall } from './memoizeLastCall';
import { createStaticGroup } from './meshes/staticGroup';
import { computeSkyState } from './skyState';
import { createSharedUniforms, updateSharedUniforms } from './uniforms';

// With the default, three recomputes the world matrix of every object in every frame.
export const SCENE_OPTIONS = { matrixAutoUpdate: false };

/** `axes` is the forward vector and then the up vector, as six numbers that compare by value. */
function applyPose(camera, fovDeg, aspectRatio, shiftFraction, ...axes) {
  camera.position.set(0, 0, 0);
  camera.up.fromArray(axes, 3);
  camera.lookAt(axes[0], axes[1], axes[2]);
  camera.fov = fovDeg;
  // This also sets the aspect ratio and updates the projection matrix.
  camera.setViewOffset(aspectRatio, 1, 0, -shiftFraction, aspectRatio, 1);
}

/** Creates the three objects of the sky, in ENU with the camera at the origin. It uses no React. */
export function createSkyScene({ controller, requestFrame }) {
  const uniforms = createSharedUniforms();
  const layers = LAYER_FACTORIES.map((createLayer) => createLayer({ uniforms, requestFrame }));
  const root = createStaticGroup(...layers.map(({ object }) => object));
  const getSkyState = memoizeLastCall(computeSkyState);
  const applyChangedPose = memoizeLastCall(applyPose);
  const orbitCache = new Map();
  let previousBottomInset = 0;

  /** Prepares one frame: moves three's `camera`, and updates the uniforms and every layer. */
  function updateScene({ inputs, camera, viewport, pixelRatio, deltaMs }) {
    const sky = getSkyState(inputs.jdUt, inputs.place, inputs.layers.daylight, orbitCache);
    const fitInsets = inputs.isViewFitted ? inputs.labelInsets : undefined;
    const view = controller.advanceView({ sky, viewport, fitInsets, deltaMs });
    const frame = {
      inputs,
      sky,
      view,
      pixelRatio,
      deltaMs,
      isMotionReduced: controller.isMotionReduced,
      coveredRectangles: controller.getCoveredRectangles(),
      labels: [],
    };
    const { fovDeg, width, height, shiftPt, forward, up } = view;
    applyChangedPose(camera, fovDeg, width / height, shiftPt / height, ...forward, ...up);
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
