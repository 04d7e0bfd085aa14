import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { triggerSelectionHaptic } from '../components/haptics';
import { useGuardedPress } from '../components/useGuardedPress';
import { useStableCallback } from '../components/useStableCallback';
import { useAppStoreApi } from '../store/StoreContext';
import { describeView } from './describeView';
import { useFrameValue } from './useFrameValue';

const DRAG_THRESHOLD_PT = 6;
const DESCRIPTION_INTERVAL_MS = 400;
const WHEEL_ZOOM_RATE = 0.002;

// Screen reader actions, as [change of azimuth, change of altitude] in degrees.
const TURN_ACTIONS = {
  turnLeft: [-45, 0],
  turnRight: [45, 0],
  lookUp: [0, 30],
  lookDown: [0, -30],
};

function createGesture(controller, onTap, isEnabled) {
  const pan = Gesture.Pan()
    .minDistance(DRAG_THRESHOLD_PT)
    // A pinch must not count as a drag, which would stop following or shift the compass.
    .maxPointers(1)
    .runOnJS(true)
    .onBegin(() => controller.stopInertia())
    .onStart(() => controller.startDrag())
    .onChange(({ changeX, changeY }) => controller.dragBy(changeX, changeY))
    .onEnd(({ velocityX, velocityY }, isCompleted) =>
      isCompleted ? controller.endDrag(velocityX, velocityY) : controller.endDrag(0, 0),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      controller.zoomBy(scaleChange, { x: focalX, y: focalY }),
    )
    .onEnd(() => controller.endZoom());
  const tap = Gesture.Tap().maxDistance(DRAG_THRESHOLD_PT).runOnJS(true).onStart(onTap);
  [pan, pinch, tap].forEach((gesture) => gesture.enabled(isEnabled));
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}

/** Covers the GL surface: takes its gestures and describes it to screen readers. */
export function SkyGestureArea({ controller, isInteractive }) {
  const { t } = useTranslation('sky');
  const store = useAppStoreApi();
  const description = useFrameValue(controller, describeView, DESCRIPTION_INTERVAL_MS);
  const { onTouchStart, onPress } = useGuardedPress((point) => {
    const objectId = controller.pickTappedObjectId(point);
    if (objectId) triggerSelectionHaptic();
    store.getState().selectObject(objectId);
  });
  const handleTap = useStableCallback(onPress);
  const gesture = useMemo(
    () => createGesture(controller, handleTap, isInteractive),
    [controller, handleTap, isInteractive],
  );

  function turnCamera({ nativeEvent }) {
    const [azimuthChangeDeg, altitudeChangeDeg] = TURN_ACTIONS[nativeEvent.actionName];
    controller.turnBy(azimuthChangeDeg, altitudeChangeDeg);
  }

  function zoomWithWheel({ deltaY }) {
    controller.zoomBy(Math.exp(-deltaY * WHEEL_ZOOM_RATE));
    controller.endZoom();
  }

  const interactiveProps = isInteractive && {
    accessibilityActions: Object.keys(TURN_ACTIONS).map((name) => ({
      name,
      label: t(`view.${name}`),
    })),
    onAccessibilityAction: turnCamera,
    onTouchStart,
    onWheel: zoomWithWheel,
  };
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={description ?? t('view.name')}
        testID="sky-canvas"
        collapsable={false}
        style={StyleSheet.absoluteFill}
        {...interactiveProps}
      />
    </GestureDetector>
  );
}
