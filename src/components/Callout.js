import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useStyles } from './ThemeContext';
import { useAnnouncement } from './useAnnouncement';

/** An amber inline message. `action` is an element beside it; `children` go below it. */
export function Callout({
  icon = 'alert-circle-outline',
  title,
  message,
  action,
  style,
  children,
}) {
  const styles = useStyles(createStyles);
  useAnnouncement([title, message].filter(Boolean).join('. '));

  return (
    <View style={[styles.callout, style]}>
      <View style={styles.row}>
        <Icon name={icon} color="amber" />
        <View style={styles.message}>
          {Boolean(title) && <AppText variant="label">{title}</AppText>}
          <AppText variant="caption">{message}</AppText>
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  callout: {
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.amberBorder,
    backgroundColor: colors.amberPanel,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  message: { flex: 1 },
});
