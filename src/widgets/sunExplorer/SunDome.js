import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Path } from 'react-native-svg';

import { DEG_TO_RAD, clampValue } from '../../astronomy';
import { computeDiurnalDirection } from '../../astronomy/diurnalCircle';
import { createCirclePath, createLinePath } from '../../components/svg/paths';
import { SkyGradient } from '../../components/svg/SkyGradient';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useSvgId } from '../../components/svg/useSvgId';
import { useTheme } from '../../components/ThemeContext';
import { sampleRange } from '../../utils/ranges';
import { createDomePath, projectDailyArc } from '../parts/domeProjection';
import { DragHandle } from '../parts/DragHandle';
import { SolsticeArcs } from '../parts/SolsticeArcs';
import { StarBackdrop } from '../parts/StarBackdrop';
import { WidgetCanvas } from '../parts/WidgetCanvas';
import { DOME_HEIGHT, VIEWER_ELEVATION_DEG, createDomeView } from './domeGeometry';
import { DomeGround } from './DomeGround';

const SUN_RADIUS = 9;
const HANDLE_RADIUS = 15;
const CIRCLE_SEGMENT_COUNT = 48;

const Backdrop = memo(function Backdrop({ view: { center, radius } }) {
  const { t } = useTranslation('beginner', { keyPrefix: 'sun' });
  const { colors } = useTheme();
  return (
    <>
      <StarBackdrop height={DOME_HEIGHT} />
      <Circle
        cx={center.x}
        cy={center.y}
        r={radius}
        fill={colors.nightSky}
        fillOpacity={0.6}
        stroke={colors.constellation}
        strokeOpacity={0.22}
      />
      <SvgLabel x={12} y={16} size={10} anchor="start" color="accentText">
        {t('dayHint')}
      </SvgLabel>
    </>
  );
});

const NightArc = memo(function NightArc({ view, declinationDeg, latitudeDeg }) {
  const { colors } = useTheme();
  const points = sampleRange(-180, 180, CIRCLE_SEGMENT_COUNT, (hourAngleDeg) =>
    view.projectVector(computeDiurnalDirection(declinationDeg, latitudeDeg, hourAngleDeg)),
  );
  return (
    <Path
      d={createLinePath(points)}
      fill="none"
      stroke={colors.amber}
      strokeOpacity={0.4}
      strokeDasharray="4 4"
    />
  );
});

const DayArc = memo(function DayArc({ view, declinationDeg, latitudeDeg }) {
  const { colors } = useTheme();
  const { points, horizonPoints } = projectDailyArc(view, declinationDeg, latitudeDeg);
  if (points.length === 0) return null;
  const endpointPath = horizonPoints.map((point) => createCirclePath(point, 2)).join('');
  return (
    <Path
      d={createLinePath(points) + endpointPath}
      fill="none"
      stroke={colors.amber}
      strokeWidth={2.4}
      strokeLinejoin="round"
    />
  );
});

/** The whole sky as a sphere around the observer, with the Sun's circle for one day. */
export function SunDome({ latitudeDeg, declinationDeg, obliquityDeg, hourAngleDeg, sun }) {
  const { colors, isRed } = useTheme();
  const gradientId = useSvgId('sky');
  const view = useMemo(() => createDomeView(latitudeDeg), [latitudeDeg]);
  const { center, radius } = view;
  const arcProps = { view, declinationDeg, latitudeDeg };
  const sunPoint = view.projectVector(
    computeDiurnalDirection(declinationDeg, latitudeDeg, hourAngleDeg),
  );
  // The sky thins at dusk to show the stars. In red mode it stays dark enough to show the arc.
  const skyOpacity = clampValue(1.3 + sun.altitudeDeg / 18, 0.45, isRed ? 0.5 : 1);

  return (
    <WidgetCanvas height={DOME_HEIGHT} background={<Backdrop view={view} />}>
      <SkyGradient
        id={gradientId}
        horizonY={center.y - (radius * Math.sin(VIEWER_ELEVATION_DEG * DEG_TO_RAD)) / 2}
        zenithY={center.y - radius}
        sunAltitudeDeg={sun.altitudeDeg}
      />
      <Path d={createDomePath(view)} fill={`url(#${gradientId})`} fillOpacity={skyOpacity} />
      <NightArc {...arcProps} />
      <DomeGround view={view} sun={sun} />
      <SolsticeArcs view={view} latitudeDeg={latitudeDeg} tiltDeg={obliquityDeg} />
      <DayArc {...arcProps} />
      <DragHandle {...sunPoint} radius={HANDLE_RADIUS} />
      {sun.isUp ? (
        <SunFigure {...sunPoint} radius={SUN_RADIUS} />
      ) : (
        <Circle
          cx={sunPoint.x}
          cy={sunPoint.y}
          r={SUN_RADIUS - 2}
          fill={colors.amber}
          fillOpacity={0.55}
        />
      )}
    </WidgetCanvas>
  );
}
