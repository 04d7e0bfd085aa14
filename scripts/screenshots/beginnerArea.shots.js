import { getButton } from '../../e2e/support/app';
import { answerFlashcard } from '../../e2e/support/flashcards';
import { dragCanvas } from '../../e2e/support/widgets';
import { getConstellations } from '../../src/content/constellations';
import { getSitePlace } from '../../src/content/sites';
import { SYDNEY, TROMSO } from '../../test/places';
import { defineScreenshot } from './defineScreenshot';

const dragToJune = (page) =>
  dragCanvas(page, 'sun-year', [
    [200, 50],
    [159, 50],
  ]);

defineScreenshot('beginner-section', { tab: 'Learn' }, async (page, capture) => {
  await page
    .getByRole('heading', { name: 'Beginner' })
    .evaluate((element) => element.scrollIntoView());
  await capture('tiles');
  await page.getByRole('button', { name: /^Flashcards/ }).click();
});

defineScreenshot(
  'flashcards-quiz',
  { route: 'Flashcards', params: { deckId: 'easiest' } },
  async (page, capture) => {
    await capture('question');
    await answerFlashcard(page, { isCorrect: false });
    await capture('missed');
    for (let cardIndex = 0; cardIndex < 12; cardIndex += 1) {
      await getButton(page, 'Next').click();
      await answerFlashcard(page);
      if (cardIndex === 3) await capture('correct');
    }
    await getButton(page, 'Next').click();
  },
);

// The only unknown card, Triangulum Australe, comes first.
const knownIds = getConstellations()
  .map(({ id }) => id)
  .filter((id) => id !== 'TrA');
defineScreenshot(
  'flashcards-longest-name',
  { route: 'Flashcards', params: { deckId: 'all' }, records: { flashcardProgress: { knownIds } } },
  (page) => answerFlashcard(page),
);

defineScreenshot('flashcards-midnight-sun', {
  home: TROMSO,
  now: '2026-06-21T12:00:00Z',
  route: 'Flashcards',
  params: { deckId: 'tonight' },
});

defineScreenshot('explorer-sun', { route: 'SunExplorer' }, async (page, capture) => {
  await capture('winter');
  await dragCanvas(page, 'sun-day', [
    [160, 70],
    [252, 108],
  ]);
  await capture('dusk');
  await dragToJune(page);
});

defineScreenshot('explorer-south', { route: 'SunExplorer', home: SYDNEY });
defineScreenshot('explorer-polar', { route: 'SunExplorer', home: TROMSO });
defineScreenshot(
  'explorer-site',
  { route: 'SunExplorer', home: getSitePlace('machu-picchu') },
  (page) => page.getByText(/level horizon/).scrollIntoViewIfNeeded(),
);
defineScreenshot('explorer-moon', { route: 'MoonExplorer' });
