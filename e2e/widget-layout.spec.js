import { getLessons } from '../src/content/lessons';
import { expect, openApp, test } from './support/app';
import { findLabelFaults } from './support/canvasLabels';
import { getWidget } from './support/lessons';
import { getLessonOptions } from './support/widgets';

const STEP_COUNT = 16;
// The labels of these widgets move out of the frame with their wheels or their sky.
const SCROLLING_WIDGET_IDS = ['maya-calendar', 'milky-way'];

// A 360×640 window, less a status bar and a navigation bar of 24 points each.
test.use({ viewport: { width: 360, height: 592 } });

/** Drags once around the ellipse that fills `control`, which covers its whole range. */
async function collectLabelFaults(page, control) {
  const { x, y, width, height } = await control.boundingBox();
  const faults = [];
  await control.hover();
  await page.mouse.down();
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const angleRad = (2 * Math.PI * stepIndex) / STEP_COUNT;
    await page.mouse.move(
      x + (width * (1 + Math.cos(angleRad))) / 2,
      y + (height * (1 + Math.sin(angleRad))) / 2,
    );
    faults.push(...(await findLabelFaults(getWidget(page))));
  }
  await page.mouse.up();
  return faults;
}

for (const { id } of getLessons()) {
  test.describe(id, () => {
    test.beforeEach(({ page }) => openApp(page, { pro: true, ...getLessonOptions(id) }));

    test('the whole widget is in view on a small phone', async ({ page }) => {
      await expect(getWidget(page)).toBeInViewport({ ratio: 1 });
    });

    if (SCROLLING_WIDGET_IDS.includes(id)) return;

    test('no canvas label is clipped or overlaps another during a drag', async ({ page }) => {
      const widget = getWidget(page);
      await widget.waitFor();
      const tabs = await widget.getByRole('radio').all();
      const faults = new Set();
      for (const tab of tabs.length > 0 ? tabs : [null]) {
        await tab?.click();
        for (const control of await widget.getByRole('slider').all()) {
          for (const fault of await collectLabelFaults(page, control)) faults.add(fault);
        }
      }
      expect([...faults]).toEqual([]);
    });
  });
}
