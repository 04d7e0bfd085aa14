import * as v from 'valibot';

const COLLECTION_NAME = 'lessonProgress';

const LESSON_PROGRESS_SCHEMA = v.object({
  lessonId: v.string(),
  completed: v.boolean(),
  answers: v.record(v.string(), v.pipe(v.number(), v.integer(), v.minValue(0))),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
});

const getRecordName = (lessonId) => `${COLLECTION_NAME}/${lessonId}`;

export function createLessonProgressSlice({ set, get, services, records }) {
  const storedProgress = records.readAll(COLLECTION_NAME, LESSON_PROGRESS_SCHEMA);

  async function removeLessonProgress(lessonId) {
    const isRemoved = await records.remove(getRecordName(lessonId));
    if (isRemoved) {
      const lessonProgress = { ...get().lessonProgress };
      delete lessonProgress[lessonId];
      set({ lessonProgress });
    }
    return isRemoved;
  }

  return {
    /** Progress records by lesson id. A lesson without an answer has none. */
    lessonProgress: Object.fromEntries(
      storedProgress.map((progress) => [progress.lessonId, progress]),
    ),

    /** Only the first answer to a prediction is kept, since its feedback reveals the right one. */
    async answerPrediction(lesson, predictionId, choiceIndex) {
      const previousAnswers = get().lessonProgress[lesson.id]?.answers ?? {};
      if (predictionId in previousAnswers) return;

      const answers = { ...previousAnswers, [predictionId]: choiceIndex };
      const progress = {
        lessonId: lesson.id,
        completed: lesson.predictions.every((prediction) => prediction.id in answers),
        answers,
        updatedAt: new Date(services.clock.getNowMs()).toISOString(),
      };
      set({ lessonProgress: { ...get().lessonProgress, [lesson.id]: progress } });
      await records.write(getRecordName(lesson.id), progress);
    },

    /** Resolves to false if a record could not be removed; that lesson keeps its progress. */
    async resetLessonProgress(lessonIds = Object.keys(get().lessonProgress)) {
      const results = await Promise.all(lessonIds.map(removeLessonProgress));
      return results.every(Boolean);
    },
  };
}
