import { successHandlers } from '../dev/apiHandlers';
import { routeApiToHandlers } from './support/api';
import { expect, getButton, getCard, openApp, openTab, test } from './support/app';
import { openLesson } from './support/lessons';
import { chooseSearchResult } from './support/search';
import { expectSkyDirection, getSky } from './support/sky';
import { getTimeButton } from './support/time';

const BUY_LABEL = 'Buy for $9.99';

/** Both clicks arrive before the app can render the result of the first. */
function clickTwice(locator) {
  return locator.evaluate((element) => {
    element.click();
    element.click();
  });
}

/** react-native-web derives AppState from the page's visibility. */
function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

// The other specs run with reduced motion.
test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('a double tap opens or closes one screen', async ({ page }) => {
  await openApp(page, { tab: 'Explore' });
  await clickTwice(getCard(page, 'Stonehenge'));
  await clickTwice(getButton(page, 'View sky here'));
  await expect(getTimeButton(page)).toBeVisible();

  await clickTwice(getButton(page, 'Back'));
  await expect(getButton(page, 'View sky here')).toBeVisible();
  await clickTwice(getButton(page, 'Back'));

  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
});

test('a tab change pauses playback at the time that it had reached', async ({ page }) => {
  await openApp(page, { tab: 'Sky' });
  await getButton(page, 'Play').click();
  await expect(getTimeButton(page)).not.toHaveAccessibleName(/21:\d\d/);

  await openTab(page, 'Tonight');
  await openTab(page, 'Sky');

  await expect(getButton(page, 'Play')).toBeVisible();
  await expect(getTimeButton(page)).not.toHaveAccessibleName(/21:\d\d/);
});

test('the Sky tab keeps its own view after a story that was closed as it played', async ({
  page,
}) => {
  await openApp(page, { tab: 'Sky' });
  await chooseSearchResult(page, 'polaris', 'Polaris');
  await openTab(page, 'Explore');
  await page.getByRole('radio', { name: 'Stories' }).click();
  await getCard(page, 'Giza under Thuban').click();
  await getButton(page, 'Next').click();

  await getButton(page, 'Close').click();
  await openTab(page, 'Sky');

  await expect(getButton(page, 'Change place, now Amesbury')).toBeVisible();
  await expect(getTimeButton(page)).toHaveAccessibleName(/14 December 2026/);
  await expect(getSky(page)).toHaveAccessibleName(/facing N .*altitude 52°/);
  await expect(page.getByTestId('info-card')).toContainText('Polaris');
});

test('a purchase that is confirmed in the background opens the locked story', async ({ page }) => {
  await routeApiToHandlers(page, successHandlers);
  await page.route(/entitlement\/verify$/, async (route) => {
    await setVisibility(page, 'hidden');
    await route.fallback();
  });
  await openApp(page, { tab: 'Explore' });
  await page.getByRole('radio', { name: 'Stories' }).click();
  await getCard(page, 'The serpent of light').click();

  await clickTwice(getButton(page, BUY_LABEL));
  await page.getByTestId('story-card').waitFor();
  await setVisibility(page, 'visible');

  await getButton(page, 'Close').click();
  await expect(getCard(page, 'The serpent of light')).not.toHaveAccessibleName(/Pro/);
});

test('offline, only purchase and the ephemeris check need a connection', async ({
  page,
  baseURL,
}) => {
  // The preview loads from baseURL what a phone has in its bundle.
  const blockedUrls = [];
  await page.route(
    (url) => url.origin !== baseURL,
    (route) => {
      blockedUrls.push(route.request().url());
      return route.abort();
    },
  );
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await openApp(page);

  await getButton(page, 'Check against our reference').click();
  await expect(page.getByText('Needs connection')).toBeVisible();
  await chooseSearchResult(page, 'betelgeuse', 'Betelgeuse');
  await expectSkyDirection(page, { azimuthDeg: 119, altitudeDeg: 30 }, 2);
  await getButton(page, 'Back').click();

  await openTab(page, 'Learn');
  await openLesson(page, 'pole-drift');
  await getButton(page, 'See it in the sky').click();
  await expect(getSky(page)).toHaveAccessibleName(/Thuban/);
  await getCard(page, 'Change place').click();
  await page.getByRole('radio', { name: 'Site' }).click();
  await getCard(page, 'Newgrange').click();
  await getButton(page, 'Buy Pro').click();
  await expect(page.getByText('Needs connection').filter({ visible: true })).toBeVisible();

  expect(blockedUrls).toEqual([]);
});
