import { getSites } from '../src/content/sites';
import { AMESBURY } from '../test/places';
import { expect, test } from './support/app';

const MAX_DRAW_CALL_COUNT = 40;
const MAX_TRIANGLE_COUNT = 150_000;
// New Moon, so that every sky layer is drawn, and uploaded, from the first frame.
const NIGHT_SKY = {
  moment: { year: 2026, month: 1, day: 18, hour: 23 },
  layers: { constellationLines: true, deepSky: true, ecliptic: true, grid: true, sunPath: true },
};

/** Runs in the page. Counts live GL objects, and the work of the heaviest animation frame. */
function installGlCounters() {
  const { prototype } = WebGL2RenderingContext;
  const wrapMethod = (name, onCall) => {
    const method = prototype[name];
    prototype[name] = function callMethod(...parameters) {
      onCall(...parameters);
      return method.apply(this, parameters);
    };
  };

  window.objectCounts = { Buffer: 0, Texture: 0, Framebuffer: 0, VertexArray: 0 };
  Object.keys(window.objectCounts).forEach((kind) => {
    wrapMethod(`create${kind}`, () => (window.objectCounts[kind] += 1));
    wrapMethod(`delete${kind}`, (object) => (window.objectCounts[kind] -= object ? 1 : 0));
  });

  let frame = null;
  window.drawnFrames = [];
  function recordDraw(mode, vertexCount) {
    if (!frame) {
      frame = { drawCallCount: 0, triangleCount: 0 };
      window.drawnFrames.push(frame);
      queueMicrotask(() => (frame = null));
    }
    frame.drawCallCount += 1;
    if (mode === prototype.TRIANGLES) frame.triangleCount += vertexCount / 3;
  }
  wrapMethod('drawElements', recordDraw);
  wrapMethod('drawArrays', (mode, first, count) => recordDraw(mode, count));
  wrapMethod('drawElementsInstanced', (mode, count, type, offset, instanceCount) =>
    recordDraw(mode, count * instanceCount),
  );
  wrapMethod('drawArraysInstanced', (mode, first, count, instanceCount) =>
    recordDraw(mode, count * instanceCount),
  );
}

/** Shows the night sky at `location`, and returns the frames drawn until the scene is idle. */
function showLocation(page, location) {
  return page.evaluate(
    async (description) => {
      window.drawnFrames = [];
      window.applySkyDescription(description);
      let frameCount;
      do {
        frameCount = window.drawnFrames.length;
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      } while (frameCount === 0 || frameCount < window.drawnFrames.length);
      return window.drawnFrames;
    },
    { ...NIGHT_SKY, ...location },
  );
}

test.use({ viewport: { width: 90, height: 180 } });

test.beforeEach(async ({ page }) => {
  test.slow();
  await page.addInitScript(installGlCounters);
  const backdrop = JSON.stringify({ ...NIGHT_SKY, place: AMESBURY });
  await page.goto(`/?${new URLSearchParams({ backdrop })}`, { waitUntil: 'networkidle' });
  await page.waitForFunction(() => window.drawnFrames.length > 0);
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
  const initialCounts = await page.evaluate(() => window.objectCounts);
  for (const { id } of [...getSites(), ...getSites()]) await showLocation(page, { placeId: id });
  await showLocation(page, { place: AMESBURY });
  expect(await page.evaluate(() => window.objectCounts)).toEqual(initialCounts);
});
