import { Circle, Path } from 'react-native-svg';

import { computePolarPoint } from '../../../components/svg/geometry';
import { createLinePath, createPolygonPath } from '../../../components/svg/paths';
import { SvgLabel } from '../../../components/svg/SvgLabel';
import { SvgPicture } from '../../../components/svg/SvgPicture';
import { useTheme } from '../../../components/ThemeContext';
import { CARDINAL_AZIMUTHS_DEG } from '../../../utils/formatDirection';
import { formatCompassPoint } from '../../../utils/formatSky';
import { sampleRange } from '../../../utils/ranges';

const SIZE = 48;
const CENTER = { x: SIZE / 2, y: SIZE / 2 };
const RADIUS = 22;
const TICK_LENGTH = 4;
const SECTOR_HALF_WIDTH_DEG = 30;

const computeDialPoint = (azimuthDeg, radius = RADIUS) =>
  computePolarPoint(CENTER, radius, azimuthDeg - 90);

const TICKS_PATH = CARDINAL_AZIMUTHS_DEG.map((azimuthDeg) =>
  createLinePath([
    computeDialPoint(azimuthDeg),
    computeDialPoint(azimuthDeg, RADIUS - TICK_LENGTH),
  ]),
).join('');

/** A decorative north-up compass dial with a sector toward `azimuthDeg`. */
export function HeadingDial({ azimuthDeg, isActive }) {
  const { colors } = useTheme();
  const sectorColor = isActive ? colors.accentText : colors.constellation;
  const arcPoints = sampleRange(
    azimuthDeg - SECTOR_HALF_WIDTH_DEG,
    azimuthDeg + SECTOR_HALF_WIDTH_DEG,
    8,
    computeDialPoint,
  );

  return (
    <SvgPicture width={SIZE} height={SIZE}>
      <Circle
        cx={CENTER.x}
        cy={CENTER.y}
        r={RADIUS}
        fill={colors.nightSky}
        stroke={colors.hairline}
      />
      <Path d={TICKS_PATH} stroke={colors.textSecondary} strokeOpacity={0.6} />
      <Path d={createPolygonPath([CENTER, ...arcPoints])} fill={sectorColor} fillOpacity={0.25} />
      <Path
        d={createLinePath(arcPoints)}
        fill="none"
        stroke={sectorColor}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <SvgLabel {...CENTER} size={10} color="text" font="semibold">
        {formatCompassPoint(azimuthDeg)}
      </SvgLabel>
    </SvgPicture>
  );
}
