import { getSites } from '../src/content/sites';
import { AMESBURY } from '../test/places';
import { expect, test } from './support/app';
import { getGlObjectCounts, startRenderCounters } from './support/renderCounters';

const MAX_DRAW_CALL_COUNT = 40;
const MAX_TRIANGLE_COUNT = 150_000;
// New Moon, so that every sky layer is drawn, and uploaded, from the first frame.
const NIGHT_SKY = {
  moment: { year: 2026, month: 1, day: 18, hour: 23 },
  layers: { constellationLines: true, deepSky: true, ecliptic: true, grid: true, sunPath: true },
};

/** Shows the night sky at `location`, and returns the frames drawn until the scene is idle. */
function showLocation(page, location) {
  return page.evaluate(
    async (description) => {
      window.renderCounters.frames = [];
      window.applySkyDescription(description);
      let frameCount;
      do {
        frameCount = window.renderCounters.frames.length;
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      } while (frameCount === 0 || frameCount < window.renderCounters.frames.length);
      return window.renderCounters.frames;
    },
    { ...NIGHT_SKY, ...location },
  );
}

test.use({ viewport: { width: 90, height: 180 } });

test.beforeEach(async ({ page }) => {
  test.slow();
  await startRenderCounters(page);
  const backdrop = JSON.stringify({ ...NIGHT_SKY, place: AMESBURY });
  await page.goto(`/?${new URLSearchParams({ backdrop })}`, { waitUntil: 'networkidle' });
  await page.waitForFunction(() => window.renderCounters.frames.length > 0);
});

test('every frame at every site, with its shadow passes, is within the drawing limits', async ({
  page,
}) => {
  for (const { id } of getSites()) {
    for (const { drawCallCount, triangleCount } of await showLocation(page, { placeId: id })) {
      expect.soft(drawCallCount, id).toBeLessThanOrEqual(MAX_DRAW_CALL_COUNT);
      expect.soft(triangleCount, id).toBeLessThanOrEqual(MAX_TRIANGLE_COUNT);
    }
  }
});

test('visiting all sites twice leaves the GL object counts where they began', async ({ page }) => {
  await showLocation(page, { place: AMESBURY });
  const initialCounts = await getGlObjectCounts(page);
  for (const { id } of [...getSites(), ...getSites()]) await showLocation(page, { placeId: id });
  await showLocation(page, { place: AMESBURY });
  expect(await getGlObjectCounts(page)).toEqual(initialCounts);
});
