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
