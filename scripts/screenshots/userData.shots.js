import { getButton } from '../../e2e/support/app';
import { SAVED_VIEWS_OPTIONS, drawInOrion, getNameField } from '../../e2e/support/userData';
import { getSitePlace } from '../../src/content/sites';
import { getSkyObject } from '../../src/content/skyObjects';
import { resolveSkyPreset } from '../../src/content/skyPresets';
import {
  createSavedView,
  createSavedViews,
  createUserConstellation,
  indexRecords,
} from '../../test/userRecords';
import { defineScreenshot } from './defineScreenshot';

function createSiteView(id, name, placeId, moment, camera, viewpointId = null) {
  const preset = resolveSkyPreset({ placeId, moment, camera, viewpointId });
  return createSavedView({ ...preset, id, name, place: getSitePlace(placeId) });
}

const savedViews = [
  createSavedView({ id: 'e' }),
  createSiteView(
    'd',
    'Sunrise, Stonehenge',
    'stonehenge',
    { year: -2499, season: 'juneSolstice', event: 'rise', offsetMinutes: 4 },
    { targetId: 'sun', altDeg: 12, fovDeg: 50 },
    'centre',
  ),
  createSiteView(
    'c',
    'The night we stayed up to see the Plough',
    'giza',
    { year: -2559, month: 3, day: 1, hour: 4 },
    { azDeg: 0, altDeg: 28, fovDeg: 75 },
    'south',
  ),
  createSiteView(
    'b',
    'Thin Moon',
    'callanish',
    { year: 2026, month: 4, day: 19, hour: 21.8 },
    { targetId: 'moon', altOffsetDeg: -4, fovDeg: 50 },
  ),
  createSiteView(
    'a',
    'Midwinter',
    'newgrange',
    { year: -3199, season: 'decemberSolstice', event: 'rise', offsetMinutes: 8 },
    { targetId: 'sun', fovDeg: 36 },
    'chamber',
  ),
];

const userConstellations = [
  createUserConstellation({
    id: 'a',
    name: 'Grandma’s saucepan, or بنات نعش',
    lines: getSkyObject('asterism:big-dipper').record.lines,
  }),
];

defineScreenshot('saved-empty', SAVED_VIEWS_OPTIONS);

defineScreenshot(
  'saved-views',
  { ...SAVED_VIEWS_OPTIONS, records: indexRecords({ savedViews }) },
  async (page, capture) => {
    await capture('list');
    await page.getByText(/Swipe left/).scrollIntoViewIfNeeded();
    await capture('list-end');
    await getButton(page, 'Delete Orion, Amesbury').click();
    await capture('delete');
    await getButton(page, 'Cancel').click();
    await page.getByRole('button', { name: /^Orion, Amesbury/ }).click();
    await getButton(page, 'Save view').click();
  },
);

defineScreenshot(
  'saved-full',
  { tab: 'Sky', records: indexRecords({ savedViews: createSavedViews(200) }) },
  (page) => getButton(page, 'Save view').click(),
);

defineScreenshot('drawing-empty', { route: 'MyConstellations' });

defineScreenshot(
  'drawing-flow',
  { route: 'MyConstellations', records: indexRecords({ userConstellations }) },
  async (page, capture) => {
    await getButton(page, 'Draw a constellation').click();
    await capture('blank');
    await getButton(page, 'Go to a star or constellation').click();
    await capture('find');
    await getButton(page, 'Close').click();
    await drawInOrion(page);
    await getButton(page, 'Save').click();
    await capture('unnamed');
    await getButton(page, 'Back').click();
    await capture('leave');
    await getButton(page, 'Keep drawing').click();
    await getNameField(page).fill('Kettle');
    await getButton(page, 'Save').click();
    await capture('list');
    await page.getByRole('button', { name: /^Edit .*pan/ }).click();
    await getButton(page, 'Show the 88 constellations').click();
  },
);
