/** `lessonProgress` is the store's map of progress records by lesson id. */
export function countAnswers(lesson, lessonProgress) {
  const answers = lessonProgress[lesson.id]?.answers ?? {};
  return lesson.predictions.filter((prediction) => prediction.id in answers).length;
}
