import { resolveSkyPreset } from '../src/content/skyPresets';
import {
  createSavedView,
  createSavedViews,
  createUserConstellation,
  indexRecords,
} from '../test/userRecords';
import {
  clickButton,
  dragPointer,
  expect,
  getButton,
  openApp,
  openTab,
  restartApp,
  test,
} from './support/app';
import { chooseSearchResult } from './support/search';
import { expectSkyDirection, getSky } from './support/sky';
import { pinchOut } from './support/touch';
import {
  SAVED_VIEWS_OPTIONS,
  centerEditorOnOrion,
  drawInOrion,
  getNameField,
} from './support/userData';

const KETTLE_RECORDS = indexRecords({ userConstellations: [createUserConstellation()] });
const EMPTY_LIST_TITLE = 'What do you see up there?';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

async function openMyConstellations(page) {
  await openTab(page, 'Learn');
  await clickButton(page, /^My constellations/);
}

async function saveDrawing(page, name) {
  await getNameField(page).fill(name);
  await getButton(page, 'Save').click();
}

async function createConstellation(page, name) {
  await getButton(page, 'Draw a constellation').click();
  await drawInOrion(page);
  await saveDrawing(page, name);
}

test('acceptance 8: Kettle appears in the list and the sky, and a second kettle is refused', async ({
  page,
}) => {
  await openApp(page);
  await openMyConstellations(page);
  await expect(getHeading(page, EMPTY_LIST_TITLE)).toBeVisible();
  await createConstellation(page, 'Kettle');
  await expect(page.getByText('3 lines in Orion')).toBeVisible();

  await restartApp(page);
  await openMyConstellations(page);
  await getButton(page, 'See Kettle in the sky').click();
  await expect(getSky(page)).toHaveAccessibleName(/Kettle/);

  await getButton(page, 'Back').click();
  await createConstellation(page, 'kettle');
  await expect(page.getByRole('alert')).toHaveText(
    'You already have a constellation with this name.',
  );
});

test('acceptance 9: a deleted Kettle is gone from the list and the sky after a restart', async ({
  page,
}) => {
  await openApp(page, { records: KETTLE_RECORDS });
  await openMyConstellations(page);
  await getButton(page, 'Delete Kettle').click();
  await getButton(page, 'Delete').click();
  await expect(getHeading(page, EMPTY_LIST_TITLE)).toBeVisible();

  await restartApp(page);
  await chooseSearchResult(page, 'Orion', 'Orion');
  await expect(getSky(page)).toHaveAccessibleName(/Betelgeuse/);
  await expect(getSky(page)).not.toHaveAccessibleName(/Kettle/);
  await getButton(page, 'Back').click();
  await openMyConstellations(page);
  await expect(getHeading(page, EMPTY_LIST_TITLE)).toBeVisible();
});

test('a drawing is still on its stars in 2500 BC', async ({ page }) => {
  const preset = resolveSkyPreset({
    placeId: 'giza',
    moment: { year: -2499, month: 12, day: 1, event: 'transit', objectId: 'asterism:orions-belt' },
    camera: { targetId: 'asterism:orions-belt', fovDeg: 30 },
    layers: { ground: false },
  });
  await openApp(page, { records: KETTLE_RECORDS, preset });
  await expect(getSky(page)).toHaveAccessibleName(/Kettle/);
});

test('leaving with an erased line asks first, and discarding keeps the stored drawing', async ({
  page,
}) => {
  await openApp(page, { route: 'MyConstellations', records: KETTLE_RECORDS });
  await getButton(page, 'Edit Kettle').click();
  await getButton(page, 'Erase').click();
  await drawInOrion(page, ['saiph']);
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep drawing').click();
  await expect(page.getByRole('status')).toHaveAccessibleName('2 of 50 lines');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByText('3 lines in Orion')).toBeVisible();
});

test('the editor deletes its constellation and returns to the list', async ({ page }) => {
  await openApp(page, { route: 'MyConstellations', records: KETTLE_RECORDS });
  await getButton(page, 'Edit Kettle').click();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Delete Kettle').click();
  await getButton(page, 'Delete').click();
  await expect(getHeading(page, EMPTY_LIST_TITLE)).toBeVisible();
});

test('a pan carries the editor’s stars with the pointer', async ({ page }) => {
  await openApp(page, { route: 'ConstellationEditor' });
  const start = (await centerEditorOnOrion(page))('betelgeuse');
  const end = { x: start.x + 90, y: start.y - 150 };
  await dragPointer(page, start, end, 30);
  await page.mouse.click(end.x, end.y);
  await expect(page.getByText('Tap another star to join it to Betelgeuse.')).toBeVisible();
});

