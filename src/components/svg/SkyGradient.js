import { Defs, LinearGradient, Stop } from 'react-native-svg';

import { computeSkyColors } from '../../scene/lighting';
import { formatHexColor, mixColors } from '../../utils/hexColor';
import { useTheme } from '../ThemeContext';

/** Returns the colour of the sky halfway up, as '#rrggbb'. */
export const computeSkyHexColor = (sunAltitudeDeg) =>
  formatHexColor(computeSkyColors(sunAltitudeDeg).middle);

/**
 * Defines the SVG paint `id`: Sky View's colours from `horizonY` up to `zenithY`.
 * `sunwardFraction` is 1 facing the Sun's azimuth and 0 facing away.
 */
export function SkyGradient({ id, horizonY, zenithY, sunAltitudeDeg, sunwardFraction = 1 }) {
  const { convertColor } = useTheme();
  const colors = computeSkyColors(sunAltitudeDeg);
  const stops = [
    [0, mixColors(colors.horizonOpposite, colors.horizonSunward, sunwardFraction)],
    [0.14, mixColors(colors.bandOpposite, colors.bandSunward, sunwardFraction)],
    [0.42, formatHexColor(colors.middle)],
    [1, formatHexColor(colors.zenith)],
  ];
  return (
    <Defs>
      <LinearGradient
        id={id}
        gradientUnits="userSpaceOnUse"
        x1={0}
        y1={horizonY}
        x2={0}
        y2={zenithY}
      >
        {stops.map(([offset, hexColor]) => (
          <Stop key={offset} offset={offset} stopColor={convertColor(hexColor)} />
        ))}
      </LinearGradient>
    </Defs>
  );
}
