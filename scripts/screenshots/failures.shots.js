import { getButton, test } from '../../e2e/support/app';
import { drawInOrion, getNameField } from '../../e2e/support/userData';
import { defineScreenshot } from './defineScreenshot';

function rejectStorageWrites(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('storage is full');
    };
  });
}

defineScreenshot('failure-save-view', { tab: 'Sky' }, async (page) => {
  await getButton(page, 'Save view').click();
  await rejectStorageWrites(page);
  await getButton(page, 'Save').click();
});

defineScreenshot('failure-save-drawing', { route: 'ConstellationEditor' }, async (page) => {
  await drawInOrion(page);
  await getNameField(page).fill('Kettle');
  await rejectStorageWrites(page);
  await getButton(page, 'Save').click();
});

defineScreenshot('failure-unreadable-record', {
  tab: 'Explore',
  records: { entitlement: 'not an entitlement' },
});

test.describe(() => {
  test.use({ expectedErrorPattern: /TypeError/ });
  defineScreenshot('failure-render', { route: 'SiteDetail', params: { siteId: 'unknown' } });
});
