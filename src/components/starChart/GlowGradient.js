import { memo } from 'react';
import { RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../ThemeContext';

/** The radius of a glow as a multiple of the radius of its light source. */
export const GLOW_RADIUS_RATIO = 4.6;

export const GlowGradient = memo(function GlowGradient({ id, color }) {
  const stopColor = useTheme().convertColor(color);
  return (
    <RadialGradient id={id}>
      <Stop offset={0.15} stopColor={stopColor} stopOpacity={0.6} />
      <Stop offset={0.36} stopColor={stopColor} stopOpacity={0.22} />
      <Stop offset={0.65} stopColor={stopColor} stopOpacity={0.06} />
      <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
    </RadialGradient>
  );
});
