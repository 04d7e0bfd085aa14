import { computeGleamAzimuth } from './gleamAzimuth';

test.each([23.44, -23.44])('there is no gleam at 70° N and declination %d°', (declinationDeg) => {
  const request = { body: 'sun', event: 'rise', declinationDeg, latitudeDeg: 70 };
  expect(computeGleamAzimuth(request)).toBeNull();
});
