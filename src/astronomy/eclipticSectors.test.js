import {
  Constellation,
  EquatorFromVector,
  RotateVector,
  Rotation_ECL_EQJ,
  Spherical,
  VectorFromSphere,
} from 'astronomy-engine';

import { ECLIPTIC_SECTORS, computeEquinoxPosition } from './eclipticSectors';

function findReferenceConstellation(longitudeDeg) {
  const ecliptic = VectorFromSphere(new Spherical(0, longitudeDeg, 1), 0);
  const { ra, dec } = EquatorFromVector(RotateVector(Rotation_ECL_EQJ(), ecliptic));
  return Constellation(ra, dec).symbol;
}

// The crossings of the IAU boundaries given by Jean Meeus.
test.each([
  [-1865, 'Tau', 'Ari'],
  [-67, 'Ari', 'Psc'],
  [2597, 'Psc', 'Aqr'],
])('within 15 years of %d the equinox passes from %s into %s', (year, previousId, nextId) => {
  const ids = [year - 15, year + 15].map(
    (sampleYear) => computeEquinoxPosition(sampleYear).sector.constellationId,
  );
  expect(ids).toEqual([previousId, nextId]);
});

test.each(ECLIPTIC_SECTORS)(
  'both ends of $constellationId are inside its IAU boundary',
  ({ constellationId, startDeg, spanDeg }) => {
    const ends = [startDeg + 0.02, startDeg + spanDeg - 0.02];
    expect(ends.map(findReferenceConstellation)).toEqual([constellationId, constellationId]);
  },
);
