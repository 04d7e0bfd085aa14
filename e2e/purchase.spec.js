import { createDelayedHandlers, serverErrorHandlers, successHandlers } from '../dev/apiHandlers';
import { convertToJulianDay } from '../src/astronomy/calendar';
import { routeApiToHandlers } from './support/api';
import { apiUrl } from './support/apiConfig';
import { expect, getButton, openApp, restartApp, test } from './support/app';
import { dragWheel, openTimeSheet } from './support/time';

const BUY_LABEL = 'Buy for $9.99';
const CHECK_LABEL = 'Check against our reference';
const OWNED_TEXT = 'Everything is unlocked';

async function openAppWithApi(page, options) {
  if (!apiUrl) await routeApiToHandlers(page, successHandlers);
  await openApp(page, { ...(apiUrl && { api: apiUrl }), ...options });
}

/** A phone has its pictures on disk, whereas the preview downloads each when it is first shown. */
async function keepAssetsAvailableOffline(page) {
  await page.route('/assets/**', async (route) => {
    const response = await fetch(route.request().url());
    const body = Buffer.from(await response.arrayBuffer());
    await route.fulfill({
      status: response.status,
      contentType: response.headers.get('content-type'),
      body,
    });
  });
}

/** Drags the year wheel about four rows back from 2999 BC. */
async function scrollPastFreeLimit(page) {
  const jd = convertToJulianDay({ year: -2998, month: 6, day: 1, hour: 0 });
  await openAppWithApi(page, { preset: { jd, azDeg: 0, altDeg: 30, fovDeg: 70 } });
  await openTimeSheet(page);
  const yearWheel = page.getByRole('slider', { name: 'Year' });
  await yearWheel.hover();
  await dragWheel(page, 'Year', 150);
  return yearWheel;
}

test('acceptance 4: the date wheel stops at 3000 BC and offers Pro', async ({ page }) => {
  const yearWheel = await scrollPastFreeLimit(page);

  await expect(getButton(page, 'See Pro')).toBeVisible();
  await expect(yearWheel).toHaveAttribute('aria-valuetext', '3000 BC');
});

test('a purchase from the 3000 BC stop opens the year that was locked', async ({ page }) => {
  await scrollPastFreeLimit(page);

  await getButton(page, 'See Pro').click();
  await getButton(page, BUY_LABEL).click();

  await expect(page.getByRole('button', { name: /^Change date and time.*3001 BC/ })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Sky', selected: true })).toBeVisible();
});

test('a purchase from a locked site opens that site', async ({ page }) => {
  await openAppWithApi(page, { tab: 'Explore' });
  await page.getByRole('button', { name: /^Newgrange/ }).click();

  await getButton(page, BUY_LABEL).click();

  await expect(page.getByRole('heading', { name: 'Newgrange' })).toBeVisible();
});

test('a purchase from the place picker chooses the locked site', async ({ page }) => {
  await openAppWithApi(page, { route: 'PlacePicker' });
  await page.getByRole('radio', { name: 'Site' }).click();
  await page.getByRole('button', { name: /^Newgrange/ }).click();

  await getButton(page, BUY_LABEL).click();

  await expect(
    page.getByTestId('tonight').getByRole('button', { name: /Newgrange/ }),
  ).toBeVisible();
});

test('acceptance 11: Buy in airplane mode shows "Needs connection" and unlocks nothing', async ({
  page,
  context,
}) => {
  await keepAssetsAvailableOffline(page);
  await openAppWithApi(page, { route: 'Pro' });
  await getButton(page, BUY_LABEL).waitFor();
  await context.setOffline(true);

  await getButton(page, BUY_LABEL).click();

  await expect(page.getByText('Needs connection')).toBeVisible();
  await context.setOffline(false);
  await restartApp(page);
  await getButton(page, 'Restore purchase').click();
  await expect(page.getByText('Nothing to restore')).toBeVisible();
});

test('a purchase stays unlocked at an offline launch', async ({ page }) => {
  await openAppWithApi(page, { route: 'Pro' });
  await getButton(page, BUY_LABEL).click();
  await expect(page.getByText(OWNED_TEXT)).toBeVisible();

  await openAppWithApi(page, { route: 'Pro', network: 'offline' });

  await expect(page.getByText(OWNED_TEXT)).toBeVisible();
});

test('Restore unlocks Pro on a new install', async ({ page }) => {
  await openAppWithApi(page, { route: 'Pro', storeAccount: 'owner' });

  await getButton(page, 'Restore purchase').click();

  await expect(page.getByText(OWNED_TEXT)).toBeVisible();
});

test('a purchase whose verification times out completes at the next launch', async ({ page }) => {
  await openAppWithApi(page, { route: 'Pro' });
  await routeApiToHandlers(page, createDelayedHandlers('infinite'), { times: 1 });
  await getButton(page, BUY_LABEL).click();
  await expect(page.getByText('Needs connection')).toBeVisible();

  await restartApp(page);

  await expect(page.getByText(OWNED_TEXT)).toBeVisible();
});

test("the ephemeris check agrees with the server's times", async ({ page }) => {
  await openAppWithApi(page);

  await getButton(page, CHECK_LABEL).click();

  await expect(page.getByText(/agree within \d s/)).toBeVisible();
});

test.describe('with a failing server', () => {
  test.use({ expectedErrorPattern: /status of 500/ });

  test('the ephemeris check keeps its cached result', async ({ page }) => {
    await openAppWithApi(page);
    await getButton(page, CHECK_LABEL).click();
    const cachedText = await page.getByText('agree within').textContent();
    await restartApp(page);
    await routeApiToHandlers(page, serverErrorHandlers);

    await getButton(page, CHECK_LABEL).click();

    await expect(page.getByText('Needs connection')).toBeVisible();
    await expect(page.getByText(cachedText)).toBeVisible();
  });
});
