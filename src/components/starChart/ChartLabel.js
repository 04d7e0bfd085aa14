import { Text } from 'react-native-svg';

import { useTheme } from '../ThemeContext';
import { LABEL_LINE_HEIGHT, LABEL_STYLES } from './chartLabels';

const BASELINE_OFFSET = 10.5;

/** One result of layoutLabels: its text, and its caption in amber below. */
export function ChartLabel({ label: { kind, text, caption, color, box } }) {
  const { colors, fonts } = useTheme();
  const { fontSize, letterSpacing } = LABEL_STYLES[kind];
  const { left, right, top, textAnchor } = box;
  const x = { start: left, middle: (left + right) / 2, end: right }[textAnchor];
  const y = top + BASELINE_OFFSET;
  const textProps = { x, textAnchor, letterSpacing, fontFamily: fonts.medium };
  const defaultColor = kind === 'constellation' ? 'constellation' : 'text';

  return (
    <>
      <Text
        {...textProps}
        y={y}
        fontSize={fontSize}
        fill={colors[color ?? defaultColor]}
        fillOpacity={kind === 'marker' ? 1 : 0.85}
      >
        {text}
      </Text>
      {Boolean(caption) && (
        <Text {...textProps} y={y + LABEL_LINE_HEIGHT} fontSize={11} fill={colors.amber}>
          {caption}
        </Text>
      )}
    </>
  );
}
