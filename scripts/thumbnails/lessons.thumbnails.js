import path from 'node:path';
import sharp from 'sharp';

import { getButton, openApp, test } from '../../e2e/support/app';
import { convertToPagePoint, openLesson } from '../../e2e/support/lessons';
import {
  runActions,
  createButtonAction,
  createDragAction,
  createSliderAction,
  createTapAction,
} from '../../e2e/support/widgetActions';
import { getLessons } from '../../src/content/lessons';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/thumbnails/lessons');
const FORMATS = {
  card: { directory: OUTPUT_DIRECTORY, size: { width: 880, height: 440 } },
  row: { directory: path.join(OUTPUT_DIRECTORY, 'rows'), size: { width: 336, height: 252 } },
};
const SETTLE_DURATION_MS = 400;
const BASE_CSS = '* { border-radius: 0 !important } [data-testid=annotation] { display: none }';
const HIDDEN_TEXT_CSS = 'svg text { display: none }';

/** For each of FORMATS, the [x, y, width] to keep of the widget after `actions`, in canvas units. */
const CROPS = {
  seasons: { card: [0, 4, 320], row: [126, 4, 150], actions: [createTapAction(228, 42)] },
  'orbit-cycles': { card: [0, 2, 320], row: [143, 10, 177] },
  'ice-ages': { card: [0, 4, 308], row: [76, 6, 204] },
  'pole-drift': { card: [0, 20, 320], row: [1, 274, 160] },
  'zodiac-ages': { card: [0, 22, 320], row: [12, 23, 200], hasText: true },
  'lost-stars': { card: [0, 76, 240], row: [0, 46, 200], actions: [createTapAction(139, 300)] },
  'maya-calendar': { card: [0, 44, 320], row: [26, 57, 196], hasText: true },
  'egyptian-calendar': {
    card: [0, 28, 320],
    row: [56, 30, 212],
    actions: [createSliderAction(0.48)],
  },
  'chinese-calendar': {
    card: [2, 0, 316],
    row: [126, 84, 194],
    hasText: true,
    actions: [createButtonAction('Previous year')],
  },
  'inca-calendar': { card: [0, 36, 320], row: [156, 44, 140], actions: [createSliderAction(0.62)] },
  'celtic-calendar': { card: [20, 16, 240], row: [14, 16, 120], hasText: true },
  'lunar-standstill': {
    card: [0, 0, 312],
    row: [108, 170, 104],
    actions: [createDragAction([30, 206], [156, 206])],
  },
  'metonic-cycle': { card: [0, 4, 320], row: [174, 29, 146], actions: [createTapAction(160, 120)] },
  saros: { card: [20, 1, 294], row: [0, 22, 158] },
  pleiades: { card: [20, 42, 270], row: [52, 32, 196] },
  orion: { card: [0, 54, 320], row: [48, 56, 210] },
  'milky-way': { card: [0, 10, 320], row: [76, 2, 236] },
};

test.use({ contextOptions: { reducedMotion: 'reduce' } });

async function saveThumbnail(page, lessonId, formatName) {
  const { directory, size } = FORMATS[formatName];
  const [x, y, width] = CROPS[lessonId][formatName];
  const start = await convertToPagePoint(page, x, y);
  const end = await convertToPagePoint(page, x + width, y + (width * size.height) / size.width);
  const pngBuffer = await page.screenshot({
    clip: { ...start, width: end.x - start.x, height: end.y - start.y },
    style: BASE_CSS + (CROPS[lessonId].hasText ? '' : HIDDEN_TEXT_CSS),
  });
  await sharp(pngBuffer)
    .resize(size)
    .jpeg({ quality: 82, mozjpeg: true })
    .toFile(path.join(directory, `${lessonId}.jpg`));
}

test('lessons', async ({ page }) => {
  await openApp(page, { pro: true, tab: 'Learn' });
  for (const { id } of getLessons()) {
    await openLesson(page, id);
    await runActions(page, CROPS[id].actions);
    await page.waitForTimeout(SETTLE_DURATION_MS);
    for (const formatName of Object.keys(FORMATS)) await saveThumbnail(page, id, formatName);
    await getButton(page, 'Back').click();
  }
});
