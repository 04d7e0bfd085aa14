import { resolveSkyPreset } from '../src/content/skyPresets';
import { expect, getButton, openApp, test } from './support/app';

const FREE_SITE_TITLES = [
  'Stonehenge',
  'Great Pyramid and Sphinx',
  'Chichén Itzá',
  'Machu Picchu',
  'Angkor Wat',
];

const getCard = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });
const getTimeButton = (page) => page.getByTestId('time-bar').getByRole('button').first();
const getSky = (page) => page.getByTestId('sky-canvas');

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
