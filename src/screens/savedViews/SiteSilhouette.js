import { useDeferredValue } from 'react';
import { Path } from 'react-native-svg';

import { GROUND_COLOR } from '../../components/starChart/ChartHorizon';
import { Glow } from '../../components/svg/Glow';
import { GradientPath } from '../../components/svg/GradientPath';
import { usePalette } from '../../components/usePalette';

const COLORS = { ground: GROUND_COLOR, backlitStone: '#2b2320', starlitStone: '#5d5866' };

// A list row mounts again each time it scrolls into view. Each view object has one chart size.
const pathsByView = new WeakMap();

function getSitePaths(options) {
  const { view } = options;
  if (!pathsByView.has(view)) {
    // A static import would load three and the monuments with the Explore tab.
    const { createSitePaths } = require('./sitePaths');
    pathsByView.set(view, createSitePaths(options));
  }
  return pathsByView.get(view);
}

/** A site's hills and monument, drawn after the first paint. `options` go to createSitePaths. */
export function SiteSilhouette({ isDark, ...options }) {
  const { ground, backlitStone, starlitStone, amber } = usePalette(COLORS);
  const hasPainted = useDeferredValue(true, false);
  if (!hasPainted) return null;

  const { terrainPath, monumentPath, sunPoint } = getSitePaths(options);
  return (
    <>
      <Path d={terrainPath} fill={ground} />
      {monumentPath !== '' && (
        <GradientPath
          testID="monument-silhouette"
          d={monumentPath}
          colors={[isDark ? starlitStone : backlitStone, ground]}
        />
      )}
      {sunPoint && (
        <Glow {...sunPoint} radius={0.4 * options.projection.height} fill={amber} opacity={0.7} />
      )}
    </>
  );
}
