import { memo } from 'react';
import { Text } from 'react-native-svg';

import { useTheme } from '../ThemeContext';

// Half the cap height of Inter, as a fraction of the font size.
const BASELINE_OFFSET = 0.36;

/**
 * One line of canvas text, vertically centred on `y`. `anchor` is 'start', 'middle' or 'end',
 * `color` names a theme colour and `font` a theme font. `hasHalo` outlines text that crosses art.
 * `hasRedModeHalo` does so only in red mode, where text has little contrast with a mid-tone.
 */
export const SvgLabel = memo(function SvgLabel({
  x,
  y,
  size = 11,
  color = 'textSecondary',
  font = 'medium',
  anchor = 'middle',
  hasHalo,
  hasRedModeHalo,
  ...svgProps
}) {
  const { colors, fonts, isRed } = useTheme();
  const textProps = {
    x,
    y: y + size * BASELINE_OFFSET,
    fill: colors[color],
    fontFamily: fonts[font],
    fontSize: size,
    textAnchor: anchor,
    ...svgProps,
  };
  return (
    <>
      {(hasHalo || (hasRedModeHalo && isRed)) && (
        <Text
          {...textProps}
          stroke={colors.canvas}
          strokeWidth={3}
          strokeOpacity={0.75}
          strokeLinejoin="round"
        />
      )}
      <Text {...textProps} />
    </>
  );
});
