import { createElement, Fragment } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { SCREEN_PADDING } from '../../components/theme';
import { useStyles } from '../../components/ThemeContext';
import { getLesson, listLessonSections } from '../../content/lessons';
import { getWidget } from '../../widgets';
import { LessonHeader } from './LessonHeader';
import { LessonMarkdown } from './LessonMarkdown';
import { PredictionCard } from './PredictionCard';

/** Subscribes to no state: a widget drag or an answer renders only the part that it changes. */
export function LessonScreen({ route }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const lesson = getLesson(route.params.lessonId);

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <LessonHeader lesson={lesson} />
      <ScrollView
        testID="lesson-scroll"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <AppText role="heading" variant="title" style={styles.title}>
          {lesson.title}
        </AppText>
        <View testID="lesson-widget">{createElement(getWidget(lesson.widget))}</View>
        {listLessonSections(lesson).map(({ heading, markdown, predictions }) => (
          <Fragment key={heading}>
            {predictions.map((prediction) => (
              <PredictionCard key={prediction.id} lesson={lesson} prediction={prediction} />
            ))}
            <LessonMarkdown markdown={markdown} />
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: 16, paddingHorizontal: SCREEN_PADDING, paddingBottom: 24 },
  title: { fontSize: 28, lineHeight: 34, marginBottom: -4 },
});
