import { Fragment, memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import { StarChartFigure } from '../../components/StarChart';
import { createCirclePath, createLinePath, formatPoint } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { formatStarName } from '../../content/skyObjects';
import { formatYear } from '../../utils/formatTime';
import { sampleRange } from '../../utils/ranges';
import { CanvasTag } from '../parts/CanvasTag';
import { DragHandle } from '../parts/DragHandle';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { FIXED_STAR_YEAR, createChartLayers, createChartProjection } from './chartLayers';
import { CHART_HEIGHT, LANDMARK_LABEL_OFFSETS, layoutStarLabel } from './chartLayout';
import { FIRST_YEAR, LAST_YEAR, computePoleDirection } from './poleDriftModel';
import { FixedStars, MovingStars } from './StarLayers';

const PATH_SEGMENT_COUNT = 100;
// Translucent trails of these lengths overlap into one that fades.
const TRAIL_LENGTHS_YEARS = [1200, 3000];

/** Returns the parts of the chart that no year changes. */
function createChart(sky) {
  const projection = createChartProjection(sky, FIXED_STAR_YEAR);
  const projectPole = (year) => ({
    year,
    ...projection.projectDirection(computePoleDirection(year, sky.hemisphere)),
  });
  return {
    projection,
    layers: createChartLayers(sky),
    pathPoints: sampleRange(FIRST_YEAR, LAST_YEAR, PATH_SEGMENT_COUNT, projectPole),
    landmarks: sky.landmarks.map(({ star, year }, index) => ({
      star,
      labelOffset: LANDMARK_LABEL_OFFSETS[sky.hemisphere][index],
      ...projectPole(year),
    })),
  };
}

export function PoleChart({ sky, year, state: { pole, nearestStar }, starName }) {
  const { colors } = useTheme();
  const chart = useMemo(() => createChart(sky), [sky]);
  const { layers, pathPoints, landmarks } = chart;
  const movingProjection = createChartProjection(sky, year);
  const { projectStar } = layers.moving.stars.includes(nearestStar)
    ? movingProjection
    : chart.projection;
  const starPoint = projectStar(nearestStar);
  const polePoint = chart.projection.projectDirection(pole);
  const isLandmark = landmarks.some(({ star }) => star === nearestStar);
  const createTrailPath = (lengthYears) =>
    createLinePath([
      ...pathPoints.filter((point) => point.year < year && point.year > year - lengthYears),
      polePoint,
    ]);

  return (
    <WidgetCanvas height={CHART_HEIGHT} background={<FixedSky chart={chart} />}>
      <MovingStars projection={movingProjection} layer={layers.moving} />
      <ChartLabels landmarks={landmarks} />
      {TRAIL_LENGTHS_YEARS.map((lengthYears) => (
        <Path
          key={lengthYears}
          d={createTrailPath(lengthYears)}
          fill="none"
          stroke={colors.amber}
          strokeWidth={2}
          strokeOpacity={0.5}
        />
      ))}
      <Path
        d={createLinePath([polePoint, starPoint]) + createCirclePath(starPoint, 5)}
        fill="none"
        stroke={colors.text}
        strokeOpacity={0.85}
      />
      <G transform={`translate(${formatPoint(polePoint)})`}>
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

function FixedSky({ chart: { projection, layers, pathPoints, landmarks } }) {
  const { colors } = useTheme();
  return (
    <>
      <StarChartFigure
        projection={projection}
        magnitudeLimit={-Infinity}
        hasConstellationLines={false}
      />
      <FixedStars projection={projection} layer={layers.fixed} />
      <Path
        d={createLinePath(pathPoints)}
        fill="none"
        stroke={colors.amber}
        strokeOpacity={0.8}
        strokeWidth={1.3}
        strokeLinecap="round"
        strokeDasharray="0.5 4"
      />
      {landmarks.map(({ year, x, y }) => (
        <Circle key={year} cx={x} cy={y} r={5} fill="none" stroke={colors.amber} />
      ))}
    </>
  );
}

const ChartLabels = memo(function ChartLabels({ landmarks }) {
  const { t } = useTranslation('widgets', { keyPrefix: 'poleDrift' });
  return (
    <>
      {landmarks.map(({ star, year, x, y, labelOffset }) => {
        const labelProps = { x: x + labelOffset.x, anchor: labelOffset.anchor, hasHalo: true };
        return (
          <Fragment key={year}>
            <SvgLabel {...labelProps} y={y + labelOffset.y - 6} size={12} color="text">
              {formatStarName(star)}
            </SvgLabel>
            <SvgLabel {...labelProps} y={y + labelOffset.y + 7} size={10} color="amber">
              {formatYear(year)}
            </SvgLabel>
          </Fragment>
        );
      })}
      <CanvasTag x={8} y={17} anchor="start" color="accentText">
        {t('dragHint')}
      </CanvasTag>
    </>
  );
});
