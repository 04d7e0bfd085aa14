import { memo } from 'react';
import { Circle, ClipPath, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { PLANET_ART } from './planetArt';
import { SvgPicture } from './svg/SvgPicture';
import { useSvgId } from './svg/useSvgId';
import { useTheme } from './ThemeContext';

const RADIUS = 50;
const RING_ASPECT_RATIO = 0.34;

/** Returns the half of a ring in front of the globe, or else the half behind it. */
function createHalfRingPath(innerRadius, outerRadius, isNear) {
  const createArc = (radius, isClockwise, endX) =>
    `A${radius} ${radius * RING_ASPECT_RATIO} 0 0 ${Number(isClockwise)} ${endX} 0`;
  const outerArc = createArc(outerRadius, !isNear, outerRadius);
  return `M${-outerRadius} 0${outerArc}H${innerRadius}${createArc(innerRadius, isNear, -innerRadius)}Z`;
}

/** A decorative drawing of `planet`, such as 'saturn', in a square of `size`. */
export const PlanetPicture = memo(function PlanetPicture({ planet, size, style }) {
  const { convertColor } = useTheme();
  const id = useSvgId('planet');
  const { color, tiltDeg, markings, rings = [], globeScale = 0.84 } = PLANET_ART[planet];
  const scale = (globeScale * size) / (2 * RADIUS);
  const shadowColor = convertColor('#05060c');

  const renderRings = (isNear) =>
    rings.map(([ringColor, innerRadius, outerRadius]) => (
      <Path
        key={innerRadius}
        d={createHalfRingPath(innerRadius, outerRadius, isNear)}
        fill={convertColor(ringColor)}
      />
    ));

  return (
    <SvgPicture width={size} height={size} style={style}>
      <Defs>
        <ClipPath id={`${id}-disc`}>
          <Circle r={RADIUS} />
        </ClipPath>
        <RadialGradient id={`${id}-shade`} gradientUnits="userSpaceOnUse" cx={-17} cy={-17} r={76}>
          <Stop offset={0.3} stopColor={shadowColor} stopOpacity={0} />
          <Stop offset={0.65} stopColor={shadowColor} stopOpacity={0.22} />
          <Stop offset={1} stopColor={shadowColor} stopOpacity={0.8} />
        </RadialGradient>
      </Defs>
      <G transform={`translate(${size / 2} ${size / 2}) scale(${scale}) rotate(${tiltDeg})`}>
        {renderRings(false)}
        <Circle r={RADIUS} fill={convertColor(color)} />
        <G clipPath={`url(#${id}-disc)`}>
          {markings.map(([markingColor, opacity, path]) => (
            <Path key={path} d={path} fill={convertColor(markingColor)} fillOpacity={opacity} />
          ))}
        </G>
        <Circle r={RADIUS + 0.4} fill={`url(#${id}-shade)`} transform={`rotate(${-tiltDeg})`} />
        {renderRings(true)}
      </G>
    </SvgPicture>
  );
});
