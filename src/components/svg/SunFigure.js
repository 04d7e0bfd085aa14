import { memo } from 'react';
import { Circle } from 'react-native-svg';

import { usePalette } from '../usePalette';
import { Glow } from './Glow';

const COLORS = { corona: '#ffb02e', photosphere: '#fff4cf', limb: '#ffd65c' };

export const SunFigure = memo(function SunFigure({ x, y, radius }) {
  const { corona, photosphere, limb } = usePalette(COLORS);
  return (
    <>
      <Glow x={x} y={y} radius={3.8 * radius} fill={corona} />
      <Circle cx={x} cy={y} r={radius} fill={photosphere} stroke={limb} strokeWidth={radius / 8} />
    </>
  );
});
