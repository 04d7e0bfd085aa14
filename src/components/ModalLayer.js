import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FieldTrackerContext } from './FormScrollView';
import { NoticeBanner } from './NoticeBanner';
import { useTheme } from './ThemeContext';
import { useGuardedPress } from './useGuardedPress';

/** The window of a sheet or dialog. A backdrop tap and Android's Back both call `onClose`. */
export function ModalLayer({ isBackdropClear, onClose, style, children }) {
  const { colors } = useTheme();
  const backdropPressProps = useGuardedPress(onClose);
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView
        collapsable={false}
        style={styles.layer}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          accessible={false}
          focusable={false}
          {...backdropPressProps}
          style={[
            StyleSheet.absoluteFill,
            !isBackdropClear && { backgroundColor: colors.backdrop },
          ]}
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.layer, style]}>
          {/* A field of this window must not scroll the screen behind it. */}
          <FieldTrackerContext value={null}>{children}</FieldTrackerContext>
        </KeyboardAvoidingView>
        <NoticeBanner />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, pointerEvents: 'box-none' } });
