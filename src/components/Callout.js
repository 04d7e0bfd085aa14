import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useStyles } from './ThemeContext';

/** An amber inline message. `action` is an element beside it; `children` go below it. */
export function Callout({ icon = 'alert-circle-outline', message, action, style, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.callout, style]}>
      <View style={styles.row}>
        <Icon name={icon} color="amber" />
        <AppText aria-live="polite" variant="caption" style={styles.message}>
          {message}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const createStyles = ({ colors, radii, convertColor }) => ({
  callout: {
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.amberBorder,
    backgroundColor: convertColor('#1f1a0ef2'),
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  message: { flex: 1 },
});
