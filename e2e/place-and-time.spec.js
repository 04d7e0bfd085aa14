import { dragPointer, expect, getButton, openApp, openTab, restartApp, test } from './support/app';
import { chooseSearchResult } from './support/search';
import { getSky } from './support/sky';
import { dragWheel, enterYear, openTimeSheet } from './support/time';

const getWheel = (page, name) => page.getByRole('slider', { name, exact: true });
const expectWheelValue = (page, name, text) =>
  expect(getWheel(page, name)).toHaveAttribute('aria-valuetext', text);

/** The selected object's distance from the north celestial pole, from its info card. */
async function readPoleDistanceDeg(page, latitudeDeg) {
  const cardText = await page.getByTestId('info-card').innerText();
  const [altitudeRad, azimuthRad, latitudeRad] = [
    Number(/Altitude\s+([\d.]+)°/.exec(cardText)[1]),
    Number(/Azimuth\s+([\d.]+)°/.exec(cardText)[1]),
    latitudeDeg,
  ].map((degrees) => (degrees * Math.PI) / 180);
  const cosine =
    Math.sin(altitudeRad) * Math.sin(latitudeRad) +
    Math.cos(altitudeRad) * Math.cos(latitudeRad) * Math.cos(azimuthRad);
  return (Math.acos(cosine) * 180) / Math.PI;
}

test('acceptance 2: with location denied, latitude 95 is refused and 51.18/−1.83 loads the sky', async ({
  page,
}) => {
  await openApp(page, { home: null, location: 'denied' });
  await getButton(page, 'Use my location').click();
  await page.getByLabel('Latitude').fill('95');
  await expect(page.getByText('Enter a latitude from −90 to 90.')).toBeVisible();

  await page.getByLabel('Latitude').fill('51.18');
  await page.getByLabel('Longitude').fill('−1.83');
  await getButton(page, 'Use this place').click();
  await openTab(page, 'Sky');
  // Cetus, at right ascension 2 h, is due south at 21:10 in mid-December.
  await expect(getSky(page)).toHaveAccessibleName(/Cetus/i);
});

test('a city chosen on first run is the home place after a restart', async ({ page }) => {
  await openApp(page, { home: null });
  await getButton(page, 'Choose a place').click();
  await page.getByRole('radio', { name: 'City' }).click();
  await page.getByLabel('City name').fill('tromso');
  await page.getByRole('button', { name: /Tromsø/ }).click();
  await expect(page.getByRole('tab', { name: 'Tonight' })).toBeVisible();
  await restartApp(page);
  await expect(page.getByText(/Tromsø/).first()).toBeVisible();
});

test('on the free tier, the year wheel stops at 3000 BC and says why until the sheet closes', async ({
  page,
}) => {
  await openApp(page, { tab: 'Sky' });
  await openTimeSheet(page);
  await enterYear(page, '2999 BC');
  await expectWheelValue(page, 'Year', '2999 BC');
  await dragWheel(page, 'Year', 160);
  await expect(page.getByText(/Free time travel stops at 3000 BC/)).toBeVisible();
  await expectWheelValue(page, 'Year', '3000 BC');
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'See Pro')).toHaveCount(0);
});

test('on the free tier, the era scrubber stops at 3000 BC', async ({ page }) => {
  await openApp(page, { tab: 'Sky' });
  await openTimeSheet(page);
  await page.getByTestId('era-slider').hover();
  const { x, y, width, height } = await page.getByTestId('era-slider').boundingBox();
  await dragPointer(
    page,
    { x: x + width - 10, y: y + height / 2 },
    { x: x + 20, y: y + height / 2 },
  );
  await expect(getButton(page, 'See Pro')).toBeVisible();
  await expectWheelValue(page, 'Year', '3000 BC');
});

test('acceptance 5: with Pro, 13,000 BC is displayed and Vega is 6.7° from the pole', async ({
  page,
}) => {
  await openApp(page, { tab: 'Sky', pro: true });
  await openTimeSheet(page);
  await enterYear(page, '13,000 bce');
  await getButton(page, 'Close').click();
  await expect(page.getByTestId('time-bar')).toContainText(/13,000 BC.*Julian.*time\suncertain/s);

  await chooseSearchResult(page, 'vega', 'Vega');
  expect(Math.abs((await readPoleDistanceDeg(page, 51.18)) - 6.7)).toBeLessThan(0.15);
});

test('Now returns from a dragged time to the present', async ({ page }) => {
  await openApp(page, { tab: 'Sky' });
  const { x, y } = await getWheel(page, 'Time of day').boundingBox();
  await dragPointer(page, { x: x + 40, y: y + 20 }, { x: x + 280, y: y + 20 });
  await expectWheelValue(page, 'Time of day', /^17:/);
  await getButton(page, 'Now').click();
  await expectWheelValue(page, 'Time of day', /^21:1/);
});
