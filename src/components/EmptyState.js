import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useStyles } from './ThemeContext';

/** An empty or failed state. `illustration` replaces `icon`; `children` are its actions. */
export function EmptyState({ icon, illustration, title, message, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.state}>
      {illustration ?? (
        <View style={styles.badge}>
          <Icon name={icon} size={30} color="accentText" />
        </View>
      )}
      <AppText role="heading" variant="subtitle" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
  message: { marginBottom: 6 },
  badge: {
    width: 72,
    height: 72,
    borderRadius: 36,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
