import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Chip } from '../../components/Chip';

/** The widget's main value in large amber type. `children` are placed at its right. */
export function Headline({ value, caption, testID, children }) {
  return (
    <View style={styles.headline}>
      <HeadlineText value={value} caption={caption} testID={testID} />
      {children}
    </View>
  );
}

const HeadlineText = memo(function HeadlineText({ value, caption, testID }) {
  return (
    <View style={styles.headlineText}>
      <AppText variant="title" color="amber" testID={testID}>
        {value}
      </AppText>
      {Boolean(caption) && (
        <AppText
          variant="captionFigure"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {caption}
        </AppText>
      )}
    </View>
  );
});

/** A Chip for the right of a Headline. In a full row it wraps before the value does. */
export const HeadlineChip = memo(function HeadlineChip(chipProps) {
  return (
    <View style={styles.chipSlot}>
      <Chip maxFontSizeMultiplier={COMPACT_FONT_SCALE} {...chipProps} />
    </View>
  );
});

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  headlineText: { flexGrow: 1, flexShrink: 1 },
  chipSlot: { flex: 1000, alignItems: 'flex-end' },
});
