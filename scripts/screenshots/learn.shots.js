import { getButton } from '../../e2e/support/app';
import { GOAL_SOLUTIONS } from '../../e2e/support/goalSolutions';
import { answerPrediction, getLessonRow, openLesson } from '../../e2e/support/lessons';
import { runActions, createTabAction } from '../../e2e/support/widgetActions';
import { getLesson, getLessons, getTopicLessons, getTopics } from '../../src/content/lessons';
import { createCompletedRecords } from '../../test/lessonProgress';
import { defineScreenshot } from './defineScreenshot';

// Figures that no goal leads to.
const EXTRA_STATES = {
  orion: [[createTabAction('Lakota')]],
  'milky-way': [[createTabAction('Llama')]],
};

const scrollToCenter = (locator) =>
  locator.evaluate((node) => node.scrollIntoView({ block: 'center' }));

defineScreenshot('learn', { tab: 'Learn' }, async (page, capture) => {
  const [first, ...others] = getLesson('pleiades').predictions;
  await capture('new');
  await scrollToCenter(getLessonRow(page, 'chinese-calendar'));
  await capture('locks');
  await openLesson(page, 'pleiades');
  await answerPrediction(page, first, 0);
  await scrollToCenter(page.getByText(first.question));
  await capture('feedback');
  for (const prediction of others) await answerPrediction(page, prediction);
  await scrollToCenter(page.getByText('Lesson complete'));
  await capture('lesson-complete');
  await getButton(page, 'Back').click();
  await getButton(page, 'Reset progress').click();
  await capture('reset');
  await getButton(page, 'Cancel').click();
});

defineScreenshot('learn-free-complete', {
  tab: 'Learn',
  records: createCompletedRecords(getLessons().filter((lesson) => !lesson.pro)),
});

for (const topic of getTopics()) {
  const options = { pro: true, tab: 'Learn' };
  const lessons = getTopicLessons(topic.id);

  defineScreenshot(`widgets-${topic.id}`, options, async (page, capture) => {
    for (const { id } of lessons) {
      await openLesson(page, id);
      const states = [[], ...(GOAL_SOLUTIONS[id] ?? []), ...(EXTRA_STATES[id] ?? [])];
      for (const [stateIndex, actions] of states.entries()) {
        await runActions(page, actions);
        await capture(`${id}-${stateIndex}`);
      }
      await getButton(page, 'Back').click();
    }
  });

  defineScreenshot(`sky-links-${topic.id}`, options, async (page, capture) => {
    for (const { id } of lessons) {
      await openLesson(page, id);
      await getButton(page, 'See it in the sky').click();
      await getButton(page, 'Layers').waitFor();
      await capture(id);
      await getButton(page, 'Back').click();
      await getButton(page, 'Back').click();
    }
  });
}
