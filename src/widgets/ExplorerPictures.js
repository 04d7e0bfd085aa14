import { Path, Rect } from 'react-native-svg';

import { Glow } from '../components/svg/Glow';
import { MoonFigure } from '../components/svg/MoonFigure';
import { createLinePath } from '../components/svg/paths';
import { SkyGradient } from '../components/svg/SkyGradient';
import { SunFigure } from '../components/svg/SunFigure';
import { SvgPicture } from '../components/svg/SvgPicture';
import { useSvgId } from '../components/svg/useSvgId';
import { usePalette } from '../components/usePalette';
import { sampleRange } from '../utils/ranges';
import { StarBackdrop } from './parts/StarBackdrop';

const COLORS = { farHills: '#3a2c52', nearHills: '#14122a', moonlight: '#c9d6ff' };
// As fractions of the picture: the Sun's path in winter, at an equinox and in summer.
const SUN_ARCS = [
  { halfWidth: 0.22, rise: 0.24 },
  { halfWidth: 0.34, rise: 0.46 },
  { halfWidth: 0.46, rise: 0.68 },
];
const MOONS = [
  { xFraction: 0.14, radius: 13, illuminatedFraction: 0.2 },
  { xFraction: 0.5, radius: 34, illuminatedFraction: 0.62 },
  { xFraction: 0.86, radius: 13, illuminatedFraction: 1 },
];

function SkyPicture({ width, height, horizonY, sunAltitudeDeg, children }) {
  const gradientId = useSvgId('sky');
  return (
    <SvgPicture width={width} height={height}>
      <SkyGradient
        id={gradientId}
        horizonY={horizonY}
        zenithY={-height / 2}
        sunAltitudeDeg={sunAltitudeDeg}
      />
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      {children}
    </SvgPicture>
  );
}

export function SunPathPicture({ width, height }) {
  const palette = usePalette(COLORS);
  const horizonY = 0.82 * height;
  const computeArcPoint = ({ halfWidth, rise }, offset) => ({
    x: width * (0.5 + (halfWidth * Math.sin(1.2 * offset)) / Math.sin(1.2)),
    y: horizonY - height * rise * Math.cos((offset * Math.PI) / 2),
  });
  const [winterPath, equinoxPath, summerPath] = SUN_ARCS.map((arc) =>
    createLinePath(sampleRange(-1, 1, 32, (offset) => computeArcPoint(arc, offset))),
  );

  function createHillPath(baseY, phaseRad) {
    const crest = sampleRange(0, width, 32, (x) => ({
      x,
      y: baseY + 2.5 * Math.sin(x / 23 + phaseRad) + Math.sin(x / 9 + 2 * phaseRad),
    }));
    return `${createLinePath(crest)}V${height}H0Z`;
  }

  return (
    <SkyPicture width={width} height={height} horizonY={horizonY - 4} sunAltitudeDeg={-3.5}>
      <Path
        d={winterPath + summerPath}
        fill="none"
        stroke={palette.text}
        strokeOpacity={0.5}
        strokeDasharray="2 3"
      />
      <Path d={equinoxPath} fill="none" stroke={palette.amber} strokeWidth={1.6} />
      <SunFigure {...computeArcPoint(SUN_ARCS[1], -0.5)} radius={8} />
      <Path d={createHillPath(horizonY - 4, 1)} fill={palette.farHills} />
      <Path d={createHillPath(horizonY + 6, 4)} fill={palette.nearHills} />
    </SkyPicture>
  );
}

export function MoonPhasePicture({ width, height }) {
  const palette = usePalette(COLORS);
  return (
    <SkyPicture width={width} height={height} horizonY={1.1 * height} sunAltitudeDeg={-16}>
      <StarBackdrop height={height} />
      <Glow x={width / 2} y={height / 2} radius={66} fill={palette.moonlight} opacity={0.7} />
      {MOONS.map(({ xFraction, ...moonProps }) => (
        <MoonFigure key={xFraction} x={xFraction * width} y={height / 2} {...moonProps} />
      ))}
    </SkyPicture>
  );
}
