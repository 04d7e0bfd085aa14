import { computeBounds } from '../../components/svg/geometry';
import { computeArcPoint } from '../../content/monuments/paths';
import { getViewpoint } from '../../content/siteViews';

/** The plan's SVG units. North is up. */
export const PLAN_SIZE = { width: 320, height: 280 };

const BADGE_INSET = 20;
const BADGE_SPACING = 24;
const MAX_SCALE_BAR_WIDTH = 70;
const MIN_OUTLINE_SIZE = 2.2;
const EARTHWORK_SHAPES = ['bank', 'mound', 'patch', 'prism', 'sweep'];

function formatPath(points, isClosed) {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}${isClosed ? 'Z' : ''}`;
}

// Overlapping outlines of opposite winding would cancel under SVG's nonzero fill rule.
function normalizeWinding(points) {
  const doubleArea = points.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    return sum + x * nextY - nextX * y;
  }, 0);
  return doubleArea < 0 ? [...points].reverse() : points;
}

function getLayerKind({ shape, material }) {
  if (material === 'water') return 'water';
  return EARTHWORK_SHAPES.includes(shape) ? 'earthwork' : 'structure';
}

/** Returns { path, strokeWidth }, where a null width is a filled outline; null if out of frame. */
function traceFootprint({ points, topPoints, isClosed, widthM }, { projectPoint, unitsPerMetre }) {
  const planPoints = points.map(projectPoint);
  const { left, right, top, bottom } = computeBounds(planPoints.map(([x, y]) => ({ x, y })));
  if (right < 0 || bottom < 0 || left > PLAN_SIZE.width || top > PLAN_SIZE.height) return null;
  if (widthM !== null) {
    const strokeWidth = Math.max(1, Math.round(widthM * unitsPerMetre));
    return { path: formatPath(planPoints, isClosed), strokeWidth };
  }
  if (Math.max(right - left, bottom - top) < MIN_OUTLINE_SIZE) {
    const [x, y] = [(left + right) / 2, (top + bottom) / 2];
    return { path: `${formatPath([[x - 0.6, y - 0.6]])}h1.2v1.2h-1.2Z`, strokeWidth: null };
  }
  const ridges = (topPoints ?? [])
    .map(projectPoint)
    .map(
      (corner, index, corners) =>
        formatPath([planPoints[index], corner]) +
        formatPath([corner, corners[(index + 1) % corners.length]]),
    );
  return {
    path: formatPath(normalizeWinding(planPoints), true) + ridges.join(''),
    strokeWidth: null,
  };
}

// Footprints of one style share a path: Goseck alone has 1,300 of them.
function createLayers(footprints, projection) {
  const layers = new Map();
  footprints
    .filter(({ material, isNatural }) => !isNatural || material === 'water')
    .forEach((footprint) => {
      const trace = traceFootprint(footprint, projection);
      if (!trace) return;
      const kind = getLayerKind(footprint);
      const key = `${kind}:${trace.strokeWidth}`;
      layers.set(key, { ...trace, key, kind, path: (layers.get(key)?.path ?? '') + trace.path });
    });
  return ['water', 'earthwork', 'structure'].flatMap((kind) =>
    [...layers.values()].filter((layer) => layer.kind === kind),
  );
}

/** Returns the distance along `direction` from `start` to the far side of the inset frame. */
function computeExitDistance(start, direction) {
  const distances = [PLAN_SIZE.width, PLAN_SIZE.height].map((size, axis) => {
    const edge = direction[axis] > 0 ? size - BADGE_INSET : BADGE_INSET;
    return Math.abs(direction[axis]) < 1e-6 ? Infinity : (edge - start[axis]) / direction[axis];
  });
  return Math.min(...distances);
}

function createRays(site, { projectPoint }) {
  const rays = [];
  site.alignments.forEach(({ id, azimuthDeg, viewpointId, planOrigin }) => {
    const start = projectPoint(planOrigin ?? getViewpoint(site, viewpointId).position);
    const direction = computeArcPoint([1, -1], azimuthDeg);
    const getPointAt = (distance) => start.map((value, axis) => value + distance * direction[axis]);
    const isOccupied = ([x, y]) =>
      rays.some(({ end }) => Math.hypot(end[0] - x, end[1] - y) < BADGE_SPACING);
    let distance = computeExitDistance(start, direction);
    while (isOccupied(getPointAt(distance))) distance -= BADGE_SPACING / 4;
    rays.push({ id, start, end: getPointAt(distance) });
  });
  return rays;
}

function createScaleBar({ unitsPerMetre }) {
  const maxLengthM = MAX_SCALE_BAR_WIDTH / unitsPerMetre;
  const decadeM = 10 ** Math.floor(Math.log10(maxLengthM));
  const lengthM = [5, 2, 1]
    .map((factor) => factor * decadeM)
    .find((length) => length <= maxLengthM);
  return { lengthM, width: lengthM * unitsPerMetre };
}

/** Returns the { layers, rays, scaleBar } of the part of `footprints` that site.plan frames. */
export function createSitePlan(site, footprints) {
  const { centre, radiusM } = site.plan;
  const unitsPerMetre = PLAN_SIZE.height / (2 * radiusM);
  const projection = {
    unitsPerMetre,
    projectPoint: ([eastM, northM]) => [
      PLAN_SIZE.width / 2 + (eastM - centre[0]) * unitsPerMetre,
      PLAN_SIZE.height / 2 - (northM - centre[1]) * unitsPerMetre,
    ],
  };
  return {
    layers: createLayers(footprints, projection),
    rays: createRays(site, projection),
    scaleBar: createScaleBar(projection),
  };
}
