import { getButton } from '../../e2e/support/app';
import { enterYear, openTimeSheet } from '../../e2e/support/time';
import { defineScreenshot } from './defineScreenshot';

defineScreenshot('time', { tab: 'Sky' }, async (page, capture) => {
  await capture('bar');
  await openTimeSheet(page);
  await enterYear(page, '0');
  await capture('year-error');
  await getButton(page, 'Cancel').click();
  await enterYear(page, '2500 BC');
  await capture('sheet');
  await enterYear(page, '9000 BC');
  await capture('free-limit');
  await getButton(page, 'Close').click();
});
