import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';

import { createImageProps } from '../../components/accessibility';
import { useSvgId } from '../../components/svg/useSvgId';
import { useTheme } from '../../components/ThemeContext';
import { getStar } from '../../content/stars';
import { formatYear } from '../../utils/formatTime';
import { POLE_STAR_HIP, TRAIL_YEAR, computeStarTrails } from './starTrails';

// The celestial pole is at the origin. The ground extends below the sky and the view box, so that
// antialiasing leaves no line at the bottom edge.
const SKY_FRAME = { x: -170, y: -220, width: 390, height: 340 };
const VIEW_BOX = '-170 -220 390 350';
const GROUND_BOTTOM_Y = 135;
const RIDGE_STEP = 2;
const RIDGE_OCTAVES = [1, 2.3, 5.1, 11.7, 24.1];

/** Outlines hills from rectified sine waves, with a valley below the pole. */
function createRidgePath({ baseY, amplitude, phaseRad }) {
  const points = Array.from({ length: SKY_FRAME.width / RIDGE_STEP + 1 }, (_, index) => {
    const x = SKY_FRAME.x + index * RIDGE_STEP;
    const relief = RIDGE_OCTAVES.reduce(
      (sum, octave) => sum + (1 - Math.abs(Math.sin(octave * (x / 46 + phaseRad)))) / octave,
      0,
    );
    const valleyFactor = 1 - 0.75 * Math.exp(-((x / 90) ** 2));
    return `${x} ${(baseY - amplitude * relief * valleyFactor).toFixed(1)}`;
  });
  return `M${points.join('L')}V${GROUND_BOTTOM_Y}H${SKY_FRAME.x}z`;
}

const FAR_RIDGE_PATH = createRidgePath({ baseY: 103, amplitude: 30, phaseRad: 2.6 });
const MIDDLE_RIDGE_PATH = createRidgePath({ baseY: 110, amplitude: 22, phaseRad: 1.1 });
const NEAR_RIDGE_PATH = createRidgePath({ baseY: 118, amplitude: 13, phaseRad: 5.3 });

export const StarTrailHero = memo(function StarTrailHero({ height }) {
  const { t } = useTranslation('pro');
  const { colors, fonts, convertColor } = useTheme();
  const skyId = useSvgId('sky');
  const hazeId = useSvgId('haze');
  const glowId = useSvgId('glow');
  const { trailGroups, poleStarX } = useMemo(() => computeStarTrails(), []);
  const captionValues = { star: getStar(POLE_STAR_HIP).name, year: formatYear(TRAIL_YEAR) };

  return (
    <View {...createImageProps(t('heroLabel', captionValues))} style={{ height }}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={convertColor('#04061a')} />
            <Stop offset="0.55" stopColor={convertColor('#0e1840')} />
            <Stop offset="1" stopColor={convertColor('#2a3570')} />
          </LinearGradient>
          <LinearGradient id={hazeId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.64" stopColor={convertColor('#3b3a7a')} stopOpacity={0} />
            <Stop offset="0.83" stopColor={convertColor('#8a4f7d')} stopOpacity={0.6} />
            <Stop offset="0.94" stopColor={convertColor('#f0a060')} stopOpacity={0.95} />
          </LinearGradient>
          <RadialGradient id={glowId}>
            <Stop offset="0.12" stopColor={convertColor('#ffffff')} />
            <Stop offset="0.26" stopColor={convertColor('#b9ceff')} stopOpacity={0.45} />
            <Stop offset="1" stopColor={convertColor('#7fa2ff')} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect {...SKY_FRAME} fill={`url(#${skyId})`} />
        {trailGroups.map(({ key, path, color, width, opacity }) => (
          <Path
            key={key}
            d={path}
            fill="none"
            stroke={convertColor(color)}
            strokeWidth={width}
            strokeOpacity={opacity}
            strokeLinecap="round"
          />
        ))}
        <Rect {...SKY_FRAME} fill={`url(#${hazeId})`} />
        <Path d={FAR_RIDGE_PATH} fill={convertColor('#382a4f')} />
        <Path d={MIDDLE_RIDGE_PATH} fill={convertColor('#1a152c')} />
        <Path d={NEAR_RIDGE_PATH} fill={colors.background} />
        <Circle cx={poleStarX} cy={0} r={20} fill={`url(#${glowId})`} />
        <Rect x={poleStarX + 16} y={-20} width={146} height={41} rx={10} fill={colors.overlay} />
        <Text x={poleStarX + 26} y={-3} fill={colors.text} fontFamily={fonts.medium} fontSize={13}>
          {captionValues.star}
        </Text>
        <Text
          x={poleStarX + 26}
          y={12}
          fill={colors.amber}
          fontFamily={fonts.medium}
          fontSize={11.5}
        >
          {t('heroCaption', captionValues)}
        </Text>
      </Svg>
    </View>
  );
});
