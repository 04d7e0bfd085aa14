import { memo } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import { useSvgId } from './useSvgId';

/**
 * A Path that is filled with the evenly spaced palette `colors` and their optional `opacities`,
 * from top to bottom, or from left to right if `isHorizontal`.
 */
export function GradientPath({ colors, opacities = [], isHorizontal = false, ...pathProps }) {
  const gradientId = useSvgId('gradient');
  return (
    <>
      <Gradient id={gradientId} colors={colors} opacities={opacities} isHorizontal={isHorizontal} />
      <Path fill={`url(#${gradientId})`} {...pathProps} />
    </>
  );
}

// Callers pass array literals, so `colors` and `opacities` are compared by their elements.
const Gradient = memo(
  function Gradient({ id, colors, opacities, isHorizontal }) {
    return (
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={isHorizontal ? 1 : 0} y2={isHorizontal ? 0 : 1}>
          {colors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (colors.length - 1)}
              stopColor={color}
              stopOpacity={opacities[index] ?? 1}
            />
          ))}
        </LinearGradient>
      </Defs>
    );
  },
  (previous, next) => Object.keys(next).every((name) => shallow(previous[name], next[name])),
);
