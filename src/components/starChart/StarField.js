import { Circle, Defs } from 'react-native-svg';

import { useSvgId } from '../svg/useSvgId';
import { useTheme } from '../ThemeContext';
import { ChartPath } from './ChartPath';
import { STAR_CLASS_COLORS, createStarPaths, formatDisc, getColorClassIndex } from './chartPaths';
import { computeStarRadius } from './chartStars';
import { GLOW_RADIUS_RATIO, GlowGradient } from './GlowGradient';

// Each glow is a native node of its own.
const MAX_GLOW_COUNT = 14;
const MIN_GLOW_STAR_RADIUS = 1.4;
const CORE_RADIUS_RATIO = 0.7;

/** `chartStars` are ordered brightest first. */
export function StarField({ chartStars, scaleMagnitude, maxGlowCount = MAX_GLOW_COUNT }) {
  const { convertColor } = useTheme();
  const glowId = useSvgId('glow');
  const { faintPath, colorPaths } = createStarPaths(chartStars, scaleMagnitude);
  const glows = chartStars
    .slice(0, maxGlowCount)
    .map((point) => ({ ...point, radius: computeStarRadius(point.star.mag, scaleMagnitude) }))
    .filter(({ radius }) => radius >= MIN_GLOW_STAR_RADIUS);
  const glowClassIndices = [...new Set(glows.map(({ star }) => getColorClassIndex(star)))];
  const corePath = glows
    .map(({ x, y, radius }) => formatDisc(x, y, radius * CORE_RADIUS_RATIO))
    .join('');

  return (
    <>
      <Defs>
        {glowClassIndices.map((index) => (
          <GlowGradient key={index} id={`${glowId}-${index}`} color={STAR_CLASS_COLORS[index]} />
        ))}
      </Defs>
      {glows.map(({ star, x, y, radius }) => (
        <Circle
          key={star.hip}
          cx={x}
          cy={y}
          r={radius * GLOW_RADIUS_RATIO}
          fill={`url(#${glowId}-${getColorClassIndex(star)})`}
        />
      ))}
      <ChartPath d={faintPath} fill={convertColor('#dde4f7')} fillOpacity={0.55} />
      {STAR_CLASS_COLORS.map((color, index) => (
        <ChartPath key={color} d={colorPaths[index]} fill={convertColor(color)} />
      ))}
      <ChartPath d={corePath} fill={convertColor('#ffffff')} fillOpacity={0.8} />
    </>
  );
}
