import path from 'node:path';
import sharp from 'sharp';

import { expect, openApp, test } from '../../e2e/support/app';
import { findLayoutFaults } from '../../e2e/support/layoutFaults';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
// Time for bundled textures to decode and for the sky to draw them.
const SETTLE_DURATION_MS = 500;

/** Counts pixels whose green or blue exceeds a quarter of their red, beyond rounding error. */
async function countNonRedPixels(pngBuffer) {
  const channels = await sharp(pngBuffer).removeAlpha().raw().toBuffer();
  let pixelCount = 0;
  for (let offset = 0; offset < channels.length; offset += 3) {
    const strongestOther = Math.max(channels[offset + 1], channels[offset + 2]);
    if (strongestOther > channels[offset] / 4 + 4) pixelCount += 1;
  }
  return pixelCount;
}

/**
 * Opens the app with `options` (those of openApp), runs `prepareState(page, capture)` and saves
 * screenshots/<project>/<name>.png. `await capture(suffix)` saves a state on the way as
 * <name>-<suffix>.png. Every state must pass the layout check, and in the red projects the pixel
 * check.
 */
export function defineScreenshot(name, options = {}, prepareState) {
  test(name, async ({ page }, { project }) => {
    const { insets, isRed, fontScale } = project.metadata;

    async function saveScreenshot(fileName) {
      await page.waitForTimeout(SETTLE_DURATION_MS);
      const filePath = path.join(OUTPUT_DIRECTORY, project.name, `${fileName}.png`);
      const pngBuffer = await page.screenshot({ path: filePath });
      expect.soft(await findLayoutFaults(page), fileName).toEqual([]);
      if (isRed) expect.soft(await countNonRedPixels(pngBuffer), fileName).toBe(0);
    }

    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    const redOptions = isRed && { settings: { ...options.settings, redMode: true } };
    await openApp(page, { ...options, ...redOptions, fontScale });
    await prepareState?.(page, (suffix) => saveScreenshot(`${name}-${suffix}`));
    await saveScreenshot(name);
  });
}
