import { Circle, Text } from 'react-native-svg';

import { CARDINAL_AZIMUTHS_DEG } from '../../utils/formatDirection';
import { formatCompassPoint } from '../../utils/formatSky';
import { useTheme } from '../ThemeContext';
import { ChartPath } from './ChartPath';
import { createGroundPath } from './chartPaths';

export const GROUND_COLOR = '#08090c';

const COMPASS_AZIMUTHS_DEG = [...CARDINAL_AZIMUTHS_DEG, 45, 135, 225, 315];
const COMPASS_OFFSET = 10;
const COMPASS_FONT_SIZE = 11;

/** Returns the point COMPASS_OFFSET beyond the horizon at `azimuthDeg`. */
function computeCompassPoint({ projectHorizontal }, azimuthDeg) {
  const { x, y } = projectHorizontal(azimuthDeg, 0);
  const below = projectHorizontal(azimuthDeg, -1);
  const factor = COMPASS_OFFSET / Math.hypot(below.x - x, below.y - y);
  return { azimuthDeg, x: x + (below.x - x) * factor, y: y + (below.y - y) * factor };
}

/** The ground of a horizon chart or the rim of an all-sky chart, with compass points. */
export function ChartHorizon({ projection, hasCompass }) {
  const { colors, fonts, convertColor } = useTheme();
  const { width, height, horizonRadius } = projection;
  const azimuthsDeg = horizonRadius ? CARDINAL_AZIMUTHS_DEG : COMPASS_AZIMUTHS_DEG;
  const compassPoints = (hasCompass ? azimuthsDeg : [])
    .map((azimuthDeg) => computeCompassPoint(projection, azimuthDeg))
    .filter(projection.containsPoint);
  const outline = { stroke: colors.constellation, strokeOpacity: 0.35, strokeWidth: 1 };

  return (
    <>
      {horizonRadius ? (
        <Circle cx={width / 2} cy={height / 2} r={horizonRadius} fill="none" {...outline} />
      ) : (
        <ChartPath
          d={createGroundPath(projection)}
          fill={convertColor(GROUND_COLOR)}
          fillRule="evenodd"
          {...outline}
        />
      )}
      {compassPoints.map(({ azimuthDeg, x, y }) => (
        <Text
          key={azimuthDeg}
          x={x}
          y={y + 0.36 * COMPASS_FONT_SIZE}
          textAnchor="middle"
          fontFamily={fonts.semibold}
          fontSize={COMPASS_FONT_SIZE}
          fill={azimuthDeg % 90 === 0 ? colors.amber : colors.textSecondary}
        >
          {formatCompassPoint(azimuthDeg)}
        </Text>
      ))}
    </>
  );
}
