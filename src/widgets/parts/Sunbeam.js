import { Path } from 'react-native-svg';

import { GradientPath } from '../../components/svg/GradientPath';
import { useTheme } from '../../components/ThemeContext';
import { sampleRange } from '../../utils/ranges';
import { createArrowPath, createRectanglePath } from './shapes';

/** Parallel sunlight from x = 0 to a globe of `radius` that is centred on `x`, `y`. */
export function Sunbeam({ x, y, radius }) {
  const { amber } = useTheme().colors;
  const arrows = sampleRange(-0.7, 0.7, 4, (ratio) => createArrowPath(7, 22, y + ratio * radius));
  return (
    <>
      <GradientPath
        isHorizontal
        d={createRectanglePath(0, y - radius, x, 2 * radius)}
        colors={[amber, amber]}
        opacities={[0, 0.2]}
      />
      <Path d={arrows.join('')} fill="none" stroke={amber} strokeLinecap="round" />
    </>
  );
}
