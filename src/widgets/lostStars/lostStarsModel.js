import { computeStarPosition, convertEpochYearToJulianDay } from '../../astronomy';
import { getStar } from '../../content/stars';

const STONEHENGE = { monumentId: 'stonehenge', latitudeDeg: 51.18 };
const ATHENS = { monumentId: 'parthenon', latitudeDeg: 37.97 };
// `hip` is the star whose altitude is reported: Acrux, the foot of the Cross, and Alnilam.
const CRUX = { constellationId: 'Cru', hip: 60718 };
const ORION = { constellationId: 'Ori', hip: 26311 };

/** `topAltitudeDeg` is the altitude at the top edge of the picture. */
export const SIGHTINGS = {
  cruxAthens: { ...CRUX, ...ATHENS, topAltitudeDeg: 32 },
  cruxBritain: { ...CRUX, ...STONEHENGE, topAltitudeDeg: 36 },
  orionBritain: { ...ORION, ...STONEHENGE, topAltitudeDeg: 54 },
};

/** Returns the star's position of date and its airless altitude on the southern meridian. */
export function computeCulmination({ hip, latitudeDeg }, year) {
  const jdTt = convertEpochYearToJulianDay(year);
  const { raDeg, decDeg } = computeStarPosition(getStar(hip), jdTt);
  return { jdTt, raDeg, decDeg, altitudeDeg: 90 - latitudeDeg + decDeg };
}
