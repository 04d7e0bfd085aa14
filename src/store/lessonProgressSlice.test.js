import { createTestStore } from '../../test/createTestStore';
import { createCompletedRecords } from '../../test/lessonProgress';
import { createAppStore } from './createAppStore';

const createLesson = (id) => ({
  id,
  predictions: [
    { id: 'first', correctIndex: 0 },
    { id: 'second', correctIndex: 1 },
  ],
});
const LESSON = createLesson('tides');
const COMPLETED_RECORDS = createCompletedRecords([LESSON, createLesson('comets')]);

async function loadProgressAfterRestart(services) {
  return (await createAppStore(services)).getState().lessonProgress;
}

test('an answer survives a restart', async () => {
  const { store, services } = await createTestStore();
  await store.getState().answerPrediction(LESSON, 'first', 2);
  expect(await loadProgressAfterRestart(services)).toEqual({
    tides: {
      lessonId: 'tides',
      completed: false,
      answers: { first: 2 },
      updatedAt: '2026-12-14T21:10:00.000Z',
    },
  });
});

test('wrong answers to every prediction still complete a lesson', async () => {
  const { store } = await createTestStore();
  await store.getState().answerPrediction(LESSON, 'first', 2);
  await store.getState().answerPrediction(LESSON, 'second', 2);
  expect(store.getState().lessonProgress.tides.completed).toBe(true);
});

test('a second answer to a prediction is ignored', async () => {
  const { store } = await createTestStore();
  await store.getState().answerPrediction(LESSON, 'first', 0);
  await store.getState().answerPrediction(LESSON, 'first', 1);
  expect(store.getState().lessonProgress.tides.answers).toEqual({ first: 0 });
});

test('a reset removes every stored answer', async () => {
  const { store, services } = await createTestStore({ records: COMPLETED_RECORDS });
  await store.getState().resetLessonProgress();
  expect(store.getState().lessonProgress).toEqual({});
  expect(await loadProgressAfterRestart(services)).toEqual({});
});

test('a reset of one lesson keeps the others', async () => {
  const { store, services } = await createTestStore({ records: COMPLETED_RECORDS });
  await store.getState().resetLessonProgress(['tides']);
  expect(Object.keys(await loadProgressAfterRestart(services))).toEqual(['comets']);
});

test('a failed reset keeps the progress and shows a warning', async () => {
  const { store, services } = await createTestStore({ records: COMPLETED_RECORDS });
  services.storage.removeItem = () => Promise.reject(new Error('storage is read-only'));
  expect(await store.getState().resetLessonProgress()).toBe(false);
  expect(Object.keys(store.getState().lessonProgress)).toEqual(['tides', 'comets']);
  expect(store.getState().notice.tone).toBe('warning');
});
