import { DEG_TO_RAD, clampValue, normalizeDegrees } from '../../astronomy/angles';
import { interpolateSkyline } from '../../astronomy/skyline';
import { SITE_FRAME } from '../../content/monuments/expandLayout';
import { computeArcPoint } from '../../content/monuments/paths';
import { resolveMaterial } from './materials';
import { createMeshBuilder } from './meshBuilder';
import { computeFractalNoise } from './noise';

const AZIMUTH_STEP_DEG = 1;
const CREST_DISTANCE_M = 7000;
// Rows in front of the crest, farthest first: [distanceM, fraction of the crest's altitude].
// prettier-ignore
const FOOTHILL_ROWS = [[6300, 0.72], [5600, 0.38], [4500, 0.5], [3800, 0.2], [3000, 0]];
const SKIRT = { distanceM: 1500, altitudeDeg: -60 };
const COAST_ALTITUDE_DEG = -2.5;
const COAST_TRANSITION_DEG = 12;

/** Returns 0 outside the azimuth range `sea` and rises to 1 inside it. */
function computeSeaWeight(sea, azimuthDeg) {
  if (!sea) return 0;
  const offsetDeg = normalizeDegrees(azimuthDeg - sea[0]);
  const insetDeg = Math.min(offsetDeg, normalizeDegrees(sea[1] - sea[0]) - offsetDeg);
  return clampValue(insetDeg / COAST_TRANSITION_DEG, 0, 1);
}

/** Returns `skyline` with `section` in place of its points in the same range of azimuth. */
function replaceSection(skyline, section) {
  if (!section) return skyline;
  return [
    ...skyline.filter(([azimuthDeg]) => azimuthDeg < section[0][0]),
    ...section,
    ...skyline.filter(([azimuthDeg]) => azimuthDeg > section[section.length - 1][0]),
  ];
}

function listColumns(skyline, sea) {
  const regularAzimuths = Array.from(
    { length: 360 / AZIMUTH_STEP_DEG },
    (_, index) => index * AZIMUTH_STEP_DEG,
  );
  return [...new Set([...regularAzimuths, ...skyline.map(([azimuthDeg]) => azimuthDeg)])]
    .sort((first, second) => first - second)
    .map((azimuthDeg) => ({
      direction: computeArcPoint(1, azimuthDeg),
      crestDeg: interpolateSkyline(skyline, azimuthDeg),
      coastDropDeg: COAST_ALTITUDE_DEG * computeSeaWeight(sea, azimuthDeg),
    }));
}

function createRow(columns, distanceM, getAltitudeDeg) {
  return columns.map((column) => [
    distanceM * column.direction[0],
    distanceM * column.direction[1],
    distanceM * Math.tan(getAltitudeDeg(column) * DEG_TO_RAD),
  ]);
}

/**
 * Returns the vertex arrays of a ring of hills, relative to the eye, whose crest follows `skyline`
 * exactly, except where the monument forms the skyline. Triangles are ordered far to near, for
 * drawing without a depth test.
 */
export function buildSkylineMesh(layout, skyline) {
  const { horizonMaterial = 'hills', sea, hillsBehindMonument } = layout.ground;
  const columns = listColumns(replaceSection(skyline, hillsBehindMonument), sea);
  const skirt = createRow(columns, SKIRT.distanceM, () => SKIRT.altitudeDeg);
  const builder = createMeshBuilder();
  const addRows = (materialName, rows) => {
    builder.beginPart({ ...SITE_FRAME, seed: 0 }, resolveMaterial(layout, materialName));
    builder.addLoft(rows, { isSmooth: true, hasCaps: false });
  };

  if (sea) {
    // The land covers the sea everywhere except where the coast drops below it.
    addRows('sea', [createRow(columns, CREST_DISTANCE_M, ({ crestDeg }) => crestDeg), skirt]);
  }
  const foothills = FOOTHILL_ROWS.map(([distanceM, fraction]) =>
    createRow(columns, distanceM, ({ direction: [x, y], crestDeg, coastDropDeg }) => {
      const noise = computeFractalNoise(9 * x + distanceM / 900, 9 * y);
      const altitudeDeg = crestDeg * fraction * (1 + 1.3 * (1 - fraction) * noise);
      return Math.min(altitudeDeg, crestDeg) + coastDropDeg;
    }),
  );
  const getCrestAltitudeDeg = ({ crestDeg, coastDropDeg }) =>
    crestDeg + (crestDeg > 0 ? 0 : coastDropDeg);
  addRows(horizonMaterial, [
    createRow(columns, CREST_DISTANCE_M, getCrestAltitudeDeg),
    ...foothills,
  ]);
  addRows(horizonMaterial, [foothills[foothills.length - 1], skirt]);
  return builder.buildArrays();
}
