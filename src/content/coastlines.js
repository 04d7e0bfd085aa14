import { convertEquatorialToVector } from '../astronomy/vectors';
import coordinateRings from './generated/coastlines.json';

const coastlines = coordinateRings.map((ring) =>
  ring.map(([lon, lat]) => convertEquatorialToVector(lon, lat)),
);

/** Returns each land mass as a clockwise ring of unit vectors: x at longitude 0, z north. */
export function getCoastlines() {
  return coastlines;
}
