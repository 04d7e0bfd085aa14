import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ProgressSegments } from '../../components/ProgressSegments';
import { ThemedLottie } from '../../components/ThemedLottie';
import { getTopicLessons } from '../../content/lessons';
import { useAppStore } from '../../store/StoreContext';
import { countCompletedLessons } from './courseProgress';
import { LessonRow } from './LessonRow';

const TOPIC_ANIMATIONS = {
  seasons: require('../../../assets/lottie/generated/seasons.json'),
  precession: require('../../../assets/lottie/generated/precession.json'),
  calendars: require('../../../assets/lottie/generated/calendars.json'),
  moon: require('../../../assets/lottie/generated/moon.json'),
  'star-lore': require('../../../assets/lottie/generated/star-lore.json'),
};

export function TopicSection({ topic }) {
  const { t } = useTranslation('learn');
  const lessons = getTopicLessons(topic.id);
  const completedCount = useAppStore((state) =>
    countCompletedLessons(lessons, state.lessonProgress),
  );

  return (
    <>
      <View style={styles.header}>
        <ThemedLottie animation={TOPIC_ANIMATIONS[topic.id]} size={48} />
        <View style={styles.heading}>
          <AppText role="heading" variant="subtitle">
            {topic.title}
          </AppText>
          <ProgressSegments
            label={t('progress', { completedCount, lessonCount: lessons.length })}
            filledCount={completedCount}
            segmentCount={lessons.length}
          />
        </View>
      </View>
      <ListCard style={styles.list}>
        {lessons.map((lesson) => (
          <LessonRow key={lesson.id} lesson={lesson} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 12, marginBottom: 10, flexDirection: 'row', alignItems: 'center', gap: 8 },
  heading: { flex: 1, alignItems: 'flex-start', gap: 6 },
  list: { paddingHorizontal: 10 },
});
