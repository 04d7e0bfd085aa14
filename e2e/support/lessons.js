import { getLesson } from '../../src/content/lessons';
import { CANVAS_WIDTH } from '../../src/widgets/parts/canvasLayout';
import { dragPointer, getButton } from './app';

export const getWidget = (page) => page.getByTestId('lesson-widget');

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

// Each function below returns a widget action: an async function of the page.

export const tapCanvas = (x, y) => async (page) => {
  const point = await convertToPagePoint(page, x, y);
  await page.mouse.click(point.x, point.y);
};

export const dragCanvas = (start, end) => async (page) =>
  dragPointer(
    page,
    await convertToPagePoint(page, ...start),
    await convertToPagePoint(page, ...end),
  );

export const setSlider = (fraction) => async (page) => {
  const box = await getWidget(page).getByRole('slider').last().boundingBox();
  const x = box.x + Math.min(fraction * box.width, box.width - 1);
  await page.mouse.click(x, box.y + box.height / 2);
};

export const selectTab = (name) => (page) =>
  getWidget(page).getByRole('radio', { name, exact: true }).click();

export const pressButton = (name) => (page) => getButton(page, name).click();

export async function runActions(page, actions = []) {
  for (const runAction of actions) await runAction(page);
}
