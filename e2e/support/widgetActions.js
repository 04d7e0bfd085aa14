// A widget action is an async function of the page.
import { dragPointer, getButton } from './app';
import { convertToPagePoint, getWidget } from './lessons';

export const createTapAction = (x, y) => async (page) => {
  const point = await convertToPagePoint(page, x, y);
  await page.mouse.click(point.x, point.y);
};

export const createDragAction = (start, end) => async (page) =>
  dragPointer(
    page,
    await convertToPagePoint(page, ...start),
    await convertToPagePoint(page, ...end),
  );

export const createSliderAction = (fraction) => async (page) => {
  const box = await getWidget(page).getByRole('slider').last().boundingBox();
  const x = box.x + Math.min(fraction * box.width, box.width - 1);
  await page.mouse.click(x, box.y + box.height / 2);
};

export const createTabAction = (name) => (page) =>
  getWidget(page).getByRole('radio', { name, exact: true }).click();

export const createButtonAction = (name) => (page) => getButton(page, name).click();

export async function runActions(page, actions = []) {
  for (const runAction of actions) await runAction(page);
}
