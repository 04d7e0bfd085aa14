import { memo, useMemo } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { DEG_TO_RAD, clampValue } from '../../astronomy/angles';
import { SUNRISE_ALTITUDE_DEG, computeDiurnalDirection } from '../../astronomy/diurnalCircle';
import { convertHorizontalToVector, convertVectorToHorizontal } from '../../astronomy/vectors';
import { createCirclePath, createLinePath, createPolygonPath } from '../../components/svg/paths';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useSvgId } from '../../components/svg/useSvgId';
import { usePalette } from '../../components/usePalette';
import { CARDINAL_AZIMUTHS_DEG } from '../../utils/formatDirection';
import { formatCompassPoint } from '../../utils/formatSky';
import { createDomePath, projectDailyArc, projectGroundPoint } from './domeProjection';
import { createOrthographicView, projectArc } from './orthographicView';
import { SolsticeArcs } from './SolsticeArcs';

const COLORS = {
  zenith: '#16408f',
  horizon: '#4f93d6',
  ground: '#27624a',
  groundEdge: '#5fae86',
  shadow: '#03130d',
};
const VIEWER_DIRECTION = convertHorizontalToVector(68, 17);
const HORIZON = { xAxis: [0, 1, 0], yAxis: [1, 0, 0] };
const GNOMON_HEIGHT = 0.22;

/**
 * The sky as a dome of `radius` over a ground disc centred on `x`, `y`, with the Sun's path for one
 * day and a post's shadow at noon. `tiltDeg` adds the solstice paths.
 * It extends 1.2 radii to each side, 1 above and 0.45 below.
 */
export function SunArc({ x, y, radius, latitudeDeg, declinationDeg, tiltDeg }) {
  const palette = usePalette(COLORS);
  const view = useMemo(
    () =>
      createOrthographicView({
        center: { x, y },
        radius,
        viewerDirection: VIEWER_DIRECTION,
        up: [0, 0, 1],
      }),
    [x, y, radius],
  );
  const sunDirection = computeDiurnalDirection(declinationDeg, latitudeDeg, 0);
  const sun = convertVectorToHorizontal(sunDirection);
  const sunPoint = view.projectVector(sunDirection);
  const isSunUp = sun.altitudeDeg > SUNRISE_ALTITUDE_DEG;
  const { points, horizonPoints } = projectDailyArc(view, declinationDeg, latitudeDeg);
  const shadowLength = GNOMON_HEIGHT / Math.abs(Math.tan(sun.altitudeDeg * DEG_TO_RAD));
  const shadowTip = projectGroundPoint(view, sun.azimuthDeg + 180, Math.min(shadowLength, 0.97));

  return (
    <>
      <G fillOpacity={clampValue(0.5 + sun.altitudeDeg / 80, 0.2, 1)}>
        <SkyDome view={view} />
      </G>
      <Ground view={view} />
      {tiltDeg > 0 && <SolsticeArcs view={view} latitudeDeg={latitudeDeg} tiltDeg={tiltDeg} />}
      <G strokeWidth={2} strokeLinecap="round">
        <Path
          d={createLinePath(points)}
          fill={palette.amber}
          fillOpacity={0.16}
          stroke={palette.amber}
        />
        {isSunUp && <Path d={createLinePath([view.center, shadowTip])} stroke={palette.shadow} />}
        <Path
          d={createLinePath([view.center, view.projectVector([0, 0, GNOMON_HEIGHT])])}
          stroke={palette.text}
        />
      </G>
      <Path
        d={horizonPoints.map((point) => createCirclePath(point, 2.4)).join('')}
        fill={palette.amber}
      />
      {isSunUp && <SunFigure {...sunPoint} radius={5.5} />}
      <CompassLabels view={view} />
    </>
  );
}

const SkyDome = memo(function SkyDome({ view }) {
  const palette = usePalette(COLORS);
  const gradientId = useSvgId('dome');
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={palette.zenith} stopOpacity={0.55} />
          <Stop offset={1} stopColor={palette.horizon} stopOpacity={0.85} />
        </LinearGradient>
      </Defs>
      <Path
        d={createDomePath(view)}
        fill={`url(#${gradientId})`}
        stroke={palette.horizon}
        strokeOpacity={0.6}
        strokeWidth={0.8}
      />
    </>
  );
});

const Ground = memo(function Ground({ view }) {
  const palette = usePalette(COLORS);
  const spokes = CARDINAL_AZIMUTHS_DEG.map((azimuthDeg) =>
    createLinePath([view.center, projectGroundPoint(view, azimuthDeg, 1)]),
  );
  return (
    <G stroke={palette.groundEdge} strokeWidth={0.8}>
      <Path d={createPolygonPath(projectArc(view, HORIZON))} fill={palette.ground} />
      <Path d={spokes.join('')} strokeOpacity={0.35} />
    </G>
  );
});

const CompassLabels = memo(function CompassLabels({ view }) {
  return CARDINAL_AZIMUTHS_DEG.map((azimuthDeg) => (
    <SvgLabel
      key={azimuthDeg}
      // East and west are foreshortened, so their labels need a greater distance.
      {...projectGroundPoint(view, azimuthDeg, azimuthDeg % 180 === 0 ? 1.16 : 1.42)}
      size={10}
      font="semibold"
      color="text"
      hasHalo
    >
      {formatCompassPoint(azimuthDeg)}
    </SvgLabel>
  ));
});
