import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SectionHeading } from '../../components/SectionHeading';

export const ROW_PICTURE_SIZE = 40;

/** A titled part of the page. `caption` stands at the right of the title. */
export function Section({ title, caption, testID, children }) {
  return (
    <View testID={testID} style={styles.section}>
      <View style={styles.header}>
        <SectionHeading style={styles.title}>{title}</SectionHeading>
        {Boolean(caption) && (
          <AppText variant="small" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

/** The text that stands in a ListCard in place of rows. */
export function SectionMessage({ children }) {
  return (
    <AppText variant="caption" color="textSecondary" style={styles.message}>
      {children}
    </AppText>
  );
}

/** A figure above its caption, at the right of a row. */
export function RowFigures({ figure, caption }) {
  return (
    <View style={styles.figures}>
      <AppText variant="figure">{figure}</AppText>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 10 },
  header: { flexDirection: 'row', alignItems: 'baseline', paddingRight: 4 },
  title: { flex: 1 },
  figures: { alignItems: 'flex-end', marginHorizontal: -7 },
  message: { paddingVertical: 14, paddingHorizontal: 2 },
});
