import { normalizeDegrees } from './angles';
import { convertEpochYearToJulianDay } from './calendar';
import {
  computePrecessionMatrix,
  convertJ2000EclipticToEquatorial,
  createFrameMatrix,
} from './precession';
import { convertVectorToEquatorial, transformVector } from './vectors';

// The J2000 longitude at which the ecliptic enters each constellation, by the IAU boundaries.
const ENTRY_LONGITUDES_DEG = [
  ['Ari', 28.69],
  ['Tau', 53.42],
  ['Gem', 90.14],
  ['Cnc', 117.99],
  ['Leo', 138.04],
  ['Vir', 173.85],
  ['Lib', 217.81],
  ['Sco', 241.04],
  ['Oph', 247.64],
  ['Sgr', 266.24],
  ['Cap', 299.66],
  ['Aqr', 327.49],
  ['Psc', 351.65],
];

export const ECLIPTIC_SECTORS = ENTRY_LONGITUDES_DEG.map(([constellationId, startDeg], index) => {
  const [, endDeg] = ENTRY_LONGITUDES_DEG[(index + 1) % ENTRY_LONGITUDES_DEG.length];
  return { constellationId, startDeg, spanDeg: normalizeDegrees(endDeg - startDeg) };
});

const ECLIPTIC_MATRIX = createFrameMatrix([1, 0, 0], convertJ2000EclipticToEquatorial([0, 0, 1]));

/** Converts a J2000 equatorial unit vector to J2000 ecliptic coordinates. */
export function convertToEcliptic(direction) {
  const { raDeg, decDeg } = convertVectorToEquatorial(transformVector(ECLIPTIC_MATRIX, direction));
  return { longitudeDeg: raDeg, latitudeDeg: decDeg };
}

/** Returns the March equinox of `year` among the stars: its J2000 longitude and its sector. */
export function computeEquinoxPosition(year) {
  const direction = computePrecessionMatrix(convertEpochYearToJulianDay(year)).slice(0, 3);
  const { longitudeDeg } = convertToEcliptic(direction);
  const sector = ECLIPTIC_SECTORS.find(
    ({ startDeg, spanDeg }) => normalizeDegrees(longitudeDeg - startDeg) <= spanDeg,
  );
  return { longitudeDeg, sector };
}
