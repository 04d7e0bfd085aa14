import path from 'node:path';
import sharp from 'sharp';

import { getButton, openApp, test } from '../../e2e/support/app';
import { convertToPagePoint, openLesson } from '../../e2e/support/lessons';
import { runActions, createSliderAction, createTapAction } from '../../e2e/support/widgetActions';
import { getLessons } from '../../src/content/lessons';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/thumbnails/lessons');
const OUTPUT_SIZE = { width: 880, height: 440 };
const SETTLE_DURATION_MS = 400;
const SQUARE_CORNERS_CSS = '* { border-radius: 0 !important }';
const HIDDEN_TEXT_CSS = 'svg text { display: none }';

/** The part of each widget to keep, in canvas units, after `actions`. The default is its top. */
const CROPS = {
  seasons: { y: 4, actions: [createTapAction(228, 42)] },
  'orbit-cycles': { y: 2 },
  'ice-ages': { y: 4, width: 308 },
  'pole-drift': { y: 20 },
  'zodiac-ages': { y: 14, hasText: true },
  'lost-stars': { y: 69, width: 240, actions: [createSliderAction(0.43)] },
  'maya-calendar': { y: 44, hasText: true },
  'egyptian-calendar': { y: 15, actions: [createSliderAction(0.48)] },
  'chinese-calendar': { y: 5, hasText: true },
  'inca-calendar': { y: 36 },
  'celtic-calendar': { x: 20, y: 16, width: 240, hasText: true },
  'metonic-cycle': { y: 4, actions: [createTapAction(160, 120)] },
  pleiades: { x: 20, y: 42, width: 270 },
  saros: { x: 20, y: 1, width: 294 },
  orion: { y: 54 },
  'milky-way': { y: 10 },
};

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('lessons', async ({ page }) => {
  await openApp(page, { pro: true, tab: 'Learn' });
  for (const { id } of getLessons()) {
    const { x = 0, y = 0, width = 320, hasText, actions } = CROPS[id] ?? {};
    await openLesson(page, id);
    await runActions(page, actions);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    const start = await convertToPagePoint(page, x, y);
    const end = await convertToPagePoint(page, x + width, y + width / 2);
    const pngBuffer = await page.screenshot({
      clip: { ...start, width: end.x - start.x, height: end.y - start.y },
      style: SQUARE_CORNERS_CSS + (hasText ? '' : HIDDEN_TEXT_CSS),
    });
    await sharp(pngBuffer)
      .resize(OUTPUT_SIZE)
      .jpeg({ quality: 82, mozjpeg: true })
      .toFile(path.join(OUTPUT_DIRECTORY, `${id}.jpg`));
    await getButton(page, 'Back').click();
  }
});
