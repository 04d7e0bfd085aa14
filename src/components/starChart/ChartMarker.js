import { Circle, Defs } from 'react-native-svg';

import { useSvgId } from '../svg/useSvgId';
import { NORMAL_THEME } from '../theme';
import { useTheme } from '../ThemeContext';
import { GLOW_RADIUS_RATIO, GlowGradient } from './GlowGradient';

const DEFAULT_COLOR = NORMAL_THEME.colors.amber;

/** A glowing dot of `radius` and a ring of `ringRadius`; each is drawn only when given. */
export function ChartMarker({ marker: { point, color = DEFAULT_COLOR, radius, ringRadius } }) {
  const { convertColor } = useTheme();
  const glowId = useSvgId('marker');
  const center = { cx: point.x, cy: point.y };
  return (
    <>
      {radius > 0 && (
        <>
          <Defs>
            <GlowGradient id={glowId} color={color} />
          </Defs>
          <Circle {...center} r={radius * GLOW_RADIUS_RATIO} fill={`url(#${glowId})`} />
          <Circle {...center} r={radius} fill={convertColor(color)} />
        </>
      )}
      {ringRadius > 0 && (
        <Circle
          {...center}
          r={ringRadius}
          fill="none"
          stroke={convertColor(color)}
          strokeWidth={1.25}
        />
      )}
    </>
  );
}
