import { DEG_TO_RAD, applyRefraction, convertHorizontalToVector } from '../../astronomy';
import { createPolygonPath } from '../../components/svg/paths';
import { getMonumentLayout } from '../../content/monumentLayouts';
import { getSkylineAltitude } from '../../content/sites';
import { countYearsUntilBuilt, getFacingViewpointId, getViewpoint } from '../../content/siteViews';
import { buildSiteMeshes } from '../../scene/monuments/buildSiteMeshes';
import { isRayOccluded } from '../../scene/monuments/rayCast';
import { sampleRange } from '../../utils/ranges';
import { listSilhouetteColumns } from './silhouetteColumns';

const COLUMN_COUNT = 220;
const AZIMUTH_MARGIN_FACTOR = 1.05;
// Neighbouring columns overlap, so that antialiasing leaves no seam between them.
const COLUMN_HALF_WIDTH_STEPS = 0.7;
// A span that starts at the horizon extends below it, and covers the chart's horizon line.
const BASE_ALTITUDE_DEG = -0.8;
// A vertical line is a curve on the chart.
const MAX_SEGMENT_DEG = 15;

const meshesBySiteId = {};

const selectGeometry = ({ positions, indices }) => ({ positions, indices });

/** Caches every site, because list rows can alternate between sites, but only the arrays in use. */
function getSiteMeshes(siteId) {
  if (!meshesBySiteId[siteId]) {
    const { ground, landscape, monument } = buildSiteMeshes(getMonumentLayout(siteId));
    meshesBySiteId[siteId] = {
      ground: selectGeometry(ground),
      landscape: selectGeometry(landscape),
      monument: selectGeometry(monument),
    };
  }
  return meshesBySiteId[siteId];
}

/** Returns the azimuth range of a chart, which widens toward the zenith. */
function computeAzimuthSpanDeg({ view: { altDeg, fovDeg }, width, height }) {
  const topAltitudeDeg = Math.min(89, altDeg + fovDeg / 2);
  const widthDeg = AZIMUTH_MARGIN_FACTOR * fovDeg * (width / height);
  return Math.min(360, widthDeg / Math.cos(topAltitudeDeg * DEG_TO_RAD));
}

/** Indoors the chart would be black, so it shows the same sky from beside the monument. */
function selectEyePosition(site, viewpointId, { azDeg, altDeg, fovDeg }, occluders) {
  const { position } = getViewpoint(site, viewpointId);
  const isEnclosed = [-0.5, 0, 0.5].every((fraction) =>
    isRayOccluded(
      occluders,
      position,
      convertHorizontalToVector(azDeg + fraction * fovDeg, altDeg + fovDeg / 2),
    ),
  );
  return isEnclosed ? getViewpoint(site, getFacingViewpointId(azDeg)).position : position;
}

/**
 * Returns { terrainPath, monumentPath, sunPoint } for a saved `view` at `site`. `sunPoint` is absent
 * without `sun`, or if a mesh hides it.
 */
export function createSitePaths({ site, view, projection, sun }) {
  const { ground, landscape, monument } = getSiteMeshes(site.id);
  const monumentMeshes = countYearsUntilBuilt(site, view.jd) === 0 ? [monument] : [];
  const occluders = [landscape, ...monumentMeshes];
  const position = selectEyePosition(site, view.viewpointId, projection.view, occluders);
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
  const sunDirection =
    sun && convertHorizontalToVector(sun.azimuthDeg, applyRefraction(sun.altitudeDeg));

  return {
    terrainPath: createPath(
      listSilhouetteColumns([ground, landscape], position, columnOptions).map(addSkyline),
    ),
    monumentPath: createPath(listSilhouetteColumns(monumentMeshes, position, columnOptions)),
    sunPoint:
      sun &&
      !isRayOccluded(occluders, position, sunDirection) &&
      projection.projectFrameVector(sunDirection),
  };
}
