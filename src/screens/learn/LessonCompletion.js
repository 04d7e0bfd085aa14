import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CompletionCard } from '../../components/CompletionCard';
import { ResetProgressDialog } from '../../components/ResetProgressDialog';
import { getLessons } from '../../content/lessons';
import { useAppStore } from '../../store/StoreContext';
import { findNextLesson, isLessonComplete } from './courseProgress';

/** Renders nothing until every prediction of `lesson` is answered. */
export function LessonCompletion({ lesson }) {
  const { t } = useTranslation('learn');
  const navigation = useNavigation();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const lessonProgress = useAppStore((state) => state.lessonProgress);
  const nextLesson = useAppStore((state) => findNextLesson(getLessons(), state));
  if (!isLessonComplete(lesson, lessonProgress)) return null;

  const { answers } = lessonProgress[lesson.id];
  const correctCount = lesson.predictions.filter(
    ({ id, correctIndex }) => answers[id] === correctIndex,
  ).length;

  return (
    <CompletionCard
      title={t('completion.lesson.title')}
      message={t('completion.lesson.message', {
        correctCount,
        predictionCount: lesson.predictions.length,
      })}
    >
      {nextLesson && (
        <Button
          variant="secondary"
          label={t('completion.next', { title: nextLesson.title })}
          onPress={() =>
            navigation.dispatch(StackActions.replace('Lesson', { lessonId: nextLesson.id }))
          }
        />
      )}
      <Button
        variant="link"
        label={t('completion.retry')}
        onPress={() => setIsConfirmingReset(true)}
      />
      <ResetProgressDialog
        isVisible={isConfirmingReset}
        lesson={lesson}
        onClose={() => setIsConfirmingReset(false)}
      />
    </CompletionCard>
  );
}
