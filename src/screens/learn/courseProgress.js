import { isItemLocked } from '../../store/accessPolicy';

export const selectHasProgress = (state) => Object.keys(state.lessonProgress).length > 0;

/** `lessonProgress` is the store's map of progress records by lesson id. */
export function countAnswers(lesson, lessonProgress) {
  const answers = lessonProgress[lesson.id]?.answers ?? {};
  return lesson.predictions.filter((prediction) => prediction.id in answers).length;
}

export function isLessonComplete(lesson, lessonProgress) {
  return countAnswers(lesson, lessonProgress) === lesson.predictions.length;
}

export function countCompletedLessons(lessons, lessonProgress) {
  return lessons.filter((lesson) => isLessonComplete(lesson, lessonProgress)).length;
}

/**
 * Returns the first unlocked, incomplete lesson from the last one answered onward, wrapping to the
 * start of `lessons`; undefined if there is none.
 */
export function findNextLesson(lessons, { lessonProgress, entitlement }) {
  const timestamps = lessons.map((lesson) => lessonProgress[lesson.id]?.updatedAt ?? '');
  const latestIndex = timestamps.indexOf([...timestamps].sort().at(-1));
  return [...lessons.slice(latestIndex), ...lessons.slice(0, latestIndex)].find(
    (lesson) => !isItemLocked(lesson, entitlement) && !isLessonComplete(lesson, lessonProgress),
  );
}
