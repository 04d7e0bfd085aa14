import constellationNotes from '../../src/content/constellationNotes.json';
import { getConstellation } from '../../src/content/constellations';
import { expect, getButton } from './app';

/** Answers the current flashcard, which it identifies by the clue. Resolves to the card's name. */
export async function answerFlashcard(page, { isCorrect = true } = {}) {
  const choices = page.getByRole('group', { name: 'Which constellation is this?' });
  await expect(choices).toBeVisible();
  const label = await page.getByRole('img', { name: /Clue:/ }).getAttribute('aria-label');
  const [id] = Object.entries(constellationNotes).find(([, { finding }]) =>
    label.endsWith(finding),
  );
  const { name } = getConstellation(id);
  const choiceNames = await choices.getByRole('button').allTextContents();
  await getButton(
    page,
    choiceNames.find((choiceName) => (choiceName === name) === isCorrect),
  ).click();
  return name;
}
