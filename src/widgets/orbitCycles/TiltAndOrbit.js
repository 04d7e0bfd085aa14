import { useTranslation } from 'react-i18next';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { AU_KM, DEG_TO_RAD } from '../../astronomy';
import { computePolarPoint } from '../../components/svg/geometry';
import { formatRotation } from '../../components/svg/paths';
import { SunFigure } from '../../components/svg/SunFigure';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { usePalette } from '../../components/usePalette';
import { formatDegrees } from '../../utils/formatSky';
import { Globe } from '../parts/Globe';
import { createSectorPath } from '../parts/shapes';
import { StarBackdrop } from '../parts/StarBackdrop';
import { WidgetCanvas } from '../parts/WidgetCanvas';

const HEIGHT = 180;
const COLORS = { earth: '#5aa9ff' };
const GLOBE = { x: 68, y: 104, radius: 48 };
const GAUGE_RADIUS = 80;
const MEAN_OBLIQUITY_DEG = 23.3;
const OBLIQUITY_RANGE_DEG = 2.5;
const ORBIT = { x: 226, y: 88, radius: 68 };
const UPRIGHT_AXIS = [0, 1, 0];

function TiltedEarth({ obliquityDeg, exaggeration }) {
  const palette = usePalette(COLORS);
  const drawnTiltDeg = MEAN_OBLIQUITY_DEG + (obliquityDeg - MEAN_OBLIQUITY_DEG) * exaggeration;
  const drawnTiltRad = drawnTiltDeg * DEG_TO_RAD;
  const spanDeg = OBLIQUITY_RANGE_DEG * exaggeration;
  const rangePath = createSectorPath(GLOBE, {
    innerRadius: GLOBE.radius,
    outerRadius: GAUGE_RADIUS,
    startDeg: MEAN_OBLIQUITY_DEG - 90 - spanDeg / 2,
    spanDeg,
  });

  return (
    <>
      <Path d={rangePath} fill={palette.constellation} fillOpacity={0.22} />
      <Path
        d={`M${GLOBE.x} ${GLOBE.y}v${-GAUGE_RADIUS}`}
        stroke={palette.textSecondary}
        strokeDasharray="2 3"
      />
      {/* Rotating the drawing leaves `axis` constant, so the continents are projected only once. */}
      <G transform={formatRotation(drawnTiltDeg, GLOBE)}>
        <Path
          d={`M${GLOBE.x} ${GLOBE.y}v${-GAUGE_RADIUS}`}
          stroke={palette.text}
          strokeWidth={1.5}
        />
        <Globe
          {...GLOBE}
          axis={UPRIGHT_AXIS}
          sunDirection={[Math.cos(drawnTiltRad), Math.sin(drawnTiltRad), 0]}
          facingLongitudeDeg={-10}
        />
      </G>
      <SvgLabel
        {...computePolarPoint(GLOBE, GAUGE_RADIUS + 11, drawnTiltDeg - 90)}
        size={13}
        color="constellation"
      >
        {formatDegrees(obliquityDeg, 1)}
      </SvgLabel>
    </>
  );
}

function OrbitPlan({ eccentricity, exaggeration }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'orbit' });
  const palette = usePalette(COLORS);
  const drawnEccentricity = eccentricity * exaggeration;
  const { x, y, radius } = ORBIT;

  return (
    <>
      <Ellipse
        cx={x}
        cy={y}
        rx={radius}
        ry={radius * Math.sqrt(1 - drawnEccentricity ** 2)}
        fill={palette.amber}
        fillOpacity={0.05}
        stroke={palette.amber}
        strokeWidth={1.4}
      />
      <Path
        d={`M${x - radius} ${y}h${2 * radius}M${x} ${y - 4}v8`}
        stroke={palette.textSecondary}
        strokeOpacity={0.6}
      />
      <SunFigure x={x - radius * drawnEccentricity} y={y} radius={9} />
      {[-1, 1].map((side) => (
        <G key={side}>
          <Circle
            cx={x + side * radius}
            cy={y}
            r={5}
            fill={palette.earth}
            stroke={palette.background}
          />
          <SvgLabel x={x + side * (radius - 18)} y={y - 11} size={10}>
            {t(side < 0 ? 'near' : 'far')}
          </SvgLabel>
          <SvgLabel x={x + side * (radius - 18)} y={y + 12} size={12} color="text">
            {Math.round(((1 + side * eccentricity) * AU_KM) / 1e6)}
          </SvgLabel>
        </G>
      ))}
      <SvgLabel x={x} y={y + radius + 13} size={10}>
        {t('distanceUnit')}
      </SvgLabel>
    </>
  );
}

export function TiltAndOrbit({ obliquityDeg, eccentricity, exaggeration }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'orbit' });
  return (
    <WidgetCanvas
      height={HEIGHT}
      label={t('picture')}
      background={<StarBackdrop height={HEIGHT} />}
    >
      <TiltedEarth obliquityDeg={obliquityDeg} exaggeration={exaggeration} />
      <OrbitPlan eccentricity={eccentricity} exaggeration={exaggeration} />
    </WidgetCanvas>
  );
}
