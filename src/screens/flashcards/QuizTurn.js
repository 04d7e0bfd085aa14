import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING } from '../../components/theme';
import { Flashcard } from './Flashcard';
import { AnswerPanel, QuestionPanel } from './QuizPanels';
import { SwipeDeck } from './SwipeDeck';

// Question and answer share one height, so the stars stay in position when the lines appear.
const PANEL_HEIGHT = 256;

const renderCard = (card, size) => <Flashcard {...card} {...size} />;

/** The current card above its question or answer. `onAdvance({ shouldRepeat })` ends the turn. */
export function QuizTurn({ quiz, onGuess, onAdvance }) {
  const { t } = useTranslation('beginner', { keyPrefix: 'flashcards' });
  const deckRef = useRef(null);
  const { queue, guessId } = quiz;
  const isAnswered = guessId !== null;
  const cards = queue.map((constellationId, index) => ({
    constellationId,
    isCurrent: index === 0,
    isRevealed: index === 0 && isAnswered,
    isRepeated: quiz.seenIds.includes(constellationId),
  }));

  return (
    <View style={styles.turn}>
      <SwipeDeck
        ref={deckRef}
        turnKey={quiz.turnIndex}
        cards={cards}
        renderCard={renderCard}
        isSwipeEnabled={isAnswered}
        leftLabel={t('again')}
        rightLabel={t('next')}
        onSwipeLeft={() => onAdvance({ shouldRepeat: true })}
        onSwipeRight={() => onAdvance({ shouldRepeat: false })}
      />
      <View style={styles.panel}>
        {isAnswered ? (
          <AnswerPanel
            answerId={queue[0]}
            guessId={guessId}
            onRepeat={() => deckRef.current.swipeLeft()}
            onNext={() => deckRef.current.swipeRight()}
          />
        ) : (
          <QuestionPanel choiceIds={quiz.choiceIds} onGuess={onGuess} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { flex: 1, paddingTop: 12, overflow: 'hidden' },
  panel: {
    height: PANEL_HEIGHT,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 4,
    paddingBottom: 12,
  },
});
