import { getButton } from '../../e2e/support/app';
import { enterPointMode, setSensorState } from '../../e2e/support/pointMode';
import { chooseSearchResult, getObjectRow } from '../../e2e/support/search';
import { defineScreenshot } from './defineScreenshot';

const BETELGEUSE_POSE = '118,31,8';
const RETURNING_USER = { hasSeenDriftHint: true };

defineScreenshot('point', { tab: 'Sky', pose: BETELGEUSE_POSE }, async (page, capture) => {
  await enterPointMode(page);
  await getButton(page, 'Betelgeuse, show details').waitFor();
  await capture('hint');
  await setSensorState(page, { isNearMagnet: true });
  await page.getByText('Calibrate the compass').waitFor();
  await capture('calibration');
  await getButton(page, 'Dismiss compass warning').click();
  await getButton(page, 'Betelgeuse, show details').click();
  await page.getByText('In the circle').waitFor();
  await capture('selected');
  await setSensorState(page, { isSilent: true });
  await page.getByRole('alert').waitFor();
});

defineScreenshot(
  'point-align',
  { tab: 'Sky', pose: '105,5', settings: RETURNING_USER },
  async (page, capture) => {
    await enterPointMode(page);
    await getButton(page, 'Align on an object').click();
    await capture('targets');
    await getObjectRow(page, 'Betelgeuse').click();
    await capture('aiming');
    await getButton(page, 'Tap to align').click();
    await capture('refused');
    await setSensorState(page, { altitudeDeg: 31 });
    await page.getByLabel(/altitude 31°/).waitFor();
    await getButton(page, 'Tap to align').click();
  },
);

defineScreenshot(
  'point-guide',
  { tab: 'Sky', pose: '200,-50', settings: RETURNING_USER },
  async (page, capture) => {
    await enterPointMode(page);
    await page.getByText('Raise your phone to the sky').waitFor();
    await capture('ground');
    await setSensorState(page, { altitudeDeg: 40 });
    await chooseSearchResult(page, 'vega', 'Vega');
    await page.getByText('Turn right').waitFor();
    await capture('turn');
    await chooseSearchResult(page, 'venus', 'Venus');
    await page.getByText('Below the horizon').waitFor();
  },
);

defineScreenshot(
  'point-day',
  { tab: 'Sky', now: '2026-07-14T08:00:00Z', settings: RETURNING_USER },
  async (page, capture) => {
    await enterPointMode(page);
    await chooseSearchResult(page, 'sun', 'Sun');
    await capture('sun');
    await getButton(page, 'Align on an object').click();
  },
);

defineScreenshot(
  'point-other-sky',
  {
    preset: { jd: 808645.3, placeId: 'giza', azDeg: 180, altDeg: 20, fovDeg: 80 },
    route: 'SkyView',
    pose: '180,20',
    settings: { ...RETURNING_USER, headingOffsetDeg: -12 },
  },
  async (page, capture) => {
    await enterPointMode(page);
    await capture('site');
    await chooseSearchResult(page, 'rigel', 'Rigel');
    await page.getByText('Aim higher').waitFor();
  },
);
