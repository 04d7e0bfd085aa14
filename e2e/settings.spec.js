import { version } from '../package.json';
import { expect, getButton, openApp, restartApp, test } from './support/app';
import { setScrubber } from './support/widgets';

const openSettings = (page, options) => openApp(page, { tab: 'Settings', ...options });
const clickRow = (page, name) => page.getByRole('button', { name }).click();

test('red mode and the magnitude limit survive a restart', async ({ page }) => {
  await openSettings(page);
  await page.getByRole('switch', { name: 'Night red mode' }).click();
  await setScrubber(page, 'Faintest stars', 0);
  await restartApp(page);
  await expect(page.getByRole('switch', { name: 'Night red mode' })).toBeChecked();
  await expect(page.getByRole('img', { name: /down to magnitude 4\.0/ })).toBeVisible();
});

test('the phone’s position replaces a manual place', async ({ page }) => {
  await openSettings(page, { location: '-33.87,151.21' });
  await getButton(page, 'Use my location').click();
  await expect(page.getByText('33.87° S, 151.21° E · From this phone')).toBeVisible();
});

test('a blocked location permission offers the system settings', async ({ page }) => {
  await openSettings(page, { location: 'blocked' });
  await getButton(page, 'Use my location').click();
  await expect(getButton(page, 'Open phone settings')).toBeVisible();
});

test('a cleared compass correction stays cleared after a restart', async ({ page }) => {
  await openSettings(page, { settings: { headingOffsetDeg: 25 } });
  await clickRow(page, /^Reset compass correction.*\+25°/);
  await restartApp(page);
  await expect(page.getByText('Point mode follows the compass exactly')).toBeVisible();
});

test('lesson progress is cleared after a confirmation', async ({ page }) => {
  const progress = {
    lessonId: 'seasons',
    completed: false,
    answers: { first: 0 },
    updatedAt: '2026-12-01T10:00:00Z',
  };
  await openSettings(page, { records: { 'lessonProgress/seasons': progress } });
  await clickRow(page, /^Reset lesson progress/);
  await getButton(page, 'Reset').click();
  await expect(page.getByText('You have no answers to clear')).toBeVisible();
});

test('Restore without a network says that it needs a connection', async ({ page }) => {
  await openSettings(page, { network: 'offline' });
  await clickRow(page, /^Restore purchase/);
  await expect(page.getByText('Needs connection')).toBeVisible();
});

test('About gives the version, the notices and the credits', async ({ page }) => {
  await openSettings(page);
  await expect(page.getByText(`Version ${version}`)).toBeVisible();
  await expect(page.getByText(/not affiliated with any site authority/)).toBeVisible();
  await clickRow(page, /^Data credits/);
  await expect(page.getByText('Axel Mellinger')).toBeVisible();
});
