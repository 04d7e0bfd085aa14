import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Line, Path, Rect } from 'react-native-svg';

import { createLinePath, createPolygonPath } from '../../../components/svg/paths';
import { SkyGradient } from '../../../components/svg/SkyGradient';
import { SunFigure } from '../../../components/svg/SunFigure';
import { SvgLabel } from '../../../components/svg/SvgLabel';
import { SvgPicture } from '../../../components/svg/SvgPicture';
import { useSvgId } from '../../../components/svg/useSvgId';
import { useTheme } from '../../../components/ThemeContext';
import { useCardWidth } from '../../../components/useCardWidth';
import { formatCompassPoint } from '../../../utils/formatSky';
import { HORIZON_Y, PANORAMA_HEIGHT, layoutPanorama } from './panoramaLayout';

const TWILIGHT_SUN_ALTITUDE_DEG = -5;
// At full brightness, a red twilight hides the red Sun.
const RED_SKY_OPACITY = 0.4;
const SUN_RADIUS = 8;
const COMPASS_TICK_LENGTH = 5;
const COMPASS_LABEL_Y = 14;
const SEASON_LABEL_Y = (HORIZON_Y + PANORAMA_HEIGHT) / 2;

function getSeasonLabelKey(season, place) {
  if (season.endsWith('Equinox')) return 'equinoxes';
  const summerSeason = place.lat < 0 ? 'decemberSolstice' : 'juneSolstice';
  return season === summerSeason ? 'summer' : 'winter';
}

/** The skyline of `place`, with the Sun's rising or setting point and track in each season. */
export const HorizonPanorama = memo(function HorizonPanorama({ seasonEvents, event, place }) {
  const { t } = useTranslation('events', { keyPrefix: 'panorama' });
  const { colors, radii, isRed } = useTheme();
  const gradientId = useSvgId('sky');
  const width = useCardWidth();
  const { skylinePoints, compassPoints, suns } = layoutPanorama({
    seasonEvents,
    event,
    place,
    width,
  });
  const groundPoints = [
    ...skylinePoints,
    { x: width, y: PANORAMA_HEIGHT },
    { x: 0, y: PANORAMA_HEIGHT },
  ];

  return (
    <SvgPicture
      width={width}
      height={PANORAMA_HEIGHT}
      label={t(`labels.${event}`)}
      style={{ borderRadius: radii.button }}
    >
      <SkyGradient
        id={gradientId}
        horizonY={HORIZON_Y}
        zenithY={-HORIZON_Y}
        sunAltitudeDeg={TWILIGHT_SUN_ALTITUDE_DEG}
      />
      <Rect
        width={width}
        height={PANORAMA_HEIGHT}
        fill={`url(#${gradientId})`}
        opacity={isRed ? RED_SKY_OPACITY : 1}
      />
      {suns.map(({ season, point, trackPoints, isDiscVisible }) => (
        <G key={season}>
          <Path
            d={createLinePath(trackPoints)}
            fill="none"
            stroke={colors.amber}
            strokeWidth={2}
            strokeLinecap="round"
            strokeDasharray="0.1 6"
          />
          {isDiscVisible && <SunFigure {...point} radius={SUN_RADIUS} />}
        </G>
      ))}
      <Path d={createPolygonPath(groundPoints)} fill={colors.background} />
      {compassPoints.map(({ azimuthDeg, x }) => (
        <G key={azimuthDeg}>
          <Line x1={x} x2={x} y1={0} y2={COMPASS_TICK_LENGTH} stroke={colors.textSecondary} />
          <SvgLabel x={x} y={COMPASS_LABEL_Y} color="text">
            {formatCompassPoint(azimuthDeg)}
          </SvgLabel>
        </G>
      ))}
      {suns
        .filter(({ hasLabel }) => hasLabel)
        .map(({ season, point }) => (
          <SvgLabel key={season} x={point.x} y={SEASON_LABEL_Y} color="amber">
            {t(`seasons.${getSeasonLabelKey(season, place)}`)}
          </SvgLabel>
        ))}
    </SvgPicture>
  );
});
