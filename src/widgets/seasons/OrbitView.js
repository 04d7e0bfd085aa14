import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';

import { normalizeVector, scaleVector } from '../../astronomy';
import {
  computeDistance,
  computePolarAngleDeg,
  computePolarPoint,
} from '../../components/svg/geometry';
import { createLinePath, createPolygonPath } from '../../components/svg/paths';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { formatMonth } from '../../utils/formatTime';
import { DragHandle } from '../parts/DragHandle';
import { Globe } from '../parts/Globe';
import { createOrthographicView, findCircleAngleDeg } from '../parts/orthographicView';
import { StarBackdrop } from '../parts/StarBackdrop';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { computeEarthAxis, computeEarthPosition, listOrbitPositions } from './seasonsModel';

const HEIGHT = 172;
const EARTH_RADIUS = 17;
const HANDLE_RADIUS = 23;
const ORBIT_SEGMENT_COUNT = 72;
// Seen from the equinox direction, the axis leans to the right by its full angle.
const VIEW = createOrthographicView({
  center: { x: 160, y: 87 },
  radius: 128,
  viewerDirection: normalizeVector([1, 0, 0.48]),
  up: [0, 0, 1],
});
// Earth is opposite the Sun, so angles on this circle are solar longitudes.
const ORBIT = { xAxis: [-1, 0, 0], yAxis: [0, -1, 0] };

export const findSolarLongitudeAtPoint = (point) => findCircleAngleDeg(VIEW, ORBIT, point);

const projectOrbitPoint = (solarLongitudeDeg, distanceAu) =>
  VIEW.projectVector(computeEarthPosition({ solarLongitudeDeg, distanceAu }));

/** Returns the wedge of sunlight that meets Earth at `earthPoint`. */
function createBeamPath(earthPoint) {
  const angleDeg = computePolarAngleDeg(VIEW.center, earthPoint);
  const limbPoints = [-90, 90].map((offsetDeg) =>
    computePolarPoint(earthPoint, EARTH_RADIUS, angleDeg + offsetDeg),
  );
  return createPolygonPath([VIEW.center, ...limbPoints]);
}

export function OrbitView({ orbitYear, state, tiltDeg, longitudeDeg }) {
  const { colors } = useTheme();
  const position = computeEarthPosition(state);
  const point = VIEW.projectVector(position);
  return (
    <WidgetCanvas height={HEIGHT} background={<OrbitBackground orbitYear={orbitYear} />}>
      <Path d={createBeamPath(point)} fill={colors.amber} fillOpacity={0.12} />
      <MonthLabels orbitYear={orbitYear} earthPoint={point} />
      <SunFigure {...VIEW.center} radius={15} />
      <DragHandle {...point} radius={HANDLE_RADIUS} />
      <Globe
        {...point}
        radius={EARTH_RADIUS}
        axis={VIEW.convertToView(computeEarthAxis(tiltDeg))}
        axisRatio={1.8}
        sunDirection={VIEW.convertToView(scaleVector(position, -1 / state.distanceAu))}
        facingLongitudeDeg={longitudeDeg}
      />
    </WidgetCanvas>
  );
}

/** Omits the labels that Earth covers. */
function MonthLabels({ orbitYear, earthPoint }) {
  const labels = useMemo(
    () =>
      orbitYear.monthLongitudesDeg.map((longitudeDeg, index) => ({
        point: projectOrbitPoint(longitudeDeg + 15, 0.7),
        text: formatMonth(index + 1, 'short'),
      })),
    [orbitYear],
  );
  return labels
    .filter(({ point }) => computeDistance(point, earthPoint) > HANDLE_RADIUS + 7)
    .map(({ point, text }) => (
      <SvgLabel key={text} {...point} size={10}>
        {text}
      </SvgLabel>
    ));
}

const OrbitBackground = memo(function OrbitBackground({ orbitYear }) {
  const { t } = useTranslation('widgets');
  const { colors } = useTheme();
  const orbitPoints = listOrbitPositions(orbitYear, ORBIT_SEGMENT_COUNT).map(VIEW.projectVector);
  const monthBoundaries = orbitYear.monthLongitudesDeg.map((longitudeDeg) =>
    createLinePath([0.56, 0.985].map((distanceAu) => projectOrbitPoint(longitudeDeg, distanceAu))),
  );
  return (
    <>
      <StarBackdrop height={HEIGHT} />
      <Path
        d={createPolygonPath(orbitPoints)}
        fill={colors.nightSky}
        fillOpacity={0.9}
        stroke={colors.constellation}
        strokeOpacity={0.75}
        strokeWidth={1.2}
      />
      <Path d={monthBoundaries.join('')} stroke={colors.constellation} strokeOpacity={0.2} />
      <SvgLabel x={12} y={16} size={10} anchor="start" color="accentText">
        {t('seasons.dragHint')}
      </SvgLabel>
      <SvgLabel x={310} y={16} size={9.5} anchor="end">
        {t('seasons.notToScale')}
      </SvgLabel>
      <SvgLabel x={310} y={HEIGHT - 10} size={9.5} anchor="end">
        {t('seasons.orbitShape')}
      </SvgLabel>
    </>
  );
});
