import { clickButton, getButton, scrollToTop } from '../../e2e/support/app';
import { resolveSkyPreset } from '../../src/content/skyPresets';
import { TROMSO } from '../../test/places';
import { defineScreenshot } from './defineScreenshot';

const ANCIENT_STONEHENGE = resolveSkyPreset({
  placeId: 'stonehenge',
  moment: { year: -2499, month: 3, day: 1, hour: 21 },
});

const openEvents = (page) => getButton(page, 'Events').click();

defineScreenshot('explore-sites', { tab: 'Explore' }, async (page, capture) => {
  await capture('free');
  await scrollToTop(page.getByRole('button', { name: /^Angkor Wat/ }));
});

defineScreenshot(
  'explore-site',
  { route: 'SiteDetail', params: { siteId: 'stonehenge' } },
  async (page, capture) => {
    await capture('top');
    await scrollToTop(page.getByText(/^Around 2500 BC/));
    await capture('plan');
    await page.getByText(/^Established:/).evaluate((element) => element.scrollIntoView(false));
    await capture('alignments');
    await scrollToTop(page.getByText(/not affiliated/));
  },
);

defineScreenshot('explore-picker', { route: 'PlacePicker', params: { mode: 'visit' } }, (page) =>
  page.getByRole('radio', { name: 'Ancient site' }).click(),
);

defineScreenshot('events-ancient', { preset: ANCIENT_STONEHENGE }, async (page, capture) => {
  await openEvents(page);
  await capture('sheet');
  await clickButton(page, /^Summer solstice/);
  await capture('sunrise');
  await openEvents(page);
  await page.getByRole('switch', { name: 'Then and now' }).click();
  await page.getByRole('switch', { name: 'The Moon’s extremes' }).click();
  await page.getByRole('switch', { name: 'The Sun’s path' }).click();
  await capture('markers');
  await clickButton(page, /^Summer solstice.*today/);
});

defineScreenshot('events-polar', { home: TROMSO, tab: 'Sky' }, async (page, capture) => {
  await openEvents(page);
  await capture('sheet');
  await clickButton(page, /^Summer solstice/);
});
