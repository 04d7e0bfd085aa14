// A quiz is { constellationIds, queue, choiceIds, guessId, seenIds, missedIds, turnIndex }.
// `queue` holds the ids still to be named, the current card first. `guessId` is null until the
// current card is answered.
import { getConstellations } from '../../content/constellations';

const CHOICE_COUNT = 4;
// A returned card comes back after this many others, or last in a shorter queue.
const REQUEUE_INDEX = 4;

function shuffleItems(items, getRandomNumber) {
  return items
    .map((item) => ({ item, sortKey: getRandomNumber() }))
    .sort((a, b) => a.sortKey - b.sortKey)
    .map(({ item }) => item);
}

/** Distractors come from the deck where it has enough, so the deck's theme is no clue. */
function listChoiceIds(answerId, deckIds, getRandomNumber) {
  const poolIds =
    deckIds.length >= CHOICE_COUNT ? deckIds : getConstellations().map(({ id }) => id);
  const otherIds = poolIds.filter((id) => id !== answerId);
  const distractorIds = shuffleItems(otherIds, getRandomNumber).slice(0, CHOICE_COUNT - 1);
  return shuffleItems([answerId, ...distractorIds], getRandomNumber);
}

function startTurn(quiz, queue, getRandomNumber) {
  const choiceIds =
    queue.length > 0 ? listChoiceIds(queue[0], quiz.constellationIds, getRandomNumber) : [];
  return { ...quiz, queue, choiceIds, guessId: null, turnIndex: quiz.turnIndex + 1 };
}

/** Cards outside `knownIds` come first, so a long deck can be learned over several sessions. */
export function createQuiz(constellationIds, knownIds, getRandomNumber = Math.random) {
  const shuffledIds = shuffleItems(constellationIds, getRandomNumber);
  const queue = [
    ...shuffledIds.filter((id) => !knownIds.includes(id)),
    ...shuffledIds.filter((id) => knownIds.includes(id)),
  ];
  const quiz = { constellationIds, seenIds: [], missedIds: [], turnIndex: -1 };
  return startTurn(quiz, queue, getRandomNumber);
}

export const isFirstAttempt = ({ queue, seenIds }) => !seenIds.includes(queue[0]);

/** Only the first guess of a turn counts. */
export function submitGuess(quiz, guessId) {
  if (quiz.guessId !== null) return quiz;
  const [answerId] = quiz.queue;
  const isNewMiss = guessId !== answerId && isFirstAttempt(quiz);
  return {
    ...quiz,
    guessId,
    missedIds: isNewMiss ? [...quiz.missedIds, answerId] : quiz.missedIds,
  };
}

/** Leaves an answered card. It returns later if the guess was wrong, or if `shouldRepeat`. */
export function advanceQuiz(quiz, { shouldRepeat }, getRandomNumber = Math.random) {
  if (quiz.guessId === null) return quiz;
  const [answerId, ...queue] = quiz.queue;
  if (shouldRepeat || quiz.guessId !== answerId) queue.splice(REQUEUE_INDEX, 0, answerId);
  return startTurn({ ...quiz, seenIds: [...quiz.seenIds, answerId] }, queue, getRandomNumber);
}
