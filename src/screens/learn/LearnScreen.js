import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ResetProgressDialog } from '../../components/ResetProgressDialog';
import { Screen } from '../../components/Screen';
import { StaggeredEntrance } from '../../components/StaggeredEntrance';
import { getLessons, getTopics } from '../../content/lessons';
import { useAppStore } from '../../store/StoreContext';
import { BeginnerSection } from './BeginnerSection';
import { ContinueCard } from './ContinueCard';
import { countCompletedLessons, selectHasProgress } from './courseProgress';
import { TopicSection } from './TopicSection';

export function LearnScreen() {
  const { t } = useTranslation('learn');
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const lessons = getLessons();
  const completedCount = useAppStore((state) =>
    countCompletedLessons(lessons, state.lessonProgress),
  );
  const hasProgress = useAppStore(selectHasProgress);
  const progressChip = (
    <Chip
      tone={completedCount > 0 ? 'accent' : 'neutral'}
      label={t('progress', { completedCount, lessonCount: lessons.length })}
    />
  );

  return (
    <Screen title={t('title')} action={progressChip}>
      <StaggeredEntrance>
        <ContinueCard />
      </StaggeredEntrance>
      <StaggeredEntrance index={1}>
        <BeginnerSection />
      </StaggeredEntrance>
      {getTopics().map((topic, index) => (
        <StaggeredEntrance key={topic.id} index={index + 2}>
          <TopicSection topic={topic} />
        </StaggeredEntrance>
      ))}
      {hasProgress && (
        <Button
          variant="link"
          icon="refresh"
          label={t('reset.action')}
          onPress={() => setIsConfirmingReset(true)}
        />
      )}
      <ResetProgressDialog
        isVisible={isConfirmingReset}
        onClose={() => setIsConfirmingReset(false)}
      />
    </Screen>
  );
}
