import { test as baseTest, expect } from '@playwright/test';

import { serializeRecord } from '../../src/store/recordRepository';
import { AMESBURY } from '../../test/places';
import { TEST_NOW_ISO } from '../../test/time';

// A development server builds the bundle during the first page load.
const PAGE_LOAD_TIMEOUT_MS = 150_000;
const LOCAL_URL_PATTERN = /^(data:|blob:|(http|ws):\/\/(localhost|127\.0\.0\.1)[:/])/;

/** Every test also fails on a console error, an uncaught error or a request to another host. */
export const test = baseTest.extend({
  /** A RegExp for console errors that the test provokes on purpose. */
  expectedErrorPattern: [null, { option: true }],

  page: async ({ page, expectedErrorPattern }, runTest) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
    });
    page.on('request', (request) => {
      if (!LOCAL_URL_PATTERN.test(request.url())) errors.push(`External request: ${request.url()}`);
    });
    await runTest(page);
    expect(errors.filter((error) => !expectedErrorPattern?.test(error))).toEqual([]);
  },
});

export { expect };

function seedStorageOnce(entries) {
  if (sessionStorage.getItem('isSeeded')) return;
  sessionStorage.setItem('isSeeded', 'true');
  entries.forEach(([key, text]) => localStorage.setItem(key, text));
}

async function waitForLaunch(page) {
  await page.getByRole('button').first().waitFor();
  await expect(page.getByTestId('splash')).toHaveCount(0);
}

/**
 * Loads the dev entry. `home` (null for a fresh install), `settings` and `records` (data by record
 * name) are stored before the first launch only. `tab` names the tab to open. Every other option is
 * a dev option of docs/development.md, such as `now`, `pro`, `preset`, `route` and `params`.
 */
export async function loadApp(page, options = {}) {
  const { home = AMESBURY, settings, records, tab, pro, ...devOptions } = options;
  const storedRecords = {
    ...((home || settings) && { settings: { place: home, ...settings } }),
    ...records,
  };
  const entries = Object.entries(storedRecords).map(([name, data]) => serializeRecord(name, data));
  await page.addInitScript(seedStorageOnce, entries);

  const parameters = Object.entries({
    now: TEST_NOW_ISO,
    ...(pro && { pro: 1 }),
    ...(tab && { route: 'Tabs', params: { screen: tab } }),
    ...devOptions,
  }).map(([name, value]) => [name, typeof value === 'object' ? JSON.stringify(value) : value]);
  await page.goto(`/?${new URLSearchParams(parameters)}`, { timeout: PAGE_LOAD_TIMEOUT_MS });
}

/** Like loadApp, and then waits for the first screen. */
export async function openApp(page, options) {
  await loadApp(page, options);
  await waitForLaunch(page);
}

/** Reloads the page: stored records remain, and all other state is lost. */
export async function restartApp(page) {
  await page.reload();
  await waitForLaunch(page);
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Returns the card or list row whose accessible name starts with `title`. */
export function getCard(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

/** Unlike getButton, accepts a RegExp or a part of the name. */
export function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

export function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

export function getTab(page, name) {
  return page.getByRole('tab', { name, exact: true });
}

export async function openTab(page, name) {
  await getTab(page, name).click();
}

/** Drags with the primary pointer between two { x, y } page positions. */
export async function dragPointer(page, start, end, stepCount = 12) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: stepCount });
  await page.mouse.up();
}
