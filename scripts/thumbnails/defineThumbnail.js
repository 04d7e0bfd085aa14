import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

import { test } from '../../e2e/support/app';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/thumbnails');
// The page has three pixels per point, so each thumbnail is supersampled.
const OUTPUT_PIXELS_PER_POINT = 2;
// Time for bundled textures to decode and for the sky to draw them.
const SETTLE_DURATION_MS = 800;
const JPEG_OPTIONS = { quality: 80, mozjpeg: true };
const DEFAULT_LAYERS = { constellationLines: false };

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
    await page.waitForTimeout(SETTLE_DURATION_MS);

    const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.jpg`);
    await fs.mkdir(path.dirname(outputPath), { recursive: true });
    await sharp(await page.screenshot())
      .resize(width, height)
      .jpeg(JPEG_OPTIONS)
      .toFile(outputPath);
  });
}
