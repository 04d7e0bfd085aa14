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

import { useTheme } from '../../components/ThemeContext';
import { useSvgId } from '../../components/useSvgId';
import { getStar } from '../../content/stars';
import { formatYear } from '../../utils/formatTime';
import { computeStarTrails, POLE_STAR_HIP, TRAIL_YEAR } from './starTrails';

// The celestial pole is at the origin.
const FRAME = { x: -170, y: -220, width: 390, height: 350 };
const FAR_RIDGE_PATH =
  'M-170 78l22-9 13 3 27-22 12 9 8-2 24 21 17-5 28 17 30 5 34-3 25-13 12 3 30-24 9 5 14-12 23 20 11-2 26 16 25-6V131H-170z';
const NEAR_RIDGE_PATH =
  'M-170 95l30 2 24-5 38 13 33 3 40 7 45-3 36-7 27 2 42-13 28 4 47 9V131H-170z';

function StarTrailPicture({ height }) {
  const { t } = useTranslation('pro');
  const { colors, fonts, convertColor } = useTheme();
  const skyId = useSvgId('sky');
  const hazeId = useSvgId('haze');
  const glowId = useSvgId('glow');
  const { trailGroups, poleStarX } = useMemo(() => computeStarTrails(), []);
  const captionValues = { star: getStar(POLE_STAR_HIP).name, year: formatYear(TRAIL_YEAR) };

  return (
    <View accessible role="img" aria-label={t('heroLabel', captionValues)} style={{ height }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={Object.values(FRAME).join(' ')}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={convertColor('#04061a')} />
            <Stop offset="0.55" stopColor={convertColor('#0e1840')} />
            <Stop offset="1" stopColor={convertColor('#2a3570')} />
          </LinearGradient>
          <LinearGradient id={hazeId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.64" stopColor={convertColor('#3b3a7a')} stopOpacity={0} />
            <Stop offset="0.79" stopColor={convertColor('#8a4f7d')} stopOpacity={0.6} />
            <Stop offset="0.9" stopColor={convertColor('#f0a060')} stopOpacity={0.95} />
          </LinearGradient>
          <RadialGradient id={glowId}>
            <Stop offset="0.12" stopColor={convertColor('#ffffff')} />
            <Stop offset="0.26" stopColor={convertColor('#b9ceff')} stopOpacity={0.45} />
            <Stop offset="1" stopColor={convertColor('#7fa2ff')} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect {...FRAME} fill={`url(#${skyId})`} />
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
        <Rect {...FRAME} fill={`url(#${hazeId})`} />
        <Path d={FAR_RIDGE_PATH} fill={convertColor('#1d1730')} />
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
}

export const StarTrailHero = memo(StarTrailPicture);
