import { useMemo } from 'react';

import { ChartHorizon } from './starChart/ChartHorizon';
import { ChartLabel } from './starChart/ChartLabel';
import {
  layoutLabels,
  listConstellationLabels,
  listLabelObstacles,
  listMarkerLabels,
  listStarLabels,
} from './starChart/chartLabels';
import { ChartMarker } from './starChart/ChartMarker';
import { ChartSky } from './starChart/ChartSky';
import { listChartStars } from './starChart/chartStars';
import { SvgPicture } from './svg/SvgPicture';

/**
 * A flat chart of the star catalogue, as SVG elements. `projection` comes from chartProjection.js;
 * the stars are redrawn only when it, `lines` or a sky option changes.
 *
 * - `magnitudeLimit` defaults to a value that suits the scale.
 * - `lines`, [{ hipA, hipB }], are emphasized in the theme colour named `lineColor`.
 * - `markers` are [{ point, radius, ringRadius, color (hex), label, caption, labelColor (name) }];
 *   only `point` is required. Labels never overlap: earlier markers take priority.
 * - `reservedBoxes`, [{ left, right, top, bottom }], lie under controls and get no label.
 * - `children` are SVG elements in chart coordinates, drawn above the ground and below the markers.
 */
export function StarChartFigure({
  projection,
  magnitudeLimit,
  lines,
  lineColor = 'constellation',
  markers = [],
  reservedBoxes,
  zenithColor = '#070b1e',
  horizonColor = '#111b44',
  hasBackground = true,
  hasMilkyWay = true,
  hasConstellationLines = true,
  hasConstellationNames = false,
  hasStarNames = false,
  hasCompass = true,
  children,
}) {
  const chartStars = useMemo(
    () => listChartStars(projection, magnitudeLimit, lines),
    [projection, magnitudeLimit, lines],
  );
  const obstacles = useMemo(
    () => listLabelObstacles(projection, chartStars, lines),
    [projection, chartStars, lines],
  );
  const visibleMarkers = markers.filter(({ point }) => projection.containsPoint(point));
  const labels = [
    ...listMarkerLabels(visibleMarkers),
    ...(hasStarNames ? listStarLabels(projection, chartStars) : []),
    ...(hasConstellationNames ? listConstellationLabels(projection) : []),
  ];

  return (
    <>
      <ChartSky
        projection={projection}
        chartStars={chartStars}
        lines={lines}
        lineColor={lineColor}
        zenithColor={zenithColor}
        horizonColor={horizonColor}
        hasBackground={hasBackground}
        hasMilkyWay={hasMilkyWay}
        hasConstellationLines={hasConstellationLines}
      />
      {projection.zenith && <ChartHorizon projection={projection} hasCompass={hasCompass} />}
      {children}
      {visibleMarkers.map((marker, index) => (
        <ChartMarker key={index} marker={marker} />
      ))}
      {layoutLabels(labels, projection, obstacles, reservedBoxes).map((chartLabel) => (
        <ChartLabel key={chartLabel.text} label={chartLabel} />
      ))}
    </>
  );
}

/** StarChartFigure at the size of its projection. Without `label` it is decorative. */
export function StarChart({ label, style, ...figureProps }) {
  const { width, height } = figureProps.projection;
  return (
    <SvgPicture width={width} height={height} label={label} style={style}>
      <StarChartFigure {...figureProps} />
    </SvgPicture>
  );
}
