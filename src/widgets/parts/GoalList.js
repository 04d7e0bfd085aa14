import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { PressFeedback } from '../../components/PressFeedback';
import { Sheet } from '../../components/Sheet';
import { useStyles } from '../../components/ThemeContext';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useGoalProgress } from './useGoalProgress';

/**
 * The "try this" strip, the last child of a WidgetCard. It shows one goal and opens a sheet with all
 * of them. `goals` is [{ id, label, isMet }], where `isMet` describes the current state only.
 */
export function GoalList({ goals }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { reachedIds, latestId } = useGoalProgress(goals);
  const currentGoal =
    goals.find(({ id }) => id === latestId) ?? goals.find(({ id }) => !reachedIds.includes(id));

  return (
    <>
      <GoalSummary
        label={currentGoal?.label}
        isReached={latestId !== null || !currentGoal}
        reachedCount={reachedIds.length}
        goalCount={goals.length}
        setIsSheetVisible={setIsSheetVisible}
      />
      {isSheetVisible && (
        <GoalSheet goals={goals} reachedIds={reachedIds} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}

const GoalSummary = memo(function GoalSummary({
  label,
  isReached,
  reachedCount,
  goalCount,
  setIsSheetVisible,
}) {
  const { t } = useTranslation('widgets');
  const styles = useStyles(createStyles);
  const statusText = t(isReached ? 'goals.reached' : 'goals.pending', { reachedCount, goalCount });
  const goalText = label ?? t('goals.complete');
  useAnnouncement(`${statusText}. ${goalText}`, { isSilentOnMount: true });

  return (
    <PressFeedback
      pressedScale={0.99}
      onPress={() => setIsSheetVisible(true)}
      style={[styles.strip, isReached && styles.reached]}
    >
      <Icon name={isReached ? 'checkmark-circle' : 'flag-outline'} color="accentText" />
      <View style={styles.text}>
        <AppText variant="overline" color="accentText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {statusText}
        </AppText>
        <AppText variant="caption">{goalText}</AppText>
      </View>
      <Icon name="chevron-up" size={16} color="textSecondary" />
    </PressFeedback>
  );
});

function GoalSheet({ goals, reachedIds, onClose }) {
  const { t } = useTranslation('widgets');
  return (
    <Sheet isVisible title={t('goals.title')} onClose={onClose}>
      <ListCard>
        {goals.map(({ id, label }) => (
          <GoalRow key={id} label={label} isReached={reachedIds.includes(id)} />
        ))}
      </ListCard>
    </Sheet>
  );
}

function GoalRow({ label, isReached }) {
  const icon = isReached ? (
    <Icon name="checkmark-circle" color="accentText" />
  ) : (
    <Icon name="ellipse-outline" color="textSecondary" />
  );
  return (
    <ListRow
      accessible
      role="checkbox"
      aria-checked={isReached}
      aria-label={label}
      title={label}
      leading={icon}
    />
  );
}

const createStyles = ({ colors }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  reached: { backgroundColor: colors.accentTint },
  text: { flex: 1 },
});
