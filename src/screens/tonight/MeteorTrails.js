import { Circle, G } from 'react-native-svg';

import { GradientPath } from '../../components/svg/GradientPath';
import { usePalette } from '../../components/usePalette';

const COLORS = { head: '#fff6d8' };

/** Meteors that fan out from `radiant`. Each is [angleDeg, startDistance, endDistance, radius]. */
export function MeteorTrails({ radiant, meteors }) {
  const { amber, head } = usePalette(COLORS);
  return meteors.map(([angleDeg, start, end, radius]) => (
    <G key={angleDeg} transform={`translate(${radiant.x} ${radiant.y}) rotate(${angleDeg})`}>
      <GradientPath
        isHorizontal
        d={`M${start} 0L${end} ${-radius}V${radius}Z`}
        colors={[amber, amber, head]}
        opacities={[0.1, 0.7, 1]}
      />
      <Circle cx={end} r={radius} fill={head} />
    </G>
  ));
}
