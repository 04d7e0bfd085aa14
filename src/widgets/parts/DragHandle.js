import { Circle } from 'react-native-svg';

import { useTheme } from '../../components/ThemeContext';

/** The emerald ring that marks the draggable object of a canvas. */
export function DragHandle({ x, y, radius }) {
  const { colors } = useTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={colors.accentTint}
      stroke={colors.accentText}
      strokeWidth={1.2}
    />
  );
}
