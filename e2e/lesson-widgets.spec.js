import { expect, getButton, openApp, test } from './support/app';
import { getScrollOffset, getWidget } from './support/lessons';
import { dragFinger } from './support/touch';
import { dragCanvas, getHeadline, getLessonOptions, setScrubber } from './support/widgets';

test.use({ hasTouch: true, viewport: { width: 360, height: 640 } });

const openLesson = (page, lessonId) => openApp(page, getLessonOptions(lessonId));

// Each path starts upward, the direction that would scroll the page.
// prettier-ignore
const DRAGS = [
  ['seasons', 'seasons-orbit', [[286, 120], [286, 50], [160, 30], [30, 87]], '21 Jun'],
  ['pole-drift', 'pole-chart', [[74, 131], [80, 90], [126, 52]], '2800 BC'],
  ['maya-calendar', 'maya-gears', [[270, 220], [270, 86]], '4 Muluk 2 K’ank’in'],
  ['lunar-standstill', 'standstill-orbit', [[40, 130], [40, 100], [146, 45], [224, 17]], /^\w+ 2034$/],
];

for (const [lessonId, testId, points, expectedHeadline] of DRAGS) {
  test(`${lessonId}: a touch drag moves the widget and not the page`, async ({ page }) => {
    await openLesson(page, lessonId);
    await dragCanvas(page, testId, points);
    await expect(getHeadline(page)).toHaveText(expectedHeadline);
    expect(await getScrollOffset(page)).toBe(0);
  });
}

test('a touch drag that starts on the readouts scrolls the page', async ({ page }) => {
  await openLesson(page, 'seasons');
  const { x, y } = await getHeadline(page).boundingBox();
  await dragFinger(page, [
    { x: x + 10, y: y + 10 },
    { x: x + 10, y: y - 150 },
  ]);
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(50);
});

test('a tilt of 0° removes the seasons and ticks off that goal', async ({ page }) => {
  await openLesson(page, 'seasons');
  await setScrubber(page, 'Tilt', 0);
  await expect(page.getByLabel('Noon height: 39°')).toBeVisible();
  await page.getByRole('button', { name: /1 of 4 done/ }).click();
  await expect(page.getByRole('checkbox', { name: 'Make the seasons disappear' })).toBeChecked();
});

test('the pole scrubber spans 15,000 BC to AD 15,000 and snaps to Vega', async ({ page }) => {
  await openLesson(page, 'pole-drift');
  await setScrubber(page, 'Year', 0);
  await expect(getHeadline(page)).toHaveText('15,000 BC');
  await setScrubber(page, 'Year', 1);
  await expect(getHeadline(page)).toHaveText('AD 15,000');
  await setScrubber(page, 'Year', 0.11);
  await expect(page.getByLabel('Nearest bright star: Vega · 3.4°')).toBeVisible();
});

test('a birthday of 21 December 2012 turns the wheels to 13.0.0.0.0', async ({ page }) => {
  await openLesson(page, 'maya-calendar');
  await getButton(page, 'Birthday').click();
  await page.getByRole('radio', { name: 'December' }).click();
  await page.getByLabel('Day', { exact: true }).fill('21');
  await page.getByLabel('Year', { exact: true }).fill('2012');
  await getButton(page, 'Turn the wheels').click();
  await expect(getHeadline(page)).toHaveText('4 Ajaw 3 K’ank’in');
  await expect(page.getByLabel('Long Count 13.0.0.0.0')).toBeVisible();
});

test('the standstill scrubber snaps to the major and minor standstills', async ({ page }) => {
  await openLesson(page, 'lunar-standstill');
  await setScrubber(page, 'Year', 0.13);
  await expect(getHeadline(page)).toHaveText('Jan 2025');
  await expect(getWidget(page)).toContainText(/28\.6°.*Major standstill/);
  await setScrubber(page, 'Year', 0.5);
  await expect(getHeadline(page)).toHaveText('May 2034');
  await expect(getWidget(page)).toContainText(/18\.3°.*Minor standstill/);
});
