import { memo } from 'react';
import { Circle, G } from 'react-native-svg';

import { Glow } from '../../components/svg/Glow';
import { MoonFigure } from '../../components/svg/MoonFigure';
import { useTheme } from '../../components/ThemeContext';

export function MoonMarker({ x, y, radius }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <GlowingMoon radius={radius} />
    </G>
  );
}

const GlowingMoon = memo(function GlowingMoon({ radius }) {
  const { colors } = useTheme();
  return (
    <>
      <Glow x={0} y={0} radius={3 * radius} fill={colors.text} opacity={0.7} />
      <MoonFigure x={0} y={0} radius={radius} illuminatedFraction={1} />
      <Circle r={radius} fill={colors.text} fillOpacity={0.4} />
    </>
  );
});
