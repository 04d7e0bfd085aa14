import { NEW_YORK } from '../test/places';
import { dragPointer, expect, getButton, openApp, openTab, restartApp, test } from './support/app';
import { enterPointMode, getSensorListenerCount, setSensorState } from './support/pointMode';
import { chooseSearchResult, getObjectRow } from './support/search';
import { expectSkyDirection, getSky } from './support/sky';

// The magnetic declination at the default home, Amesbury, is 0.7° east, so a compass heading of 350°
// is shown as 351°. At the default time Betelgeuse is at azimuth 118.8°, altitude 30.1°.
async function openPointMode(page, options) {
  await openApp(page, { tab: 'Sky', ...options });
  await enterPointMode(page);
}

function dragSkyLeft(page) {
  return dragPointer(page, { x: 210, y: 400 }, { x: 40, y: 400 });
}

const getOffsetChip = (page) => page.getByRole('button', { name: /^Reset compass correction/ });

test('acceptance 10: a sideways drag shifts the view, and the offset persists', async ({
  page,
}) => {
  await openPointMode(page, { pose: '350,-60' });
  await expect(page.getByText(/^Drag sideways/)).toBeVisible();
  await setSensorState(page, { altitudeDeg: 30 });
  await expectSkyDirection(page, { azimuthDeg: 351, altitudeDeg: 30 });

  // At a 90° field of view, 170 points are 25° of sky, which is 28° of azimuth at this altitude.
  await dragSkyLeft(page);
  await expectSkyDirection(page, { azimuthDeg: 18, altitudeDeg: 30 }, 2);
  await expect(getOffsetChip(page)).toContainText(/\+2[5-9]°/);

  await restartApp(page);
  await enterPointMode(page);
  await expectSkyDirection(page, { azimuthDeg: 18, altitudeDeg: -60 }, 2);
  await expect(page.getByText(/^Drag sideways/)).toBeHidden();

  await getOffsetChip(page).click();
  await expectSkyDirection(page, { azimuthDeg: 351, altitudeDeg: -60 });
});

test('true north comes from the home place while Giza in 2500 BC is shown', async ({ page }) => {
  const preset = { jd: 808645.3, placeId: 'giza', azDeg: 0, altDeg: 20, fovDeg: 80 };
  await openPointMode(page, { home: NEW_YORK, preset, pose: '100,50', sensorPlatform: 'ios' });
  // The declination is 12.4° west in New York, and 4.8° east at Giza.
  await expectSkyDirection(page, { azimuthDeg: 88, altitudeDeg: 50 });

  await getButton(page, 'Not the sky here and now. Show mine').click();
  await expect(page.getByText(/^Not the sky/)).toBeHidden();
  await expectSkyDirection(page, { azimuthDeg: 88, altitudeDeg: 50 });
});

test('a tap in the reticle opens the card of the object that it names', async ({ page }) => {
  await openPointMode(page, { pose: '118,30' });
  await expect(getButton(page, 'Betelgeuse, show details')).toBeVisible();
  const ring = await page.getByTestId('reticle').boundingBox();
  await page.mouse.click(ring.x + 8, ring.y + ring.height / 2);
  await expect(page.getByTestId('info-card')).toContainText('Betelgeuse');
});

test('aligning on a star corrects a compass that is 20° out', async ({ page }) => {
  await openPointMode(page, { pose: '98,30' });
  await getButton(page, 'Align on an object').click();
  await getObjectRow(page, 'Betelgeuse').click();
  await getButton(page, 'Tap to align').click();
  await expect(getOffsetChip(page)).toContainText('+20°');
  await expect(getButton(page, 'Betelgeuse, show details')).toBeVisible();
});

test('an arrow leads to a search result', async ({ page }) => {
  await openPointMode(page, { pose: '200,30' });
  await chooseSearchResult(page, 'betel', 'Betelgeuse');
  await expect(page.getByText('Turn left')).toBeVisible();
  await expect(page.getByTestId('guide-arrow')).toHaveCSS('opacity', '1');

  await setSensorState(page, { headingDeg: 118 });
  await expect(page.getByText('In the circle')).toBeVisible();
  await expect(page.getByTestId('guide-arrow')).toHaveCSS('opacity', '0');
});

test('silent sensors end Point mode with a message, and dragging pans again', async ({ page }) => {
  await openPointMode(page, { pose: '90,30' });
  await expectSkyDirection(page, { azimuthDeg: 91, altitudeDeg: 30 });
  await setSensorState(page, { isSilent: true });
  await expect(page.getByRole('alert')).toContainText('The motion sensors are not answering');

  await dragPointer(page, { x: 200, y: 350 }, { x: 200, y: 480 });
  await expect(getSky(page)).toHaveAccessibleName(/altitude [4-9]\d°/);
});

test('the sensors stop on another tab and start again on return', async ({ page }) => {
  await openPointMode(page);
  await openTab(page, 'Tonight');
  await expect.poll(() => getSensorListenerCount(page)).toBe(0);
  await openTab(page, 'Sky');
  await expect.poll(() => getSensorListenerCount(page)).toBe(2);
});
