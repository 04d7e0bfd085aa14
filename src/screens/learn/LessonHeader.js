import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { BackButton } from '../../components/BackButton';
import { ProgressSegments } from '../../components/ProgressSegments';
import { SCREEN_PADDING, TOUCH_TARGET_SIZE } from '../../components/theme';
import { getTopic } from '../../content/lessons';
import { useAppStore } from '../../store/StoreContext';
import { countAnswers } from './courseProgress';

function TopicProgress({ lesson, style, segmentStyle }) {
  const { t } = useTranslation('learn');
  const answeredCount = useAppStore((state) => countAnswers(lesson, state.lessonProgress));
  const predictionCount = lesson.predictions.length;

  return (
    <View style={style}>
      <AppText variant="overline" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {getTopic(lesson.topicId).name}
      </AppText>
      <ProgressSegments
        label={t('status.started', { answeredCount, predictionCount })}
        filledCount={answeredCount}
        segmentCount={predictionCount}
        segmentStyle={segmentStyle}
      />
    </View>
  );
}

export function LessonHeader({ lesson, hasTitle }) {
  return (
    <View style={styles.header}>
      <BackButton />
      {hasTitle ? (
        <View style={styles.titleBlock}>
          <TopicProgress lesson={lesson} style={styles.topicRow} segmentStyle={styles.segment} />
          <AppText role="heading" variant="subtitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {lesson.title}
          </AppText>
        </View>
      ) : (
        <TopicProgress lesson={lesson} style={styles.topicColumn} />
      )}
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
  titleBlock: { flex: 1, marginLeft: 12 },
  topicRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  topicColumn: { flex: 1, alignItems: 'center', gap: 6, marginRight: TOUCH_TARGET_SIZE },
  segment: { width: 20 },
});
