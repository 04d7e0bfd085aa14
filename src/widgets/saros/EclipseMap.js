import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { convertToCalendarDate } from '../../astronomy';
import { formatPoint } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { ThemedSvgImage } from '../../components/svg/ThemedSvgImage';
import { useTheme } from '../../components/ThemeContext';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { SAROS_MONTH_COUNT, computeNewMoon } from './sarosModel';

const EARTH_MAP = require('../../../assets/textures/earth.jpg');

const HEIGHT = 146;

const projectLocation = ({ lat, lon }) => ({
  x: ((lon + 180) / 360) * CANVAS_WIDTH,
  y: ((90 - lat) / 180) * HEIGHT,
});

const projectMidpoint = (track) => projectLocation(track[(track.length - 1) / 2]);

/** Starts a new subpath where the track crosses the antimeridian. */
function createTrackPath(track) {
  return track
    .map((location, index) => {
      const isContinuous = index > 0 && Math.abs(location.lon - track[index - 1].lon) < 180;
      return `${isContinuous ? 'L' : 'M'}${formatPoint(projectLocation(location))}`;
    })
    .join('');
}

const SeriesMap = memo(function SeriesMap() {
  const { colors } = useTheme();
  return (
    <>
      <ThemedSvgImage
        href={EARTH_MAP}
        width={CANVAS_WIDTH}
        height={HEIGHT}
        preserveAspectRatio="none"
      />
      <Rect width={CANVAS_WIDTH} height={HEIGHT} fill={colors.nightSky} fillOpacity={0.5} />
      {[0, 1, 2, 3].map((sarosCount) => {
        const { jdUt, track } = computeNewMoon(sarosCount * SAROS_MONTH_COUNT);
        const { x, y } = projectMidpoint(track);
        // The first and last tracks are adjacent, so their labels go on opposite sides.
        const labelPoint = sarosCount === 0 ? { x: x - 22, y: y + 11 } : { x: x + 14, y: y - 12 };
        return (
          <G key={sarosCount}>
            <Path
              d={createTrackPath(track)}
              fill="none"
              stroke={colors.text}
              strokeOpacity={0.8}
              strokeDasharray="2 2"
            />
            <SvgLabel {...labelPoint} size={10} color="text" hasHalo>
              {convertToCalendarDate(jdUt).year}
            </SvgLabel>
          </G>
        );
      })}
    </>
  );
});

/** The central line `track`, over those of four successive eclipses of one saros series. */
export function EclipseMap({ track }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'saros' });
  const { colors } = useTheme();
  const path = createTrackPath(track);
  const midpoint = track.length > 0 && projectMidpoint(track);
  return (
    <WidgetCanvas height={HEIGHT} label={t('map')} background={<SeriesMap />}>
      {midpoint && (
        <G fill="none" stroke={colors.amber} strokeLinecap="round" strokeLinejoin="round">
          <Path d={path} strokeWidth={8} strokeOpacity={0.25} />
          <Path d={path} strokeWidth={2.4} />
          <Circle
            cx={midpoint.x}
            cy={midpoint.y}
            r={4}
            fill={colors.background}
            strokeWidth={1.5}
          />
        </G>
      )}
    </WidgetCanvas>
  );
}
