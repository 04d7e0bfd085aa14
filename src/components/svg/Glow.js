import { memo } from 'react';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { useSvgId } from './useSvgId';

/** A disc of light that fades to its edge. `fill` is a colour from the theme or a palette. */
export function Glow({ x, y, radius, fill, opacity = 1 }) {
  const gradientId = useSvgId('glow');
  return (
    <>
      <GlowGradient id={gradientId} color={fill} />
      <Circle cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} opacity={opacity} />
    </>
  );
}

const GlowGradient = memo(function GlowGradient({ id, color }) {
  return (
    <Defs>
      <RadialGradient id={id}>
        <Stop offset={0} stopColor={color} stopOpacity={0.9} />
        <Stop offset={0.3} stopColor={color} stopOpacity={0.38} />
        <Stop offset={0.62} stopColor={color} stopOpacity={0.1} />
        <Stop offset={1} stopColor={color} stopOpacity={0} />
      </RadialGradient>
    </Defs>
  );
});
