import { memo } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { DEG_TO_RAD } from '../../astronomy';
import { computePolarPoint } from '../../components/svg/geometry';
import { Glow } from '../../components/svg/Glow';
import { createPolygonPath } from '../../components/svg/paths';
import { useSvgId } from '../../components/svg/useSvgId';
import { usePalette } from '../../components/usePalette';
import { computeJitter } from '../parts/shapes';

const RADIUS = 25;
const CORONA_RADIUS = 70;
const ORIGIN = { x: 0, y: 0 };
const COLORS = { moon: '#03040a', sun: '#ffd76a', corona: '#dfe9ff', prominence: '#ff6f91' };

// Streamers are longest near the solar equator.
const STREAMER_PATHS = [0, 1, 2].map((layerIndex) =>
  Array.from({ length: 45 }, (_, index) => {
    const angleDeg = 8 * (index + computeJitter(45 * layerIndex + index));
    const lengthFraction = 0.62 + 0.38 * Math.cos(angleDeg * DEG_TO_RAD) ** 2;
    return createPolygonPath([
      computePolarPoint(ORIGIN, RADIUS - 1, angleDeg - 8),
      computePolarPoint(
        ORIGIN,
        CORONA_RADIUS * lengthFraction,
        angleDeg - 7 * Math.sin(2 * angleDeg * DEG_TO_RAD),
      ),
      computePolarPoint(ORIGIN, RADIUS - 1, angleDeg + 8),
    ]);
  }).join(''),
);

const Corona = memo(function Corona() {
  const { corona, prominence } = usePalette(COLORS);
  const gradientId = useSvgId('corona');
  return (
    <G transform="rotate(-22)">
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={0}
          cy={0}
          r={CORONA_RADIUS}
        >
          <Stop offset={0.37} stopColor={corona} stopOpacity={0.8} />
          <Stop offset={0.46} stopColor={corona} stopOpacity={0.26} />
          <Stop offset={0.65} stopColor={corona} stopOpacity={0.1} />
          <Stop offset={1} stopColor={corona} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {STREAMER_PATHS.map((path, index) => (
        <Path key={index} d={path} fill={`url(#${gradientId})`} />
      ))}
      <Circle cx={19.4} cy={19} r={1.5} fill={prominence} />
      <Circle cx={-26} cy={-8} r={1.2} fill={prominence} />
    </G>
  );
});

/** The Sun from the point on Earth that is nearest to the shadow's axis. */
export function EclipsedSun({ x, y, newMoon: { kind, gamma, umbraRadius, penumbraRadius } }) {
  const palette = usePalette(COLORS);
  // In the plane of the shadow, the two radii are the sum and the difference of the discs' radii.
  const unitsPerEarthRadius = (2 * RADIUS) / (penumbraRadius - umbraRadius);
  const isCovered = kind === 'total' || kind === 'hybrid';
  const moonRadius = RADIUS + umbraRadius * unitsPerEarthRadius;
  const offset = Math.sign(gamma) * Math.max(0, Math.abs(gamma) - 1) * unitsPerEarthRadius;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Glow {...ORIGIN} radius={CORONA_RADIUS} fill={isCovered ? palette.corona : palette.sun} />
      {isCovered ? <Corona /> : <Circle r={RADIUS} fill={palette.sun} />}
      {kind !== 'none' && <Circle cy={-offset} r={moonRadius} fill={palette.moon} />}
    </G>
  );
}
