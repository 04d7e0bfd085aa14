import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { PressFeedback } from '../../components/PressFeedback';
import { useStyles } from '../../components/ThemeContext';
import { formatCompassPoint, formatDegrees } from '../../utils/formatSky';

const STATUS_CHIPS = {
  established: { tone: 'accent', icon: 'checkmark-circle' },
  plausible: { tone: 'neutral', icon: 'ellipse-outline' },
  disputed: { tone: 'amber', icon: 'help-circle' },
};

/** `number` matches the alignment's ray on the site plan. */
export function AlignmentRow({ alignment, number, onPress }) {
  const { t } = useTranslation('explore');
  const styles = useStyles(createStyles);
  const { label, note, status, basis, azimuthDeg } = alignment;
  // A decimal implies a survey, so it is shown only where the source gives one.
  const decimalCount = basis === 'published' && !Number.isInteger(azimuthDeg) ? 1 : 0;

  return (
    <PressFeedback
      accessibilityHint={t('alignmentHint')}
      pressedScale={0.98}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.badge}>
        <AppText variant="small" color="amber">
          {number}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {note}
        </AppText>
        <View style={styles.evidence}>
          <Chip label={t(`statuses.${status}`)} {...STATUS_CHIPS[status]} />
          <AppText variant="small" color="textSecondary">
            {t(`bearings.${basis}`, {
              direction: formatCompassPoint(azimuthDeg),
              azimuth: formatDegrees(azimuthDeg, decimalCount),
            })}
          </AppText>
        </View>
      </View>
      <Icon name="chevron-forward" size={16} color="textSecondary" style={styles.chevron} />
    </PressFeedback>
  );
}

const createStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: 12,
    padding: 14,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  badge: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1,
    borderColor: colors.amber,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, gap: 3 },
  evidence: { marginTop: 5, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  chevron: { alignSelf: 'center' },
});
