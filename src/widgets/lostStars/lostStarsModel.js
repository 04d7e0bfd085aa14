import {
  DEG_TO_RAD,
  RAD_TO_DEG,
  computeSeparationDeg,
  computeStarPosition,
  convertEpochYearToJulianDay,
  convertEquatorialToVector,
} from '../../astronomy';
import { memoizeByKey } from '../../astronomy/memoizeByKey';
import { getConstellations } from '../../content/constellations';
import { getBrightStars, getStar } from '../../content/stars';

export const YEAR_RANGE = { minimum: -11999, maximum: 15000 };
export const PICTURE_HEIGHT = 238;

const LOWEST_HORIZON_Y = 188;

const STONEHENGE = { monumentId: 'stonehenge', latitudeDeg: 51.18, builtYear: -2499 };
const ATHENS = { monumentId: 'parthenon', latitudeDeg: 37.97, builtYear: -431 };
// `hip` is the star whose altitude is reported: Acrux, the foot of the Cross, and Alnilam. The
// picture keeps `marginDeg` of sky under it.
const CRUX = { constellationId: 'Cru', hip: 60718, marginDeg: 3.5, labelOffset: { x: 32, y: -24 } };
const ORION = { constellationId: 'Ori', hip: 26311, marginDeg: 13, labelOffset: { x: 42, y: -9 } };

/** `unitsPerDegree` is the picture's scale at the horizon, and `altitudeRangeDeg` the plot's range. */
export const SIGHTINGS = {
  cruxAthens: { ...CRUX, ...ATHENS, unitsPerDegree: 5.6, altitudeRangeDeg: [-30, 24] },
  cruxBritain: { ...CRUX, ...STONEHENGE, unitsPerDegree: 4.7, altitudeRangeDeg: [-43, 11] },
  orionBritain: { ...ORION, ...STONEHENGE, unitsPerDegree: 2.9, altitudeRangeDeg: [-17, 39] },
};

// By `hip`: no corner of the picture is ever farther than this from the star.
const FIELD_RADII_DEG = { [CRUX.hip]: 58, [ORION.hip]: 82 };
const FIELD_MAGNITUDE_LIMIT = 4.6;
// Constellations are outlined if their centre is this near to the sighting's star.
const NEIGHBOUR_RADIUS_DEG = 32;

/** Returns the `stars`, brightest first, and the neighbouring constellation `lines` around `hip`. */
export const getStarField = memoizeByKey((hip) => {
  const getDirection = ({ raJ2000, decJ2000 }) => convertEquatorialToVector(raJ2000, decJ2000);
  const centerStar = getStar(hip);
  const computeOffsetDeg = (object) =>
    computeSeparationDeg(getDirection(object), getDirection(centerStar));
  return {
    stars: getBrightStars(FIELD_MAGNITUDE_LIMIT).filter(
      (star) => computeOffsetDeg(star) < FIELD_RADII_DEG[hip],
    ),
    lines: getConstellations()
      .filter(({ id }) => id !== centerStar.constellationId)
      .filter((constellation) => computeOffsetDeg(constellation) < NEIGHBOUR_RADIUS_DEG)
      .flatMap(({ lines }) => lines),
  };
});

/** Returns the stereographic height of `altitudeDeg` on the meridian, in canvas units. */
export function computeAltitudeOffset({ unitsPerDegree }, altitudeDeg) {
  return 2 * unitsPerDegree * RAD_TO_DEG * Math.tan((altitudeDeg * DEG_TO_RAD) / 2);
}

/**
 * Returns `horizonY`, which moves up to keep a star at `altitudeDeg` in the picture, and the
 * `fovDeg` of a chart that extends PICTURE_HEIGHT to both sides of the horizon.
 */
export function computeFraming(sighting, altitudeDeg) {
  const lowestOffset = computeAltitudeOffset(sighting, altitudeDeg - sighting.marginDeg);
  return {
    horizonY: Math.min(LOWEST_HORIZON_Y, PICTURE_HEIGHT + lowestOffset),
    fovDeg: 4 * RAD_TO_DEG * Math.atan(PICTURE_HEIGHT / computeAltitudeOffset(sighting, 90)),
  };
}

/** Returns the star's position of date and its airless altitude on the southern meridian. */
export function computeCulmination({ hip, latitudeDeg }, year) {
  const jdTt = convertEpochYearToJulianDay(year);
  const { raDeg, decDeg } = computeStarPosition(getStar(hip), jdTt);
  return { jdTt, raDeg, decDeg, altitudeDeg: 90 - latitudeDeg + decDeg };
}
