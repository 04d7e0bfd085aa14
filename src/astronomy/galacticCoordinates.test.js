import { getStar } from '../content/stars';
import { computeGalacticPosition } from './galacticCoordinates';

test.each([
  ['Vega', getStar(91262), 67.45, 19.24],
  ['Alpha Centauri', getStar(71683), -44.27, -0.68],
  ['Sagittarius A*', { raJ2000: 266.4168, decJ2000: -29.0078 }, -0.06, -0.05],
])('%s has its catalogued galactic coordinates', (_, star, longitudeDeg, latitudeDeg) => {
  expect(computeGalacticPosition(star)).toEqual({
    longitudeDeg: expect.closeTo(longitudeDeg, 1),
    latitudeDeg: expect.closeTo(latitudeDeg, 1),
  });
});
