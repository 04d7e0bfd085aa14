import {
  computeSeparationDeg,
  computeStarPosition,
  convertEpochYearToJulianDay,
  convertEquatorialToVector,
} from '../../astronomy';
import { memoizeByKey } from '../../astronomy/memoizeByKey';
import { getBrightStars, getStar } from '../../content/stars';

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

// No corner of the picture is ever farther than this from the sighting's star.
const FIELD_RADIUS_DEG = 85;
const FIELD_MAGNITUDE_LIMIT = 4.6;

/** Lists the stars that can share the picture with star `hip`, brightest first. */
export const listFieldStars = memoizeByKey((hip) => {
  const getDirection = (star) => convertEquatorialToVector(star.raJ2000, star.decJ2000);
  const center = getDirection(getStar(hip));
  return getBrightStars(FIELD_MAGNITUDE_LIMIT).filter(
    (star) => computeSeparationDeg(getDirection(star), center) < FIELD_RADIUS_DEG,
  );
});

/** Returns the star's position of date and its airless altitude on the southern meridian. */
export function computeCulmination({ hip, latitudeDeg }, year) {
  const jdTt = convertEpochYearToJulianDay(year);
  const { raDeg, decDeg } = computeStarPosition(getStar(hip), jdTt);
  return { jdTt, raDeg, decDeg, altitudeDeg: 90 - latitudeDeg + decDeg };
}
