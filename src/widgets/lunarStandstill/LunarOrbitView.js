import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, G, Path } from 'react-native-svg';

import { normalizeVector } from '../../astronomy';
import { createLinePath, createPolygonPath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { formatDegrees } from '../../utils/formatSky';
import { DragHandle } from '../parts/DragHandle';
import { Globe } from '../parts/Globe';
import {
  computeCircleVector,
  createOrthographicView,
  findCircleAngleDeg,
  projectArc,
} from '../parts/orthographicView';
import { StarBackdrop } from '../parts/StarBackdrop';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { MoonMarker } from './MoonMarker';
import { ECLIPTIC, EQUATOR } from './standstillModel';

const HEIGHT = 156;
// From the equinox direction both tilts are seen at their full angle.
const VIEW = createOrthographicView({
  center: { x: 146, y: HEIGHT / 2 },
  radius: 124,
  viewerDirection: normalizeVector([1, 0, 0.3]),
  up: [0, 0, 1],
});
const LEGEND = [
  { id: 'moonOrbit', color: 'text', y: 15 },
  { id: 'sunPath', color: 'amber', y: 29 },
];

export const findEclipticLongitudeAtPoint = (point) => findCircleAngleDeg(VIEW, ECLIPTIC, point);

export function LunarOrbitView({ state, cycleDeg }) {
  const { colors } = useTheme();
  const { orbit, nodeDeg, limitDeg, northernmostDeg } = state;
  const projectOrbit = (angleDeg) => VIEW.projectVector(computeCircleVector(orbit, angleDeg));
  const orbitPoints = projectArc(VIEW, orbit);
  const ribs = projectArc(VIEW, ECLIPTIC, nodeDeg, nodeDeg + 360)
    .slice(0, orbitPoints.length)
    .map((point, index) => createLinePath([point, orbitPoints[index]]));
  const nodePoints = [0, 180].map(projectOrbit).sort((a, b) => a.y - b.y);
  const [peakX, peakY] = computeCircleVector(orbit, northernmostDeg);
  const meridian = { xAxis: normalizeVector([peakX, peakY, 0]), yAxis: [0, 0, 1] };
  const limitArc = projectArc(VIEW, meridian, 0, limitDeg);

  return (
    <WidgetCanvas height={HEIGHT} background={<ReferencePlanes />}>
      <G fill="none" stroke={colors.text}>
        <Path d={ribs.join('')} strokeOpacity={0.4} strokeWidth={0.8} />
        <Path d={createLinePath(orbitPoints)} strokeWidth={1.6} />
        <Path d={createLinePath(limitArc)} stroke={colors.constellation} strokeWidth={1.6} />
        <Path d={createLinePath(nodePoints)} stroke={colors.accentText} strokeDasharray="3 3" />
      </G>
      <Earth />
      {nodePoints.map((point, index) => (
        <Fragment key={index}>
          <DragHandle {...point} radius={9} />
          <Circle cx={point.x} cy={point.y} r={3} fill={colors.accentText} />
        </Fragment>
      ))}
      <MoonMarker {...projectOrbit(northernmostDeg + cycleDeg)} radius={6.5} />
      <SvgLabel x={274} y={48} size={12} font="semibold" color="text" anchor="start">
        {formatDegrees(limitDeg, 1)}
      </SvgLabel>
    </WidgetCanvas>
  );
}

const Earth = memo(function Earth() {
  return (
    <Globe
      {...VIEW.center}
      radius={16}
      axis={VIEW.convertToView([0, 0, 1])}
      sunDirection={normalizeVector([-0.5, 0, 0.8])}
      facingLongitudeDeg={15}
    />
  );
});

const ReferencePlanes = memo(function ReferencePlanes() {
  const { t } = useTranslation('widgets', { keyPrefix: 'standstill' });
  const { colors } = useTheme();
  return (
    <>
      <StarBackdrop height={HEIGHT} />
      <Path
        d={createPolygonPath(projectArc(VIEW, EQUATOR))}
        fill={colors.constellation}
        fillOpacity={0.12}
        stroke={colors.constellation}
        strokeOpacity={0.35}
      />
      <Path
        d={createPolygonPath(projectArc(VIEW, ECLIPTIC))}
        fill={colors.amber}
        fillOpacity={0.07}
        stroke={colors.amber}
        strokeWidth={1.2}
        strokeDasharray="4 2.5"
      />
      <SvgLabel x={273} y={HEIGHT / 2 + 12} size={10} anchor="start" color="constellation">
        {t('equator')}
      </SvgLabel>
      {LEGEND.map(({ id, color, y }) => (
        <Fragment key={id}>
          <Path
            testID="annotation"
            d={`M12 ${y}h11`}
            stroke={colors[color]}
            strokeWidth={1.6}
            strokeDasharray={id === 'sunPath' ? '4 2.5' : undefined}
          />
          <SvgLabel x={28} y={y} size={10} anchor="start" color={color}>
            {t(id)}
          </SvgLabel>
        </Fragment>
      ))}
      <SvgLabel x={310} y={HEIGHT - 12} size={10} anchor="end" color="accentText">
        {t('dragHint')}
      </SvgLabel>
    </>
  );
});
