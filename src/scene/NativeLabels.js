import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { AppText } from '../components/AppText';
import { useAppStore } from '../store/StoreContext';
import { canShapeText } from './labels/textRuns';

const HIDDEN_PLACEMENT = { left: 0, top: 0, right: 0, opacity: 0 };

function NativeLabel({ controller, labelId, text }) {
  const placement = useSharedValue(HIDDEN_PLACEMENT);
  const placementStyle = useAnimatedStyle(() => {
    const { left, top, right, opacity } = placement.get();
    return { width: right - left, opacity, transform: [{ translateX: left }, { translateY: top }] };
  });

  useEffect(
    () =>
      controller.subscribe(({ labels }) => {
        const label = labels.find(({ candidate }) => candidate.id === labelId);
        placement.set(label ? { ...label.rectangle, opacity: label.opacity } : HIDDEN_PLACEMENT);
      }),
    [controller, labelId, placement],
  );

  return (
    <Animated.View aria-hidden style={[styles.label, placementStyle]}>
      <AppText variant="small" isCentered numberOfLines={1} color="userConstellation">
        {text}
      </AppText>
    </Animated.View>
  );
}

/**
 * Draws the names of the user's constellations that the glyph atlas cannot, such as Arabic or
 * emoji, as platform text in the space that the label layout reserved for them.
 */
export function NativeLabels({ controller }) {
  const userConstellations = useAppStore((state) => state.userConstellations);
  return userConstellations
    .filter(({ name }) => !canShapeText(name))
    .map(({ id, name }) => (
      <NativeLabel key={id} controller={controller} labelId={`user:${id}`} text={name} />
    ));
}

const styles = StyleSheet.create({
  label: { position: 'absolute', left: 0, top: 0 },
});
