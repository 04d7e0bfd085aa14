import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { triggerSelectionHaptic } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { PressFeedback } from '../../components/PressFeedback';
import { useStyles } from '../../components/ThemeContext';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppStore } from '../../store/StoreContext';

function Choice({ choice, isAnswered, isSelected, isCorrect, onPress }) {
  const { t } = useTranslation('learn');
  const styles = useStyles(createStyles);
  const isRevealed = isAnswered && isCorrect;
  const isIncorrect = isSelected && !isCorrect;

  return (
    <PressFeedback
      role="radio"
      aria-checked={isSelected}
      aria-label={isRevealed ? t('prediction.correctChoice', { choice }) : choice}
      pressedScale={isAnswered ? 1 : 0.98}
      onPress={isAnswered ? undefined : onPress}
      style={[styles.choice, isRevealed && styles.correct, isIncorrect && styles.incorrect]}
    >
      <AppText color={isAnswered && !isCorrect ? 'textSecondary' : 'text'} style={styles.label}>
        {choice}
      </AppText>
      {isRevealed && <Icon name="checkmark-circle" color="accentText" />}
      {isIncorrect && <Icon name="close-circle" color="amber" />}
    </PressFeedback>
  );
}

export function PredictionCard({ lesson, prediction }) {
  const { t } = useTranslation('learn');
  const styles = useStyles(createStyles);
  const answerPrediction = useAppStore((state) => state.answerPrediction);
  const selectedIndex = useAppStore(
    (state) => state.lessonProgress[lesson.id]?.answers[prediction.id],
  );
  const isAnswered = selectedIndex !== undefined;
  const isCorrect = selectedIndex === prediction.correctIndex;
  const verdict = t(isCorrect ? 'prediction.correct' : 'prediction.incorrect');
  useAnnouncement(isAnswered ? `${verdict} ${prediction.explanation}` : null, {
    isSilentOnMount: true,
  });

  function selectChoice(choiceIndex) {
    triggerSelectionHaptic();
    answerPrediction(lesson, prediction.id, choiceIndex);
  }

  return (
    <Card style={styles.card}>
      <AppText variant="overline" color="accentText">
        {t('prediction.heading')}
      </AppText>
      <AppText style={styles.question}>{prediction.question}</AppText>
      <View role="radiogroup" aria-label={prediction.question} style={styles.choices}>
        {prediction.choices.map((choice, choiceIndex) => (
          <Choice
            key={choice}
            choice={choice}
            isAnswered={isAnswered}
            isSelected={choiceIndex === selectedIndex}
            isCorrect={choiceIndex === prediction.correctIndex}
            onPress={() => selectChoice(choiceIndex)}
          />
        ))}
      </View>
      {isAnswered && (
        <View style={styles.feedback}>
          <AppText variant="button" color={isCorrect ? 'accentText' : 'amber'}>
            {verdict}
          </AppText>
          <AppText color="textSecondary">{prediction.explanation}</AppText>
        </View>
      )}
    </Card>
  );
}

const createStyles = ({ colors, fonts }) => ({
  card: { padding: 14 },
  question: { marginTop: 6, fontFamily: fonts.medium, fontSize: 16, lineHeight: 23 },
  choices: { marginTop: 12, gap: 6 },
  choice: {
    minHeight: 46,
    paddingHorizontal: 14,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  label: { flex: 1 },
  correct: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  incorrect: { borderColor: colors.amberBorder },
  feedback: { marginTop: 12, gap: 4 },
});
