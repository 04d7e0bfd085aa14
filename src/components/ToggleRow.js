import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { triggerSelectionHaptic } from './haptics';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { DISABLED_STYLE } from './PressFeedback';
import { useStyles } from './ThemeContext';

const THUMB_TRAVEL = 18;
// Red mode's textSecondary is as bright as an active track.
const INACTIVE_THUMB_COLOR = '#a1a1aa';

/** The platform switch is not used: on iOS it draws highlights that red mode cannot recolour. */
export function ToggleRow({ title, subtitle, icon, value, disabled, onValueChange }) {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));

  function toggleValue() {
    triggerSelectionHaptic();
    onValueChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      title={title}
      subtitle={subtitle}
      hasChevron={false}
      disabled={disabled}
      // Only the switch dims, because `subtitle` says why it is disabled.
      disabledStyle={null}
      onPress={toggleValue}
      leading={icon && <Icon name={icon} color={value ? 'accentText' : 'textSecondary'} />}
      trailing={
        <View style={[styles.track, value && styles.activeTrack, disabled && DISABLED_STYLE]}>
          <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const createStyles = ({ colors, isRed, convertColor }) => ({
  track: { width: 46, height: 28, padding: 3, borderRadius: 14, backgroundColor: colors.selected },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: convertColor(INACTIVE_THUMB_COLOR),
  },
  activeThumb: { backgroundColor: isRed ? colors.onAccent : colors.text },
});
