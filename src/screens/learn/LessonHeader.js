import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { ProgressSegments } from '../../components/ProgressSegments';
import { SCREEN_PADDING, TOUCH_TARGET_SIZE } from '../../components/theme';
import { getTopic } from '../../content/lessons';
import { useAppStore } from '../../store/StoreContext';
import { countAnswers } from './courseProgress';

export function LessonHeader({ lesson }) {
  const { t } = useTranslation('learn');
  const answeredCount = useAppStore((state) => countAnswers(lesson, state.lessonProgress));
  const predictionCount = lesson.predictions.length;

  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.center}>
        <AppText variant="overline" color="textSecondary" numberOfLines={1}>
          {getTopic(lesson.topicId).name}
        </AppText>
        <ProgressSegments
          label={t('status.started', { answeredCount, predictionCount })}
          filledCount={answeredCount}
          segmentCount={predictionCount}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 8,
  },
  center: { flex: 1, alignItems: 'center', gap: 6, marginRight: TOUCH_TARGET_SIZE },
});
