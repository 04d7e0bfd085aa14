import { Circle } from 'react-native-svg';

import { useTheme } from '../../components/ThemeContext';

/**
 * The emerald ring that marks the draggable object of a canvas. `isHollow` omits the tint, for a
 * ring that is drawn over its object.
 */
export function DragHandle({ x, y, radius, isHollow }) {
  const { colors } = useTheme();
  return (
    <Circle
      testID="annotation"
      cx={x}
      cy={y}
      r={radius}
      fill={isHollow ? 'none' : colors.accentTint}
      stroke={colors.accentText}
      strokeWidth={1.2}
    />
  );
}
