import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';

/** A row of equal columns. `items` is [{ label, value, color? }]; `color` names a theme colour. */
export function Readouts({ items }) {
  return (
    <View style={styles.row}>
      {items.map((item) => (
        <Readout key={item.label} {...item} />
      ))}
    </View>
  );
}

const Readout = memo(function Readout({ label, value, color }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.readout}>
      <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
      <AppText
        variant="figure"
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  readout: { flex: 1, justifyContent: 'space-between' },
});
