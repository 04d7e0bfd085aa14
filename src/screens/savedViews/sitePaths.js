import { DEG_TO_RAD, applyRefraction, convertHorizontalToVector } from '../../astronomy';
import { createPolygonPath } from '../../components/svg/paths';
import { getMonumentLayout } from '../../content/monumentLayouts';
import { getSkylineAltitude } from '../../content/sites';
import { countYearsUntilBuilt, getViewpoint } from '../../content/siteViews';
import { memoizeLastCall } from '../../scene/memoizeLastCall';
import { buildSiteMeshes } from '../../scene/monuments/buildSiteMeshes';
import { computeHitDistanceM } from '../../scene/monuments/rayCast';
import { sampleRange } from '../../utils/ranges';
import { computeSilhouette } from './silhouette';

const COLUMN_COUNT = 280;
const AZIMUTH_MARGIN_FACTOR = 1.05;
// Neighbouring columns overlap, so that antialiasing leaves no seam between them.
const COLUMN_HALF_WIDTH_STEPS = 0.7;
// A span that starts at the horizon extends below it, and covers the chart's horizon line.
const BASE_ALTITUDE_DEG = -0.8;
// A vertical line is a curve on the chart.
const MAX_SEGMENT_DEG = 15;

const getSiteMeshes = memoizeLastCall((siteId) => buildSiteMeshes(getMonumentLayout(siteId)));

/** Returns the azimuth range of a chart, which widens toward the zenith. */
function computeAzimuthSpanDeg({ view: { altDeg, fovDeg }, width, height }) {
  const topAltitudeDeg = Math.min(89, altDeg + fovDeg / 2);
  const widthDeg = AZIMUTH_MARGIN_FACTOR * fovDeg * (width / height);
  return Math.min(360, widthDeg / Math.cos(topAltitudeDeg * DEG_TO_RAD));
}

/**
 * Returns { terrainPath, monumentPath, sunPoint } for a saved `view` at `site`. `sunPoint` is absent
 * without `sun`, or if a mesh hides it.
 */
export function createSitePaths({ site, view, projection, sun }) {
  const { ground, landscape, monument } = getSiteMeshes(site.id);
  const { position } = getViewpoint(site, view.viewpointId);
  const stepDeg = computeAzimuthSpanDeg(projection) / COLUMN_COUNT;
  const columnOptions = { azDeg: view.azDeg, stepDeg, columnCount: COLUMN_COUNT };

  function createSpanPath(azimuthDeg, [lowDeg, highDeg]) {
    const baseDeg = lowDeg === 0 ? BASE_ALTITUDE_DEG : lowDeg;
    const segmentCount = Math.ceil((highDeg - baseDeg) / MAX_SEGMENT_DEG);
    const projectEdge = (offsetSteps) =>
      sampleRange(baseDeg, highDeg, segmentCount, (altitudeDeg) =>
        projection.projectHorizontal(azimuthDeg + offsetSteps * stepDeg, altitudeDeg),
      );
    return createPolygonPath([
      ...projectEdge(-COLUMN_HALF_WIDTH_STEPS),
      ...projectEdge(COLUMN_HALF_WIDTH_STEPS).reverse(),
    ]);
  }

  const createPath = (columns) =>
    columns
      .flatMap(({ azimuthDeg, spans }) => spans.map((span) => createSpanPath(azimuthDeg, span)))
      .join('');
  const addSkyline = ({ azimuthDeg, spans }) => ({
    azimuthDeg,
    spans: [...spans, [0, Math.max(0, getSkylineAltitude(site, azimuthDeg))]],
  });
  const monumentMeshes = countYearsUntilBuilt(site, view.jd) === 0 ? [monument] : [];
  const sunDirection =
    sun && convertHorizontalToVector(sun.azimuthDeg, applyRefraction(sun.altitudeDeg));
  const isSunVisible =
    sun &&
    [landscape, ...monumentMeshes].every(
      (mesh) => computeHitDistanceM(mesh, position, sunDirection) === Infinity,
    );

  return {
    terrainPath: createPath(
      computeSilhouette([ground, landscape], position, columnOptions).map(addSkyline),
    ),
    monumentPath: createPath(computeSilhouette(monumentMeshes, position, columnOptions)),
    sunPoint: isSunVisible && projection.projectFrameVector(sunDirection),
  };
}
