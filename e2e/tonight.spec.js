import { dragPointer, expect, getButton, openApp, test } from './support/app';

const getRows = (page, testId) => page.getByTestId(testId).getByRole('button');

async function enterCoordinates(page, latitude, longitude) {
  await page.getByLabel('Latitude').fill(latitude);
  await page.getByLabel('Longitude').fill(longitude);
}

test('acceptance 1: allowing location on a fresh install shows the Moon, planets and showers', async ({
  page,
}) => {
  await openApp(page, { home: null, location: '51.18,-1.83' });

  await getButton(page, 'Use my location').click();

  await expect(page.getByRole('tab', { name: 'Tonight', selected: true })).toBeVisible();
  await expect(page.getByTestId('moon-summary')).toContainText('28% lit · 5.8 days old');
  await expect(getRows(page, 'evening-planets')).toHaveText([
    /^Saturn/,
    /^Uranus\s+Binoculars/,
    /^Neptune\s+Telescope/,
  ]);
  await expect(getRows(page, 'dawn-planets')).toHaveText([/^Venus/, /^Jupiter/, /^Mars/]);
  await expect(getRows(page, 'meteor-showers').first()).toHaveText(/^Geminids.*Up to 150 an hour/s);
});

test('denying location asks for a place before Tonight shows anything', async ({ page }) => {
  await openApp(page, { home: null, location: 'denied' });
  await getButton(page, 'Use my location').click();

  await enterCoordinates(page, '95', '−1.83');
  await expect(page.getByText('Enter a latitude from −90 to 90.')).toBeVisible();
  await expect(page.getByTestId('tonight')).toHaveCount(0);

  await enterCoordinates(page, '51.18', '−1.83');
  await getButton(page, 'Use this place').click();
  await expect(page.getByText('Sunset 16:00')).toBeVisible();
});

test('changing the place recomputes the night', async ({ page }) => {
  await openApp(page);

  await getButton(page, 'Change place, now Amesbury').click();
  await enterCoordinates(page, '69.65 N', '18.96 E');
  await getButton(page, 'Use this place').click();

  await expect(page.getByText('Polar night: the Sun does not rise')).toBeVisible();
});

test('dragging the graph turns the chart, and Sky View opens at that time', async ({ page }) => {
  await openApp(page);
  const graph = page.getByTestId('night-graph');
  await graph.hover();
  const { x, y, width } = await graph.boundingBox();

  await dragPointer(page, { x: x + width / 2, y: y + 50 }, { x: x + width, y: y + 50 });

  await expect(page.getByRole('img', { name: 'The whole sky at 08:04' })).toBeVisible();
  await getButton(page, 'Open sky at 08:04').click();
  await expect(page.getByTestId('time-bar')).toContainText('15 Dec · 08:04');
});

test('a shower opens on its radiant, and Back returns to Tonight', async ({ page }) => {
  await openApp(page);

  await getRows(page, 'meteor-showers').first().click();
  await expect(page.getByTestId('info-card')).toContainText('Geminids');

  await getButton(page, 'Back').click();
  await expect(page.getByTestId('meteor-showers')).toBeInViewport();
});

test('an upcoming event opens on its own date', async ({ page }) => {
  await openApp(page);

  await getRows(page, 'upcoming-events').filter({ hasText: 'Moon and Jupiter' }).click();

  await expect(page.getByTestId('time-bar')).toContainText('27 Dec');
});

test('the stars reach the top edge until the page scrolls under the status bar', async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByTestId('status-bar-cover')).toHaveCSS('opacity', '0');

  await page.getByTestId('meteor-showers').scrollIntoViewIfNeeded();
  await expect(page.getByTestId('status-bar-cover')).toHaveCSS('opacity', '1');
});
