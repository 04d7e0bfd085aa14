import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { createCompletedRecords } from '../../../test/lessonProgress';
import { renderScreen } from '../../../test/renderApp';
import { getLesson } from '../../content/lessons';
import { LessonScreen } from './LessonScreen';

const LESSON = getLesson('pleiades');

const renderLesson = (lessonId, options) =>
  renderScreen(LessonScreen, { params: { lessonId }, ...options });

test('a wrong answer reveals the right choice and the explanation', async () => {
  await renderLesson('pleiades');
  expect(screen.queryByText(LESSON.predictions[0].explanation)).toBeNull();
  await fireEventAsync.press(screen.getByLabelText('Three'));
  expect(screen.getByText('Not quite.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six, the right answer')).toBeOnTheScreen();
  expect(screen.getByText(LESSON.predictions[0].explanation)).toBeOnTheScreen();
});

test('a completed lesson can be tried again after a confirmation', async () => {
  const { store } = await renderLesson('pleiades', { records: createCompletedRecords([LESSON]) });
  await fireEventAsync.press(screen.getByLabelText('Try the predictions again'));
  expect(store.getState().lessonProgress.pleiades.completed).toBe(true);
  await fireEventAsync.press(screen.getByLabelText('Reset'));
  expect(screen.queryByText('Lesson complete')).toBeNull();
});

test('a Pro lesson is hidden when the entitlement ends', async () => {
  const { store } = await renderLesson('orion', { pro: true });
  expect(screen.getByTestId('lesson-widget')).toBeOnTheScreen();
  await act(async () => store.setState({ entitlement: { pro: false } }));
  expect(screen.queryByTestId('lesson-widget')).toBeNull();
  expect(screen.getByText('This lesson is part of Thuban Pro.')).toBeOnTheScreen();
});

describe('the section that answers a prediction', () => {
  const [first, second, last] = LESSON.predictions;
  const querySection = (prediction) => screen.queryByText(prediction.beforeSection);
  const pressControl = (label) => fireEventAsync.press(screen.getByLabelText(label));

  test('is hidden while the prediction is unanswered', async () => {
    await renderLesson('pleiades');
    expect(screen.getByText(first.question)).toBeOnTheScreen();
    expect(querySection(first)).toBeNull();
  });

  test('is shown after a wrong answer, up to the next prediction', async () => {
    await renderLesson('pleiades');
    await pressControl('Three');
    expect(querySection(first)).toBeOnTheScreen();
    expect(querySection(second)).toBeNull();
  });

  test('is shown by "Read on", which saves no answer', async () => {
    const { store } = await renderLesson('pleiades');
    await pressControl('Read on');
    expect(querySection(first)).toBeOnTheScreen();
    expect(store.getState().lessonProgress).toEqual({});
  });

  test('is shown for every prediction by "Show whole lesson"', async () => {
    await renderLesson('pleiades');
    await pressControl('Show whole lesson');
    expect(querySection(last)).toBeOnTheScreen();
  });

  test('is shown when only a later prediction has an answer', async () => {
    const { store } = await renderLesson('pleiades');
    await act(async () => store.getState().answerPrediction(LESSON, second.id, 0));
    expect(querySection(first)).toBeOnTheScreen();
  });
});
