import { computeEngineNightSummary } from '../../../../test/engineNightSummary';
import { createRandomGenerator } from '../../../../test/random';
import { parseJulianDay } from '../../../../test/time';
import { computeTonight } from '../../../../test/tonight';
import { clampTime } from '../../../astronomy/night/intervals';
import { computeMoonPhaseState } from '../../../astronomy/night/moon';

const CASE_COUNT = 200;
const MINUTE_DAYS = 1 / 1440;

function createRandomCases() {
  const getRandomNumber = createRandomGenerator(3);
  const cases = [];
  while (cases.length < CASE_COUNT) {
    const place = { lat: getRandomNumber(-75, 75), lon: getRandomNumber(-180, 180), elevationM: 0 };
    const nowJdUt = parseJulianDay('2020-01-01T00:00:00Z') + getRandomNumber(0, 20 * 365);
    const expected = computeEngineNightSummary(nowJdUt, place);
    if (expected) cases.push({ place, nowJdUt, expected, actual: computeTonight(nowJdUt, place) });
  }
  return cases;
}

describe('against astronomy-engine, on 200 seeded places and dates', () => {
  const cases = createRandomCases();

  test('sunset and sunrise are within a minute', () => {
    for (const { actual, expected } of cases) {
      expect(Math.abs(actual.night.sunsetJdUt - expected.sunsetJdUt)).toBeLessThan(MINUTE_DAYS);
      expect(Math.abs(actual.night.sunriseJdUt - expected.sunriseJdUt)).toBeLessThan(MINUTE_DAYS);
    }
  });

  test('the illuminated fraction of the Moon is within 0.1% and its age within two minutes', () => {
    for (const { place, nowJdUt, actual, expected } of cases) {
      const { illuminatedFraction, ageDays } = computeMoonPhaseState(
        clampTime(actual.night, nowJdUt),
        place,
      );
      expect(Math.abs(illuminatedFraction - expected.moon.illuminatedFraction)).toBeLessThan(0.001);
      expect(Math.abs(ageDays - expected.moon.ageDays)).toBeLessThan(2 * MINUTE_DAYS);
    }
  });

  describe.each(['eveningPlanets', 'dawnPlanets'])('%s', (listName) => {
    const listedPairs = cases
      .flatMap(({ place, actual, expected }) =>
        actual[listName].map((planet) => ({
          place,
          planet,
          expected: expected[listName].find(({ id }) => id === planet.id),
        })),
      )
      .filter(({ expected }) => expected.isListed);

    test('holds the same planets, except within 0.1° of the threshold', () => {
      for (const { actual, expected } of cases) {
        const clearCases = expected[listName].filter(
          ({ altitudeDeg }) => Math.abs(altitudeDeg - 5) > 0.1,
        );
        const listedIds = actual[listName].map(({ id }) => id);
        expect(
          clearCases.filter(({ id, isListed }) => isListed !== listedIds.includes(id)),
        ).toEqual([]);
      }
    });

    test('has magnitudes within 0.3', () => {
      const errors = listedPairs.map(({ planet, expected }) =>
        Math.abs(planet.magnitude - expected.magnitude),
      );
      expect(errors.length).toBeGreaterThan(CASE_COUNT);
      expect(Math.max(...errors)).toBeLessThan(0.3);
    });

    test('gives the rise and set of the same pass below 55° of latitude', () => {
      for (const { planet, expected } of listedPairs.filter(
        ({ place }) => Math.abs(place.lat) < 55,
      )) {
        expect(planet.pass.events.map(({ jdUt }) => jdUt)).toEqual(
          expected.passTimes.map((jdUt) => expect.closeTo(jdUt, 3)),
        );
      }
    });

    test('puts Uranus and Neptune last', () => {
      for (const { actual } of cases) {
        const ranks = actual[listName].map(({ id }) => ['uranus', 'neptune'].indexOf(id));
        expect(ranks).toEqual([...ranks].sort((a, b) => a - b));
      }
    });
  });
});
