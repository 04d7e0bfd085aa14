import { View } from 'react-native';

import { useStyles } from './ThemeContext';

/** Decorative: the caller states the same count in text. */
export function ProgressBar({ count, totalCount, style }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${(100 * count) / totalCount}%` }]} />
    </View>
  );
}

const createStyles = ({ colors }) => ({
  track: { height: 4, borderRadius: 2, backgroundColor: colors.track },
  fill: { height: 4, borderRadius: 2, backgroundColor: colors.accentText },
});
