import { StyleSheet, Text } from 'react-native';

import { NORMAL_THEME } from './theme';
import { useStyles } from './ThemeContext';

const { fonts } = NORMAL_THEME;
const TABULAR = ['tabular-nums'];

const VARIANT_STYLES = StyleSheet.create({
  display: { fontFamily: fonts.display, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fonts.display, fontSize: 24, lineHeight: 30 },
  subtitle: { fontFamily: fonts.display, fontSize: 20, lineHeight: 26 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  button: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  figure: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20, fontVariant: TABULAR },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionFigure: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18, fontVariant: TABULAR },
  small: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
});

export const MAX_FONT_SCALE = 1.3;
/** The limit for titles, and for labels that share one row of a 360-point window. */
export const COMPACT_FONT_SCALE = 1.15;
const VARIANT_MAX_FONT_SCALES = { display: COMPACT_FONT_SCALE, title: COMPACT_FONT_SCALE, body: 2 };

/**
 * With adjustsFontSizeToFit, iOS shrinks the font until the line fits the frame. A fixed lineHeight
 * that exceeds the frame by a rounding error never fits, and the font ends at 4 points.
 */
function createShrinkableStyle({ lineHeight, ...style }) {
  return { ...style, minHeight: lineHeight };
}

/** `color` is the name of a theme colour. The `figure` variants have tabular digits. */
export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }) {
  const colorStyles = useStyles(createColorStyles);
  const variantStyle = VARIANT_STYLES[variant];
  return (
    <Text
      maxFontSizeMultiplier={VARIANT_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        textProps.adjustsFontSizeToFit ? createShrinkableStyle(variantStyle) : variantStyle,
        colorStyles[color],
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}

const createColorStyles = ({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }]));
