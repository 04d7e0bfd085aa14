import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';

import { DEG_TO_RAD } from '../../astronomy';
import { computePolarPoint } from '../../components/svg/geometry';
import { Glow } from '../../components/svg/Glow';
import { GradientPath } from '../../components/svg/GradientPath';
import { createLinePath } from '../../components/svg/paths';
import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';
import { formatDegrees } from '../../utils/formatSky';
import { sampleRange } from '../../utils/ranges';
import { GlobeSurface, NightSide } from '../parts/Globe';
import { createSectorPath } from '../parts/shapes';
import { Sunbeam } from '../parts/Sunbeam';

const GLOBE = { x: 64, y: 104, radius: 46 };
const SUNBEAM_LENGTH = 76;
const GAUGE_RADIUS = 78;
const OBLIQUITY_LIMITS_DEG = [22, 24.5];
// Separates the two labels at true scale.
const LIMIT_LABEL_OFFSETS_DEG = [-10, 2];
const MEAN_OBLIQUITY_DEG = 23.3;
const AXIS_PATH = `M-1.3 ${-GLOBE.radius}L0 ${-GAUGE_RADIUS}L1.3 ${-GLOBE.radius}ZM-1 ${GLOBE.radius}h2v6h-2Z`;

const exaggerateTilt = (obliquityDeg, exaggeration) =>
  MEAN_OBLIQUITY_DEG + (obliquityDeg - MEAN_OBLIQUITY_DEG) * exaggeration;

/** The static sunlight and protractor behind TiltedEarth. */
export function TiltGauge({ exaggeration }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'orbit' });
  const { constellation } = useTheme().colors;
  const [startDeg, endDeg] = OBLIQUITY_LIMITS_DEG.map(
    (limitDeg) => exaggerateTilt(limitDeg, exaggeration) - 90,
  );
  const ticks = sampleRange(-110, -40, 28, (angleDeg) =>
    createLinePath(
      [0, angleDeg % 10 === 0 ? 7 : 3.5].map((inset) =>
        computePolarPoint(GLOBE, GAUGE_RADIUS - inset, angleDeg),
      ),
    ),
  );
  const rangePath = createSectorPath(GLOBE, {
    innerRadius: GLOBE.radius,
    outerRadius: GAUGE_RADIUS,
    startDeg,
    spanDeg: endDeg - startDeg,
  });

  return (
    <>
      <Glow {...GLOBE} radius={2 * GLOBE.radius} fill={constellation} opacity={0.45} />
      <G transform={`translate(${GLOBE.x + SUNBEAM_LENGTH} 0) scale(-1 1)`}>
        <Sunbeam {...GLOBE} x={SUNBEAM_LENGTH} />
      </G>
      <GradientPath
        d={rangePath}
        colors={[constellation, constellation]}
        opacities={[0.55, 0.08]}
      />
      <Path d={ticks.join('')} stroke={constellation} strokeWidth={0.7} />
      <Path
        d={`M${GLOBE.x} ${GLOBE.y}v${-GAUGE_RADIUS}`}
        stroke={constellation}
        strokeWidth={0.7}
        strokeDasharray="2 3"
      />
      {[startDeg, endDeg].map((angleDeg, index) => (
        <SvgLabel
          key={index}
          {...computePolarPoint(
            GLOBE,
            GAUGE_RADIUS + 10,
            angleDeg + LIMIT_LABEL_OFFSETS_DEG[index],
          )}
          size={10}
          anchor={index === 0 ? 'middle' : 'start'}
          color="constellation"
        >
          {formatDegrees(OBLIQUITY_LIMITS_DEG[index], 1)}
        </SvgLabel>
      ))}
      <SvgLabel x={GLOBE.x + 8} y={179} size={10}>
        {t('tropics')}
      </SvgLabel>
    </>
  );
}

/** Returns the band between the tropics of an upright globe at the origin. */
function createTropicsPath(tiltDeg) {
  const { radius } = GLOBE;
  const x = radius * Math.cos(tiltDeg * DEG_TO_RAD);
  const y = radius * Math.sin(tiltDeg * DEG_TO_RAD);
  return `M${-x} ${-y}H${x}A${radius} ${radius} 0 0 1 ${x} ${y}H${-x}A${radius} ${radius} 0 0 1 ${-x} ${-y}Z`;
}

/** Earth at the June solstice, lit from the right. */
export function TiltedEarth({ obliquityDeg, exaggeration }) {
  const { t } = useTranslation('cycleWidgets', { keyPrefix: 'orbit' });
  const { amber, text } = useTheme().colors;
  const drawnTiltDeg = exaggerateTilt(obliquityDeg, exaggeration);
  return (
    <>
      <G transform={`translate(${GLOBE.x} ${GLOBE.y})`}>
        {/* Rotating the drawing leaves the axis constant, so the land is projected only once. */}
        <G transform={`rotate(${drawnTiltDeg})`}>
          <GlobeSurface
            radius={GLOBE.radius}
            axisX={0}
            axisY={1}
            axisZ={0}
            facingLongitudeDeg={-10}
          />
          <Path
            d={createTropicsPath(drawnTiltDeg)}
            fill={amber}
            fillOpacity={0.16}
            stroke={amber}
            strokeWidth={1.1}
          />
          <Path d={AXIS_PATH} fill={text} />
        </G>
        <NightSide radius={GLOBE.radius} sunAngleDeg={0} sunDepth={0} />
      </G>
      <SvgLabel x={GLOBE.x + 8} y={165} size={12} color="text">
        {t('tilt', { angle: formatDegrees(obliquityDeg, 1) })}
      </SvgLabel>
    </>
  );
}
