import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { formatCompassPoint } from '../../utils/formatSky';
import { formatClockTime, formatFullDate } from '../../utils/formatTime';

export const formatViewDate = ({ jd, place }) => formatFullDate(jd, place, 'short');

/** The date, time, direction and place of a saved view. */
export function ViewDetails({ view }) {
  return (
    <View>
      <AppText variant="caption" color="amber">
        {formatViewDate(view)}
      </AppText>
      <View style={styles.row}>
        <Icon name="time-outline" size={13} color="textSecondary" />
        <AppText variant="captionFigure" color="textSecondary">
          {`${formatClockTime(view.jd, view.place)} · ${formatCompassPoint(view.azDeg)}`}
        </AppText>
      </View>
      <View style={styles.row}>
        <Icon name="location-outline" size={13} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" style={styles.place}>
          {view.place.name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  // The margin clears the Delete button in the corner of a list row.
  place: { flexShrink: 1, marginRight: 28 },
});
