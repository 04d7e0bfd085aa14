import { createRandomGenerator } from '../../../test/random';
import { advanceQuiz, createQuiz, submitGuess } from './quiz';

const DECK_IDS = ['Ori', 'UMa', 'Cas', 'Cru', 'Sco', 'Leo', 'Cyg'];

const startQuiz = (deckIds = DECK_IDS, knownIds = []) =>
  createQuiz(deckIds, knownIds, createRandomGenerator(1));

function playTurn(quiz, { isCorrect = true, shouldRepeat = false } = {}) {
  const guessId = quiz.choiceIds.find((id) => (id === quiz.queue[0]) === isCorrect);
  return advanceQuiz(submitGuess(quiz, guessId), { shouldRepeat }, createRandomGenerator(2));
}

test.each([[DECK_IDS], [['Ori']]])(
  'the deck %j offers four different names, one right',
  (deckIds) => {
    const { choiceIds, queue } = startQuiz(deckIds);
    expect(new Set(choiceIds).size).toBe(4);
    expect(choiceIds).toContain(queue[0]);
  },
);

test('the right name appears at each of the four indices', () => {
  const getRandomNumber = createRandomGenerator(3);
  const quizzes = Array.from({ length: 40 }, () => createQuiz(DECK_IDS, [], getRandomNumber));
  const indices = quizzes.map(({ choiceIds, queue }) => choiceIds.indexOf(queue[0]));
  expect(new Set(indices)).toEqual(new Set([0, 1, 2, 3]));
});

test('known cards come last', () => {
  expect(startQuiz(DECK_IDS, ['Cas', 'Ori']).queue.slice(-2).sort()).toEqual(['Cas', 'Ori']);
});

test('a named card leaves the deck', () => {
  const quiz = startQuiz();
  expect(playTurn(quiz).queue).toEqual(quiz.queue.slice(1));
});

test.each([{ isCorrect: false }, { shouldRepeat: true }])(
  'with %j a card returns after four others',
  (options) => {
    const quiz = startQuiz();
    expect(playTurn(quiz, options).queue.indexOf(quiz.queue[0])).toBe(4);
  },
);

test('a card that is missed twice counts as one miss', () => {
  const missedTwice = playTurn(playTurn(startQuiz(['Ori']), { isCorrect: false }), {
    isCorrect: false,
  });
  expect(playTurn(missedTwice)).toMatchObject({ queue: [], missedIds: ['Ori'] });
});

test('a second guess does not replace the first', () => {
  expect(submitGuess(submitGuess(startQuiz(['Ori']), 'Leo'), 'Ori').guessId).toBe('Leo');
});
