import { dragPointer, expect, getButton, scrollToTop } from '../../e2e/support/app';
import { BERLIN, KIRITIMATI, SYDNEY, TROMSO } from '../../test/places';
import { defineScreenshot } from './defineScreenshot';

function waitForAllSections(page) {
  return expect(page.getByTestId('upcoming-events').getByRole('button').first()).toBeAttached();
}

/** Makes the window as tall as the page, so that one picture holds every section. */
async function showWholePage(page) {
  await waitForAllSections(page);
  const hiddenHeight = await page
    .getByTestId('tonight')
    .evaluate((element) => element.scrollHeight - element.clientHeight);
  const { width, height } = page.viewportSize();
  // An even height is a whole number of device pixels.
  await page.setViewportSize({ width, height: height + 2 * Math.ceil(hiddenHeight / 2) });
}

defineScreenshot('tonight', {}, waitForAllSections);
defineScreenshot('tonight-page', {}, showWholePage);

defineScreenshot(
  'tonight-long-place',
  {
    home: { ...BERLIN, name: 'The field behind the old school building' },
  },
  waitForAllSections,
);

defineScreenshot('tonight-scrolled', {}, (page) => scrollToTop(page.getByTestId('dawn-planets')));

defineScreenshot('tonight-graph-dragged', {}, async (page) => {
  const graph = page.getByTestId('night-graph');
  await graph.scrollIntoViewIfNeeded();
  const { x, y, width } = await graph.boundingBox();
  await dragPointer(page, { x: x + width / 2, y: y + 40 }, { x: x + width - 22, y: y + 40 });
});

defineScreenshot('tonight-shower-radiant', {}, async (page) => {
  await page
    .getByTestId('meteor-showers')
    .getByRole('button', { name: /Geminids/ })
    .click();
  await page.locator('canvas').waitFor();
});

defineScreenshot('tonight-event', { now: '2026-08-02T20:00:00Z' }, async (page, capture) => {
  const events = page.getByTestId('upcoming-events');
  await events.getByRole('button', { name: /Moon and Mars/ }).click();
  await page.locator('canvas').waitFor();
  await capture('pairing');
  await getButton(page, 'Back').click();
  await events.getByRole('button', { name: /solar eclipse/ }).click();
  await page.locator('canvas').waitFor();
});

const STATES = {
  'southern-hemisphere': { home: SYDNEY, now: '2027-05-10T03:00:00Z' },
  'midnight-sun': { home: TROMSO, now: '2027-06-21T20:00:00Z' },
  'polar-night': { home: TROMSO, now: '2026-12-21T15:00:00Z' },
  'never-dark': { home: BERLIN, now: '2027-06-21T20:00:00Z' },
  'no-evening-planet': { now: '2024-06-15T20:00:00Z' },
  'no-moonrise': { now: '2026-12-30T20:00:00Z' },
  'clock-change': { now: '2026-10-24T20:00:00Z' },
  'date-line': { home: KIRITIMATI, now: '2027-03-10T07:00:00Z' },
  eclipses: { now: '2026-08-02T20:00:00Z' },
};

for (const [name, options] of Object.entries(STATES)) {
  defineScreenshot(`tonight-${name}`, options, showWholePage);
}
