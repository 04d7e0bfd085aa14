import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import { J2000_JD, convertEpochYearToJulianDay, convertVectorToEquatorial } from '../../astronomy';
import { StarChartFigure } from '../../components/StarChart';
import { createEquatorialProjection } from '../../components/starChart/chartProjection';
import { createLinePath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { getConstellation } from '../../content/constellations';
import { formatStarName } from '../../content/skyObjects';
import { formatYear } from '../../utils/formatTime';
import { sampleRange } from '../../utils/ranges';
import { CANVAS_WIDTH } from '../parts/canvasLayout';
import { DragHandle } from '../parts/DragHandle';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { CHART_HEIGHT, layoutStarLabel, layoutYearLabel } from './chartLayout';
import { FIRST_YEAR, LAST_YEAR, computePoleDirection } from './poleDriftModel';

const FOV_DEG = 74;
const PATH_SEGMENT_COUNT = 100;
const TRAIL_YEARS = 3000;
// Vega's proper motion over this interval is under one canvas unit.
const STAR_EPOCH_STEP_YEARS = 2000;
const STAR_REDRAW_DELAY_MS = 250;

function createChartProjection(sky, starEpochYear) {
  return createEquatorialProjection({
    ...convertVectorToEquatorial(sky.center),
    width: CANVAS_WIDTH,
    height: CHART_HEIGHT,
    fovDeg: FOV_DEG,
    rotationDeg: sky.hemisphere === 'north' ? 0 : 180,
    jdTt: convertEpochYearToJulianDay(starEpochYear),
    equinoxJdTt: J2000_JD,
  });
}

export function PoleChart({ sky, year, state, starName }) {
  const { colors } = useTheme();
  // Redrawing the stars costs more than a frame, so it waits until `year` stops changing.
  const settledYear = useDebouncedValue(year, STAR_REDRAW_DELAY_MS);
  const starEpochYear = Math.round(settledYear / STAR_EPOCH_STEP_YEARS) * STAR_EPOCH_STEP_YEARS;
  const projection = useMemo(() => createChartProjection(sky, starEpochYear), [sky, starEpochYear]);
  const pathPoints = useMemo(() => {
    const { projectDirection } = createChartProjection(sky, 2000);
    return sampleRange(FIRST_YEAR, LAST_YEAR, PATH_SEGMENT_COUNT, (pathYear) => ({
      year: pathYear,
      ...projectDirection(computePoleDirection(pathYear, sky.hemisphere)),
    }));
  }, [sky]);

  const polePoint = projection.projectDirection(state.pole);
  const starPoint = projection.projectStar(state.nearestStar);
  const isLandmark = sky.landmarks.some(({ star }) => star === state.nearestStar);
  const createTrailPath = (lengthYears) =>
    createLinePath([
      ...pathPoints.filter((point) => point.year < year && point.year > year - lengthYears),
      polePoint,
    ]);

  return (
    <WidgetCanvas
      height={CHART_HEIGHT}
      background={<ChartStars sky={sky} projection={projection} pathPoints={pathPoints} />}
    >
      <G fill="none" stroke={colors.amber} strokeWidth={2} strokeOpacity={0.4}>
        {[1, 2, 3].map((third) => (
          <Path key={third} d={createTrailPath((TRAIL_YEARS * third) / 3)} />
        ))}
      </G>
      <G fill="none" stroke={colors.text}>
        <Path d={createLinePath([polePoint, starPoint])} strokeDasharray="2 2" />
        <Circle cx={starPoint.x} cy={starPoint.y} r={5} />
      </G>
      <G transform={`translate(${polePoint.x} ${polePoint.y})`}>
        <PoleMarker />
      </G>
      {!isLandmark && (
        <SvgLabel {...layoutStarLabel(starPoint, polePoint, starName)} color="text" hasHalo>
          {starName}
        </SvgLabel>
      )}
    </WidgetCanvas>
  );
}

const PoleMarker = memo(function PoleMarker() {
  const { colors } = useTheme();
  return (
    <>
      <DragHandle x={0} y={0} radius={11} />
      <Path
        d="M-15 0h7M15 0h-7M0 -15v7M0 15v-7"
        stroke={colors.accentText}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    </>
  );
});

const MilkyWay = memo(function MilkyWay({ sky }) {
  return (
    <StarChartFigure
      projection={createChartProjection(sky, 2000)}
      magnitudeLimit={-Infinity}
      hasConstellationLines={false}
    />
  );
});

const ChartStars = memo(function ChartStars({ sky, projection, pathPoints }) {
  const { t } = useTranslation('widgets', { keyPrefix: 'poleDrift' });
  const { colors } = useTheme();
  const lines = sky.landmarks.flatMap(({ star }) => getConstellation(star.constellationId).lines);
  return (
    <>
      <MilkyWay sky={sky} />
      <StarChartFigure
        projection={projection}
        lines={lines}
        hasBackground={false}
        hasMilkyWay={false}
      />
      <Path
        d={createLinePath(pathPoints)}
        fill="none"
        stroke={colors.amber}
        strokeOpacity={0.8}
        strokeWidth={1.3}
        strokeLinecap="round"
        strokeDasharray="0.5 4"
      />
      {sky.landmarks.map(({ star, year }) => {
        const starPoint = projection.projectStar(star);
        const pathPoint = projection.projectDirection(computePoleDirection(year, sky.hemisphere));
        return (
          <G key={star.hip}>
            <Circle cx={pathPoint.x} cy={pathPoint.y} r={5} fill="none" stroke={colors.amber} />
            <SvgLabel
              {...layoutStarLabel(starPoint, pathPoint, formatStarName(star))}
              size={12}
              color="text"
              hasHalo
            >
              {formatStarName(star)}
            </SvgLabel>
            <SvgLabel {...layoutYearLabel(starPoint, pathPoint)} size={10} color="amber" hasHalo>
              {formatYear(year)}
            </SvgLabel>
          </G>
        );
      })}
      <SvgLabel x={12} y={16} size={10} anchor="start" color="accentText" hasHalo>
        {t('dragHint')}
      </SvgLabel>
    </>
  );
});
