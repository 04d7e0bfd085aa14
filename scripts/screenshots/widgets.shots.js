import { getButton } from '../../e2e/support/app';
import { dragCanvas, getLessonOptions, setScrubber } from '../../e2e/support/widgets';
import { defineScreenshot } from './defineScreenshot';

defineScreenshot('widget-seasons', getLessonOptions('seasons'), async (page, capture) => {
  await capture('today');
  // prettier-ignore
  await dragCanvas(page, 'seasons-orbit', [[286, 90], [160, 30], [30, 87]]);
  await capture('june');
  await setScrubber(page, 'Latitude', 0.92);
  await capture('midnight-sun');
  await setScrubber(page, 'Latitude', 0.3);
  // prettier-ignore
  await dragCanvas(page, 'seasons-orbit', [[30, 87], [160, 142]]);
  await capture('southern-equinox');
  await setScrubber(page, 'Tilt', 0);
  // prettier-ignore
  await dragCanvas(page, 'seasons-orbit', [[286, 90], [180, 32]]);
  await page.getByRole('button', { name: /of 4 done/ }).click();
});

defineScreenshot('widget-pole', getLessonOptions('pole-drift'), async (page, capture) => {
  await capture('today');
  await setScrubber(page, 'Year', 0.407);
  await capture('thuban');
  await setScrubber(page, 'Year', 0.1);
  await capture('vega');
  await setScrubber(page, 'Year', 0.33);
  await capture('edasich');
  await page.getByRole('radio', { name: 'South' }).click();
  await setScrubber(page, 'Year', 0.57);
});

defineScreenshot('widget-maya', getLessonOptions('maya-calendar'), async (page, capture) => {
  await capture('today');
  await getButton(page, 'Famous dates').click();
  await capture('famous-dates');
  await page.getByRole('button', { name: /13 b’ak’tuns/ }).click();
  await capture('2012');
  await getButton(page, 'Birthday').click();
  await page.getByLabel('Day', { exact: true }).fill('29');
  await page.getByLabel('Year', { exact: true }).fill('14');
  await getButton(page, 'Turn the wheels').click();
  await capture('birthday-errors');
  await page.getByRole('radio', { name: 'March' }).click();
  await page.getByLabel('Year', { exact: true }).fill('2014');
  await getButton(page, 'Turn the wheels').click();
});

defineScreenshot('widget-moon', getLessonOptions('lunar-standstill'), async (page, capture) => {
  await capture('today');
  await setScrubber(page, 'Year', 0.122);
  // prettier-ignore
  await dragCanvas(page, 'standstill-horizon', [[30, 50], [312, 50]]);
  await capture('major');
  await setScrubber(page, 'Year', 0.495);
  await capture('minor');
  await setScrubber(page, 'Year', 0.66);
  // prettier-ignore
  await dragCanvas(page, 'standstill-horizon', [[250, 50], [120, 50]]);
});
