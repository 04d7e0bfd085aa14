import { parseJulianDay } from '../test/time';
import { dragPointer, expect, getButton, openApp, openTab, restartApp, test } from './support/app';
import { countRenders, startRenderCounters } from './support/renderCounters';
import { getSky } from './support/sky';
import { pinchOut } from './support/touch';

// Sirius is at the centre of this view from Amesbury.
const preset = { jd: parseJulianDay('2026-12-14T23:30Z'), azDeg: 152.5, altDeg: 18, fovDeg: 70 };

async function openSky(page, options) {
  await openApp(page, { preset, ...options });
  await expect(getSky(page)).toHaveAccessibleName(/facing/);
}

async function readView(page) {
  const description = await getSky(page).getAttribute('aria-label');
  const [azimuthDeg, altitudeDeg, fovDeg] = description.match(/\d+(?=°)/g).map(Number);
  return { azimuthDeg, altitudeDeg, fovDeg };
}

async function countIdleFrames(page) {
  return (await countRenders(page, () => page.waitForTimeout(1500))).frames.length;
}

test('a drag to the left and down turns the view to the right and up', async ({ page }) => {
  await openSky(page);
  await dragPointer(page, { x: 300, y: 250 }, { x: 100, y: 350 });
  await expect.poll(async () => (await readView(page)).azimuthDeg).toBeGreaterThan(168);
  expect((await readView(page)).altitudeDeg).toBeGreaterThan(24);
});

test('a tap on a star opens its card, and a tap on the ground closes it', async ({ page }) => {
  await openSky(page, { preset: { ...preset, altDeg: 0 } });
  const { width, height } = await getSky(page).boundingBox();
  const offsetY = ((height / 2) * Math.tan((18 * Math.PI) / 180)) / Math.tan((35 * Math.PI) / 180);
  await page.mouse.click(width / 2, height / 2 - offsetY);
  await expect(page.getByTestId('info-card')).toContainText(
    /Sirius.*Star.*Magnitude−1\.4.*Altitude18\.0°.*Sets05:5\d/,
  );
  await page.mouse.click(width / 2, height / 2 + 60);
  await expect(page.getByTestId('info-card')).toHaveCount(0);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a pinch magnifies the followed object and keeps following it', async ({ page }) => {
    await openSky(page, { preset: { ...preset, altDeg: 40, selectedObjectId: 'star:32349' } });
    await getButton(page, 'Follow').click();
    await pinchOut(page);
    await expect.poll(async () => (await readView(page)).fovDeg).toBeLessThan(45);
    await expect.poll(async () => (await readView(page)).altitudeDeg).toBe(18);
    await expect(getButton(page, 'Following')).toBeVisible();
  });
});

test('a hidden layer stays hidden after a restart', async ({ page }) => {
  await openSky(page);
  await expect(getSky(page)).toHaveAccessibleName(/Sirius/);
  await getButton(page, 'Layers').click();
  await page.getByRole('switch', { name: 'Star names' }).click();
  await restartApp(page);
  await expect(getSky(page)).toHaveAccessibleName(/Canis Major/);
  await expect(getSky(page)).not.toHaveAccessibleName(/Sirius/);
});

test('an idle sky draws no frames, and a hidden one has no GL surface', async ({ page }) => {
  await startRenderCounters(page);
  await openSky(page);
  await dragPointer(page, { x: 300, y: 250 }, { x: 200, y: 250 });
  await expect.poll(() => countIdleFrames(page)).toBe(0);
  await openTab(page, 'Tonight');
  await expect(page.locator('canvas')).toHaveCount(0);
});

test('a pan commits React only for the screen reader text, at under 3 Hz', async ({ page }) => {
  await startRenderCounters(page);
  await openSky(page);
  const startMs = Date.now();
  const { frames, commitCount } = await countRenders(page, () =>
    dragPointer(page, { x: 350, y: 250 }, { x: 50, y: 250 }, 40),
  );
  expect(frames.length).toBeGreaterThan(15);
  expect(commitCount).toBeLessThanOrEqual(2 + (3 * (Date.now() - startMs)) / 1000);
});

test('playback at a site with every layer takes at most 25 draw calls', async ({ page }) => {
  await startRenderCounters(page);
  const layers = { grid: true, ecliptic: true, sunPath: true, celestialPole: true };
  const moonlitNight = { jd: parseJulianDay('2026-11-24T23:00Z'), altDeg: 35, fovDeg: 100 };
  await openSky(page, {
    preset: {
      ...preset,
      ...moonlitNight,
      placeId: 'stonehenge',
      layers,
      highlight: ['constellation:Ori', 'moon'],
    },
  });
  const { frames } = await countRenders(page, async () => {
    await getButton(page, 'Play').click();
    await page.waitForFunction(() => window.renderCounters.frames.length > 8);
  });
  expect(Math.max(...frames.map(({ drawCallCount }) => drawCallCount))).toBeLessThanOrEqual(25);
});
