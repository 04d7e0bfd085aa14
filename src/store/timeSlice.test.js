import { setUpFakeAnimationFrames } from '../../test/animationFrames';
import { createTestStore } from '../../test/createTestStore';
import { AMESBURY, NEW_YORK } from '../../test/places';
import { TEST_NOW_JD_UT, parseJulianDay } from '../../test/time';
import { computeHorizontalPosition, createAstronomicalTime } from '../astronomy';
import { convertLocalToJulianDay, getLocalDateTime } from '../utils/localTime';
import { selectTargetJdUt, selectViewedPlace } from './selectors';
import { startTimeDriver } from './timeDriver';

function getDisplayedTime(store) {
  return getLocalDateTime(selectTargetJdUt(store.getState()), selectViewedPlace(store.getState()));
}

function getSunAltitudeDeg({ jdUt }) {
  return computeHorizontalPosition('sun', createAstronomicalTime(jdUt), AMESBURY).altitudeDeg;
}

async function createStoreAt(fields, options) {
  const { store } = await createTestStore(options);
  store.getState().setTime(convertLocalToJulianDay(fields, store.getState().settings.place));
  return store;
}

test.each([
  [{ year: 1, month: 1, day: 1 }, 'day', -1, { year: 0, month: 12, day: 31 }],
  [{ year: 1582, month: 10, day: 4 }, 'day', 1, { day: 15, calendar: 'gregorian' }],
  [{ year: 2026, month: 3, day: 28, hour: 21 }, 'day', 1, { day: 29, hour: 21 }],
  [{ year: 2024, month: 2, day: 29 }, 'year', -1, { year: 2023, month: 2, day: 28 }],
  [{ year: 1583, month: 10, day: 10 }, 'year', -1, { year: 1582, month: 10, day: 4 }],
  [{ year: 1950, month: 6, day: 1 }, 'century', -1, { year: 1850 }],
  [{ year: 2020, month: 1, day: 1 }, 'minute', -1, { year: 2019, hour: 23, minute: 59 }],
])('from %j, one %s step in direction %p shows %j', async (start, unit, direction, expected) => {
  const store = await createStoreAt(start);
  store.getState().setStepUnit(unit);
  store.getState().stepTime(direction);
  expect(getDisplayedTime(store)).toMatchObject(expected);
});

describe('time range', () => {
  test('the free tier stops at local midnight on 1 January 3000 BC', async () => {
    const store = await createStoreAt({ year: -3500, month: 6, day: 1 }, { home: NEW_YORK });
    expect(getDisplayedTime(store)).toMatchObject({ year: -2999, month: 1, day: 1, hour: 0 });
  });

  test('a locked year reports the free limit', async () => {
    const { store } = await createTestStore();
    store.getState().setYear(-12999);
    expect([getDisplayedTime(store).year, store.getState().reachedTimeLimit]).toEqual([
      -2999,
      'free',
    ]);
  });

  test('Pro stops in 15,000 BC', async () => {
    const store = await createStoreAt({ year: -16000, month: 6, day: 1 }, { pro: true });
    expect(getDisplayedTime(store)).toMatchObject({ year: -14999, month: 1, day: 1 });
  });

  test('the future stops at the next sunrise', async () => {
    const store = await createStoreAt({ year: 2030, month: 1, day: 1 });
    expect(getDisplayedTime(store)).toMatchObject({ year: 2026, month: 12, day: 15, hour: 8 });
  });

  test('the day of an upcoming event can be played', async () => {
    const { store } = await createTestStore();
    store.getState().applySkyPreset({ jd: parseJulianDay('2026-12-21T08:00Z') });
    store.getState().setTime(parseJulianDay('2026-12-21T22:00Z'));
    expect(getDisplayedTime(store)).toMatchObject({ day: 21, hour: 22 });
  });
});

describe('era travel', () => {
  const YEARS = Array.from({ length: 171 }, (_, index) => 2001 - 100 * index);

  test('shows each requested year', async () => {
    const store = await createStoreAt({ year: 2025, month: 12, day: 31, hour: 23 }, { pro: true });
    const displayedYears = YEARS.map((year) => {
      store.getState().setYear(year);
      return getDisplayedTime(store).year;
    });
    expect(displayedYears).toEqual(YEARS);
  });

  test('holds the Sun within 1.5° of its altitude at dusk', async () => {
    const store = await createStoreAt({ year: 2025, month: 4, day: 10, hour: 21 }, { pro: true });
    const initialAltitudeDeg = getSunAltitudeDeg(store.getState());
    for (const year of YEARS) {
      store.getState().setYear(year);
      expect(Math.abs(getSunAltitudeDeg(store.getState()) - initialAltitudeDeg)).toBeLessThan(1.5);
    }
  });
});

describe('time driver', () => {
  setUpFakeAnimationFrames(20);

  async function createDrivenStore({ isMotionReduced = false } = {}) {
    const store = await createStoreAt({ year: 2020, month: 1, day: 10, hour: 0 });
    startTimeDriver(store, { isMotionReduced });
    return store;
  }

  test('hour playback moves one hour in two seconds', async () => {
    const store = await createDrivenStore();
    store.getState().startPlayback(1);
    jest.advanceTimersByTime(2020);
    expect(getDisplayedTime(store)).toMatchObject({ day: 10, hour: 1, minute: 0 });
  });

  test('century playback pauses at the free limit', async () => {
    const store = await createDrivenStore();
    store.getState().setStepUnit('century');
    store.getState().startPlayback(-1);
    jest.advanceTimersByTime(30_000);
    expect([getDisplayedTime(store).year, store.getState().playback.isPlaying]).toEqual([
      -2999,
      false,
    ]);
  });

  test('a jump of 4,500 years from midnight shows no daylight on the way', async () => {
    const store = await createDrivenStore();
    const altitudesDeg = [];
    store.subscribe((state) => altitudesDeg.push(getSunAltitudeDeg(state)));
    store.getState().setYear(-2499, { isAnimated: true });
    jest.advanceTimersByTime(2000);
    expect(altitudesDeg.length).toBeGreaterThan(20);
    expect(Math.max(...altitudesDeg)).toBeLessThan(-18);
  });

  test('Now returns to the time of the clock', async () => {
    const store = await createDrivenStore();
    store.getState().returnToNow();
    jest.advanceTimersByTime(2000);
    expect(store.getState().jdUt).toBeCloseTo(TEST_NOW_JD_UT, 7);
  });

  test('no frame is requested after a transition ends', async () => {
    const store = await createDrivenStore();
    store.getState().stepTime(1);
    jest.advanceTimersByTime(2000);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('reduced motion completes a jump in one frame', async () => {
    const store = await createDrivenStore({ isMotionReduced: true });
    store.getState().travelToTime(2451545);
    jest.advanceTimersByTime(20);
    expect(store.getState().jdUt).toBe(2451545);
  });
});
