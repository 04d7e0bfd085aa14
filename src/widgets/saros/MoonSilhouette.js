import { Circle, ClipPath, Defs } from 'react-native-svg';

import { Glow } from '../../components/svg/Glow';
import { useSvgId } from '../../components/svg/useSvgId';
import { usePalette } from '../../components/usePalette';
import { PARTIAL_SKY_COLOR, SUN } from './eclipseArt';

const COLORS = {
  total: '#03040a',
  hybrid: '#03040a',
  annular: '#0b1430',
  partial: PARTIAL_SKY_COLOR,
  glare: '#fff0c0',
};

/** The Moon over the Sun, from the point on Earth that is nearest to the shadow's axis. */
export function MoonSilhouette({ newMoon: { kind, gamma, umbraRadius, penumbraRadius } }) {
  const palette = usePalette(COLORS);
  const clipId = useSvgId('sun');
  if (kind === 'none') return null;

  // In the plane of the shadow, the two radii are the sum and the difference of the discs' radii.
  const unitsPerEarthRadius = (2 * SUN.radius) / (penumbraRadius - umbraRadius);
  const offset = Math.sign(gamma) * Math.max(0, Math.abs(gamma) - 1) * unitsPerEarthRadius;
  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx={SUN.x} cy={SUN.y} r={SUN.radius + (kind === 'partial' ? 0.4 : 2)} />
        </ClipPath>
      </Defs>
      <Circle
        cx={SUN.x}
        cy={SUN.y - offset}
        r={SUN.radius + umbraRadius * unitsPerEarthRadius}
        fill={palette[kind]}
        clipPath={`url(#${clipId})`}
      />
      {kind === 'partial' && (
        <Glow
          x={SUN.x}
          y={SUN.y + 0.85 * Math.sign(gamma) * SUN.radius}
          radius={52}
          fill={palette.glare}
          opacity={0.45}
        />
      )}
    </>
  );
}
