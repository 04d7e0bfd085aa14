import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useSvgId } from './useSvgId';

/** A Path that is filled from top to bottom with the evenly spaced palette `colors`. */
export function GradientPath({ colors, ...pathProps }) {
  const gradientId = useSvgId('gradient');
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {colors.map((color, index) => (
            <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Path fill={`url(#${gradientId})`} {...pathProps} />
    </>
  );
}
