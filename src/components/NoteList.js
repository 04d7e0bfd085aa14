import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SectionHeading } from './SectionHeading';

/** A heading above one paragraph for each string of `notes`. `textProps` are those of AppText. */
export function NoteList({ title, notes, ...textProps }) {
  return (
    <View style={styles.list}>
      <SectionHeading style={styles.heading}>{title}</SectionHeading>
      {notes.map((note) => (
        <AppText key={note} variant="caption" color="textSecondary" {...textProps}>
          {note}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  heading: { marginHorizontal: 0, marginBottom: 0 },
});
