import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { useStyles } from '../../components/ThemeContext';
import { FREE_START_YEAR, PRO_START_YEAR } from '../../store/accessPolicy';
import { formatYear } from '../../utils/formatTime';

// 12 of the bar's 17 millennia lie before FREE_START_YEAR.
const FREE_LIMIT_POSITION = '70.6%';
const LIMIT_LABEL_WIDTH = 90;

const BarLabel = (textProps) => (
  <AppText variant="small" maxFontSizeMultiplier={COMPACT_FONT_SCALE} {...textProps} />
);

/** The years that Pro adds beside the free years, to scale. */
export function TimeRangeBar() {
  const { t } = useTranslation('pro');
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={styles.timeRange}>
      <View style={styles.bar}>
        <View style={[styles.span, styles.proSpan]}>
          <BarLabel color="onAccent">{t('common:pro')}</BarLabel>
        </View>
        <View style={[styles.span, styles.freeSpan]}>
          <BarLabel>{t('free')}</BarLabel>
        </View>
      </View>
      <View style={styles.labels}>
        <BarLabel color="amber">{formatYear(PRO_START_YEAR)}</BarLabel>
        <View style={styles.limit}>
          <View style={styles.tick} />
          <BarLabel color="textSecondary">{formatYear(FREE_START_YEAR)}</BarLabel>
        </View>
        <BarLabel color="textSecondary">{t('today')}</BarLabel>
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  timeRange: { paddingBottom: 12 },
  bar: { flexDirection: 'row', borderRadius: 7, overflow: 'hidden' },
  span: { alignItems: 'center', paddingVertical: 2 },
  proSpan: { width: FREE_LIMIT_POSITION, backgroundColor: colors.amber },
  freeSpan: { flex: 1, backgroundColor: colors.selected },
  labels: { flexDirection: 'row', justifyContent: 'space-between', paddingTop: 7 },
  limit: {
    position: 'absolute',
    top: 0,
    left: FREE_LIMIT_POSITION,
    width: LIMIT_LABEL_WIDTH,
    marginLeft: -LIMIT_LABEL_WIDTH / 2,
    alignItems: 'center',
  },
  tick: { width: 1, height: 5, marginBottom: 2, backgroundColor: colors.textSecondary },
});
