import { SearchLocalSolarEclipse } from 'astronomy-engine';
import { convertEngineTimeToJulianDay, createEngineObserver } from '../../test/astronomyEngine';
import { DALLAS, JAMAICA, NEW_YORK } from '../../test/places';
import { parseJulianDay } from '../../test/time';
import { computeLunarEclipse, computeSolarObscuration } from './eclipses';
import { computeBodyStates, createAstronomicalTime } from '.';

const ALBUQUERQUE = { lat: 35.08, lon: -106.65, elevationM: 0 };

function computeSunAndMoon(jdUt, observer) {
  const { sun, moon } = computeBodyStates(createAstronomicalTime(jdUt), observer);
  return [sun, moon];
}

test.each([
  ['total', '2024-04-01', DALLAS],
  ['partial', '2024-04-01', NEW_YORK],
  ['annular', '2023-10-01', ALBUQUERQUE],
])('the obscuration of a %s solar eclipse agrees with astronomy-engine', (kind, date, place) => {
  const expected = SearchLocalSolarEclipse(new Date(date), createEngineObserver(place));
  const bodies = computeSunAndMoon(convertEngineTimeToJulianDay(expected.peak.time), place);
  expect(expected.kind).toBe(kind);
  expect(computeSolarObscuration(...bodies)).toBeCloseTo(expected.obscuration, 2);
});

test('an ordinary new Moon eclipses nothing', () => {
  const bodies = computeSunAndMoon(parseJulianDay('2024-06-06T12:38Z'), DALLAS);
  expect(computeSolarObscuration(...bodies)).toBe(0);
});

test('the Moon is not in the shadow of the Earth during a solar eclipse', () => {
  expect(
    computeLunarEclipse(...computeSunAndMoon(parseJulianDay('2024-04-08T18:42Z'), DALLAS)),
  ).toBeNull();
});

test('an ordinary full Moon misses the shadow of the Earth', () => {
  expect(
    computeLunarEclipse(...computeSunAndMoon(parseJulianDay('2024-06-22T01:08Z'), DALLAS)),
  ).toBeNull();
});

test('the lunar eclipse of 1504 has umbral magnitude 1.096', () => {
  const { umbralMagnitude } = computeLunarEclipse(...computeSunAndMoon(2270453.5278, JAMAICA));
  expect(Math.abs(umbralMagnitude - 1.096)).toBeLessThan(0.015);
});
