import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppStoreApi } from '../store/StoreContext';
import { createSkyController } from './camera/createSkyController';

/** Returns a camera controller that lasts as long as the calling component. */
export function useSkyController(initialCamera) {
  const store = useAppStoreApi();
  const isMotionReduced = useReducedMotion();
  const [controller] = useState(() =>
    createSkyController(store, { isMotionReduced, initialCamera }),
  );
  return controller;
}
