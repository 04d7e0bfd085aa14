import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../components/AppText';
import { useAppStoreApi } from '../store/StoreContext';
import { NativeLabels } from './NativeLabels';
import { createSceneInputSelector } from './sceneInputs';
import { SkyGestureArea } from './SkyGestureArea';
import { SkyRenderer } from './SkyRenderer';
import { useSkyController } from './useSkyController';

function FocusedSkyCanvas({
  controller: parentController,
  isInteractive = true,
  hasLabels = true,
  isViewFitted = false,
  labelInsets: { top = 0, bottom = 0 } = {},
  fixedSky,
}) {
  const store = useAppStoreApi();
  const ownController = useSkyController(fixedSky?.camera);
  const controller = parentController ?? ownController;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const selectInputs = useMemo(
    () =>
      createSceneInputSelector({
        fixedSky,
        hasLabels,
        isViewFitted,
        labelInsets: { top, bottom },
        fontScale,
      }),
    [fixedSky, hasLabels, isViewFitted, top, bottom, fontScale],
  );

  useEffect(() => (fixedSky ? undefined : controller.connectStore()), [controller, fixedSky]);

  return (
    <View style={StyleSheet.absoluteFill}>
      {/* On a phone, fiber's Canvas would otherwise claim every touch with a PanResponder. */}
      <View style={styles.surface}>
        <SkyRenderer store={store} controller={controller} selectInputs={selectInputs} />
        <NativeLabels controller={controller} />
      </View>
      {!fixedSky && <SkyGestureArea controller={controller} isInteractive={isInteractive} />}
    </View>
  );
}

/**
 * The store's sky, filling its parent. It is mounted only while its screen has focus, because
 * Android destroys the GL context of a detached screen.
 *
 * - `controller`: from useSkyController, for a parent that reads or drives the camera.
 * - `labelInsets`: { top, bottom } in points, which controls cover and labels avoid.
 * - `isViewFitted`: shifts and shrinks the picture until the preset's subject is between the insets.
 * - `fixedSky`: a constant { jdUt, place, viewpointId, camera, layers }, drawn as a backdrop.
 */
export function SkyCanvas(props) {
  return useIsFocused() ? <FocusedSkyCanvas {...props} /> : null;
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
});
