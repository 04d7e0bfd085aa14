import { getButton } from '../../e2e/support/app';
import { getObjectRow, openSearch, typeSearchQuery } from '../../e2e/support/search';
import { TEST_NOW_ISO, parseJulianDay } from '../../test/time';
import { defineScreenshot } from './defineScreenshot';

defineScreenshot('search', { tab: 'Sky' }, async (page, capture) => {
  await openSearch(page);
  await capture('up-now');
  await getObjectRow(page, 'Aldebaran').evaluate((row) => row.scrollIntoView());
  await getObjectRow(page, 'Orion’s Belt').evaluate((row) => row.scrollIntoView(false));
  await capture('figures');
  await typeSearchQuery(page, 'plough');
  await page.getByText('1 match').waitFor();
  await capture('nickname');
  await typeSearchQuery(page, 'zzz');
  await page.getByText('Nothing by that name').waitFor();
  await capture('no-match');
  await typeSearchQuery(page, 'cr');
  await getObjectRow(page, 'Crux').waitFor();
  await capture('results');
  await typeSearchQuery(page, 'ven');
  await getObjectRow(page, 'Venus').click();
  await page.getByLabel(/^Sky map, facing/).waitFor();
});

const CHAMBER_PRESET = {
  placeId: 'newgrange',
  viewpointId: 'chamber',
  jd: parseJulianDay(TEST_NOW_ISO),
  selectedObjectId: 'star:24436',
  azDeg: 130,
  altDeg: 12,
  fovDeg: 65,
  // Each label behind a wall costs one more frame, which is slow without a GPU.
  layers: { starNames: false, constellationNames: false },
};

defineScreenshot('search-chamber', { pro: true, preset: CHAMBER_PRESET }, async (page, capture) => {
  await page.getByText('Blocked from where you stand').waitFor();
  await capture('blocked');
  await getButton(page, 'Show me').click();
  await getButton(page, 'Follow').waitFor();
});

defineScreenshot(
  'search-day',
  { tab: 'Sky', now: '2026-07-14T11:00:00Z' },
  async (page, capture) => {
    await openSearch(page);
    await capture('up-now');
    await getObjectRow(page, 'Sirius').click();
    await page.getByText('too bright').waitFor();
  },
);
