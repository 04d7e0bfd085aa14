import { dragPointer, expect, getButton, openApp, restartApp, test } from './support/app';
import { answerFlashcard } from './support/flashcards';
import { getSky } from './support/sky';
import { dragCanvas, getHeadline } from './support/widgets';

const EASIEST_DECK_OPTIONS = { route: 'Flashcards', params: { deckId: 'easiest' } };

const getReadout = (page, name) => page.getByRole('group', { name });
const swipeCard = (page, distance) =>
  dragPointer(page, { x: 195, y: 300 }, { x: 195 + distance, y: 300 });

test('a missed flashcard returns, and the result is remembered after a restart', async ({
  page,
}) => {
  await openApp(page, { route: 'FlashcardDecks' });
  await page.getByRole('button', { name: /^Zodiac/ }).click();
  const names = [];
  for (let turnIndex = 0; turnIndex < 13; turnIndex += 1) {
    names.push(await answerFlashcard(page, { isCorrect: turnIndex > 0 }));
    await getButton(page, 'Next').click();
  }
  expect(names[5]).toBe(names[0]);
  await expect(page.getByText('You named 11 of 12 at first sight.')).toBeVisible();

  await restartApp(page);
  await expect(page.getByRole('button', { name: /^Zodiac/ })).toContainText('11 of 12 known');
});

for (const [description, leaveCard, expectedProgress] of [
  ['a swipe to the right', (page) => swipeCard(page, 170), '1 of 12 done'],
  ['a swipe to the left', (page) => swipeCard(page, -170), '0 of 12 done'],
  ['Again later', (page) => getButton(page, 'Again later').click(), '0 of 12 done'],
]) {
  test(`${description} on a named flashcard leaves ${expectedProgress}`, async ({ page }) => {
    await openApp(page, EASIEST_DECK_OPTIONS);
    const name = await answerFlashcard(page);
    await leaveCard(page);
    expect(await answerFlashcard(page)).not.toBe(name);
    await expect(page.getByText(expectedProgress)).toBeVisible();
  });
}

test('a flashcard opens its constellation in the sky, and Back returns to the card', async ({
  page,
}) => {
  await openApp(page, EASIEST_DECK_OPTIONS);
  const name = await answerFlashcard(page);
  await getButton(page, 'See it in the sky').click();
  await expect(page.getByTestId('info-card')).toContainText(name);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('img', { name: `The stars and lines of ${name}` })).toBeVisible();
});

test('the Sun explorer drags to midsummer noon and opens it in the sky', async ({ page }) => {
  await openApp(page, { tab: 'Learn' });
  await page.getByRole('button', { name: /^The Sun, / }).click();
  await dragCanvas(page, 'sun-year', [
    [250, 50],
    [159, 50],
  ]);
  await dragCanvas(page, 'sun-day', [
    [100, 40],
    [160, 20],
  ]);
  await expect(getHeadline(page)).toHaveText('21 June');
  // 90° − 51.18° of latitude + 23.44° of tilt.
  await expect(getReadout(page, 'Sun’s height: 62°')).toBeVisible();

  await getButton(page, 'See it in the sky').click();
  await expect(getSky(page)).toHaveAccessibleName(/180°, altitude 62°/);
});

test('dragging the Moon opposite the Sun gives the full Moon of 24 December 2026', async ({
  page,
}) => {
  await openApp(page, { tab: 'Learn' });
  await page.getByRole('button', { name: /^The Moon, / }).click();
  await dragCanvas(page, 'phase-orbit', [
    [112, 144],
    [172, 84],
  ]);
  await expect(getHeadline(page)).toHaveText('Full Moon');
  await expect(getReadout(page, 'Next on: 24 Dec')).toBeVisible();

  await getButton(page, 'See it in the sky').click();
  await expect(page.getByTestId('info-card')).toContainText('Moon');
});
