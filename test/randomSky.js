import { getSitePlace, getSites } from '../src/content/sites';
import { KIRITIMATI } from './places';
import { createRandomGenerator } from './random';
import { TEST_NOW_JD_UT } from './time';

// 2 January 15,000 BC, which is within the date range at every longitude.
const EARLIEST_JD_UT = -3757325.5;

// The ends of the range, Julian Day 0, 1 January AD 1, the calendar reform and 1 January 1970.
const BOUNDARY_TIMES_JD_UT = [EARLIEST_JD_UT, TEST_NOW_JD_UT, 0, 1721423.5, 2299160.5, 2440587.5];

const createPlace = ([lat, lon]) => ({
  id: 'manual',
  name: `${lat}, ${lon}`,
  lat,
  lon,
  elevationM: 0,
  source: 'manual',
});

// The poles, the polar circles, the equator and both sides of the date line.
const BOUNDARY_PLACES = [
  [90, 0],
  [-90, 180],
  [89.9, -180],
  [66.56, 180],
  [-66.56, -180],
  [0, 180],
  [0, 0],
]
  .map(createPlace)
  .concat(KIRITIMATI);

/** Returns seeded generators over the whole date range and globe that favour their boundaries. */
export function createRandomSkyGenerator(seed) {
  const getRandomNumber = createRandomGenerator(seed);
  const getRandomElement = (values) => values[Math.floor(getRandomNumber(0, values.length))];

  return {
    getRandomNumber,
    getRandomElement,
    getRandomJdUt: () =>
      getRandomNumber() < 0.25
        ? getRandomElement(BOUNDARY_TIMES_JD_UT)
        : getRandomNumber(EARLIEST_JD_UT, TEST_NOW_JD_UT),
    getRandomPlace: () =>
      getRandomElement([
        getRandomElement(BOUNDARY_PLACES),
        getSitePlace(getRandomElement(getSites()).id),
        createPlace([getRandomNumber(-90, 90), getRandomNumber(-180, 180)]),
      ]),
  };
}

/** Returns `count` seeded { jdUt, place }. */
export function listRandomSkies(seed, count) {
  const { getRandomJdUt, getRandomPlace } = createRandomSkyGenerator(seed);
  return Array.from({ length: count }, () => ({ jdUt: getRandomJdUt(), place: getRandomPlace() }));
}

/** Like listRandomSkies, with times that a phone's clock can show: the next ten years. */
export function listRandomNights(seed, count) {
  const { getRandomNumber, getRandomPlace } = createRandomSkyGenerator(seed);
  return Array.from({ length: count }, () => ({
    jdUt: TEST_NOW_JD_UT + getRandomNumber(0, 3650),
    place: getRandomPlace(),
  }));
}
