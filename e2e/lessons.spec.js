import { getLesson } from '../src/content/lessons';
import { createCompletedRecords } from '../test/lessonProgress';
import { expect, getButton, openApp, restartApp, test } from './support/app';
import { GOAL_SOLUTIONS } from './support/goalSolutions';
import {
  answerPrediction,
  getLessonRow,
  getScrollOffset,
  getWidget,
  openLesson,
} from './support/lessons';
import { runActions } from './support/widgetActions';
import { getLessonOptions } from './support/widgets';

const PLEIADES = getLesson('pleiades');
const [PREDICTION] = PLEIADES.predictions;

test('acceptance 12: an answer shows feedback, is saved, and the sky link opens and returns', async ({
  page,
}) => {
  await openApp(page, { tab: 'Learn' });
  await openLesson(page, 'pleiades');
  await answerPrediction(page, PREDICTION);
  await expect(page.getByText(PREDICTION.explanation)).toBeVisible();
  const scrollOffset = await getScrollOffset(page);
  expect(scrollOffset).toBeGreaterThan(0);

  await getButton(page, 'See it in the sky').click();
  await expect(page.getByRole('button', { name: /Machu Picchu/ })).toBeVisible();
  await expect(page.getByText(/^24\sJun/)).toBeVisible();
  await expect(page.getByText(PLEIADES.skyLink.caption).last()).toBeInViewport();

  await getButton(page, 'Back').click();
  await expect(page.getByText(PREDICTION.question)).toBeInViewport();
  expect(await getScrollOffset(page)).toBe(scrollOffset);

  await restartApp(page);
  await expect(getLessonRow(page, 'pleiades')).toHaveAccessibleName(/1 of 3 predictions answered/);
  await getButton(page, 'Continue: The Pleiades').click();
  await expect(page.getByText(PREDICTION.explanation)).toBeVisible();
});

test('answering every prediction completes the lesson and offers the next free one', async ({
  page,
}) => {
  await openApp(page, { tab: 'Learn' });
  await openLesson(page, 'pleiades');
  for (const prediction of PLEIADES.predictions) await answerPrediction(page, prediction, 0);
  await expect(page.getByText('1 of your 3 predictions came true.')).toBeVisible();

  const { title } = getLesson('seasons');
  await getButton(page, `Next: ${title}`).click();
  await expect(page.getByRole('heading', { name: title })).toBeInViewport();
  await getButton(page, 'Back').click();
  await expect(page.getByText('1 of 17 lessons')).toBeVisible();
});

test('a reset clears progress, also after a restart', async ({ page }) => {
  await openApp(page, { tab: 'Learn', records: createCompletedRecords([PLEIADES]) });
  await expect(getLessonRow(page, 'pleiades')).toHaveAccessibleName(/complete/);
  await getButton(page, 'Reset progress').click();
  await getButton(page, 'Reset').click();
  await expect(page.getByText('0 of 17 lessons')).toBeVisible();
  await restartApp(page);
  await expect(getLessonRow(page, 'pleiades')).toHaveAccessibleName(/not started/);
});

test('a locked lesson opens the Pro screen instead', async ({ page }) => {
  await openApp(page, { tab: 'Learn' });
  await getLessonRow(page, 'orion').click();
  await expect(page.getByRole('button', { name: /^Buy/ })).toBeVisible();
  await expect(getWidget(page)).toHaveCount(0);
});

test('a topic animation plays, and holds still under reduced motion', async ({ page }) => {
  const canvas = page
    .getByRole('heading', { name: 'Ancient calendars' })
    .locator('../..')
    .locator('canvas');
  async function isAnimationMoving() {
    const firstFrame = await canvas.screenshot();
    await page.waitForTimeout(300);
    return !firstFrame.equals(await canvas.screenshot());
  }

  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await openApp(page, { tab: 'Learn' });
  await expect.poll(isAnimationMoving).toBe(true);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await restartApp(page);
  await expect.poll(isAnimationMoving).toBe(false);
});

for (const [lessonId, solutions] of Object.entries(GOAL_SOLUTIONS)) {
  test(`${lessonId}: every goal of the widget can be reached`, async ({ page }) => {
    await openApp(page, { pro: true, ...getLessonOptions(lessonId) });
    for (const [index, actions] of solutions.entries()) {
      await runActions(page, actions);
      await expect(getWidget(page)).toContainText(`${index + 1} of ${solutions.length} done`);
    }
  });
}

test('chinese-calendar: the dark lantern of 2034 meets its goal without a leap month', async ({
  page,
}) => {
  await openApp(page, {
    pro: true,
    now: '2035-06-01T12:00:00Z',
    ...getLessonOptions('chinese-calendar'),
  });
  await getButton(page, 'Previous year').click();
  await expect(getWidget(page)).toContainText('1 of 3 done');
});
