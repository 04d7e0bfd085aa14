import { TEST_NOW_ISO } from './time';

/** Returns a progress record in which the first `answerCount` predictions are answered correctly. */
export function createLessonProgress(
  lesson,
  { answerCount = lesson.predictions.length, updatedAt = TEST_NOW_ISO } = {},
) {
  const answered = lesson.predictions.slice(0, answerCount);
  return {
    lessonId: lesson.id,
    completed: answerCount === lesson.predictions.length,
    answers: Object.fromEntries(answered.map(({ id, correctIndex }) => [id, correctIndex])),
    updatedAt,
  };
}

/** Returns the stored records, by name, of a user who has completed `lessons`. */
export function createCompletedRecords(lessons) {
  return Object.fromEntries(
    lessons.map((lesson) => [`lessonProgress/${lesson.id}`, createLessonProgress(lesson)]),
  );
}
