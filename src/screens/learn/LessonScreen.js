import { createElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScrollFade } from '../../components/Scrim';
import { SourceList } from '../../components/SourceList';
import { SCREEN_PADDING } from '../../components/theme';
import { useStyles } from '../../components/ThemeContext';
import { getLesson } from '../../content/lessons';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isItemLocked } from '../../store/accessPolicy';
import { useAppStore } from '../../store/StoreContext';
import { getWidget } from '../../widgets';
import { LessonCompletion } from './LessonCompletion';
import { LessonHeader } from './LessonHeader';
import { LessonSections } from './LessonSections';
import { SkyLinkButton } from './SkyLinkButton';

// In a shorter window the whole widget fits only with the title in the header and no fixed button.
const MIN_TALL_WINDOW_HEIGHT = 800;

/** Subscribes to no store state: a widget drag or an answer renders only the part that it changes. */
function LessonContent({ lesson, isCompact }) {
  const { t } = useTranslation('learn');
  const styles = useStyles(createStyles);

  return (
    <>
      <View style={styles.scrollArea}>
        <ScrollView
          testID="lesson-scroll"
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={styles.content}
        >
          {!isCompact && (
            <AppText role="heading" variant="title" style={styles.title}>
              {lesson.title}
            </AppText>
          )}
          <View testID="lesson-widget">{createElement(getWidget(lesson.widget))}</View>
          <LessonSections lesson={lesson}>
            <Card style={styles.skyCard}>
              <AppText role="heading" variant="overline" color="amber">
                {t('lesson.skyHeading')}
              </AppText>
              <AppText>{lesson.skyLink.caption}</AppText>
            </Card>
          </LessonSections>
          {isCompact && <SkyLinkButton skyLink={lesson.skyLink} />}
          <LessonCompletion lesson={lesson} />
          <SourceList sources={lesson.sources} />
        </ScrollView>
        {!isCompact && <ScrollFade />}
      </View>
      {!isCompact && <SkyLinkButton skyLink={lesson.skyLink} style={styles.fixedButton} />}
    </>
  );
}

/** Covers a lesson whose entitlement ended while it was open. */
function LockedLesson({ lesson }) {
  const { t } = useTranslation('learn');
  const { navigateToPro } = useAppNavigation();
  return (
    <EmptyState icon="lock-closed" title={lesson.title} message={t('lesson.lockedMessage')}>
      <Button label={t('lesson.unlock')} onPress={() => navigateToPro()} />
    </EmptyState>
  );
}

export function LessonScreen({ route }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
  const lesson = getLesson(route.params.lessonId);
  const isLocked = useAppStore((state) => isItemLocked(lesson, state.entitlement));

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <LessonHeader lesson={lesson} hasTitle={isCompact && !isLocked} />
      {isLocked ? (
        <LockedLesson lesson={lesson} />
      ) : (
        <LessonContent lesson={lesson} isCompact={isCompact} />
      )}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollArea: { flex: 1 },
  content: { gap: 16, paddingHorizontal: SCREEN_PADDING, paddingBottom: 24 },
  title: { fontSize: 28, lineHeight: 34, marginBottom: -6 },
  skyCard: { gap: 6, padding: 14, backgroundColor: colors.nightSky },
  fixedButton: { marginHorizontal: SCREEN_PADDING, marginVertical: 8 },
});