test('a pinch spreads the editor’s stars and draws nothing', async ({ page }) => {
  await openApp(page, { route: 'ConstellationEditor' });
  const rigel = (await centerEditorOnOrion(page))('rigel');
  const getLabelY = async () =>
    (await page.getByTestId('drawing-chart').getByText('Mintaka').last().boundingBox()).y;
  const initialDistance = rigel.y - (await getLabelY());
  await pinchOut(page, rigel.y);
  await expect.poll(getLabelY).toBeLessThan(rigel.y - 2 * initialDistance);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a name with emoji, right-to-left text, markup and placeholders stays text', async ({
  page,
}) => {
  const name = '🫖 إبريق <b>x</b> {{name}} $t(save) $&';
  await openApp(page, { route: 'MyConstellations' });
  await createConstellation(page, name);
  await expect(page.getByText(name, { exact: true })).toBeVisible();
  await getButton(page, `Delete ${name}`).click();
  await expect(getHeading(page, `Delete “${name}”?`)).toBeVisible();
});

test('a saved view returns after a restart with its place, time, direction and layers', async ({
  page,
}) => {
  const preset = resolveSkyPreset({
    placeId: 'stonehenge',
    viewpointId: 'centre',
    moment: { year: -2499, season: 'juneSolstice', event: 'rise', offsetMinutes: 2 },
    camera: { azDeg: 55, altDeg: 7, fovDeg: 48 },
    layers: { ecliptic: true },
  });
  await openApp(page, { preset });
  const viewpointButton = page.getByRole('button', { name: /viewpoint/i });
  const expectedViewpoint = await viewpointButton.getAttribute('aria-label');
  await expectSkyDirection(page, { azimuthDeg: 55, altitudeDeg: 7 }, 0);
  await getButton(page, 'Save view').click();
  await expect(getNameField(page)).toHaveValue('Sunrise, Stonehenge');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/^Saved/);

  // A new page load without the preset.
  await openApp(page, SAVED_VIEWS_OPTIONS);
  await clickButton(page, /^Sunrise, Stonehenge.*2500 BC/);
  await expectSkyDirection(page, { azimuthDeg: 55, altitudeDeg: 7 }, 0);
  await expect(viewpointButton).toHaveAccessibleName(expectedViewpoint);
  await expect(page.getByRole('button', { name: /^Change date and time/ })).toContainText(
    '2500 BC',
  );
  await getButton(page, 'Layers').click();
  await expect(page.getByRole('switch', { name: 'Ecliptic' })).toBeChecked();
});

test('a swipe asks before it deletes a saved view', async ({ page }) => {
  const records = indexRecords({ savedViews: [createSavedView()] });
  await openApp(page, { ...SAVED_VIEWS_OPTIONS, records });
  const row = page.getByRole('button', { name: /^Orion, Amesbury/ });
  const { y } = await row.boundingBox();
  const swipeRow = () => dragPointer(page, { x: 300, y: y + 40 }, { x: 120, y: y + 40 });
  await swipeRow();
  await getButton(page, 'Cancel').click();
  await expect(row).toBeVisible();

  await swipeRow();
  await getButton(page, 'Delete').click();
  await expect(row).toHaveCount(0);
  await restartApp(page);
  await expect(getHeading(page, 'Keep a sky you love')).toBeVisible();
});

test('a saved view before 3000 BC opens the Pro screen on the free tier', async ({ page }) => {
  const records = indexRecords({ savedViews: [createSavedView({ jd: 0 })] });
  await openApp(page, { ...SAVED_VIEWS_OPTIONS, records });
  await clickButton(page, /4713 BC.*needs Pro/);
  await expect(getHeading(page, 'Thuban Pro')).toBeVisible();
});

test('the 201st view is refused with a message that leads to the list', async ({ page }) => {
  await openApp(page, {
    route: 'SkyView',
    records: indexRecords({ savedViews: createSavedViews(200) }),
  });
  await getButton(page, 'Save view').click();
  await expect(page.getByText(/^You have 200 saved views/)).toBeVisible();
  await getButton(page, 'Open list').click();
  await expect(page.getByRole('button', { name: /^View 200,/ })).toBeVisible();
});

test('the cells of a long list touch, so that it mounts only the rows nearby', async ({ page }) => {
  const records = indexRecords({ savedViews: createSavedViews(2) });
  await openApp(page, { ...SAVED_VIEWS_OPTIONS, records });
  const cells = page.getByTestId('saved-view-list').locator('> div > div');
  const [first, second] = await Promise.all([0, 1].map((index) => cells.nth(index).boundingBox()));
  expect(second.y).toBe(first.y + first.height);
});

test('Save stays in view in the space that a keyboard leaves on a small phone', async ({
  page,
}) => {
  await openApp(page, { tab: 'Sky', fontScale: 1.3 });
  await getButton(page, 'Save view').click();
  await page.setViewportSize({ width: 360, height: 300 });
  await getNameField(page).fill('');
  await getNameField(page).press('Enter');

  await expect(page.getByText('Give it a name first.')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Save')).toBeInViewport({ ratio: 1 });
});
