import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressFeedback } from '../../components/PressFeedback';
import { useStyles } from '../../components/ThemeContext';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useGoalProgress } from './useGoalProgress';

/**
 * The "try this" strip, the last child of a WidgetCard. It shows one goal at a time and expands to
 * all of them. `goals` is [{ id, label, isMet }], where `isMet` describes the current state only.
 */
export function GoalList({ goals }) {
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const { reachedIds, latestId } = useGoalProgress(goals);
  const currentGoal =
    goals.find(({ id }) => id === latestId) ?? goals.find(({ id }) => !reachedIds.includes(id));

  return (
    <View style={styles.strip}>
      <GoalSummary
        label={currentGoal?.label}
        isReached={latestId !== null || !currentGoal}
        reachedCount={reachedIds.length}
        goalCount={goals.length}
        isExpanded={isExpanded}
        onExpandedChange={setIsExpanded}
      />
      {isExpanded && (
        <View style={styles.list}>
          {goals.map(({ id, label }) => (
            <GoalRow key={id} label={label} isReached={reachedIds.includes(id)} />
          ))}
        </View>
      )}
    </View>
  );
}

const GoalSummary = memo(function GoalSummary({
  label,
  isReached,
  reachedCount,
  goalCount,
  isExpanded,
  onExpandedChange,
}) {
  const { t } = useTranslation('widgets');
  const styles = useStyles(createStyles);
  const statusText = t(isReached ? 'goals.reached' : 'goals.pending', { reachedCount, goalCount });
  const goalText = label ?? t('goals.complete');
  useAnnouncement(`${statusText}. ${goalText}`, { isSilentOnMount: true });

  return (
    <PressFeedback
      aria-expanded={isExpanded}
      pressedScale={0.99}
      onPress={() => onExpandedChange(!isExpanded)}
      style={[styles.row, styles.summary, isReached && styles.reached]}
    >
      <Icon name={isReached ? 'checkmark-circle' : 'flag-outline'} color="accentText" />
      <View style={styles.text}>
        <AppText variant="overline" color="accentText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {statusText}
        </AppText>
        <AppText variant="caption">{goalText}</AppText>
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSecondary" />
    </PressFeedback>
  );
});

const GoalRow = memo(function GoalRow({ label, isReached }) {
  const styles = useStyles(createStyles);
  const color = isReached ? 'accentText' : 'textSecondary';
  return (
    <View accessible role="checkbox" aria-checked={isReached} aria-label={label} style={styles.row}>
      <Icon name={isReached ? 'checkmark-circle' : 'ellipse-outline'} color={color} />
      <AppText variant="caption" color={color} style={styles.text}>
        {label}
      </AppText>
    </View>
  );
});

const createStyles = ({ colors }) => ({
  strip: { borderTopWidth: 1, borderColor: colors.hairline },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12 },
  summary: { minHeight: 48, paddingVertical: 6 },
  reached: { backgroundColor: colors.accentTint },
  text: { flex: 1 },
  list: { gap: 10, paddingTop: 8, paddingBottom: 14 },
});
