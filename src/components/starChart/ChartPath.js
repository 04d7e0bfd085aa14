import { Path } from 'react-native-svg';

import { PATH_UNIT } from './chartPaths';

/** Draws path data from chartPaths.js, or nothing when `d` is empty. `strokeWidth` is in points. */
export function ChartPath({ d, fill = 'none', strokeWidth = 0, ...pathProps }) {
  if (!d) return null;
  return (
    <Path
      d={d}
      fill={fill}
      strokeWidth={strokeWidth / PATH_UNIT}
      strokeLinecap="round"
      transform={`scale(${PATH_UNIT})`}
      {...pathProps}
    />
  );
}
