import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useGuardedPress } from './useGuardedPress';

const ScalablePressable = Animated.createAnimatedComponent(Pressable);
const SPRING_CONFIG = { duration: 160, dampingRatio: 0.8 };
export const DISABLED_STYLE = { opacity: 0.45 };

/**
 * The base of every control: a button that shrinks to `pressedScale` while it is held. A double tap
 * whose first tap changes the optional `actionName` acts once.
 */
export function PressFeedback({
  pressedScale = 0.95,
  disabledStyle = DISABLED_STYLE,
  style,
  actionName,
  onPress,
  ...pressableProps
}) {
  const navigation = useContext(NavigationContext);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // A screen still takes touches during its transition, so a double tap would navigate twice.
  function handlePress(event) {
    if (!navigation || navigation.isFocused()) onPress?.(event);
  }
  const pressProps = useGuardedPress(handlePress, actionName);

  return (
    <ScalablePressable
      role="button"
      {...pressableProps}
      {...pressProps}
      onPressIn={() => scale.set(withSpring(pressedScale, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={[style, pressableProps.disabled && disabledStyle, scaleStyle]}
    />
  );
}
