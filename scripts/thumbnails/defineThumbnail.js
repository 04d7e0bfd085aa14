import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { test } from '../../e2e/support/app';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/thumbnails');
// The page has three pixels per point, so each thumbnail is supersampled.
const OUTPUT_PIXELS_PER_POINT = 2;
// A canvas that has drawn no frame is one flat colour.
const MIN_CHANNEL_DEVIATION = 1;
const JPEG_OPTIONS = { quality: 80, mozjpeg: true };
const DEFAULT_LAYERS = { constellationLines: false };

/** Returns the first screenshot that shows a drawn scene and equals the one before it. */
async function captureSettledScene(page) {
  let previous = await page.screenshot();
  for (;;) {
    const current = await page.screenshot();
    if (current.equals(previous)) {
      const { channels } = await sharp(current).stats();
      if (channels.some(({ stdev }) => stdev > MIN_CHANNEL_DEVIATION)) return current;
    }
    previous = current;
  }
}

/**
 * Renders the sky `description` (docs/content.md) to assets/thumbnails/<name>.jpg, `width` by
 * `height` pixels. The description must name a place and a year, so that the picture is repeatable.
 */
export function defineThumbnail(name, description, { width = 1080, height = 620 } = {}) {
  test(name, async ({ page }) => {
    const layers = { ...DEFAULT_LAYERS, ...description.layers };
    await page.setViewportSize({
      width: width / OUTPUT_PIXELS_PER_POINT,
      height: height / OUTPUT_PIXELS_PER_POINT,
    });
    const query = new URLSearchParams({ backdrop: JSON.stringify({ ...description, layers }) });
    await page.goto(`/?${query}`, { waitUntil: 'networkidle' });
    await page.locator('canvas').waitFor();

    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.jpg`);
    await fs.mkdir(path.dirname(outputPath), { recursive: true });
    await sharp(await captureSettledScene(page))
      .resize(width, height)
      .jpeg(JPEG_OPTIONS)
      .toFile(outputPath);
  });
}
