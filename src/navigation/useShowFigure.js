import { useCallback } from 'react';
import { Dimensions } from 'react-native';

import { createFigurePreset } from '../content/figurePreset';
import { useAppStoreApi } from '../store/StoreContext';
import { useAppNavigation } from './useAppNavigation';

/** Returns `showFigure(lines, presetFields)`, which opens Sky View on that figure. */
export function useShowFigure() {
  const store = useAppStoreApi();
  const { navigateToSkyView } = useAppNavigation();

  return useCallback(
    (lines, presetFields) => {
      const { settings, getNowJdUt } = store.getState();
      const preset = createFigurePreset(lines, {
        homePlace: settings.place,
        nowJdUt: getNowJdUt(),
        viewport: Dimensions.get('window'),
      });
      navigateToSkyView({ ...preset, ...presetFields });
    },
    [store, navigateToSkyView],
  );
}
