import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useStyles } from '../../components/ThemeContext';
import { ThemedImage } from '../../components/ThemedImage';
import { getLessonRowThumbnail } from '../../content/lessonThumbnails';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isItemLocked } from '../../store/accessPolicy';
import { useAppStore } from '../../store/StoreContext';
import { countAnswers } from './courseProgress';

function getStatus(isLocked, answeredCount, predictionCount) {
  if (isLocked) return 'locked';
  if (answeredCount === predictionCount) return 'complete';
  return answeredCount > 0 ? 'started' : 'unstarted';
}

export function LessonRow({ lesson }) {
  const { t } = useTranslation('learn');
  const styles = useStyles(createStyles);
  const { navigateToItem } = useAppNavigation();
  const isLocked = useAppStore((state) => isItemLocked(lesson, state.entitlement));
  const answeredCount = useAppStore((state) => countAnswers(lesson, state.lessonProgress));
  const predictionCount = lesson.predictions.length;
  const status = getStatus(isLocked, answeredCount, predictionCount);
  const statusMarks = {
    locked: <Icon name="lock-closed" size={16} color="amber" />,
    complete: <Icon name="checkmark-circle" size={22} color="accentText" />,
    started: <Chip tone="accent" label={`${answeredCount}/${predictionCount}`} />,
  };

  return (
    <ListRow
      aria-label={`${lesson.title}, ${t(`status.${status}`, { answeredCount, predictionCount })}`}
      title={lesson.title}
      subtitle={lesson.summary}
      leading={<ThemedImage source={getLessonRowThumbnail(lesson.id)} style={styles.thumbnail} />}
      trailing={statusMarks[status]}
      hasChevron={!statusMarks[status]}
      onPress={() => navigateToItem(lesson, 'Lesson', { lessonId: lesson.id })}
    />
  );
}

const createStyles = ({ colors }) => ({
  thumbnail: {
    width: '28%',
    aspectRatio: 4 / 3,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
});
