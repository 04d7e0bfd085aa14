import { createLessonProgress } from '../../../test/lessonProgress';
import { getLesson, getLessons } from '../../content/lessons';
import { findNextLesson, isLessonComplete } from './courseProgress';

/** `history` is [[lessonId, answerCount]], oldest first. Without a count the lesson is complete. */
function findNextLessonId(history, pro = false) {
  const entries = history.map(([lessonId, answerCount], index) => [
    lessonId,
    createLessonProgress(getLesson(lessonId), {
      answerCount,
      updatedAt: new Date(1000 * index).toISOString(),
    }),
  ]);
  return findNextLesson(getLessons(), {
    lessonProgress: Object.fromEntries(entries),
    entitlement: { pro },
  })?.id;
}

test('a new user starts with the first lesson', () => {
  expect(findNextLessonId([])).toBe('seasons');
});

test('the unfinished lesson that was answered last comes next', () => {
  expect(
    findNextLessonId([
      ['pleiades', 1],
      ['pole-drift', 1],
    ]),
  ).toBe('pole-drift');
});

test('a free user skips locked lessons', () => {
  expect(findNextLessonId([['seasons']])).toBe('pole-drift');
});

test('a Pro user stays in the topic', () => {
  expect(findNextLessonId([['seasons']], true)).toBe('orbit-cycles');
});

test('the search wraps from the last lesson to the first', () => {
  expect(findNextLessonId([['milky-way']], true)).toBe('seasons');
});

test('there is no next lesson when every unlocked one is complete', () => {
  expect(
    findNextLessonId(
      getLessons()
        .filter(({ pro }) => !pro)
        .map(({ id }) => [id]),
    ),
  ).toBeUndefined();
});

test('a completed lesson that gains a prediction is incomplete', () => {
  const lesson = getLesson('pleiades');
  const revisedLesson = { ...lesson, predictions: [...lesson.predictions, { id: 'added' }] };
  expect(isLessonComplete(revisedLesson, { pleiades: createLessonProgress(lesson) })).toBe(false);
});
