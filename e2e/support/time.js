import { dragPointer, getButton } from './app';

export const getTimeButton = (page) => page.getByRole('button', { name: /^Change date and time/ });

export async function openTimeSheet(page) {
  await getTimeButton(page).click();
}

/** Requires the time sheet to be open. */
export async function enterYear(page, text) {
  await getButton(page, 'Type a year').click();
  await page.getByLabel('Go to year').fill(text);
  await getButton(page, 'Go').click();
}

/** Drags the wheel named `name` down by `distancePt` points, toward earlier values. */
export async function dragWheel(page, name, distancePt) {
  const box = await page.getByRole('slider', { name, exact: true }).boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + 10 };
  await dragPointer(page, start, { x: start.x, y: start.y + distancePt });
}
