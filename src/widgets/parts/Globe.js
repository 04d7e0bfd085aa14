import { memo } from 'react';
import { Circle, Defs, G, Line, Path, RadialGradient, Stop } from 'react-native-svg';

import { RAD_TO_DEG } from '../../astronomy/angles';
import { useSvgId } from '../../components/svg/useSvgId';
import { usePalette } from '../../components/usePalette';
import { createLandPath, createNightPath, createParallelPaths } from './globeGeometry';

const COLORS = { ocean: '#2472cc', land: '#8fd08a', atmosphere: '#8cc8ff', night: '#040818' };
const ATMOSPHERE_RADIUS_RATIO = 1.12;
// Overlapping shadows, each shifted by a fraction of the radius, draw twilight.
const TWILIGHT_OFFSETS = [-0.05, -0.015, 0.015, 0.05];

/**
 * Earth inside a WidgetCanvas. `axis` (north) and `sunDirection` are unit vectors with x right, y
 * up and z toward the viewer; `axis` must not point exactly at the viewer. `latitudeDeg` draws that
 * parallel, amber where it is sunlit. `axisRatio` is the axis's length in radii.
 */
export function Globe({
  x,
  y,
  radius,
  axis,
  sunDirection,
  facingLongitudeDeg = 0,
  latitudeDeg,
  axisRatio = 1.35,
}) {
  const palette = usePalette(COLORS);
  const [axisX, axisY, axisZ] = axis;
  const sunAngleDeg = -Math.atan2(sunDirection[1], sunDirection[0]) * RAD_TO_DEG;
  const parallel =
    latitudeDeg !== undefined && createParallelPaths(radius, axis, latitudeDeg, sunDirection);
  const nearPoleOffset = axisZ >= 0 ? radius : -radius;
  const renderAxisEnd = (offset) =>
    axisRatio > 1 && (
      <Line
        x1={axisX * offset}
        y1={-axisY * offset}
        x2={axisX * offset * axisRatio}
        y2={-axisY * offset * axisRatio}
        stroke={palette.text}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
    );

  return (
    <G transform={`translate(${x} ${y})`}>
      {renderAxisEnd(-nearPoleOffset)}
      <GlobeSurface
        radius={radius}
        axisX={axisX}
        axisY={axisY}
        axisZ={axisZ}
        facingLongitudeDeg={facingLongitudeDeg}
      />
      <NightSide radius={radius} sunAngleDeg={sunAngleDeg} sunDepth={sunDirection[2]} />
      {parallel && (
        <G fill="none" strokeLinecap="round">
          <Path d={parallel.visiblePath} stroke={palette.constellation} strokeWidth={1} />
          <Path d={parallel.sunlitPath} stroke={palette.amber} strokeWidth={2.4} />
        </G>
      )}
      {renderAxisEnd(nearPoleOffset)}
    </G>
  );
}

/** The shadow of a globe at the origin. `sunDepth` is the z of the Sun's direction. */
export const NightSide = memo(function NightSide({ radius, sunAngleDeg, sunDepth }) {
  const { night } = usePalette(COLORS);
  return (
    <G transform={`rotate(${sunAngleDeg})`} fill={night} fillOpacity={0.27}>
      {TWILIGHT_OFFSETS.map((offset) => (
        <Path key={offset} d={createNightPath(radius + 0.4, sunDepth + offset)} />
      ))}
    </G>
  );
});

/** The unshaded Earth at the origin. */
export const GlobeSurface = memo(function GlobeSurface({
  radius,
  axisX,
  axisY,
  axisZ,
  facingLongitudeDeg,
}) {
  const palette = usePalette(COLORS);
  const axis = [axisX, axisY, axisZ];
  return (
    <>
      <Circle r={radius} fill={palette.ocean} />
      <Path d={createLandPath(radius, axis, facingLongitudeDeg)} fill={palette.land} />
      <Path
        d={createParallelPaths(radius, axis, 0, axis).visiblePath}
        fill="none"
        stroke={palette.text}
        strokeOpacity={0.55}
        strokeWidth={0.7}
        strokeDasharray="2 2"
      />
      <Atmosphere radius={radius} />
    </>
  );
});

const Atmosphere = memo(function Atmosphere({ radius }) {
  const { atmosphere, night } = usePalette(COLORS);
  const gradientId = useSvgId('atmosphere');
  const limbOffset = 1 / ATMOSPHERE_RADIUS_RATIO;
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.4 * limbOffset} stopColor={night} stopOpacity={0} />
          <Stop offset={0.86 * limbOffset} stopColor={night} stopOpacity={0.16} />
          <Stop offset={limbOffset} stopColor={atmosphere} stopOpacity={0.34} />
          <Stop offset={1.04 * limbOffset} stopColor={atmosphere} stopOpacity={0.1} />
          <Stop offset={1} stopColor={atmosphere} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={radius * ATMOSPHERE_RADIUS_RATIO} fill={`url(#${gradientId})`} />
    </>
  );
});
