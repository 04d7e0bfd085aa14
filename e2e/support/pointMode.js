import { expect, getButton } from './app';

/** Changes the fake sensors' state: the fields of dev/fakes/motion.js. */
export function setSensorState(page, changes) {
  return page.evaluate((state) => window.fakeSensors.setState(state), changes);
}

export function getSensorListenerCount(page) {
  return page.evaluate(() => window.fakeSensors.getListenerCount());
}

export async function enterPointMode(page) {
  await getButton(page, 'Point mode').click();
  await expect(page.getByTestId('reticle')).toBeVisible();
}

/** Returns the row of Search or of the alignment sheet for the object `name`. */
export function getObjectRow(page, name) {
  return page.getByRole('button', { name: new RegExp(`^${name}, (?!show details)`) });
}

export async function typeSearchQuery(page, query) {
  await page.getByRole('textbox', { name: 'Search the sky' }).fill(query);
}

export async function openSearch(page) {
  await getButton(page, 'Search').click();
}

export async function chooseSearchResult(page, query, name) {
  await openSearch(page);
  await typeSearchQuery(page, query);
  await getObjectRow(page, name).click();
}

/** Waits until the sky's accessible description gives this direction, within `toleranceDeg`. */
export async function expectSkyDirection(page, { azimuthDeg, altitudeDeg }, toleranceDeg = 1) {
  await expect(async () => {
    const description = await page.getByTestId('sky-canvas').getAttribute('aria-label');
    const [, azimuth, altitude] = description.replace('−', '-').match(/(\d+)°, altitude (-?\d+)°/);
    expect(Math.abs(azimuth - azimuthDeg), description).toBeLessThanOrEqual(toleranceDeg);
    expect(Math.abs(altitude - altitudeDeg), description).toBeLessThanOrEqual(toleranceDeg);
  }).toPass({ timeout: 45_000 });
}
