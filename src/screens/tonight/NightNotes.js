import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { useServices } from '../../store/StoreContext';
import { listNightNotes } from './formatTonight';

export const NightNotes = memo(function NightNotes({ summary }) {
  const { clock } = useServices();
  const notes = listNightNotes(summary, clock.getTimeZone());
  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      {notes.map(({ icon, text }) => (
        <Chip key={icon} tone="amber" icon={icon} label={text} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  notes: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: 12 },
});
