import { memo } from 'react';
import { Circle, ClipPath, Defs, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { DEG_TO_RAD, clampValue, interpolateLinear } from '../../astronomy';
import { useTheme } from '../ThemeContext';
import { ThemedSvgImage } from './ThemedSvgImage';
import { useSvgId } from './useSvgId';

const MOON_FACE = require('../../../assets/textures/moon-disc.jpg');

// The figure is drawn at this radius and then scaled.
const RADIUS = 100;

// The shadow overlaps the limb, so that no antialiased edge of the face shows around it.
const SHADOW_RADIUS = 100.6;

const TERMINATOR_WIDTH_RAD = 15 * DEG_TO_RAD;
const MAX_SHADOW_LAYER_COUNT = 14;

// Earthshine is strongest at new Moon, when Earth is full in the lunar sky.
const NEW_MOON_EARTHSHINE = 0.17;

const FULL_MOON_EARTHSHINE = 0.04;

/** Returns the outline of the night side of a Moon that is lit from above. */
function createShadowPath(phaseAngleRad) {
  const bulge = SHADOW_RADIUS * Math.cos(clampValue(phaseAngleRad, 0, Math.PI));
  const limb = `M${SHADOW_RADIUS} 0A${SHADOW_RADIUS} ${SHADOW_RADIUS} 0 0 1 ${-SHADOW_RADIUS} 0`;
  const semiMinorAxis = Math.max(Math.abs(bulge), 0.1).toFixed(2);
  return `${limb}A${SHADOW_RADIUS} ${semiMinorAxis} 0 0 ${bulge > 0 ? 0 : 1} ${SHADOW_RADIUS} 0Z`;
}

/** Returns nested shadows, [{ path, opacity }], that dim the face evenly across the terminator. */
function listShadowLayers(illuminatedFraction, layerCount) {
  const phaseAngleRad = Math.acos(clampValue(2 * illuminatedFraction - 1, -1, 1));
  const earthshine = interpolateLinear(
    NEW_MOON_EARTHSHINE,
    FULL_MOON_EARTHSHINE,
    illuminatedFraction,
  );
  // A narrower transition near new and full Moon keeps a thin crescent bright.
  const widthRad = TERMINATOR_WIDTH_RAD * Math.sin(phaseAngleRad);
  const brightnessStep = (1 - earthshine) / layerCount;
  return Array.from({ length: layerCount }, (_, index) => ({
    path: createShadowPath(phaseAngleRad + widthRad * (0.5 - (index + 0.5) / layerCount)),
    opacity: brightnessStep / (1 - index * brightnessStep),
  }));
}

const MoonFace = memo(function MoonFace({ northAngleDeg, shadowColor }) {
  const id = useSvgId('moon');
  return (
    <>
      <Defs>
        <ClipPath id={`${id}-clip`}>
          <Circle r={RADIUS} />
        </ClipPath>
        <RadialGradient id={`${id}-limb`}>
          <Stop offset={0.7} stopColor={shadowColor} stopOpacity={0} />
          <Stop offset={0.93} stopColor={shadowColor} stopOpacity={0.05} />
          <Stop offset={1} stopColor={shadowColor} stopOpacity={0.16} />
        </RadialGradient>
      </Defs>
      <G clipPath={`url(#${id}-clip)`}>
        <G transform={`rotate(${northAngleDeg})`}>
          <ThemedSvgImage
            href={MOON_FACE}
            x={-RADIUS}
            y={-RADIUS}
            width={2 * RADIUS}
            height={2 * RADIUS}
          />
        </G>
      </G>
      <Circle r={RADIUS} fill={`url(#${id}-limb)`} />
    </>
  );
});

/**
 * The Moon as SVG elements, centred on `x`, `y`. Both angles run clockwise from the top: a
 * `brightLimbAngleDeg` of 90 lights the right side, and `northAngleDeg` turns the face.
 */
export function MoonFigure({
  x,
  y,
  radius,
  illuminatedFraction,
  brightLimbAngleDeg = 90,
  northAngleDeg = 0,
  shadowHexColor = '#0a0e1f',
}) {
  const { convertColor } = useTheme();
  const shadowColor = convertColor(shadowHexColor);
  const layerCount = clampValue(Math.round(radius / 4), 2, MAX_SHADOW_LAYER_COUNT);

  return (
    <G transform={`translate(${x} ${y}) scale(${radius / SHADOW_RADIUS})`}>
      <MoonFace northAngleDeg={northAngleDeg} shadowColor={shadowColor} />
      <G transform={`rotate(${brightLimbAngleDeg})`}>
        {listShadowLayers(illuminatedFraction, layerCount).map(({ path, opacity }, index) => (
          <Path key={index} d={path} fill={shadowColor} fillOpacity={opacity} />
        ))}
      </G>
    </G>
  );
}
