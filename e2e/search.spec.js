import { TEST_NOW_ISO, parseJulianDay } from '../test/time';
import { expect, getButton, openApp, test } from './support/app';
import { chooseSearchResult, openSearch, typeSearchQuery } from './support/search';
import { expectSkyDirection, getSky } from './support/sky';

// Expected positions and times are those of astronomy-engine for the default home and time.
test('from the sky, a nickname flies the view to its object', async ({ page }) => {
  await openApp(page, { tab: 'Sky' });
  await chooseSearchResult(page, 'SEVEN sisters', 'Pleiades');
  await expect(page.getByTestId('info-card')).toContainText('Pleiades');
  await expectSkyDirection(page, { azimuthDeg: 146, altitudeDeg: 60 });
});

test('from Tonight, Enter opens the best match in the sky, and Back returns', async ({ page }) => {
  await openApp(page);
  await openSearch(page);
  await typeSearchQuery(page, 'Bételgeuse');
  await page.keyboard.press('Enter');
  await expectSkyDirection(page, { azimuthDeg: 119, altitudeDeg: 30 });
  await getButton(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Tonight', exact: true })).toBeVisible();
});

test('an object below the horizon shows when and where it rises', async ({ page }) => {
  await openApp(page, { tab: 'Sky' });
  await chooseSearchResult(page, 'venus', 'Venus');
  await expect(page.getByRole('alert')).toContainText('It rises in this direction at 03:53');
  await expectSkyDirection(page, { azimuthDeg: 108, altitudeDeg: 2 });
});

test('a long notice leaves the second row of buttons uncovered', async ({ page }) => {
  await openApp(page, { tab: 'Sky', fontScale: 1.3 });
  await chooseSearchResult(page, 'venus', 'Venus');
  const notice = await page.getByRole('alert').boundingBox();
  await expect
    .poll(async () => (await page.getByRole('button', { name: /^Search/ }).boundingBox()).y)
    .toBeGreaterThan(notice.y + notice.height + 4);
});

test('from inside a chamber, a result moves the viewer outside', async ({ page }) => {
  const preset = { placeId: 'newgrange', viewpointId: 'chamber', jd: parseJulianDay(TEST_NOW_ISO) };
  await openApp(page, { pro: true, preset });
  await chooseSearchResult(page, 'betel', 'Betelgeuse');
  await expect(getSky(page)).toHaveAccessibleName(/Bellatrix/);
});

test('by day, the card of a hidden star leads to its transit that night', async ({ page }) => {
  await openApp(page, { tab: 'Sky', now: '2026-12-14T12:00:00Z' });
  await chooseSearchResult(page, 'sirius', 'Sirius');
  await getButton(page, 'Show me').click();
  await expectSkyDirection(page, { azimuthDeg: 180, altitudeDeg: 22 });
  await expect(getSky(page)).toHaveAccessibleName(/Canis Major/);
});
