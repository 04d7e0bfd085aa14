import { AMESBURY, SYDNEY } from '../../test/places';
import { parseJulianDay } from '../../test/time';
import { createAstronomicalTime } from './deltaT';
import { computeMoonAppearance } from './moonAppearance';

function computeAppearanceAt(isoText, observer) {
  return computeMoonAppearance(createAstronomicalTime(parseJulianDay(isoText)), observer);
}

// Meeus, Astronomical Algorithms, example 48.a: fraction 0.68, position angle 285.0° from north.
test('at the North Pole, where up is celestial north, the angle mirrors the position angle', () => {
  expect(
    computeAppearanceAt('1992-04-12T00:00Z', { lat: 90, lon: 0, elevationM: 0 }),
  ).toMatchObject({
    illuminatedFraction: expect.closeTo(0.68),
    brightLimbAngleDeg: expect.closeTo(360 - 285, 0),
  });
});

test.each([
  ['lower right in England', '2026-12-13T17:00Z', AMESBURY, 1],
  ['lower left in Sydney', '2026-12-13T10:00Z', SYDNEY, 2],
])('an evening crescent is lit at the %s', (_, isoText, observer, quadrantIndex) => {
  expect(Math.floor(computeAppearanceAt(isoText, observer).brightLimbAngleDeg / 90)).toBe(
    quadrantIndex,
  );
});

test('the midnight full Moon of June is upside down at 50° S', () => {
  const { northAngleDeg } = computeAppearanceAt('2027-06-19T14:15Z', { ...SYDNEY, lat: -50 });
  expect(Math.abs(northAngleDeg - 180)).toBeLessThan(10);
});
