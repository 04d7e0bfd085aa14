import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { SCREEN_PADDING } from './theme';
import { useStyles } from './ThemeContext';

const ENTRANCE_OFFSET = 320;
const DISMISS_DISTANCE = 80;
// A full-height sheet covers the buttons at the top of Sky View, and does not cut through them.
const TOP_MARGIN = 4;
const SLIDE_CONFIG = { duration: 240, easing: Easing.out(Easing.cubic) };

/**
 * A bottom sheet. `header` is an element shown instead of the `title` text, and `action` is one
 * beside it. `isBackdropClear` leaves the sky undimmed. Close the sheet before navigating: it
 * covers every screen.
 */
export function Sheet({ isVisible, isBackdropClear, ...panelProps }) {
  const styles = useStyles(createStyles);
  if (!isVisible) return null;
  return (
    <ModalLayer isBackdropClear={isBackdropClear} onClose={panelProps.onClose} style={styles.layer}>
      <SheetPanel {...panelProps} />
    </ModalLayer>
  );
}

function SheetPanel({ title, header, action, isScrollable = true, onLayout, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRANCE_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, SLIDE_CONFIG));
  }, [offsetY]);

  const dismissGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose();
      offsetY.set(withTiming(0, SLIDE_CONFIG));
    });

  const insetStyle = { marginTop: insets.top + TOP_MARGIN, paddingBottom: insets.bottom };
  return (
    <Animated.View style={[styles.panel, insetStyle, slideStyle]} onLayout={onLayout}>
      <GestureDetector gesture={dismissGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.title}>
              {header ?? (
                <AppText role="heading" variant="title">
                  {title}
                </AppText>
              )}
            </View>
            {action}
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {isScrollable ? (
        <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
    </Animated.View>
  );
}

const createStyles = ({ colors, radii }) => ({
  layer: { justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.selected,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 8,
  },
  title: { flex: 1 },
  content: { gap: 10, paddingHorizontal: SCREEN_PADDING, paddingBottom: 16 },
});
