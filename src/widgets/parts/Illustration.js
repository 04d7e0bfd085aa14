import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { Glow } from '../../components/svg/Glow';
import { GradientPath } from '../../components/svg/GradientPath';
import { useTheme } from '../../components/ThemeContext';

function IllustrationLayer({ layer: { layers, glow, fill, stroke, ...svgProps } }) {
  const { convertColor } = useTheme();
  if (layers) return <Illustration layers={layers} {...svgProps} />;
  if (glow) {
    return (
      <G transform={svgProps.transform}>
        <Glow {...glow} fill={convertColor(fill)} opacity={svgProps.opacity} />
      </G>
    );
  }
  const pathProps = { ...svgProps, stroke: stroke && convertColor(stroke) };
  if (Array.isArray(fill)) return <GradientPath colors={fill.map(convertColor)} {...pathProps} />;
  return <Path fill={fill ? convertColor(fill) : 'none'} {...pathProps} />;
}

/** iOS retains a transform or stroke prop that is removed, so a change of fields must remount. */
function createLayerKey(layer, index) {
  return `${index}:${Object.keys(layer).filter((name) => layer[name] !== undefined)}`;
}

/**
 * Draws static `layers` from back to front, with their hex colours converted for red mode. A layer
 * is a path, { d, fill?, stroke? }, a Glow, { glow: { x, y, radius }, fill }, or a group,
 * { layers }. Its other fields are SVG props. An array `fill` holds the `colors` of a GradientPath.
 */
export const Illustration = memo(function Illustration({ layers, ...groupProps }) {
  return (
    <G strokeLinecap="round" strokeLinejoin="round" {...groupProps}>
      {layers.map((layer, index) => (
        <IllustrationLayer key={createLayerKey(layer, index)} layer={layer} />
      ))}
    </G>
  );
});
