import { getObjectRow, openSearch, typeSearchQuery } from '../../e2e/support/search';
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
