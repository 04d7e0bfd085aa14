import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '../../components/ThemeContext';

/**
 * A luminous drawing over the stars. `figure` is { color (hex), outlines: closed paths, details: an
 * open path }, and `strokeWidth` is in the units of those paths.
 */
export const LoreFigure = memo(function LoreFigure({ figure, strokeWidth }) {
  const color = useTheme().convertColor(figure.color);
  return (
    <G stroke={color} strokeWidth={strokeWidth} strokeLinejoin="round" strokeLinecap="round">
      <Path
        d={figure.outlines.join('')}
        fill="none"
        strokeOpacity={0.1}
        strokeWidth={5 * strokeWidth}
      />
      {figure.outlines.map((path) => (
        <Path key={path} d={path} fill={color} fillOpacity={0.13} strokeOpacity={0.85} />
      ))}
      <Path d={figure.details} fill="none" strokeOpacity={0.6} />
    </G>
  );
});
