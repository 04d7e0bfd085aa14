import { memo } from 'react';
import { Path } from 'react-native-svg';

import { createNumeralPath, createShellPath } from './mayaNumerals';

/** The numeral of `value` (0 to 19), centred on `x`, `y`. */
export const MayaNumeral = memo(function MayaNumeral({ value, x, y, width, fill }) {
  if (value > 0) return <Path d={createNumeralPath(value, { x, y }, width)} fill={fill} />;
  return (
    <Path
      d={createShellPath({ x, y }, width)}
      fill="none"
      stroke={fill}
      strokeWidth={width / 17}
      strokeLinecap="round"
    />
  );
});
