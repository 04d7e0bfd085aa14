import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState, IllustrationCard } from '../../components/EmptyState';
import { triggerSelectionHaptic } from '../../components/haptics';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { SCREEN_PADDING } from '../../components/theme';
import { useAppStoreApi } from '../../store/StoreContext';
import { BrightNightPicture } from './BrightNightPicture';
import { createDeck } from './decks';
import { advanceQuiz, createQuiz, isFirstAttempt, submitGuess } from './quiz';
import { QuizResult } from './QuizResult';
import { QuizTurn } from './QuizTurn';

/** Route params: `deckId` is one of DECK_IDS. */
export function FlashcardScreen({ navigation, route }) {
  const { deckId } = route.params;
  const { t } = useTranslation('beginner', { keyPrefix: 'flashcards' });
  const store = useAppStoreApi();
  const [quiz, setQuiz] = useState(createDeckQuiz);
  const cardCount = quiz.constellationIds.length;
  const finishedCount = cardCount - quiz.queue.length;
  const screenProps = {
    title: t(`decks.${deckId}.title`),
    hasBackButton: true,
    isScrollable: false,
  };

  function createDeckQuiz() {
    const { settings, getNowJdUt, knownConstellationIds } = store.getState();
    const { constellationIds } = createDeck(deckId, settings.place, getNowJdUt());
    return createQuiz(constellationIds, knownConstellationIds);
  }

  function handleGuess(guessId) {
    const [answerId] = quiz.queue;
    triggerSelectionHaptic();
    if (isFirstAttempt(quiz))
      store.getState().setConstellationKnown(answerId, guessId === answerId);
    setQuiz(submitGuess(quiz, guessId));
  }

  if (cardCount === 0) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          illustration={
            <IllustrationCard renderPicture={(size) => <BrightNightPicture {...size} />} />
          }
          title={t('noStars')}
          message={t('noStarsMessage')}
        >
          <Button label={t('otherDecks')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  if (quiz.queue.length === 0) {
    return (
      <Screen {...screenProps}>
        <QuizResult
          quiz={quiz}
          onPractice={() => setQuiz(createQuiz(quiz.missedIds, []))}
          onReplay={() => setQuiz(createDeckQuiz())}
        />
      </Screen>
    );
  }

  return (
    <Screen {...screenProps} action={<Chip label={t('progress', { finishedCount, cardCount })} />}>
      <ProgressBar count={finishedCount} totalCount={cardCount} style={styles.progress} />
      <QuizTurn
        quiz={quiz}
        onGuess={handleGuess}
        onAdvance={(options) => setQuiz(advanceQuiz(quiz, options))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { marginHorizontal: SCREEN_PADDING } });
