import { Body, DefineStar, Equator, Horizon } from 'astronomy-engine';
import { createEngineObserver, createEngineTime } from '../../test/astronomyEngine';
import { computeErrorArcmin, readReferenceTable } from '../../test/referenceTables';
import { convertEpochYearToJulianDay } from './calendar';
import { createAstronomicalTime } from './deltaT';
import { computeSkyMatrix } from './earthRotation';
import { computeStarPosition } from './stars';
import { convertEquatorialToVector, convertVectorToHorizontal, transformVector } from './vectors';

const VEGA_HIP = 91262;
const CATALOG_ROWS = readReferenceTable('star_catalog');

function getReferenceStar(hip) {
  const row = CATALOG_ROWS.find((candidate) => candidate.hip === hip);
  return {
    raJ2000: row.ra_deg,
    decJ2000: row.dec_deg,
    pmRa: row.pm_ra_cosdec_mas_per_yr,
    pmDec: row.pm_dec_mas_per_yr,
    parallaxMas: row.parallax_mas,
    radialVelocityKmS: row.radial_velocity_km_per_s,
  };
}

test('space motion and precession match ERFA within 0.1′ back to 15,000 BC', () => {
  for (const row of readReferenceTable('stars')) {
    const { raDeg, decDeg } = computeStarPosition(getReferenceStar(row.hip), row.jd_tt);
    expect(computeErrorArcmin([raDeg, decDeg], [row.ra_deg, row.dec_deg])).toBeLessThan(0.1);
  }
});

test('Vega is the pole star again around AD 14,000', () => {
  const jdTt = convertEpochYearToJulianDay(14000);
  expect(computeStarPosition(getReferenceStar(VEGA_HIP), jdTt).decDeg).toBeGreaterThan(83);
});

test('the sky matrix gives a star the altitude and azimuth of astronomy-engine', () => {
  const jdUt = 2461415.3;
  const observer = { lat: -33.87, lon: 151.21, elevationM: 0 };
  const engineArguments = [createEngineTime(jdUt), createEngineObserver(observer)];
  DefineStar(Body.Star1, 100 / 15, -16, 1000);
  const { ra, dec } = Equator(Body.Star1, ...engineArguments, true, true);
  const { azimuth, altitude } = Horizon(...engineArguments, ra, dec);

  const skyMatrix = computeSkyMatrix(createAstronomicalTime(jdUt), observer);
  const { azimuthDeg, altitudeDeg } = convertVectorToHorizontal(
    transformVector(skyMatrix, convertEquatorialToVector(100, -16)),
  );

  expect(computeErrorArcmin([azimuthDeg, altitudeDeg], [azimuth, altitude])).toBeLessThan(0.6);
});
