import { memo } from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  G,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { getConstellations } from '../../content/constellations';
import { useSvgId } from '../svg/useSvgId';
import { useTheme } from '../ThemeContext';
import { ChartPath } from './ChartPath';
import { createFigurePath, createMilkyWayPaths } from './chartPaths';
import { THUMBNAIL_SIZE, computeScaleMagnitude } from './chartStars';
import { StarField } from './StarField';

const MILKY_WAY_LAYER_OPACITY = 0.016;
const CONSTELLATION_LINES = getConstellations().flatMap(({ lines }) => lines);

/** The costly layers of StarChart, memoized so that a change of markers or children skips them. */
export const ChartSky = memo(function ChartSky({
  projection,
  chartStars,
  lines,
  lineColor,
  zenithColor,
  horizonColor,
  hasBackground,
  hasMilkyWay,
  hasConstellationLines,
}) {
  const { colors, convertColor } = useTheme();
  const skyId = useSvgId('sky');
  const { width, height, horizonRadius } = projection;
  const scaleMagnitude = computeScaleMagnitude(projection);
  const isThumbnail = Math.min(width, height) < THUMBNAIL_SIZE;
  const lineOptions = { scaleMagnitude, gap: isThumbnail || horizonRadius ? 0.5 : 2.5 };
  const disc = { cx: width / 2, cy: height / 2, r: horizonRadius };
  const stops = [
    <Stop key="zenith" offset={horizonRadius ? 0.35 : 0} stopColor={convertColor(zenithColor)} />,
    <Stop key="horizon" offset={1} stopColor={convertColor(horizonColor)} />,
  ];

  return (
    <>
      <Defs>
        {horizonRadius ? (
          <>
            <RadialGradient id={skyId} gradientUnits="userSpaceOnUse" {...disc}>
              {stops}
            </RadialGradient>
            <ClipPath id={`${skyId}-clip`}>
              <Circle {...disc} />
            </ClipPath>
          </>
        ) : (
          hasBackground && (
            <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
              {stops}
            </LinearGradient>
          )
        )}
      </Defs>
      <G clipPath={horizonRadius ? `url(#${skyId}-clip)` : undefined}>
        {hasBackground && <Rect width={width} height={height} fill={`url(#${skyId})`} />}
        {hasMilkyWay &&
          createMilkyWayPaths(projection).map((path, index) => (
            <ChartPath
              key={index}
              d={path}
              fill={convertColor('#b9b8f0')}
              fillOpacity={MILKY_WAY_LAYER_OPACITY}
            />
          ))}
        {hasConstellationLines && (
          <ChartPath
            d={createFigurePath(projection, CONSTELLATION_LINES, lineOptions)}
            stroke={colors.constellation}
            strokeOpacity={lines ? 0.2 : 0.36}
            strokeWidth={0.7}
          />
        )}
        {lines && (
          <ChartPath
            d={createFigurePath(projection, lines, lineOptions)}
            stroke={colors[lineColor]}
            strokeOpacity={horizonRadius ? 0.6 : 0.9}
            strokeWidth={isThumbnail || horizonRadius ? 0.8 : 1.3}
          />
        )}
        <StarField chartStars={chartStars} scaleMagnitude={scaleMagnitude} />
      </G>
    </>
  );
});
