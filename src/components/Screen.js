import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { FormScrollView } from './FormScrollView';
import { SCREEN_PADDING } from './theme';
import { useStyles } from './ThemeContext';

/**
 * The standard page: safe areas, title, scrolling content and keyboard avoidance.
 * `hasBackButton` marks a stack screen, which also clears the home bar. `action` is an element at
 * the right of the title and `footer` one fixed at the bottom. A screen that holds its own list
 * passes `isScrollable={false}`.
 */
export function Screen({ title, hasBackButton, action, footer, isScrollable = true, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = hasBackButton ? insets.bottom : 0;
  // Content that reaches the bottom edge scrolls under the home bar, and ends above it.
  const contentInset = isScrollable && !footer ? bottomInset : 0;
  const insetStyle = { paddingTop: insets.top, paddingBottom: bottomInset - contentInset };
  const contentStyle = [styles.content, { paddingBottom: 24 + contentInset }];

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.body, insetStyle]}>
        <View style={styles.header}>
          {hasBackButton && <BackButton />}
          <AppText role="heading" variant={hasBackButton ? 'title' : 'display'} style={styles.body}>
            {title}
          </AppText>
          {action}
        </View>
        {isScrollable ? (
          <FormScrollView contentContainerStyle={contentStyle}>{children}</FormScrollView>
        ) : (
          <View style={styles.body}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 12,
  },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_PADDING },
  footer: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 12 },
});
