import { Rect } from 'react-native-svg';

import { DAYS_PER_HOUR } from '../../astronomy/night/intervals';
import { createNight, findTonightIndex } from '../../astronomy/night/night';
import { computeAltitude } from '../../astronomy/riseSet';
import { GROUND_COLOR } from '../../components/starChart/ChartHorizon';
import { SkyGradient } from '../../components/svg/SkyGradient';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { SvgPicture } from '../../components/svg/SvgPicture';
import { useSvgId } from '../../components/svg/useSvgId';
import { useTheme } from '../../components/ThemeContext';
import { useMountJdUt } from '../../components/useMountTime';
import { useAppStore } from '../../store/StoreContext';
import { formatClockTime } from '../../utils/formatTime';
import { listIntegers } from '../../utils/ranges';

const HOUR_OFFSETS = listIntegers(-4, 4);
const LABEL_INTERVAL_HOURS = 3;
const GROUND_HEIGHT = 44;
const TOP_ALTITUDE_DEG = 28;

/** Tonight's Sun at the home place, at its true altitude for each hour around solar midnight. */
export function BrightNightPicture({ width, height }) {
  const { convertColor, isRed } = useTheme();
  const gradientId = useSvgId('sky');
  const place = useAppStore((state) => state.settings.place);
  const { midnightJdUt, sunTrack } = createNight(findTonightIndex(useMountJdUt(), place), place);
  const horizonY = height - GROUND_HEIGHT;
  const suns = HOUR_OFFSETS.map((hourOffset, index) => {
    const jdUt = midnightJdUt + hourOffset * DAYS_PER_HOUR;
    const x = ((index + 0.5) * width) / HOUR_OFFSETS.length;
    const y = horizonY * (1 - computeAltitude(sunTrack(jdUt)) / TOP_ALTITUDE_DEG);
    return { jdUt, x, y, hasLabel: hourOffset % LABEL_INTERVAL_HOURS === 0 };
  });

  return (
    <SvgPicture width={width} height={height}>
      <SkyGradient
        id={gradientId}
        horizonY={horizonY}
        zenithY={-horizonY}
        sunAltitudeDeg={computeAltitude(sunTrack(midnightJdUt))}
      />
      <Rect
        width={width}
        height={horizonY}
        fill={`url(#${gradientId})`}
        fillOpacity={isRed ? 0.35 : 1}
      />
      {suns.map(({ x, y }) => (
        <SunFigure key={x} x={x} y={y} radius={6} />
      ))}
      <Rect
        y={horizonY}
        width={width}
        height={GROUND_HEIGHT}
        fill={convertColor(GROUND_COLOR)}
        fillOpacity={0.85}
      />
      {suns
        .filter(({ hasLabel }) => hasLabel)
        .map(({ jdUt, x }) => (
          <SvgLabel key={x} x={x} y={height - 14}>
            {formatClockTime(jdUt, place)}
          </SvgLabel>
        ))}
    </SvgPicture>
  );
}
