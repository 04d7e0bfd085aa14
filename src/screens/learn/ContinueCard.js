import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CompletionCard } from '../../components/CompletionCard';
import { Icon } from '../../components/Icon';
import { PressFeedback } from '../../components/PressFeedback';
import { Scrim } from '../../components/Scrim';
import { TOUCH_TARGET_SIZE } from '../../components/theme';
import { useStyles } from '../../components/ThemeContext';
import { ThemedImage } from '../../components/ThemedImage';
import { getLessons } from '../../content/lessons';
import { getLessonThumbnail } from '../../content/lessonThumbnails';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { selectIsPro } from '../../store/selectors';
import { useAppStore } from '../../store/StoreContext';
import { findNextLesson, selectHasProgress } from './courseProgress';

function CourseCompletion() {
  const { t } = useTranslation('learn');
  const { navigateToPro } = useAppNavigation();
  const isPro = useAppStore(selectIsPro);
  const scope = isPro ? 'course' : 'free';
  return (
    <CompletionCard
      title={t(`completion.${scope}.title`)}
      message={t(`completion.${scope}.message`)}
    >
      {!isPro && <Button label={t('completion.unlock')} onPress={() => navigateToPro()} />}
    </CompletionCard>
  );
}

export function ContinueCard() {
  const { t } = useTranslation('learn');
  const styles = useStyles(createStyles);
  const { navigateToItem } = useAppNavigation();
  const lesson = useAppStore((state) => findNextLesson(getLessons(), state));
  const hasProgress = useAppStore(selectHasProgress);
  if (!lesson) return <CourseCompletion />;

  const action = t(hasProgress ? 'continue' : 'start');
  return (
    <PressFeedback
      aria-label={`${action}: ${lesson.title}`}
      pressedScale={0.98}
      onPress={() => navigateToItem(lesson, 'Lesson', { lessonId: lesson.id })}
    >
      <Card style={styles.card}>
        <View>
          <ThemedImage source={getLessonThumbnail(lesson.id)} style={styles.picture} />
          <Scrim color="card" locations={[0.7, 1]} />
        </View>
        <View style={styles.footer}>
          <View style={styles.text}>
            <AppText variant="overline" color="accentText">
              {action}
            </AppText>
            <AppText variant="title">{lesson.title}</AppText>
          </View>
          <View style={styles.arrow}>
            <Icon name="arrow-forward" color="onAccent" />
          </View>
        </View>
      </Card>
    </PressFeedback>
  );
}

const createStyles = ({ colors }) => ({
  card: { padding: 0 },
  picture: { aspectRatio: 2 },
  footer: { marginTop: -20, padding: 14, flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  arrow: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
});
