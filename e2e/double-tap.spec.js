import { createSavedViews, indexRecords } from '../test/userRecords';
import { expect, getButton, getCard, openApp, test } from './support/app';
import { getSky } from './support/sky';
import { tapTwice } from './support/touch';
import { SAVED_VIEWS_OPTIONS, drawInOrion } from './support/userData';

test.use({ viewport: { width: 360, height: 640 }, hasTouch: true });

/** Returns a page position in the right half of `locator`. */
async function findTapPoint(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + 0.75 * width, y: y + height / 2 };
}

/** Waits until `locator` is the element that a tap at `point` would press. */
async function waitUntilAtPoint(locator, point) {
  const isAtPoint = (element, { x, y }) => element.contains(document.elementFromPoint(x, y));
  await expect.poll(() => locator.evaluate(isAtPoint, point)).toBe(true);
}

test('a double tap on the last flashcard choice does not skip the feedback', async ({ page }) => {
  await openApp(page, { route: 'Flashcards', params: { deckId: 'easiest' } });
  const choices = page.getByRole('group', { name: 'Which constellation is this?' });
  const point = await findTapPoint(choices.getByRole('button').last());

  await tapTwice(page, point, () => waitUntilAtPoint(getButton(page, 'Next'), point));

  await expect(getButton(page, 'See it in the sky')).toBeVisible();
});

test('a double tap on a locked site does not press Buy', async ({ page }) => {
  await openApp(page, { tab: 'Explore', purchase: 'unresponsive' });
  await getCard(page, 'Newgrange').evaluate((element) => element.scrollIntoView(false));
  const { x, y, height } = await getCard(page, 'Newgrange').boundingBox();
  const point = { x: x + 100, y: y + height - 20 };
  const buyButton = getButton(page, 'Buy for $9.99');

  await tapTwice(page, point, () => waitUntilAtPoint(buyButton, point));

  await expect(buyButton).toBeEnabled();
});

test('a double tap on Delete leaves the question open', async ({ page }) => {
  const records = indexRecords({ savedViews: createSavedViews(1) });
  await openApp(page, { ...SAVED_VIEWS_OPTIONS, records });
  const point = await findTapPoint(getCard(page, 'Delete '));
  const question = page.getByText('This cannot be undone.');

  await tapTwice(page, point, () => question.waitFor());

  await expect(question).toBeVisible();
});

test('a double tap on a Go to result draws no line on the chart behind it', async ({ page }) => {
  await openApp(page, { route: 'ConstellationEditor' });
  await drawInOrion(page, ['betelgeuse']);
  await getButton(page, 'Go to a star or constellation').click();
  const result = getButton(page, 'Ursa Major');
  await result.hover();

  await tapTwice(page, await findTapPoint(result), () => result.waitFor({ state: 'detached' }));

  await expect(page.getByRole('status')).toHaveAccessibleName('0 of 50 lines');
});

test('a double tap on the Moon in Tonight leaves it selected in the sky', async ({ page }) => {
  await openApp(page);
  const point = await findTapPoint(page.getByTestId('moon-summary'));

  await tapTwice(page, point, () => waitUntilAtPoint(getSky(page), point));

  await expect(page.getByTestId('info-card')).toContainText('Moon');
});
