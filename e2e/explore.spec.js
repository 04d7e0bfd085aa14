import { resolveSkyPreset } from '../src/content/skyPresets';
import { getStory } from '../src/content/stories';
import { NIGHT_FRAMES, STORY_FRAMES } from '../test/skyFrames';
import { expect, getButton, getCard, openApp, test } from './support/app';
import { getSky } from './support/sky';
import { getTimeButton } from './support/time';

const FREE_SITE_TITLES = [
  'Stonehenge',
  'Great Pyramid and Sphinx',
  'Chichén Itzá',
  'Machu Picchu',
  'Angkor Wat',
];

async function jumpToEvent(page, name) {
  await getButton(page, 'Events').click();
  await getCard(page, name).click();
}

async function openSky(page, placeId, year, options) {
  await openApp(page, {
    preset: resolveSkyPreset({ placeId, moment: { year, month: 2, day: 1, hour: 21 } }),
    ...options,
  });
}

test('acceptance 6: a Pro site opens the Pro screen, and the five free sites open', async ({
  page,
}) => {
  await openApp(page, { tab: 'Explore' });
  for (const title of FREE_SITE_TITLES) {
    await getCard(page, title).click();
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect(getButton(page, 'View sky here')).toBeVisible();
    await getButton(page, 'Back').click();
  }
  await getCard(page, 'Newgrange').click();
  await expect(page.getByRole('heading', { name: 'Thuban Pro' })).toBeVisible();
});

test('acceptance 7: Summer solstice at Giza jumps to that year’s sunrise and marks it', async ({
  page,
}) => {
  await openSky(page, 'giza', 2020);
  await jumpToEvent(page, 'Summer solstice');
  // The solstice was at 21:44 UT on 20 June, when sunrise in Cairo is at 04:54, at azimuth 62°.
  await expect(getTimeButton(page)).toHaveAccessibleName(/20 June 2020.*04:5\d/);
  await expect(getSky(page)).toHaveAccessibleName(/Summer solstice sunrise · 62\.\d°/);
});

test('tapping the same event twice changes nothing', async ({ page }) => {
  await openSky(page, 'newgrange', -3199, { pro: true });
  await jumpToEvent(page, 'Winter solstice');
  await expect(getTimeButton(page)).toHaveAccessibleName(/14 January 3200 BC/);
  const firstLabel = await getTimeButton(page).getAttribute('aria-label');
  await jumpToEvent(page, 'Winter solstice');
  await expect(getSky(page)).toHaveAccessibleName(/Winter solstice sunrise · 133\.8°/);
  await expect(getTimeButton(page)).toHaveAccessibleName(firstLabel);
});

test('an alignment opens its event, and Back returns to the site', async ({ page }) => {
  await openApp(page, { route: 'SiteDetail', params: { siteId: 'stonehenge' } });
  await page.getByRole('button', { name: /Midsummer sunrise.*Established/ }).click();
  await expect(getTimeButton(page)).toHaveAccessibleName(/14 July 2500 BC \(Julian\)/);
  await expect(getSky(page)).toHaveAccessibleName(/Summer solstice sunrise · 49\.3°/);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'View sky here')).toBeVisible();
});

test('"View sky here" visits the site and keeps the home place', async ({ page }) => {
  await openApp(page, { route: 'SiteDetail', params: { siteId: 'machu-picchu' } });
  await getButton(page, 'View sky here').click();
  await expect(getButton(page, 'Change place, now Machu Picchu')).toBeVisible();
  await expect(getButton(page, 'Return to Amesbury')).toBeVisible();
});

test('on first run, the place picker locks Pro sites and accepts a free one', async ({ page }) => {
  await openApp(page, { home: null });
  await getButton(page, 'Choose a place').click();
  await page.getByRole('radio', { name: 'Ancient site' }).click();
  await getCard(page, 'Karnak').click();
  await expect(page.getByRole('heading', { name: 'Thuban Pro' })).toBeVisible();
  await page.getByRole('button', { name: /^(Back|Close)$/ }).click();
  await getCard(page, 'Angkor Wat').click();
  await expect(page.getByRole('heading', { name: 'Tonight' })).toBeVisible();
  await expect(page.getByText(/Angkor Wat/)).toBeVisible();
});

async function openCard(page, sectionName, title, options) {
  await openApp(page, { tab: 'Explore', ...options });
  await page.getByRole('radio', { name: sectionName }).click();
  await getCard(page, title).click();
}

async function expectWithinBottomInset(locator, { height, bottom }) {
  expect((await locator.boundingBox()).y).toBeGreaterThanOrEqual(height - bottom);
}

test.describe('on the smallest phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  test('acceptance 3: the free Stonehenge story ends on the sunrise of 2500 BC, labelled Julian', async ({
    page,
  }) => {
    await openCard(page, 'Stories', 'Midsummer at Stonehenge');
    const card = page.getByTestId('story-card');
    for (const [index, { caption }] of getStory('stonehenge').steps.entries()) {
      if (index > 0) await getButton(page, 'Next').click();
      await expect(card).toContainText(caption);
      await expectWithinBottomInset(card, STORY_FRAMES[0]);
    }
    await expect(card).toContainText(/2500 BC\s*Julian\s*14 Jul · 03:/);
    await expect(card).toContainText('Why 14 July?');
    await expect(getSky(page)).toHaveAccessibleName(/50°.*Summer solstice sunrise · 49\.3°/);

    await getButton(page, 'Explore this sky').click();
    await expect(getTimeButton(page)).toHaveAccessibleName(/14 July 2500 BC \(Julian\)/);
  });

  test('the free night of 7 BC offers its three conjunctions and its note', async ({ page }) => {
    await openCard(page, 'Nights', 'Jupiter meets Saturn');
    for (const date of ['29 May', '1 October', '5 December']) {
      await page.getByRole('radio', { name: date }).click();
      await expect(getTimeButton(page)).toHaveAccessibleName(new RegExp(`${date} 7 BC`));
      await expect(getSky(page)).toHaveAccessibleName(/Jupiter.*Saturn/);
      await expectWithinBottomInset(page.getByTestId('night-panel'), NIGHT_FRAMES[0]);
    }
    await getCard(page, 'About this night').click();
    await expect(page.getByText(/Star of Bethlehem\. That is disputed/)).toBeVisible();
  });
});

test('Back and Exit to free view open the earlier step in Sky View, above the list', async ({
  page,
}) => {
  await openCard(page, 'Stories', 'Giza under Thuban');
  await getButton(page, 'Next').click();
  await expect(getSky(page)).toHaveAccessibleName(/Thuban/);
  await getButton(page, 'Back').click();
  await getButton(page, 'Exit to free view').click();
  await expect(getTimeButton(page)).toHaveAccessibleName(/July 2500 BC/);
  await getButton(page, 'Back').click();
  await expect(getCard(page, 'Giza under Thuban')).toBeVisible();
});

// Both have a free place and a free date, so only the item's own lock applies.
for (const [sectionName, title, testId] of [
  ['Stories', 'The serpent of light', 'story-card'],
  ['Nights', 'The Assyrian eclipse', 'night-panel'],
]) {
  test(`"${title}" opens the Pro screen in the free tier`, async ({ page }) => {
    await openCard(page, sectionName, title);
    await expect(page.getByRole('heading', { name: 'Thuban Pro' })).toBeVisible();
    await expect(page.getByTestId(testId)).toHaveCount(0);
  });
}
