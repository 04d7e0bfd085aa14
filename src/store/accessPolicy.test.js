import { setUpFakeAnimationFrames } from '../../test/animationFrames';
import { createTestStore } from '../../test/createTestStore';
import { FREE_SITE_IDS } from '../../test/places';
import { createRandomSkyGenerator } from '../../test/randomSky';
import { getLocalDateTime } from '../utils/localTime';
import { STEP_UNITS } from '../utils/timeTravel';
import { selectViewedPlace } from './selectors';
import { startTimeDriver } from './timeDriver';

const FREE_TIER = { name: 'free', pro: false, earliestYear: -2999, earliestJdUt: 625673.5 };
const PRO_TIER = { name: 'Pro', pro: true, earliestYear: -14999, earliestJdUt: -3757326.5 };
const ACTION_COUNT = 1000;
const FRAME_DURATION_MS = 100;

function createRandomActions(state, random, { earliestJdUt, earliestYear }) {
  const { getRandomNumber, getRandomElement, getRandomJdUt, getRandomPlace } = random;
  const getJdUt = () =>
    getRandomElement([getRandomJdUt(), earliestJdUt + getRandomNumber(-100, 800)]);
  const getYear = () =>
    Math.round(
      getRandomElement([getRandomNumber(-16000, 2100), earliestYear + getRandomNumber(-2, 2)]),
    );
  const getOptions = () => ({ isAnimated: getRandomElement([true, false]) });
  const getDirection = () => getRandomElement([-1, -1, 1]);
  return [
    () => state.setTime(getJdUt()),
    () => state.travelToTime(getJdUt()),
    () => state.openEventTime(getJdUt(), getOptions()),
    () => state.setYear(getYear(), getOptions()),
    () => state.setStepUnit(getRandomElement(STEP_UNITS)),
    () => state.stepTime(getDirection()),
    () => state.startPlayback(getDirection()),
    () => state.applySkyPreset({ jd: getJdUt(), place: getRandomPlace() }, getOptions()),
    () => state.visitPlace(getRandomPlace()),
    () => state.setHomePlace(getRandomPlace()),
    () => state.returnHome(),
    () => state.returnToNow(getOptions()),
    () => state.suspendSkyView(),
    () => state.resumeSkyView(),
  ];
}

/** Resolves to the { year, place } shown after each random action and in the frames that follow. */
async function listShownSkies(tier) {
  const { store } = await createTestStore({ pro: tier.pro });
  const stopTimeDriver = startTimeDriver(store, { isMotionReduced: false });
  const random = createRandomSkyGenerator(11);
  const actions = createRandomActions(store.getState(), random, tier);
  const skies = [];

  for (let actionIndex = 0; actionIndex < ACTION_COUNT; actionIndex += 1) {
    random.getRandomElement(actions)();
    for (let frameCount = random.getRandomElement([1, 5, 13]); frameCount > 0; frameCount -= 1) {
      const place = selectViewedPlace(store.getState());
      skies.push({ actionIndex, year: getLocalDateTime(store.getState().jdUt, place).year, place });
      jest.advanceTimersByTime(FRAME_DURATION_MS);
    }
  }
  stopTimeDriver();
  return skies;
}

setUpFakeAnimationFrames(FRAME_DURATION_MS);

test.each([FREE_TIER, PRO_TIER])(
  'no sequence of actions shows a $name user a year outside the range',
  async (tier) => {
    const isInRange = ({ year }) => year >= tier.earliestYear && year <= 2027;
    expect((await listShownSkies(tier)).find((sky) => !isInRange(sky))).toBeUndefined();
  },
);

test('no sequence of actions shows a free user a Pro site', async () => {
  const places = (await listShownSkies(FREE_TIER)).map(({ place }) => place);
  const siteIds = places.filter(({ source }) => source === 'site').map(({ id }) => id);
  expect(new Set(siteIds)).toEqual(new Set(FREE_SITE_IDS));
});
