import { View } from 'react-native';

import { useStyles } from './ThemeContext';

export function ProgressSegments({ label, filledCount, segmentCount, segmentStyle }) {
  const styles = useStyles(createStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={segmentCount}
      aria-valuenow={filledCount}
      style={styles.row}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, segmentStyle, index < filledCount && styles.filled]}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  row: { flexDirection: 'row', gap: 4 },
  segment: { width: 30, height: 4, borderRadius: 2, backgroundColor: colors.track },
  filled: { backgroundColor: colors.accentText },
});
