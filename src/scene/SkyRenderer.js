import { Canvas, useFrame, useThree } from '@react-three/fiber';
import { memo, useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';
import { SCENE_OPTIONS, createSkyScene } from './createSkyScene';

const GL_OPTIONS = { alpha: false, antialias: true, stencil: false };
const PIXEL_RATIO_RANGE = [1, 3];
const NOMINAL_FRAME_MS = 1000 / 60;
const SURFACE_RESIZE_DELAY_MS = 150;
// With a positive priority, fiber leaves the call of `gl.render` to the frame callback.
const RENDER_PRIORITY = 1;

function SceneRoot({ store, controller, selectInputs }) {
  const invalidate = useThree((state) => state.invalidate);
  const size = useThree((state) => state.size);
  const isAnimatingRef = useRef(false);
  const scene = useMemo(
    () => createSkyScene({ controller, requestFrame: () => invalidate() }),
    [controller, invalidate],
  );

  useEffect(() => scene.dispose, [scene]);
  useLayoutEffect(() => controller.setFrameRequester(() => invalidate()), [controller, invalidate]);

  // iOS discards the drawing buffers on a resize and in the background. The native surface is
  // resized after `size` changes, so the frame that is drawn at once can be lost.
  useEffect(() => {
    invalidate();
    const timeoutId = setTimeout(() => invalidate(), SURFACE_RESIZE_DELAY_MS);
    const subscription = AppState.addEventListener('change', () => invalidate());
    return () => {
      clearTimeout(timeoutId);
      subscription.remove();
    };
  }, [invalidate, size]);

  useEffect(() => {
    let inputs = selectInputs(store.getState());
    invalidate();
    return store.subscribe((state) => {
      const previousInputs = inputs;
      inputs = selectInputs(state);
      if (!shallow(inputs, previousInputs)) invalidate();
    });
  }, [store, selectInputs, invalidate]);

  useFrame((state, deltaSeconds) => {
    // On iOS, expo-gl runs no command while the app is inactive, as it is under Control Centre.
    // A blocking call would then stop the JS thread until the app returns.
    if (AppState.currentState !== 'active') return;
    // expo-gl queues frames without limit, so a GPU that is slower than the display would fall ever
    // further behind. flushEXP, which browsers lack, blocks until the previous frame is submitted.
    state.gl.getContext().flushEXP?.();
    scene.updateScene({
      inputs: selectInputs(store.getState()),
      camera: state.camera,
      viewport: state.size,
      pixelRatio: state.viewport.dpr,
      // After an idle period the delta spans that period, which would skip a new animation.
      deltaMs: isAnimatingRef.current
        ? deltaSeconds * 1000
        : Math.min(deltaSeconds * 1000, 2 * NOMINAL_FRAME_MS),
    });
    state.gl.render(state.scene, state.camera);
    isAnimatingRef.current = controller.isMoving();
  }, RENDER_PRIORITY);

  return <primitive object={scene.root} />;
}

/** The GL surface. It draws only on demand, and no frame renders a React component. */
export const SkyRenderer = memo(function SkyRenderer(props) {
  return (
    <Canvas
      flat
      linear
      frameloop="demand"
      shadows="percentage"
      dpr={PIXEL_RATIO_RANGE}
      gl={GL_OPTIONS}
      scene={SCENE_OPTIONS}
    >
      <SceneRoot {...props} />
    </Canvas>
  );
});
