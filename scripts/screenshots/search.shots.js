import { getObjectRow, openSearch, typeSearchQuery } from '../../e2e/support/pointMode';
import { defineScreenshot } from './defineScreenshot';

defineScreenshot('search', { tab: 'Sky' }, async (page, capture) => {
  await openSearch(page);
  await capture('up-now');
  await page.mouse.move(180, 400);
  await page.mouse.wheel(0, 950);
  await capture('figures');
  await typeSearchQuery(page, 'plough');
  await capture('nickname');
  await typeSearchQuery(page, 'zzz');
  await capture('no-match');
  await typeSearchQuery(page, 's');
  await capture('results');
  await typeSearchQuery(page, 'ven');
  await getObjectRow(page, 'Venus').click();
  await page.getByLabel(/^Sky map, facing/).waitFor();
});
