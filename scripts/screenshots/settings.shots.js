import { getButton, scrollToTop } from '../../e2e/support/app';
import { setScrubber } from '../../e2e/support/widgets';
import { defineScreenshot } from './defineScreenshot';

defineScreenshot(
  'settings',
  { tab: 'Settings', location: 'blocked', network: 'offline', settings: { headingOffsetDeg: 12 } },
  async (page, capture) => {
    await capture('top');
    await setScrubber(page, 'Faintest stars', 0);
    await capture('town');
    await scrollToTop(page.getByRole('heading', { name: 'Your place' }));
    await capture('place');
    await getButton(page, 'Use my location').click();
    await page.getByRole('button', { name: /^Restore purchase/ }).click();
    await scrollToTop(getButton(page, 'Use my location'));
    await capture('failures');
    await scrollToTop(page.getByRole('button', { name: /^Restore purchase/ }));
    await capture('resets');
    await scrollToTop(page.getByText(/^Version/));
    await capture('about');
    await page.getByRole('button', { name: /^Data credits/ }).click();
  },
);
