import { normalizeSignedDegrees } from './angles';
import galacticAxes from './galacticAxes.json';
import { convertEquatorialToVector, convertVectorToEquatorial, transformVector } from './vectors';

const GALACTIC_MATRIX = galacticAxes.flat();

/** Returns the galactic coordinates of `star`, with `longitudeDeg` from −180 to 180. */
export function computeGalacticPosition({ raJ2000, decJ2000 }) {
  const direction = transformVector(GALACTIC_MATRIX, convertEquatorialToVector(raJ2000, decJ2000));
  const { raDeg, decDeg } = convertVectorToEquatorial(direction);
  return { longitudeDeg: normalizeSignedDegrees(raDeg), latitudeDeg: decDeg };
}
