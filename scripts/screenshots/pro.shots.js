import { createDelayedHandlers, serverErrorHandlers, successHandlers } from '../../dev/apiHandlers';
import { routeApiToHandlers } from '../../e2e/support/api';
import { getButton, scrollToTop, test } from '../../e2e/support/app';
import { defineScreenshot } from './defineScreenshot';

const BUY_LABEL = 'Buy for $9.99';

test.use({ expectedErrorPattern: /status of 500/ });

async function pressAndWait(page, buttonName, expectedText) {
  await getButton(page, buttonName).click();
  await page.getByText(expectedText).waitFor();
}

defineScreenshot('pro-price-loading', { route: 'Pro', price: 'unresponsive' });

defineScreenshot('pro-offline', { route: 'Pro', network: 'offline' }, (page) =>
  pressAndWait(page, 'Buy Pro', 'Needs connection'),
);

for (const [name, purchase, expectedText] of [
  ['buying', 'unresponsive', 'Waiting for the store'],
  ['pending', 'pending', 'Waiting for approval'],
  ['cancelled', 'cancelled', 'Cancelled'],
  ['refused', 'refused', 'declined'],
  ['rejected', 'invalidReceipt', 'not valid'],
]) {
  defineScreenshot(`pro-${name}`, { route: 'Pro', purchase }, async (page) => {
    await routeApiToHandlers(page, successHandlers);
    await pressAndWait(page, BUY_LABEL, expectedText);
  });
}

defineScreenshot('pro-purchase', { route: 'Pro' }, async (page, capture) => {
  await getButton(page, BUY_LABEL).waitFor();
  await capture('offer');
  await scrollToTop(page.getByText('Every story and lesson'));
  await capture('benefits');
  await scrollToTop(page.getByRole('img', { name: /^Star trails/ }));
  await pressAndWait(page, 'Restore purchase', 'Nothing to restore');
  await capture('nothing-to-restore');
  await routeApiToHandlers(page, serverErrorHandlers);
  await pressAndWait(page, BUY_LABEL, 'Needs connection');
  await capture('unverified');
  await routeApiToHandlers(page, successHandlers);
  await pressAndWait(page, 'Finish unlocking', 'Everything is unlocked');
});

defineScreenshot('ephemeris-check', {}, async (page, capture) => {
  const checkLabel = 'Check against our reference';
  await page.getByText('Winter solstice').waitFor();
  await page.getByText('Your location is not sent').scrollIntoViewIfNeeded();
  await capture('idle');
  await routeApiToHandlers(page, createDelayedHandlers(3000));
  await pressAndWait(page, checkLabel, 'Checking…');
  await capture('checking');
  await page.getByText('agree within').waitFor();
  await capture('agrees');
  await routeApiToHandlers(page, serverErrorHandlers);
  await pressAndWait(page, checkLabel, 'Needs connection');
  await page.getByText('agree within').scrollIntoViewIfNeeded();
});
