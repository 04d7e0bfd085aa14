import { EclipticGeoMoon, Illumination } from 'astronomy-engine';
import { createEngineTime, getEngineBody } from '../../test/astronomyEngine';
import {
  REFERENCE_ERAS,
  computeErrorArcmin,
  getRowObserver,
  getRowTime,
  readEraRows,
  readReferenceTable,
} from '../../test/referenceTables';
import { computeBodyState, computeEclipticPosition, computeHorizontalPosition } from './bodies';
import { J2000_JD } from './calendar';
import { createAstronomicalTime, createAstronomicalTimeFromTt } from './deltaT';
import { computeLunarNodeLongitude } from './moonTheory';
import { PLANET_NAMES } from './solarSystem';

const OBSERVER = { lat: 0, lon: 0, elevationM: 0 };
const TIME = createAstronomicalTime(2461420.25);

test.each(REFERENCE_ERAS)(
  'altitude and azimuth are within 1.5′ from $startYear to $endYear',
  (era) => {
    for (const row of readEraRows('horizontal', era)) {
      const { azimuthDeg, altitudeDeg } = computeHorizontalPosition(
        row.body,
        getRowTime(row),
        getRowObserver(row),
      );
      const expected = [row.azimuth_deg, row.altitude_deg];
      expect(computeErrorArcmin([azimuthDeg, altitudeDeg], expected)).toBeLessThan(1.5);
    }
  },
);

test.each(PLANET_NAMES)('the magnitude of %s is within 0.15 of the reference', (planet) => {
  for (const row of readReferenceTable('positions').filter(({ body }) => body === planet)) {
    const time = createAstronomicalTimeFromTt(row.jd_tt);
    const { magnitude } = computeBodyState(planet, time, OBSERVER);
    expect(Math.abs(magnitude - row.magnitude)).toBeLessThan(0.15);
  }
});

test.each(['moon', 'venus', 'mars'])('the phase of %s matches astronomy-engine', (body) => {
  const expected = Illumination(getEngineBody(body), createEngineTime(TIME.jdUt));
  const { illuminatedFraction } = computeBodyState(body, TIME, OBSERVER);
  expect(illuminatedFraction).toBeCloseTo(expected.phase_fraction, 3);
});

test('the ecliptic position of the Moon matches astronomy-engine', () => {
  const { lon, lat } = EclipticGeoMoon(createEngineTime(TIME.jdUt));
  const { longitudeDeg, latitudeDeg } = computeEclipticPosition('moon', TIME.jdTt);
  expect(computeErrorArcmin([longitudeDeg, latitudeDeg], [lon, lat])).toBeLessThan(0.3);
});

test('the mean lunar node is at its IERS longitude at J2000', () => {
  expect(computeLunarNodeLongitude(J2000_JD)).toBeCloseTo(125.0446, 2);
});

test('rejects an unknown body', () => {
  expect(() => computeBodyState('pluto', TIME, OBSERVER)).toThrow(/body must be one of.*got pluto/);
});
