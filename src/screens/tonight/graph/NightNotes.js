import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useStyles } from '../../../components/ThemeContext';
import { useServices } from '../../../store/StoreContext';
import { listNightNotes } from '../formatTonight';

export const NightNotes = memo(function NightNotes({ summary }) {
  const styles = useStyles(createStyles);
  const { clock } = useServices();
  const notes = listNightNotes(summary, clock.getTimeZone());
  if (notes.length === 0) return null;
  return (
    <View style={styles.notes}>
      {notes.map(({ icon, text }) => (
        <View key={icon} style={styles.note}>
          <Icon name={icon} size={15} color="amber" />
          <AppText variant="caption" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
});

const createStyles = ({ colors }) => ({
  notes: { gap: 6, marginTop: 12, paddingTop: 12, borderTopWidth: 1, borderColor: colors.hairline },
  note: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
