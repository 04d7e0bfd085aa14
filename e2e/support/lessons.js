import { getLesson } from '../../src/content/lessons';
import { CANVAS_WIDTH } from '../../src/widgets/parts/canvasLayout';

export const getWidget = (page) => page.getByTestId('lesson-widget');

export const getScrollOffset = (page) =>
  page.getByTestId('lesson-scroll').evaluate((element) => element.scrollTop);

export function getLessonRow(page, lessonId) {
  return page.getByRole('button', { name: `${getLesson(lessonId).title}, ` });
}

/** Opens a lesson from the Learn tab. */
export async function openLesson(page, lessonId) {
  await getLessonRow(page, lessonId).click();
  await getWidget(page).waitFor();
}

export async function answerPrediction(page, prediction, choiceIndex = prediction.correctIndex) {
  const group = page.getByRole('radiogroup', { name: prediction.question });
  await group.getByRole('radio').nth(choiceIndex).click();
}

/** Converts canvas units, counted from the widget's top left corner, to a page position. */
export async function convertToPagePoint(page, x, y) {
  const box = await getWidget(page).locator('svg').first().boundingBox();
  return { x: box.x + (x * box.width) / CANVAS_WIDTH, y: box.y + (y * box.width) / CANVAS_WIDTH };
}
