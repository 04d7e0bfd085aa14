import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SectionHeading } from '../../components/SectionHeading';

/** A titled part of the page. `caption` stands at the right of the title. */
export function TonightSection({ title, caption, testID, children }) {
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

const styles = StyleSheet.create({
  section: { marginTop: 10 },
  header: { flexDirection: 'row', alignItems: 'baseline', paddingRight: 4 },
  title: { flex: 1 },
  message: { paddingVertical: 14, paddingHorizontal: 2 },
});
