// Each expected value is a figure quoted in the text of a lesson.
import { computeStateAtMoment } from '../../test/objectStates';
import { AMESBURY } from '../../test/places';
import {
  MINUTES_PER_DAY,
  computeBodyStates,
  computeObliquity,
  computeStarPosition,
  convertEpochYearToJulianDay,
  createAstronomicalTime,
} from '../astronomy';
import { computeTransitAltitude } from '../astronomy/diurnalCircle';
import { computeSolarObscuration } from '../astronomy/eclipses';
import { ECLIPTIC_SECTORS } from '../astronomy/eclipticSectors';
import { computeOrbitalElements } from '../astronomy/orbitalCycles';
import { getSitePlace } from './sites';
import { resolveMoment } from './skyMoments';
import { getNamedStars } from './stars';

const LATITUDES_DEG = { Athens: 37.97, Stonehenge: 51.18 };
const CROSS_STAR_NAMES = ['Acrux', 'Mimosa', 'Gacrux', 'Imai'];
const METERS_PER_DEGREE_OF_LATITUDE = 110750;

const findStar = (name) => getNamedStars().find((star) => star.name === name);

function computeDeclinationDeg(starName, year) {
  return computeStarPosition(findStar(starName), convertEpochYearToJulianDay(year)).decDeg;
}

function isEverAboveHorizon(starName, year, placeName) {
  return (
    computeTransitAltitude(computeDeclinationDeg(starName, year), LATITUDES_DEG[placeName]) > 0
  );
}

describe('lost-stars', () => {
  test.each([
    ['Stonehenge', -2899, 4],
    ['Stonehenge', -2599, 3],
    ['Stonehenge', -1499, 1],
    ['Stonehenge', -999, 0],
    ['Athens', -199, 4],
    ['Athens', 200, 3],
    ['Athens', 2026, 0],
  ])('at %s in the year %i, %i stars of the Cross rise', (placeName, year, expectedCount) => {
    const risingNames = CROSS_STAR_NAMES.filter((name) =>
      isEverAboveHorizon(name, year, placeName),
    );
    expect(risingNames).toHaveLength(expectedCount);
  });

  test('the Cross has sunk by about 30° in 6,000 years', () => {
    const dropDeg = computeDeclinationDeg('Acrux', -4000) - computeDeclinationDeg('Acrux', 2000);
    expect(Math.abs(dropDeg - 30)).toBeLessThan(2);
  });

  test('Sirius does not rise in Britain at the end of the ice age', () => {
    expect(isEverAboveHorizon('Sirius', -9700, 'Stonehenge')).toBe(false);
  });
});

test('pole-drift: Orion was about 13° lower in the pyramid age', () => {
  const riseDeg = computeDeclinationDeg('Alnitak', 2026) - computeDeclinationDeg('Alnitak', -2499);
  expect(riseDeg).toBeCloseTo(13, 0);
});

test.each([
  ['Vir', 44],
  ['Sco', 7],
])('zodiac-ages: %s spans about %i° of the ecliptic', (id, expectedDeg) => {
  const { spanDeg } = ECLIPTIC_SECTORS.find(({ constellationId }) => constellationId === id);
  expect(spanDeg).toBeCloseTo(expectedDeg, 0);
});

describe('orbit-cycles', () => {
  function computePerihelionExcessPercent(year) {
    const { eccentricity } = computeOrbitalElements(year);
    return 100 * (((1 + eccentricity) / (1 - eccentricity)) ** 2 - 1);
  }

  test('the tropic moves about 14 m a year', () => {
    const [startDeg, endDeg] = [2026, 2027].map((year) =>
      computeObliquity(convertEpochYearToJulianDay(year)),
    );
    expect((startDeg - endDeg) * METERS_PER_DEGREE_OF_LATITUDE).toBeCloseTo(14, 0);
  });

  test('perihelion has 7% more sunlight than aphelion today', () => {
    expect(computePerihelionExcessPercent(2026)).toBeCloseTo(7, 0);
  });

  test('perihelion had over 20% more sunlight 200,000 years ago', () => {
    expect(computePerihelionExcessPercent(-198000)).toBeGreaterThan(20);
  });
});

describe('lunar-standstill', () => {
  test('the full Moon of June 2025 culminates at about 10° at Stonehenge', () => {
    const moment = { year: 2025, month: 6, day: 12, event: 'transit' };
    expect(computeStateAtMoment('moon', moment, AMESBURY).apparentAltitudeDeg).toBeCloseTo(10, 0);
  });

  test.each([
    [61, 'found'],
    [62, 'alwaysUp'],
  ])('at latitude %i° the moonset of 7 March 2025 has the outcome %s', (lat, expectedOutcome) => {
    const moment = { year: 2025, month: 3, day: 7, event: 'set', objectId: 'moon' };
    expect(resolveMoment(moment, { ...AMESBURY, lat }).outcome).toBe(expectedOutcome);
  });
});

test.each([-3, 3])(
  'saros: the eclipse of 2027 is total at Luxor %i minutes from maximum',
  (minutes) => {
    const place = getSitePlace('karnak');
    const moment = {
      year: 2027,
      month: 8,
      day: 2,
      event: 'closestApproach',
      objectIds: ['sun', 'moon'],
    };
    const time = createAstronomicalTime(
      resolveMoment(moment, place).jdUt + minutes / MINUTES_PER_DAY,
    );
    const { sun, moon } = computeBodyStates(time, place);
    expect(computeSolarObscuration(sun, moon)).toBe(1);
  },
);

test('pleiades: the seventh star is half as bright as the sixth', () => {
  const magnitudeDifference = findStar('Pleione').mag - findStar('Taygeta').mag;
  expect(10 ** (-0.4 * magnitudeDifference)).toBeCloseTo(0.5, 1);
});
