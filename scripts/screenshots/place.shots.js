import { getButton } from '../../e2e/support/app';
import { defineScreenshot } from './defineScreenshot';

defineScreenshot('welcome', { home: null });

defineScreenshot('place-coordinates', { route: 'PlacePicker' }, async (page) => {
  await page.getByLabel('Latitude').fill('33.87 S');
  await page.getByLabel('Longitude').fill('151.21');
});

defineScreenshot('place-picker', { home: null, location: 'blocked' }, async (page, capture) => {
  await getButton(page, 'Use my location').click();
  await capture('blocked');
  await page.getByLabel('Latitude').fill('95');
  await page.getByLabel('Longitude').fill('1.83 W');
  await capture('error');
  await page.getByRole('radio', { name: 'City' }).click();
  await capture('city-prompt');
  await page.getByLabel('City name').fill('xqz');
  await capture('city-not-found');
  await page.getByLabel('City name').fill('san');
});
