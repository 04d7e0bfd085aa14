import { memo, useMemo } from 'react';
import { ClipPath, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { clampValue, convertHorizontalToVector } from '../../astronomy';
import { computePolarPoint } from '../../components/svg/geometry';
import { createLinePath, createPolygonPath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useSvgId } from '../../components/svg/useSvgId';
import { usePalette } from '../../components/usePalette';
import { CARDINAL_AZIMUTHS_DEG } from '../../utils/formatDirection';
import { formatCompassPoint } from '../../utils/formatSky';
import { sampleRange } from '../../utils/ranges';
import { projectGroundPoint } from '../parts/domeProjection';

const COLORS = {
  grass: '#5c9e6a',
  grassEdge: '#2c6a4e',
  rim: '#a7dcb5',
  night: '#050a18',
  figure: '#fff7e6',
};
// In radii of the ground disc.
const FIGURE_HEIGHT = 0.27;
const MAX_SHADOW_RATIO = 12;

// The right half of a standing person, as [across, up] in body heights, from the legs to the neck.
const HALF_BODY = [
  [0, 0.42],
  [0.035, 0],
  [0.105, 0],
  [0.105, 0.66],
  [0.135, 0.43],
  [0.185, 0.44],
  [0.15, 0.76],
  [0.11, 0.8],
  [0.035, 0.82],
];
const HEAD = sampleRange(-60, 240, 10, (angleDeg) =>
  computePolarPoint({ x: 0, y: 0.915 }, 0.085, angleDeg),
);
const FIGURE_OUTLINE = [
  ...HALF_BODY,
  ...HEAD.map(({ x, y }) => [x, y]),
  ...HALF_BODY.map(([across, up]) => [-across, up]).reverse(),
];

const createRimPath = (view) =>
  createPolygonPath(
    sampleRange(0, 360, 60, (azimuthDeg) => projectGroundPoint(view, azimuthDeg, 1)),
  );

function createShadowPath(view, { azimuthDeg, shadowRatio }) {
  const [east, north] = convertHorizontalToVector(azimuthDeg + 180, 0);
  const length = FIGURE_HEIGHT * Math.min(shadowRatio, MAX_SHADOW_RATIO);
  // Twice the true width, because the ground is foreshortened to a third.
  const width = 2 * FIGURE_HEIGHT;
  return createPolygonPath(
    FIGURE_OUTLINE.map(([across, up]) =>
      view.projectVector([
        east * up * length + north * across * width,
        north * up * length - east * across * width,
        0,
      ]),
    ),
  );
}

const GroundMarks = memo(function GroundMarks({ view }) {
  const palette = usePalette(COLORS);
  const ticks = sampleRange(0, 345, 23, (azimuthDeg) =>
    createLinePath([0.94, 1].map((distance) => projectGroundPoint(view, azimuthDeg, distance))),
  );
  const figurePoints = FIGURE_OUTLINE.map(([across, up]) =>
    view.projectVector([across * FIGURE_HEIGHT, 0, up * FIGURE_HEIGHT]),
  );
  return (
    <>
      <Path
        d={createRimPath(view) + ticks.join('')}
        fill="none"
        stroke={palette.rim}
        strokeOpacity={0.9}
        strokeWidth={0.9}
      />
      <Path
        d={createPolygonPath(figurePoints)}
        fill={palette.figure}
        stroke={palette.figure}
        strokeWidth={0.6}
        strokeLinejoin="round"
      />
      {CARDINAL_AZIMUTHS_DEG.map((azimuthDeg) => (
        <SvgLabel
          key={azimuthDeg}
          {...projectGroundPoint(view, azimuthDeg, azimuthDeg % 180 === 0 ? 1.24 : 1.16)}
          font="semibold"
          color="text"
          hasHalo
        >
          {formatCompassPoint(azimuthDeg)}
        </SvgLabel>
      ))}
    </>
  );
});

/** The ground disc with its compass, and a person whose shadow follows `sun`. */
export function DomeGround({ view, sun }) {
  const palette = usePalette(COLORS);
  const id = useSvgId('ground');
  const rimPath = useMemo(() => createRimPath(view), [view]);
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={palette.grass} />
          <Stop offset={1} stopColor={palette.grassEdge} />
        </RadialGradient>
        <ClipPath id={`${id}-clip`}>
          <Path d={rimPath} />
        </ClipPath>
      </Defs>
      <Path d={rimPath} fill={`url(#${id})`} />
      <Path
        d={rimPath}
        fill={palette.night}
        fillOpacity={clampValue(0.3 - sun.altitudeDeg / 25, 0, 0.74)}
      />
      {sun.isUp && (
        <G clipPath={`url(#${id}-clip)`}>
          <Path d={createShadowPath(view, sun)} fill={palette.night} fillOpacity={0.66} />
        </G>
      )}
      <GroundMarks view={view} />
    </>
  );
}
