import { memo } from 'react';
import { G, Rect } from 'react-native-svg';

import { SvgLabel } from '../../components/svg/SvgLabel';
import { useTheme } from '../../components/ThemeContext';

const HEIGHT = 18;
// SVG text cannot be measured before it is drawn, so this is a mean for Inter at size 10.
const CHARACTER_WIDTH = 5.3;

/** The string `children` on an opaque plate, for busy art. `anchor` is 'start' or 'end'. */
export const CanvasTag = memo(function CanvasTag({ x, y, anchor, color = 'text', children }) {
  const { colors } = useTheme();
  const width = children.length * CHARACTER_WIDTH + HEIGHT;
  const left = anchor === 'start' ? x : x - width;
  return (
    <G testID="annotation">
      <Rect
        x={left}
        y={y - HEIGHT / 2}
        width={width}
        height={HEIGHT}
        rx={HEIGHT / 2}
        fill={colors.background}
        stroke={colors.selected}
      />
      <SvgLabel x={left + width / 2} y={y} size={10} color={color}>
        {children}
      </SvgLabel>
    </G>
  );
});
