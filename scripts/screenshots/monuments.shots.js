import { resolveSkyPreset } from '../../src/content/skyPresets';
import { defineScreenshot } from './defineScreenshot';

function createOptions(placeId, viewpointId, moment) {
  return { pro: true, preset: resolveSkyPreset({ placeId, viewpointId, moment }) };
}

defineScreenshot(
  'monument-sunrise',
  createOptions('stonehenge', 'centre', {
    year: -2499,
    season: 'juneSolstice',
    event: 'rise',
    offsetMinutes: 4,
  }),
);

defineScreenshot(
  'monument-not-built',
  createOptions('giza', 'overview', { year: -10499, season: 'marchEquinox', hour: 22 }),
  async (page, capture) => {
    await capture('outline');
    await page.getByRole('button', { name: /^Viewpoint/ }).click();
  },
);
